import { formatCalibration, validateCalibration } from './definitions';

describe('validateCalibration', () => {
  it.each([
    ['rulerScale', 1.21, 'Enter a scale between 0.8 and 1.2.'],
    ['rulerScale', 0.79, 'Enter a scale between 0.8 and 1.2.'],
    ['luxFactor', 0.1, 'Enter a factor between 0.2 and 5.'],
    ['luxFactor', NaN, 'Enter a factor between 0.2 and 5.'],
    ['splOffsetDb', 141, 'Enter an offset between 0 and 140 dB.'],
    ['pitchZero', 16, 'Enter an angle between −15 and 15°.'],
  ])('rejects %s %d with the allowed range', (key, value, expected) => {
    expect(validateCalibration(key, value, '.')).toBe(expected);
  });

  it.each([
    ['rulerScale', 0.8],
    ['rulerScale', 1.2],
    ['luxFactor', 5],
    ['splOffsetDb', 0],
    ['rollZero', -15],
  ])('accepts %s at its limit %d', (key, value) => {
    expect(validateCalibration(key, value, '.')).toBeNull();
  });

  it('writes the range with a decimal comma', () => {
    expect(validateCalibration('rulerScale', 2, ',')).toBe('Enter a scale between 0,8 and 1,2.');
  });
});

describe('formatCalibration', () => {
  it.each([
    ['luxFactor', 1.05, '×1.050'],
    ['splOffsetDb', 94, '94.0 dB'],
    ['pitchZero', 0.4, '+0.40°'],
  ])('writes %s %d as %s', (key, value, expected) => {
    expect(formatCalibration(key, value, '.')).toBe(expected);
  });
});
