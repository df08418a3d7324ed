import Papa from 'papaparse';

import type { VectorSample } from '@/domain/sensors';

const COLUMN_COUNT = 4;

const parseCell = (cell: string): number =>
  cell.trim() === '' ? NaN : Number(cell.replace(',', '.'));

const isDataRow = (row: string[]): boolean => row.map(parseCell).filter(Number.isFinite).length > 1;

/** Parses rows of time in s and x, y, z in m/s², after any header rows. Later columns are ignored. */
export const parseReplayCsv = (csvText: string): VectorSample[] => {
  const rows = Papa.parse<string[]>(csvText.trim().replace(/\r\n?/g, '\n'), {
    comments: '#',
    skipEmptyLines: 'greedy',
  }).data;
  const headerRowCount = Math.max(0, rows.findIndex(isDataRow));
  const timeIndex = rows[headerRowCount - 1]?.findIndex((cell) => /time/i.test(cell)) ?? 0;
  if (timeIndex > 0) {
    throw new SyntaxError(`The time must be column 1, received it in column ${timeIndex + 1}`);
  }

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
