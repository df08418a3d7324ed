/** Infers from delivery timestamps the tick of a steady clock at which each sample was taken. */
import { findSpectralPeaks } from '@/domain/signal/peaks';
import { computePowerSpectrum, getFftSize } from '@/domain/signal/powerSpectrum';

import { getDurationS, getMeanIntervalS, splitIntoBlocks } from './recording';
import { computeMean, fitLine } from './statistics';

const MIN_SAMPLE_COUNT = 96;

const MAX_ENVELOPE_BLOCK_LENGTH = 128;
const MIN_ENVELOPE_BLOCK_COUNT = 12;

// A dropped sample raises the envelope by one period.
const MAX_ENVELOPE_RANGE_PERIODS = 0.6;

// Finds clocks of up to 500 Hz. Timestamps in whole milliseconds cannot show a faster one.
const PULSE_RATE_HZ = 1000;
const MAX_PULSE_TRAIN_LENGTH = 8192;
const PULSE_BIN_WIDTH_HZ = PULSE_RATE_HZ / (2 * MAX_PULSE_TRAIN_LENGTH);

// The range of the clock's rate, relative to the achieved rate.
const MIN_RATE_RATIO = 0.99;
const MAX_RATE_RATIO = 1.6;
const MAX_RATE_RATIO_WITHOUT_DROPS = 1.005;

const MIN_LINE_SEPARATION_HZ = 1;
const NOISE_SPAN_HZ = 20;
const MIN_POWER_TO_NOISE_RATIO = 18;

// Delivery in batches, such as once per frame, gives a line below the achieved rate with nearly
// the full amplitude. Evenly spaced drops give one with at most half of it.
const MIN_BATCH_RATE_HZ = 10;
const MIN_BATCH_LINE_AMPLITUDE = 0.6;

// In samples. Rarer drops hardly change the velocity.
const MAX_DROP_SPACING = 30;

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
const computePulsePower = (timesS: Float64Array): Float64Array => {
  const pulses = new Float64Array(2 * MAX_PULSE_TRAIN_LENGTH);
  for (const timeS of timesS) {
    const index = Math.round((timeS - timesS[0]) * PULSE_RATE_HZ);
    if (index >= MAX_PULSE_TRAIN_LENGTH) break;
    pulses[index]++;
  }
  return computePowerSpectrum([pulses]);
};

const isDeliveredInBatches = (pulsePower: Float64Array, achievedRateHz: number): boolean => {
  const minLinePower = MIN_BATCH_LINE_AMPLITUDE ** 2 * pulsePower[0];
  const startBin = Math.ceil(MIN_BATCH_RATE_HZ / PULSE_BIN_WIDTH_HZ);
  const endBin = Math.floor((MIN_RATE_RATIO * achievedRateHz) / PULSE_BIN_WIDTH_HZ);
  return pulsePower.subarray(startBin, endBin).some((power) => power > minLinePower);
};

const findClockRateHz = (pulsePower: Float64Array, achievedRateHz: number): number | null => {
  const peaks = findSpectralPeaks(pulsePower, {
    binWidthHz: PULSE_BIN_WIDTH_HZ,
    minHz: MIN_RATE_RATIO * achievedRateHz,
    maxHz: MAX_RATE_RATIO * achievedRateHz,
    maxCount: 1,
    minSeparationHz: MIN_LINE_SEPARATION_HZ,
    noiseSpanHz: NOISE_SPAN_HZ,
    minPowerToNoiseRatio: MIN_POWER_TO_NOISE_RATIO,
  });
  return peaks.at(0)?.frequencyHz ?? null;
};

/** Against a clock that ignores evenly spaced drops, the delays follow a sawtooth. */
const hasPeriodicDelay = (timestampsS: Float64Array, { timesS }: SampleTimes): boolean => {
  const length = Math.min(timesS.length, MAX_PULSE_TRAIN_LENGTH);
  const delaysS = timestampsS.subarray(0, length).map((timeS, index) => timeS - timesS[index]);
  // The longest delays carry most of the noise and little of the sawtooth.
  const maxDelayS = computeMean(delaysS);
  const clippedS = delaysS.map((delayS) => Math.min(delayS, maxDelayS));
  const meanS = computeMean(clippedS);
  const padded = new Float64Array(getFftSize(2 * length));
  padded.set(clippedS.map((delayS) => delayS - meanS));

  // Frequencies are in cycles per sample.
  const peaks = findSpectralPeaks(computePowerSpectrum([padded]), {
    binWidthHz: 1 / padded.length,
    minHz: 1 / MAX_DROP_SPACING,
    maxHz: 0.5,
    maxCount: 1,
    minSeparationHz: 2 / length,
    noiseSpanHz: 0.1,
    minPowerToNoiseRatio: MIN_POWER_TO_NOISE_RATIO,
  });
  return peaks.length > 0;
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

/** The clock that the timestamps show, or null when they are too few or scattered. */
export const fitSteadyClock = (timestampsS: Float64Array): SampleTimes | null => {
  if (timestampsS.length < MIN_SAMPLE_COUNT) return null;
  const achievedRateHz = 1 / getMeanIntervalS(timestampsS);
  const pulsePower = computePulsePower(timestampsS);
  // The harmonics of a batch rate would pass for the clock's line.
  if (isDeliveredInBatches(pulsePower, achievedRateHz)) return fitClockWithoutDrops(timestampsS);

  // Evenly spaced drops leave the envelope straight. They show in the rate, or else in the delays.
  const rateHz = findClockRateHz(pulsePower, achievedRateHz);
  if (rateHz === null) {
    const clock = fitClockWithoutDrops(timestampsS);
    return clock && !hasPeriodicDelay(timestampsS, clock) ? clock : null;
  }
  const hasDrops = rateHz > MAX_RATE_RATIO_WITHOUT_DROPS * achievedRateHz;
  const clockWithoutDrops = hasDrops ? null : fitClockWithoutDrops(timestampsS);
  return clockWithoutDrops ?? fitClockAcrossDrops(timestampsS, rateHz);
};
