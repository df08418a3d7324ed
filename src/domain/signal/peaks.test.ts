import { randomLcg, randomNormal } from 'd3-random';

import { findSpectralPeaks } from './peaks';
import { computePowerSpectrum } from './powerSpectrum';
import { applyWindow, createHannWindow } from './window';

const SAMPLE_COUNT = 1024;

// The window lasts 1 s, so an unpadded bin is 1 Hz wide.
const findPeaks = (getSample, fftSize = SAMPLE_COUNT, overrides = {}) => {
  const samples = Float64Array.from({ length: SAMPLE_COUNT }, (_, index) =>
    getSample(index / SAMPLE_COUNT),
  );
  const windowed = applyWindow(samples, createHannWindow(SAMPLE_COUNT), fftSize);
  return findSpectralPeaks(computePowerSpectrum([windowed]), {
    binWidthHz: SAMPLE_COUNT / fftSize,
    minHz: 5,
    maxHz: 500,
    maxCount: 3,
    minSeparationHz: 2,
    noiseSpanHz: 100,
    minPowerToNoiseRatio: 30,
    ...overrides,
  });
};

const getSine = (frequencyHz, timeS) => Math.sin(2 * Math.PI * frequencyHz * timeS);
const createNoise = (seed, deviation) => randomNormal.source(randomLcg(seed))(0, deviation);

describe('findSpectralPeaks', () => {
  it.each([100, 100.1, 100.3, 100.5, 100.8])('locates %p Hz within 0.001 bin', (frequencyHz) => {
    const [peak] = findPeaks((timeS) => getSine(frequencyHz, timeS));
    expect(Math.abs(peak.frequencyHz - frequencyHz)).toBeLessThan(0.001);
  });

  it('recovers the amplitude of a tone between two bins', () => {
    const [peak] = findPeaks((timeS) => 3 * getSine(100.5, timeS));
    expect((4 * Math.sqrt(peak.power)) / SAMPLE_COUNT).toBeCloseTo(3, 2);
  });

  it('lists peaks from the largest to the smallest', () => {
    const noise = createNoise(1, 0.01);
    const peaks = findPeaks((timeS) => getSine(50, timeS) + 2 * getSine(200, timeS) + noise());
    expect(peaks.map((peak) => Math.round(peak.frequencyHz))).toEqual([200, 50]);
  });

  it('ignores the side lobes of a zero-padded tone', () => {
    const noise = createNoise(2, 0.001);
    expect(findPeaks((timeS) => getSine(100.3, timeS) + noise(), 4096)).toHaveLength(1);
  });

  it('ignores a peak above maxHz', () => {
    const noise = createNoise(3, 0.01);
    const getSample = (timeS) => getSine(300, timeS) + noise();
    expect(findPeaks(getSample, SAMPLE_COUNT, { maxHz: 250 })).toEqual([]);
  });

  it('finds no peak in white noise', () => {
    const peaks = Array.from({ length: 100 }, (_, seed) => findPeaks(createNoise(seed, 1)));
    expect(peaks.flat()).toEqual([]);
  });

  it('finds no peak in silence', () => {
    expect(findPeaks(() => 0)).toEqual([]);
  });
});
