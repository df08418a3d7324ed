import { expect, type Page } from '@playwright/test';

import { openApp, test } from '../support/app';

const STEP_WIDTH_DP = 18;
const CONTROLS = { lux: 81_920 };

const getScaleCenter = async (page: Page, parameter: string) => {
  await page.getByLabel('Shutter speed: 1/500 s').waitFor();
  const { x, y, width, height } = await page.getByTestId(`${parameter}-scale`).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

test('dragging the aperture scale by two stops solves the shutter speed again', async ({
  page,
}) => {
  await openApp(page, '/exposure', CONTROLS);
  const { x, y } = await getScaleCenter(page, 'aperture');
  await page.mouse.move(x, y);
  await page.mouse.down();
  // The drag starts to count after 8 dp.
  await page.mouse.move(x - 6 * STEP_WIDTH_DP - 8, y, { steps: 29 });
  await page.mouse.up();
  await expect(page.getByLabel('Shutter speed: 1/125 s')).toBeVisible();
});

test('tapping a mark of the ISO scale selects it', async ({ page }) => {
  await openApp(page, '/exposure', CONTROLS);
  const { x, y } = await getScaleCenter(page, 'iso');
  await page.mouse.click(x + 6 * STEP_WIDTH_DP, y);
  await expect(page.getByRole('slider', { name: 'ISO' })).toHaveAttribute('aria-valuetext', '400');
});
