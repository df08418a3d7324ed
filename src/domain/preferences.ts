export type UnitSystem = 'metric' | 'imperial';
export type DecimalSeparator = '.' | ',';
export type CsvSeparator = ',' | ';';

/** What decides how a stored value is shown. */
export interface DisplayPreferences {
  unitSystem: UnitSystem;
  decimalSeparator: DecimalSeparator;
}
