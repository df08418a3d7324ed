import { computeSum } from './statistics';

/**
 * An array of segments is in the usual order, a to g:
 *
 *      a
 *    f   b
 *      g
 *    e   c
 *      d
 */
export const SEGMENT_NAMES = 'abcdefg';

export interface Glyph {
  digit: string;
  /** Indices into `SEGMENT_NAMES`. */
  litSegments: number[];
  /** Subtracted from the score of a digit's rarer form. */
  penalty: number;
}

/** Below one half, since glare and blur weaken a lit segment but rarely light an unlit one. */
const LIT_THRESHOLD = 0.34;

const defineGlyph = (digit: string, segmentNames: string, penalty = 0): Glyph => ({
  digit,
  litSegments: [...segmentNames].map((name) => SEGMENT_NAMES.indexOf(name)),
  penalty,
});

const GLYPHS: Glyph[] = [
  defineGlyph('0', 'abcdef'),
  defineGlyph('1', 'bc'),
  defineGlyph('2', 'abdeg'),
  defineGlyph('3', 'abcdg'),
  defineGlyph('4', 'bcfg'),
  defineGlyph('5', 'acdfg'),
  defineGlyph('6', 'acdefg'),
  defineGlyph('6', 'cdefg', 0.1),
  defineGlyph('7', 'abc'),
  defineGlyph('7', 'abcf', 0.05),
  defineGlyph('8', 'abcdefg'),
  defineGlyph('9', 'abcdfg'),
  defineGlyph('9', 'abcfg', 0.1),
];

interface GlyphMatch {
  glyph: Glyph;
  score: number;
}

/** The common glyphs by the bit mask of their lit segments, with a in the lowest bit. */
const COMMON_GLYPHS_BY_MASK = new Map(
  GLYPHS.filter(({ penalty }) => penalty === 0).map((glyph) => [
    computeSum(glyph.litSegments.map((index) => 1 << index)),
    glyph,
  ]),
);

/** A common glyph that has exactly the lit segments cannot be beaten, which saves the search. */
const matchExactly = (segments: number[]): GlyphMatch | null => {
  let mask = 0;
  let score = 0;
  for (let index = 0; index < segments.length; index++) {
    const gain = segments[index] - LIT_THRESHOLD;
    if (gain > 0) {
      mask |= 1 << index;
      score += gain;
    }
  }
  const glyph = COMMON_GLYPHS_BY_MASK.get(mask);
  return glyph ? { glyph, score } : null;
};

const searchGlyphs = (segments: number[], missingSegmentWeight: number): GlyphMatch => {
  const gains = segments.map(
    (level) => (level - LIT_THRESHOLD) * (level > LIT_THRESHOLD ? 1 : missingSegmentWeight),
  );
  let bestGlyph = GLYPHS[0];
  let bestScore = -Infinity;
  for (let glyphIndex = 0; glyphIndex < GLYPHS.length; glyphIndex++) {
    const { litSegments, penalty } = GLYPHS[glyphIndex];
    let score = -penalty;
    for (let index = litSegments.length - 1; index >= 0; index--)
      score += gains[litSegments[index]];
    if (score > bestScore) {
      bestGlyph = GLYPHS[glyphIndex];
      bestScore = score;
    }
  }
  return { glyph: bestGlyph, score: bestScore };
};

/**
 * The glyph that best explains `segments`, whose levels run from 0 (unlit) to 1 (lit).
 * `missingSegmentWeight` scales the cost of a glyph's segment that is not lit.
 */
export const matchGlyph = (segments: number[], missingSegmentWeight = 1): GlyphMatch =>
  matchExactly(segments) ?? searchGlyphs(segments, missingSegmentWeight);
