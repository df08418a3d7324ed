import { loadRoute, tap, test } from '../support/app';
import { createCapture, defineScene } from '../support/scenes';

// These screens come before the settings are read, so they exist in the dark theme only.
for (const [name, appFault] of [
  ['first-launch', 'none'],
  ['database-failed', 'databaseFails'],
  ['database-newer', 'databaseIsNewer'],
]) {
  test(name, async ({ page }) => {
    await loadRoute(page, '/', { appFault });
    await page.getByRole('heading').first().waitFor();
    await createCapture(page, 'dark')(name);
  });
}

defineScene(
  'errors',
  { route: '/about', controls: { appFault: 'aboutCrashes' } },
  async (page, capture) => {
    await capture('rendering-error');
    await loadRoute(page, '/no-such-screen');
    await page.getByText('This link leads nowhere').waitFor();
    await capture('not-found');
    await loadRoute(page, '/', { profile: 'androidFew' });
    await page.getByText('not fitted').first().waitFor();
    await capture('home-few-sensors');
  },
);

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
