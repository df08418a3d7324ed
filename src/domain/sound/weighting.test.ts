import { measureToneburstDb, measureWeightingsDb } from '../../../test/support/sound';
import { computeWeightingGain } from './weighting';

// IEC 61672-1, Table 3: the band number n of the frequency 10^(n/10) Hz, then A and C in dB.
const TABLE = [
  [13, -50.5, -6.2],
  [15, -39.4, -3.0],
  [18, -26.2, -0.8],
  [21, -16.1, -0.2],
  [24, -8.6, 0],
  [27, -3.2, 0],
  [30, 0, 0],
  [33, 1.2, -0.2],
  [36, 1.0, -0.8],
  [39, -1.1, -3.0],
  [41, -4.3, -6.2],
  [42, -6.6, -8.5],
].map(([bandNumber, A, C]) => ({ frequencyHz: 10 ** (bandNumber / 10), A, C }));

it.each(TABLE)('matches the standard analytically at $frequencyHz Hz', ({ frequencyHz, A, C }) => {
  expect(10 * Math.log10(computeWeightingGain('A', frequencyHz))).toBeCloseTo(A, 1);
  expect(10 * Math.log10(computeWeightingGain('C', frequencyHz))).toBeCloseTo(C, 1);
});

it.each([8000, 16_000, 22_050, 44_100, 48_000, 96_000])(
  'filters to within 0.2 dB of the standard at a sample rate of %d',
  (sampleRateHz) => {
    const errorsDb = TABLE.filter(({ frequencyHz }) => frequencyHz < 0.4 * sampleRateHz).flatMap(
      ({ frequencyHz, A, C }) => {
        const gainsDb = measureWeightingsDb(frequencyHz, sampleRateHz);
        return [gainsDb.A - A, gainsDb.C - C, gainsDb.Z];
      },
    );
    expect(Math.max(...errorsDb.map(Math.abs))).toBeLessThan(0.2);
  },
);

// IEC 61672-1, Table 4.
it.each([
  ['fast', 200, -1.0],
  ['fast', 20, -8.3],
  ['fast', 2, -18.0],
  ['fast', 1, -21.0],
  ['slow', 1000, -2.0],
  ['slow', 200, -7.4],
  ['slow', 2, -27.0],
])('responds with %s weighting to a %d ms toneburst with %d dB', (time, durationMs, expectedDb) => {
  const responseDb = measureToneburstDb(time, durationMs / 1000, 48_000);
  expect(Math.abs(responseDb - expectedDb)).toBeLessThan(0.2);
});
