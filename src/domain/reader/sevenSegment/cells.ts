import { type Glyph, matchGlyph } from './glyphs';
import { combineSegmentSamples, type Profile, readProfile, type RowProfiles } from './profiles';

/** One digit position. `left` and `right` are the u of its vertical segments' centre lines. */
export interface Cell {
  left: number;
  right: number;
  glyph: Glyph;
  /** The contrast of its lit segments, in 8-bit levels. */
  contrast: number;
  /** Segments a to g, from 0 (unlit) to 1 (lit). */
  segments: number[];
  /** Strokes where no digit has any, on the scale of `segments`. */
  clutter: number;
  /** Positive if a digit explains the strokes better than a blank does. */
  score: number;
}

/** A cell is normalised by its own contrast, to follow uneven light, down to this of the row's. */
const MIN_RELATIVE_CONTRAST = 0.45;
/** How far the strongest segment may raise the lit level above the second strongest. */
const MAX_LIT_LEVEL_RATIO = 1.1;
/** The evidence that a digit needs to beat a blank. */
const CELL_PENALTY = 0.45;
/** Keeps the facing strokes of two digits from passing for a 0 without its top and bottom. */
const MISSING_SEGMENT_WEIGHT = 1.5;
const INTERIOR_WEIGHT = 0.8;
/** The cell of a leading 1 is often narrow, with the sign or an annunciator in the unused part. */
const INTERIOR_WEIGHT_OF_ONE = 0.4;
const OVERSHOOT_WEIGHT = 0.6;
/** A horizontal stroke that continues to the right shows that the cell ends on a left segment. */
const CONTINUATION_WEIGHT = 0.5;
const CONTINUATION_DISTANCES = [0.12, 0.22];
/** Breaks ties towards the centre lines of the vertical strokes. */
const CENTRING_WEIGHT = 0.02;
const MAX_CENTRING_CONTRAST = 6;

const measureHorizontalSegment = (profile: Profile, leftIndex: number, width: number): number =>
  combineSegmentSamples(
    readProfile(profile, Math.round(leftIndex + width * 0.3)),
    readProfile(profile, Math.round(leftIndex + width * 0.5)),
    readProfile(profile, Math.round(leftIndex + width * 0.7)),
  );

const measureContinuation = (profile: Profile, rightIndex: number, resolution: number): number =>
  Math.min(
    readProfile(profile, rightIndex + Math.round(CONTINUATION_DISTANCES[0] * resolution)),
    readProfile(profile, rightIndex + Math.round(CONTINUATION_DISTANCES[1] * resolution)),
  );

/** Every digit lights at least two segments, so the two strongest give the lit level. */
const estimateLitLevel = (contrasts: number[]): number => {
  let strongest = 0;
  let secondStrongest = 0;
  for (let index = 0; index < contrasts.length; index++) {
    const contrast = contrasts[index];
    if (contrast > strongest) {
      secondStrongest = strongest;
      strongest = contrast;
    } else if (contrast > secondStrongest) secondStrongest = contrast;
  }
  return Math.min(strongest, secondStrongest * MAX_LIT_LEVEL_RATIO);
};

/** Scores the hypothesis of a digit `width` samples wide whose right segments are at `rightIndex`. */
export const measureCell = (
  profiles: RowProfiles,
  rightIndex: number,
  width: number,
  rowContrast: number,
): Cell => {
  const { top, middle, bottom, upper, lower, resolution } = profiles;
  const leftIndex = rightIndex - width;
  const a = measureHorizontalSegment(top, leftIndex, width);
  const b = upper[rightIndex];
  const c = lower[rightIndex];
  const d = measureHorizontalSegment(bottom, leftIndex, width);
  const e = readProfile(lower, leftIndex);
  const f = readProfile(upper, leftIndex);
  const g = measureHorizontalSegment(middle, leftIndex, width);
  const contrasts = [a, b, c, d, e, f, g];

  const contrast = estimateLitLevel(contrasts);
  const litLevel = Math.max(contrast, rowContrast * MIN_RELATIVE_CONTRAST);
  const segments = contrasts.map((value) => (value < litLevel ? value / litLevel : 1));
  const { glyph, score: glyphScore } = matchGlyph(segments, MISSING_SEGMENT_WEIGHT);

  const interior = readProfile(profiles.interior, Math.round(leftIndex + width / 2));
  const continuation =
    measureContinuation(top, rightIndex, resolution) +
    measureContinuation(middle, rightIndex, resolution);
  const clutter =
    (interior * (glyph.digit === '1' ? INTERIOR_WEIGHT_OF_ONE : INTERIOR_WEIGHT) +
      profiles.overshoot[rightIndex] * OVERSHOOT_WEIGHT +
      continuation * CONTINUATION_WEIGHT) /
    litLevel;

  const faintnessDiscount = Math.sqrt(Math.min(1, litLevel / rowContrast));
  const centring = CENTRING_WEIGHT * Math.min((b + c + e + f) / rowContrast, MAX_CENTRING_CONTRAST);
  const score = (glyphScore - clutter) * faintnessDiscount + centring - CELL_PENALTY;
  return {
    left: leftIndex / resolution,
    right: rightIndex / resolution,
    glyph,
    contrast,
    segments,
    clutter,
    score,
  };
};

/** How far the weakest lit segment of a cell is above its strongest unlit one. */
export const measureSegmentMargin = ({ segments, glyph }: Cell): number => {
  const litLevels = glyph.litSegments.map((index) => segments[index]);
  const unlitLevels = segments.filter((_, index) => !glyph.litSegments.includes(index));
  return Math.min(...litLevels) - Math.max(0, ...unlitLevels);
};
