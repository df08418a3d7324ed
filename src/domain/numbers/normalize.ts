import { SUPERSCRIPT_DIGITS } from './format';

/** Zero-width characters, directional marks and the byte order mark, which pasted text carries. */
const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** The code point of the digit zero in Arabic, Persian, Devanagari, Bengali and full-width text. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];

const ASCII_REPLACEMENTS: [RegExp, string][] = [
  [/[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g, ' '],
  [/[\u2010-\u2014\u2212\ufe63\uff0d⁻]/g, '-'],
  [/[\uff0b⁺]/g, '+'],
  [/[\u2018\u2019\u02bc\u00b4`\u066c]/g, "'"],
  [/[\u2044\u2215\uff0f]/g, '/'],
  [/[\uff0e\u066b]/g, '.'],
  [/\uff0c/g, ','],
];

const VULGAR_FRACTIONS: Record<string, string> = {
  '½': '1/2',
  '⅓': '1/3',
  '⅔': '2/3',
  '¼': '1/4',
  '¾': '3/4',
  '⅕': '1/5',
  '⅖': '2/5',
  '⅗': '3/5',
  '⅘': '4/5',
  '⅙': '1/6',
  '⅚': '5/6',
  '⅛': '1/8',
  '⅜': '3/8',
  '⅝': '5/8',
  '⅞': '7/8',
};

const convertCharacter = (character: string): string => {
  // The leading space keeps "1½" from becoming "11/2".
  if (character in VULGAR_FRACTIONS) return ` ${VULGAR_FRACTIONS[character]} `;
  if (SUPERSCRIPT_DIGITS.includes(character)) return String(SUPERSCRIPT_DIGITS.indexOf(character));
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
};

/**
 * Rewrites typographic and non-Latin notation as ASCII, with a power of ten as an "e" exponent.
 * Unicode NFKC is not used because it changes values: it maps "10³" to "103".
 */
export const normalizeNumberText = (text: string): string => {
  const markedText = text.replace(INVISIBLE_CHARACTERS, '').replace(/[⁺⁻⁰¹²³⁴⁵⁶⁷⁸⁹]+/g, '^$&');
  return ASCII_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    markedText,
  )
    .replace(/[^ -~]/g, convertCharacter)
    .trim()
    .replace(/ ?[x×*·⋅] ?10\^/i, 'e')
    .replace(/^([+-]?)10\^/, (_, sign: string) => `${sign}1e`);
};
