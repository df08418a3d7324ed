import { expect, type Page } from '@playwright/test';

import { getButton, tap } from './app';

const MIN_WINDOW_S = 2;
const MAX_WINDOW_S = 60;
const THUMB_SIZE_DP = 20;
const RECORDING_TIMEOUT_MS = 80_000;

export const setWindowS = async (page: Page, windowS: number) => {
  const slider = page.getByRole('slider', { name: 'Recording length' });
  // The slider ignores a press until it has measured itself.
  await expect(async () => {
    const { width, height } = (await slider.boundingBox())!;
    const fraction = (windowS - MIN_WINDOW_S) / (MAX_WINDOW_S - MIN_WINDOW_S);
    const x = THUMB_SIZE_DP / 2 + fraction * (width - THUMB_SIZE_DP);
    await slider.click({ position: { x, y: height / 2 } });
    await expect(slider).toHaveAttribute('aria-valuenow', String(windowS), { timeout: 1000 });
  }).toPass({ timeout: 20_000 });
};

export const recordVibration = async (page: Page) => {
  await tap(page, 'Record');
  await getButton(page, 'Again').waitFor({ timeout: RECORDING_TIMEOUT_MS });
};

export const setAsBaseline = async (page: Page, name: string) => {
  await tap(page, 'Set as baseline');
  await page.getByLabel('Baseline name').fill(name);
  await tap(page, 'Save baseline');
  await getButton(page, 'Baseline set').waitFor();
};
