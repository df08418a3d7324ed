import { expect, type Page } from '@playwright/test';

import { getButton, loadRoute, openApp, tap, test } from '../support/app';
import { tapAndDownload } from '../support/files';

const DISPLAY_READING = /^Reading 4.512\.6 kWh/;

const saveDisplayReading = async (page: Page) => {
  await openApp(page, '/reader', { scene: 'lcd', displayReading: '4512.6' });
  await tap(page, 'Capture');
  await tap(page, DISPLAY_READING);
  await tap(page, 'Confirm');
  await tap(page, 'Save');
  await expect(page.getByText('Saved to the log')).toBeVisible();
};

const exportCsv = async (page: Page, hasExtraColumns: boolean) => {
  await loadRoute(page, '/log');
  await tap(page, 'Export');
  const extraColumnsSwitch = page.getByRole('switch', { name: 'Extra columns' });
  if (hasExtraColumns) await extraColumnsSwitch.click();
  await expect(extraColumnsSwitch).toBeChecked({ checked: hasExtraColumns });
  return (await tapAndDownload(page, 'Export CSV')).bytes.toString();
};

const dragMouse = async (page: Page, x: number, y: number, offsetX: number, offsetY: number) => {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y + offsetY, { steps: 20 });
  await page.mouse.up();
};

test('takes a display reading and its photo name through to the CSV', async ({ page }) => {
  await saveDisplayReading(page);

  const csv = await exportCsv(page, true);

  expect(csv).toMatch(/,ocr,[^,]+,Reading,4512\.6,kWh,.*,[\w-]+\.jpg,/);
});

test('shows the saved photo in the log after a reload', async ({ page }) => {
  await saveDisplayReading(page);
  await loadRoute(page, '/reader');

  await tap(page, 'Open the last saved photo');
  await tap(page, 'Open photo');

  const image = page.getByRole('img', { name: 'Full-size photo' }).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 720);
});

test('takes several fields of a nameplate through to the CSV', async ({ page }) => {
  await openApp(page, '/reader', { scene: 'nameplate' });
  await page.getByRole('radio', { name: 'Nameplate' }).click();
  await tap(page, 'Gallery');
  await page.getByTestId('box-Speed').click();
  await tap(page, 'Confirm');
  await page.getByRole('checkbox', { name: 'Include Power 7.5 kW' }).click();
  await page.getByRole('checkbox', { name: 'Include Serial number 004512' }).click();
  await tap(page, 'Save 3 fields');
  await expect(page.getByText('Saved to the log')).toBeVisible();

  const rows = (await exportCsv(page, false)).trim().split('\r\n').slice(1);

  expect(rows.map((row) => row.split(',').slice(3, 6))).toEqual([
    ['Speed', '1450', 'rpm'],
    ['Power', '7.5', 'kW'],
    ['Serial number', '004512', ''],
  ]);
});

test('reads only the digits inside the frame after a corner is dragged', async ({ page }) => {
  await openApp(page, '/reader', { scene: 'lcd', displayReading: '4572.6' });
  await tap(page, 'Capture');
  await expect(getButton(page, /^Reading 4.572\.6/)).toBeVisible();
  const frame = await page.getByLabel('Display frame').boundingBox();

  await dragMouse(page, frame.x - 8, frame.y - 8, frame.width * 0.41, 0);

  await expect(getButton(page, /^Reading 72\.6/)).toBeVisible();
});
