import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { getButton, loadRoute, openApp, tap, test } from '../support/app';

const addPoints = async (page, tool, names) => {
  await tap(page, 'Add points');
  await page.getByRole('radio', { name: tool }).click();
  await page.getByLabel('Names').fill(names.join('\n'));
  await tap(page, /^Add \d+ points?$/);
  await expect(getButton(page, new RegExp(`^${names.at(-1)}`))).toBeVisible();
};

const expectPoint = (page, name, position) =>
  expect(getButton(page, `Point: Plant 2 · ${name}, ${position} of 5`)).toBeVisible();

/** Waits out the double-tap interval of the previous save. */
const save = async (page) => {
  await page.waitForTimeout(700);
  await tap(page, 'Save');
};

test('walks a five-point route across three tools with a reload, then makes the report', async ({
  page,
}) => {
  await openApp(page, '/jobs', { vibrationHarmonics: 0, vibrationNoise: 0 });
  await tap(page, 'Create a job');
  await page.getByLabel('Name', { exact: true }).fill('Plant 2');
  await tap(page, 'Create job');
  await addPoints(page, 'Vibration', ['<b>Pump</b> & "fan"', 'Compressor']);
  await addPoints(page, 'Light', ['Bench', 'Stairs']);
  await addPoints(page, 'Environment', ['Roof']);

  await tap(page, 'Start route');
  await expectPoint(page, '<b>Pump</b> & "fan"', 1);
  await tap(page, 'Record');
  await save(page);
  await expectPoint(page, 'Compressor', 2);
  await tap(page, /^Point:/);
  await tap(page, /Skip: not running/);
  await expectPoint(page, 'Bench', 3);

  await loadRoute(page, '/', { lux: 320 });
  await expect(page.getByText('Next: Bench')).toBeVisible();
  await expect(page.getByText('3 of 5')).toBeVisible();
  await tap(page, 'Continue route');
  await save(page);
  await expectPoint(page, 'Stairs', 4);
  await save(page);
  await expectPoint(page, 'Roof', 5);
  await save(page);
  await expect(page.getByText('4 saved, 1 skipped').last()).toBeVisible();

  await tap(page, 'Report');
  const download = page.waitForEvent('download');
  await tap(page, 'Create PDF');
  const html = await readFile(await (await download).path(), 'utf8');
  for (const text of [
    '&lt;b&gt;Pump&lt;/b&gt; &amp;',
    'Compressor',
    'Stairs',
    'Roof',
    '0.707',
    '320',
  ]) {
    expect(html).toContain(text);
  }
});
