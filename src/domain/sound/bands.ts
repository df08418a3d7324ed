import { convertToDbfs } from './decibels';
import {
  computeToneLevel,
  getNyquistHz,
  MAX_AUDIBLE_HZ,
  MIN_AUDIBLE_HZ,
  type SoundSpectrum,
} from './spectrum';

/** The nominal frequencies of IEC 61260-1. */
const NOMINAL_BAND_FREQUENCIES_HZ = [
  20, 25, 31.5, 40, 50, 63, 80, 100, 125, 160, 200, 250, 315, 400, 500, 630, 800, 1000, 1250, 1600,
  2000, 2500, 3150, 4000, 5000, 6300, 8000, 10_000, 12_500, 16_000, 20_000,
];

/** Band n is centred on exactly 10^(n/10) Hz. */
const FIRST_BAND_NUMBER = 13;

export const BAND_COUNT = NOMINAL_BAND_FREQUENCIES_HZ.length;

/** The lower edge of the band at `index`, which is the upper edge of the one before it. */
export const getBandEdgeHz = (index: number): number =>
  10 ** ((FIRST_BAND_NUMBER + index - 0.5) / 10);

const SPECTRUM_POINTS_PER_DECADE = 64;

export interface FrequencyLevel {
  frequencyHz: number;
  levelDbfs: number;
}

/** A bin that straddles `lowerHz` or `upperHz` counts by the share of its width inside. */
const sumPower = (
  { power, binWidthHz }: SoundSpectrum,
  lowerHz: number,
  upperHz: number,
): number => {
  // Bin k covers the positions from k up to k + 1.
  const lowerPosition = lowerHz / binWidthHz + 0.5;
  const upperPosition = Math.min(upperHz / binWidthHz + 0.5, power.length - 1);
  const firstBin = Math.floor(lowerPosition);
  const lastBin = Math.floor(upperPosition);
  if (firstBin === lastBin) return power[firstBin] * (upperPosition - lowerPosition);

  let sum =
    power[firstBin] * (firstBin + 1 - lowerPosition) + power[lastBin] * (upperPosition - lastBin);
  for (let bin = firstBin + 1; bin < lastBin; bin++) sum += power[bin];
  return sum;
};

/** The third-octave bands from 20 Hz to 20 kHz whose centre lies below the Nyquist frequency. */
export const computeThirdOctaveBands = (spectrum: SoundSpectrum): FrequencyLevel[] =>
  NOMINAL_BAND_FREQUENCIES_HZ.filter((nominalHz) => nominalHz < getNyquistHz(spectrum)).map(
    (frequencyHz, index) => {
      const power = sumPower(spectrum, getBandEdgeHz(index), getBandEdgeHz(index + 1));
      return { frequencyHz, levelDbfs: convertToDbfs(power * spectrum.meanSquareScale) };
    },
  );

export const findLoudest = (points: FrequencyLevel[]): FrequencyLevel =>
  points.reduce((loudest, point) => (point.levelDbfs > loudest.levelDbfs ? point : loudest));

/** Reduces a spectrum for a logarithmic axis: the largest bin of each interval, as a tone level. */
export const computeSpectrumEnvelope = (spectrum: SoundSpectrum): FrequencyLevel[] => {
  const { power, binWidthHz } = spectrum;
  const endBin = Math.min(power.length, Math.floor(MAX_AUDIBLE_HZ / binWidthHz) + 1);
  const intervalRatio = 10 ** (1 / SPECTRUM_POINTS_PER_DECADE);
  const points: FrequencyLevel[] = [];
  let startBin = Math.ceil(MIN_AUDIBLE_HZ / binWidthHz);
  while (startBin < endBin) {
    const nextStartBin = Math.min(endBin, Math.ceil(startBin * intervalRatio));
    let peakBin = startBin;
    for (let bin = startBin + 1; bin < nextStartBin; bin++) {
      if (power[bin] > power[peakBin]) peakBin = bin;
    }
    points.push({
      frequencyHz: peakBin * binWidthHz,
      levelDbfs: computeToneLevel(spectrum, power[peakBin]),
    });
    startBin = nextStartBin;
  }
  return points;
};
