import { createTypedLightLevel, validateTypedLight } from './typedLight';

describe('createTypedLightLevel', () => {
  it.each([
    [2.5, 'illuminance', 'metric', { lux: 2.5, ev100: 0 }],
    [100, 'illuminance', 'imperial', { lux: expect.closeTo(1076.39, 2) }],
    [0, 'illuminance', 'metric', { lux: 0, ev100: null }],
    [15, 'ev100', 'imperial', { lux: 81_920, ev100: 15 }],
    [17, 'ev100', 'metric', { lux: null, ev100: 17 }],
  ])('reads %d as %s in %s units', (value, quantity, unitSystem, level) => {
    expect(createTypedLightLevel(value, quantity, unitSystem)).toMatchObject(level);
  });
});

describe('validateTypedLight', () => {
  it.each([
    [200_000, 'illuminance', 'metric', null],
    [-1, 'illuminance', 'metric', 'Enter a value between 0 and 200\u202f000 lx.'],
    [20_000, 'illuminance', 'imperial', 'Enter a value between 0 and 18\u202f580 fc.'],
    [-10, 'ev100', 'metric', null],
    [500, 'ev100', 'metric', 'Enter an EV between −10 and 22.'],
  ])('answers %d as %s in %s units with %j', (value, quantity, unitSystem, message) => {
    expect(validateTypedLight(value, quantity, unitSystem)).toBe(message);
  });
});
