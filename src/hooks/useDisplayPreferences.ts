import { useMemo } from 'react';

import type { DisplayPreferences } from '@/domain/preferences';
import { useSettingsStore } from '@/stores/settings.store';

export const useDisplayPreferences = (): DisplayPreferences => {
  const unitSystem = useSettingsStore((settings) => settings.unitSystem);
  const decimalSeparator = useSettingsStore((settings) => settings.decimalSeparator);
  return useMemo(() => ({ unitSystem, decimalSeparator }), [unitSystem, decimalSeparator]);
};
