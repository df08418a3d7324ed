import { expect } from '@playwright/test';

import { getButton, openApp, tap, test } from '../support/app';
import { recordVibration } from '../support/vibration';

const save = async (page) => {
  await tap(page, 'Save');
  await expect(page.getByText('Saved to the log').last()).toBeVisible();
};

const TOOL_STEPS = {
  Light: save,
  Exposure: save,
  Level: save,
  Vibration: async (page) => {
    await recordVibration(page);
    await save(page);
  },
  Sound: save,
  Environment: save,
  Reader: async (page) => {
    await tap(page, 'Capture');
    await tap(page, 'Check reading');
    await tap(page, 'Confirm');
    await save(page);
  },
  Ruler: save,
  Converter: async (page) => {
    await page.getByRole('radio', { name: 'Temperature', exact: true }).click();
    await page.getByLabel('Value').fill('100');
    await expect(getButton(page, /212 °F/)).toBeVisible();
  },
};

const downloadFile = async (page, buttonName) => {
  const download = page.waitForEvent('download');
  await tap(page, buttonName);
  return (await download).suggestedFilename();
};

test('every tool and export works offline, and no request leaves the origin', async ({
  page,
  context,
  baseURL,
}) => {
  test.slow();
  const requestedHosts = new Set();
  const recordUrl = (url) => /^(http|ws)/.test(url) && requestedHosts.add(new URL(url).host);
  context.on('request', (request) => recordUrl(request.url()));
  page.on('websocket', (socket) => recordUrl(socket.url()));

  await openApp(page, '/', { online: false });
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  for (const [title, useTool] of Object.entries(TOOL_STEPS)) {
    await test.step(title, async () => {
      await tap(page, title);
      await useTool(page);
      await tap(page, 'Back');
      await expect(page.getByText('Saved to the log')).toBeHidden();
    });
  }
  await expect(page.getByTestId('ad-slot')).toBeHidden();

  await tap(page, 'Log');
  await tap(page, 'Export');
  await expect(page.getByText('Export 8 entries')).toBeVisible();
  expect(await downloadFile(page, 'Export CSV')).toMatch(/^measurements-/);
  await tap(page, 'Export');
  await tap(page, 'PDF report');
  expect(await downloadFile(page, 'Create PDF')).toMatch(/^report-/);

  expect([...requestedHosts]).toEqual([new URL(baseURL).host]);
});
