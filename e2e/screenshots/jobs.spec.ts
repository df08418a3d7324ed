import { expect } from '@playwright/test';

import { getButton, runSimulatorCommand, tap } from '../support/app';
import { defineScene } from '../support/scenes';

const LONG_NAME = 'Cooling water circulation pump 12B, non-drive end, vertical';

defineScene('a new job', { route: '/jobs' }, async (page, capture) => {
  await capture('jobs-empty');
  await tap(page, 'Create a job');
  await page
    .getByLabel('Name', { exact: true })
    .fill('Wastewater treatment works north, quarterly survey');
  await capture('jobs-new');
  await tap(page, 'Create job');
  await expect(page.getByText('No points yet')).toBeVisible();
  await capture('job-empty');
  await tap(page, 'Add points');
  await page.getByLabel('Names').fill(`${LONG_NAME}\nBlower 1\nBlower 1`);
  await tap(page, 'Add 3 points');
  await capture('job-add-points-refused');
  await page.getByLabel('Names').fill(`${LONG_NAME}\nBlower 1\nBlower 2`);
  await tap(page, 'Add 3 points');
  await capture('job-long-names');
  await tap(page, 'Job options');
  await capture('job-menu');
  await tap(page, /Reorder points/);
  await capture('job-reorder');
  await tap(page, 'Done');
  await tap(page, /^Cooling water/);
  await capture('point-empty');
  await tap(page, 'Edit point');
  await capture('point-edit');
});

defineScene('the sample job', { route: '/' }, async (page, capture) => {
  await runSimulatorCommand(page, 'Load sample data');
  await tap(page, 'Start route');
  await tap(page, /^Point:/);
  await capture('point-menu');
  await tap(page, /Choose another point/);
  await capture('point-picker');
  await tap(page, 'Close');
  await tap(page, /^Point:/);
  await tap(page, /Skip: not running/);
  await expect(getButton(page, /^Point: .*2 of 5/)).toBeVisible();
  await tap(page, 'Back');
  await expect(page.getByText(/^Skipped/)).toBeHidden();
  await capture('home-route');
  await tap(page, /^Open Plant 2/);
  await capture('job');
  await tap(page, /^Pump 7/);
  await capture('point-vibration');
  await tap(page, /Alert limit/);
  await capture('point-limit');
  await tap(page, 'Close');
  await tap(page, 'Back');
  await tap(page, /^Main meter/);
  await capture('point-meter');
});
