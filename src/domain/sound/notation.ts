import { formatFixed } from '@/domain/numbers/format';
import type { DecimalSeparator } from '@/domain/preferences';

import type { FrequencyWeighting, TimeWeighting, Weighting } from './weighting';

export const RELATIVE_UNIT = 'dBFS';
export const ESTIMATE_UNITS: Record<FrequencyWeighting, string> = {
  A: 'dB(A)',
  C: 'dB(C)',
  Z: 'dB SPL',
};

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

/** "0:42", or "1:02:03" from one hour. */
export const formatElapsedTime = (durationS: number): string => {
  const padDigits = (count: number): string => String(count).padStart(2, '0');
  const hours = Math.floor(durationS / 3600);
  const minutes = Math.floor(durationS / 60) % 60;
  const seconds = padDigits(Math.floor(durationS) % 60);
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${padDigits(minutes)}:${seconds}`;
};
