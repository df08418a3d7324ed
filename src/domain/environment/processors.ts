import type { ScalarSample } from '@/domain/sensors';
import { createScalarMonitor, type ScalarMonitor } from '@/domain/signal/scalarMonitor';

export const PRESSURE_HISTORY_DURATION_S = 120;

export const createPressureMonitor = (getNowS: () => number): ScalarMonitor =>
  createScalarMonitor({
    historyDurationS: PRESSURE_HISTORY_DURATION_S,
    getNowS,
    // A barometer can report 0 hPa before its first conversion.
    isValidValue: (pressureHpa) => Number.isFinite(pressureHpa) && pressureHpa > 0,
  });

/** For temperature and humidity, which change too slowly to need smoothing. */
export const createLatestValueHolder = (): Omit<ScalarMonitor<number>, 'reset'> => {
  let latestValue: number | null = null;
  return {
    append: ({ value }: ScalarSample) => {
      latestValue = Number.isFinite(value) ? value : null;
    },
    read: () => latestValue,
  };
};
