import { formatInchFraction, listTicks, nudgePosition } from './graduation';

const listLabels = (ticks) =>
  ticks.filter(({ label }) => label !== null).map(({ label, positionMm }) => [label, positionMm]);

describe('listTicks', () => {
  it('numbers every tenth millimetre', () => {
    expect(listLabels(listTicks(25.9, 'metric'))).toEqual([
      ['0', 0],
      ['10', 10],
      ['20', 20],
    ]);
  });

  it('numbers every inch', () => {
    expect(listLabels(listTicks(30, 'imperial'))).toEqual([
      ['0', 0],
      ['1', expect.closeTo(25.4, 9)],
    ]);
  });

  it('divides an inch into sixteenths', () => {
    expect(listTicks(25.5, 'imperial')).toHaveLength(17);
  });
});

describe('nudgePosition', () => {
  it.each([
    [10, 1, 'metric', 10.1],
    [10.04, -1, 'metric', 9.9],
    [25.4, 4, 'imperial', 26.9875],
  ])('moves %d mm by %d steps in %s to %d mm', (positionMm, stepCount, unitSystem, expected) => {
    expect(nudgePosition(positionMm, stepCount, unitSystem)).toBeCloseTo(expected, 9);
  });
});

describe('formatInchFraction', () => {
  it.each([
    [0, '0'],
    [1.5875, '1/16'],
    [12.7, '1/2'],
    [25.2, '1'],
    [42.5, '1 11/16'],
    [85.6, '3 3/8'],
  ])('writes %d mm as %s', (lengthMm, expected) => {
    expect(formatInchFraction(lengthMm)).toBe(expected);
  });
});
