import { lightFormat } from 'date-fns';
import { unparse } from 'papaparse';

import { getFileName } from '@/domain/fileNames';
import { getToolUnitSystem } from '@/domain/jobs/trend';
import type { LogEntry } from '@/domain/measurements/logEntry';
import type { Measurement } from '@/domain/measurements/measurement';
import { formatSignificant } from '@/domain/numbers/format';
import type { CsvSeparator, UnitSystem } from '@/domain/preferences';
import { convertToUnitSystem } from '@/domain/units/unitSystem';

export interface CsvOptions {
  separator: CsvSeparator;
  unitSystem: UnitSystem;
  hasExtraColumns: boolean;
}

const COLUMNS = ['id', 'tool', 'takenAt', 'value name', 'value', 'unit', 'note', 'calibrated'];
const EXTRA_COLUMNS = ['flags', 'local time', 'device model', 'photo', 'job', 'point'];

const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

/** All that a spreadsheet keeps, and short of the rounding noise of a double. */
const SIGNIFICANT_DIGITS = 15;

const FORMULA_START = /^[=+\-@\t\r]/;

// Papa Parse's escapeFormulae cannot tell the number "-22,5" from text.
const escapeFormula = (text: string): string => (FORMULA_START.test(text) ? `'${text}` : text);

const formatLines = (rows: string[][], separator: CsvSeparator): string =>
  rows.length === 0 ? '' : unparse(rows, { delimiter: separator, newline: LINE_END }) + LINE_END;

/** One [value name, value, unit] for each value and each text field. */
const listValueCells = (measurement: Measurement, options: CsvOptions): string[][] => {
  const unitSystem = getToolUnitSystem(measurement.tool, options.unitSystem);
  const decimalSeparator = options.separator === ';' ? ',' : '.';

  const numberCells = Object.entries(measurement.values).map(([name, storedValue]) => {
    const { value, unit } = convertToUnitSystem(storedValue, measurement.units[name], unitSystem);
    const text = formatSignificant(value, SIGNIFICANT_DIGITS, decimalSeparator, { plain: true });
    return [escapeFormula(name), text, escapeFormula(unit)];
  });
  const textCells = Object.entries(measurement.textFields).map(([name, text]) =>
    [name, text, ''].map(escapeFormula),
  );
  return [...numberCells, ...textCells];
};

const listExtraCells = ({ measurement, jobName, pointName }: LogEntry): string[] => [
  measurement.flags.join(' '),
  lightFormat(new Date(measurement.takenAt), 'yyyy-MM-dd HH:mm:ss'),
  measurement.deviceModel,
  getFileName(measurement.photoPath ?? ''),
  jobName ?? '',
  pointName ?? '',
];

const listEntryRows = (entry: LogEntry, options: CsvOptions): string[][] => {
  const { id, tool, takenAt, note, calibrated } = entry.measurement;
  const leadingCells = [escapeFormula(id), tool, takenAt];
  const trailingCells = [
    note,
    calibrated ? '1' : '0',
    ...(options.hasExtraColumns ? listExtraCells(entry) : []),
  ].map(escapeFormula);
  return listValueCells(entry.measurement, options).map((cells) =>
    leadingCells.concat(cells, trailingCells),
  );
};

export const formatCsvHeader = ({ separator, hasExtraColumns }: CsvOptions): string =>
  BYTE_ORDER_MARK +
  formatLines([hasExtraColumns ? [...COLUMNS, ...EXTRA_COLUMNS] : COLUMNS], separator);

/** Whole lines, so the results of successive calls can be concatenated. */
export const formatCsvEntries = (entries: LogEntry[], options: CsvOptions): string =>
  formatLines(
    entries.flatMap((entry) => listEntryRows(entry, options)),
    options.separator,
  );
