import { alignFrame } from './alignment';
import { type DigitRow, fitDigitRow } from './digitRow';
import type { Plane } from './image';
import { sampleProfiles } from './profiles';
import { findRowCandidates } from './rowCandidates';
import { createUprightFrame, mapCorners, type RowFrame, warpPlane } from './rowFrame';
import { computeStrokeMaps, type Polarity } from './strokes';

export interface LocatedRow {
  frame: RowFrame;
  polarity: Polarity;
  row: DigitRow;
}

const SEARCH_PIXEL_COUNT = 12_000;
const ASSUMED_DIGIT_HEIGHT = 0.6;
const RESOLUTION = 14;
const POLARITIES: Polarity[] = [1, -1];

export const rankRow = ({ score, contrast }: DigitRow): number => score * contrast ** 0.5;

export const locateRows = (grey: Plane): LocatedRow[] => {
  const scale = Math.sqrt(SEARCH_PIXEL_COUNT / (grey.width * grey.height));
  const [width, height] = [Math.round(grey.width * scale), Math.round(grey.height * scale)];
  const bounds = { left: 0, top: 0, right: grey.width - 1, bottom: grey.height - 1 };
  const plane = warpPlane(grey, createUprightFrame(bounds), width, height);
  const scaleToGrey = (frame: RowFrame): RowFrame =>
    mapCorners(frame, ({ x, y }) => ({
      x: (x * bounds.right) / (width - 1),
      y: (y * bounds.bottom) / (height - 1),
    }));

  const rows: LocatedRow[] = [];
  for (const polarity of POLARITIES) {
    const strokes = computeStrokeMaps(plane, polarity, height * ASSUMED_DIGIT_HEIGHT);
    for (const candidate of findRowCandidates(strokes)) {
      const first = fitDigitRow(sampleProfiles(strokes, candidate, RESOLUTION), 0.28, 0.85);
      if (!first) continue;
      const frame = alignFrame(strokes, candidate, first.cells);
      const profiles = sampleProfiles(strokes, frame, RESOLUTION);
      const row = fitDigitRow(profiles, first.digitWidth * 0.85, first.digitWidth * 1.15);
      if (row) rows.push({ frame: scaleToGrey(frame), polarity, row });
    }
  }
  return rows.sort((a, b) => rankRow(b.row) - rankRow(a.row));
};
