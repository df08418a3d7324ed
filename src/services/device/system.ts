import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Device from 'expo-device';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState, Linking, Platform } from 'react-native';

import type { System } from '@/services/system';

// Haptics and wake locks reject without a vibrator or a current activity; no reading depends on them.
const ignoreRejection = (operation: Promise<void>): void => {
  operation.catch(() => undefined);
};

export const createDeviceSystem = (): System => ({
  appActivity: {
    isActive: () => AppState.currentState !== 'background' && AppState.currentState !== 'inactive',
    subscribe: (listener) => {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
  },

  haptics: {
    playTick: () => ignoreRejection(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
    playSuccess: () =>
      ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  },

  getDeviceInfo: () => ({
    model: Device.modelName ?? 'Unknown model',
    // Device.osName is a build fingerprint on some Android phones.
    osVersion: `${Platform.OS === 'ios' ? 'iOS' : 'Android'} ${Device.osVersion ?? ''}`.trim(),
    appVersion: Constants.expoConfig?.version ?? 'Unknown',
  }),

  getDecimalSeparator: () => (getLocales()[0].decimalSeparator === ',' ? ',' : '.'),

  createId: randomUUID,

  copyText: async (text) => {
    const isCopied = await Clipboard.setStringAsync(text);
    if (!isCopied) throw new Error('Clipboard.setStringAsync returned false');
  },

  openSettings: () => Linking.openSettings(),

  acquireWakeLock: () => {
    const tag = randomUUID();
    ignoreRejection(activateKeepAwakeAsync(tag));
    return () => ignoreRejection(deactivateKeepAwake(tag));
  },
});
