import { loadRoute, setSimulatorControl, tap } from '../support/app';
import { defineScene } from '../support/scenes';

defineScene(
  'environment',
  { route: '/environment', controls: { pressureNoiseHpa: 0.08 } },
  async (page, capture) => {
    await page.getByText('No reference').waitFor();
    await capture('environment-no-reference');
    await tap(page, 'Set reference');
    await page.waitForTimeout(6000);
    await setSimulatorControl(page, 'Environment', 'Pressure (hPa)', '1007.3');
    await page.waitForTimeout(6000);
    await capture('environment-live');
  },
);

defineScene(
  'environment on an iPhone',
  { route: '/environment', controls: { profile: 'iphone', locale: 'de' }, isImperial: true },
  async (page, capture) => {
    await tap(page, 'Set reference');
    await page.getByText('Reference set').waitFor();
    await page.clock.setSystemTime(Date.now() + 45 * 60_000);
    await loadRoute(page, '/environment', { profile: 'iphone', locale: 'de', pressureHpa: 1010 });
    await page.getByText('Stale reference').waitFor();
    await capture('environment-stale');
    await loadRoute(page, '/environment', { profile: 'iphone', motionPermission: 'blocked' });
    await page.getByText('Open settings').waitFor();
    await capture('environment-denied');
  },
);

defineScene(
  'environment faults',
  { route: '/environment', controls: { missingSensor: 'barometer' } },
  async (page, capture) => {
    await page.getByText('Barometer not fitted').waitFor();
    await capture('environment-not-fitted');
    await loadRoute(page, '/environment', { stall: 'all' });
    await page.getByRole('heading', { name: 'Sensor not responding' }).waitFor();
    await capture('environment-not-responding');
  },
);
