import { expect } from '@playwright/test';

import { loadRoute, openApp, runSimulatorCommand, tap, test } from '../support/app';
import { expectNoSeriousViolation } from '../support/scenes';

const ROUTES = [
  '/',
  '/light',
  '/exposure',
  '/level',
  '/vibration',
  '/sound',
  '/environment',
  '/reader',
  '/ruler',
  '/converter',
  '/log',
  '/baselines',
  '/calibration',
  '/jobs',
  '/report',
  '/backup',
  '/settings',
  '/notice',
  '/privacy',
  '/about',
];

/** Lets a live tool show its first reading. */
const FIRST_READING_DELAY_MS = 600;

for (const theme of ['Dark', 'Sunlight']) {
  test(`axe finds nothing serious on any screen in the ${theme} theme`, async ({ page }) => {
    test.slow();
    await openApp(page, '/settings');
    await page.getByRole('radio', { name: theme }).click();
    await runSimulatorCommand(page, 'Load sample data');

    for (const route of ROUTES) {
      await test.step(route, async () => {
        await loadRoute(page, route);
        await expect(page.getByRole('heading').first()).toBeVisible();
        await page.waitForTimeout(FIRST_READING_DELAY_MS);
        await expectNoSeriousViolation(page);
      });
    }

    await loadRoute(page, '/');
    for (const link of [/^Open Plant 2/, /^Pump 7/, /^Vibration, 0.72/]) {
      await tap(page, link);
      await page.waitForTimeout(FIRST_READING_DELAY_MS);
      await expectNoSeriousViolation(page);
    }
  });
}
