import type { ComponentType } from 'react';

export interface AdConsent {
  canRequestAds: boolean;
  /** The user's region requires a way to change the consent later. */
  isPrivacyOptionsRequired: boolean;
}

export interface AdBannerProps {
  onLoad: () => void;
  onError: () => void;
}

export interface Ads {
  /** Shows the consent form where the user's region requires it and it is still unanswered. */
  gatherConsent(): Promise<AdConsent>;
  showPrivacyOptions(): Promise<AdConsent>;
  initialize(): Promise<void>;
  /** Requests an ad when mounted, and has no size until it loads. Mount it after `initialize`. */
  Banner: ComponentType<AdBannerProps>;
}
