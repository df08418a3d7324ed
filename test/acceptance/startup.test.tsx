import { screen } from '@testing-library/react-native';

import { createSimulatedServices } from '../../dev/simulatedServices';
import { createTestServices, press, renderApp } from '../support/renderApp';
import { createTestDatabase } from '../support/testDatabase';

const renderFreshInstall = async (route = '/') =>
  renderApp({ route, services: createSimulatedServices(await createTestDatabase()) });

describe('the accuracy notice', () => {
  it('acceptance check 1: appears on a fresh install, and Home opens only after it', async () => {
    await renderFreshInstall();
    expect(screen.getByText(/not certified instruments/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Vibration' })).toBeNull();

    await press('I understand');

    expect(screen.getByRole('button', { name: 'Vibration' })).toBeVisible();
  });

  it('guards a deep link', async () => {
    await renderFreshInstall('/settings');
    expect(screen.queryByText('Units')).toBeNull();
  });

  it('does not return after a restart', async () => {
    const app = await renderFreshInstall();
    await press('I understand');
    await app.restart();
    expect(screen.queryByRole('button', { name: 'I understand' })).toBeNull();
  });

  it('reopens from Settings', async () => {
    await renderApp({ route: '/settings' });
    await press(/Accuracy notice/);
    expect(screen.getByText(/not certified instruments/)).toBeVisible();
  });
});

describe('the database at launch', () => {
  it('asks for an update when it is newer than the app, and stays as it is', async () => {
    const services = await createTestServices();
    await services.database.runScript('PRAGMA user_version = 99');

    await renderApp({ services });

    expect(screen.getByText('Update Plumbline')).toBeVisible();
    expect(await services.database.query('PRAGMA user_version')).toEqual([{ user_version: 99 }]);
  });

  it('opens on a retry after it failed to open', async () => {
    const services = await createTestServices();
    jest.spyOn(services.database, 'transaction').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    await renderApp({ services });
    expect(screen.getByText('The log could not be opened')).toBeVisible();

    await press('Try again');

    expect(screen.getByRole('button', { name: 'Vibration' })).toBeVisible();
  });
});

describe('the sensor probe', () => {
  it('badges only the tiles whose primary sensor is missing', async () => {
    await renderApp({ controls: { profile: 'androidFew' } });
    const badgedTiles = screen.getAllByRole('button', { name: /not fitted/ });
    expect(badgedTiles.map((tile) => tile.props.accessibilityLabel)).toEqual([
      'Light, not fitted',
      'Environment, not fitted',
    ]);
  });

  it('does not block Home when it hangs', async () => {
    await renderApp({ controls: { probeHangs: true } });
    expect(screen.getByRole('button', { name: 'Vibration' })).toBeVisible();
  });

  it('lists its results on the About page', async () => {
    await renderApp({ route: '/about', controls: { profile: 'iphone' } });
    expect(screen.getAllByText('fitted')).toHaveLength(3);
    expect(screen.getAllByText('not fitted')).toHaveLength(3);
  });
});

describe('settings', () => {
  it('survive a restart', async () => {
    const app = await renderApp({ route: '/settings' });
    await press('Imperial', 'radio');
    await app.restart('/settings');
    expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  });

  it('default to the semicolon separator in a decimal-comma locale', async () => {
    await renderApp({ route: '/settings', controls: { locale: 'de' } });
    expect(screen.getByRole('radio', { name: 'Semicolon' })).toBeChecked();
  });
});
