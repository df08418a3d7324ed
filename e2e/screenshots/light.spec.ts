import type { Page } from '@playwright/test';

import { loadRoute, setSimulatorControl, tap } from '../support/app';
import { defineScene } from '../support/scenes';

const SMOOTHING_DELAY_MS = 1200;

const selectOption = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

defineScene(
  'light',
  { route: '/light', controls: { luxVariationPercent: 12 } },
  async (page, capture) => {
    await page.waitForTimeout(15_000);
    await capture('light-live');
    await tap(page, 'Hold');
    await tap(page, 'Calibrate');
    await page.getByLabel('Reference meter shows').fill('510');
    await capture('light-calibrate');
  },
);

defineScene('light survey', { route: '/light' }, async (page, capture) => {
  await selectOption(page, 'Survey');
  await capture('light-survey-empty');
  for (const lux of ['520', '480', '310', '450', '500', '440']) {
    await setSimulatorControl(page, 'Light', 'Illuminance (lx)', lux);
    await page.waitForTimeout(SMOOTHING_DELAY_MS);
    await tap(page, 'Add spot');
  }
  await capture('light-survey');
});

defineScene(
  'light faults',
  { route: '/light', controls: { lux: 250_000, locale: 'de' } },
  async (page, capture) => {
    await page.getByText('May be saturated').waitFor();
    await capture('light-clamped');
    await loadRoute(page, '/light', { stall: 'light' });
    await page.getByText('Sensor not responding').waitFor();
    await capture('light-not-responding');
    await loadRoute(page, '/light', { profile: 'iphone' });
    await page.getByText('Light sensor not fitted').waitFor();
    await capture('light-not-fitted');
  },
);

defineScene(
  'exposure',
  { route: '/exposure', controls: { lux: 81_920, luxVariationPercent: 1 } },
  async (page, capture) => {
    await page.getByText('1/500 s').waitFor();
    await capture('exposure-live');
    await loadRoute(page, '/exposure', { lux: 0 });
    await page.getByText('too dark').first().waitFor();
    await capture('exposure-too-dark');
    await loadRoute(page, '/exposure', { stall: 'light' });
    await page.getByText('Sensor not responding').waitFor();
    await capture('exposure-not-responding');
  },
);

defineScene(
  'exposure without a sensor',
  { route: '/exposure', controls: { profile: 'iphone', locale: 'de' }, isImperial: true },
  async (page, capture) => {
    await capture('exposure-iphone');
    await tap(page, 'Enter fc');
    await selectOption(page, 'EV100');
    await page.getByRole('textbox').fill('-1,5');
    await capture('exposure-typing');
    await tap(page, 'Use this value');
    await capture('exposure-out-of-range');
  },
);
