import type { ScalarSample } from '@/domain/sensors';

import { createMovingWindow } from './smoothing';

const SMOOTHING_DURATION_S = 1;
const HISTORY_POINT_COUNT = 120;

/** A sample that seems older than this on arrival shows that the sensor clock has jumped. */
const MAX_LATENCY_S = 1;

export interface HistoryPoint {
  ageS: number;
  value: number;
}

interface ScalarStatistics {
  minimum: number;
  /** Weighted by time. */
  mean: number;
  maximum: number;
}

export interface ScalarReading {
  /** The mean of the last second. */
  value: number;
  /** Of the smoothed value, since the first reading or the last reset. */
  statistics: ScalarStatistics;
  /** Oldest first. The same array is returned until a point is added. */
  history: HistoryPoint[];
}

export interface ScalarMonitor<Reading = ScalarReading> {
  append(sample: ScalarSample): void;
  /** Null before the first sample and while the latest sample is invalid. */
  read(): Reading | null;
  reset(): void;
}

interface ScalarMonitorOptions {
  historyDurationS: number;
  /** A monotonic clock. It advances the window while an on-change sensor is silent. */
  getNowS: () => number;
  isValidValue?: (value: number) => boolean;
}

const createStatisticsAccumulator = (firstTimeS: number, firstValue: number) => {
  let statistics = { minimum: firstValue, mean: firstValue, maximum: firstValue };
  let previousTimeS = firstTimeS;
  return (timeS: number, value: number): ScalarStatistics => {
    const weight = timeS > firstTimeS ? (timeS - previousTimeS) / (timeS - firstTimeS) : 0;
    previousTimeS = timeS;
    statistics = {
      minimum: Math.min(statistics.minimum, value),
      mean: statistics.mean + weight * (value - statistics.mean),
      maximum: Math.max(statistics.maximum, value),
    };
    return statistics;
  };
};

/** Smooths a slow signal over one second, and keeps its statistics and history. */
export const createScalarMonitor = ({
  historyDurationS,
  getNowS,
  isValidValue = Number.isFinite,
}: ScalarMonitorOptions): ScalarMonitor => {
  const window = createMovingWindow(SMOOTHING_DURATION_S);
  let clockOffsetS = 0;
  let isLatestValid = false;
  let accumulate: ReturnType<typeof createStatisticsAccumulator> | null = null;
  let history: HistoryPoint[] = [];
  let historyTimeS = -Infinity;

  /** Maps a sensor timestamp to `getNowS` time, keeping the spacing of a delayed batch. */
  const convertTimestamp = (timestampS: number): number => {
    const nowS = getNowS();
    if (!Number.isFinite(timestampS)) return nowS;
    const latencyS = nowS - (timestampS + clockOffsetS);
    if (latencyS < 0 || latencyS > MAX_LATENCY_S) clockOffsetS = nowS - timestampS;
    return timestampS + clockOffsetS;
  };

  const extendHistory = (nowS: number, value: number): void => {
    const elapsedS = nowS - historyTimeS;
    if (elapsedS < historyDurationS / HISTORY_POINT_COUNT) return;
    history = history
      .map((point) => ({ ...point, ageS: point.ageS + elapsedS }))
      .filter(({ ageS }) => ageS <= historyDurationS)
      .concat({ ageS: 0, value });
    historyTimeS = nowS;
  };

  return {
    append: ({ timestampS, value }) => {
      isLatestValid = isValidValue(value);
      if (isLatestValid) window.addSample(convertTimestamp(timestampS), value);
    },

    read: () => {
      const nowS = getNowS();
      const value = window.getMean(nowS);
      if (value === null || !isLatestValid) return null;
      accumulate ??= createStatisticsAccumulator(nowS, value);
      extendHistory(nowS, value);
      return { value, statistics: accumulate(nowS, value), history };
    },

    reset: () => {
      accumulate = null;
      history = [];
      historyTimeS = -Infinity;
    },
  };
};
