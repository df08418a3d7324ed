/**
 * Some phones sample on a steady clock but stamp each event when it is delivered. That jitter is
 * not in the signal, and trusting it costs a 57 Hz tone 14% of its amplitude at 200 Hz.
 */
import type { IndexRange, Signal } from './recording';
import { getMeanIntervalS, MIN_GAP_PERIODS, sliceSignal, splitAtGaps } from './recording';
import { resampleUniformly } from './resampling';
import { computeMean, computeSumOfSquares } from './statistics';
import { findToneFrequenciesHz, fitTones, MAX_TONE_BLOCK_LENGTH } from './tones';

const BLOCK_LENGTH = 64;
const MIN_BLOCK_COUNT = 3;

// A dropped sample shifts every later block by one period, which exceeds this on one side.
const MAX_BLOCK_DEVIATION_PERIODS = 0.35;

// Between successive intervals: −0.5 for independent jitter, and 0 for random dropouts.
const MAX_JITTER_CORRELATION = -0.15;

const MAX_DELIVERY_DELAY_S = 0.05;
const NEGLIGIBLE_JITTER_PERIODS = 0.02;

/** Sample `index` of the range was taken at `originS + index × periodS`. */
interface SteadyClock extends IndexRange {
  originS: number;
  periodS: number;
}

/** A late timestamp lengthens one interval and shortens the next; a dropped sample shortens none. */
const hasJitter = (timesS: Float64Array): boolean => {
  const meanIntervalS = getMeanIntervalS(timesS);
  const { length } = timesS;
  let variance = 0;
  let covariance = 0;
  let previousExcessS = 0;
  for (let index = 1; index < length; index++) {
    const excessS = timesS[index] - timesS[index - 1] - meanIntervalS;
    variance += excessS * excessS;
    covariance += excessS * previousExcessS;
    previousExcessS = excessS;
  }
  return covariance < MAX_JITTER_CORRELATION * variance;
};

const getBlockCenter = (block: number): number => (block + 0.5) * BLOCK_LENGTH - 0.5;

/** The time at the center of each block, from the half of its samples that were least delayed. */
const estimateBlockTimesS = (timesS: Float64Array): Float64Array => {
  const intervalS = getMeanIntervalS(timesS);
  const center = getBlockCenter(0);
  const estimatesS = new Float64Array(BLOCK_LENGTH);
  return Float64Array.from({ length: timesS.length / BLOCK_LENGTH }, (_, block) => {
    const start = block * BLOCK_LENGTH;
    for (let index = 0; index < BLOCK_LENGTH; index++) {
      estimatesS[index] = timesS[start + index] - (index - center) * intervalS;
    }
    return computeMean(estimatesS.sort().subarray(0, BLOCK_LENGTH / 2));
  });
};

/** Fits a least-squares line to the blocks of `range`, and bisects the range until one fits. */
const findSteadyClocks = (blockTimesS: Float64Array, range: IndexRange): SteadyClock[] => {
  const firstBlock = range.start / BLOCK_LENGTH;
  const timesS = blockTimesS.subarray(firstBlock, Math.floor(range.end / BLOCK_LENGTH));
  if (timesS.length < MIN_BLOCK_COUNT) return [];

  const meanTimeS = computeMean(timesS);
  const meanIndex = getBlockCenter(firstBlock + (timesS.length - 1) / 2);
  const offsets = timesS.map((_, block) => getBlockCenter(firstBlock + block) - meanIndex);
  const covariance = offsets.reduce((sum, offset, i) => sum + offset * (timesS[i] - meanTimeS), 0);
  const periodS = covariance / computeSumOfSquares(offsets);

  const isSteady = timesS.every(
    (timeS, block) =>
      Math.abs(timeS - meanTimeS - offsets[block] * periodS) <
      MAX_BLOCK_DEVIATION_PERIODS * periodS,
  );
  if (isSteady) return [{ ...range, originS: meanTimeS - meanIndex * periodS, periodS }];

  const middle = range.start + (timesS.length >> 1) * BLOCK_LENGTH;
  return [
    ...findSteadyClocks(blockTimesS, { start: range.start, end: middle }),
    ...findSteadyClocks(blockTimesS, { start: middle, end: range.end }),
  ];
};

/** The sum of squares that the signal's strongest tones leave unexplained. Wrong times raise it. */
const computeToneFitError = (signal: Signal): number => {
  const { axes, periodS } = resampleUniformly(signal);
  const { residuals } = fitTones(signal, findToneFrequenciesHz(axes, periodS));
  return residuals.reduce((sum, residual) => sum + computeSumOfSquares(residual), 0);
};

/** Tests on an excerpt whether the clock fits the signal's tones as well as the timestamps do. */
const isClockConfirmed = (segment: Signal, clock: SteadyClock): boolean => {
  const length = Math.min(clock.end - clock.start, MAX_TONE_BLOCK_LENGTH);
  const start = (clock.start + clock.end - length) >> 1;
  const { timesS, axes } = sliceSignal(segment, { start, end: start + length });
  const clockTimesS = timesS.map((_, index) => clock.originS + (start + index) * clock.periodS);

  const maxJitterS = NEGLIGIBLE_JITTER_PERIODS * clock.periodS;
  if (timesS.every((timeS, index) => Math.abs(timeS - clockTimesS[index]) < maxJitterS))
    return true;

  return (
    computeToneFitError({ timesS: clockTimesS, axes }) <= computeToneFitError({ timesS, axes })
  );
};

/** Returns when each sample was taken: a steady clock's times where one fits, else the timestamps. */
export const recoverSampleTimesS = (signal: Signal): Float64Array => {
  const recoveredTimesS = signal.timesS.slice();
  const minGapS = Math.max(MAX_DELIVERY_DELAY_S, MIN_GAP_PERIODS * getMeanIntervalS(signal.timesS));

  for (const range of splitAtGaps(signal.timesS, minGapS)) {
    const segment = sliceSignal(signal, range);
    if (!hasJitter(segment.timesS)) continue;
    const segmentTimesS = recoveredTimesS.subarray(range.start, range.end);
    const blockTimesS = estimateBlockTimesS(segment.timesS);
    for (const clock of findSteadyClocks(blockTimesS, { start: 0, end: segmentTimesS.length })) {
      if (!isClockConfirmed(segment, clock)) continue;
      const { start, end, originS, periodS } = clock;
      for (let index = start; index < end; index++)
        segmentTimesS[index] = originS + index * periodS;
    }
  }
  return recoveredTimesS;
};
