import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import { getButton, loadRoute, openApp, runSimulatorCommand, tap, test } from '../support/app';
import { chooseBackupFile, tapAndDownload } from '../support/files';

const BACKUP_FIXTURE = new Uint8Array(readFileSync('test/fixtures/backup-v1.zip'));

const restoreFixture = async (page: Page) => {
  await openApp(page, '/backup');
  await chooseBackupFile(page, BACKUP_FIXTURE);
  await tap(page, 'Restore');
  await expect(page.getByText('Backup restored: 3 entries added')).toBeVisible();
};

test('edits a note, finds it after a reload, and exports it', async ({ page }) => {
  await openApp(page, '/settings');
  await runSimulatorCommand(page, 'Load sample data');
  await loadRoute(page, '/log');
  await getButton(page, /^Light, 450 lx/).click();
  await tap(page, /Add note/);
  await page.getByLabel('Note', { exact: true }).fill('=ÜBERLAST, "50%" 🔥');
  await tap(page, 'Save note');
  await expect(getButton(page, /Edit note/)).toBeVisible();

  await loadRoute(page, '/log');
  await page.getByLabel('Search notes').fill('überlast');
  await expect(getButton(page, /^Vibration/)).toHaveCount(0);
  await expect(getButton(page, /^Light/)).toHaveCount(1);
  await tap(page, 'Export');
  const csv = await tapAndDownload(page, 'Export CSV');

  expect(csv.name).toMatch(/^measurements-\d{8}-\d{4}\.csv$/);
  expect(csv.bytes.toString()).toMatch(/^\ufeffid,tool,takenAt,/);
  expect(csv.bytes.toString()).toContain(`,illuminance,450,lx,"'=ÜBERLAST, ""50%"" 🔥",0\r\n`);
});

test('deletes a selection for good', async ({ page }) => {
  await restoreFixture(page);
  await loadRoute(page, '/log');

  await tap(page, 'Select entries');
  await page.getByRole('checkbox', { name: /^Reader/ }).click();
  await page.getByRole('checkbox', { name: /^Light/ }).click();
  await tap(page, 'Delete selected entries');
  await tap(page, 'Delete');
  await expect(page.getByText('2 entries deleted')).toBeVisible();
  await page.reload();

  await expect(getButton(page, /, \d\d:\d\d$/)).toHaveText([/1\.20 m\/s²/]);
});

test('backs up what it restored, unchanged after a reload', async ({ page }) => {
  await restoreFixture(page);
  await page.reload();

  const backup = await tapAndDownload(page, 'Create backup');

  const manifest = { 'manifest.json': expect.anything() };
  expect(unzipSync(new Uint8Array(backup.bytes))).toEqual({
    ...unzipSync(BACKUP_FIXTURE),
    ...manifest,
  });
});
