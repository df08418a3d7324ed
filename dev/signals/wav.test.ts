import { WaveFile } from 'wavefile';

import { decodeWav } from './wav';

const createWav = (bitDepth, channels, sampleRateHz = 44_100) => {
  const wav = new WaveFile();
  wav.fromScratch(channels.length, sampleRateHz, bitDepth, channels);
  return wav;
};

it.each([
  ['8', [192, 0]],
  ['16', [2 ** 14, -(2 ** 15)]],
  ['24', [2 ** 22, -(2 ** 23)]],
  ['32', [2 ** 30, -(2 ** 31)]],
  ['32f', [0.5, -1]],
  ['64', [0.5, -1]],
])('scales bit depth %s to a full scale of 1', (bitDepth, values) => {
  expect(decodeWav(createWav(bitDepth, [values]).toBuffer())).toEqual({
    samples: Float32Array.of(0.5, -1),
    sampleRateHz: 44_100,
  });
});

it('reads the first channel of a stereo file', () => {
  const left = [0.5, 0.25];
  const wav = createWav('32f', [left, [-1, -1]]);
  expect(decodeWav(wav.toBuffer()).samples).toEqual(Float32Array.from(left));
});

it('reads float samples in the extensible format', () => {
  const wav = createWav('32f', [[0.5, -1]]);
  const subformat = [3, 0x100000, 0xaa000080, 0x719b3800];
  Object.assign(wav.fmt, { audioFormat: 0xfffe, chunkSize: 40, cbSize: 22, subformat });
  wav.fmt.validBitsPerSample = 32;
  expect(decodeWav(wav.toBuffer()).samples).toEqual(Float32Array.of(0.5, -1));
});

it('rejects a file that is not WAV', () => {
  expect(() => decodeWav(Uint8Array.of(1, 2, 3))).toThrow('not a WAV file');
});

it('rejects a compressed file', () => {
  expect(() => decodeWav(createWav('8a', [[1, 2]]).toBuffer())).toThrow('compressed');
});

it('rejects a file without samples', () => {
  expect(() => decodeWav(createWav('16', [[]]).toBuffer())).toThrow('no audio');
});

it('rejects a sample rate below 8 kHz', () => {
  expect(() => decodeWav(createWav('16', [[1, 2]], 100).toBuffer())).toThrow('100 Hz');
});
