import { screen } from '@testing-library/react-native';

import { writeSetting } from '@/database/settings';

import {
  advanceTime,
  changeControls,
  createTestServices,
  press,
  renderApp,
} from '../support/renderApp';

/** Covers the fake store's answer and the fake ad's load. */
const AD_DELAY_MS = 700;

const queryAd = () => screen.queryByText('Sample ad');
const querySlot = () => screen.queryByTestId('ad-slot');

/** Launches the app with spies on the calls that start the ads SDK, and waits for an ad. */
const launch = async ({ settings = {}, hasPaid = false, ...options } = {}) => {
  const services = await createTestServices(settings);
  if (hasPaid) await writeSetting(services.database, 'adsRemoved', 'true');
  services.ads = {
    ...services.ads,
    gatherConsent: jest.fn(services.ads.gatherConsent),
    initialize: jest.fn(),
  };
  await renderApp({ ...options, services });
  await advanceTime(AD_DELAY_MS);
  return services.ads;
};

describe('the ad slot', () => {
  it('shows a loaded ad on Home', async () => {
    await launch();
    expect(queryAd()).toBeVisible();
  });

  it('is on no other screen', async () => {
    await launch();
    await press('Settings');
    expect(queryAd()).toBeNull();
  });

  it('takes no space while the ad is loading', async () => {
    await launch({ controls: { adOutcome: 'slow' } });
    expect(querySlot()).toBeNull();
  });

  it.each(['slow', 'unreachable', 'refuses'])(
    'stays collapsed without an error when the ad server outcome is "%s"',
    async (adOutcome) => {
      await launch({ controls: { adOutcome } });
      await advanceTime(5_500);
      expect(querySlot()).toBeNull();
      expect(queryAd()).toBeNull();
      expect(screen.queryByRole('alert')).toBeNull();
    },
  );

  it.each(['unreachable', 'refuses'])(
    'tries again on the next visit to Home after "%s"',
    async (adOutcome) => {
      await launch({ controls: { adOutcome } });
      await changeControls({ adOutcome: 'loaded' });
      await press('Settings');
      await press('Back');
      await advanceTime(AD_DELAY_MS);
      expect(queryAd()).toBeVisible();
    },
  );

  it('collapses when the connection drops', async () => {
    await launch();
    await changeControls({ online: false });
    expect(querySlot()).toBeNull();
  });

  it('appears when the connection returns', async () => {
    await launch({ controls: { online: false } });
    await changeControls({ online: true });
    await advanceTime(AD_DELAY_MS);
    expect(queryAd()).toBeVisible();
  });
});

describe('the ads SDK', () => {
  it.each([
    ['before the accuracy notice is acknowledged', { settings: { noticeAcknowledged: false } }],
    ['while offline', { controls: { online: false } }],
    ['for a cached purchase', { hasPaid: true }],
    ['for a purchase that only the store knows', { controls: { storeOwnership: 'owned' } }],
    [
      'for a cached purchase that the store cannot confirm',
      { hasPaid: true, controls: { storeResponse: 'unavailable' } },
    ],
  ])('is not contacted %s', async (_description, options) => {
    const ads = await launch(options);
    expect(ads.gatherConsent).not.toHaveBeenCalled();
    expect(ads.initialize).not.toHaveBeenCalled();
  });

  it('is not initialised without the required consent', async () => {
    const ads = await launch({ controls: { adConsent: 'withheld' } });
    expect(ads.initialize).not.toHaveBeenCalled();
    expect(queryAd()).toBeNull();
  });

  it('does not open the consent form over another screen', async () => {
    const ads = await launch({ controls: { online: false } });
    await press('Settings');
    await changeControls({ online: true });
    await advanceTime(AD_DELAY_MS);
    expect(ads.gatherConsent).not.toHaveBeenCalled();
  });

  it('is initialised once across visits to Home', async () => {
    const ads = await launch();
    await press('Settings');
    await press('Back');
    expect(ads.initialize).toHaveBeenCalledTimes(1);
  });
});

describe('the ad privacy choices', () => {
  it('are absent from Settings where the region does not require them', async () => {
    await launch();
    await press('Settings');
    expect(screen.queryByText('Ad privacy choices')).toBeNull();
  });

  it('remove the ad when the user withdraws consent', async () => {
    await launch({ controls: { adConsent: 'given' } });
    await press('Settings');
    await changeControls({ adConsent: 'withheld' });
    await press(/Ad privacy choices/);
    await press('Back');
    await advanceTime(AD_DELAY_MS);
    expect(queryAd()).toBeNull();
  });
});
