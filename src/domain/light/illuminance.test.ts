import { computeLightLevel } from './illuminance';

describe('computeLightLevel', () => {
  it.each([
    [2.5, 1, { lux: 2.5, ev100: 0, flags: [] }],
    [40_960, 2, { lux: 81_920, ev100: 15, flags: [] }],
    [0, 1, { lux: 0, ev100: null, flags: [] }],
    [200_000, 1, { lux: 200_000, flags: [] }],
    [250_000, 1, { lux: 200_000, flags: ['clamped'] }],
    [150_000, 2, { lux: 200_000, flags: ['clamped'] }],
    [250_000, 0.5, { lux: 125_000, flags: [] }],
    [-3, 1, { lux: 0, flags: ['clamped'] }],
  ])('turns %d lx and a factor of %d into %j', (rawLux, luxFactor, expected) => {
    expect(computeLightLevel({ rawLux, isSaturated: false }, luxFactor)).toMatchObject(expected);
  });
});
