import { alignFrame } from './alignment';
import { type DigitRow, fitDigitRow } from './digitRow';
import type { Plane } from './image';
import type { LocatedRow } from './locateRows';
import { type RowProfiles, sampleProfiles } from './profiles';
import { createUprightFrame, cropFrame, type RowFrame, warpPlane } from './rowFrame';
import { computeStrokeMaps, type Polarity, type StrokeMaps } from './strokes';

export interface Strip {
  plane: Plane;
  polarity: Polarity;
  strokes: StrokeMaps;
  frame: RowFrame;
  profiles: RowProfiles;
  row: DigitRow;
}

const DIGIT_HEIGHT_PX = 32;
const MARGIN_PX = 13;
const SIDE_MARGIN = 3;

export const extractStrip = (grey: Plane, located: LocatedRow): Strip | null => {
  const { cells, digitWidth } = located.row;
  const left = Math.max(-0.2, cells[0].left - SIDE_MARGIN);
  const right = Math.min(located.frame.length + 0.2, cells[cells.length - 1].right + SIDE_MARGIN);
  const margin = MARGIN_PX / DIGIT_HEIGHT_PX;
  const width = Math.round((right - left) * DIGIT_HEIGHT_PX);
  const source = cropFrame(located.frame, { left, right, top: -margin, bottom: 1 + margin });
  const plane = warpPlane(grey, source, width, DIGIT_HEIGHT_PX + 2 * MARGIN_PX + 1);
  const strokes = computeStrokeMaps(plane, located.polarity, DIGIT_HEIGHT_PX);
  const upright = createUprightFrame({
    left: 0,
    right: width - 1,
    top: MARGIN_PX,
    bottom: MARGIN_PX + DIGIT_HEIGHT_PX,
  });
  const first = fitDigitRow(
    sampleProfiles(strokes, upright, 16),
    digitWidth * 0.75,
    digitWidth * 1.3,
  );
  if (!first) return null;
  const frame = alignFrame(strokes, upright, first.cells);
  const profiles = sampleProfiles(strokes, frame, DIGIT_HEIGHT_PX);
  const row = fitDigitRow(
    profiles,
    first.digitWidth - 0.06,
    first.digitWidth + 0.06,
    first.contrast,
  );
  return row && { plane, polarity: located.polarity, strokes, frame, profiles, row };
};
