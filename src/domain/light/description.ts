import { formatExposureValue, formatNominalValue } from '@/domain/exposure/scales';
import type {
  FlagDescription,
  FormattedValue,
  MeasurementContent,
  ToolDescription,
} from '@/domain/measurements/toolDescription';
import { formatFixed, formatSignificant, joinUnit } from '@/domain/numbers/format';
import type { DecimalSeparator, DisplayPreferences } from '@/domain/preferences';
import { convertToUnitSystem } from '@/domain/units/unitSystem';

import type { LightFlag } from './illuminance';

const LABELS: Record<string, string> = {
  illuminance: 'Illuminance',
  ev100: 'EV100',
  meanIlluminance: 'Mean',
  minimumIlluminance: 'Minimum',
  maximumIlluminance: 'Maximum',
  uniformity: 'Uniformity',
  spotCount: 'Spots',
  iso: 'ISO',
  fNumber: 'Aperture',
  shutterSpeed: 'Shutter speed',
};

export const LIGHT_FLAGS: Record<LightFlag, FlagDescription> = {
  clamped: {
    label: 'Clamped',
    explanation:
      'The reading was outside 0 to 200\u202f000 lx, so the nearest limit is shown instead of the true value.',
  },
  saturated: {
    label: 'May be saturated',
    explanation:
      'The sensor seems stuck at the top of its range, so the light may be brighter than shown. Tilt the phone a little: a working sensor follows at once.',
  },
  manualEntry: {
    label: 'Typed in',
    explanation: 'The light level was typed in, not measured by this phone.',
  },
  outOfRange: {
    label: 'Out of range',
    explanation: 'No value on the scale gives a correct exposure with the other two settings.',
  },
  tooDark: {
    label: 'Too dark',
    explanation: 'There is no exposure for 0 lx. Uncover the sensor, or type an EV.',
  },
};

/** Three significant figures below 100, but at most three decimals. */
const formatIlluminance = (value: number, separator: DecimalSeparator): string => {
  if (value === 0 || value >= 100) return formatFixed(value, 0, separator);
  if (value < 1) return formatFixed(value, 3, separator);
  return formatSignificant(value, 3, separator, { keepTrailingZeros: true });
};

const formatNumber = (name: string, value: number, separator: DecimalSeparator): string => {
  switch (name) {
    case 'ev100':
      return formatFixed(value, 1, separator);
    case 'uniformity':
      return formatFixed(value, 3, separator);
    case 'spotCount':
      return formatFixed(value, 0, separator);
    case 'iso':
      return formatNominalValue('iso', value, separator);
    case 'fNumber':
      return formatExposureValue('aperture', value, separator);
    case 'shutterSpeed':
      return formatNominalValue('shutter', value, separator);
    default:
      return formatIlluminance(value, separator);
  }
};

const formatValue = (
  name: string,
  storedValue: number,
  storedUnit: string,
  { unitSystem, decimalSeparator }: DisplayPreferences,
): FormattedValue => {
  const { value, unit } = convertToUnitSystem(storedValue, storedUnit, unitSystem);
  return { label: LABELS[name] ?? name, text: formatNumber(name, value, decimalSeparator), unit };
};

const getMainValueName = ({ values }: MeasurementContent): string | null =>
  ['meanIlluminance', 'illuminance', 'ev100'].find((name) => name in values) ?? null;

export const lightDescription: ToolDescription = {
  title: 'Light',
  flags: LIGHT_FLAGS,
  getMainValueName,
  formatValue,
  summarize: (measurement, preferences) => {
    const { values, units } = measurement;
    const formatPart = (name: string | null, prefix = ''): string[] => {
      if (name === null || !(name in values)) return [];
      const { text, unit } = formatValue(name, values[name], units[name], preferences);
      return [prefix + joinUnit(text, name === 'ev100' ? '' : unit)];
    };
    const mainName = getMainValueName(measurement);
    const parts = [
      ...formatPart(mainName === 'ev100' ? null : mainName),
      ...formatPart('ev100', 'EV100 '),
      ...formatPart('iso', 'ISO '),
      ...formatPart('fNumber'),
      ...formatPart('shutterSpeed'),
      ...formatPart('spotCount', 'mean of '),
    ];
    const [headline = 'Light', ...details] = parts;
    return { headline, change: null, detail: details.join(' · ') || null };
  },
};
