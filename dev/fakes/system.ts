import type { System } from '@/services/system';

import { deviceControls } from '../simulator/deviceControls';

const PROFILE_DEVICES = {
  android: { model: 'Simulated Android', osVersion: 'Android 15' },
  androidFew: { model: 'Simulated basic Android', osVersion: 'Android 12' },
  iphone: { model: 'Simulated iPhone', osVersion: 'iOS 26' },
};

interface SystemRecord {
  hapticCount: number;
  wakeLockCount: number;
  settingsOpenCount: number;
  clipboardText: string | null;
}

export interface FakeSystem extends System {
  /** What the app has asked of the system. */
  record: SystemRecord;
}

export const createFakeSystem = (): FakeSystem => {
  const record: SystemRecord = {
    hapticCount: 0,
    wakeLockCount: 0,
    settingsOpenCount: 0,
    clipboardText: null,
  };
  const countHaptic = (): void => {
    record.hapticCount++;
  };

  return {
    record,
    appActivity: {
      isActive: () => deviceControls.getState().foreground,
      subscribe: (listener) => deviceControls.subscribe(listener),
    },
    haptics: { playTick: countHaptic, playSuccess: countHaptic },
    getDeviceInfo: () => {
      const { profile, appFault } = deviceControls.getState();
      if (appFault === 'aboutCrashes') throw new Error('Simulated failure of getDeviceInfo');
      return { ...PROFILE_DEVICES[profile], appVersion: '1.0.0' };
    },
    getDecimalSeparator: () => (deviceControls.getState().locale === 'de' ? ',' : '.'),
    createId: () => crypto.randomUUID(),
    copyText: async (text) => {
      record.clipboardText = text;
    },
    openSettings: async () => {
      record.settingsOpenCount++;
    },
    acquireWakeLock: () => {
      record.wakeLockCount++;
      return () => {
        record.wakeLockCount--;
      };
    },
  };
};
