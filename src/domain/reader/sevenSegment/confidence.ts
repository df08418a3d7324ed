import { type Cell, measureSegmentMargin } from './cells';
import { listSpacings } from './digitRow';
import { findStrongestStroke } from './profiles';
import type { StripReading } from './readStrip';
import { computeMean, computeMedian } from './statistics';

// Levels are on the scale of `Cell.segments`, and contrasts in 8-bit levels.

const MIN_DISPLAY_CONTRAST = 6;
/** Above the score of a lone 1, which nothing tells from the side of a bezel. */
const MIN_DISPLAY_SCORE = 1;
/** Print, texture and noise light some segments of a cell, but never cleanly. */
const MIN_DISPLAY_QUALITY = 0.3;
/** A cell below this margin is a letter or a damaged digit, and the others have to tell which. */
const NON_DIGIT_MARGIN = 0.2;
const MIN_QUALITY_WITH_NON_DIGIT = 0.42;
const MIN_SIMPLE_PATTERN_QUALITY = 0.55;

// The limits of a confident reading. Most correct readings of the tuning images meet each one.

const MIN_CONTRAST = 14;
const MIN_DIGIT_HEIGHT_PX = 15;
const MIN_QUALITY = 0.48;
const MIN_SEGMENT_MARGIN = 0.42;
const MAX_CLUTTER = 0.55;
/** The side of a bezel resembles a 1 at either end of the row. */
const MAX_CLUTTER_OF_OUTER_ONE = 0.18;
const MIN_CONTRAST_RATIO = 0.5;
const MAX_GHOST_LEVEL = 0.35;
const MAX_PITCH_DEVIATION = 0.15;
const MIN_POINT_LEVEL = 0.42;
const MAX_ABSENT_POINT_LEVEL = 0.11;
const MAX_SECOND_POINT_RATIO = 0.3;
const MIN_MINUS_LEVEL = 0.62;
const MAX_ABSENT_MINUS_LEVEL = 0.18;
/** Vertical strokes beside the row may be a missed digit. Units make them common on the right. */
const MAX_LEFT_STROKE_LEVEL = 0.25;
const MAX_RIGHT_STROKE_LEVEL = 0.48;
const NEIGHBOUR_CLEARANCE = 0.17;
/** The background needed beyond a stroke to measure it. */
const EDGE_CLEARANCE = 0.06;

/** About 1 for clean digits, and below 0 where lit and unlit segments cannot be told apart. */
const measureQuality = (cells: Cell[]): number =>
  computeMean(cells.map((cell) => measureSegmentMargin(cell) - cell.clutter));

const showsOnly = (digit: string, cells: Cell[]): boolean =>
  cells.every(({ glyph }) => glyph.digit === digit);

/** One digit, or a row of ones, can arise by chance from print or from lines. */
const isSimplePattern = (cells: Cell[]): boolean => cells.length === 1 || showsOnly('1', cells);

const getMinDisplayQuality = (cells: Cell[]): number => {
  if (isSimplePattern(cells)) return MIN_SIMPLE_PATTERN_QUALITY;
  const hasNonDigit = cells.some((cell) => measureSegmentMargin(cell) < NON_DIGIT_MARGIN);
  return hasNonDigit ? MIN_QUALITY_WITH_NON_DIGIT : MIN_DISPLAY_QUALITY;
};

/** Whether the best fit in an image is a lit display at all. */
export const isDisplay = ({ strip, cells, pointLevels }: StripReading): boolean => {
  const pointCount = pointLevels.filter((level) => level >= MIN_POINT_LEVEL).length;
  const isSwitchedOff = showsOnly('8', cells) && pointCount > 1;
  return (
    strip.row.contrast >= MIN_DISPLAY_CONTRAST &&
    strip.row.score >= MIN_DISPLAY_SCORE &&
    measureQuality(cells) >= getMinDisplayQuality(cells) &&
    !isSwitchedOff
  );
};

const isLegible = ({ strip, cells, ghostLevel }: StripReading): boolean => {
  const contrasts = cells.map(({ contrast }) => contrast);
  return (
    strip.row.contrast >= MIN_CONTRAST &&
    strip.location.digitHeightPx >= MIN_DIGIT_HEIGHT_PX &&
    Math.min(...contrasts) >= Math.max(...contrasts) * MIN_CONTRAST_RATIO &&
    ghostLevel <= MAX_GHOST_LEVEL
  );
};

/** A row of eights may be a segment test, or a display that is off. */
const hasClearDigits = ({ cells }: StripReading): boolean =>
  !isSimplePattern(cells) &&
  !showsOnly('8', cells) &&
  measureQuality(cells) >= MIN_QUALITY &&
  cells.every(
    (cell) => measureSegmentMargin(cell) >= MIN_SEGMENT_MARGIN && cell.clutter <= MAX_CLUTTER,
  ) &&
  [cells[0], cells[cells.length - 1]].every(
    ({ glyph, clutter }) => glyph.digit !== '1' || clutter <= MAX_CLUTTER_OF_OUTER_ONE,
  );

const hasRegularPitch = ({ cells, fullSizeCount, pointIndex }: StripReading): boolean => {
  const spacings = listSpacings(cells.slice(0, fullSizeCount)).filter(
    (_, index) => index + 1 !== pointIndex,
  );
  const pitch = computeMedian(spacings);
  return spacings.every((spacing) => Math.abs(spacing / pitch - 1) <= MAX_PITCH_DEVIATION);
};

const hasClearDecimalPoint = ({
  cells,
  fullSizeCount,
  pointLevels,
  pointIndex,
}: StripReading): boolean => {
  // Small digits are a fraction. Without a point before them, the order of magnitude is unknown.
  if (cells.length > fullSizeCount && pointIndex !== fullSizeCount) return false;
  const strongestOtherLevel = Math.max(
    0,
    ...pointLevels.filter((_, index) => index !== pointIndex),
  );
  if (pointIndex === null) return strongestOtherLevel <= MAX_ABSENT_POINT_LEVEL;
  const level = pointLevels[pointIndex];
  return (
    pointIndex > 0 &&
    level >= MIN_POINT_LEVEL &&
    strongestOtherLevel <= level * MAX_SECOND_POINT_RATIO
  );
};

const hasClearSign = ({ isNegative, minusLevel }: StripReading): boolean =>
  isNegative ? minusLevel >= MIN_MINUS_LEVEL : minusLevel <= MAX_ABSENT_MINUS_LEVEL;

const hasBlankNeighbours = ({ strip, cells, ghostLevel }: StripReading): boolean => {
  const measureStrokes = (minU: number, maxU: number): number =>
    findStrongestStroke(strip.profiles, minU, maxU) / strip.row.contrast - ghostLevel;
  const { left } = cells[0];
  const { right } = cells[cells.length - 1];
  const reach = 2 * strip.row.digitWidth;
  return (
    measureStrokes(left - reach, left - NEIGHBOUR_CLEARANCE) <= MAX_LEFT_STROKE_LEVEL &&
    measureStrokes(right + NEIGHBOUR_CLEARANCE, right + reach) <= MAX_RIGHT_STROKE_LEVEL
  );
};

/** The edge of the image turns an 8 into a 3 or a 6, and a 7 into a 1. */
const isInsideImage = ({ strip, cells }: StripReading): boolean => {
  const [first] = cells;
  const left = first.glyph.digit === '1' ? first.right - EDGE_CLEARANCE : first.left;
  const { right } = cells[cells.length - 1];
  return [left - EDGE_CLEARANCE, right + EDGE_CLEARANCE].every(
    (u) => strip.isInsideImage(u, 0) && strip.isInsideImage(u, 1),
  );
};

const CHECKS = [
  isLegible,
  hasClearDigits,
  hasRegularPitch,
  hasClearDecimalPoint,
  hasClearSign,
  hasBlankNeighbours,
  isInsideImage,
];

/** Whether every decision behind the text was made by a clear margin. */
export const isUnambiguous = (reading: StripReading): boolean =>
  CHECKS.every((check) => check(reading));
