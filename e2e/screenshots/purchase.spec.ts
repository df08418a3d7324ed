import { setSimulatorControl, tap } from '../support/app';
import { defineScene } from '../support/scenes';

const showPurchaseSection = (page) =>
  page.getByText('Restore purchase').evaluate((row) => row.scrollIntoView({ block: 'center' }));

defineScene('purchase', { route: '/', controls: { adConsent: 'given' } }, async (page, capture) => {
  const captureSection = async (name, expectedText) => {
    await page.getByText(expectedText).waitFor();
    await showPurchaseSection(page);
    await capture(`purchase-${name}`);
  };
  const buy = async (outcome) => {
    await setSimulatorControl(page, 'Purchase', 'Purchase outcome', outcome);
    await tap(page, /^Remove ads/);
  };

  await page.getByText('Sample ad').waitFor();
  await capture('purchase-home-ad');
  await tap(page, 'Settings');
  await captureSection('offer', '$3.99');
  await tap(page, /Restore purchase/);
  await captureSection('not-found', 'No purchase found');
  await buy('offline');
  await captureSection('offline', 'Needs a connection');
  await buy('failed');
  await captureSection('failed', 'Purchase failed');
  await buy('pending');
  await captureSection('pending', 'Purchase pending');
  await buy('success');
  await captureSection('owned', 'Ads removed');
});

defineScene(
  'purchase: slow store',
  { route: '/settings', controls: { storeResponse: 'slow' } },
  async (page, capture) => {
    await tap(page, /^Remove ads/);
    await showPurchaseSection(page);
    await capture('purchase-waiting');
  },
);

defineScene('privacy', { route: '/privacy' }, async (page, capture) => {
  await capture('privacy');
  await page.getByText('Google, for text recognition').evaluate((row) => row.scrollIntoView());
  await capture('privacy-end');
});
