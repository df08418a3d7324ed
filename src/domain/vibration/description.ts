import type { BaselineSnapshot } from '@/domain/measurements/measurement';
import type {
  FlagDescription,
  FormattedValue,
  ToolDescription,
} from '@/domain/measurements/toolDescription';
import { formatFixed, formatSignificant, joinUnit, MISSING_VALUE } from '@/domain/numbers/format';
import type { DecimalSeparator, DisplayPreferences } from '@/domain/preferences';
import { convertToUnitSystem } from '@/domain/units/unitSystem';

import type { VibrationValueName } from './values';
import { VIBRATION_VALUES } from './values';
import type { VibrationWarning } from './warnings';
import { MIN_SAMPLE_RATE_HZ } from './warnings';

export const VIBRATION_FLAGS: Record<VibrationWarning, FlagDescription> = {
  interrupted: {
    label: 'Interrupted',
    explanation:
      'The recording stopped early, as it does during a call or when you leave the app. The figures cover only the part that was recorded, and cannot become a baseline.',
  },
  lowSampleRate: {
    label: 'Low sample rate',
    explanation: `The phone delivered fewer than ${MIN_SAMPLE_RATE_HZ} samples a second, so faster vibration is missed or shows at a false frequency. Turn off battery saver and record again.`,
  },
  peakNearNyquist: {
    label: 'Peak near limit',
    explanation:
      'A peak lies close to half the sample rate, above the range that this phone reads reliably. Its height is uncertain, it may be the alias of a faster vibration, and the velocity leaves it out.',
  },
  clipping: {
    label: 'Clipping',
    explanation:
      'The vibration reached the limit of the sensor, so the true RMS and peak are higher than shown. Measure where the machine vibrates less.',
  },
  impact: {
    label: 'Impact',
    explanation:
      'A short knock stands far above the steady vibration, and raises the peak and RMS. If the phone was bumped or rattled, fix it firmly and record again.',
  },
  gaps: {
    label: 'Gaps',
    explanation:
      'Some samples were missing, which makes the spectrum and the velocity less certain. Close other apps and record again.',
  },
  unevenTiming: {
    label: 'Uneven timing',
    explanation:
      'The phone delivered its samples too unevenly for a reliable velocity, so none is given, and the peaks in the spectrum may read low. RMS and peak are not affected. Close other apps and record again, for longer if you can.',
  },
  baselineRateDiffers: {
    label: 'Baseline rate differs',
    explanation:
      'The baseline was recorded at a different sample rate, so the two cover different frequency ranges and part of the change may come from that. Use the same phone, or set a new baseline.',
  },
};

/** Three significant figures, but at most four decimals. */
const formatAmplitude = (value: number, separator: DecimalSeparator): string =>
  value < 0.01
    ? formatFixed(value, 4, separator)
    : formatSignificant(value, 3, separator, { keepTrailingZeros: true });

const formatNumber = (name: string, value: number, separator: DecimalSeparator): string => {
  switch (name) {
    case 'dominantFrequency':
      return formatFixed(value, value < 10 ? 2 : 1, separator);
    case 'dominantFrequencyPerMinute':
    case 'velocityBandStart':
    case 'velocityBandEnd':
    case 'sampleRate':
      return formatFixed(value, 0, separator);
    case 'rmsChange':
      return formatFixed(value, 0, separator, { showPlusSign: true });
    case 'frequencyShift':
      return formatFixed(value, 1, separator, { showPlusSign: true, keepTrailingZeros: false });
    case 'duration':
      return formatFixed(value, 1, separator, { keepTrailingZeros: false });
    default:
      return formatAmplitude(value, separator);
  }
};

const formatValue: ToolDescription['formatValue'] = (
  name,
  storedValue,
  storedUnit,
  preferences,
) => {
  const { value, unit } = convertToUnitSystem(storedValue, storedUnit, preferences.unitSystem);
  return {
    label: VIBRATION_VALUES[name as VibrationValueName]?.label ?? name,
    text: formatNumber(name, value, preferences.decimalSeparator),
    unit,
  };
};

export const formatVibrationValue = (
  name: VibrationValueName,
  value: number,
  preferences: DisplayPreferences,
): FormattedValue => formatValue(name, value, VIBRATION_VALUES[name].unit, preferences);

/** "24.7 Hz", or a dash for a missing value. */
export const formatVibrationText = (
  name: VibrationValueName,
  value: number | null,
  preferences: DisplayPreferences,
): string => {
  if (value === null) return MISSING_VALUE;
  const { text, unit } = formatVibrationValue(name, value, preferences);
  return joinUnit(text, unit);
};

/** "0.600 m/s² at 24.7 Hz" */
export const summarizeBaseline = (
  { rmsMps2, dominantHz }: BaselineSnapshot,
  preferences: DisplayPreferences,
): string => {
  const rms = formatVibrationText('rms', rmsMps2, preferences);
  if (dominantHz === null) return rms;
  return `${rms} at ${formatVibrationText('dominantFrequency', dominantHz, preferences)}`;
};

export const vibrationDescription: ToolDescription = {
  title: 'Vibration',
  flags: VIBRATION_FLAGS,
  getMainValueName: () => 'rms',
  formatValue,
  summarize: ({ values }, preferences) => {
    const formatPart = (name: VibrationValueName): string | null =>
      name in values ? formatVibrationText(name, values[name], preferences) : null;
    return {
      headline: formatPart('rms') ?? 'Vibration',
      change: formatPart('rmsChange'),
      detail: formatPart('dominantFrequency'),
    };
  },
};
