import type { AdConsent } from '@/services/ads';
import type { Services } from '@/services/services';
import { useAdsStore } from '@/stores/ads.store';
import { useNetworkStore } from '@/stores/network.store';
import { usePurchaseStore } from '@/stores/purchase.store';
import { useSettingsStore } from '@/stores/settings.store';

type AdServices = Pick<Services, 'ads'>;

/** Waits for the store's first answer, because after a reinstall only the store knows who paid. */
export const canShowAds = (): boolean => {
  const { ownership, hasQueriedStore } = usePurchaseStore.getState();
  const isUnpaid = hasQueriedStore && (ownership === 'notOwned' || ownership === 'pending');
  return (
    isUnpaid &&
    useNetworkStore.getState().isOnline &&
    useSettingsStore.getState().noticeAcknowledged
  );
};

/** Calls `listener` whenever `canShowAds` may have changed. */
export const subscribeToAdConditions = (listener: () => void): (() => void) => {
  const unsubscribeFunctions = [usePurchaseStore, useNetworkStore, useSettingsStore].map((store) =>
    store.subscribe(listener),
  );
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
};

const applyConsent = async ({ ads }: AdServices, consent: AdConsent): Promise<void> => {
  useAdsStore.setState({ isPrivacyOptionsRequired: consent.isPrivacyOptionsRequired });
  if (!consent.canRequestAds) {
    useAdsStore.setState({ status: 'noConsent' });
    return;
  }
  // A purchase can complete, or the connection drop, while the consent form is open.
  if (!canShowAds()) {
    useAdsStore.setState({ status: 'idle' });
    return;
  }
  await ads.initialize();
  useAdsStore.setState({ status: 'ready' });
};

/** Gathers consent and initialises the SDK. A failure is silent, and the next call tries again. */
export const startAds = async (services: AdServices): Promise<void> => {
  if (useAdsStore.getState().status !== 'idle' || !canShowAds()) return;
  useAdsStore.setState({ status: 'starting' });
  try {
    await applyConsent(services, await services.ads.gatherConsent());
  } catch {
    useAdsStore.setState({ status: 'idle' });
  }
};

export const changeAdConsent = async (services: AdServices): Promise<void> =>
  applyConsent(services, await services.ads.showPrivacyOptions());
