import { screen } from '@testing-library/react-native';

import { getButton, waitForFirstReading, waitForSmoothing } from '../support/readings';
import { advanceTime, changeControls, press, renderApp } from '../support/renderApp';

const openEnvironment = async (controls = {}, settings = {}) => {
  const app = await renderApp({ route: '/environment', controls, settings });
  await waitForFirstReading();
  return app;
};

const createReference = (ageMin) => ({
  pressureReference: {
    p0Hpa: 1013.25,
    setAt: new Date(Date.now() - ageMin * 60_000).toISOString(),
  },
});

describe('the Environment tool', () => {
  it('acceptance check 2: reads "not fitted" for humidity and shows the pressure', async () => {
    await openEnvironment({ missingSensor: 'humidity', pressureHpa: 998.4 });
    expect(screen.getByLabelText('Humidity: not fitted')).toBeVisible();
    expect(screen.getByLabelText('Pressure: 998.40 hPa')).toBeVisible();
  });

  it('acceptance check 2: has a badged tile on a phone with no barometer', async () => {
    await renderApp({ controls: { profile: 'androidFew' } });
    await press(/^Environment.*not fitted/);
    expect(screen.getByText('Barometer not fitted')).toBeVisible();
    expect(screen.getByLabelText('Humidity: not fitted')).toBeVisible();
  });

  it('saves temperature and humidity on a phone with no barometer', async () => {
    const app = await openEnvironment({ missingSensor: 'barometer' });
    expect(screen.getByLabelText('Temperature: 21.5 °C')).toBeVisible();
    await press('Save');
    const [{ values }] = await app.listMeasurements();
    expect(values).toEqual({ temperature: 21.5, relativeHumidity: 46 });
  });

  it('shows imperial units', async () => {
    await openEnvironment(
      { pressureHpa: 1000, temperatureC: 20 },
      { unitSystem: 'imperial', ...createReference(1) },
    );
    expect(screen.getByLabelText('Pressure: 29.530 inHg')).toBeVisible();
    expect(screen.getByLabelText('Relative altitude: 363.9 ft')).toBeVisible();
    expect(screen.getByLabelText('Temperature: 68.0 °F')).toBeVisible();
  });

  it('shows no pressure and disables Save when the barometer stops for 3 s', async () => {
    await openEnvironment();
    await changeControls({ stall: 'barometer' });
    await advanceTime(3200);
    expect(screen.getByText('Sensor not responding')).toBeVisible();
    expect(screen.queryByLabelText(/^Pressure/)).toBeNull();
    expect(getButton('Save')).toBeDisabled();
  });

  it('marks only the field of a secondary sensor that does not respond', async () => {
    await openEnvironment({ stall: 'temperature' });
    await advanceTime(3000);
    expect(screen.getByLabelText('Temperature: sensor not responding')).toBeVisible();
    expect(screen.getByLabelText('Humidity: 46 %')).toBeVisible();
  });

  it('takes 0 hPa for no reading', async () => {
    await openEnvironment({ pressureHpa: 0 });
    expect(screen.getByLabelText('Pressure: no reading')).toBeVisible();
    expect(getButton('Set reference')).toBeDisabled();
  });

  it('commits at most 15 times a second with three sensors', async () => {
    const app = await openEnvironment({ pressureNoiseHpa: 0.05 });
    const initialCount = app.getCommitCount();
    await advanceTime(2000);
    expect((app.getCommitCount() - initialCount) / 2).toBeLessThanOrEqual(15);
  });
});

describe('relative altitude', () => {
  it('reads "set reference" without a reference', async () => {
    await openEnvironment();
    expect(screen.getByLabelText('Relative altitude: set reference')).toBeVisible();
  });

  it('is 110.9 m at 1000 hPa after Set reference at 1013.25 hPa', async () => {
    await openEnvironment({ pressureHpa: 1013.25 });
    await press('Set reference');
    await changeControls({ pressureHpa: 1000 });
    await waitForSmoothing();
    expect(screen.getByLabelText('Relative altitude: 110.9 m')).toBeVisible();
  });

  it('keeps its reference after a restart', async () => {
    const app = await openEnvironment();
    await press('Set reference');
    await app.restart('/environment');
    await waitForFirstReading();
    expect(screen.getByLabelText('Relative altitude: 0.0 m')).toBeVisible();
  });

  it('returns to the previous reference on Undo', async () => {
    await openEnvironment({ pressureHpa: 1000 }, createReference(5));
    await press('Set reference');
    await press('Undo');
    expect(screen.getByLabelText('Relative altitude: 110.9 m')).toBeVisible();
  });

  it('loses its reference on Clear reference', async () => {
    await openEnvironment({}, createReference(5.5));
    await press('Reference 5 min old');
    await press('Clear reference');
    expect(screen.getByLabelText('Relative altitude: set reference')).toBeVisible();
  });

  it('is flagged on screen and in the log once the reference is 30 minutes old', async () => {
    const app = await openEnvironment({}, createReference(29));
    expect(screen.queryByText('Stale reference')).toBeNull();
    jest.setSystemTime(Date.now() + 90_000);
    await waitForFirstReading();
    expect(screen.getByText('Stale reference')).toBeVisible();
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([{ flags: ['staleReference'] }]);
  });
});

describe('the Motion permission on an iPhone', () => {
  it('is requested before the pressure is shown', async () => {
    await openEnvironment({
      profile: 'iphone',
      motionPermission: 'undetermined',
      pressureHpa: 990,
    });
    await press('Continue');
    await waitForSmoothing();
    expect(screen.getByLabelText('Pressure: 990.00 hPa')).toBeVisible();
  });

  it('leads to the system settings when it is blocked', async () => {
    const app = await openEnvironment({ profile: 'iphone', motionPermission: 'blocked' });
    await press('Open settings');
    expect(app.services.system.record.settingsOpenCount).toBe(1);
  });
});
