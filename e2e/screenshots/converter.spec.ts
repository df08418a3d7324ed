import { tap } from '../support/app';
import { defineScene } from '../support/scenes';

defineScene('converter', { route: '/converter' }, async (page, capture) => {
  await page.getByRole('radio', { name: 'Pressure' }).click();
  await page.getByLabel('Value').fill('6.5');
  await capture('converter-pressure');
  await page.getByLabel('Value').fill('1,234');
  await capture('converter-ambiguous');
  await tap(page, 'Unit: bar');
  await capture('converter-units');
  await tap(page, 'Close');
  await tap(page, 'Search units');
  await page.getByLabel('Unit name or symbol').fill('gallon');
  await capture('converter-search');
});

defineScene(
  'converter extremes',
  { route: '/converter', controls: { locale: 'de' }, isImperial: true },
  async (page, capture) => {
    await page.getByRole('radio', { name: 'Energy' }).click();
    await page.getByLabel('Value').fill('-98765432,1');
    await capture('converter-large');
    await page.getByRole('radio', { name: 'Temperature', exact: true }).click();
    await capture('converter-absolute-zero');
  },
);
