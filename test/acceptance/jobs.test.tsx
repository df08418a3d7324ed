import { screen } from '@testing-library/react-native';

import { setActivePoint } from '@/actions/points';
import { saveMeasurement } from '@/actions/saveMeasurement';
import { getPoint } from '@/database/points';

import { LIGHT_DRAFT, seedJob } from '../support/jobs';
import { advanceTime, createTestServices, press, renderApp, typeText } from '../support/renderApp';

const SETTLING_TIME_MS = 1500;

const renderRoute = async (toolsByPointName) => {
  const services = await createTestServices();
  const { job, points } = await seedJob(services, toolsByPointName);
  const app = await renderApp({ services });
  await press('Start route');
  await advanceTime(SETTLING_TIME_MS);
  return { app, job, points };
};

const renderPointPage = async (tool, drafts, settings = {}) => {
  const services = await createTestServices(settings);
  const { points } = await seedJob(services, { Bench: tool });
  await setActivePoint(services, points[0].id);
  for (const draft of drafts) await saveMeasurement(services, draft);
  await renderApp({ services, route: `/points/${points[0].id}` });
  return { readPoint: () => getPoint(services.database, points[0].id) };
};

describe('without a job', () => {
  it('shows no point bar in a tool', async () => {
    await renderApp({ route: '/light' });
    expect(screen.queryByRole('button', { name: /^Point:/ })).toBeNull();
  });

  it('creates a job and its points from a pasted list', async () => {
    await renderApp({ route: '/jobs' });
    await press('Create a job');
    typeText('Name', 'Plant 2');
    await press('Create job');
    await press('Add points');
    typeText('Names', 'Pump 1\r\n\r\nPump 2\r\n');
    await press('Add 2 points');
    expect(screen.getByText('2 points')).toBeVisible();
  });
});

describe('an inspection route', () => {
  it('opens the tool of the next point after a save', async () => {
    const { app } = await renderRoute({ Bench: 'light', Roof: 'environment' });
    await press('Save');
    expect(app.getPathname()).toBe('/environment');
    expect(screen.getByRole('button', { name: 'Point: Plant 2 · Roof, 2 of 2' })).toBeVisible();
  });

  it('does not save the next point on a double tap', async () => {
    const { app } = await renderRoute({ Bench: 'light', Desk: 'light' });
    await press('Save');
    await advanceTime(200);
    await press('Save');
    expect(await app.listMeasurements()).toHaveLength(1);
  });

  it('does not carry a held reading to the next point', async () => {
    await renderRoute({ Bench: 'light', Desk: 'light' });
    await press('Hold');
    await press('Save');
    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  });

  it('returns to the point and its tool on Undo', async () => {
    const { app } = await renderRoute({ Bench: 'light', Roof: 'environment' });
    await press('Save');
    await press('Undo');
    expect(app.getPathname()).toBe('/light');
    expect(screen.getByRole('button', { name: 'Point: Plant 2 · Bench, 1 of 2' })).toBeVisible();
  });

  it('keeps its progress when the app is closed', async () => {
    const { app } = await renderRoute({ Bench: 'light', Desk: 'light' });
    await press('Save');
    await app.restart();
    expect(screen.getByText('Next: Desk')).toBeVisible();
    expect(screen.getByText('2 of 2')).toBeVisible();
  });

  it('ends on the job page after the last point is skipped', async () => {
    await renderRoute({ Bench: 'light' });
    await press(/^Point:/);
    await press(/Skip: not running/);
    expect(screen.getByText('0 saved, 1 skipped')).toBeVisible();
  });

  it('takes two taps at a vibration point, with its baseline compared', async () => {
    const { app } = await renderRoute({ Pump: 'vibration' });
    await press('Record');
    await advanceTime(14_000);
    await press('Set as baseline');
    await press('Save baseline');
    await app.restart();

    await press('Continue route');
    await press('Record');
    await advanceTime(14_000);
    await press('Save');

    const [measurement] = await app.listMeasurements();
    expect(measurement.values.rmsChange).toBeCloseTo(0, 0);
  });
});

describe('the point page', () => {
  it('shows the previous meter reading and the difference', async () => {
    const createDraft = (value) => ({
      tool: 'ocr',
      values: { Reading: value },
      units: { Reading: 'kWh' },
    });
    await renderPointPage('reader', [createDraft(341.5), createDraft(512.6)]);
    expect(screen.getByLabelText('Since 341.5 kWh: +171.1 kWh')).toBeVisible();
  });

  it('warns when the latest reading is outside the limit', async () => {
    await renderPointPage('light', [LIGHT_DRAFT]);
    await press(/Alert limit/);
    typeText('Illuminance', '500');
    await press('Save limit');
    expect(screen.getByText('Outside your limit: below 500 lx.')).toBeVisible();
  });

  it('stores a limit that is typed in imperial units as metric', async () => {
    const { readPoint } = await renderPointPage('light', [], { unitSystem: 'imperial' });
    await press(/Alert limit/);
    typeText('Illuminance', '10');
    await press('Save limit');
    expect((await readPoint()).alertLimit.value).toBeCloseTo(107.639, 3);
  });

  it('asks before it discards typed text', async () => {
    await renderPointPage('light', []);
    await press('Edit point');
    typeText('Mounting note', 'Screen up');
    await press('Close');
    expect(screen.getByText('Discard what you typed?')).toBeVisible();
  });
});
