import { isCalibrationInRange } from '@/domain/calibration/definitions';

import { createSine } from '../../../dev/signals/audio';
import { analyzeSamples } from '../../../test/support/sound';
import { deriveSplOffset } from './calibration';
import { soundDescription } from './description';
import { createSoundDraft } from './draft';
import { formatElapsedTime } from './notation';
import { selectSoundResult } from './result';

const RESULT = {
  weighting: { frequency: 'A', time: 'fast' },
  levelDbfs: -38,
  leqDbfs: -41,
  maxDbfs: -34,
  minDbfs: -50,
  durationS: 42,
  dominantHz: 498,
  flags: [],
};
const OFFSET = { key: 'splOffsetDb', value: 117, setAt: '2026-01-05T09:00:00.000Z', reference: '' };
const PREFERENCES = { unitSystem: 'metric', decimalSeparator: '.' };

describe('createSoundDraft', () => {
  it('holds only relative levels without an offset', () => {
    expect(createSoundDraft(RESULT, undefined).values).toEqual({
      relativeLAeq: -41,
      relativeLAF: -38,
      relativeLAFmax: -34,
      relativeLAFmin: -50,
      dominantFrequency: 498,
      duration: 42,
    });
  });

  it('adds estimated levels and the calibration with an offset', () => {
    expect(createSoundDraft(RESULT, OFFSET)).toMatchObject({
      values: { estimatedLAeq: 76, estimatedLAF: 79, estimatedLAFmax: 83, estimatedLAFmin: 67 },
      units: { estimatedLAeq: 'dB(A)', relativeLAeq: 'dBFS' },
      calibrationSnapshot: [OFFSET],
    });
  });

  it('names the frequency and time weighting', () => {
    const result = { ...RESULT, weighting: { frequency: 'C', time: 'slow' } };
    expect(createSoundDraft(result, OFFSET).units.estimatedLCSmax).toBe('dB(C)');
  });

  it('leaves out a missing level and frequency', () => {
    const { values } = createSoundDraft(
      { ...RESULT, levelDbfs: null, dominantHz: null },
      undefined,
    );
    expect(values).not.toHaveProperty('relativeLAF');
    expect(values).not.toHaveProperty('dominantFrequency');
  });
});

describe('selectSoundResult', () => {
  it.each([
    [[], 0.5, 48_000],
    [['clipping'], 1, 48_000],
    [['limitedBand'], 0.5, 16_000],
  ])('flags %j at amplitude %d and %d Hz', (expectedFlags, amplitude, sampleRateHz) => {
    const tone = createSine({ frequencyHz: 1000, amplitude, sampleRateHz, durationS: 0.5 });
    const snapshot = { reading: analyzeSamples(tone, sampleRateHz), completedAt: null };
    const result = selectSoundResult(snapshot, RESULT.weighting);
    expect(result.flags).toEqual(expectedFlags);
  });
});

describe('soundDescription', () => {
  it.each([
    [undefined, '−38.0 dBFS', 'LAF · relative'],
    [OFFSET, '79.0 dB(A)', 'LAF · estimate'],
  ])('summarises a live reading by its level (offset %j)', (offset, headline, detail) => {
    const summary = soundDescription.summarize(createSoundDraft(RESULT, offset), PREFERENCES);
    expect(summary).toEqual({ headline, change: null, detail });
  });

  it.each([
    [undefined, '−41.0 dBFS', 'LAeq · relative · 0:42'],
    [OFFSET, '76.0 dB(A)', 'LAeq · estimate · 0:42'],
  ])('summarises a timed measurement by its Leq (offset %j)', (offset, headline, detail) => {
    const draft = createSoundDraft({ ...RESULT, levelDbfs: null }, offset);
    const summary = soundDescription.summarize(draft, PREFERENCES);
    expect(summary).toEqual({ headline, change: null, detail });
  });

  it('has a different main value for each weighting, with and without an offset', () => {
    const names = ['A', 'C', 'Z'].flatMap((frequency) =>
      [undefined, OFFSET].map((offset) => {
        const result = { ...RESULT, weighting: { frequency, time: 'fast' } };
        return soundDescription.getMainValueName(createSoundDraft(result, offset));
      }),
    );
    expect(new Set(names).size).toBe(6);
  });
});

describe('SPL offset', () => {
  it('is 117.01 for a reference of 94 dB at −23.01 dBFS', () => {
    expect(deriveSplOffset(94, -23.01)).toBeCloseTo(117.01, 6);
  });

  it('is refused at 141', () => {
    expect(isCalibrationInRange('splOffsetDb', 141)).toBe(false);
  });
});

it.each([
  [0.9, '0:00'],
  [42, '0:42'],
  [300, '5:00'],
  [3723, '1:02:03'],
])('formats an elapsed time of %d s as %s', (durationS, expectedText) => {
  expect(formatElapsedTime(durationS)).toBe(expectedText);
});
