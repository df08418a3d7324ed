import { findSpectralPeaks } from '@/domain/signal/peaks';
import { computePowerSpectrum, getFftSize } from '@/domain/signal/powerSpectrum';
import { applyWindow, createHannWindow } from '@/domain/signal/window';

import type { Signal } from './recording';

/** Tones are fitted to blocks of at most this many samples, so a machine's speed may drift. */
export const MAX_TONE_BLOCK_LENGTH = 1024;

const MAX_TONE_COUNT = 4;

// Low, because a false tone is harmless here: its fitted amplitude is near zero.
const MIN_POWER_TO_NOISE_RATIO = 12;

/** One sinusoid per axis: cosineAmplitude × cos(ωt) + sineAmplitude × sin(ωt). */
export interface Tone {
  angularFrequencyRadPerS: number;
  cosineAmplitudes: number[];
  sineAmplitudes: number[];
}

/** The frequencies of the strongest tones in uniformly sampled `axes`, strongest first. */
export const findToneFrequenciesHz = (axes: Float64Array[], periodS: number): number[] => {
  const { length } = axes[0];
  const fftSize = getFftSize(length);
  const window = createHannWindow(length);
  const resolutionHz = 1 / (length * periodS);
  const nyquistHz = 0.5 / periodS;
  const power = computePowerSpectrum(axes.map((axis) => applyWindow(axis, window, fftSize)));
  // Near 0 Hz and the Nyquist frequency, cosine and sine are not orthogonal over a block.
  return findSpectralPeaks(power, {
    binWidthHz: 1 / (fftSize * periodS),
    minHz: 2 * resolutionHz,
    maxHz: nyquistHz - 2 * resolutionHz,
    maxCount: MAX_TONE_COUNT,
    minSeparationHz: 2 * resolutionHz,
    noiseSpanHz: 20 * resolutionHz,
    minPowerToNoiseRatio: MIN_POWER_TO_NOISE_RATIO,
  }).map((peak) => peak.frequencyHz);
};

/** Fits one tone at the given sample times, and subtracts it from `residuals` in place. */
const extractTone = (
  timesS: Float64Array,
  residuals: Float64Array[],
  frequencyHz: number,
): Tone => {
  const { length } = timesS;
  const angularFrequencyRadPerS = 2 * Math.PI * frequencyHz;
  const { cos, sin } = Math;
  const cosines = new Float64Array(length);
  const sines = new Float64Array(length);
  for (let index = 0; index < length; index++) {
    const phaseRad = angularFrequencyRadPerS * timesS[index];
    cosines[index] = cos(phaseRad);
    sines[index] = sin(phaseRad);
  }
  const tone: Tone = { angularFrequencyRadPerS, cosineAmplitudes: [], sineAmplitudes: [] };

  for (const residual of residuals) {
    let cosineSum = 0;
    let sineSum = 0;
    for (let index = 0; index < length; index++) {
      cosineSum += residual[index] * cosines[index];
      sineSum += residual[index] * sines[index];
    }
    const cosineAmplitude = (2 * cosineSum) / length;
    const sineAmplitude = (2 * sineSum) / length;
    for (let index = 0; index < length; index++) {
      residual[index] -= cosineAmplitude * cosines[index] + sineAmplitude * sines[index];
    }
    tone.cosineAmplitudes.push(cosineAmplitude);
    tone.sineAmplitudes.push(sineAmplitude);
  }
  return tone;
};

/** Fits each frequency in turn to what the earlier ones left. The samples may be irregular. */
export const fitTones = (
  { timesS, axes }: Signal,
  frequenciesHz: number[],
): { tones: Tone[]; residuals: Float64Array[] } => {
  const residuals = axes.map((axis) => axis.slice());
  const tones = frequenciesHz.map((frequencyHz) => extractTone(timesS, residuals, frequencyHz));
  return { tones, residuals };
};
