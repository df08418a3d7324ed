import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import Papa from 'papaparse';

import { buildRecording, createSine } from '../../test/support/vibrationRecording';
import { getButton, openApp, runSimulatorCommand, tap, test } from '../support/app';
import { recordVibration, setAsBaseline, setWindowS } from '../support/vibration';

const NOTE = 'Washer, final spin';

/** 0.543 m/s² RMS at 57.5 Hz, with the timestamp jitter of a real phone. */
const createReplayFile = () => {
  const { timestampsS, x, y, z } = buildRecording({
    getX: createSine(57.5, 0.543 * Math.SQRT2),
    deliveryDelayPeriods: 0.4,
  });
  const rows = Array.from(timestampsS, (timeS, index) => [timeS, x[index], y[index], z[index]]);
  const csvText = Papa.unparse({ fields: ['time_s', 'x_mps2', 'y_mps2', 'z_mps2'], data: rows });
  return { name: 'washer.csv', mimeType: 'text/csv', buffer: Buffer.from(csvText) };
};

test('records a vibration, saves it, finds it after a reload and exports it', async ({ page }) => {
  await openApp(page);
  await runSimulatorCommand(page, 'Replay a CSV file', createReplayFile());
  await tap(page, 'Vibration');
  await setWindowS(page, 6);
  await recordVibration(page);
  await expect(page.getByLabel('RMS: 0.543 m/s²')).toBeVisible();
  await expect(page.getByLabel('Dominant: 57.5 Hz')).toBeVisible();

  await setAsBaseline(page, 'Washer');
  await tap(page, 'Note');
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await tap(page, 'Save note');
  await tap(page, 'Save');
  await expect(page.getByText('Saved to the log')).toBeVisible();

  await page.reload();
  await tap(page, 'Back');
  await tap(page, 'Log');
  await page.getByLabel('Search notes').fill('final spin');
  await expect(getButton(page, /^Vibration, 0\.543 m\/s², Washer, final spin/)).toBeVisible();

  const download = page.waitForEvent('download');
  await tap(page, 'Export');
  await tap(page, 'Export CSV');
  const csvText = await readFile(await (await download).path(), 'utf8');
  expect(Papa.parse(csvText, { header: true, dynamicTyping: true }).data).toContainEqual(
    expect.objectContaining({
      tool: 'vibration',
      'value name': 'rms',
      value: expect.closeTo(0.543, 3),
      unit: 'm/s²',
      note: NOTE,
    }),
  );
});
