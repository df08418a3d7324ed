import { convertToGreyscale } from './sevenSegment/greyscale';
import type { RgbaImage } from './sevenSegment/image';
import { locateRows, rankRow } from './sevenSegment/locateRows';
import { measureMinus, measurePoint } from './sevenSegment/marks';
import { findBest } from './sevenSegment/statistics';
import { extractStrip } from './sevenSegment/strip';

export interface SevenSegmentReading {
  /** Digits with an optional leading `-` and one optional `.`. Leading zeros are kept. */
  text: string;
  isConfident: boolean;
}

/** Reads the row of seven-segment digits in `image`, or returns null if it shows none. */
export const decodeSevenSegment = (image: RgbaImage): SevenSegmentReading | null => {
  const grey = convertToGreyscale(image);
  const strips = locateRows(grey)
    .slice(0, 2)
    .flatMap((located) => extractStrip(grey, located) ?? []);
  const strip = findBest(strips, ({ row }) => rankRow(row));
  if (!strip || strip.row.contrast < 6) return null;
  const { cells, score } = strip.row;
  const points = cells.slice(1).map((cell, index) => measurePoint(strip, cells[index], cell));
  const pointIndex = points.indexOf(Math.max(0.5, ...points));
  const digits = cells.map(({ glyph }, index) => glyph.text + (index === pointIndex ? '.' : ''));
  return {
    text: (measureMinus(strip) > 0.5 ? '-' : '') + digits.join(''),
    isConfident: score / cells.length > 1.5,
  };
};
