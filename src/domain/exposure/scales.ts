import { formatFixed, formatSignificant } from '@/domain/numbers/format';
import type { DecimalSeparator } from '@/domain/preferences';

export const EXPOSURE_PARAMETERS = ['iso', 'aperture', 'shutter'] as const;
export type ExposureParameter = (typeof EXPOSURE_PARAMETERS)[number];

export const STEPS_PER_STOP = 3;

interface ExposureScale {
  /** The values marked on a camera, a third of a stop apart. They are rounded powers of two. */
  nominalValues: number[];
  /** The index of ISO 100, f/1 or 1 s. */
  originIndex: number;
}

// prettier-ignore
const ISO_SPEEDS = [
  25, 32, 40, 50, 64, 80, 100, 125, 160, 200, 250, 320, 400, 500, 640, 800, 1000, 1250, 1600, 2000,
  2500, 3200, 4000, 5000, 6400, 8000, 10_000, 12_800, 16_000, 20_000, 25_600, 32_000, 40_000,
  51_200, 64_000, 80_000, 102_400,
];

// prettier-ignore
const F_NUMBERS = [
  1, 1.1, 1.2, 1.4, 1.6, 1.8, 2, 2.2, 2.5, 2.8, 3.2, 3.5, 4, 4.5, 5, 5.6, 6.3, 7.1, 8, 9, 10, 11,
  13, 14, 16, 18, 20, 22, 25, 29, 32,
];

// prettier-ignore
const SHUTTER_TIMES_S = [
  30, 25, 20, 15, 13, 10, 8, 6, 5, 4, 3.2, 2.5, 2, 1.6, 1.3, 1, 0.8, 0.6, 0.5, 0.4, 0.3,
  ...[
    4, 5, 6, 8, 10, 13, 15, 20, 25, 30, 40, 50, 60, 80, 100, 125, 160, 200, 250, 320, 400, 500, 640,
    800, 1000, 1250, 1600, 2000, 2500, 3200, 4000, 5000, 6400, 8000,
  ].map((denominator) => 1 / denominator),
];

const LONGEST_FRACTIONAL_TIME_S = 1 / 4;

export const EXPOSURE_SCALES: Record<ExposureParameter, ExposureScale> = {
  iso: { nominalValues: ISO_SPEEDS, originIndex: ISO_SPEEDS.indexOf(100) },
  aperture: { nominalValues: F_NUMBERS, originIndex: F_NUMBERS.indexOf(1) },
  shutter: { nominalValues: SHUTTER_TIMES_S, originIndex: SHUTTER_TIMES_S.indexOf(1) },
};

/** The number as a camera marks it: "100", "5.6", "1/125" or "0.5". */
export const formatNominalValue = (
  parameter: ExposureParameter,
  value: number,
  separator: DecimalSeparator,
): string =>
  parameter === 'shutter' && value <= LONGEST_FRACTIONAL_TIME_S
    ? `1/${formatFixed(1 / value, 0, separator, { useGrouping: false })}`
    : formatSignificant(value, 6, separator, { useGrouping: false });

const AFFIXES: Record<ExposureParameter, [prefix: string, suffix: string]> = {
  iso: ['ISO ', ''],
  aperture: ['f/', ''],
  shutter: ['', ' s'],
};

/** "ISO 100", "f/5.6" or "1/125 s". */
export const formatExposureValue = (
  parameter: ExposureParameter,
  value: number,
  separator: DecimalSeparator,
): string => {
  const [prefix, suffix] = AFFIXES[parameter];
  return prefix + formatNominalValue(parameter, value, separator) + suffix;
};
