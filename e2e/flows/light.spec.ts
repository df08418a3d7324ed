import { expect } from '@playwright/test';

import { loadRoute, openApp, tap, test } from '../support/app';

test('a saved light reading appears in the log', async ({ page }) => {
  await openApp(page, '/light', { lux: 640 });
  await expect(page.getByLabel('EV100: 8.0')).toBeVisible();
  await tap(page, 'Save');
  await expect(page.getByText('Saved to the log')).toBeVisible();
  await loadRoute(page, '/log');
  await expect(page.getByText('640 lx')).toBeVisible();
});
