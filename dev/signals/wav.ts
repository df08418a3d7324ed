import { WaveFile } from 'wavefile';

const MIN_SAMPLE_RATE_HZ = 8000;
const MAX_SAMPLE_RATE_HZ = 192_000;

const FORMAT_PCM = 1;
const FORMAT_FLOAT = 3;
const FORMAT_EXTENSIBLE = 0xfffe;

export interface AudioRecording {
  /** Full scale ±1. */
  samples: Float32Array;
  sampleRateHz: number;
}

interface FormatChunk {
  audioFormat: number;
  subformat: number[];
  numChannels: number;
  sampleRate: number;
  bitsPerSample: number;
}

const parseWav = (wavBytes: Uint8Array): WaveFile => {
  try {
    return new WaveFile(wavBytes);
  } catch (cause) {
    throw new Error('This is not a WAV file, or it is damaged.', { cause });
  }
};

/** Decodes the first channel of a PCM or float WAV file. Its errors are worded for the panel. */
export const decodeWav = (wavBytes: Uint8Array): AudioRecording => {
  const wav = parseWav(wavBytes);
  const format = wav.fmt as FormatChunk;
  const { audioFormat, subformat, numChannels, sampleRate, bitsPerSample } = format;
  const encoding = audioFormat === FORMAT_EXTENSIBLE ? subformat[0] : audioFormat;
  if (encoding !== FORMAT_PCM && encoding !== FORMAT_FLOAT) {
    throw new Error('This WAV file is compressed. Export it as PCM and try again.');
  }
  if (sampleRate < MIN_SAMPLE_RATE_HZ || sampleRate > MAX_SAMPLE_RATE_HZ) {
    throw new Error(`The sample rate is ${sampleRate} Hz. Use a file between 8 and 192 kHz.`);
  }

  // wavefile reads every extensible file as integers, so it gets the plain format code.
  format.audioFormat = encoding;
  const values = (encoding === audioFormat ? wav : parseWav(wav.toBuffer())).getSamples(true);
  const frameCount = Math.floor(values.length / numChannels);
  if (frameCount === 0) throw new Error('This WAV file holds no audio.');

  const fullScale = encoding === FORMAT_FLOAT ? 1 : 2 ** (bitsPerSample - 1);
  // 8-bit PCM is unsigned.
  const midpoint = bitsPerSample === 8 ? fullScale : 0;
  const samples = new Float32Array(frameCount).map(
    (_, index) => (values[index * numChannels] - midpoint) / fullScale,
  );
  return { samples, sampleRateHz: sampleRate };
};
