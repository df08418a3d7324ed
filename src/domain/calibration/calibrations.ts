import type { Calibration, CalibrationKey } from '@/domain/measurements/measurement';

export type Calibrations = Partial<Record<CalibrationKey, Calibration>>;

export type CalibrationValues = Partial<Record<CalibrationKey, number>>;

/** The calibrations among `keys` that are set: a draft's `calibrationSnapshot`. */
export const selectCalibrations = (
  calibrations: Calibrations,
  keys: readonly CalibrationKey[],
): Calibration[] => keys.flatMap((key) => calibrations[key] ?? []);
