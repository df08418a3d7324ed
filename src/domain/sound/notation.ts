import { formatFixed, formatSignificant } from '@/domain/numbers/format';
import type { DecimalSeparator } from '@/domain/preferences';

import type { FrequencyWeighting, TimeWeighting, Weighting } from './weighting';

const ESTIMATE_UNITS: Record<FrequencyWeighting, string> = {
  A: 'dB(A)',
  C: 'dB(C)',
  Z: 'dB SPL',
};

/** How levels are shown: as estimated SPL when there is an offset, and otherwise in dBFS. */
export interface LevelScale {
  isEstimate: boolean;
  offsetDb: number;
  unit: string;
}

export const RELATIVE_SCALE: LevelScale = { isEstimate: false, offsetDb: 0, unit: 'dBFS' };

export const getLevelScale = (
  weighting: FrequencyWeighting,
  splOffsetDb: number | undefined,
): LevelScale =>
  splOffsetDb === undefined
    ? RELATIVE_SCALE
    : { isEstimate: true, offsetDb: splOffsetDb, unit: ESTIMATE_UNITS[weighting] };

export const TIME_WEIGHTING_LABELS: Record<TimeWeighting, string> = { fast: 'Fast', slow: 'Slow' };

/** The symbols of IEC 61672-1, such as LAF, LAeq, LAFmax and LAFmin. */
export const getLevelSymbols = ({
  frequency,
  time,
}: Weighting): Record<'level' | 'leq' | 'max' | 'min', string> => {
  const level = `L${frequency}${TIME_WEIGHTING_LABELS[time][0]}`;
  return { level, leq: `L${frequency}eq`, max: `${level}max`, min: `${level}min` };
};

export const formatLevel = (levelDb: number, separator: DecimalSeparator): string =>
  formatFixed(levelDb, 1, separator);

export const formatFrequency = (frequencyHz: number, separator: DecimalSeparator): string =>
  formatFixed(frequencyHz, frequencyHz < 99.95 ? 1 : 0, separator);

/** A nominal frequency, as in "31.5", "500" and "12.5k". */
export const formatNominalFrequency = (frequencyHz: number, separator: DecimalSeparator): string =>
  frequencyHz < 1000
    ? formatSignificant(frequencyHz, 3, separator)
    : `${formatSignificant(frequencyHz / 1000, 3, separator)}k`;

/** "10 s" or "5 min" */
export const formatTimerDuration = (durationS: number): string =>
  durationS < 60 ? `${durationS} s` : `${durationS / 60} min`;

/** "0:42", or "1:02:03" from one hour. */
export const formatElapsedTime = (durationS: number): string => {
  const padDigits = (count: number): string => String(count).padStart(2, '0');
  const hours = Math.floor(durationS / 3600);
  const minutes = Math.floor(durationS / 60) % 60;
  const seconds = padDigits(Math.floor(durationS) % 60);
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${padDigits(minutes)}:${seconds}`;
};
