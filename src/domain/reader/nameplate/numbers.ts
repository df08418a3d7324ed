import { parseDecimal } from '@/domain/numbers/parse';

import { MAX_READING_DIGITS } from '../description';

/** One number of a group such as "220-240/380-420". */
export interface PlateNumber {
  candidates: number[];
  /** Appended to the field name: "min", "max", "star" or "delta". */
  roles: string[];
  isCorrected: boolean;
  /** Character offsets in the matched text. */
  start: number;
  end: number;
}

export interface NumberMatch {
  numbers: PlateNumber[];
  length: number;
}

const DIGIT_BY_LOOKALIKE: Record<string, string> = {
  O: '0',
  o: '0',
  I: '1',
  l: '1',
  S: '5',
  B: '8',
};

// Text recognition reads the Δ of "230Δ/400Y" as an A.
const CONNECTION_ROLES: Record<string, string> = { Y: 'star', Δ: 'delta', D: 'delta', A: 'delta' };

// The last letter is left to the unit in "10l/s", "5Ohm" and "1.15SF".
const DIGITS = "(?:[\\dOoIlSB]|[.,'](?=[\\dOoIlSB]))*(?:\\d|[Oo](?![hH][mM])|S(?!\\.?F))";
const THOUSANDS_AFTER_SPACE = '\\d{1,3}(?: 0\\d\\d)(?: \\d{3})*(?:[.,]\\d+)?(?![\\d/])';
const NUMBER = new RegExp(
  `^([ΔY] ?)?((?:[+-] ?)?(?:${THOUSANDS_AFTER_SPACE}|${DIGITS}))( ?[ΔY](?![a-zA-Z])|D(?=/)|A(?=/\\d+ ?Y))?`,
);
const SEPARATOR = /^(?: ?(\.{2,3}|…|÷) ?|( - |-| to )| ?\/ ?| ?(\()(?=[\d.,]+\)))/;
const SPACED_NUMBER = /^[1-9]\d?(?: [1-9]\d\d)(?: \d{3})*(?:[.,]\d+)?(?![\d/-]| \d)/;
const SPLIT_DECIMAL = /^(-?\d{1,9})(?:[.,] | [.,] ?)(\d{1,3})(?![\d/-]|[.,]\d)/;
const SPLIT_COUNTER = /^(\d{1,9}(?: \d{1,2}){0,8}) (\d{1,3})(?![\d.,/-])/;
const MIN_COUNTER_DIGITS = 5;
const FRACTION = /^(?:\d{1,2}[ -])?([1-9]|1[135])\/(\d\d?)(?![\d/]|[.,]\d)/;
const VULGAR_FRACTION = /^(?:\d{1,2} ?)?[½⅓⅔¼¾⅙⅛⅜⅝⅞]/;
/** Keeps 1/64 exact, and 1/3 short. */
const FRACTION_PRECISION = 6;
const FRACTION_DENOMINATORS = [2, 3, 4, 6, 8, 10, 12, 15, 16, 20, 32, 64];

export const correctDigits = (text: string): string =>
  text.replace(/[OoIlSB]/g, (letter) => DIGIT_BY_LOOKALIKE[letter]);

/** A plate follows its maker's locale, not the phone's, so both separators are tried. */
const listCandidates = (text: string): number[] => {
  const results = [parseDecimal(text, '.'), parseDecimal(text, ',')];
  for (const result of results) {
    if (!result.isValid && result.reason === 'ambiguous') {
      return [result.groupedValue, result.decimalValue];
    }
  }
  return results[0].isValid ? [results[0].value] : [];
};

const matchNumber = (text: string, start: number): PlateNumber | null => {
  const match = NUMBER.exec(text.slice(start));
  if (!match) return null;
  const [matchedText, prefix, numberText, suffix] = match;
  const digitCount = numberText.replace(/\D/g, '').length;
  const letterCount = numberText.replace(/[^a-z]/gi, '').length;
  const candidates = listCandidates(correctDigits(numberText));
  // "B3" and "S1" are designations; "5O" and "l450" are misread numbers.
  const isDesignation = /^[a-z]/i.test(numberText) && digitCount <= letterCount;
  if (isDesignation || digitCount === 0 || digitCount > MAX_READING_DIGITS) return null;
  if (candidates.length === 0) return null;
  const connection = (prefix ?? suffix)?.trim();
  return {
    candidates,
    roles: connection ? [CONNECTION_ROLES[connection]] : [],
    isCorrected: letterCount > 0,
    start,
    end: start + matchedText.length,
  };
};

/** Matches a number, a list ("230/400"), a range ("380-420") or a rating pair ("5(100)"). */
export const matchNumbers = (text: string): NumberMatch | null => {
  let previous = matchNumber(text, 0);
  if (!previous) return null;
  const numbers = [previous];
  let length = previous.end;

  for (;;) {
    const separator = SEPARATOR.exec(text.slice(length));
    const next = separator && matchNumber(text, length + separator[0].length);
    if (!separator || !next) return { numbers, length };
    const [, dots, dash, parenthesis] = separator;
    if (dots ?? dash) {
      // The current range of a voltage range descends: "208-230 V, 27-25 A".
      const isAscending = previous.candidates[0] <= next.candidates[0];
      previous.roles.unshift(...next.roles);
      previous.roles.push(isAscending ? 'min' : 'max');
      next.roles.push(isAscending ? 'max' : 'min');
    }
    numbers.push(next);
    previous = next;
    length = parenthesis ? next.end + 1 : next.end;
  }
};

const createSingleMatch = (candidates: number[], { length }: string): NumberMatch => ({
  numbers: [{ candidates, roles: [], isCorrected: false, start: 0, end: length }],
  length,
});

const findCommonFraction = (text: string): string | undefined => {
  const match = FRACTION.exec(text);
  if (!match) return undefined;
  const [numerator, denominator] = [Number(match[1]), Number(match[2])];
  const isReducible = [2, 3, 5].some(
    (factor) => numerator % factor === 0 && denominator % factor === 0,
  );
  const isCommon =
    numerator < denominator && !isReducible && FRACTION_DENOMINATORS.includes(denominator);
  return isCommon ? match[0] : undefined;
};

/** Matches a common fraction in lowest terms, such as "3/4", "1-1/2" or "1½". */
export const matchFraction = (text: string): NumberMatch | null => {
  const matchedText = VULGAR_FRACTION.exec(text)?.[0] ?? findCommonFraction(text);
  if (matchedText === undefined) return null;
  const candidates = listCandidates(matchedText).map((value) =>
    Number(value.toPrecision(FRACTION_PRECISION)),
  );
  return createSingleMatch(candidates, matchedText);
};

/** Matches "1 450", which is either one number or the number `[1, 450].at(partIndex)`. */
export const matchSpacedNumber = (text: string, partIndex: 0 | -1): NumberMatch | null => {
  const matchedText = SPACED_NUMBER.exec(text)?.[0];
  if (!matchedText) return null;
  const partText = matchedText.split(' ').at(partIndex) ?? '';
  return createSingleMatch(
    [...listCandidates(matchedText), ...listCandidates(partText)],
    matchedText,
  );
};

/** Matches "7, 5", which is either 7.5 or the number `[7, 5].at(partIndex)`. */
export const matchSplitDecimal = (text: string, partIndex: 0 | -1): NumberMatch | null => {
  const match = SPLIT_DECIMAL.exec(text);
  if (!match) return null;
  const parts = match.slice(1);
  return createSingleMatch([Number(parts.join('.')), Number(parts.at(partIndex))], match[0]);
};

/** Matches the drums of a counter, "0 4 5 1 2 6" or "04512 6", whose last group may be decimals. */
export const matchSplitCounter = (text: string): NumberMatch | null => {
  const match = SPLIT_COUNTER.exec(text);
  if (!match) return null;
  const parts = [match[1].replace(/ /g, ''), match[2]];
  const { length } = parts.join('');
  if (length < MIN_COUNTER_DIGITS || length > MAX_READING_DIGITS) return null;
  return createSingleMatch([Number(parts.join('')), Number(parts.join('.'))], match[0]);
};
