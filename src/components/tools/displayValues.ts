import type { DisplayValue } from '@/components/display/Quantity';
import type { ToolDescription } from '@/domain/measurements/toolDescription';
import type { DisplayPreferences } from '@/domain/preferences';

/** Formats a live value as the log will show it. A missing value keeps its label. */
export const createDisplayValue = (
  description: ToolDescription,
  name: string,
  [value, metricUnit]: [value: number | null | undefined, metricUnit: string],
  preferences: DisplayPreferences,
): DisplayValue => {
  const formatted = description.formatValue(name, value ?? NaN, metricUnit, preferences);
  return value === null || value === undefined ? { ...formatted, text: null } : formatted;
};
