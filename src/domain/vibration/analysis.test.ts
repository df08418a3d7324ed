import { randomLcg, randomUniform } from 'd3-random';

import {
  addSignals,
  applyTimingFaults,
  buildRecording,
  createSine,
  selectSamples,
} from '../../../test/support/vibrationRecording';
import { analyzeVibration } from './analysis';

const UNIT_SINE_RMS = Math.SQRT1_2;

const analyze = (options) => analyzeVibration(buildRecording(options));
const getVelocityMmPerS = (frequencyHz) => (1000 * UNIT_SINE_RMS) / (2 * Math.PI * frequencyHz);
const listIndices = (recording) => Array.from(recording.x.keys());

const removeSamples = (recording, start, end) =>
  selectSamples(
    recording,
    listIndices(recording).filter((index) => index < start || index >= end),
  );

const expectWithinOnePercent = (actual, expected) =>
  expect(Math.abs(actual / expected - 1)).toBeLessThan(0.01);

describe('25 Hz at 1 m/s² on x, with gravity on z', () => {
  const analysis = analyze();

  it('has an RMS of 0.707 m/s²', () => expect(analysis.rmsMps2).toBeCloseTo(0.707, 3));
  it('has a peak of 1 m/s²', () => expect(analysis.peakMps2).toBeCloseTo(1, 6));
  it('has a dominant frequency of 25 Hz', () => expect(analysis.dominantHz).toBeCloseTo(25, 3));
  it('has a velocity of 4.50 mm/s', () => expect(analysis.velocityRmsMmPerS).toBeCloseTo(4.5, 2));
  it('has a crest factor of √2', () => expect(analysis.crestFactor).toBeCloseTo(Math.SQRT2, 6));
  it('is usable up to 80 Hz', () => expect(analysis.usableLimitHz).toBeCloseTo(80, 6));
  it('has one spectral peak', () => expect(analysis.peaks).toHaveLength(1));
  it('has no warning', () => expect(analysis.warnings).toEqual([]));

  it('has all its RMS on x', () => {
    expect(analysis.axisRmsMps2).toEqual({ x: expect.closeTo(0.707, 3), y: 0, z: 0 });
  });

  it('shows the tone at its RMS in the spectrum', () => {
    const { stepHz, amplitudesMps2 } = analysis.spectrum;
    expect(amplitudesMps2[Math.round(25 / stepHz)]).toBeCloseTo(0.707, 3);
  });
});

describe('frequency', () => {
  it('is 24.7 ± 0.05 Hz with 10% of samples dropped', () => {
    const { dominantHz } = analyze({ getX: createSine(24.7), dropFraction: 0.1 });
    expect(dominantHz).toBeCloseTo(24.7, 1);
  });

  it('comes from the timestamps when 80 Hz is delivered', () => {
    expect(analyze({ getX: createSine(20), rateHz: 80 }).dominantHz).toBeCloseTo(20, 3);
  });

  it('is found for a tone at half the sample rate', () => {
    const { dominantHz } = analyze({ getX: createSine(50, 1, 1), rateHz: 100 });
    expect(dominantHz).toBeCloseTo(50, 3);
  });

  it('is within 0.002 Hz of random tones at 20 dB SNR', () => {
    const getFrequencyHz = randomUniform.source(randomLcg(1))(5, 160);
    const errorsHz = Array.from({ length: 20 }, (_, seed) => {
      const frequencyHz = getFrequencyHz();
      const getX = createSine(frequencyHz);
      const { dominantHz } = analyze({ getX, rateHz: 400, noiseMps2: 0.07, seed });
      return Math.abs(dominantHz - frequencyHz);
    });
    expect(Math.max(...errorsHz)).toBeLessThan(0.002);
  });

  it.each([2, 10, 60])('is not claimed for %p s of a phone at rest', (durationS) => {
    const frequenciesHz = Array.from(
      { length: 10 },
      (_, seed) => analyze({ getX: () => 0, noiseMps2: 0.02, durationS, seed }).dominantHz,
    );
    expect(frequenciesHz).toEqual(new Array(10).fill(null));
  });

  it('is not claimed when the largest peak is above half the achieved rate', () => {
    const getX = addSignals(createSine(48), createSine(12, 0.3));
    expect(analyze({ getX, rateHz: 100, dropFraction: 0.1 })).toMatchObject({
      dominantHz: null,
      warnings: ['gaps', 'peakNearNyquist'],
    });
  });

  it('is not claimed for a constant signal', () => {
    expect(analyze({ getX: () => 0.1 })).toMatchObject({ dominantHz: null, crestFactor: null });
  });

  it('lists the three largest peaks in order', () => {
    const getX = addSignals(
      createSine(12, 0.5),
      createSine(24),
      createSine(36, 0.2),
      createSine(48, 0.3),
    );
    expect(analyze({ getX }).peaks.map((peak) => Math.round(peak.frequencyHz))).toEqual([
      24, 12, 48,
    ]);
  });
});

describe('velocity', () => {
  it('ignores a 0.5 Hz sway', () => {
    const getX = addSignals(createSine(25), createSine(0.5, 0.2));
    expect(analyze({ getX }).velocityRmsMmPerS).toBeCloseTo(4.5, 2);
  });

  it('ignores a sway across a gap', () => {
    const recording = buildRecording({ getX: addSignals(createSine(25), createSine(1.3, 3)) });
    expect(analyzeVibration(removeSamples(recording, 900, 1100)).velocityRmsMmPerS).toBeCloseTo(
      4.5,
      2,
    );
  });

  it('is not raised by dropping 10% of the samples of white noise', () => {
    const intact = buildRecording({ getX: () => 0, noiseMps2: 1, rateHz: 400, durationS: 60 });
    const faulty = applyTimingFaults(intact, { dropFraction: 0.1, seed: 2 });
    expectWithinOnePercent(
      analyzeVibration(faulty).velocityRmsMmPerS,
      analyzeVibration(intact).velocityRmsMmPerS,
    );
  });

  it('is kept when events are delivered once per 60 Hz frame', () => {
    const recording = buildRecording({ getX: createSine(57.4) });
    const timestampsS = recording.timestampsS.map((timeS) => Math.ceil(60 * timeS) / 60);
    const { velocityRmsMmPerS } = analyzeVibration({ ...recording, timestampsS });
    expectWithinOnePercent(velocityRmsMmPerS, getVelocityMmPerS(57.4));
  });

  it('is absent when samples are 200 ms apart', () => {
    expect(analyze({ getX: createSine(1), rateHz: 5 }).velocityRmsMmPerS).toBeNull();
  });
});

describe.each([
  ['10% of samples dropped', { dropFraction: 0.1 }],
  ['1% of samples dropped', { dropFraction: 0.01 }],
  ['timestamps taken at delivery', { deliveryDelayPeriods: 0.4 }],
  ['irregular sampling', { samplingJitterPeriods: 0.4 }],
])('with %s', (_, timing) => {
  const analyzeTone = (frequencyHz) =>
    analyze({ getX: createSine(frequencyHz), noiseMps2: 0.01, ...timing });

  it.each([12.3, 24.7, 57.4])('keeps the amplitude of a %p Hz tone', (frequencyHz) => {
    expectWithinOnePercent(analyzeTone(frequencyHz).peaks[0].rmsMps2, UNIT_SINE_RMS);
  });

  it.each([12.3, 24.7, 57.4])('keeps the velocity of a %p Hz tone', (frequencyHz) => {
    expectWithinOnePercent(
      analyzeTone(frequencyHz).velocityRmsMmPerS,
      getVelocityMmPerS(frequencyHz),
    );
  });
});

describe('with samples dropped and timestamps taken at delivery', () => {
  const SEEDS = [1, 2, 3, 4, 5];
  const getErrorPercent = (actual, expected) => 100 * Math.abs(actual / expected - 1);
  const analyzeTone = (frequencyHz, options) =>
    analyze({ getX: createSine(frequencyHz), deliveryDelayPeriods: 0.4, ...options });

  describe.each([
    [70, 200, 0.001],
    [57.4, 200, 0.01],
    [24.7, 200, 0.1],
    [24.7, 100, 0.05],
    [57.4, 403.7, 0.05],
    [24.7, 500, 0.05],
  ])('a %p Hz tone at %p Hz with a drop fraction of %p', (frequencyHz, rateHz, dropFraction) => {
    const analyses = SEEDS.map((seed) => analyzeTone(frequencyHz, { rateHz, dropFraction, seed }));

    it('has its velocity within 5%', () => {
      const errorsPercent = analyses.map(({ velocityRmsMmPerS }) =>
        getErrorPercent(velocityRmsMmPerS, getVelocityMmPerS(frequencyHz)),
      );
      expect(Math.max(...errorsPercent)).toBeLessThan(5);
    });

    it('has its amplitude within 3%', () => {
      const errorsPercent = analyses.map(({ peaks }) =>
        getErrorPercent(peaks[0].rmsMps2, UNIT_SINE_RMS),
      );
      expect(Math.max(...errorsPercent)).toBeLessThan(3);
    });
  });

  it('keeps the velocity when every 50th sample is dropped', () => {
    const recording = buildRecording({ getX: createSine(41.7), deliveryDelayPeriods: 0.2 });
    const indices = listIndices(recording).filter((index) => index % 50 !== 0);
    const { velocityRmsMmPerS } = analyzeVibration(selectSamples(recording, indices));
    expectWithinOnePercent(velocityRmsMmPerS, getVelocityMmPerS(41.7));
  });

  describe.each([3, 4, 5, 6, 8, 10])('with one sample in %d dropped, evenly spaced', (spacing) => {
    const analyzeWithDelay = (deliveryDelayPeriods) => {
      const recording = buildRecording({ getX: createSine(45), deliveryDelayPeriods });
      const indices = listIndices(recording).filter((index) => (index + 1) % spacing !== 0);
      return analyzeVibration(selectSamples(recording, indices));
    };

    it('has its velocity within 5% under short delays', () => {
      const { velocityRmsMmPerS } = analyzeWithDelay(0.1);
      expect(getErrorPercent(velocityRmsMmPerS, getVelocityMmPerS(45))).toBeLessThan(5);
    });

    it.each([0.7, 1])('withholds the velocity under delays of %p periods', (delayPeriods) => {
      expect(analyzeWithDelay(delayPeriods).velocityRmsMmPerS).toBeNull();
    });
  });

  it.each([
    ['a 70 Hz tone with 5% dropped', 70, { dropFraction: 0.05 }],
    ['delays that hide the clock', 24.7, { dropFraction: 0.03, deliveryDelayPeriods: 3 }],
  ])('withholds the velocity of %s, and says why', (_, frequencyHz, options) => {
    expect(analyzeTone(frequencyHz, options)).toMatchObject({
      velocityRmsMmPerS: null,
      warnings: expect.arrayContaining(['unevenTiming']),
    });
  });
});

describe('faulty samples', () => {
  const recording = buildRecording({ noiseMps2: 0.01 });
  const expected = analyzeVibration(recording);

  it('gives the achieved rate of 180 Hz with 10% of samples dropped', () => {
    expect(analyze({ dropFraction: 0.1 }).sampleRateHz).toBeCloseTo(180, -1);
  });

  it('sorts samples that arrive out of order', () => {
    const swappedIndices = listIndices(recording).map((index) => index ^ 1);
    expect(analyzeVibration(selectSamples(recording, swappedIndices))).toEqual(expected);
  });

  it('drops an event that is delivered twice', () => {
    const repeatedIndices = listIndices(recording).flatMap((index) => [index, index]);
    expect(analyzeVibration(selectSamples(recording, repeatedIndices))).toEqual(expected);
  });

  it('drops a sample that is not finite', () => {
    const y = recording.y.map((value, index) => (index === 7 ? NaN : value));
    expect(analyzeVibration({ ...recording, y })).toEqual(
      analyzeVibration(removeSamples(recording, 7, 8)),
    );
  });

  it('keeps the sample rate when the clock jumps back', () => {
    const timestampsS = recording.timestampsS.map((timeS) => (timeS < 2 ? timeS + 86_400 : timeS));
    expect(analyzeVibration({ ...recording, timestampsS })).toMatchObject({
      sampleRateHz: expect.closeTo(200, 3),
      dominantHz: expect.closeTo(25, 2),
      warnings: ['gaps'],
    });
  });

  it('marks no false peak beside a tone with a gap', () => {
    expect(analyzeVibration(removeSamples(recording, 900, 1100)).peaks).toHaveLength(1);
  });

  it.each([[[]], [[0]], [[0, 0]]])('rejects the samples at indices %p', (indices) => {
    expect(() => analyzeVibration(selectSamples(recording, indices))).toThrow(RangeError);
  });

  it.each([2, 3, 5])('gives a finite spectrum for %p samples', (count) => {
    const { spectrum } = analyzeVibration(removeSamples(recording, count, Infinity));
    expect(spectrum.amplitudesMps2.every(Number.isFinite)).toBe(true);
  });
});

describe('warnings', () => {
  const clipAt2g = (getValue) => (timeS) => Math.max(-19.6, Math.min(19.6, getValue(timeS)));
  const getKnock = (timeS) => (timeS === 3 ? 15 : 0);

  it.each([
    ['samples 200 ms apart', { getX: createSine(1), rateHz: 5 }, ['lowSampleRate']],
    ['a rate of exactly 50 Hz', { getX: createSine(12), rateHz: 50 }, []],
    ['a peak above 0.4 × the rate', { getX: createSine(85) }, ['peakNearNyquist']],
    ['a sine cut at 2 g', { getX: clipAt2g(createSine(12.3, 24)) }, ['clipping']],
    ['an intact sine above 2 g', { getX: createSine(12.3, 24) }, []],
    ['a knock', { getX: addSignals(createSine(25), getKnock) }, ['impact']],
    ['noise', { getX: () => 0, noiseMps2: 1, durationS: 60 }, []],
    ['10% of samples dropped', { dropFraction: 0.1 }, ['gaps']],
    ['timestamps taken at delivery', { deliveryDelayPeriods: 1 }, []],
  ])('for %s', (_, options, expected) => {
    expect(analyze(options).warnings).toEqual(expected);
  });

  it('for a gap of 0.2 s', () => {
    expect(analyzeVibration(removeSamples(buildRecording(), 500, 540)).warnings).toEqual(['gaps']);
  });
});
