import { formatFixed, formatSignificant, joinUnit } from './format';

describe('formatFixed', () => {
  it.each([
    [1.5, 2, '.', {}, '1.50'],
    [1.5, 2, ',', {}, '1,50'],
    [1234567.89, 1, '.', {}, '1\u202f234\u202f567.9'],
    [-40, 0, '.', {}, '\u221240'],
    [-0.04, 1, '.', {}, '0.0'],
    [20, 0, '.', { showPlusSign: true }, '+20'],
    [0.04, 1, '.', { showPlusSign: true }, '0.0'],
    [12345, 0, '.', { useGrouping: false }, '12345'],
    [100.5, 3, '.', { keepTrailingZeros: false }, '100.5'],
    [-1234.5, 1, ',', { plain: true }, '-1234,5'],
    [1e21, 1, '.', {}, '1×10²¹'],
    [NaN, 1, '.', {}, '—'],
  ])('writes %d with %d decimals, "%s" and %j as %j', (value, digits, separator, options, text) => {
    expect(formatFixed(value, digits, separator, options)).toBe(text);
  });
});

describe('formatSignificant', () => {
  it.each([
    [211.99999999999997, 6, {}, '212'],
    [3.785411784, 6, {}, '3.78541'],
    [999999.5, 6, {}, '1\u202f000\u202f000'],
    [0.000012345678, 6, {}, '0.0000123457'],
    [-0, 6, {}, '0'],
    [0.72, 3, { keepTrailingZeros: true }, '0.720'],
    [1.5e-7, 6, {}, '1.5×10⁻⁷'],
    [-1.5e12, 6, { plain: true }, '-1.5e12'],
    [-Infinity, 6, {}, '—'],
  ])('writes %d with %d figures and %j as %j', (value, digits, options, text) => {
    expect(formatSignificant(value, digits, '.', options)).toBe(text);
  });
});

describe('joinUnit', () => {
  it.each([
    ['lx', '12 lx'],
    ['°C', '12 °C'],
    ['°', '12°'],
    ['%', '12%'],
    ['', '12'],
  ])('joins the unit %j as %j', (unit, text) => {
    expect(joinUnit('12', unit)).toBe(text);
  });
});
