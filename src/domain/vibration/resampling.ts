/**
 * Puts irregular samples on a uniform grid without the amplitude loss of linear resampling. A grid
 * point takes the nearest sample, or interpolates where one was dropped; then the error that this
 * makes in each of the signal's tones is computed and added back.
 */
import type { IndexRange, Signal } from './recording';
import {
  getDurationS,
  getMeanIntervalS,
  getMedianIntervalS,
  MIN_GAP_PERIODS,
  sliceSignal,
  splitIntoBlocks,
} from './recording';
import { estimateNoiseVariance } from './statistics';
import type { Tone } from './tones';
import { findToneFrequenciesHz, fitTones, MAX_TONE_BLOCK_LENGTH } from './tones';

// This offset leaks at most 0.5% of a tone's power within the usable band.
const NEGLIGIBLE_OFFSET_PERIODS = 0.05;

// Limits the grid's size when events arrive in bursts, whose median interval is near zero.
const MAX_POINTS_PER_SAMPLE = 8;

export interface UniformSignal {
  axes: Float64Array[];
  periodS: number;
  /** The grid points that lie in a gap. Their values are zero. */
  gaps: IndexRange[];
  /** The noise that the fitted tones leave, in (m/s²)². Blocks that needed no resampling add none. */
  residualVariance: number;
  /** The part of `residualVariance` that falls on interpolated points. */
  interpolatedVariance: number;
}

interface Grid {
  startS: number;
  periodS: number;
  length: number;
}

/** A grid point's value is `sample[index] × (1 − weight) + sample[index + 1] × weight`. */
interface GridMapping {
  indices: Uint32Array;
  weights: Float64Array;
  /** The grid points that no sample coincides with, outside gaps. */
  inexactIndices: number[];
  gaps: IndexRange[];
}

/** The sensor's own sample clock: one point per sample, and one per dropped sample. */
const createGrid = (timesS: Float64Array): Grid => {
  const sampleCount = timesS.length;
  const medianIntervalS = getMedianIntervalS(timesS);
  let periodCount = 0;
  if (medianIntervalS * MAX_POINTS_PER_SAMPLE > getMeanIntervalS(timesS)) {
    for (let index = 1; index < sampleCount; index++) {
      periodCount += Math.round((timesS[index] - timesS[index - 1]) / medianIntervalS);
    }
  }
  const length = Math.max(periodCount + 1, sampleCount);
  return { startS: timesS[0], periodS: getDurationS(timesS) / (length - 1), length };
};

const isOnGrid = (timesS: Float64Array, { startS, periodS, length }: Grid): boolean => {
  if (timesS.length !== length) return false;
  const maxOffsetS = NEGLIGIBLE_OFFSET_PERIODS * periodS;
  for (let index = 0; index < length; index++) {
    const offsetS = timesS[index] - startS - index * periodS;
    if (offsetS > maxOffsetS || offsetS < -maxOffsetS) return false;
  }
  return true;
};

const mapToGrid = (timesS: Float64Array, { startS, periodS, length }: Grid): GridMapping => {
  const indices = new Uint32Array(length);
  const weights = new Float64Array(length);
  const inexactIndices: number[] = [];
  const gaps: IndexRange[] = [];
  const lastIndex = timesS.length - 2;

  let index = 0;
  for (let point = 0; point < length; point++) {
    const timeS = startS + point * periodS;
    while (index < lastIndex && timesS[index + 1] <= timeS) index++;
    const periodsAfter = (timeS - timesS[index]) / periodS;
    const periodsBefore = (timesS[index + 1] - timeS) / periodS;
    const isNextNearer = periodsBefore < periodsAfter;
    const offsetPeriods = isNextNearer ? periodsBefore : periodsAfter;

    indices[point] = index;
    if (offsetPeriods <= 0.5) {
      weights[point] = isNextNearer ? 1 : 0;
      if (offsetPeriods > NEGLIGIBLE_OFFSET_PERIODS) inexactIndices.push(point);
    } else if (periodsAfter + periodsBefore <= MIN_GAP_PERIODS) {
      weights[point] = periodsAfter / (periodsAfter + periodsBefore);
      inexactIndices.push(point);
    } else if (gaps.at(-1)?.end === point) {
      gaps[gaps.length - 1].end++;
    } else {
      gaps.push({ start: point, end: point + 1 });
    }
  }
  return { indices, weights, inexactIndices, gaps };
};

const interpolateAxis = (samples: Float64Array, mapping: GridMapping): Float64Array => {
  const { indices, weights, gaps } = mapping;
  const { length } = indices;
  const values = new Float64Array(length);
  for (let point = 0; point < length; point++) {
    const index = indices[point];
    values[point] = samples[index] + weights[point] * (samples[index + 1] - samples[index]);
  }
  for (const { start, end } of gaps) values.fill(0, start, end);
  return values;
};

/** Adds to `gridAxes`, at each of `points`, the part of `tone` that the interpolation missed. */
const correctTone = (
  gridAxes: Float64Array[],
  points: number[],
  { angularFrequencyRadPerS: omega, cosineAmplitudes, sineAmplitudes }: Tone,
  { timesS, grid, mapping }: { timesS: Float64Array; grid: Grid; mapping: GridMapping },
): void => {
  const { cos, sin } = Math;
  for (const point of points) {
    const weight = mapping.weights[point];
    const phase = omega * (grid.startS + point * grid.periodS);
    const phaseBefore = omega * timesS[mapping.indices[point]];
    const phaseAfter = omega * timesS[mapping.indices[point] + 1];
    const cosineError = cos(phase) - (1 - weight) * cos(phaseBefore) - weight * cos(phaseAfter);
    const sineError = sin(phase) - (1 - weight) * sin(phaseBefore) - weight * sin(phaseAfter);
    for (let axis = 0; axis < gridAxes.length; axis++) {
      gridAxes[axis][point] +=
        cosineAmplitudes[axis] * cosineError + sineAmplitudes[axis] * sineError;
    }
  }
};

export const resampleUniformly = (signal: Signal): UniformSignal => {
  const { timesS } = signal;
  const grid = createGrid(timesS);
  const { periodS } = grid;
  if (isOnGrid(timesS, grid)) {
    return { axes: signal.axes, periodS, gaps: [], residualVariance: 0, interpolatedVariance: 0 };
  }

  const mapping = mapToGrid(timesS, grid);
  const { indices, weights, inexactIndices, gaps } = mapping;
  const axes = signal.axes.map((axis) => interpolateAxis(axis, mapping));

  let residualVariance = 0;
  let interpolatedVariance = 0;
  let nextRank = 0;
  for (const { start, end } of splitIntoBlocks(grid.length, MAX_TONE_BLOCK_LENGTH)) {
    const firstRank = nextRank;
    while (inexactIndices[nextRank] < end) nextRank++;
    const points = inexactIndices.slice(firstRank, nextRank);
    if (points.length === 0) continue;

    const blockAxes = axes.map((axis) => axis.subarray(start, end));
    const blockSamples = sliceSignal(signal, { start: indices[start], end: indices[end - 1] + 2 });
    const { tones, residuals } = fitTones(blockSamples, findToneFrequenciesHz(blockAxes, periodS));
    for (const tone of tones) correctTone(axes, points, tone, { timesS, grid, mapping });

    const variance = residuals.reduce((sum, residual) => sum + estimateNoiseVariance(residual), 0);
    const interpolatedCount = points.filter((point) => !Number.isInteger(weights[point])).length;
    residualVariance += (variance * (end - start)) / grid.length;
    interpolatedVariance += (variance * interpolatedCount) / grid.length;
  }
  return { axes, periodS, gaps, residualVariance, interpolatedVariance };
};
