import { expect } from '@playwright/test';

import { loadRoute, openApp, tap, test } from '../support/app';

test('a pressure reference gives the altitude after a reload', async ({ page }) => {
  await openApp(page, '/environment', { pressureHpa: 1013.25 });
  await tap(page, 'Set reference');
  await expect(page.getByText('Reference set')).toBeVisible();
  await loadRoute(page, '/environment', { pressureHpa: 1000 });
  await expect(page.getByLabel('Relative altitude: 110.9 m')).toBeVisible();
});
