import type { Measurement } from './measurement';

export type Quantities = Record<string, [value: number | null | undefined, unit: string]>;

/** Splits named `[value, unit]` pairs into `values` and `units`, leaving out missing values. */
export const splitQuantities = (quantities: Quantities): Pick<Measurement, 'values' | 'units'> => {
  const values: Measurement['values'] = {};
  const units: Measurement['units'] = {};
  for (const [name, [value, unit]] of Object.entries(quantities)) {
    if (value === null || value === undefined) continue;
    values[name] = value;
    units[name] = unit;
  }
  return { values, units };
};
