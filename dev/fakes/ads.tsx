import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { AdBannerProps, AdConsent, Ads } from '@/services/ads';

import { defineControls } from '../simulator/controls';

const LOAD_DELAY_MS = 100;
const SLOW_LOAD_DELAY_MS = 5_000 + LOAD_DELAY_MS;

const adControls = defineControls('Ads', {
  adOutcome: {
    label: 'Ad request',
    initial: 'loaded',
    options: ['loaded', 'slow', 'unreachable', 'refuses'],
  },
  adConsent: {
    label: 'Ad consent',
    initial: 'notRequired',
    options: ['notRequired', 'given', 'withheld'],
  },
});

const readConsent = async (): Promise<AdConsent> => {
  const { adOutcome, adConsent } = adControls.getState();
  if (adOutcome === 'unreachable') throw new Error('The consent server is unreachable');
  return {
    canRequestAds: adConsent !== 'withheld',
    isPrivacyOptionsRequired: adConsent !== 'notRequired',
  };
};

const styles = StyleSheet.create({
  banner: {
    width: 320,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: '#737373',
    backgroundColor: '#262626',
  },
  label: { color: '#d4d4d4', fontSize: 13 },
});

const Banner = ({ onLoad, onError }: AdBannerProps) => {
  const [isLoaded, setIsLoaded] = useState(false);

  const finishRequest = useEffectEvent(() => {
    const { adOutcome } = adControls.getState();
    if (adOutcome === 'unreachable' || adOutcome === 'refuses') return onError();
    setIsLoaded(true);
    return onLoad();
  });

  useEffect(() => {
    const isSlow = adControls.getState().adOutcome === 'slow';
    const timer = setTimeout(() => finishRequest(), isSlow ? SLOW_LOAD_DELAY_MS : LOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isLoaded) return null;
  return (
    <View style={styles.banner}>
      <Text style={styles.label}>Sample ad</Text>
    </View>
  );
};

export const fakeAds: Ads = {
  gatherConsent: readConsent,
  showPrivacyOptions: readConsent,
  initialize: async () => undefined,
  Banner,
};
