import { create } from 'zustand';

import type { Calibrations } from '@/domain/calibration/calibrations';

interface CalibrationStore {
  /** A cache of the calibrations table. */
  calibrations: Calibrations;
}

export const useCalibrationStore = create<CalibrationStore>(() => ({ calibrations: {} }));
