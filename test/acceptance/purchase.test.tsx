import { screen } from '@testing-library/react-native';

import { advanceTime, changeControls, press, renderApp } from '../support/renderApp';

/** Covers the fake store's answer and the fake ad's load. */
const STORE_DELAY_MS = 700;

const openSettings = async (controls = {}) => {
  const app = await renderApp({ controls });
  await advanceTime(STORE_DELAY_MS);
  await press('Settings');
  return app;
};

const pressAndWait = async (name) => {
  await press(name);
  await advanceTime(STORE_DELAY_MS);
};

const buy = () => pressAndWait(/Remove ads/);
const restore = () => pressAndWait(/Restore purchase/);

/** Home stays mounted below Settings. */
const queryAd = () => screen.queryByText('Sample ad', { includeHiddenElements: true });

describe('Remove ads', () => {
  it("shows the store's price", async () => {
    await openSettings();
    expect(screen.getByText('$3.99')).toBeVisible();
  });

  it('hides ads at once on success', async () => {
    await openSettings();
    expect(queryAd()).not.toBeNull();
    await buy();
    expect(screen.getByText('Ads removed')).toBeVisible();
    expect(queryAd()).toBeNull();
  });

  it('survives a restart offline', async () => {
    const app = await openSettings();
    await buy();
    await changeControls({ online: false });
    await app.restart('/settings');
    expect(screen.getByText('Ads removed')).toBeVisible();
  });

  it.each([
    ['cancelled', 'Purchase cancelled'],
    ['failed', /could not take the payment/],
    ['offline', 'Needs a connection'],
    ['pending', 'Purchase pending'],
  ])('leaves ads on and gives the reason when the outcome is "%s"', async (outcome, reason) => {
    await openSettings({ purchaseOutcome: outcome });
    await buy();
    expect(screen.getByText(reason)).toBeVisible();
    expect(queryAd()).not.toBeNull();
  });

  it('needs a connection, and does not call the store without one', async () => {
    const { services } = await openSettings({ online: false });
    const requestPurchase = jest.spyOn(services.billing, 'requestPurchase');
    await buy();
    expect(screen.getByText('Needs a connection')).toBeVisible();
    expect(requestPurchase).not.toHaveBeenCalled();
  });

  it('completes a pending purchase later', async () => {
    await openSettings({ purchaseOutcome: 'pending' });
    await buy();
    await changeControls({ storeOwnership: 'owned' });
    expect(screen.getByText('Ads removed')).toBeVisible();
    expect(screen.queryByText('Purchase pending')).toBeNull();
  });

  it('forgets a failure when Settings closes', async () => {
    await openSettings({ purchaseOutcome: 'failed' });
    await buy();
    await press('Back');
    await press('Settings');
    expect(screen.queryByText('Purchase failed')).toBeNull();
  });
});

describe('a slow store', () => {
  const startSlowPurchase = async () => {
    await openSettings();
    await changeControls({ storeResponse: 'slow' });
    await press(/Remove ads/);
  };

  it('shows a spinner until the timeout', async () => {
    await startSlowPurchase();
    await advanceTime(14_900);
    expect(screen.getByLabelText('Waiting for the store')).toBeVisible();
  });

  it('fails at 15 s', async () => {
    await startSlowPurchase();
    await advanceTime(15_000);
    expect(screen.getByText(/did not answer within 15 seconds/)).toBeVisible();
    expect(screen.queryByLabelText('Waiting for the store')).toBeNull();
  });

  it('still grants a late success', async () => {
    await startSlowPurchase();
    await advanceTime(20_000);
    expect(screen.getByText('Ads removed')).toBeVisible();
    expect(screen.queryByText('Purchase failed')).toBeNull();
  });
});

describe('Restore purchase', () => {
  it('removes ads when the store knows the purchase', async () => {
    await openSettings();
    await changeControls({ storeOwnership: 'owned' });
    await restore();
    expect(screen.getByText('Purchase restored')).toBeVisible();
    expect(queryAd()).toBeNull();
  });

  it('says so when the store knows no purchase', async () => {
    await openSettings();
    await restore();
    expect(screen.getByText('No purchase found')).toBeVisible();
  });

  it('revokes a purchase that the store has refunded', async () => {
    await openSettings({ storeOwnership: 'owned' });
    await changeControls({ storeOwnership: 'notOwned' });
    await restore();
    expect(screen.getByText('Remove ads')).toBeVisible();
  });

  it.each([
    ['fails', { storeResponse: 'unavailable' }, 'Restore failed'],
    ['is offline', { online: false }, 'Needs a connection'],
  ])('keeps the purchase when the check %s', async (_description, controls, reason) => {
    await openSettings({ storeOwnership: 'owned' });
    await changeControls({ storeOwnership: 'notOwned', ...controls });
    await restore();
    expect(screen.getByText(reason)).toBeVisible();
    expect(screen.getByText('Ads removed')).toBeVisible();
  });
});
