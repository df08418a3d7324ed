import { createPinkNoise, createSine } from '../../../dev/signals/audio';
import { analyzeSamples, sumLevels } from '../../../test/support/sound';
import { computeSpectrumEnvelope, computeThirdOctaveBands, findLoudest } from './bands';
import { applyWeighting, findDominantFrequency } from './spectrum';

const createTone = (frequencyHz, amplitude = 0.1, sampleRateHz = 48_000) =>
  createSine({ frequencyHz, amplitude, sampleRateHz, durationS: 1 });

const getSpectrum = (samples, sampleRateHz = 48_000) =>
  analyzeSamples(samples, sampleRateHz).latestSpectrum;

describe('computeThirdOctaveBands', () => {
  it.each([50, 100, 1000, 16_000])('puts a %d Hz tone in its band, at its level', (frequencyHz) => {
    const bands = computeThirdOctaveBands(getSpectrum(createTone(frequencyHz)));
    expect(findLoudest(bands)).toEqual({ frequencyHz, levelDbfs: expect.closeTo(-23.01, 1) });
  });

  it('sums to the broadband level of pink noise within 0.2 dB', () => {
    const { meanSpectrum, levels } = analyzeSamples(createPinkNoise(2 ** 19, 48_000, 0.5), 48_000);
    const sumDbfs = sumLevels(computeThirdOctaveBands(meanSpectrum).map((band) => band.levelDbfs));
    expect(Math.abs(sumDbfs - levels.Z.leqDbfs)).toBeLessThan(0.2);
  });

  it('lowers the 100 Hz band by 19.1 dB with A weighting', () => {
    const bands = computeThirdOctaveBands(applyWeighting(getSpectrum(createTone(100)), 'A'));
    expect(findLoudest(bands).levelDbfs).toBeCloseTo(-23.01 - 19.14, 1);
  });

  it('ends below the Nyquist frequency', () => {
    const bands = computeThirdOctaveBands(getSpectrum(createTone(440, 0.1, 16_000), 16_000));
    expect(bands.at(-1).frequencyHz).toBe(6300);
  });
});

describe('computeSpectrumEnvelope', () => {
  it('peaks at the frequency and level of a tone on a bin', () => {
    const points = computeSpectrumEnvelope(getSpectrum(createTone(3000)));
    expect(findLoudest(points)).toEqual({ frequencyHz: 3000, levelDbfs: expect.closeTo(-23.01) });
  });
});

describe('findDominantFrequency', () => {
  it.each([
    ['Z', 100],
    ['A', 2000],
  ])('picks the loudest tone under %s weighting', (weighting, expectedHz) => {
    const whine = createTone(2000, 0.05);
    const humAndWhine = createTone(100).map((sample, index) => sample + whine[index]);
    expect(findDominantFrequency(getSpectrum(humAndWhine), weighting)).toBeCloseTo(expectedHz, 1);
  });

  it('is not shifted by the slope of the A weighting', () => {
    expect(findDominantFrequency(getSpectrum(createTone(50)), 'A')).toBeCloseTo(50, 1);
  });
});
