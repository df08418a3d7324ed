import type { Cell } from './cells';
import { sampleFrame } from './rowFrame';
import { createRange } from './statistics';
import type { Strip } from './strip';

/** From the leftmost stroke of the first digit to the nearest centre of a sign. */
const CLEARANCE = 0.2;
/** A fixed sign can stand several blank digits away. */
const SEARCH_LENGTH = 3;
const SEARCH_STEP = 0.03;
const SEARCH_ROWS = [0.42, 0.46, 0.5, 0.54];
const BAR_SAMPLE_OFFSETS = [-0.05, 0, 0.05];
/** From the centre of the bar to its background. A reflection is thicker than this. */
const BAR_FLANK_OFFSET = 0.14;
/** Strokes this far above or below the bar make it part of a letter or a symbol. */
const HORIZONTAL_CLUTTER_OFFSETS = [-0.5, -0.28, -0.17, 0.17, 0.28, 0.5];
const VERTICAL_CLUTTER_OFFSETS = [-0.17, 0.17];
const CLUTTER_WEIGHT = 0.7;
/** Positions with less contrast than this of the digits' are skipped. */
const MIN_BAR_CONTRAST = 0.15;

const measureBar = (
  { plane, strokes, frame }: Strip,
  u: number,
  v: number,
  ghostContrast: number,
): number => {
  const contrasts = BAR_SAMPLE_OFFSETS.map((offset) => {
    const sampleLevel = (sampleV: number): number => sampleFrame(plane, frame, u + offset, sampleV);
    return (
      sampleLevel(v) -
      Math.max(sampleLevel(v - BAR_FLANK_OFFSET), sampleLevel(v + BAR_FLANK_OFFSET))
    );
  });
  const clutter = Math.max(
    ...HORIZONTAL_CLUTTER_OFFSETS.map((offset) =>
      sampleFrame(strokes.horizontal, frame, u, v + offset),
    ),
    ...VERTICAL_CLUTTER_OFFSETS.map((offset) =>
      sampleFrame(strokes.vertical, frame, u, v + offset),
    ),
  );
  return Math.min(...contrasts) - Math.max(0, clutter - ghostContrast) * CLUTTER_WEIGHT;
};

/** The evidence for a minus sign left of `firstCell`: about 1 for a sign, and 0 for none. */
export const measureMinusSign = (strip: Strip, firstCell: Cell, ghostLevel: number): number => {
  const { glyph, left, right, contrast } = firstCell;
  const maxU = (glyph.digit === '1' ? right : left) - CLEARANCE;
  let strongestBar = 0;
  for (const u of createRange(maxU - SEARCH_LENGTH, maxU, SEARCH_STEP)) {
    for (const v of SEARCH_ROWS) {
      if (sampleFrame(strip.strokes.horizontal, strip.frame, u, v) < contrast * MIN_BAR_CONTRAST)
        continue;
      strongestBar = Math.max(strongestBar, measureBar(strip, u, v, contrast * ghostLevel));
    }
  }
  return strongestBar / contrast;
};
