import { expect } from '@playwright/test';

import { loadRoute, openApp, tap, test } from '../support/app';

const DP_PER_MM = 6;

const openRuler = (page) => openApp(page, '/ruler', { dpPerInch: DP_PER_MM * 25.4 });

const dragMarker = async (page, letter, distanceDp) => {
  const handle = page.getByRole('slider', { name: `Marker ${letter}` });
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + distanceDp, { steps: distanceDp });
  await page.mouse.up();
};

test('the ticks are drawn true to size', async ({ page }) => {
  await openRuler(page);
  const ruler = page.getByTestId('ruler');
  await expect(ruler.getByText('120', { exact: true })).toBeHidden();
  const first = await ruler.getByText('0', { exact: true }).boundingBox();
  const last = await ruler.getByText('100', { exact: true }).boundingBox();
  expect(last.y - first.y).toBeCloseTo(100 * DP_PER_MM, 0);
});

test('a length marked by dragging is saved to the log', async ({ page }) => {
  await openRuler(page);
  await dragMarker(page, 'A', 5 * DP_PER_MM);
  await dragMarker(page, 'B', 10 * DP_PER_MM);
  await expect(page.getByLabel('Length: 55.0 mm')).toBeVisible();
  await tap(page, 'Save');
  await expect(page.getByText('Saved to the log')).toBeVisible();
  await loadRoute(page, '/log');
  await expect(page.getByText('55.0 mm')).toBeVisible();
});
