import { tap } from '../support/app';
import { defineScene } from '../support/scenes';

defineScene(
  'calibration',
  { route: '/calibration', controls: { profile: 'iphone' } },
  async (page, capture) => {
    await capture('calibration-empty');
    await tap(page, /^SPL offset/);
    await page.getByLabel('Value').fill('112.4');
    await page
      .getByLabel('Reference used')
      .fill('Class 1 calibrator, 94 dB at 1 kHz, certificate 26-10482');
    await tap(page, 'Save calibration');
    await page.getByText('Calibration saved').waitFor();
    await capture('calibration-set');
    await tap(page, /^SPL offset/);
    await page.getByLabel('Value').fill('141');
    await capture('calibration-out-of-range');
  },
);
