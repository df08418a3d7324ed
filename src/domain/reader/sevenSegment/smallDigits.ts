import { alignFrame } from './alignment';
import { type Cell, measureSegmentMargin } from './cells';
import { type DigitRow, fitDigitRow, getWidthRange } from './digitRow';
import { findStrongestStroke, sampleProfiles } from './profiles';
import { cropFrame, type RowFrame } from './rowFrame';
import { computeSum, createRange, findBest } from './statistics';
import type { Strip } from './strip';

interface SmallRow {
  cells: Cell[];
  score: number;
}

/** Smaller characters are more likely to be a unit than a digit. */
const SCALES = createRange(0.54, 0.84, 0.075);
/** A thinner bottom segment on the same baseline has a lower centre line. */
const BASELINE = 1.02;
const BASELINE_PENALTY = 0.4;
/** Degree signs and units are usually raised, and digits rarely. */
const SUPERSCRIPT_PENALTY = 0.9;
/** The searched range and the latest start of the first small digit, from the last large one. */
const SEARCH_START = 0.1;
const SEARCH_LENGTH = 1.6;
const MAX_GAP = 0.6;
/** The search is skipped unless a vertical stroke follows, with this of the row's contrast. */
const MIN_STROKE_CONTRAST = 0.1;
/** A last cell that fits this cleanly is not a misread small digit. */
const CLEAN_SEGMENT_MARGIN = 0.7;
/** The letters of a unit light segments only partly. */
const MIN_SEGMENT_MARGIN = 0.2;
const PROFILE_RESOLUTION = 18;
const WIDTH_RATIO = 1.15;
/** Blur weakens the thinner strokes of small digits. */
const RELATIVE_CONTRAST = 0.8;

const hasStrokeAfter = ({ profiles, row }: Strip, { right }: Cell): boolean =>
  findStrongestStroke(profiles, right + 2 * SEARCH_START, right + MAX_GAP + row.digitWidth) >=
  row.contrast * MIN_STROKE_CONTRAST;

const fitSmallRow = (strip: Strip, previous: Cell): SmallRow | null => {
  if (!hasStrokeAfter(strip, previous)) return null;
  const left = previous.right + SEARCH_START;
  const fitRow = (frame: RowFrame): DigitRow | null =>
    fitDigitRow(
      sampleProfiles(strip.strokes, frame, PROFILE_RESOLUTION),
      getWidthRange(strip.row, WIDTH_RATIO),
      strip.row.contrast * RELATIVE_CONTRAST,
    );

  const proposals = SCALES.flatMap((scale) => [
    { scale, top: BASELINE - scale, penalty: BASELINE_PENALTY },
    { scale, top: 0, penalty: SUPERSCRIPT_PENALTY },
  ]).flatMap(({ scale, top, penalty }) => {
    const frame = cropFrame(strip.frame, {
      left,
      right: left + SEARCH_LENGTH,
      top,
      bottom: top + scale,
    });
    const row = fitRow(frame);
    const isAdjacent =
      row && row.cells[0].left >= 0 && SEARCH_START + row.cells[0].left * scale <= MAX_GAP;
    return isAdjacent ? { frame, row, penalty } : [];
  });
  const best = findBest(proposals, ({ row, penalty }) => row.score - penalty);
  if (!best) return null;

  const frame = alignFrame(strip.strokes, best.frame, best.row.cells);
  const row = fitRow(frame);
  if (!row || row.cells[0].left < 0) return null;
  if (row.cells.some((cell) => measureSegmentMargin(cell) < MIN_SEGMENT_MARGIN)) return null;
  const mapToStrip = (u: number): number => left + (u / frame.length) * SEARCH_LENGTH;
  return {
    cells: row.cells.map((cell) => ({
      ...cell,
      left: mapToStrip(cell.left),
      right: mapToStrip(cell.right),
    })),
    score: row.score - best.penalty,
  };
};

/** Looks for smaller digits after `cells`, or in place of a last cell that misread one. */
export const findSmallDigits = (
  strip: Strip,
  cells: Cell[],
): { fullSizeCells: Cell[]; smallCells: Cell[] } => {
  const last = cells[cells.length - 1];
  const isLastReplaceable = cells.length > 1 && measureSegmentMargin(last) < CLEAN_SEGMENT_MARGIN;
  const prefixes = isLastReplaceable ? [cells, cells.slice(0, -1)] : [cells];
  const endings = prefixes.flatMap((fullSizeCells) => {
    const smallRow = fitSmallRow(strip, fullSizeCells[fullSizeCells.length - 1]);
    if (!smallRow) return [];
    const replacedScore = computeSum(cells.slice(fullSizeCells.length).map(({ score }) => score));
    return { fullSizeCells, smallCells: smallRow.cells, gain: smallRow.score - replacedScore };
  });
  const best = findBest(endings, ({ gain }) => gain);
  return best && best.gain > 0 ? best : { fullSizeCells: cells, smallCells: [] };
};
