import type { DecimalSeparator } from '@/domain/preferences';

import { formatSignificant } from './format';
import { normalizeNumberText } from './normalize';

type ParseFailure =
  | { isValid: false; reason: 'empty' | 'invalid' }
  | {
      isValid: false;
      reason: 'ambiguous';
      /** The value if the separator groups thousands: 1234 for "1,234". */
      groupedValue: number;
      /** The value if the separator is decimal: 1.234 for "1,234". */
      decimalValue: number;
    };

type ParseResult = { isValid: true; value: number } | ParseFailure;

const MAX_TEXT_LENGTH = 1000;
const INVALID: ParseFailure = { isValid: false, reason: 'invalid' };

const SIGNED_NUMBER = /^([+-]?) *(.*)$/;
/** "3/8", "1 1/2" or "1-1/2". */
const FRACTION = /^(?:(\d[\d ']*?)(?: +|-))?(\d+) *\/ *(\d+)$/;
const MANTISSA_AND_EXPONENT = /^([\d.,' ]*[\d.,])(?: ?e([+-]?\d+))?$/i;
const THOUSANDS_GROUPS = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;
/** Indian grouping: "12,34,567". */
const LAKH_GROUPS = /^[1-9]\d?(?:,\d{2})+,\d{3}$/;
/** Digits after the decimal separator, which SI style groups in threes: "0.000 125". */
const FRACTION_DIGITS = /^(?:\d*|(?:\d{3} )+\d{1,4})$/;

const createResult = (value: number): ParseResult => {
  if (!Number.isFinite(value)) return INVALID;
  // The comparison also matches negative zero.
  return { isValid: true, value: value === 0 ? 0 : value };
};

/** Returns the digits of an integer, or null if its grouping is malformed. */
const removeGrouping = (integerText: string): string | null => {
  const isWellFormed =
    /^\d*$/.test(integerText) ||
    THOUSANDS_GROUPS.test(integerText) ||
    LAKH_GROUPS.test(integerText);
  return isWellFormed ? integerText.replace(/\D/g, '') : null;
};

/** Reads the last "." or "," as the decimal separator. Returns "1234.5", or null if malformed. */
const readWithDecimalSeparator = (mantissa: string): string | null => {
  const match = /^(.*)([.,])([^.,]*)$/.exec(mantissa);
  if (!match) return null;
  const [, integerText, separator, fractionText] = match;
  if (integerText.includes(separator) || !FRACTION_DIGITS.test(fractionText)) return null;
  const integerDigits = removeGrouping(integerText);
  return integerDigits === null ? null : `${integerDigits}.${fractionText.replace(/ /g, '')}`;
};

const parseFraction = (sign: string, match: RegExpExecArray): ParseResult => {
  const [, wholeText = '', numerator, denominator] = match;
  const wholeDigits = removeGrouping(wholeText);
  const fraction = Number(numerator) / Number(denominator);
  // "1 000/3" and "1 5/4" are not mixed numbers.
  const isMalformed = wholeText !== '' && (fraction >= 1 || /^0\d/.test(numerator));
  if (wholeDigits === null || isMalformed) return INVALID;
  return createResult((sign === '-' ? -1 : 1) * (Number(wholeDigits) + fraction));
};

const parseDigits = (sign: string, digits: string, exponent: string): ParseResult => {
  const value = Number(`${sign}${digits}e${exponent}`);
  const hasUnderflow = value === 0 && /[1-9]/.test(digits);
  return hasUnderflow ? INVALID : createResult(value);
};

/** Parses a number as people type or paste it. `decimalSeparator` is that of the locale. */
export const parseDecimal = (text: string, decimalSeparator: DecimalSeparator): ParseResult => {
  if (text.trim().length > MAX_TEXT_LENGTH) return INVALID;
  const normalizedText = normalizeNumberText(text.trim());
  if (normalizedText === '') return { isValid: false, reason: 'empty' };
  const [, sign = '', magnitudeText = ''] = SIGNED_NUMBER.exec(normalizedText) ?? [];

  const fractionMatch = FRACTION.exec(magnitudeText);
  if (fractionMatch) return parseFraction(sign, fractionMatch);

  const decimalMatch = MANTISSA_AND_EXPONENT.exec(magnitudeText);
  if (!decimalMatch) return INVALID;
  const [, mantissa, exponent = '0'] = decimalMatch;
  const groupedDigits = removeGrouping(mantissa);
  const decimalDigits = readWithDecimalSeparator(mantissa);

  if (decimalDigits === null) {
    return groupedDigits === null ? INVALID : parseDigits(sign, groupedDigits, exponent);
  }
  const decimal = parseDigits(sign, decimalDigits, exponent);
  if (groupedDigits === null || mantissa.includes(decimalSeparator)) return decimal;

  const grouped = parseDigits(sign, groupedDigits, exponent);
  if (!grouped.isValid || !decimal.isValid) return INVALID;
  return {
    isValid: false,
    reason: 'ambiguous',
    groupedValue: grouped.value,
    decimalValue: decimal.value,
  };
};

/** The message to show beside the field. */
export const describeParseFailure = (
  failure: ParseFailure,
  decimalSeparator: DecimalSeparator,
): string => {
  if (failure.reason === 'ambiguous') {
    const [grouped, decimal] = [failure.groupedValue, failure.decimalValue].map((value) =>
      formatSignificant(value, 15, decimalSeparator, { plain: true }),
    );
    return `This could mean ${grouped} or ${decimal}. Type the one you mean.`;
  }
  if (failure.reason === 'empty') return 'Enter a number.';
  return `This is not a number. Enter one such as 12${decimalSeparator}5.`;
};
