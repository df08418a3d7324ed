import { loadRoute, tap } from '../support/app';
import { defineScene } from '../support/scenes';

defineScene('ruler', { route: '/ruler' }, async (page, capture) => {
  await capture('ruler-metric');
  await page.getByRole('radio', { name: 'inch' }).click();
  await tap(page, 'Save');
  await capture('ruler-inches-saved');
  await tap(page, 'Ruler calibration');
  await capture('ruler-options');
  await loadRoute(page, '/ruler?calibrate=1');
  await page.getByText('Bank card check').waitFor();
  await capture('ruler-card');
  await tap(page, 'Set scale');
  await page.getByLabel('True length').fill('49');
  await capture('ruler-card-sheet');
  await loadRoute(page, '/ruler', { dpPerInch: 0 });
  await page.getByText('Screen size needed').waitFor();
  await capture('ruler-no-density');
});
