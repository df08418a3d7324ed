import type { Cell } from './cells';
import { fitDigitRow, getWidthRange } from './digitRow';
import { sampleProfiles } from './profiles';
import { cropFrame } from './rowFrame';
import { computeSum, createRange, findBest } from './statistics';
import type { Strip } from './strip';

interface Ending {
  fullSizeCells: Cell[];
  smallCells: Cell[];
  /** The improvement on a row without small digits. */
  gain: number;
}

/** Smaller characters are more likely to be a unit than a digit. */
const SCALES = createRange(0.52, 0.85, 0.075);
const BASELINE_PENALTY = 0.45;
/** Degree signs and units are usually raised, and digits rarely. */
const SUPERSCRIPT_PENALTY = 0.9;
/** The searched range and the latest start of the first small digit, from the last large one. */
const SEARCH_START = 0.1;
const SEARCH_LENGTH = 1.6;
const MAX_GAP = 0.55;
const PROFILE_RESOLUTION = 18;
const WIDTH_RATIO = 1.15;

const fitEndings = (strip: Strip, cells: Cell[], fullSizeCount: number): Ending[] => {
  const fullSizeCells = cells.slice(0, fullSizeCount);
  const replacedScore = computeSum(cells.slice(fullSizeCount).map(({ score }) => score));
  const lastRight = fullSizeCells[fullSizeCount - 1].right;
  const left = lastRight + SEARCH_START;

  const fitEnding = (scale: number, top: number, penalty: number): Ending[] => {
    const frame = cropFrame(strip.frame, {
      left,
      right: left + SEARCH_LENGTH,
      top,
      bottom: top + scale,
    });
    const profiles = sampleProfiles(strip.strokes, frame, PROFILE_RESOLUTION);
    const row = fitDigitRow(profiles, getWidthRange(strip.row, WIDTH_RATIO), strip.row.contrast);
    if (!row) return [];
    const smallCells = row.cells.map((cell) => ({
      ...cell,
      left: left + cell.left * scale,
      right: left + cell.right * scale,
    }));
    const isAdjacent = smallCells[0].left >= left && smallCells[0].left <= lastRight + MAX_GAP;
    return isAdjacent
      ? [{ fullSizeCells, smallCells, gain: row.score - replacedScore - penalty }]
      : [];
  };
  return SCALES.flatMap((scale) => [
    ...fitEnding(scale, 1 - scale, BASELINE_PENALTY),
    ...fitEnding(scale, 0, SUPERSCRIPT_PENALTY),
  ]);
};

/** Looks for smaller digits after `cells`, or in place of a last cell that misread one. */
export const findSmallDigits = (strip: Strip, cells: Cell[]): Omit<Ending, 'gain'> => {
  const unchanged: Ending = { fullSizeCells: cells, smallCells: [], gain: 0 };
  const endings = [cells.length, cells.length - 1]
    .filter((count) => count > 0)
    .flatMap((count) => fitEndings(strip, cells, count));
  return findBest([unchanged, ...endings], ({ gain }) => gain) ?? unchanged;
};
