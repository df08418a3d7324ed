import type {
  FormattedValue,
  MeasurementContent,
  ToolDescription,
} from '@/domain/measurements/toolDescription';
import { formatFixed, joinUnit } from '@/domain/numbers/format';
import type { DisplayPreferences } from '@/domain/preferences';
import { convertToUnitSystem } from '@/domain/units/unitSystem';

import { STALE_REFERENCE_AGE_MIN } from './altitude';

const LABELS: Record<string, string> = {
  pressure: 'Pressure',
  relativeAltitude: 'Relative altitude',
  referencePressure: 'Reference pressure',
  referenceAge: 'Reference age',
  temperature: 'Temperature',
  relativeHumidity: 'Humidity',
};

const FRACTION_DIGITS_BY_UNIT: Record<string, number> = { hPa: 2, inHg: 3, '%': 0, min: 0 };

const formatValue = (
  name: string,
  storedValue: number,
  storedUnit: string,
  { unitSystem, decimalSeparator }: DisplayPreferences,
): FormattedValue => {
  const { value, unit } = convertToUnitSystem(storedValue, storedUnit, unitSystem);
  const text = formatFixed(value, FRACTION_DIGITS_BY_UNIT[unit] ?? 1, decimalSeparator);
  return { label: LABELS[name] ?? name, text, unit };
};

const getMainValueName = ({ values }: MeasurementContent): string | null =>
  ['pressure', 'temperature', 'relativeHumidity'].find((name) => name in values) ?? null;

export const environmentDescription: ToolDescription = {
  title: 'Environment',
  flags: {
    staleReference: {
      label: 'Stale reference',
      explanation: `The reference is ${STALE_REFERENCE_AGE_MIN} minutes old or more. A weather change of 1 hPa reads as 8 m (27 ft), so go back to the starting level and set it again.`,
    },
  },
  getMainValueName,
  formatValue,
  summarize: ({ values, units }, preferences) => {
    const formatPart = (name: string, suffix = '', value = values[name]): string[] => {
      if (!(name in values)) return [];
      const { text, unit } = formatValue(name, value, units[name], preferences);
      return [joinUnit(text, unit) + suffix];
    };
    const direction = values.relativeAltitude < 0 ? 'below' : 'above';
    const [headline = 'Environment', ...details] = [
      ...formatPart('pressure'),
      ...formatPart(
        'relativeAltitude',
        ` ${direction} reference`,
        Math.abs(values.relativeAltitude),
      ),
      ...formatPart('temperature'),
      ...formatPart('relativeHumidity', ' RH'),
    ];
    return { headline, change: null, detail: details.join(' · ') || null };
  },
};
