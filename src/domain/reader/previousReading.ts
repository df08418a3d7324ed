import type { Measurement } from '@/domain/measurements/measurement';
import type { MeasurementContent } from '@/domain/measurements/toolDescription';

import { MAX_READING_DIGITS, readerDescription } from './description';

interface MeterReading {
  value: number;
  unit: string;
}

export interface PreviousReading extends MeterReading {
  /** ISO 8601, UTC. */
  takenAt: string;
}

export interface ReadingComparison {
  previous: PreviousReading;
  /** null without a current reading in the same unit. */
  difference: number | null;
}

export const getMainReading = (content: MeasurementContent): MeterReading | null => {
  const name = readerDescription.getMainValueName(content);
  return name === null ? null : { value: content.values[name], unit: content.units[name] };
};

export const listPreviousReadings = (measurements: readonly Measurement[]): PreviousReading[] =>
  measurements.flatMap((measurement) => {
    const reading = getMainReading(measurement);
    return reading ? [{ ...reading, takenAt: measurement.takenAt }] : [];
  });

/** Subtracts without binary rounding noise: 4512.6 − 4512.5 gives 0.1. */
export const subtractDecimals = (minuend: number, subtrahend: number): number => {
  const magnitude = Math.max(Math.abs(minuend), Math.abs(subtrahend), 1);
  const integerDigitCount = Math.floor(Math.log10(magnitude)) + 1;
  return Number(
    (minuend - subtrahend).toFixed(Math.max(0, MAX_READING_DIGITS - integerDigitCount)),
  );
};

/** Compares with the latest of `history` (newest first) that has the unit of `current`. */
export const compareWithPrevious = (
  current: MeterReading | null,
  history: readonly PreviousReading[],
): ReadingComparison | null => {
  const previous = history.find(({ unit }) => unit === current?.unit);
  if (current && previous) {
    return { previous, difference: subtractDecimals(current.value, previous.value) };
  }
  return history.length > 0 ? { previous: history[0], difference: null } : null;
};
