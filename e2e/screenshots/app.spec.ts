import { loadRoute, tap, test } from '../support/app';
import { createCapture, defineScene } from '../support/scenes';

test('first launch', async ({ page }) => {
  await loadRoute(page, '/');
  await page.getByText('Accuracy notice').waitFor();
  await createCapture(page, 'dark')('first-launch');
});

defineScene(
  'home and settings',
  { route: '/', controls: { profile: 'iphone' } },
  async (page, capture) => {
    await capture('home-iphone');
    await tap(page, 'Accuracy notice');
    await capture('notice');
    await tap(page, 'Back');
    await tap(page, 'Settings');
    await capture('settings');
    await tap(page, 'About');
    await capture('about');
  },
);
