import { findItemAbove } from '../recognizedText';
import { getRight, type Region } from '../region';
import type { Qualifier } from './labels';
import type { Token, TokenOf } from './tokenize';
import type { PlateUnit } from './units';

/** What the labels around a number token say about it. */
export interface Binding {
  units?: PlateUnit[];
  /** The region of a unit that directly follows the number. */
  suffixRegion?: Region;
  qualifier?: Qualifier;
  isUncertain?: boolean;
}

/** Has an entry for every number that is bound, and for every label that was used. */
export type Bindings = Map<Token, Binding>;

type NumberOrUnit = TokenOf<'number' | 'unit'>;

interface ColumnCell {
  region: Region;
  heading: TokenOf<'unit' | 'qualifier'>;
}

const bindLabel = (bindings: Bindings, number: Token, label: Token, extra: Binding = {}): void => {
  const binding = { ...bindings.get(number), ...extra };
  if (label.type === 'unit') binding.units = label.units;
  if (label.type === 'qualifier') binding.qualifier = label.qualifier;
  bindings.set(number, binding).set(label, {});
};

/** Splits the unbound tokens into runs in which numbers and units alternate. */
const listRuns = (tokens: readonly Token[], bindings: Bindings): NumberOrUnit[][] => {
  const runs: NumberOrUnit[][] = [[]];
  for (const token of tokens) {
    const run = runs[runs.length - 1];
    if (bindings.has(token) || (token.type !== 'number' && token.type !== 'unit')) runs.push([]);
    else if (run.at(-1)?.type === token.type) runs.push([token]);
    else run.push(token);
  }
  return runs.filter((run) => run.length > 1);
};

/** Binds a run of even length: "400 V 50 Hz" or "V 400 Hz 50". */
const bindPairs = (run: readonly NumberOrUnit[], bindings: Bindings, isOneLine: boolean): void => {
  for (let index = 0; index < run.length; index += 2) {
    const [first, second] = [run[index], run[index + 1]];
    if (first.type === 'unit') bindLabel(bindings, second, first);
    else bindLabel(bindings, first, second, isOneLine ? { suffixRegion: second.region } : {});
  }
};

/** Binds a run that lacks a number or a unit: each number takes the nearer unit. */
const bindNearestUnits = (run: readonly NumberOrUnit[], bindings: Bindings): void => {
  const pairs = run
    .slice(1)
    .map((right, index) => ({ left: run[index], right }))
    .map((pair) => ({ ...pair, gap: pair.right.region.x - getRight(pair.left.region) }))
    .sort((first, second) => first.gap - second.gap);
  for (const { left, right } of pairs) {
    if (bindings.has(left) || bindings.has(right)) continue;
    const [number, unit] = left.type === 'number' ? [left, right] : [right, left];
    bindLabel(bindings, number, unit, { isUncertain: true });
  }
};

/** Whether a heading and a unit can describe one number, as in "FLA 12.5 A" or "PF 82%". */
const isSameQuantity = (heading: PlateUnit, unit: PlateUnit): boolean =>
  heading.name === unit.name ||
  (heading.symbol === '' ? unit.symbol === '%' : heading.symbol === unit.symbol);

/** The units of a number between two of them. In "HP 7.5/5.6 kW", each has one number. */
const combineUnits = (
  heading: PlateUnit,
  unit: PlateUnit,
  { numbers }: TokenOf<'number'>,
): PlateUnit[] =>
  numbers.length === 2 && heading.name === 'Power' && heading.symbol !== unit.symbol
    ? [heading, unit]
    : [{ name: heading.name, symbol: unit.symbol }];

const bindAttachedAndRepeatedUnits = (tokens: readonly Token[], bindings: Bindings): void => {
  tokens.forEach((number, index) => {
    const [heading, unit] = [tokens[index - 1], tokens[index + 1]];
    if (number.type !== 'number' || unit?.type !== 'unit') return;
    const hasHeading =
      heading?.type === 'unit' &&
      !bindings.has(heading) &&
      tokens[index - 2]?.type !== 'number' &&
      isSameQuantity(heading.units[0], unit.units[0]);
    // In "kW 7.5 HP 10", the second unit heads the next number.
    const headsNextNumber =
      tokens[index + 2]?.type === 'number' && tokens[index + 3]?.type !== 'unit';
    const repeatsUnit = hasHeading && heading.units[0].symbol === unit.units[0].symbol;
    const isRepeated =
      hasHeading && !headsNextNumber && (repeatsUnit || tokens[index + 2]?.type !== 'number');
    if (!unit.isAttached && !isRepeated) return;
    const units = hasHeading ? combineUnits(heading.units[0], unit.units[0], number) : unit.units;
    bindings.set(number, { units, suffixRegion: unit.region }).set(unit, {});
    if (hasHeading) bindings.set(heading, {});
  });
};

const bindRuns = (tokens: readonly Token[], bindings: Bindings, isOneLine: boolean): void => {
  for (const run of listRuns(tokens, bindings)) {
    // In "EFF 91.7 RPM 1770", the first number belongs to the qualifier.
    const isAfterQualifier = tokens[tokens.indexOf(run[0]) - 1]?.type === 'qualifier';
    if (run.length % 2 === 0) bindPairs(run, bindings, isOneLine);
    else if (run[0].type === 'number' && isAfterQualifier)
      bindPairs(run.slice(1), bindings, isOneLine);
    else if (!isOneLine) bindNearestUnits(run, bindings);
  }
};

const acceptsUnits = ({ unitNames }: Qualifier, units: PlateUnit[] | undefined): boolean =>
  !unitNames || !units || unitNames.includes(units[0].name);

const bindQualifiers = (tokens: readonly Token[], bindings: Bindings): void => {
  const significantTokens = tokens.filter((token) => token.type !== 'unit');
  significantTokens.forEach((token, index) => {
    if (token.type !== 'qualifier') return;
    const [previous, next] = [significantTokens[index - 1], significantTokens[index + 1]];
    // A qualifier can follow a number that has a unit: "40°C AMB".
    const number = [next, bindings.get(previous)?.units && previous].find(
      (candidate) =>
        candidate?.type === 'number' &&
        !bindings.get(candidate)?.qualifier &&
        acceptsUnits(token.qualifier, bindings.get(candidate)?.units),
    );
    if (number) bindLabel(bindings, number, token);
  });
};

/** Binds a row's numbers to the headings above, and returns the cells that it adds to columns. */
const bindColumns = (
  tokens: readonly Token[],
  cellsAbove: readonly ColumnCell[],
  bindings: Bindings,
): ColumnCell[] =>
  tokens.flatMap((token): ColumnCell[] => {
    const { region } = token;
    if (token.type === 'unit' || token.type === 'qualifier') {
      return bindings.has(token) ? [] : [{ region, heading: token }];
    }
    const heading = token.type === 'number' && findItemAbove(cellsAbove, region)?.heading;
    if (!heading) return [];
    // Text recognition reads the Δ of "400 Δ" as an A.
    const isMisreadDelta =
      heading.type === 'unit' &&
      heading.units[0].name === 'Voltage' &&
      bindings.get(token)?.units?.[0].symbol === 'A';
    if (bindings.has(token) && !isMisreadDelta) return [];
    bindLabel(bindings, token, heading, { isUncertain: isMisreadDelta });
    return [{ region, heading }];
  });

/**
 * Finds each number's unit and qualifier: first on its own line, then in the other cells of its
 * row, then in the heading of its column. `rows` holds the tokens of each line of each row.
 */
export const bindNumbers = (rows: readonly Token[][][]): Bindings => {
  const bindings: Bindings = new Map();
  const columnCells: ColumnCell[] = [];
  for (const lines of rows) {
    for (const tokens of lines) {
      bindAttachedAndRepeatedUnits(tokens, bindings);
      bindRuns(tokens, bindings, true);
    }
    const rowTokens = lines.flat();
    bindRuns(rowTokens, bindings, false);
    bindQualifiers(rowTokens, bindings);
    columnCells.push(...bindColumns(rowTokens, columnCells, bindings));
  }
  return bindings;
};
