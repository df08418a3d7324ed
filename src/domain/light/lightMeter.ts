import {
  createScalarMonitor,
  type ScalarMonitor,
  type ScalarReading,
} from '@/domain/signal/scalarMonitor';

import type { RawLight } from './illuminance';

export const LIGHT_HISTORY_DURATION_S = 60;

/** The full scale of a 15-bit or 16-bit register. No API reports a sensor's range. */
const REGISTER_LIMITS_LX = [32_767, 32_768, 65_535, 65_536];

/** Daylight always fluctuates by more than a sensor's resolution; a saturated output does not. */
const DAYLIGHT_LX = 10_000;
const SATURATION_DURATION_S = 3;

export type LightReading = RawLight & Omit<ScalarReading, 'value'>;

/** All values of the reading are uncalibrated. */
export const createLightMeter = (getNowS: () => number): ScalarMonitor<LightReading> => {
  const monitor = createScalarMonitor({ historyDurationS: LIGHT_HISTORY_DURATION_S, getNowS });
  let latestLux = NaN;
  let changedAtS = 0;

  const isSaturated = (): boolean =>
    REGISTER_LIMITS_LX.includes(latestLux) ||
    (latestLux >= DAYLIGHT_LX && getNowS() - changedAtS >= SATURATION_DURATION_S);

  return {
    append: (sample) => {
      if (sample.value !== latestLux) changedAtS = getNowS();
      latestLux = sample.value;
      monitor.append(sample);
    },
    read: () => {
      const reading = monitor.read();
      if (reading === null) return null;
      const { value, statistics, history } = reading;
      return { rawLux: value, isSaturated: isSaturated(), statistics, history };
    },
    reset: monitor.reset,
  };
};
