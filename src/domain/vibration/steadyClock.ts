/** Infers from delivery timestamps the tick of a steady clock at which each sample was taken. */
import { findSpectralPeaks } from '@/domain/signal/peaks';
import { computePowerSpectrum } from '@/domain/signal/powerSpectrum';

import { getDurationS, getMeanIntervalS, splitIntoBlocks } from './recording';
import { fitLine } from './statistics';

const MIN_SAMPLE_COUNT = 96;

const MAX_ENVELOPE_BLOCK_LENGTH = 128;
const MIN_ENVELOPE_BLOCK_COUNT = 12;

// A dropped sample raises the envelope by one period.
const MAX_ENVELOPE_RANGE_PERIODS = 0.6;

// Finds clocks of up to 500 Hz. Timestamps in whole milliseconds cannot show a faster one.
const PULSE_RATE_HZ = 1000;
const MAX_PULSE_TRAIN_LENGTH = 8192;

// The range of the clock's rate, relative to the achieved rate.
const MIN_RATE_RATIO = 0.99;
const MAX_RATE_RATIO = 1.33;
const MAX_RATE_RATIO_WITHOUT_DROPS = 1.005;

const MIN_LINE_SEPARATION_HZ = 1;
const NOISE_SPAN_HZ = 20;
const MIN_POWER_TO_NOISE_RATIO = 18;

const PHASE_BLOCK_LENGTH = 128;

// With too low a rate the samples lack ticks, and each seems later than the one before.
const MAX_MEAN_LATE_PERIODS = 1;

export interface SampleTimes {
  timesS: Float64Array;
  /** An upper estimate of the mean square error of `timesS`, in sample periods squared. */
  errorVariance: number;
}

/** Fits a line to the lower envelope of the timestamps: the least delayed sample of each block. */
const fitEnvelope = (
  ticks: Float64Array,
  timestampsS: Float64Array,
): { timesS: Float64Array; rangePeriods: number } => {
  const { length } = ticks;
  const meanPeriodS = getDurationS(timestampsS) / (ticks[length - 1] - ticks[0]);
  const blockLength = Math.min(MAX_ENVELOPE_BLOCK_LENGTH, length / MIN_ENVELOPE_BLOCK_COUNT);
  const indices = Float64Array.from(splitIntoBlocks(length, blockLength), ({ start, end }) => {
    let earliest = start;
    for (let index = start + 1; index < end; index++) {
      const expectedS = timestampsS[earliest] + (ticks[index] - ticks[earliest]) * meanPeriodS;
      if (timestampsS[index] < expectedS) earliest = index;
    }
    return earliest;
  });

  const { intercept, slope } = fitLine(
    indices.map((index) => ticks[index]),
    indices.map((index) => timestampsS[index]),
  );
  const timesS = new Float64Array(length);
  for (let index = 0; index < length; index++) timesS[index] = intercept + slope * ticks[index];

  const offsetsPeriods = indices.map((index) => (timestampsS[index] - timesS[index]) / slope);
  return { timesS, rangePeriods: Math.max(...offsetsPeriods) - Math.min(...offsetsPeriods) };
};

const fitClockWithoutDrops = (timestampsS: Float64Array): SampleTimes | null => {
  const ticks = timestampsS.map((_, index) => index);
  const { timesS, rangePeriods } = fitEnvelope(ticks, timestampsS);
  return rangePeriods < MAX_ENVELOPE_RANGE_PERIODS ? { timesS, errorVariance: 0 } : null;
};

/** A train of one pulse per timestamp has a spectral line at the clock's rate, whatever is dropped. */
const findClockRateHz = (timesS: Float64Array): number | null => {
  const pulses = new Float64Array(2 * MAX_PULSE_TRAIN_LENGTH);
  for (const timeS of timesS) {
    const index = Math.round((timeS - timesS[0]) * PULSE_RATE_HZ);
    if (index >= MAX_PULSE_TRAIN_LENGTH) break;
    pulses[index]++;
  }
  const achievedRateHz = 1 / getMeanIntervalS(timesS);
  const peaks = findSpectralPeaks(computePowerSpectrum([pulses]), {
    binWidthHz: PULSE_RATE_HZ / pulses.length,
    minHz: MIN_RATE_RATIO * achievedRateHz,
    maxHz: MAX_RATE_RATIO * achievedRateHz,
    maxCount: 1,
    minSeparationHz: MIN_LINE_SEPARATION_HZ,
    noiseSpanHz: NOISE_SPAN_HZ,
    minPowerToNoiseRatio: MIN_POWER_TO_NOISE_RATIO,
  });
  return peaks.at(0)?.frequencyHz ?? null;
};

/** The circular mean of `cycles`, unwrapped to within half a cycle of `previousPhaseCycles`. */
const findPhaseCycles = (cycles: Float64Array, previousPhaseCycles: number): number => {
  let cosineSum = 0;
  let sineSum = 0;
  for (let index = 0; index < cycles.length; index++) {
    const angleRad = 2 * Math.PI * (cycles[index] - previousPhaseCycles);
    cosineSum += Math.cos(angleRad);
    sineSum += Math.sin(angleRad);
  }
  return previousPhaseCycles + Math.atan2(sineSum, cosineSum) / (2 * Math.PI);
};

const fitClockAcrossDrops = (timestampsS: Float64Array, rateHz: number): SampleTimes | null => {
  // The phase is found per block, because it drifts with any error in rateHz.
  const { length } = timestampsS;
  const ticks = timestampsS.map((timeS) => (timeS - timestampsS[0]) * rateHz);
  let phaseCycles = 0;
  for (const { start, end } of splitIntoBlocks(length, PHASE_BLOCK_LENGTH)) {
    phaseCycles = findPhaseCycles(ticks.subarray(start, end), phaseCycles);
    for (let index = start; index < end; index++) {
      ticks[index] = Math.round(ticks[index] - phaseCycles);
    }
  }

  // A timestamp can be late but not early, so of two samples at one tick the first moves back.
  let latePeriodCount = 0;
  for (let index = length - 2; index >= 0; index--) {
    const latePeriods = Math.max(0, ticks[index] - ticks[index + 1] + 1);
    ticks[index] -= latePeriods;
    latePeriodCount += latePeriods;
  }

  const meanLatePeriods = latePeriodCount / length;
  if (meanLatePeriods > MAX_MEAN_LATE_PERIODS) return null;

  // A late sample just before a drop takes the unused tick, and nothing moves it back. The count
  // of these is about Poisson distributed, so two standard deviations are added to its mean.
  const dropCount = ticks[length - 1] - ticks[0] + 1 - length;
  const meanErrorCount = dropCount * meanLatePeriods;
  return {
    timesS: fitEnvelope(ticks, timestampsS).timesS,
    errorVariance: (meanErrorCount + 2 * Math.sqrt(meanErrorCount)) / length,
  };
};

/** The clocks that the timestamps allow, simplest first. None when they are too few or scattered. */
export const fitSteadyClocks = (timestampsS: Float64Array): SampleTimes[] => {
  if (timestampsS.length < MIN_SAMPLE_COUNT) return [];
  const clockWithoutDrops = fitClockWithoutDrops(timestampsS);
  const rateHz = findClockRateHz(timestampsS);

  // Evenly spaced drops leave the envelope straight, but show in the rate.
  const mayHaveDrops =
    rateHz !== null &&
    (clockWithoutDrops === null ||
      rateHz * getMeanIntervalS(timestampsS) > MAX_RATE_RATIO_WITHOUT_DROPS);
  const clockAcrossDrops = mayHaveDrops ? fitClockAcrossDrops(timestampsS, rateHz) : null;
  return [clockWithoutDrops, clockAcrossDrops].filter((clock) => clock !== null);
};
