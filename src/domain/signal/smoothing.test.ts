import { createMovingWindow } from './smoothing';

const createWindow = (durationS, samples) => {
  const window = createMovingWindow(durationS);
  for (const [timestampS, value] of samples) window.addSample(timestampS, value);
  return window;
};

describe('createMovingWindow', () => {
  it('has no mean before the first sample', () => {
    expect(createMovingWindow(1).getMean()).toBeNull();
  });

  it('returns the first sample at once', () => {
    expect(createWindow(1, [[7, 450]]).getMean()).toBe(450);
  });

  it.each([10, 50, 400])('is halfway through a step after half its duration at %d Hz', (rateHz) => {
    const samples = Array.from({ length: 2.5 * rateHz + 1 }, (_, index) => [
      index / rateHz,
      index >= 2 * rateHz ? 100 : 0,
    ]);
    expect(createWindow(1, samples).getMean()).toBeCloseTo(50, 6);
  });

  it.each([
    [5.25, 150],
    [6, 300],
    [60, 300],
  ])('holds the last value of a silent sensor: at %d s the mean is %d', (endS, expected) => {
    const window = createWindow(1, [
      [0, 100],
      [5, 300],
    ]);
    expect(window.getMean(endS)).toBeCloseTo(expected, 9);
  });

  it('uses the later of two samples with one timestamp', () => {
    expect(
      createWindow(1, [
        [0, 10],
        [0, 20],
      ]).getMean(1),
    ).toBe(20);
  });

  it('gives no negative weight to a sample that arrives out of order', () => {
    expect(
      createWindow(1, [
        [0, 10],
        [0.5, 20],
        [0.4, 20],
      ]).getMean(1),
    ).toBeCloseTo(15, 9);
  });

  it('discards its samples when the clock restarts', () => {
    expect(
      createWindow(1, [
        [100, 10],
        [100.5, 10],
        [0, 30],
      ]).getMean(),
    ).toBe(30);
  });

  it('ignores non-finite samples', () => {
    expect(
      createWindow(1, [
        [0, 10],
        [0.2, NaN],
        [NaN, 50],
        [0.4, 10],
      ]).getMean(),
    ).toBe(10);
  });

  it('excludes expired samples from the span', () => {
    expect(
      createWindow(1, [
        [0, 90],
        [1, 10],
        [1.5, 14],
        [2, 11],
      ]).getSpan(),
    ).toBe(4);
  });

  it.each([
    [0.9, false],
    [1, true],
  ])('after %d s of a 1 s window, isFull is %s', (latestS, expected) => {
    expect(
      createWindow(1, [
        [0, 1],
        [latestS, 1],
      ]).isFull(),
    ).toBe(expected);
  });
});
