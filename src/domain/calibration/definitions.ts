import { CALIBRATION_KEYS, type CalibrationKey } from '@/domain/measurements/measurement';
import { formatFixed, joinUnit } from '@/domain/numbers/format';
import type { DecimalSeparator } from '@/domain/preferences';

import type { CalibrationValues } from './calibrations';

export const MAX_REFERENCE_LENGTH = 200;
export const MAX_ZERO_DEG = 15;

interface CalibrationDefinition {
  label: string;
  /** What the value does, for the user. */
  purpose: string;
  /** '' for a ratio. */
  unit: string;
  min: number;
  max: number;
  fractionDigits: number;
  /** Completes "Enter … between". */
  nounPhrase: string;
}

const defineZero = (label: string): CalibrationDefinition => ({
  label,
  purpose: 'What the phone reads, before correction, on a surface that should read 0°.',
  unit: '°',
  min: -MAX_ZERO_DEG,
  max: MAX_ZERO_DEG,
  fractionDigits: 2,
  nounPhrase: 'an angle',
});

export const CALIBRATION_DEFINITIONS: Record<CalibrationKey, CalibrationDefinition> = {
  luxFactor: {
    label: 'Lux factor',
    purpose: 'The light sensor’s reading is multiplied by this factor.',
    unit: '',
    min: 0.2,
    max: 5,
    fractionDigits: 3,
    nounPhrase: 'a factor',
  },
  splOffsetDb: {
    label: 'SPL offset',
    purpose: 'This offset is added to the level in dBFS to estimate dB SPL.',
    unit: 'dB',
    min: 0,
    max: 140,
    fractionDigits: 1,
    nounPhrase: 'an offset',
  },
  rulerScale: {
    label: 'Ruler scale',
    purpose:
      'The ruler is drawn longer or shorter by this factor. Raise it when objects measure too long.',
    unit: '',
    min: 0.8,
    max: 1.2,
    fractionDigits: 3,
    nounPhrase: 'a scale',
  },
  screenDiagonalIn: {
    label: 'Screen diagonal',
    purpose:
      'From the phone’s specifications. It replaces the pixel density that the phone reports. Changing it resets the ruler scale.',
    unit: 'in',
    min: 3,
    max: 16,
    fractionDigits: 2,
    nounPhrase: 'a diagonal',
  },
  pitchZero: defineZero('Pitch zero'),
  rollZero: defineZero('Roll zero'),
  leftEdgeZero: defineZero('Left edge zero'),
  rightEdgeZero: defineZero('Right edge zero'),
  topEdgeZero: defineZero('Top edge zero'),
  bottomEdgeZero: defineZero('Bottom edge zero'),
};

/** False for NaN. */
export const isCalibrationInRange = (key: CalibrationKey, value: number): boolean =>
  value >= CALIBRATION_DEFINITIONS[key].min && value <= CALIBRATION_DEFINITIONS[key].max;

export const findOutOfRangeValue = (
  values: CalibrationValues,
): { key: CalibrationKey; value: number } | null => {
  for (const key of CALIBRATION_KEYS) {
    const value = values[key];
    if (value !== undefined && !isCalibrationInRange(key, value)) return { key, value };
  }
  return null;
};

/** "between 0.2 and 5" */
export const formatCalibrationRange = (
  key: CalibrationKey,
  separator: DecimalSeparator,
): string => {
  const { min, max, unit } = CALIBRATION_DEFINITIONS[key];
  const [minText, maxText] = [min, max].map((limit) =>
    formatFixed(limit, 1, separator, { keepTrailingZeros: false }),
  );
  return `between ${minText} and ${joinUnit(maxText, unit)}`;
};

/** The message for the user when `value` is out of range, or null when it is valid. */
export const validateCalibration = (
  key: CalibrationKey,
  value: number,
  separator: DecimalSeparator,
): string | null =>
  isCalibrationInRange(key, value)
    ? null
    : `Enter ${CALIBRATION_DEFINITIONS[key].nounPhrase} ${formatCalibrationRange(key, separator)}.`;

/** `validateCalibration` for a value that the app computed from a comparison. */
export const validateDerivedCalibration = (
  key: CalibrationKey,
  value: number,
  separator: DecimalSeparator,
): string | null =>
  isCalibrationInRange(key, value)
    ? null
    : `That gives ${CALIBRATION_DEFINITIONS[key].nounPhrase} of ${formatCalibration(key, value, separator)}. It must be ${formatCalibrationRange(key, separator)}.`;

/** "×1.050", "94.0 dB" or "+0.40°" */
export const formatCalibration = (
  key: CalibrationKey,
  value: number,
  separator: DecimalSeparator,
): string => {
  const { unit, min, fractionDigits } = CALIBRATION_DEFINITIONS[key];
  const text = formatFixed(value, fractionDigits, separator, { showPlusSign: min < 0 });
  return unit === '' ? `×${text}` : joinUnit(text, unit);
};
