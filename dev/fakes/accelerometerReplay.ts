import Papa from 'papaparse';

import type { VectorSample } from '@/domain/sensors';

const COLUMN_COUNT = 4;

const parseCell = (cell: string): number =>
  cell.trim() === '' ? NaN : Number(cell.replace(',', '.'));

/** Parses rows of time in s and x, y, z in m/s², after an optional header. Later columns are ignored. */
export const parseReplayCsv = (csvText: string): VectorSample[] => {
  const rows = Papa.parse<string[]>(csvText.trim().replace(/\r\n?/g, '\n'), {
    skipEmptyLines: 'greedy',
  }).data;
  const hasHeader = rows.length > 0 && rows[0].every((cell) => Number.isNaN(parseCell(cell)));
  const headerRowCount = hasHeader ? 1 : 0;

  const samples = rows.slice(headerRowCount).map((row, index) => {
    const values = row.slice(0, COLUMN_COUNT).map(parseCell);
    if (values.length < COLUMN_COUNT || !values.every(Number.isFinite)) {
      throw new SyntaxError(
        `Row ${index + headerRowCount + 1} must hold four numbers (time in s, then x, y, z in m/s²), received "${row.join(' | ').slice(0, 80)}"`,
      );
    }
    const [timestampS, x, y, z] = values;
    return { timestampS, x, y, z };
  });

  if (samples.length < 2) {
    throw new RangeError(`A recording must have at least 2 samples, received ${samples.length}`);
  }
  return samples;
};
