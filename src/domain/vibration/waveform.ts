import type { Signal } from './recording';
import { getDurationS } from './recording';

const AXIS_NAMES = ['x', 'y', 'z'] as const;

// Two points per bucket give about one per dp of a phone's chart.
const MAX_BUCKET_COUNT = 200;

interface WaveformPoint {
  /** From the first sample. */
  timeS: number;
  accelerationMps2: number;
}

/** The axis that vibrates most, reduced for drawing. */
export interface Waveform {
  axisName: (typeof AXIS_NAMES)[number];
  durationS: number;
  points: WaveformPoint[];
}

/** Keeps the minimum and maximum of each bucket of samples, so no impact is lost. */
export const createWaveform = ({ timesS, axes }: Signal, axisRmsMps2: number[]): Waveform => {
  const axisIndex = axisRmsMps2.indexOf(Math.max(...axisRmsMps2));
  const samples = axes[axisIndex];
  const bucketLength = Math.ceil(samples.length / MAX_BUCKET_COUNT);
  const points: WaveformPoint[] = [];

  for (let start = 0; start < samples.length; start += bucketLength) {
    const end = Math.min(start + bucketLength, samples.length);
    let minIndex = start;
    let maxIndex = start;
    for (let index = start + 1; index < end; index++) {
      if (samples[index] < samples[minIndex]) minIndex = index;
      else if (samples[index] > samples[maxIndex]) maxIndex = index;
    }
    for (const index of new Set([Math.min(minIndex, maxIndex), Math.max(minIndex, maxIndex)])) {
      points.push({ timeS: timesS[index] - timesS[0], accelerationMps2: samples[index] });
    }
  }
  return { axisName: AXIS_NAMES[axisIndex], durationS: getDurationS(timesS), points };
};
