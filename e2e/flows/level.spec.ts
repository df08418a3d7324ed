import { expect } from '@playwright/test';

import { loadRoute, openApp, tap, test } from '../support/app';

test('a level reading is saved to the log', async ({ page }) => {
  await openApp(page, '/level', { pitchDeg: 1.1 });
  await expect(page.getByLabel('Heading: 128° SE')).toBeVisible();
  await tap(page, 'Save');
  await expect(page.getByText('Saved to the log')).toBeVisible();
  await loadRoute(page, '/log');
  await expect(page.getByText('+1.1° · 1.92%')).toBeVisible();
});

test('a zero survives a reload and is listed in Calibration', async ({ page }) => {
  await openApp(page, '/level', { pitchDeg: 2 });
  await tap(page, 'Zero');
  await expect(page.getByLabel('Pitch: 0.0 °')).toBeVisible();
  await loadRoute(page, '/calibration');
  await expect(page.getByText('+2.00°')).toBeVisible();
});

test('the bubble moves to the high side', async ({ page }) => {
  await openApp(page, '/level', { pitchDeg: 3, rollDeg: -3 });
  const panel = await page.getByRole('img', { name: /^Bubble level, \w+ edge high/ }).boundingBox();
  const bubble = await page.getByTestId('bubble').boundingBox();
  expect(bubble.x).toBeGreaterThan(panel.x + panel.width / 2);
  expect(bubble.y + bubble.height).toBeLessThan(panel.y + panel.height / 2);
});

test('north is on the left of the dial when the phone points east', async ({ page }) => {
  await openApp(page, '/level', { headingDeg: 90 });
  const gauge = page.getByRole('img', { name: /^Bubble level/ });
  const north = await gauge.getByText('N', { exact: true }).boundingBox();
  const south = await gauge.getByText('S', { exact: true }).boundingBox();
  expect(north.y).toBeCloseTo(south.y, 0);
  expect(north.x).toBeLessThan(south.x);
});
