import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  advanceTime,
  changeControls,
  createTestServices,
  press,
  renderApp,
  typeText,
} from '../support/renderApp';

const SETTLING_TIME_MS = 1500;

const renderLight = async () => {
  const app = await renderApp({ route: '/light', controls: { lux: 450 } });
  await advanceTime(SETTLING_TIME_MS);
  return app;
};

const failNextTransaction = (app, message = 'disk I/O error') =>
  jest.spyOn(app.services.database, 'transaction').mockRejectedValueOnce(new Error(message));

afterEach(() => jest.restoreAllMocks());

describe('saving', () => {
  it('saves once on a double tap', async () => {
    const app = await renderLight();
    await press('Save');
    await press('Save');
    expect(await app.listMeasurements()).toHaveLength(1);
  });

  it('removes the entry on Undo', async () => {
    const app = await renderLight();
    await press('Save');
    await press('Undo');
    expect(await app.listMeasurements()).toEqual([]);
  });

  it('adds a note from the toast', async () => {
    const app = await renderLight();
    await press('Save');
    await press('Add note');
    typeText('Note', 'Bench 4');
    await press('Save note');
    expect((await app.listMeasurements())[0].note).toBe('Bench 4');
  });

  it('keeps the reading on screen after a failure, and stores it on a retry', async () => {
    const app = await renderLight();
    failNextTransaction(app);
    await press('Save');
    expect(screen.getByText('The reading was not saved. Try again.')).toBeVisible();

    await changeControls({ lux: 90 });
    await advanceTime(SETTLING_TIME_MS);
    await press('Save');

    expect((await app.listMeasurements())[0].values.illuminance).toBeCloseTo(450, 0);
  });

  it('names a full disk as the cause', async () => {
    failNextTransaction(await renderLight(), 'database or disk is full');
    await press('Save');
    expect(screen.getByText(/storage is full/)).toBeVisible();
  });

  it('says that the entry stays when Undo fails', async () => {
    const app = await renderLight();
    await press('Save');
    failNextTransaction(app);
    await press('Undo');
    expect(screen.getByText(/The entry is still in the log/)).toBeVisible();
  });
});

describe('a sensor that starts to deliver NaN', () => {
  /** Opens `route` with a working sensor, then makes `field` NaN in every sample for over 3 s. */
  const renderWithFaultySensor = async (route, sensorId, field) => {
    const services = await createTestServices();
    const { subscribe } = services.sensors[sensorId];
    let fault = {};
    services.sensors[sensorId].subscribe = (rate, listener) =>
      subscribe(rate, (sample) => listener({ ...sample, ...fault }));
    const app = await renderApp({ services, route });
    await advanceTime(SETTLING_TIME_MS);
    fault = { [field]: NaN };
    await advanceTime(3200);
    return app;
  };

  it.each([
    ['/level', 'x'],
    ['/level', 'timestampS'],
    ['/vibration', 'z'],
  ])('counts as not responding in %s when %s is NaN', async (route, field) => {
    await renderWithFaultySensor(route, 'accelerometer', field);
    expect(screen.getByText('Sensor not responding')).toBeVisible();
  });

  it('leaves its last heading out of a saved level', async () => {
    const app = await renderWithFaultySensor('/level', 'magnetometer', 'y');
    await press('Save');
    const [{ values }] = await app.listMeasurements();
    expect(values).not.toHaveProperty('heading');
  });
});

describe('a clock change', () => {
  it.each([
    ['forwards', 3_600_000],
    ['backwards', -3_600_000],
  ])('%s does not block the next save', async (_title, offsetMs) => {
    const app = await renderLight();
    await press('Save');
    jest.setSystemTime(Date.now() + offsetMs);
    await advanceTime(1000);
    await press('Save');
    const illuminances = (await app.listMeasurements()).map(({ values }) => values.illuminance);
    expect(illuminances).toEqual([expect.closeTo(450, 0), expect.closeTo(450, 0)]);
  });
});

describe('a rendering error', () => {
  it('shows a message with a way back to Home', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const services = await createTestServices();
    jest.spyOn(services.system, 'getDeviceInfo').mockImplementation(() => {
      throw new Error('Injected rendering error');
    });
    await renderApp({ services, route: '/about' });
    expect(screen.getByText('Something went wrong')).toBeVisible();

    await press('Back to Home');

    expect(screen.getByRole('button', { name: 'Vibration' })).toBeVisible();
  });
});

describe('leaving a tool', () => {
  it.each([
    ['Light', null],
    ['Exposure', null],
    ['Level', null],
    ['Vibration', 'Record'],
    ['Sound', null],
    ['Environment', null],
    ['Reader', null],
    ['Ruler', null],
    ['Converter', null],
  ])('%s leaves no timer, subscription or wake lock', async (title, startButton) => {
    // Each simulated sensor and the simulated microphone hold one timer per subscription.
    const app = await renderApp({ controls: { online: false } });
    await advanceTime(1000);
    const homeTimerCount = jest.getTimerCount();
    await press(title);
    if (startButton) await press(startButton);
    await advanceTime(4000);

    act(() => router.back());
    await advanceTime(1000);

    expect(jest.getTimerCount()).toBe(homeTimerCount);
    expect(app.services.system.record.wakeLockCount).toBe(0);
  });
});
