import { createSoundAnalyzer, type SoundReading } from '@/domain/sound/analyzer';
import type { FrequencyWeighting, TimeWeighting } from '@/domain/sound/weighting';

import { createSine } from '../../dev/signals/audio';

const TONEBURST_HZ = 4000;

export const joinSamples = (...parts: Float32Array[]): Float32Array => {
  const joined = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
};

export const analyzeSamples = (
  samples: Float32Array,
  sampleRateHz: number,
  bufferLength = 4800,
): SoundReading => {
  const analyzer = createSoundAnalyzer(sampleRateHz);
  for (let index = 0; index < samples.length; index += bufferLength) {
    analyzer.appendSamples(samples.subarray(index, index + bufferLength));
  }
  const reading = analyzer.getReading();
  if (reading === null) throw new RangeError(`${samples.length} samples are too few for a reading`);
  return reading;
};

/** The steady-state gain in dB of each weighting, from the Leq of a whole number of periods. */
export const measureWeightingsDb = (
  frequencyHz: number,
  sampleRateHz: number,
): Record<FrequencyWeighting, number> => {
  const maxDurationS = Math.ceil(frequencyHz) / frequencyHz;
  const analyzer = createSoundAnalyzer(sampleRateHz, { maxDurationS });
  analyzer.startWarmUp();
  // An RMS of 1 is 0 dBFS.
  analyzer.appendSamples(
    createSine({ frequencyHz, amplitude: Math.SQRT2, sampleRateHz, durationS: 2 }),
  );
  const { A, C, Z } = analyzer.getReading()!.levels;
  return { A: A.leqDbfs, C: C.leqDbfs, Z: Z.leqDbfs };
};

/** The maximum A-weighted level of a 4 kHz burst minus the level of the steady tone, in dB. */
export const measureToneburstDb = (
  timeWeighting: TimeWeighting,
  durationS: number,
  sampleRateHz: number,
): number => {
  const tone = { frequencyHz: TONEBURST_HZ, amplitude: 0.5, sampleRateHz };
  // Not a whole number of milliseconds, so that the burst straddles the analyser's blocks.
  const silence = new Float32Array(Math.round(0.1004 * sampleRateHz));
  const burst = joinSamples(silence, createSine({ ...tone, durationS }), silence);
  const steadyDbfs = analyzeSamples(createSine({ ...tone, durationS: 1 }), sampleRateHz).laeqDbfs;
  return analyzeSamples(burst, sampleRateHz).levels.A[timeWeighting].maxDbfs - steadyDbfs;
};

export const sumLevels = (levelsDb: number[]): number =>
  10 * Math.log10(levelsDb.reduce((sum, levelDb) => sum + 10 ** (levelDb / 10), 0));
