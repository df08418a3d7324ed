import { createMovingWindow } from '@/domain/signal/smoothing';

// The Earth's field at the surface lies in this range everywhere (World Magnetic Model).
const MIN_FIELD_UT = 22;
const MAX_FIELD_UT = 67;
const OUT_OF_RANGE_DURATION_S = 0.5;

// The strength of an undisturbed field does not change as the phone turns.
const MAX_SPAN_UT = 15;
const SPAN_DURATION_S = 2;

interface FieldMonitor {
  addStrength(timestampS: number, strengthUt: number): void;
  isDisturbed(): boolean;
}

/** Judges the compass from the field itself, since the magnetometer reports no accuracy. */
export const createFieldMonitor = (): FieldMonitor => {
  const strengthWindow = createMovingWindow(SPAN_DURATION_S);
  // 1 while the strength is out of range, otherwise 0.
  const outOfRangeWindow = createMovingWindow(OUT_OF_RANGE_DURATION_S);

  return {
    addStrength: (timestampS, strengthUt) => {
      if (!Number.isFinite(strengthUt)) return;
      const isOutOfRange = strengthUt < MIN_FIELD_UT || strengthUt > MAX_FIELD_UT;
      outOfRangeWindow.addSample(timestampS, Number(isOutOfRange));
      // iOS can deliver zeros before its first measurement; they are no change in the field.
      if (strengthUt > 0) strengthWindow.addSample(timestampS, strengthUt);
    },
    isDisturbed: () =>
      (outOfRangeWindow.isFull() && outOfRangeWindow.getMean() === 1) ||
      strengthWindow.getSpan() > MAX_SPAN_UT,
  };
};
