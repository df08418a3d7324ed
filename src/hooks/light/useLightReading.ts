import { useCallback, useMemo, useRef } from 'react';

import { selectCalibrations } from '@/domain/calibration/calibrations';
import { computeLightLevel, type LightLevel } from '@/domain/light/illuminance';
import { createLightMeter, type LightReading } from '@/domain/light/lightMeter';
import type { Calibration } from '@/domain/measurements/measurement';
import { getMonotonicTimeS } from '@/hooks/monotonicClock';
import { usePointChange } from '@/hooks/usePointChange';
import { getLiveReading, type SensorState, useSensorReading } from '@/hooks/useSensorReading';
import { useCalibrationStore } from '@/stores/calibration.store';

interface LuxCalibration {
  luxFactor: number;
  calibrationSnapshot: Calibration[];
}

export interface CalibratedLight extends LuxCalibration {
  raw: LightReading;
  level: LightLevel;
}

interface LightSensor {
  status: SensorState<LightReading>['status'];
  reading: CalibratedLight | null;
  /** Restarts the history, minimum, mean and maximum. */
  reset: () => void;
}

export const useLuxCalibration = (): LuxCalibration => {
  const calibrations = useCalibrationStore((store) => store.calibrations);
  return useMemo(
    () => ({
      luxFactor: calibrations.luxFactor?.value ?? 1,
      calibrationSnapshot: selectCalibrations(calibrations, ['luxFactor']),
    }),
    [calibrations],
  );
};

export const useLightReading = (isEnabled = true): LightSensor => {
  const calibration = useLuxCalibration();
  const meterRef = useRef<ReturnType<typeof createLightMeter>>(null);
  const createMeter = useCallback(() => {
    meterRef.current = createLightMeter(getMonotonicTimeS);
    return meterRef.current;
  }, []);

  // A lower rate drops events, and the last event before the light settles must not be lost.
  const state = useSensorReading('light', createMeter, { rate: 'fastest', isEnabled });
  const raw = getLiveReading(state);
  const reset = (): void => meterRef.current?.reset();
  usePointChange(reset);

  return {
    status: state.status,
    reading: raw && { ...calibration, raw, level: computeLightLevel(raw, calibration.luxFactor) },
    reset,
  };
};
