import { z } from 'zod';

import type { UnitSystem } from '@/domain/preferences';

import { ENERGY, ILLUMINANCE, POWER, TEMPERATURE, TEMPERATURE_DIFFERENCE } from './tables/energy';
import { ANGLE, AREA, LENGTH, VOLUME } from './tables/geometry';
import { FLOW, FORCE, MASS, PRESSURE, SPEED, TORQUE } from './tables/mechanics';
import type { Unit, UnitCategory } from './unit';

export const UNIT_CATEGORIES: UnitCategory[] = [
  LENGTH,
  AREA,
  VOLUME,
  MASS,
  FORCE,
  PRESSURE,
  ENERGY,
  POWER,
  TEMPERATURE,
  TEMPERATURE_DIFFERENCE,
  FLOW,
  SPEED,
  TORQUE,
  ILLUMINANCE,
  ANGLE,
];

export const converterSelectionSchema = z.object({
  categoryId: z.string(),
  unitSymbol: z.string(),
});

type ConverterSelection = z.infer<typeof converterSelectionSchema>;

export interface CategoryUnit {
  category: UnitCategory;
  unit: Unit;
}

/** Looks up a selection. A missing or unknown part takes its default. */
export const resolveSelection = (
  selection: Partial<ConverterSelection> | null,
  unitSystem: UnitSystem,
): CategoryUnit => {
  const category = UNIT_CATEGORIES.find(({ id }) => id === selection?.categoryId) ?? LENGTH;
  const findUnit = (unitSymbol?: string) =>
    category.units.find(({ symbol }) => symbol === unitSymbol);
  const unit =
    findUnit(selection?.unitSymbol) ??
    findUnit(category.defaultSymbols[unitSystem]) ??
    category.units[0];
  return { category, unit };
};
