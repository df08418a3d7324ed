import { alignFrame } from './alignment';
import { measureCell } from './cells';
import { type DigitRow, fitDigitRow, getWidthRange } from './digitRow';
import { normalizePolarity, type Plane } from './image';
import { computeRank, type LocatedRow } from './locateRows';
import { dilateProfile, type RowProfiles, sampleProfiles } from './profiles';
import { createUprightFrame, cropFrame, mapToPlane, type RowFrame, warpPlane } from './rowFrame';
import { computeStrokeMaps, type StrokeMaps } from './strokes';

/** One row of digits, resampled to be upright, light on dark and of a fixed height. */
export interface Strip {
  plane: Plane;
  strokes: StrokeMaps;
  frame: RowFrame;
  profiles: RowProfiles;
  row: DigitRow;
  /** Where the row is in the greyscale image. */
  location: LocatedRow;
  /** Comparable between the strips of one image. */
  rank: number;
  isInsideImage: (u: number, v: number) => boolean;
}

/** A thin stroke or a decimal point is about three pixels across at this digit height. */
const STRIP_RESOLUTION = 32;
const VERTICAL_MARGIN_PX = 13;
const STRIP_HEIGHT_PX = STRIP_RESOLUTION + 2 * VERTICAL_MARGIN_PX + 1;
/** Covers digits that the search missed, and a sign beyond leading blanks. */
const SIDE_MARGIN = 3.5;
/** Slanted digits can reach past the ends of the located frame. */
const FRAME_OVERHANG = 0.2;
const INITIAL_WIDTH_RATIO = 1.4;
const ALIGNED_WIDTH_RATIO = 1.14;
/** How far a vertical segment may lie from the grid, after perspective and lens distortion. */
const SEGMENT_TOLERANCE_PX = 2;

/** Measures the segments of each cell again, where they are strongest near the grid. */
const remeasureSegments = (profiles: RowProfiles, row: DigitRow): DigitRow => {
  const tolerantProfiles = {
    ...profiles,
    upper: dilateProfile(profiles.upper, SEGMENT_TOLERANCE_PX),
    lower: dilateProfile(profiles.lower, SEGMENT_TOLERANCE_PX),
  };
  const width = Math.round(row.digitWidth * STRIP_RESOLUTION);
  const cells = row.cells.map(({ right, clutter, score }) => ({
    ...measureCell(tolerantProfiles, Math.round(right * STRIP_RESOLUTION), width, row.contrast),
    clutter,
    score,
  }));
  return { ...row, cells };
};

/** Rectifies a located row and fits its digits again, now with filters of the right scale. */
export const extractStrip = (grey: Plane, located: LocatedRow): Strip | null => {
  const { cells } = located.row;
  const left = Math.max(-FRAME_OVERHANG, cells[0].left - SIDE_MARGIN);
  const right = Math.min(
    located.frame.length + FRAME_OVERHANG,
    cells[cells.length - 1].right + SIDE_MARGIN,
  );
  const margin = VERTICAL_MARGIN_PX / STRIP_RESOLUTION;
  const source = cropFrame(located.frame, { left, right, top: -margin, bottom: 1 + margin });
  const widthPx = Math.round((right - left) * STRIP_RESOLUTION);
  const plane = normalizePolarity(
    warpPlane(grey, source, widthPx, STRIP_HEIGHT_PX),
    located.polarity,
  );
  const strokes = computeStrokeMaps(plane, STRIP_RESOLUTION);

  const initialFrame = createUprightFrame({
    left: 0,
    right: widthPx - 1,
    top: VERTICAL_MARGIN_PX,
    bottom: VERTICAL_MARGIN_PX + STRIP_RESOLUTION,
  });
  const initialProfiles = sampleProfiles(strokes, initialFrame, STRIP_RESOLUTION / 2);
  const initialRow = fitDigitRow(initialProfiles, getWidthRange(located.row, INITIAL_WIDTH_RATIO));
  if (!initialRow) return null;

  const frame = alignFrame(strokes, initialFrame, initialRow.cells);
  const profiles = sampleProfiles(strokes, frame, STRIP_RESOLUTION);
  const row = fitDigitRow(
    profiles,
    getWidthRange(initialRow, ALIGNED_WIDTH_RATIO),
    initialRow.contrast,
  );
  if (!row) return null;

  const isInsideImage = (u: number, v: number): boolean => {
    const point = mapToPlane(frame, u, v);
    const { x, y } = mapToPlane(
      source,
      (point.x / (widthPx - 1)) * source.length,
      point.y / (STRIP_HEIGHT_PX - 1),
    );
    return x >= 0 && y >= 0 && x <= grey.width - 1 && y <= grey.height - 1;
  };
  return {
    plane,
    strokes,
    frame,
    profiles,
    row: remeasureSegments(profiles, row),
    location: located,
    rank: computeRank(row, located.digitHeightPx),
    isInsideImage,
  };
};
