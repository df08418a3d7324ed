import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deviceAds } from './ads';

// Only the native modules are replaced, so the library's own JavaScript runs in every test.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const actual = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    eventsAddListener: jest.fn(),
    eventsNotifyReady: jest.fn(),
    getConstants: () => ({}),
    initialize: jest.fn(),
    requestInfoUpdate: jest.fn(),
    loadAndShowConsentFormIfRequired: jest.fn(),
    showPrivacyOptionsForm: jest.fn(),
  };
  const isAdsModule = (name) => /^RN(GoogleMobileAds|App)/.test(name);
  return {
    get: (name) => (isAdsModule(name) ? nativeModule : actual.get(name)),
    getEnforcing: (name) => (isAdsModule(name) ? nativeModule : actual.getEnforcing(name)),
  };
});

jest.mock('expo-constants', () => ({
  expoConfig: {
    extra: {
      bannerUnitIds: { android: 'android-unit', ios: 'ios-unit' },
      removeAdsProductId: 'remove_ads',
    },
  },
}));

const nativeModule = jest
  .requireActual('react-native')
  .TurboModuleRegistry.get('RNGoogleMobileAds');

const buildConsentInfo = (canRequestAds, privacyOptionsRequirementStatus) => ({
  status: canRequestAds ? 'OBTAINED' : 'REQUIRED',
  isConsentFormAvailable: true,
  canRequestAds,
  privacyOptionsRequirementStatus,
});

const renderBanner = () => {
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
  render(<deviceAds.Banner {...callbacks} />);
  return callbacks;
};

const emitNativeEvent = (nativeEvent) => fireEvent(screen.root, 'nativeEvent', { nativeEvent });

it('does not initialise the SDK on import', () => {
  expect(nativeModule.initialize).not.toHaveBeenCalled();
});

describe('consent', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    nativeModule.requestInfoUpdate.mockResolvedValue(buildConsentInfo(false, 'REQUIRED'));
    nativeModule.loadAndShowConsentFormIfRequired.mockResolvedValue(
      buildConsentInfo(true, 'REQUIRED'),
    );
  });

  it('returns the state after the form, not before it', async () => {
    expect(await deviceAds.gatherConsent()).toEqual({
      canRequestAds: true,
      isPrivacyOptionsRequired: true,
    });
  });

  it('does not initialise the SDK while gathering', async () => {
    await deviceAds.gatherConsent();
    expect(nativeModule.initialize).not.toHaveBeenCalled();
  });

  it('returns the state after the privacy options form', async () => {
    nativeModule.showPrivacyOptionsForm.mockResolvedValue(buildConsentInfo(false, 'NOT_REQUIRED'));
    expect(await deviceAds.showPrivacyOptions()).toEqual({
      canRequestAds: false,
      isPrivacyOptionsRequired: false,
    });
  });
});

it('initialises the native SDK', async () => {
  await deviceAds.initialize();
  expect(nativeModule.initialize).toHaveBeenCalledTimes(1);
});

describe('Banner', () => {
  it("uses the platform's ad unit", () => {
    renderBanner();
    expect(screen.root.props.unitId).toBe(`${Platform.OS}-unit`);
  });

  it('requests non-personalised ads', () => {
    renderBanner();
    expect(JSON.parse(screen.root.props.request).requestNonPersonalizedAdsOnly).toBe(true);
  });

  it('has no size before an ad loads', () => {
    renderBanner();
    expect(screen.root).toHaveStyle({ width: 0, height: 0 });
  });

  it('reports a loaded ad', () => {
    const { onLoad } = renderBanner();
    emitNativeEvent({ type: 'onAdLoaded', width: 320, height: 50 });
    expect(onLoad).toHaveBeenCalledTimes(1);
  });

  it('reports a request without fill', () => {
    const { onError } = renderBanner();
    emitNativeEvent({ type: 'onAdFailedToLoad', code: 'no-fill', message: 'No fill.' });
    expect(onError).toHaveBeenCalledTimes(1);
  });
});
