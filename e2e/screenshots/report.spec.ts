import { readFile } from 'node:fs/promises';

import { openApp, runSimulatorCommand, setSimulatorControl, tap, test } from '../support/app';
import { defineScene } from '../support/scenes';

defineScene('report', { route: '/report' }, async (page, capture) => {
  await page.getByText('Nothing to report yet').waitFor();
  await capture('report-empty');
  await runSimulatorCommand(page, 'Load sample data');
  await page.getByLabel('Title').fill('Plant 2: weekly condition survey');
  await capture('report-form');
  await setSimulatorControl(page, 'Report', 'PDF rendering fails', true);
  await tap(page, 'Create PDF');
  await capture('report-failed');
  await tap(page, 'Dismiss');
  await runSimulatorCommand(page, 'Add 1,000 entries');
  await page.getByText(/Too many/).waitFor();
  await capture('report-too-many');
});

test('report pages', async ({ page }) => {
  await openApp(page, '/report');
  await runSimulatorCommand(page, 'Load sample data');
  await page.getByLabel('Title').fill('Plant 2: weekly condition survey');
  await page.getByLabel('Author').fill('Maintenance, shift B');
  const download = page.waitForEvent('download');
  await tap(page, 'Create PDF');
  const html = await readFile(await (await download).path(), 'utf8');

  const printedPage = await page.context().newPage();
  await printedPage.setContent(html);
  await printedPage.pdf({ path: 'build/screenshots/report.pdf', preferCSSPageSize: true });
});
