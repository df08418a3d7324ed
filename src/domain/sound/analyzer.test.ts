import { createPinkNoise, createSine } from '../../../dev/signals/audio';
import { analyzeSamples, joinSamples } from '../../../test/support/sound';
import { createSoundAnalyzer } from './analyzer';

const SAMPLE_RATE_HZ = 48_000;

const createTone = (options = {}) =>
  createSine({
    frequencyHz: 1000,
    amplitude: 0.1,
    sampleRateHz: SAMPLE_RATE_HZ,
    durationS: 2,
    ...options,
  });

const analyze = (samples, bufferLength?) => analyzeSamples(samples, SAMPLE_RATE_HZ, bufferLength);

describe('levels', () => {
  it.each([
    [1, -3.01],
    [0.1, -23.01],
  ])('reads a 1 kHz sine of amplitude %d as %d dBFS', (amplitude, expectedDbfs) => {
    expect(analyze(createTone({ amplitude })).levelDbfs).toBeCloseTo(expectedDbfs, 2);
  });

  it('gives an Leq of 77.03 dB for equal periods at 60 and 80 dB', () => {
    const offsetDb = 100;
    const periods = [60, 80].map((levelDb) =>
      createTone({ amplitude: Math.SQRT2 * 10 ** ((levelDb - offsetDb) / 20) }),
    );
    expect(analyze(joinSamples(...periods)).laeqDbfs + offsetDb).toBeCloseTo(77.03, 2);
  });

  it('keeps the maximum after the sound has become quieter', () => {
    const samples = joinSamples(createTone(), createTone({ amplitude: 0.01 }));
    expect(analyze(samples).lafMaxDbfs).toBeCloseTo(-23.01, 1);
  });

  it('decays by 34.7 dB a second with Fast weighting', () => {
    const samples = joinSamples(createTone(), new Float32Array(SAMPLE_RATE_HZ / 2));
    expect(analyze(samples).levelDbfs).toBeCloseTo(-23.01 - 34.74 / 2, 1);
  });

  it('reads digital silence as the lower limit, with no frequency', () => {
    expect(analyze(new Float32Array(SAMPLE_RATE_HZ))).toMatchObject({
      levelDbfs: -120,
      laeqDbfs: -120,
      lafMaxDbfs: -120,
      dominantHz: null,
    });
  });

  it('keeps one history level per 100 ms, for 60 s at most', () => {
    const samples = createTone({ sampleRateHz: 8000, durationS: 70 });
    expect(analyzeSamples(samples, 8000).levels.A.fast.historyDbfs).toHaveLength(600);
  });
});

describe('DC offset', () => {
  it.each([0.1, 0.001])('moves no level of a tone of amplitude %d by 0.05 dB', (amplitude) => {
    const tone = createTone({ amplitude, phaseRad: Math.PI / 2 });
    const expected = analyze(tone);
    const actual = analyze(tone.map((sample) => sample + 0.1));
    expect(actual.levelDbfs).toBeCloseTo(expected.levelDbfs, 1);
    expect(actual.laeqDbfs).toBeCloseTo(expected.laeqDbfs, 1);
    expect(actual.levels.Z.leqDbfs).toBeCloseTo(expected.levels.Z.leqDbfs, 1);
  });

  it('does not take a first sample at the crest of a tone for an offset', () => {
    const reading = analyze(createTone({ phaseRad: Math.PI / 2, durationS: 0.5 }));
    expect(reading.levels.Z.leqDbfs).toBeCloseTo(-23.01, 2);
  });

  // At its crest the tone reads its steady level, −23.01 − 50.39. From zero, the analog A filter
  // adds 0.27 dB of onset over 2 s.
  it.each([
    [Math.PI / 2, -73.4],
    [0, -73.13],
  ])('adds no click to a 20 Hz tone that starts at phase %d', (phaseRad, expectedDbfs) => {
    expect(analyze(createTone({ frequencyHz: 20, phaseRad })).laeqDbfs).toBeCloseTo(
      expectedDbfs,
      1,
    );
  });

  it('reads a constant signal as silence', () => {
    const reading = analyze(new Float32Array(SAMPLE_RATE_HZ).fill(0.1));
    expect(reading).toMatchObject({ levelDbfs: -120, lafMaxDbfs: -120, dominantHz: null });
  });
});

describe('dominant frequency', () => {
  it('reads a 58 Hz hum to within 0.2 Hz', () => {
    const { dominantHz } = analyze(createTone({ frequencyHz: 58 }));
    expect(Math.abs(dominantHz - 58)).toBeLessThan(0.2);
  });

  it.each([8000, 16_000, 44_100, 96_000])('reads 440 Hz at a sample rate of %d', (sampleRateHz) => {
    const tone = createTone({ frequencyHz: 440, sampleRateHz, durationS: 1 });
    expect(analyzeSamples(tone, sampleRateHz).dominantHz).toBeCloseTo(440, 1);
  });

  it('is available from the first 100 ms, whatever the DC offset', () => {
    const tone = createTone({ frequencyHz: 440, amplitude: 0.001, durationS: 0.1 });
    expect(analyze(tone.map((sample) => sample + 0.1)).dominantHz).toBeCloseTo(440, 1);
  });

  it('follows a change of tone', () => {
    const samples = joinSamples(createTone(), createTone({ frequencyHz: 300, durationS: 0.6 }));
    expect(analyze(samples).dominantHz).toBeCloseTo(300, 1);
  });

  it('is null for pink noise', () => {
    expect(analyze(createPinkNoise(2 ** 16, SAMPLE_RATE_HZ, 0.5)).dominantHz).toBeNull();
  });
});

describe('buffers', () => {
  it.each([100, 4410])('gives the same reading in buffers of %d as of 4,800', (bufferLength) => {
    const noise = createPinkNoise(2 ** 17, SAMPLE_RATE_HZ, 0.5);
    const samples = createTone().map((sample, index) => sample + 0.01 * noise[index]);
    expect(analyze(samples, bufferLength)).toEqual(analyze(samples, 4800));
  });

  it('has no reading before the first samples', () => {
    expect(createSoundAnalyzer(SAMPLE_RATE_HZ).getReading()).toBeNull();
  });

  it.each([NaN, Infinity])('skips a buffer that holds %d and reports the gap', (invalidSample) => {
    const samples = createTone();
    samples[10_000] = invalidSample;
    const reading = analyze(samples);
    expect(reading.laeqDbfs).toBeCloseTo(-23.01, 2);
    expect(reading.hasGap).toBe(true);
  });

  it.each([0, NaN])('rejects a sample rate of %d', (sampleRateHz) => {
    expect(() => createSoundAnalyzer(sampleRateHz)).toThrow(RangeError);
  });
});

describe('clipping', () => {
  const clippedTone = createTone({ amplitude: 1, durationS: 0.5 });

  it('is not reported below full scale', () => {
    expect(analyze(createTone({ amplitude: 0.95 })).hasClipped).toBe(false);
  });

  it('is reported at full scale', () => {
    expect(analyze(clippedTone)).toMatchObject({ isClipping: true, hasClipped: true });
  });

  it('stays on the measurement after it has ended', () => {
    const reading = analyze(joinSamples(clippedTone, createTone()));
    expect(reading).toMatchObject({ isClipping: false, hasClipped: true });
  });
});
