import { create } from 'zustand';

interface AdsState {
  /** 'noConsent' lasts until the privacy options change; a failure returns to 'idle'. */
  status: 'idle' | 'starting' | 'ready' | 'noConsent';
  isPrivacyOptionsRequired: boolean;
}

export const useAdsStore = create<AdsState>(() => ({
  status: 'idle',
  isPrivacyOptionsRequired: false,
}));
