/**
 * Some phones sample on a steady clock but stamp each event when it is delivered. That jitter is
 * not in the signal, and trusting it costs a 57 Hz tone 14% of its amplitude at 200 Hz.
 */
import type { Signal } from './recording';
import {
  getMeanIntervalS,
  getMedianIntervalS,
  MIN_GAP_PERIODS,
  sliceSignal,
  splitAtGaps,
} from './recording';
import { resampleUniformly } from './resampling';
import { computeSumOfSquares } from './statistics';
import type { SampleTimes } from './steadyClock';
import { fitSteadyClock } from './steadyClock';
import { findToneFrequenciesHz, fitTones, MAX_TONE_BLOCK_LENGTH } from './tones';

const MAX_DELIVERY_DELAY_S = 0.05;
const NEGLIGIBLE_JITTER_PERIODS = 0.02;

// Broadband vibration fits any times equally well, so the timestamps must beat the clock by a margin.
const MAX_FIT_ERROR_RATIO = 0.9;

// Samples taken anywhere within their own period stay below this. More is delivery delay.
const MAX_SAMPLING_JITTER_VARIANCE = 0.12;

/** The mean square distance, in periods, of each interval from a whole number of periods. */
const computeJitterVariance = (timesS: Float64Array): number => {
  // Events that arrive in bursts have a median interval of zero.
  const periodS = getMedianIntervalS(timesS) || getMeanIntervalS(timesS);
  const { length } = timesS;
  let sum = 0;
  for (let index = 1; index < length; index++) {
    const periods = (timesS[index] - timesS[index - 1]) / periodS;
    const deviation = periods - (periods < 1.5 ? 1 : Math.round(periods));
    sum += deviation * deviation;
  }
  return periodS > 0 ? sum / length : 0;
};

/** The sum of squares that the strongest tones of an excerpt leave unexplained. Wrong times raise it. */
const computeToneFitError = (signal: Signal): number => {
  const start = Math.max(0, (signal.timesS.length - MAX_TONE_BLOCK_LENGTH) >> 1);
  const excerpt = sliceSignal(signal, { start, end: start + MAX_TONE_BLOCK_LENGTH });
  const { axes, periodS } = resampleUniformly(excerpt);
  const { residuals } = fitTones(excerpt, findToneFrequenciesHz(axes, periodS));
  return residuals.reduce((sum, residual) => sum + computeSumOfSquares(residual), 0);
};

const recoverSegmentTimes = ({ timesS, axes }: Signal): SampleTimes => {
  const timestamps = { timesS, errorVariance: computeJitterVariance(timesS) };
  if (timestamps.errorVariance < NEGLIGIBLE_JITTER_PERIODS ** 2) return timestamps;

  const clock = fitSteadyClock(timesS);
  if (clock === null) return timestamps;
  if (timestamps.errorVariance > MAX_SAMPLING_JITTER_VARIANCE) return clock;

  const clockFitError = computeToneFitError({ timesS: clock.timesS, axes });
  if (computeToneFitError({ timesS, axes }) >= MAX_FIT_ERROR_RATIO * clockFitError) return clock;
  // Timestamps that fit better than a clock with no doubtful tick are the true sample times.
  return clock.errorVariance === 0 ? { timesS, errorVariance: 0 } : timestamps;
};

/** Returns when each sample was taken: a steady clock's times where one fits, else the timestamps. */
export const recoverSampleTimes = (signal: Signal): SampleTimes => {
  const timesS = new Float64Array(signal.timesS.length);
  const minGapS = Math.max(MAX_DELIVERY_DELAY_S, MIN_GAP_PERIODS * getMeanIntervalS(signal.timesS));

  let errorVariance = 0;
  for (const range of splitAtGaps(signal.timesS, minGapS)) {
    const recovered = recoverSegmentTimes(sliceSignal(signal, range));
    timesS.set(recovered.timesS, range.start);
    errorVariance += (recovered.errorVariance * recovered.timesS.length) / timesS.length;
  }
  return { timesS, errorVariance };
};
