import { formatSignificant } from '@/domain/numbers/format';
import type { DecimalSeparator } from '@/domain/preferences';

import type { CategoryUnit } from './categories';
import { TEMPERATURE } from './tables/energy';
import type { Unit } from './unit';

const SIGNIFICANT_DIGITS = 6;

/** Bounds the relative floating-point error of a conversion. */
const RELATIVE_ERROR = 1e-14;

export const convertValue = (value: number, source: Unit, target: Unit): number => {
  if (source === target) return value;
  const result = (value + source.offset) * (source.siFactor / target.siFactor) - target.offset;
  // Without this, cancellation turns 32 °F into 5.7e-14 °C.
  return Math.abs(result) < RELATIVE_ERROR * target.offset ? 0 : result;
};

export const getAbsoluteZero = (unit: Unit): number => -unit.offset;

export const isBelowAbsoluteZero = (value: number, { category, unit }: CategoryUnit): boolean =>
  category === TEMPERATURE && value < getAbsoluteZero(unit) * (1 + RELATIVE_ERROR);

/** Rounds a decimal tie away from zero, so 1519.875 kPa and 1.519875 MPa end in the same digit. */
export const formatConversion = (
  value: number,
  separator: DecimalSeparator,
  options: { plain?: boolean } = {},
): string =>
  formatSignificant(value * (1 + RELATIVE_ERROR), SIGNIFICANT_DIGITS, separator, options);
