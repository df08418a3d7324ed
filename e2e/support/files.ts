import type { Page } from '@playwright/test';

import { tap } from './app';

/** Taps `buttonName`, and returns the file that the simulated share sheet downloads. */
export const tapAndDownload = async (page: Page, buttonName: string) => {
  const downloadEvent = page.waitForEvent('download');
  await tap(page, buttonName);
  const download = await downloadEvent;
  const chunks = await (await download.createReadStream()).toArray();
  return { name: download.suggestedFilename(), bytes: Buffer.concat(chunks) };
};

export const chooseBackupFile = async (page: Page, bytes: Uint8Array) => {
  const fileChooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose backup file');
  const file = { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) };
  await (await fileChooser).setFiles(file);
};
