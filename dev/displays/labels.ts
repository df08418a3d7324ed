import { createLine, type Point, type Polygon } from './polygon';

// Polylines on a grid of 5 columns and 7 rows. Each vertex is its column, then its row.
const POLYLINES_BY_CHARACTER: Record<string, string> = {
  A: '06 20 46,14 34',
  C: '41 30 10 01 05 16 36 45',
  D: '00 30 41 45 36 06 00',
  F: '40 00 06,03 33',
  H: '00 06,40 46,03 43',
  L: '00 06 46',
  M: '06 00 24 40 46',
  N: '06 00 46 40',
  O: '10 30 41 45 36 16 05 01 10',
  P: '06 00 30 41 42 33 03',
  S: '41 30 10 01 02 44 45 36 16 05',
  T: '00 40,20 26',
  U: '00 05 16 36 45 40',
  V: '00 26 40',
  W: '00 16 22 36 40',
  X: '00 46,40 06',
  Y: '00 23 40,23 26',
  g: '42 12 03 04 15 45,42 46 37 17',
  h: '00 06,03 12 32 43 46',
  k: '00 06,32 04 46',
  m: '06 02 32 43 46,22 26',
  z: '02 42 06 46',
  '°': '20 40 42 22 20',
  '%': '06 40,00 10 11 01 00,35 45 46 36 35',
  ' ': '',
};

const GRID_STEP = 1 / 6;
const CHARACTER_PITCH = 0.95;
const STROKE_WIDTH = 0.13;

export const measureLabelWidth = (text: string, height: number): number =>
  text.length * CHARACTER_PITCH * height;

/** Outlines printed text, such as a unit or an annunciator, from its top left corner. */
export const outlineLabel = (text: string, [left, top]: Point, height: number): Polygon[] =>
  [...text].flatMap((character, characterIndex) => {
    const polylines = POLYLINES_BY_CHARACTER[character];
    if (polylines === undefined) throw new RangeError(`text has no glyph for "${character}"`);
    const parseVertex = ([column, row]: string): Point => [
      left + (characterIndex * CHARACTER_PITCH + Number(column) * GRID_STEP) * height,
      top + Number(row) * GRID_STEP * height,
    ];
    return polylines.split(',').flatMap((polyline) => {
      const vertices = polyline.split(' ').map(parseVertex);
      return vertices
        .slice(1)
        .map((vertex, index) => createLine(vertices[index], vertex, STROKE_WIDTH * height));
    });
  });
