import type { Cell } from './cells';
import { matchGlyph } from './glyphs';
import { computeMedian, computeQuantile } from './statistics';

/** A cell whose weakest segment is above this level is a lit 8. */
const MAX_GHOST_LEVEL = 0.58;
/** A blank shows all seven segments, at most this far above the ghost level of the lit digits. */
const BLANK_LEVEL_TOLERANCE = 0.25;
const MIN_BLANK_SEGMENT_LEVEL = 0.3;
/** Cells with this of the lit contrast are certainly not blanks. */
const MIN_LIT_CONTRAST = 0.7;
/** Above the median, since blanks can outnumber the lit digits. */
const LIT_CONTRAST_QUANTILE = 0.85;

/** Removes the level of an unlit segment from a measurement on the scale of `Cell.segments`. */
export const subtractGhostLevel = (level: number, ghostLevel: number): number =>
  Math.max(0, (level - ghostLevel) / (1 - ghostLevel));

const estimateGhostLevel = (cells: Cell[]): number => {
  const levels = cells
    .map(({ segments }) => Math.min(...segments))
    .filter((level) => level < MAX_GHOST_LEVEL);
  return levels.length === 0 ? 0 : computeMedian(levels);
};

/**
 * Unlit segments show on an LCD seen at an angle and on an LED in daylight. Drops the leading
 * blanks, and reads the other digits again relative to the unlit level.
 */
export const suppressGhostSegments = (cells: Cell[]): { cells: Cell[]; ghostLevel: number } => {
  const litContrast = computeQuantile(
    cells.map(({ contrast }) => contrast),
    LIT_CONTRAST_QUANTILE,
  );
  const ghostLevel = estimateGhostLevel(
    cells.filter(({ contrast }) => contrast >= litContrast * MIN_LIT_CONTRAST),
  );
  const isBlank = ({ segments, contrast }: Cell): boolean =>
    Math.min(...segments) >= MIN_BLANK_SEGMENT_LEVEL &&
    contrast < litContrast * (ghostLevel + BLANK_LEVEL_TOLERANCE);
  const litCells = cells.slice(cells.findIndex((cell) => !isBlank(cell)));
  const correctCell = (cell: Cell): Cell => {
    const segments = cell.segments.map((level) => subtractGhostLevel(level, ghostLevel));
    return { ...cell, segments, glyph: matchGlyph(segments).glyph };
  };
  return { cells: litCells.map(correctCell), ghostLevel };
};
