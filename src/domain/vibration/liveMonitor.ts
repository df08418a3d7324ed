import type { VectorSample } from '@/domain/sensors';

import { createRecording, getMeanIntervalS, normalizeRecording } from './recording';
import { computeStatistics } from './statistics';
import type { Waveform } from './waveform';
import { createWaveform } from './waveform';

export const LIVE_WINDOW_S = 1;

// A shorter span gives a sample rate and an RMS that are mostly jitter.
const MIN_SPAN_S = 0.15;

/** The last `LIVE_WINDOW_S` seconds. */
export interface LiveVibration {
  rmsMps2: number;
  peakMps2: number;
  sampleRateHz: number;
  waveform: Waveform;
}

export interface LiveMonitor {
  append(sample: VectorSample): void;
  read(): LiveVibration | null;
}

export const createLiveMonitor = (): LiveMonitor => {
  let samples: VectorSample[] = [];
  return {
    append: (sample) => samples.push(sample),
    read: () => {
      const latestS = samples.at(-1)?.timestampS ?? 0;
      samples = samples.filter(({ timestampS }) => Math.abs(latestS - timestampS) <= LIVE_WINDOW_S);
      const { timesS, axes } = normalizeRecording(createRecording(samples));
      if (timesS.length < 2 || latestS - timesS[0] < MIN_SPAN_S) return null;

      const { centeredAxes, axisRmsMps2, rmsMps2, peakMps2 } = computeStatistics(axes);
      return {
        rmsMps2,
        peakMps2,
        sampleRateHz: 1 / getMeanIntervalS(timesS),
        waveform: createWaveform({ timesS, axes: centeredAxes }, axisRmsMps2),
      };
    },
  };
};
