/**
 * Velocity weights power by 1/f², so a broadband floor that is negligible in the spectrum can
 * outweigh a fast tone. Interpolation and wrong sample times both add such a floor.
 */
import type { UniformSignal } from './resampling';
import type { PowerSpectrum } from './spectrum';

// 10% of the mean square is 5% of the RMS.
const MAX_MEAN_SQUARE_ERROR_FRACTION = 0.1;

// The floor is computed for white noise, so this share of `interpolatedVariance` stays uncertain.
const INTERPOLATION_FLOOR_ERROR_FRACTION = 0.3;

// Interpolation copies a mistimed sample's error to the dropped samples beside it.
const TIMING_ERROR_GAIN = 2;

// Above this, errors run across many samples and their floor is no longer white.
const MAX_TIME_ERROR_VARIANCE = 0.12;

const NOISE_STEP_COUNT = 200;

interface Band {
  minHz: number;
  maxHz: number;
}

/** The mean square velocity in the band, in (m/s)²: velocity = acceleration / (2πf) in each bin. */
const integrateSpectrum = (
  { power, binWidthHz, bandScale }: PowerSpectrum,
  { minHz, maxHz }: Band,
): number => {
  const lastBin = Math.floor(maxHz / binWidthHz);
  let sum = 0;
  for (let bin = Math.ceil(minHz / binWidthHz); bin <= lastBin; bin++) {
    sum += power[bin] / (bin * bin);
  }
  return (sum * bandScale) / (2 * Math.PI * binWidthHz) ** 2;
};

/** The mean square velocity of unit white noise, whose power is scaled by `getGain(2πf × periodS)`. */
const integrateNoise = (
  periodS: number,
  { minHz, maxHz }: Band,
  getGain: (angleRad: number) => number,
): number => {
  const stepHz = (maxHz - minHz) / NOISE_STEP_COUNT;
  let sum = 0;
  for (let step = 0; step < NOISE_STEP_COUNT; step++) {
    const omega = 2 * Math.PI * (minHz + (step + 0.5) * stepHz);
    sum += getGain(omega * periodS) / omega ** 2;
  }
  return 2 * periodS * stepHz * sum;
};

/** The mean square of the change from one grid point to the next, summed over the axes. */
const computeStepVariance = (
  { power, binWidthHz, bandScale }: PowerSpectrum,
  periodS: number,
): number => {
  const stepRad = 2 * Math.PI * binWidthHz * periodS;
  let sum = 0;
  for (let bin = 0; bin < power.length; bin++)
    sum += power[bin] * (2 - 2 * Math.cos(bin * stepRad));
  return sum * bandScale;
};

/**
 * The RMS within `band`, or null when it may be more than 5% wrong.
 * `timeErrorVariance` is the mean square error of the sample times, in sample periods squared.
 */
export const computeVelocityRmsMmPerS = (
  { periodS, residualVariance, interpolatedVariance }: UniformSignal,
  spectrum: PowerSpectrum,
  band: Band,
  timeErrorVariance: number,
): number | null => {
  if (timeErrorVariance > MAX_TIME_ERROR_VARIANCE) return null;

  // Replacing a sample of white noise by its neighbours' mean adds an error of variance 1.5, and
  // removes 2 × (1 − cos θ) of the power at θ radians per sample.
  const interpolationFloor =
    interpolatedVariance *
    integrateNoise(periodS, band, (angleRad) => 1.5 - 2 * (1 - Math.cos(angleRad)));
  const meanSquare = integrateSpectrum(spectrum, band) - interpolationFloor;

  // A sample that is one period off is wrong by one step. All such error lies in the residual.
  const timingVariance =
    TIMING_ERROR_GAIN *
    Math.min(timeErrorVariance * computeStepVariance(spectrum, periodS), residualVariance);
  const maxError =
    (timingVariance + INTERPOLATION_FLOOR_ERROR_FRACTION * interpolatedVariance) *
    integrateNoise(periodS, band, () => 1);

  return maxError <= MAX_MEAN_SQUARE_ERROR_FRACTION * meanSquare
    ? 1000 * Math.sqrt(meanSquare)
    : null;
};
