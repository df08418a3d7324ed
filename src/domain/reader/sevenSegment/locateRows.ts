import { alignFrame } from './alignment';
import { type DigitRow, fitDigitRow, getWidthRange } from './digitRow';
import { normalizePolarity, type Plane, POLARITIES, type Polarity } from './image';
import { sampleProfiles } from './profiles';
import { findRowCandidates } from './rowCandidates';
import { createUprightFrame, mapCorners, mapToPlane, type RowFrame, warpPlane } from './rowFrame';
import { computeStrokeMaps } from './strokes';

export interface LocatedRow {
  /** In the pixels of the greyscale image. */
  frame: RowFrame;
  polarity: Polarity;
  digitHeightPx: number;
  row: DigitRow;
}

/** The search runs at one size, so that its cost and its tolerances are the same for any image. */
const SEARCH_PIXEL_COUNT = 12_000;
/** Sets the scale of the stroke filter, as a fraction of the image's shorter side. */
const EXPECTED_DIGIT_HEIGHT = 0.55;
const PROFILE_RESOLUTION = 14;
const DIGIT_WIDTH_RANGE: [number, number] = [0.28, 0.93];
const ALIGNED_WIDTH_RATIO = 1.15;

/** Contrast and size favour the main reading over a secondary one, and over patterns in noise. */
export const computeRank = (row: DigitRow, digitHeightPx: number): number =>
  row.score * Math.sqrt(row.contrast * digitHeightPx);

/** Searches a small copy of `grey` for rows of digits of either polarity. The best comes first. */
export const locateRows = (grey: Plane): LocatedRow[] => {
  const scale = Math.sqrt(SEARCH_PIXEL_COUNT / (grey.width * grey.height));
  const [width, height] = [Math.round(grey.width * scale), Math.round(grey.height * scale)];
  const bounds = { left: 0, top: 0, right: grey.width - 1, bottom: grey.height - 1 };
  const searchPlane = warpPlane(grey, createUprightFrame(bounds), width, height);
  const [scaleX, scaleY] = [bounds.right / (width - 1), bounds.bottom / (height - 1)];

  const locateRowsOfPolarity = (polarity: Polarity): LocatedRow[] => {
    const plane = normalizePolarity(searchPlane, polarity);
    const strokes = computeStrokeMaps(plane, Math.min(width, height) * EXPECTED_DIGIT_HEIGHT);
    const fitRow = (frame: RowFrame, widthRange: [number, number]): DigitRow | null =>
      fitDigitRow(sampleProfiles(strokes, frame, PROFILE_RESOLUTION), widthRange);

    return findRowCandidates(strokes).flatMap((candidate) => {
      const initialRow = fitRow(candidate, DIGIT_WIDTH_RANGE);
      if (!initialRow) return [];
      const alignedFrame = alignFrame(strokes, candidate, initialRow.cells);
      const row = fitRow(alignedFrame, getWidthRange(initialRow, ALIGNED_WIDTH_RATIO));
      if (!row) return [];
      const frame = mapCorners(alignedFrame, ({ x, y }) => ({ x: x * scaleX, y: y * scaleY }));
      const { right } = row.cells[Math.floor(row.cells.length / 2)];
      const digitHeightPx = mapToPlane(frame, right, 1).y - mapToPlane(frame, right, 0).y;
      return { frame, polarity, digitHeightPx, row };
    });
  };
  return POLARITIES.flatMap(locateRowsOfPolarity).sort(
    (a, b) => computeRank(b.row, b.digitHeightPx) - computeRank(a.row, a.digitHeightPx),
  );
};
