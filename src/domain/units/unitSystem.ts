import type { UnitSystem } from '@/domain/preferences';

import { FAHRENHEIT_DEGREE_K, FOOT_CANDLE_LX, FOOT_M, INCH_M, MERCURY_PA_PER_M } from './constants';

interface Quantity {
  value: number;
  unit: string;
}

/** imperial = metric / `size` + `offset` */
interface ImperialUnit {
  unit: string;
  size: number;
  offset?: number;
}

const IMPERIAL_UNITS = new Map<string, ImperialUnit>([
  ['lx', { unit: 'fc', size: FOOT_CANDLE_LX }],
  ['m', { unit: 'ft', size: FOOT_M }],
  ['mm', { unit: 'in', size: INCH_M * 1000 }],
  ['hPa', { unit: 'inHg', size: (MERCURY_PA_PER_M * INCH_M) / 100 }],
  ['°C', { unit: '°F', size: FAHRENHEIT_DEGREE_K, offset: 32 }],
  ['mm/s', { unit: 'in/s', size: INCH_M * 1000 }],
  ['mm/m', { unit: 'in/ft', size: 1000 / 12 }],
]);

const findImperialUnit = (metricUnit: string, unitSystem: UnitSystem): ImperialUnit | undefined =>
  unitSystem === 'imperial' ? IMPERIAL_UNITS.get(metricUnit) : undefined;

/** Converts a stored value for display. A unit with no imperial counterpart is unchanged. */
export const convertToUnitSystem = (
  value: number,
  metricUnit: string,
  unitSystem: UnitSystem,
): Quantity => {
  const imperial = findImperialUnit(metricUnit, unitSystem);
  if (!imperial) return { value, unit: metricUnit };
  return { value: value / imperial.size + (imperial.offset ?? 0), unit: imperial.unit };
};

/** Converts a value entered in `unitSystem` to `metricUnit`. */
export const convertFromUnitSystem = (
  value: number,
  metricUnit: string,
  unitSystem: UnitSystem,
): Quantity => {
  const imperial = findImperialUnit(metricUnit, unitSystem);
  if (!imperial) return { value, unit: metricUnit };
  return { value: (value - (imperial.offset ?? 0)) * imperial.size, unit: metricUnit };
};

export const getDisplayUnit = (metricUnit: string, unitSystem: UnitSystem): string =>
  findImperialUnit(metricUnit, unitSystem)?.unit ?? metricUnit;
