import type { Cell } from './cells';
import { SEGMENT_NAMES } from './glyphs';
import { sampleFrame } from './rowFrame';
import { createRange } from './statistics';
import type { Strip } from './strip';

/** From the centre line of a digit's vertical segments to the nearest centre of a point. */
const CLEARANCE = 0.15;
const MAX_DISTANCE = 0.4;
const SEARCH_STEP = 0.03;
/** Around the middle of a gap that is too narrow for the clearance. */
const MIN_SEARCH_RADIUS = 0.03;
/** A point sits on the baseline or a little below it. */
const SEARCH_ROWS = createRange(0.96, 1.115, SEARCH_STEP);
/** Without a bottom segment, the baseline rests on tapered ends and tends to lie too high. */
const EXTENDED_SEARCH_ROWS = createRange(0.96, 1.18, SEARCH_STEP);
const SAMPLE_RADIUS = 0.016;
const OFFSET_ABOVE = 0.13;
/** The furthest offset clears the tail of a comma. */
const OFFSETS_BELOW = [0.12, 0.2, 0.28];
const OFFSETS_SIDEWAYS = [0.07, 0.13];
/** A narrow gap leaves less contrast sideways than below. */
const SIDEWAYS_GAIN = 1.5;
const SIDEWAYS_WEIGHT = 0.3;
/** The end of a bottom segment has a counterpart at the top of the digit; a point has none. */
const TOP_COUNTERPART_WEIGHT = 0.2;
const TOP_COUNTERPART_OFFSET = 0.2;
const MIN_LOWER_SEGMENT_LEVEL = 0.5;

/** The contrast of a spot that is bounded above, and also below or on both sides. */
const measureSpot = ({ plane, frame }: Strip, u: number, v: number): number => {
  const sampleLevel = (sampleU: number, sampleV: number): number =>
    (sampleFrame(plane, frame, sampleU, sampleV - SAMPLE_RADIUS) +
      sampleFrame(plane, frame, sampleU, sampleV + SAMPLE_RADIUS)) /
    2;
  const level = sampleLevel(u, v);
  const above = level - sampleLevel(u, v - OFFSET_ABOVE);
  if (above <= 0) return 0;
  const measureContrast = (offsets: number[], directionU: number, directionV: number): number =>
    level -
    Math.min(
      ...offsets.map((offset) => sampleLevel(u + offset * directionU, v + offset * directionV)),
    );
  const below = measureContrast(OFFSETS_BELOW, 0, 1);
  const sideways = Math.min(
    measureContrast(OFFSETS_SIDEWAYS, -1, 0),
    measureContrast(OFFSETS_SIDEWAYS, 1, 0),
  );
  const topCounterpart = Math.max(0, sampleLevel(u, 0) - sampleLevel(u, TOP_COUNTERPART_OFFSET));
  const bounded = Math.min(above, Math.max(below, sideways * SIDEWAYS_GAIN));
  return (
    bounded * (1 - SIDEWAYS_WEIGHT) +
    sideways * SIDEWAYS_WEIGHT -
    topCounterpart * TOP_COUNTERPART_WEIGHT
  );
};

const findStrongestSpot = (strip: Strip, minU: number, maxU: number): number => {
  const hasBottomSegment = strip.row.cells.some(({ glyph }) =>
    glyph.litSegments.includes(SEGMENT_NAMES.indexOf('d')),
  );
  const rows = hasBottomSegment ? SEARCH_ROWS : EXTENDED_SEARCH_ROWS;
  const columns = createRange(minU, maxU, SEARCH_STEP);
  return Math.max(0, ...columns.flatMap((u) => rows.map((v) => measureSpot(strip, u, v))));
};

/** The contrast of a cell near the baseline, where the light is the same as on a point. */
const getLowerContrast = ({ contrast, segments: [, , c, d, e] }: Cell): number =>
  contrast * Math.max(MIN_LOWER_SEGMENT_LEVEL, c, d, e);

/** The evidence for a decimal point before each cell: about 1 for a point, and 0 for none. */
export const measureDecimalPoints = (strip: Strip, cells: Cell[]): number[] =>
  cells.map((cell, index) => {
    if (index === 0) {
      const spot = findStrongestSpot(strip, cell.left - MAX_DISTANCE / 2, cell.left - CLEARANCE);
      return spot / getLowerContrast(cell);
    }
    const previous = cells[index - 1];
    const clearance = Math.min(CLEARANCE, (cell.left - previous.right) / 2 - MIN_SEARCH_RADIUS);
    const maxU = Math.min(previous.right + MAX_DISTANCE, cell.left - clearance);
    const spot = findStrongestSpot(strip, previous.right + clearance, maxU);
    return spot / ((getLowerContrast(previous) + getLowerContrast(cell)) / 2);
  });
