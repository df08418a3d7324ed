import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { canShowAds, startAds, subscribeToAdConditions } from '@/actions/ads';
import { useServices } from '@/hooks/useServices';
import { useAdsStore } from '@/stores/ads.store';

const LOAD_TIMEOUT_MS = 5_000;

interface AdRequestProps {
  isFocused: boolean;
}

const AdRequest = ({ isFocused }: AdRequestProps) => {
  const { Banner } = useServices().ads;
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  // A failed request is repeated on the next visit to the screen.
  if (status === 'failed' && !isFocused) setStatus('loading');

  const isLoading = status === 'loading' && isFocused;

  useEffect(() => {
    if (!isLoading) return undefined;
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);

  if (!isLoading && status !== 'loaded') return null;
  return (
    <View
      testID={status === 'loaded' ? 'ad-slot' : undefined}
      className={`items-center ${status === 'loaded' ? 'py-3' : 'py-0'}`}
    >
      <Banner onLoad={() => setStatus('loaded')} onError={() => setStatus('failed')} />
    </View>
  );
};

/** The banner. It takes no space until an ad has loaded, and never shows an error. */
export const AdSlot = () => {
  const services = useServices();
  const isFocused = useIsFocused();
  const isAllowed = useSyncExternalStore(subscribeToAdConditions, canShowAds);
  const isSdkReady = useAdsStore((store) => store.status === 'ready');

  // Only while focused, so that the consent form never opens over a measurement.
  useEffect(() => {
    if (isAllowed && isFocused) void startAds(services);
  }, [isAllowed, isFocused, services]);

  return isAllowed && isSdkReady ? <AdRequest isFocused={isFocused} /> : null;
};
