import {
  AdsConsent,
  type AdsConsentInfo,
  AdsConsentPrivacyOptionsRequirementStatus,
  BannerAd,
  BannerAdSize,
  MobileAds,
} from 'react-native-google-mobile-ads';

import type { AdBannerProps, AdConsent, Ads } from '@/services/ads';

import { getStoreIds } from './storeIds';

const REQUEST_OPTIONS = { requestNonPersonalizedAdsOnly: true };

const toAdConsent = (info: AdsConsentInfo): AdConsent => ({
  canRequestAds: info.canRequestAds,
  isPrivacyOptionsRequired:
    info.privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED,
});

// BANNER is 320 × 50 dp, which fits every supported window and needs no reload on rotation.
const Banner = ({ onLoad, onError }: AdBannerProps) => (
  <BannerAd
    unitId={getStoreIds().bannerUnitId}
    size={BannerAdSize.BANNER}
    requestOptions={REQUEST_OPTIONS}
    onAdLoaded={onLoad}
    onAdFailedToLoad={onError}
  />
);

export const deviceAds: Ads = {
  gatherConsent: async () => toAdConsent(await AdsConsent.gatherConsent()),
  showPrivacyOptions: async () => toAdConsent(await AdsConsent.showPrivacyOptionsForm()),
  initialize: async () => {
    await MobileAds().initialize();
  },
  Banner,
};
