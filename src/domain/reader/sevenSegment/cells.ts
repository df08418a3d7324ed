import { type Glyph, GLYPHS } from './glyphs';
import type { RowProfiles } from './profiles';

/** One digit position. `left` and `right` are the u of its vertical segments' centre lines. */
export interface Cell {
  left: number;
  right: number;
  glyph: Glyph;
  /** The contrast of its strongest segments, in 8-bit levels. */
  contrast: number;
  /** The contrast of segments a to g, where 1 is fully lit. */
  segments: number[];
  /** Strokes where no digit has any, where 1 is as strong as a lit segment. */
  clutter: number;
  score: number;
}

export const LIT_THRESHOLD = 0.42;
const MIN_RELATIVE_CONTRAST = 0.45;
const CELL_PENALTY = 0.35;

const averageSpan = (profile: Float32Array, left: number, width: number): number => {
  const a = profile[(left + width * 0.3 + 0.5) | 0] ?? 0;
  const b = profile[(left + width * 0.5 + 0.5) | 0] ?? 0;
  const c = profile[(left + width * 0.7 + 0.5) | 0] ?? 0;
  return (a + b + c + Math.min(a, b, c)) / 4;
};

export const measureCell = (
  profiles: RowProfiles,
  rightIndex: number,
  width: number,
  rowContrast: number,
): Cell => {
  const { upper, lower, above, below, resolution } = profiles;
  const leftIndex = rightIndex - width;
  const contrasts = [
    averageSpan(profiles.top, leftIndex, width),
    upper[rightIndex],
    lower[rightIndex],
    averageSpan(profiles.bottom, leftIndex, width),
    lower[leftIndex] ?? 0,
    upper[leftIndex] ?? 0,
    averageSpan(profiles.middle, leftIndex, width),
  ];
  let [first, second] = [0, 0];
  for (let index = 0; index < 7; index++) {
    const value = contrasts[index];
    if (value > first) {
      second = first;
      first = value;
    } else if (value > second) second = value;
  }
  const contrast = second;
  const scale = Math.max(Math.min(first, second * 1.1), rowContrast * MIN_RELATIVE_CONTRAST);
  const segments = contrasts.map((value) => (value < scale ? value / scale : 1));

  let glyph = GLYPHS[0];
  let glyphScore = -Infinity;
  for (let glyphIndex = 0; glyphIndex < GLYPHS.length; glyphIndex++) {
    const { litSegments, penalty } = GLYPHS[glyphIndex];
    const count = litSegments.length;
    let score = -penalty - count * LIT_THRESHOLD;
    for (let index = 0; index < count; index++) score += segments[litSegments[index]];
    if (score > glyphScore) {
      glyph = GLYPHS[glyphIndex];
      glyphScore = score;
    }
  }

  const centre = (leftIndex + width / 2 + 0.5) | 0;
  const interior = (upper[centre] ?? 0) + (lower[centre] ?? 0) + (profiles.between[centre] ?? 0);
  const overshoot = above[rightIndex] + below[rightIndex];
  const clutter = (interior * (glyph.text === '1' ? 0.4 : 0.8) + overshoot * 0.6) / scale;
  const weight = Math.sqrt(Math.min(1, scale / rowContrast));
  const sharpness = (contrasts[1] + contrasts[2] + contrasts[4] + contrasts[5]) / rowContrast;
  return {
    left: leftIndex / resolution,
    right: rightIndex / resolution,
    glyph,
    contrast,
    segments,
    clutter,
    score: (glyphScore - clutter) * weight - CELL_PENALTY + 0.02 * Math.min(sharpness, 6),
  };
};
