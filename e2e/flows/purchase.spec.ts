import { expect } from '@playwright/test';

import { loadRoute, openApp, tap, test } from '../support/app';

test('a purchase removes the banner and survives a reload offline', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Sample ad')).toBeVisible();

  await tap(page, 'Settings');
  await tap(page, /^Remove ads/);
  await expect(page.getByText('Ads removed')).toBeVisible();
  await tap(page, 'Back');
  await expect(page.getByText('Sample ad')).toBeHidden();

  await loadRoute(page, '/settings', { online: false });
  await expect(page.getByText('Ads removed')).toBeVisible();
});
