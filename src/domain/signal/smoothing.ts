import type { ScalarSample } from '@/domain/sensors';

interface MovingWindow {
  /** Ignores a sample whose `timestampS` or `value` is not finite. */
  addSample(timestampS: number, value: number): void;
  /**
   * The time-weighted mean of the window that ends at `endS` (default: the latest sample).
   * Null before the first sample.
   */
  getMean(endS?: number): number | null;
  /** Maximum minus minimum of the window that ends at the latest sample; 0 when it is empty. */
  getSpan(): number;
  /** Whether the samples cover the whole duration. */
  isFull(): boolean;
}

/**
 * The last `durationS` seconds of a signal. Each value holds until the next sample, so results do
 * not depend on the sample rate, and a sensor that reports only on change still converges.
 */
export const createMovingWindow = (durationS: number): MovingWindow => {
  // In time order. Only the first sample can precede the window: its value holds into it.
  let samples: ScalarSample[] = [];

  const getLatestS = (): number => samples[samples.length - 1]?.timestampS ?? -Infinity;

  return {
    addSample: (timestampS, value) => {
      if (!Number.isFinite(timestampS) || !Number.isFinite(value)) return;
      const hasClockRestarted = timestampS < getLatestS() - durationS;
      if (hasClockRestarted) samples = [];
      // An event delivered out of order counts as simultaneous with the latest one.
      const endS = Math.max(timestampS, getLatestS());
      samples.push({ timestampS: endS, value });
      while (samples.length > 1 && samples[1].timestampS <= endS - durationS) samples.shift();
    },

    getMean: (endS = getLatestS()) => {
      if (samples.length === 0) return null;
      // Summing differences from the latest value returns a constant signal exactly.
      const latestValue = samples[samples.length - 1].value;
      let weightedSum = 0;
      let totalS = 0;
      for (let index = 0; index < samples.length; index++) {
        const heldFromS = Math.max(samples[index].timestampS, endS - durationS);
        const heldUntilS = Math.min(samples[index + 1]?.timestampS ?? endS, endS);
        if (heldUntilS <= heldFromS) continue;
        weightedSum += (samples[index].value - latestValue) * (heldUntilS - heldFromS);
        totalS += heldUntilS - heldFromS;
      }
      return totalS === 0 ? latestValue : latestValue + weightedSum / totalS;
    },

    getSpan: () => {
      let minimum = Infinity;
      let maximum = -Infinity;
      for (const { value } of samples) {
        minimum = Math.min(minimum, value);
        maximum = Math.max(maximum, value);
      }
      return samples.length === 0 ? 0 : maximum - minimum;
    },

    isFull: () => samples.length > 0 && samples[0].timestampS <= getLatestS() - durationS,
  };
};
