import { formatFixed } from '@/domain/numbers/format';
import type { DecimalSeparator } from '@/domain/preferences';

import type { ExposureSolution } from './exposure';
import {
  EXPOSURE_SCALES,
  type ExposureParameter,
  formatExposureValue,
  formatNominalValue,
} from './scales';

export const PARAMETER_LABELS: Record<ExposureParameter, string> = {
  iso: 'ISO',
  aperture: 'Aperture',
  shutter: 'Shutter speed',
};

const REMEDIES: Record<ExposureParameter, { overexposed: string; underexposed: string }> = {
  iso: {
    overexposed: 'Close the aperture or use a faster shutter.',
    underexposed: 'Open the aperture or use a slower shutter.',
  },
  aperture: {
    overexposed: 'Lower the ISO or use a faster shutter.',
    underexposed: 'Raise the ISO or use a slower shutter.',
  },
  shutter: {
    overexposed: 'Lower the ISO or close the aperture.',
    underexposed: 'Raise the ISO or open the aperture.',
  },
};

/** The text beside the parameter's label: "100", "f/16", "1/125 s" or why there is no value. */
export const describeSolution = (
  parameter: ExposureParameter,
  solution: ExposureSolution,
  separator: DecimalSeparator,
): string => {
  if (solution.status === 'tooDark') return 'too dark';
  if (solution.status === 'outOfRange') return 'out of range';
  const format = parameter === 'iso' ? formatNominalValue : formatExposureValue;
  return format(parameter, EXPOSURE_SCALES[parameter].nominalValues[solution.index], separator);
};

export const describeRangeMiss = (
  parameter: ExposureParameter,
  { index, excessStops }: Extract<ExposureSolution, { status: 'outOfRange' }>,
  separator: DecimalSeparator,
): string => {
  const limit = EXPOSURE_SCALES[parameter].nominalValues[index];
  const direction = excessStops > 0 ? 'overexposed' : 'underexposed';
  const stopCount = Math.abs(excessStops);
  const stopsText = formatFixed(stopCount, 1, separator, { keepTrailingZeros: false });
  const noun = stopCount === 1 ? 'stop' : 'stops';
  return `${stopsText} ${noun} ${direction} at ${formatExposureValue(parameter, limit, separator)}. ${REMEDIES[parameter][direction]}`;
};
