import {
  matchFraction,
  matchSpacedNumber,
  matchSplitCounter,
  matchSplitDecimal,
  type NumberMatch,
} from './numbers';
import { matchUnitAfter, type PlateUnit } from './units';

const FRACTION_SYMBOLS = ['hp', 'in'];
const COUNTER_UNIT_NAMES = ['Energy', 'Volume', 'Time'];

/**
 * Matches the forms that are one number or several, depending on the unit before (`heading`) or
 * after them: "3/4 HP", "1 450 rpm", "7, 5 kW" and "0 4 5 1 2 kWh".
 */
export const matchNumberBesideUnit = (
  text: string,
  heading: PlateUnit | undefined,
): NumberMatch | null => {
  const getSuffix = (match: NumberMatch | null): PlateUnit | undefined =>
    match ? matchUnitAfter(text, match.length) : undefined;

  const fraction = matchFraction(text);
  const fractionUnits = [heading, getSuffix(fraction)];
  if (fraction && fractionUnits.some((unit) => unit && FRACTION_SYMBOLS.includes(unit.symbol))) {
    return fraction;
  }

  const counter = matchSplitCounter(text);
  if (COUNTER_UNIT_NAMES.includes(getSuffix(counter)?.name ?? '')) return counter;

  // In "Hz 50 400 V", each of the two numbers has a unit of its own.
  const partIndex = heading ? 0 : -1;
  const split = matchSplitDecimal(text, partIndex) ?? matchSpacedNumber(text, partIndex);
  return Boolean(heading) === Boolean(getSuffix(split)) ? null : split;
};
