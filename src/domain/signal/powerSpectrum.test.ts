import { computePowerSpectrum, getFftSize } from './powerSpectrum';

const createCosine = (bin, length) =>
  Float64Array.from({ length }, (_, index) => Math.cos((2 * Math.PI * bin * index) / length));

describe('computePowerSpectrum', () => {
  it.each([16, 32])('gives (N/2)² in the bin of a unit cosine of length %p', (length) => {
    const power = Array.from(computePowerSpectrum([createCosine(3, length)]), Math.round);
    const expected = new Array(length / 2 + 1).fill(0);
    expected[3] = (length / 2) ** 2;
    expect(power).toEqual(expected);
  });

  it('sums the power of its channels', () => {
    const power = computePowerSpectrum([createCosine(3, 16), createCosine(3, 16)]);
    expect(power[3]).toBeCloseTo(128);
  });
});

describe('getFftSize', () => {
  it.each([
    [1000, 1024],
    [1024, 1024],
    [1025, 2048],
  ])('rounds %p up to %p', (sampleCount, expected) => {
    expect(getFftSize(sampleCount)).toBe(expected);
  });
});
