import { computeTurnDeg, getCompassPoint, roundHeading } from './heading';

describe('roundHeading', () => {
  it.each([
    [359.6, 0],
    [359.4, 359],
    [0.4, 0],
  ])('rounds %d° to %d°', (headingDeg, expected) => {
    expect(roundHeading(headingDeg)).toBe(expected);
  });
});

describe('computeTurnDeg', () => {
  it.each([
    [359, 1, 2],
    [1, 359, -2],
    [725, 10, 5],
    [-3, 350, -7],
  ])('turns from %d° to %d° by %d°', (fromDeg, toDeg, expected) => {
    expect(computeTurnDeg(fromDeg, toDeg)).toBe(expected);
  });
});

describe('getCompassPoint', () => {
  it.each([
    [0, 'N'],
    [22, 'N'],
    [23, 'NE'],
    [128, 'SE'],
    [270, 'W'],
    [338, 'N'],
  ])('names %d° %s', (headingDeg, expected) => {
    expect(getCompassPoint(headingDeg)).toBe(expected);
  });
});
