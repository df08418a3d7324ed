import { estimateMedian } from './median';

interface SpectralPeak {
  frequencyHz: number;
  /** Interpolated, in the scale of the searched spectrum. */
  power: number;
}

interface PeakSearch {
  binWidthHz: number;
  minHz: number;
  maxHz: number;
  maxCount: number;
  /** A peak is the maximum within this distance. 2 / window duration excludes Hann side lobes. */
  minSeparationHz: number;
  /** The noise floor is the median power within this distance of a peak. */
  noiseSpanHz: number;
  /** In one channel of white noise, a bin exceeds k times the median with probability 2^-k. */
  minPowerToNoiseRatio: number;
}

// A parabola through the magnitudes raised to 0.229 fits a Hann main lobe to within 0.001 bin
// (Werner and Germain, power-scaled quadratic interpolation). Power takes half that exponent.
const INTERPOLATION_EXPONENT = 0.229 / 2;

const MAX_CANDIDATE_COUNT = 24;

// The spectrum of a real signal is symmetric about its last bin.
const getNextPower = (power: Float64Array, bin: number): number => power[bin + 1] ?? power[bin - 1];

const interpolatePeak = (power: Float64Array, bin: number, binWidthHz: number): SpectralPeak => {
  const left = power[bin - 1] ** INTERPOLATION_EXPONENT;
  const center = power[bin] ** INTERPOLATION_EXPONENT;
  const right = getNextPower(power, bin) ** INTERPOLATION_EXPONENT;
  const curvature = left - 2 * center + right;
  const offset = curvature < 0 ? (0.5 * (left - right)) / curvature : 0;
  return {
    frequencyHz: (bin + offset) * binWidthHz,
    power: (center - 0.25 * (left - right) * offset) ** (1 / INTERPOLATION_EXPONENT),
  };
};

const getNeighborhood = (power: Float64Array, bin: number, radius: number): Float64Array =>
  power.subarray(Math.max(0, bin - radius), bin + radius + 1);

/** The bins of the largest values that are each the maximum within `radius` bins. */
const findLargestMaxima = (
  power: Float64Array,
  firstBin: number,
  lastBin: number,
  radius: number,
): number[] => {
  const bins: number[] = [];
  let minPower = 0;
  for (let bin = firstBin; bin <= lastBin; bin++) {
    const value = power[bin];
    if (value <= minPower || value <= power[bin - 1] || value < getNextPower(power, bin)) continue;
    if (getNeighborhood(power, bin, radius).some((neighbor) => neighbor > value)) continue;
    const rank = bins.findIndex((largerBin) => power[largerBin] < value);
    bins.splice(rank === -1 ? bins.length : rank, 0, bin);
    if (bins.length > MAX_CANDIDATE_COUNT) minPower = power[bins.splice(-1)[0]];
  }
  return bins;
};

/** The significant peaks of a Hann-windowed power spectrum, largest first. Noise gives none. */
export const findSpectralPeaks = (power: Float64Array, search: PeakSearch): SpectralPeak[] => {
  const { binWidthHz } = search;
  const firstBin = Math.max(1, Math.round(search.minHz / binWidthHz));
  const lastBin = Math.min(power.length - 1, Math.round(search.maxHz / binWidthHz));
  const separationRadius = Math.ceil(search.minSeparationHz / binWidthHz);
  const noiseRadius = Math.ceil(search.noiseSpanHz / binWidthHz);

  const isSignificant = (bin: number): boolean => {
    const neighbors = getNeighborhood(power, bin, noiseRadius);
    const noiseFloor = estimateMedian(neighbors.length, (index) => neighbors[index]);
    return power[bin] > search.minPowerToNoiseRatio * noiseFloor;
  };

  return findLargestMaxima(power, firstBin, lastBin, separationRadius)
    .filter(isSignificant)
    .map((bin) => interpolatePeak(power, bin, binWidthHz))
    .sort((a, b) => b.power - a.power)
    .slice(0, search.maxCount);
};
