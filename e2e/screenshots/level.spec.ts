import { loadRoute, setSimulatorControl, tap } from '../support/app';
import { defineScene } from '../support/scenes';

const POSE_GROUP = 'Pose and compass';

defineScene('level', { route: '/level' }, async (page, capture) => {
  await page.getByText('Field 48 µT').waitFor();
  await capture('level-flat');
  await tap(page, 'Level options');
  await capture('level-options');
  await tap(page, /^Match a reference level/);
  await page.getByLabel('Reference level shows').fill('0.8');
  await capture('level-reference');
  await tap(page, 'Save calibration');
  await tap(page, 'Zero');
  await page.getByText('This surface now reads 0°').waitFor();
  await tap(page, 'Hold');
  await capture('level-zeroed-held');
  await tap(page, 'Calibrated');
  await capture('level-calibration-status');
});

defineScene('level states', { route: '/level', isImperial: true }, async (page, capture) => {
  const states = {
    'level-long-edge': { pose: 'leftEdge', pitchDeg: -1.2, locale: 'de' },
    'level-short-edge': { pose: 'bottomEdge', pitchDeg: 0.6, rollDeg: 2 },
    'level-disturbed': { fieldUt: 120, pitchDeg: -44.9, rollDeg: -28.8, headingDeg: 318 },
    'level-no-compass': { profile: 'androidFew' },
  };
  for (const [name, controls] of Object.entries(states)) {
    await loadRoute(page, '/level', controls);
    await page.getByText('Not calibrated').waitFor();
    await capture(name);
  }
  await loadRoute(page, '/level', { stall: 'all' });
  await page.getByText('Sensor not responding').waitFor();
  await capture('level-not-responding');
});

defineScene(
  'level reversal',
  { route: '/level?calibrate=1', controls: { sensorBiasDeg: 0.4 } },
  async (page, capture) => {
    await capture('level-reversal-1');
    await tap(page, 'Measure position 1');
    await page.getByText('Step 2 of 2').waitFor();
    await tap(page, 'Measure position 2');
    await page.getByText('The phone has not been turned').waitFor();
    await capture('level-reversal-2');
    await setSimulatorControl(page, POSE_GROUP, 'Pitch, or angle of the edge (°)', '-1.1');
    await tap(page, 'Measure position 2');
    await page.getByText('Reversal result').waitFor();
    await capture('level-reversal-result');
  },
);
