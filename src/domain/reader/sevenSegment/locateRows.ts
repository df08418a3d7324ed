import { alignFrame } from './alignment';
import { type DigitRow, fitDigitRow, getWidthRange } from './digitRow';
import { normalizePolarity, type Plane, POLARITIES, type Polarity } from './image';
import { sampleProfiles } from './profiles';
import { findRowCandidates } from './rowCandidates';
import { createUprightFrame, mapCorners, mapToPlane, type RowFrame, warpPlane } from './rowFrame';
import { computeStrokeMaps, type StrokeMaps } from './strokes';

export interface LocatedRow {
  /** In the pixels of the greyscale image. */
  frame: RowFrame;
  polarity: Polarity;
  digitHeightPx: number;
  row: DigitRow;
  rank: number;
}

interface Proposal extends LocatedRow {
  strokes: StrokeMaps;
}

/** The search runs at one size, so that its cost and its tolerances are the same for any image. */
const SEARCH_PIXEL_COUNT = 12_000;
/** Sets the scale of the stroke filter, as a fraction of the image's shorter side. */
const EXPECTED_DIGIT_HEIGHT = 0.55;
const PROFILE_RESOLUTION = 14;
const DIGIT_WIDTH_RANGE: [number, number] = [0.21, 0.93];
const ALIGNED_WIDTH_RATIO = 1.15;
/** How many rows each step keeps, and their least rank as a fraction of the best one's. */
const PROPOSAL_LIMITS = { maxCount: 4, minRankRatio: 0.2 };
const RESULT_LIMITS = { maxCount: 3, minRankRatio: 0.5 };

/** Contrast and size favour the main reading over a secondary one, and over patterns in noise. */
export const computeRank = (row: DigitRow, digitHeightPx: number): number =>
  row.score * Math.sqrt(row.contrast * digitHeightPx);

const createLocatedRow = (frame: RowFrame, polarity: Polarity, row: DigitRow): LocatedRow => {
  const { right } = row.cells[Math.floor(row.cells.length / 2)];
  const digitHeightPx = mapToPlane(frame, right, 1).y - mapToPlane(frame, right, 0).y;
  return { frame, polarity, digitHeightPx, row, rank: computeRank(row, digitHeightPx) };
};

const selectBestRows = <Row extends LocatedRow>(
  rows: Row[],
  { maxCount, minRankRatio }: typeof RESULT_LIMITS,
): Row[] => {
  const minRank = Math.max(...rows.map(({ rank }) => rank)) * minRankRatio;
  return rows
    .filter(({ rank }) => rank >= minRank)
    .sort((a, b) => b.rank - a.rank)
    .slice(0, maxCount);
};

/** Searches a small copy of `grey` for rows of digits of either polarity. The best comes first. */
export const locateRows = (grey: Plane): LocatedRow[] => {
  const scale = Math.sqrt(SEARCH_PIXEL_COUNT / (grey.width * grey.height));
  const [width, height] = [Math.round(grey.width * scale), Math.round(grey.height * scale)];
  const bounds = { left: 0, top: 0, right: grey.width - 1, bottom: grey.height - 1 };
  const searchPlane = warpPlane(grey, createUprightFrame(bounds), width, height);
  const [scaleX, scaleY] = [bounds.right / (width - 1), bounds.bottom / (height - 1)];

  const fitRow = (
    strokes: StrokeMaps,
    frame: RowFrame,
    widthRange: [number, number],
  ): DigitRow | null => fitDigitRow(sampleProfiles(strokes, frame, PROFILE_RESOLUTION), widthRange);

  const proposeRows = (polarity: Polarity): Proposal[] => {
    const plane = normalizePolarity(searchPlane, polarity);
    const strokes = computeStrokeMaps(plane, Math.min(width, height) * EXPECTED_DIGIT_HEIGHT);
    return findRowCandidates(strokes).flatMap((frame) => {
      const row = fitRow(strokes, frame, DIGIT_WIDTH_RANGE);
      return row ? { ...createLocatedRow(frame, polarity, row), strokes } : [];
    });
  };

  const alignProposal = ({ strokes, frame, polarity, row }: Proposal): LocatedRow[] => {
    const alignedFrame = alignFrame(strokes, frame, row.cells);
    const alignedRow = fitRow(strokes, alignedFrame, getWidthRange(row, ALIGNED_WIDTH_RATIO));
    const frameInGrey = mapCorners(alignedFrame, ({ x, y }) => ({ x: x * scaleX, y: y * scaleY }));
    return alignedRow ? [createLocatedRow(frameInGrey, polarity, alignedRow)] : [];
  };

  const proposals = selectBestRows(POLARITIES.flatMap(proposeRows), PROPOSAL_LIMITS);
  return selectBestRows(proposals.flatMap(alignProposal), RESULT_LIMITS);
};
