import type { Cell } from './cells';
import { measureDecimalPoints } from './decimalPoint';
import { subtractGhostLevel, suppressGhostSegments } from './ghostSegments';
import { measureMinusSign } from './minusSign';
import { findSmallDigits } from './smallDigits';
import type { Strip } from './strip';

/** The text of a strip, and the evidence for each part of it. */
export interface StripReading {
  text: string;
  strip: Strip;
  /** Every digit, the small ones last. */
  cells: Cell[];
  fullSizeCount: number;
  ghostLevel: number;
  /** The evidence for a decimal point before each cell. */
  pointLevels: number[];
  /** The index of the cell that follows the decimal point. */
  pointIndex: number | null;
  minusLevel: number;
  isNegative: boolean;
}

const POINT_THRESHOLD = 0.17;
/** Few displays omit the zero of 0.5, and many have a symbol left of the digits. */
const LEADING_POINT_THRESHOLD = 0.7;
const MINUS_THRESHOLD = 0.38;

const findPointIndex = ([leadingLevel, ...innerLevels]: number[]): number | null => {
  const strongestLevel = Math.max(...innerLevels);
  if (strongestLevel > POINT_THRESHOLD) return innerLevels.indexOf(strongestLevel) + 1;
  return leadingLevel > LEADING_POINT_THRESHOLD ? 0 : null;
};

export const readStrip = (strip: Strip): StripReading => {
  const { cells: litCells, ghostLevel } = suppressGhostSegments(strip.row.cells);
  const { fullSizeCells, smallCells } = findSmallDigits(strip, litCells);
  const cells = [...fullSizeCells, ...smallCells];
  const pointLevels = measureDecimalPoints(strip, cells).map((level) =>
    subtractGhostLevel(level, ghostLevel),
  );
  const pointIndex = findPointIndex(pointLevels);
  const minusLevel = subtractGhostLevel(measureMinusSign(strip, cells[0], ghostLevel), ghostLevel);
  const isNegative = minusLevel > MINUS_THRESHOLD;
  const digits = cells.map(({ glyph }, index) => (index === pointIndex ? '.' : '') + glyph.digit);
  return {
    text: (isNegative ? '-' : '') + digits.join(''),
    strip,
    cells,
    fullSizeCount: fullSizeCells.length,
    ghostLevel,
    pointLevels,
    pointIndex,
    minusLevel,
    isNegative,
  };
};
