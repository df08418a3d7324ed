import fc from 'fast-check';

import { resolveSelection, UNIT_CATEGORIES } from './categories';
import { convertValue, formatConversion, isBelowAbsoluteZero } from './conversion';

const select = (categoryId, unitSymbol) => resolveSelection({ categoryId, unitSymbol }, 'metric');

const convertToText = (categoryId, value, sourceSymbol, targetSymbol) => {
  const source = select(categoryId, sourceSymbol).unit;
  const target = select(categoryId, targetSymbol).unit;
  return formatConversion(convertValue(value, source, target), '.', { plain: true });
};

describe('convertValue', () => {
  it.each([
    ['pressure', 1.5, 'bar', '150', 'kPa'],
    ['pressure', 6.5, 'bar', '94.2745', 'psi'],
    ['temperature', 100, '°C', '212', '°F'],
    ['temperature', 100, '°C', '373.15', 'K'],
    ['temperature', -40, '°C', '-40', '°F'],
    ['temperature', 32, '°F', '0', '°C'],
    ['temperature', 491.67, '°R', '0', '°C'],
    ['temperature', -459.67, '°F', '0', 'K'],
    ['temperature', 1e-15, 'K', '1.8e-15', '°R'],
    ['temperatureDifference', 10, '°C', '18', '°F'],
    ['volume', 1, 'gal (US)', '3.78541', 'L'],
    ['volume', 1, 'gal (imp)', '4.54609', 'L'],
    ['length', 1, 'mi', '5280', 'ft'],
    ['area', 1, 'mi²', '640', 'ac'],
    ['mass', 1, 'lb', '0.453592', 'kg'],
    ['force', 1, 'lbf', '4.44822', 'N'],
    ['energy', 1, 'kWh', '3412.14', 'Btu (IT)'],
    ['power', 1, 'hp', '745.7', 'W'],
    ['power', 1, 'PS', '735.499', 'W'],
    ['flow', 1, 'cfm', '1.69901', 'm³/h'],
    ['speed', 1, 'kn', '1.852', 'km/h'],
    ['torque', 1, 'lbf·ft', '1.35582', 'N·m'],
    ['illuminance', 1, 'fc', '10.7639', 'lx'],
    ['angle', 180, '°', '3.14159', 'rad'],
  ])('converts the %s %d %s to %s %s', (categoryId, value, source, expected, target) => {
    expect(convertToText(categoryId, value, source, target)).toBe(expected);
  });

  it.each(UNIT_CATEGORIES)('returns to the same $id after a round trip', ({ units }) => {
    const unit = fc.constantFrom(...units);
    const magnitude = fc.double({ min: 1e-3, max: 1e15, noNaN: true });
    fc.assert(
      fc.property(magnitude, unit, unit, (value, source, target) => {
        const roundTrip = convertValue(convertValue(value, source, target), target, source);
        expect(Math.abs(roundTrip / value - 1)).toBeLessThan(1e-9);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('formatConversion', () => {
  it.each([
    ['kPa', '1519.88'],
    ['MPa', '1.51988'],
    ['bar', '15.1988'],
  ])('rounds the tie of 15 atm upwards in %s', (target, expected) => {
    expect(convertToText('pressure', 15, 'atm', target)).toBe(expected);
  });
});

describe('isBelowAbsoluteZero', () => {
  it.each([
    ['temperature', -273.16, '°C', true],
    ['temperature', -273.15, '°C', false],
    ['temperature', -459.67, '°F', false],
    ['temperature', -0.001, 'K', true],
    ['temperature', 0, 'K', false],
    ['temperatureDifference', -300, 'K', false],
  ])('for the %s %d %s is %s', (categoryId, value, symbol, expected) => {
    expect(isBelowAbsoluteZero(value, select(categoryId, symbol))).toBe(expected);
  });
});

describe('resolveSelection', () => {
  it('starts in feet in the imperial system', () => {
    expect(resolveSelection(null, 'imperial').unit.symbol).toBe('ft');
  });

  it("replaces an unknown unit with the category's default", () => {
    expect(select('pressure', 'furlong').unit.symbol).toBe('bar');
  });

  it.each(UNIT_CATEGORIES)('has both default units of $id', ({ units, defaultSymbols }) => {
    const symbols = units.map(({ symbol }) => symbol);
    expect(symbols).toEqual(expect.arrayContaining(Object.values(defaultSymbols)));
  });
});
