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
/** Lacking one of its own segments counts against a glyph more than having it counts for it. */
const MISSING_SEGMENT_WEIGHT = 1.35;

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

/** The glyph that best explains `segments`, whose levels run from 0 (unlit) to 1 (lit). */
export const matchGlyph = (segments: number[]): { glyph: Glyph; score: number } => {
  const gains = segments.map(
    (level) => (level - LIT_THRESHOLD) * (level > LIT_THRESHOLD ? 1 : MISSING_SEGMENT_WEIGHT),
  );
  let bestGlyph = GLYPHS[0];
  let bestScore = -Infinity;
  for (let glyphIndex = 0; glyphIndex < GLYPHS.length; glyphIndex++) {
    const { litSegments, penalty } = GLYPHS[glyphIndex];
    let score = -penalty;
    for (let index = 0; index < litSegments.length; index++) score += gains[litSegments[index]];
    if (score > bestScore) {
      bestGlyph = GLYPHS[glyphIndex];
      bestScore = score;
    }
  }
  return { glyph: bestGlyph, score: bestScore };
};
