import { expect } from '@playwright/test';

import { getButton, openApp, tap, test } from '../support/app';

test('a unit found by search is converted, with its category in view', async ({ page }) => {
  await openApp(page, '/converter');
  await tap(page, 'Search units');
  await page.getByLabel('Unit name or symbol').fill('Nm');
  await page.getByText('newton metre').first().click();
  await page.getByLabel('Value').fill('100');
  await expect(getButton(page, 'pound-force foot: 73.7562 lbf·ft')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Torque' })).toBeInViewport();
});
