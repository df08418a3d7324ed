import { type Cell, measureCell } from './cells';
import { readProfile, type RowProfiles, selectStronger } from './profiles';
import { computeMedian, computeQuantile, computeSum, createRange, findBest } from './statistics';

interface Chain {
  /** From left to right. */
  cells: Cell[];
  score: number;
}

export interface DigitRow extends Chain {
  /** The contrast of a typical lit segment, in 8-bit levels. */
  contrast: number;
  digitWidth: number;
}

/** Vertical segments cover more than the remaining 7% of a row's length. */
const CONTRAST_QUANTILE = 0.93;
const MIN_CONTRAST = 2;
/** Every digit lights b or c, so positions with less contrast than this of the row's are skipped. */
const MIN_RIGHT_STROKE_CONTRAST = 0.2;
/** A cell this poor can still hold a chain together, as a digit under glare does. */
const MIN_CELL_SCORE = -0.6;

/** The least distance between the centre lines of neighbouring digits' vertical segments. */
const MIN_GAP = 0.14;
/** The greatest distance between neighbouring digits: twice their width, plus this. */
const MAX_EXTRA_SPACING = 0.5;
const MAX_TYPICAL_PITCH_IN_WIDTHS = 2.1;
/** Contrast in the middle of a gap means that both cells claim the same stroke. */
const MAX_GAP_CONTRAST = 0.4;
const GAP_CONTRAST_WEIGHT = 3;

/** Spacings within this fraction of each other support the same pitch. */
const PITCH_TOLERANCE = 0.2;
const PITCH_DEVIATION_WEIGHT = 12;
/** Displays widen the gap that holds a decimal point, so a long spacing costs less. */
const MAX_LONG_SPACING_PENALTY = 1;
const MAX_SHORT_SPACING_PENALTY = 2;

const TYPICAL_WIDTH = 0.47;
const WIDTH_DEVIATION_WEIGHT = 0.6;

const estimateContrast = ({ upper, lower }: RowProfiles): number => {
  const contrasts = selectStronger(upper, lower);
  return Math.max(MIN_CONTRAST, computeQuantile(contrasts, CONTRAST_QUANTILE));
};

const listCandidateCells = (profiles: RowProfiles, width: number, contrast: number): Cell[] => {
  const { upper, lower } = profiles;
  const threshold = contrast * MIN_RIGHT_STROKE_CONTRAST;
  const cells: Cell[] = [];
  for (let index = 0; index < upper.length; index++) {
    if (upper[index] < threshold && lower[index] < threshold) continue;
    const cell = measureCell(profiles, index, width, contrast);
    if (cell.score > MIN_CELL_SCORE) cells.push(cell);
  }
  return cells;
};

const computeGapPenalty = (
  { upper, lower, resolution }: RowProfiles,
  before: Cell,
  after: Cell,
): number => {
  const index = Math.round(((before.right + after.left) / 2) * resolution);
  const contrast = Math.max(readProfile(upper, index), readProfile(lower, index));
  const excess = contrast / Math.max(before.contrast, after.contrast) - MAX_GAP_CONTRAST;
  return GAP_CONTRAST_WEIGHT * Math.max(0, excess);
};

const computePitchPenalty = (spacing: number, pitch: number): number => {
  const maxPenalty = spacing > pitch ? MAX_LONG_SPACING_PENALTY : MAX_SHORT_SPACING_PENALTY;
  return Math.min(maxPenalty, PITCH_DEVIATION_WEIGHT * (spacing / pitch - 1) ** 2);
};

/** Finds the sequence of neighbouring cells with the highest score, by dynamic programming. */
const findBestChain = (
  profiles: RowProfiles,
  candidates: Cell[],
  computeSpacingPenalty: (spacing: number) => number,
): Chain | null => {
  // chains[i] is the best chain that ends with candidates[i].
  const chains: Chain[] = [];
  for (const cell of candidates) {
    const maxSpacing = 2 * (cell.right - cell.left) + MAX_EXTRA_SPACING;
    let prefixCells: Cell[] = [];
    let prefixScore = 0;
    for (let index = chains.length - 1; index >= 0; index--) {
      const previous = candidates[index];
      const spacing = cell.right - previous.right;
      if (spacing > maxSpacing) break;
      if (cell.left - previous.right < MIN_GAP || chains[index].score <= prefixScore) continue;
      const score =
        chains[index].score -
        computeSpacingPenalty(spacing) -
        computeGapPenalty(profiles, previous, cell);
      if (score > prefixScore) {
        prefixCells = chains[index].cells;
        prefixScore = score;
      }
    }
    chains.push({ cells: prefixCells.concat(cell), score: prefixScore + cell.score });
  }
  const best = findBest(chains, ({ score }) => score);
  return best && best.score > 0 ? best : null;
};

export const listSpacings = (cells: Cell[]): number[] =>
  cells.slice(1).map((cell, index) => cell.right - cells[index].right);

/** The spacing that most pairs of well-matched neighbours share. */
const estimatePitch = (cells: Cell[]): number | null => {
  const spacings = listSpacings(cells);
  const measureSupport = (pitch: number): number =>
    computeSum(
      spacings.map((spacing, index) => {
        const agreement = Math.max(0, 1 - Math.abs(spacing / pitch - 1) / PITCH_TOLERANCE);
        return agreement * Math.min(cells[index].score, cells[index + 1].score);
      }),
    );
  return spacings.length < 2 ? null : findBest(spacings, measureSupport);
};

/** Chains cells at any spacing, then again at the pitch that the first chain suggests. */
const fitChain = (profiles: RowProfiles, width: number, contrast: number): Chain | null => {
  const candidates = listCandidateCells(profiles, width, contrast);
  const maxTypicalPitch = (MAX_TYPICAL_PITCH_IN_WIDTHS * width) / profiles.resolution;
  const chain = findBestChain(profiles, candidates, (spacing) =>
    Math.max(0, spacing - maxTypicalPitch),
  );
  const pitch = chain && estimatePitch(chain.cells);
  if (pitch === null) return chain;
  return findBestChain(profiles, candidates, (spacing) => computePitchPenalty(spacing, pitch));
};

/** Fits the grid of equal digits that best explains `profiles`, trying each width in the range. */
export const fitDigitRow = (
  profiles: RowProfiles,
  [minWidth, maxWidth]: [number, number],
  contrast = estimateContrast(profiles),
): DigitRow | null => {
  const { resolution } = profiles;
  const widths = createRange(
    Math.round(minWidth * resolution),
    Math.round(maxWidth * resolution),
    1,
  );
  const rows = widths.flatMap((width) => {
    const chain = fitChain(profiles, width, contrast);
    if (!chain) return [];
    const digitWidth = width / resolution;
    return {
      cells: chain.cells,
      score: chain.score - WIDTH_DEVIATION_WEIGHT * Math.log(digitWidth / TYPICAL_WIDTH) ** 2,
      contrast: Math.max(MIN_CONTRAST, computeMedian(chain.cells.map((cell) => cell.contrast))),
      digitWidth,
    };
  });
  return findBest(rows, ({ score }) => score);
};

/** The widths within a factor of `ratio` of the row's. */
export const getWidthRange = ({ digitWidth }: DigitRow, ratio: number): [number, number] => [
  digitWidth / ratio,
  digitWidth * ratio,
];
