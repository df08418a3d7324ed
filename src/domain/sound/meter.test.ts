import { createSine } from '../../../dev/signals/audio';
import { createSoundMeter } from './meter';

/** Appends 100 ms buffers and returns the state after the last one. */
const appendTone = (meter, durationS, options = {}) => {
  const tone = { frequencyHz: 1000, amplitude: 0.1, sampleRateHz: 48_000, durationS, ...options };
  const samples = createSine(tone);
  const bufferLength = tone.sampleRateHz / 10;
  let state;
  for (let index = 0; index < samples.length; index += bufferLength) {
    state = meter.appendBuffer(samples.subarray(index, index + bufferLength), tone.sampleRateHz);
  }
  return state;
};

const appendSilence = (meter, durationS) => appendTone(meter, durationS, { amplitude: 0 });

describe('start', () => {
  it('has no reading during the warm-up', () => {
    expect(appendTone(createSoundMeter(null), 0.5)).toEqual({ status: 'starting' });
  });

  it('has a settled Slow level in its first reading', () => {
    const { reading } = appendTone(createSoundMeter(null), 0.7);
    expect(reading.levels.A.slow.levelDbfs).toBeCloseTo(-23.01, 2);
  });

  it('keeps the zeros of a starting microphone out of the minimum', () => {
    const meter = createSoundMeter(null);
    appendSilence(meter, 0.2);
    expect(appendTone(meter, 2).reading.levels.A.fast.minDbfs).toBeCloseTo(-23.01, 1);
  });

  it('keeps a loud start-up transient out of the maximum and the clipping flag', () => {
    const meter = createSoundMeter(null);
    appendTone(meter, 0.1, { amplitude: 1 });
    const { reading } = appendTone(meter, 2);
    expect(reading).toMatchObject({ lafMaxDbfs: expect.closeTo(-23.01, 1), hasClipped: false });
  });
});

describe('timed measurement', () => {
  it('is still measuring before its duration', () => {
    expect(appendTone(createSoundMeter(2), 2.5).status).toBe('measuring');
  });

  it('is complete at exactly its duration', () => {
    const state = appendTone(createSoundMeter(2), 3);
    expect(state).toMatchObject({ status: 'complete', reading: { durationS: 2 } });
  });

  it('ignores sound after its duration', () => {
    const meter = createSoundMeter(2);
    appendTone(meter, 3);
    const { reading } = appendTone(meter, 1, { amplitude: 1 });
    expect(reading).toMatchObject({ laeqDbfs: expect.closeTo(-23.01), hasClipped: false });
  });

  it('stays complete through silence', () => {
    const meter = createSoundMeter(2);
    appendTone(meter, 3);
    expect(appendSilence(meter, 1).status).toBe('complete');
  });
});

describe('gaps', () => {
  it('continues the measurement after a gap and reports it', () => {
    const meter = createSoundMeter(null);
    appendTone(meter, 1.6);
    meter.markGap();
    expect(appendTone(meter, 1.6).reading).toMatchObject({ durationS: 2, hasGap: true });
  });

  it('reports no gap before the measurement has begun', () => {
    const meter = createSoundMeter(null);
    appendSilence(meter, 2);
    expect(appendTone(meter, 1).reading.hasGap).toBe(false);
  });

  it('is silent after 0.5 s of zeros', () => {
    const meter = createSoundMeter(null);
    appendTone(meter, 1);
    expect(appendSilence(meter, 0.5)).toEqual({ status: 'silent' });
  });

  it('keeps the start of a muted period out of the minimum and the Leq', () => {
    const meter = createSoundMeter(null);
    appendTone(meter, 1.6);
    appendSilence(meter, 1);
    const { leqDbfs, fast } = meter.getLatestReading().levels.Z;
    expect([leqDbfs, fast.minDbfs]).toEqual([expect.closeTo(-23.01, 1), expect.closeTo(-23.01, 1)]);
  });

  it('keeps a muted period that starts inside a buffer out of the minimum', () => {
    const meter = createSoundMeter(null);
    appendTone(meter, 1.6);
    const tone = { frequencyHz: 1000, amplitude: 0.1, sampleRateHz: 48_000, durationS: 0.1 };
    meter.appendBuffer(createSine(tone).fill(0, 480), 48_000);
    appendSilence(meter, 1);
    expect(meter.getLatestReading().levels.Z.fast.minDbfs).toBeCloseTo(-23.01, 1);
  });

  it('measures zeros that last less than 0.5 s', () => {
    const meter = createSoundMeter(null);
    appendTone(meter, 1.6);
    appendSilence(meter, 0.4);
    expect(appendTone(meter, 0.6).reading).toMatchObject({ durationS: 2, hasGap: false });
  });

  it('does not repeat its last reading while the samples are NaN', () => {
    const meter = createSoundMeter(null);
    appendTone(meter, 1.6);
    expect(appendTone(meter, 1, { amplitude: NaN }).status).toBe('starting');
  });

  it('keeps a muted period out of the duration', () => {
    const meter = createSoundMeter(null);
    appendTone(meter, 1.6);
    appendSilence(meter, 30);
    expect(appendTone(meter, 1.6).reading.durationS).toBeLessThan(2.5);
  });
});

it('reads the right frequency and weighting when the delivered rate changes to 44.1 kHz', () => {
  const meter = createSoundMeter(null);
  appendTone(meter, 1);
  const { reading } = appendTone(meter, 2, { frequencyHz: 100, sampleRateHz: 44_100 });
  expect(reading.dominantHz).toBeCloseTo(100, 1);
  expect(reading.laeqDbfs).toBeCloseTo(-23.01 - 19.14, 1);
});
