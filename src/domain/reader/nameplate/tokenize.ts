import { getLineText, getSpanRegion, type RecognizedLine } from '../recognizedText';
import type { Region } from '../region';
import type { Suggestion } from '../suggestion';
import {
  CODES,
  INGRESS_PROTECTION_NAME,
  type Qualifier,
  QUALIFIERS,
  REDUNDANT_LABEL,
  TEXT_LABELS,
  type TextLabel,
} from './labels';
import { matchNumberBesideUnit } from './numberBesideUnit';
import { correctDigits, matchNumbers, type PlateNumber } from './numbers';
import { matchUnit, matchUnitAfter, type PlateUnit } from './units';

type TokenContent =
  | { type: 'number'; numbers: (PlateNumber & { region: Region })[] }
  | { type: 'unit'; units: PlateUnit[]; isAttached: boolean }
  | { type: 'qualifier'; qualifier: Qualifier }
  | { type: 'field'; suggestion: Suggestion }
  | { type: 'word'; isRedundant: boolean };

export type Token = TokenContent & { text: string; region: Region };

export type TokenOf<Type extends Token['type']> = Extract<Token, { type: Type }>;

interface Cursor {
  /** The text that is left on the line. */
  text: string;
  tokens: readonly Token[];
  /** The region of characters [start, end) of `text`. */
  getRegion(start: number, end: number): Region;
  isAfterSpace: boolean;
}

type Matcher = (cursor: Cursor) => (TokenContent & { length: number }) | null;

const PUNCTUATION = /^(?:[ :=;,|()[\]<>≤≥±~*]|\.(?!\d)|\/(?!min))+/;
const LABEL_SEPARATOR = /^[ :.#=-]*/;
const WORD = /^\S[^ :=]*/;
const PHASE_COUNT = /^([13])(?: ?[~Øøφ]|-ph(?:ase)?\b| ?[x×](?= ?\d{2,3}(?:[.,]\d)? ?[/V]))/i;
/** These are also words or formula symbols, so they count as units only after a number. */
const SUFFIX_ONLY_UNIT = /^(?:in|IN|PS|[thgKLlC"])$/;

/** Replaces typographic variants one for one, so that offsets stay valid. */
const normalizeText = (text: string): string =>
  text
    .replace(/[−–—‐]/g, '-')
    .replace(/[∆△]/g, 'Δ')
    .replace(/’/g, "'")
    .replace(/(\d)·(?=\d)/g, '$1.')
    .replace(/\s/g, ' ');

const findPattern = <Entry extends { pattern: RegExp }>(
  entries: readonly Entry[],
  text: string,
): { entry: Entry; length: number } | null => {
  const entry = entries.find(({ pattern }) => pattern.test(text));
  const match = entry?.pattern.exec(text);
  return entry && match ? { entry, length: match[0].length } : null;
};

const startsField = (text: string): boolean => {
  const number = matchNumbers(text);
  const unit = matchUnit(text);
  return Boolean(
    findPattern([...TEXT_LABELS, ...CODES], text) ??
    (number && matchUnitAfter(text, number.length)) ??
    (unit && unit.length > 1 && matchNumbers(text.slice(unit.length).trimStart())) ??
    PHASE_COUNT.exec(text),
  );
};

const matchLabelValue = ({ valuePattern }: TextLabel, text: string): string => {
  if (valuePattern) return valuePattern.exec(text)?.[0] ?? '';
  const nextField = [...text.matchAll(/ /g)].find(({ index }) =>
    startsField(text.slice(index + 1)),
  );
  return text.slice(0, nextField?.index).replace(/[,;]$/, '');
};

const matchLabelledText: Matcher = ({ text, getRegion }) => {
  const label = findPattern(TEXT_LABELS, text);
  if (!label) return null;
  const start = text.length - text.slice(label.length).replace(LABEL_SEPARATOR, '').length;
  const value = matchLabelValue(label.entry, text.slice(start));
  if (value === '') return null;
  const length = start + value.length;
  const region = getRegion(start, length);
  const { name } = label.entry;
  return {
    type: 'field',
    length,
    suggestion: { kind: 'text', name, text: value, region, warning: null },
  };
};

const matchCode: Matcher = ({ text, getRegion }) => {
  const code = findPattern(CODES, text);
  if (!code) return null;
  const { entry, length } = code;
  const sourceText = text.slice(0, length);
  const codeText =
    entry.name === INGRESS_PROTECTION_NAME ? `IP${correctDigits(sourceText.slice(2))}` : sourceText;
  const warning = codeText === sourceText ? null : 'corrected';
  const region = getRegion(0, length);
  return {
    type: 'field',
    length,
    suggestion: { kind: 'text', name: entry.name, text: codeText, region, warning },
  };
};

const matchPhaseCount: Matcher = ({ text, getRegion }) => {
  const match = PHASE_COUNT.exec(text);
  if (!match) return null;
  const [sourceText, count] = match;
  const suggestion: Suggestion = {
    kind: 'quantity',
    name: 'Phases',
    candidates: [Number(count)],
    unit: '',
    sourceText,
    region: getRegion(0, sourceText.length),
    warning: null,
  };
  return { type: 'field', length: sourceText.length, suggestion };
};

const matchQualifier: Matcher = ({ text }) => {
  const match = findPattern(QUALIFIERS, text);
  return match && { type: 'qualifier', qualifier: match.entry, length: match.length };
};

const matchUnitToken: Matcher = ({ text, tokens, isAfterSpace }) => {
  const match = matchUnit(text);
  if (!match) return null;
  const isAfterNumber = tokens.at(-1)?.type === 'number';
  const unitText = text.slice(0, match.length);
  // "In" is the rated current, not inches.
  if (unitText === 'In' || (!isAfterNumber && SUFFIX_ONLY_UNIT.test(unitText))) return null;
  return { type: 'unit', ...match, isAttached: isAfterNumber && !isAfterSpace };
};

/** The unit that was just read, unless it follows a number of its own. */
const getHeadingUnit = (tokens: readonly Token[]): PlateUnit | undefined => {
  const previous = tokens.at(-1);
  const isAfterNumber = tokens.at(-2)?.type === 'number' && tokens.at(-3)?.type !== 'unit';
  return previous?.type === 'unit' && !isAfterNumber ? previous.units[0] : undefined;
};

const matchNumberToken: Matcher = (cursor) => {
  const match =
    matchNumberBesideUnit(cursor.text, getHeadingUnit(cursor.tokens)) ?? matchNumbers(cursor.text);
  if (!match) return null;
  const remainingText = cursor.text.slice(match.length);
  // "215T" and "132M-4" are designations.
  if (/^[-/]?[a-z]/i.test(remainingText) && !matchUnit(remainingText)) return null;
  const numbers = match.numbers.map((number) => ({
    ...number,
    region: cursor.getRegion(number.start, number.end),
  }));
  return { type: 'number', numbers, length: match.length };
};

const MATCHERS: Matcher[] = [
  matchLabelledText,
  matchCode,
  matchPhaseCount,
  matchQualifier,
  matchUnitToken,
  matchNumberToken,
];

const matchToken = (cursor: Cursor): TokenContent & { length: number } => {
  for (const matcher of MATCHERS) {
    const match = matcher(cursor);
    if (match) return match;
  }
  const redundantLabel = REDUNDANT_LABEL.exec(cursor.text);
  const { length } = (redundantLabel ?? WORD.exec(cursor.text) ?? [cursor.text])[0];
  return { type: 'word', isRedundant: redundantLabel !== null, length };
};

/** A dash is a minus sign only where it cannot join two fields, as in "230V-50Hz". */
const isSeparatorDash = (text: string, offset: number, previous: Token | undefined): boolean => {
  if (text[offset] !== '-' || !previous) return false;
  const isAttachedToPrevious = !/[ :=(/]/.test(text[offset - 1]) && previous.type !== 'qualifier';
  return isAttachedToPrevious || text[offset + 1] === ' ';
};

/** Whether the line holds only a label, such as "Serial No.", whose value is in another cell. */
export const isBareTextLabel = (line: RecognizedLine): boolean => {
  const text = getLineText(line);
  const label = findPattern(TEXT_LABELS, text);
  return label !== null && text.slice(label.length).replace(LABEL_SEPARATOR, '') === '';
};

export const tokenizeLine = (line: RecognizedLine): Token[] => {
  const lineText = normalizeText(getLineText(line));
  const tokens: Token[] = [];
  let offset = 0;
  while (offset < lineText.length) {
    const text = lineText.slice(offset);
    const punctuationLength = PUNCTUATION.exec(text)?.[0].length;
    if (punctuationLength || isSeparatorDash(lineText, offset, tokens.at(-1))) {
      offset += punctuationLength ?? 1;
      continue;
    }
    const tokenOffset = offset;
    const getRegion = (start: number, end: number): Region =>
      getSpanRegion(line, tokenOffset + start, tokenOffset + end);
    const isAfterSpace = lineText[offset - 1] === ' ';
    const { length, ...content } = matchToken({ text, tokens, getRegion, isAfterSpace });
    tokens.push({ ...content, text: text.slice(0, length), region: getRegion(0, length) });
    offset += length;
  }
  return tokens;
};
