import { createSoundAnalyzer, type SoundAnalyzer, type SoundReading } from './analyzer';

/** Android mutes a microphone during a call by delivering zeros, which no working one does. */
const MIN_SILENCE_DURATION_S = 0.5;

export type SoundMeterState =
  | { status: 'starting' }
  /** The microphone delivers digital silence, which stays out of the measurement. */
  | { status: 'silent' }
  | { status: 'measuring' | 'complete'; reading: SoundReading };

export interface SoundMeter {
  appendBuffer(samples: Float32Array, sampleRateHz: number): SoundMeterState;
  /** The next buffer does not continue the previous one. */
  markGap(): void;
  /** The latest reading, also while the microphone is silent or stopped. */
  getLatestReading(): SoundReading | null;
}

const getLengthWithoutTrailingZeros = (samples: Float32Array): number => {
  let { length } = samples;
  while (length > 0 && samples[length - 1] === 0) length--;
  return length;
};

/**
 * One measurement of a live stream, complete after `durationS` of audio, or never when that is
 * null. It continues across a gap, and starts again when the sample rate changes.
 */
export const createSoundMeter = (durationS: number | null): SoundMeter => {
  const maxDurationS = durationS ?? Infinity;
  let stream: { analyzer: SoundAnalyzer; sampleRateHz: number } | null = null;
  let isAfterGap = false;
  // Zeros are measured only once sound follows them: they may be the start of a muted period.
  let pendingZeroCount = 0;
  let state: SoundMeterState = { status: 'starting' };
  let latestReading: SoundReading | null = null;

  const getAnalyzer = (sampleRateHz: number): SoundAnalyzer => {
    if (stream?.sampleRateHz !== sampleRateHz) {
      stream = { analyzer: createSoundAnalyzer(sampleRateHz, { maxDurationS }), sampleRateHz };
      isAfterGap = true;
    }
    if (isAfterGap) stream.analyzer.startWarmUp();
    isAfterGap = false;
    return stream.analyzer;
  };

  const measureSamples = (samples: Float32Array, sampleRateHz: number): SoundMeterState => {
    const analyzer = getAnalyzer(sampleRateHz);
    analyzer.appendSamples(samples);
    const reading = analyzer.getReading();
    // The analyzer skips an invalid buffer, and its reading is then no longer current.
    if (reading === null || reading.durationS === latestReading?.durationS) {
      return { status: 'starting' };
    }
    latestReading = reading;
    return { status: reading.durationS >= maxDurationS ? 'complete' : 'measuring', reading };
  };

  const analyzeBuffer = (samples: Float32Array, sampleRateHz: number): SoundMeterState => {
    const soundLength = getLengthWithoutTrailingZeros(samples);
    if (soundLength === 0) {
      pendingZeroCount += samples.length;
      if (pendingZeroCount < MIN_SILENCE_DURATION_S * sampleRateHz) return state;
      isAfterGap = true;
      return { status: 'silent' };
    }

    if (pendingZeroCount > 0 && !isAfterGap) {
      stream?.analyzer.appendSamples(new Float32Array(pendingZeroCount));
    }
    pendingZeroCount = samples.length - soundLength;
    return measureSamples(samples.subarray(0, soundLength), sampleRateHz);
  };

  return {
    appendBuffer: (samples, sampleRateHz) => {
      if (state.status !== 'complete') state = analyzeBuffer(samples, sampleRateHz);
      return state;
    },

    markGap: () => {
      isAfterGap = true;
    },

    getLatestReading: () => latestReading,
  };
};
