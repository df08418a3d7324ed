import { parseTypedLight } from './typedLight';

const parse = (text, quantity, unitSystem = 'metric') =>
  parseTypedLight(text, quantity, { unitSystem, decimalSeparator: '.' });

describe('parseTypedLight', () => {
  it.each([
    ['2,5', 'illuminance', 'metric', { lux: 2.5, ev100: 0 }],
    ['100', 'illuminance', 'imperial', { lux: expect.closeTo(1076.39, 2) }],
    ['0', 'illuminance', 'metric', { lux: 0, ev100: null }],
    ['15', 'ev100', 'imperial', { lux: 81_920, ev100: 15 }],
    ['17', 'ev100', 'metric', { lux: null, ev100: 17 }],
  ])('reads %j as %s in %s units', (text, quantity, unitSystem, level) => {
    expect(parse(text, quantity, unitSystem).level).toMatchObject(level);
  });

  it.each([
    ['-1', 'illuminance', 'metric', 'Enter a value between 0 and 200\u202f000 lx.'],
    ['20000', 'illuminance', 'imperial', 'Enter a value between 0 and 18\u202f580 fc.'],
    ['500', 'ev100', 'metric', 'Enter an EV between −10 and 22.'],
    ['', 'ev100', 'metric', 'Enter a number.'],
  ])('refuses %j as %s in %s units', (text, quantity, unitSystem, message) => {
    expect(parse(text, quantity, unitSystem)).toEqual({ isValid: false, message });
  });
});
