import { findItemAbove, getLineRegion, groupRows, type RecognizedLine } from '../recognizedText';
import { getBoundingRegion, type Region } from '../region';
import type { QuantitySuggestion, Suggestion, SuggestionWarning } from '../suggestion';
import { type Binding, type Bindings, bindNumbers } from './bind';
import { isBareTextLabel, type Token, tokenizeLine, type TokenOf } from './tokenize';
import { type PlateUnit, UNNAMED_QUANTITY } from './units';

const UNNAMED_TEXT = 'Text';

/** Puts a label that has a cell of its own before its value, from the left or from above. */
const joinTextLabels = (rows: readonly RecognizedLine[][]): RecognizedLine[][] => {
  const labelsAbove = new Set<{ line: RecognizedLine; region: Region }>();
  return rows.map((lines) =>
    lines.flatMap((line, index) => {
      const [left, right] = [lines[index - 1], lines[index + 1]];
      const region = getLineRegion(line);
      if (isBareTextLabel(line)) {
        if (!right || isBareTextLabel(right)) labelsAbove.add({ line, region });
        return [];
      }
      if (left && isBareTextLabel(left)) return [[...left, ...line]];
      const labelAbove = findItemAbove([...labelsAbove], region);
      if (!labelAbove) return [line];
      labelsAbove.delete(labelAbove);
      return [[...labelAbove.line, ...line]];
    }),
  );
};

const getQuantityName = (unit: PlateUnit | undefined, { qualifier }: Binding): string => {
  if (!qualifier) return unit?.name ?? UNNAMED_QUANTITY;
  if (qualifier.unitNames || !unit) return qualifier.name;
  return `${qualifier.name} ${unit.name.toLowerCase()}`;
};

const createQuantities = (token: TokenOf<'number'>, binding: Binding): QuantitySuggestion[] =>
  token.numbers.map((number, index) => {
    const { units = [], qualifier, suffixRegion } = binding;
    const isUnitPerNumber = units.length === token.numbers.length;
    const unit: PlateUnit | undefined = units[isUnitPerNumber ? index : 0];
    const sourceText = token.text.slice(number.start, number.end);
    // NEMA plates give the power factor in percent, without the sign.
    const isImpliedPercent =
      unit?.name === 'Power factor' && unit.symbol === '' && Math.min(...number.candidates) > 1;
    const isUncertain =
      binding.isUncertain ||
      isImpliedPercent ||
      (units.length > 1 && !isUnitPerNumber) ||
      sourceText.startsWith('- ');
    const uncertainty: SuggestionWarning | null = isUncertain ? 'uncertain' : null;
    const hasSuffix = suffixRegion && index === token.numbers.length - 1;
    return {
      kind: 'quantity',
      name: [getQuantityName(unit, binding), ...number.roles].join(' '),
      candidates: number.candidates,
      unit: isImpliedPercent ? '%' : (unit?.symbol ?? qualifier?.defaultSymbol ?? ''),
      sourceText,
      region: hasSuffix ? getBoundingRegion([number.region, suffixRegion]) : number.region,
      warning: number.isCorrected ? 'corrected' : uncertainty,
    };
  });

/** Without a unit, "10-04", "B52" and the 4 of "160MLA 4" are designations, not quantities. */
const isDesignation = (token: TokenOf<'number'>, previous: Token | undefined): boolean =>
  token.numbers.length > 1 ||
  /^[a-z]|[IlSB]/i.test(token.text) ||
  (previous?.type === 'word' && !previous.isRedundant && /^\d\d?$/.test(token.text));

/** Offers a sequence of tokens that belong to no field as plain text. */
const createUnnamedText = (tokens: readonly Token[]): Suggestion[] => {
  const hasContent = tokens.some(
    (token) =>
      token.type === 'number' ||
      (token.type === 'word' && !token.isRedundant && /\d|\w.*\w/.test(token.text)),
  );
  if (!hasContent) return [];
  const text = tokens.map((token) => token.text).join(' ');
  const region = getBoundingRegion(tokens.map((token) => token.region));
  return [{ kind: 'text', name: UNNAMED_TEXT, text, region, warning: null }];
};

const createLineSuggestions = (tokens: readonly Token[], bindings: Bindings): Suggestion[] => {
  const suggestions: Suggestion[] = [];
  const unusedTokens: Token[] = [];
  for (const token of tokens) {
    if (token.type === 'field') {
      suggestions.push(...createUnnamedText(unusedTokens.splice(0)), token.suggestion);
    } else if (
      token.type === 'number' &&
      (bindings.has(token) || !isDesignation(token, unusedTokens.at(-1)))
    ) {
      const quantities = createQuantities(token, bindings.get(token) ?? {});
      suggestions.push(...createUnnamedText(unusedTokens.splice(0)), ...quantities);
    } else if (!bindings.has(token)) {
      unusedTokens.push(token);
    }
  }
  return [...suggestions, ...createUnnamedText(unusedTokens)];
};

export interface PlateContent {
  /** In reading order, with unlabelled text last. */
  suggestions: Suggestion[];
  /** Units that belong to no recognised number, such as the "kWh" beside a display. */
  unusedUnits: { symbol: string; region: Region }[];
}

/** Extracts the quantities and labelled text of a nameplate or a meter's face. */
export const extractPlateContent = (lines: readonly RecognizedLine[]): PlateContent => {
  const rows = joinTextLabels(groupRows(lines)).map((row) => row.map(tokenizeLine));
  const bindings = bindNumbers(rows);
  const suggestions = rows.flat().flatMap((tokens) => createLineSuggestions(tokens, bindings));
  return {
    suggestions: [
      ...suggestions.filter(({ name }) => name !== UNNAMED_TEXT),
      ...suggestions.filter(({ name }) => name === UNNAMED_TEXT),
    ],
    unusedUnits: rows
      .flat(2)
      .flatMap((token) =>
        token.type === 'unit' && !bindings.has(token)
          ? [{ symbol: token.units[0].symbol, region: token.region }]
          : [],
      ),
  };
};
