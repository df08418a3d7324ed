import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { encode } from 'jpeg-js';

import { getButton, loadRoute, runSimulatorCommand, tap } from '../support/app';
import { chooseBackupFile } from '../support/files';
import { defineScene } from '../support/scenes';

const MEASUREMENTS_PATH = 'measurements/000000.json';
const LONG_NOTE =
  'Lagergeräusch nach dem Nachschmieren deutlich lauter als bei der letzten Begehung.\nInstandhaltung informiert, erneute Messung am Freitag.';

const createGradientJpeg = (width: number, height: number) => {
  const data = Uint8Array.from({ length: width * height * 4 }, (_, index) => index / 4 / width);
  return encode({ width, height, data }).data;
};

/** The version 1 backup, with long texts, extreme values and a photo that can be decoded. */
const createExtremeBackup = () => {
  const entries = unzipSync(readFileSync('test/fixtures/backup-v1.zip'));
  const [light, vibration, reading] = JSON.parse(strFromU8(entries[MEASUREMENTS_PATH]));
  const measurements = [
    { ...light, values: { illuminance: 200_000 }, flags: ['clamped'] },
    { ...vibration, note: LONG_NOTE },
    {
      ...reading,
      values: { reading: -123456789012.345 },
      textFields: { 'Serial number': 'SN-2027-0001234567890-ABCDEFGH', Model: 'EM-24' },
    },
  ];
  return zipSync({
    ...entries,
    [MEASUREMENTS_PATH]: strToU8(JSON.stringify(measurements)),
    [reading.photoPath]: createGradientJpeg(320, 200),
    [reading.thumbnailPath]: createGradientJpeg(320, 200),
  });
};

const chooseOption = (page: Page, name: string) => page.getByRole('radio', { name }).click();

defineScene('log', { route: '/log' }, async (page, capture) => {
  await page.getByText('No measurements yet').waitFor();
  await capture('log-empty');
  await tap(page, 'Choose a tool');
  await runSimulatorCommand(page, 'Load sample data');
  await tap(page, 'Log');
  await getButton(page, /warm bearing/).waitFor();
  await capture('log-list');

  await tap(page, 'Tool: All tools');
  await capture('log-filter-tool');
  await tap(page, 'Close');
  await tap(page, 'Date: Any date');
  await tap(page, /From/);
  await capture('log-filter-date');
  await chooseOption(page, '30 days');
  await tap(page, 'Job: All jobs');
  await chooseOption(page, 'Plant 2');
  await tap(page, 'Point: All points');
  await chooseOption(page, 'Pump 7, drive end');
  await capture('log-filtered');

  await tap(page, 'Select entries');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await capture('log-selection');
  await tap(page, 'Delete selected entries');
  await capture('log-delete');
  await tap(page, 'Cancel');
  await tap(page, 'End selection');

  await getButton(page, /warm bearing/).click();
  await capture('entry-vibration');
  await page.getByText('Calibration and device').scrollIntoViewIfNeeded();
  await capture('entry-baseline');
  await tap(page, 'Back');
  await page.getByLabel('Search notes').fill('gearbox');
  await page.getByText('No entries match').waitFor();
  await capture('log-no-match');
});

defineScene(
  'backup, export and extreme entries',
  { route: '/backup', controls: { locale: 'de' }, isImperial: true },
  async (page, capture) => {
    await chooseBackupFile(page, createExtremeBackup().slice(0, 900));
    await page.getByText('This backup is incomplete').scrollIntoViewIfNeeded();
    await capture('backup-refused');
    await chooseBackupFile(page, createExtremeBackup());
    await getButton(page, 'Restore').waitFor();
    await capture('backup-preview');
    await tap(page, 'Restore');
    await page.getByText('Backup restored').waitFor();
    await capture('backup-restored');
    await chooseBackupFile(page, createExtremeBackup());
    await page.getByText('Nothing new to add').waitFor();
    await capture('backup-nothing-new');

    await loadRoute(page, '/log', { locale: 'de', diskFull: true });
    await getButton(page, /^Reader/).waitFor();
    await capture('log-extreme');
    await tap(page, 'Export');
    await capture('log-export');
    await tap(page, 'Export CSV');
    await capture('log-export-failed');
    await tap(page, 'Close');
    for (const tool of ['Reader', 'Vibration', 'Light']) {
      await tap(page, new RegExp(`^${tool}`));
      await capture(`entry-extreme-${tool.toLowerCase()}`);
      await tap(page, 'Back');
    }
  },
);
