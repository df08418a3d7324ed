import { type Cell, measureCell } from './cells';
import type { RowProfiles } from './profiles';
import { computeMedian, computeQuantile, createRange, findBest } from './statistics';

export interface DigitRow {
  cells: Cell[];
  score: number;
  /** The contrast of a typical lit segment, in 8-bit levels. */
  contrast: number;
  digitWidth: number;
}

const TYPICAL_WIDTH = 0.47;
const MIN_GAP = 0.12;

const listCells = (profiles: RowProfiles, width: number, contrast: number): Cell[] => {
  const { upper, lower } = profiles;
  const cells: Cell[] = [];
  const threshold = contrast * 0.2;
  for (let index = 0; index < upper.length; index++) {
    if (upper[index] < threshold && lower[index] < threshold) continue;
    const cell = measureCell(profiles, index, width, contrast);
    if (cell.score > -0.6) cells.push(cell);
  }
  return cells;
};

const chainCells = (
  cells: Cell[],
  minSpacing: number,
  maxSpacing: number,
  getPenalty: (spacing: number) => number,
): { cells: Cell[]; score: number } => {
  const scores: number[] = [];
  const previousIndices: number[] = [];
  let lastIndex = -1;
  for (const [index, cell] of cells.entries()) {
    let [bestScore, bestIndex] = [0, -1];
    for (let previous = index - 1; previous >= 0; previous--) {
      const spacing = cell.right - cells[previous].right;
      if (spacing > maxSpacing) break;
      if (spacing < minSpacing || scores[previous] <= bestScore) continue;
      const score = scores[previous] - getPenalty(spacing);
      if (score > bestScore) {
        bestScore = score;
        bestIndex = previous;
      }
    }
    scores.push(bestScore + cell.score);
    previousIndices.push(bestIndex);
    if (scores[index] > (scores[lastIndex] ?? 0)) lastIndex = index;
  }
  const chain: Cell[] = [];
  for (let index = lastIndex; index >= 0; index = previousIndices[index])
    chain.unshift(cells[index]);
  return { cells: chain, score: scores[lastIndex] ?? 0 };
};

export const listSpacings = (cells: Cell[]): number[] =>
  cells.slice(1).map((cell, index) => cell.right - cells[index].right);

const fitWidth = (profiles: RowProfiles, width: number, contrast: number): DigitRow => {
  const digitWidth = width / profiles.resolution;
  const cells = listCells(profiles, width, contrast);
  const minSpacing = digitWidth + MIN_GAP;
  const maxSpacing = digitWidth * 2 + 0.5;
  let chain = chainCells(cells, minSpacing, maxSpacing, (spacing) =>
    Math.max(0, spacing - digitWidth * 2.1),
  );
  if (chain.cells.length > 2) {
    const spacings = listSpacings(chain.cells);
    const pitch =
      findBest(spacings, (candidate) =>
        spacings.reduce(
          (sum, spacing, index) =>
            sum +
            Math.min(chain.cells[index].score, chain.cells[index + 1].score) *
              Math.max(0, 1 - Math.abs(spacing / candidate - 1) * 5),
          0,
        ),
      ) ?? 0;
    chain = chainCells(cells, minSpacing, pitch * 2.2, (spacing) => {
      const deviation = spacing / pitch - 1;
      return Math.min(deviation > 0 ? 1 : 2, 12 * deviation ** 2);
    });
  }
  const score = chain.score - 0.6 * Math.log(digitWidth / TYPICAL_WIDTH) ** 2;
  return { cells: chain.cells, score, contrast, digitWidth };
};

export const estimateContrast = ({ upper, lower }: RowProfiles): number =>
  Math.max(
    2,
    computeQuantile(
      upper.map((value, i) => Math.max(value, lower[i])),
      0.93,
    ),
  );

export const fitDigitRow = (
  profiles: RowProfiles,
  minWidth: number,
  maxWidth: number,
  contrast = estimateContrast(profiles),
): DigitRow | null => {
  const { resolution } = profiles;
  const widths = createRange(
    Math.round(minWidth * resolution),
    Math.round(maxWidth * resolution),
    1,
  );
  const rows = widths.map((width) => fitWidth(profiles, width, contrast));
  const best = findBest(
    rows.filter(({ cells }) => cells.length > 0),
    ({ score }) => score,
  );
  return best && { ...best, contrast: computeMedian(best.cells.map((cell) => cell.contrast)) };
};
