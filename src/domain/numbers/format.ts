import type { DecimalSeparator } from '@/domain/preferences';

interface FormatOptions {
  /** Writes "+" before a positive value. */
  showPlusSign?: boolean;
  /** Separates thousands with a narrow space. Default: true. */
  useGrouping?: boolean;
  /** Default: true in `formatFixed`, false in `formatSignificant`. */
  keepTrailingZeros?: boolean;
  /** Ungrouped ASCII, for the clipboard, CSV files and text fields. */
  plain?: boolean;
}

/** Shown in place of a value that is missing or not finite. */
export const MISSING_VALUE = '—';
export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

const MINUS_SIGN = '\u2212';
const NARROW_NO_BREAK_SPACE = '\u202f';

/** Values with a decimal exponent outside this range are written in scientific notation. */
const MIN_POSITIONAL_EXPONENT = -6;
const MAX_POSITIONAL_EXPONENT = 11;

/** `Number.prototype.toFixed` returns an exponent from this magnitude. */
const FIXED_NOTATION_LIMIT = 1e21;

const formatSign = (value: number, digits: string, options: FormatOptions): string => {
  if (Number(digits) === 0) return '';
  if (value < 0) return options.plain ? '-' : MINUS_SIGN;
  return options.showPlusSign ? '+' : '';
};

/** Formats `value`, whose rounded magnitude is `digits`, such as "1234.50". */
const formatDigits = (
  value: number,
  digits: string,
  separator: DecimalSeparator,
  options: FormatOptions,
): string => {
  const { useGrouping = true, keepTrailingZeros, plain } = options;
  const [integerDigits, fractionDigits = ''] = digits.split('.');
  const integer =
    useGrouping && !plain
      ? integerDigits.replace(/\B(?=(\d{3})+$)/g, NARROW_NO_BREAK_SPACE)
      : integerDigits;
  const fraction = keepTrailingZeros ? fractionDigits : fractionDigits.replace(/0+$/, '');
  return formatSign(value, digits, options) + integer + (fraction && separator + fraction);
};

const formatExponent = (exponent: number, options: FormatOptions): string => {
  if (options.plain) return `e${exponent}`;
  const superscript = String(exponent)
    .replace('-', '⁻')
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]);
  return `×10${superscript}`;
};

/** Writes `mantissa` × 10^`exponent` without an exponent: ("1.25", -2) gives "0.0125". */
const shiftDecimalPoint = (mantissa: string, exponent: number): string => {
  const digits = mantissa.replace('.', '');
  if (exponent < 0) return `0.${'0'.repeat(-exponent - 1)}${digits}`;
  const integerLength = exponent + 1;
  return `${digits.slice(0, integerLength).padEnd(integerLength, '0')}.${digits.slice(integerLength)}`;
};

export const formatSignificant = (
  value: number,
  significantDigits: number,
  separator: DecimalSeparator,
  options: FormatOptions = {},
): string => {
  if (!Number.isFinite(value)) return MISSING_VALUE;
  const [mantissa, exponentText] = Math.abs(value)
    .toExponential(significantDigits - 1)
    .split('e');
  const exponent = Number(exponentText);
  if (exponent < MIN_POSITIONAL_EXPONENT || exponent > MAX_POSITIONAL_EXPONENT) {
    return formatDigits(value, mantissa, separator, options) + formatExponent(exponent, options);
  }
  return formatDigits(value, shiftDecimalPoint(mantissa, exponent), separator, options);
};

export const formatFixed = (
  value: number,
  fractionDigits: number,
  separator: DecimalSeparator,
  options: FormatOptions = {},
): string => {
  if (!Number.isFinite(value)) return MISSING_VALUE;
  const magnitude = Math.abs(value);
  if (magnitude >= FIXED_NOTATION_LIMIT) return formatSignificant(value, 15, separator, options);
  return formatDigits(value, magnitude.toFixed(fractionDigits), separator, {
    keepTrailingZeros: true,
    ...options,
  });
};

/** "12 lx" and "21 °C", but "12°" and "12%". */
export const joinUnit = (text: string, unit: string): string =>
  ['', '°', '%'].includes(unit) ? text + unit : `${text} ${unit}`;
