import { create } from 'zustand';

import type { DecimalSeparator } from '@/domain/preferences';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

interface SettingsStore extends Settings {
  /** From the system's locale; not persisted. */
  decimalSeparator: DecimalSeparator;
}

/** A cache of the settings table. Change it through `updateSetting`. */
export const useSettingsStore = create<SettingsStore>(() => ({
  ...DEFAULT_SETTINGS,
  decimalSeparator: '.',
}));
