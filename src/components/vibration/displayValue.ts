import type { DisplayValue } from '@/components/display/Quantity';
import type { DisplayPreferences } from '@/domain/preferences';
import { formatVibrationValue } from '@/domain/vibration/description';
import { VIBRATION_VALUES, type VibrationValueName } from '@/domain/vibration/values';

export const createDisplayValue = (
  name: VibrationValueName,
  value: number | null,
  preferences: DisplayPreferences,
): DisplayValue =>
  value === null
    ? { label: VIBRATION_VALUES[name].label, text: null }
    : formatVibrationValue(name, value, preferences);
