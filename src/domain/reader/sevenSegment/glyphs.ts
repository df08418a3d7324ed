/**
 * Segment indices 0 to 6 are the usual a to g:
 *
 *      a
 *    f   b
 *      g
 *    e   c
 *      d
 */
const SEGMENT_NAMES = 'abcdefg';

export interface Glyph {
  text: string;
  litSegments: number[];
  /** Subtracted from the score of a rare glyph, in units of one lit segment's contrast. */
  penalty: number;
}

const defineGlyph = (text: string, segmentNames: string, penalty = 0): Glyph => ({
  text,
  litSegments: [...segmentNames].map((name) => SEGMENT_NAMES.indexOf(name)),
  penalty,
});

export const GLYPHS: Glyph[] = [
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
