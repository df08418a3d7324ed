export interface Unit {
  /** Unique within its category. */
  symbol: string;
  name: string;
  /** SI value = (value + `offset`) × `siFactor` */
  siFactor: number;
  /** Nonzero only for a temperature scale whose zero is not absolute zero. */
  offset: number;
}

export interface UnitCategory {
  id: string;
  title: string;
  /** Common units first. */
  units: Unit[];
  /** The symbols selected when the category is opened. */
  defaultSymbols: { metric: string; imperial: string };
}

type UnitRow = [symbol: string, name: string, siFactor: number, offset?: number];

export const defineUnits = (rows: UnitRow[]): Unit[] =>
  rows.map(([symbol, name, siFactor, offset = 0]) => ({ symbol, name, siFactor, offset }));
