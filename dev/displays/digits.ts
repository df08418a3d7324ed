import type { DisplayAppearance } from './appearance';
import {
  createLine,
  createOctagon,
  createRectangle,
  type Polygon,
  transformPolygons,
} from './polygon';

export interface DigitRow {
  lit: Polygon[];
  unlit: Polygon[];
  width: number;
}

// Segments a to f run clockwise from the top; g is the middle one.
const DIGIT_SEGMENTS = 'abcdef bc abdeg abcdg bcfg acdfg cdefg abc abcdefg abcfg'.split(' ');

const getLitSegments = (character: string, appearance: DisplayAppearance): string => {
  if (character === ' ') return '';
  if (character === '-') return 'g';
  if (character === '6' && appearance.hasSixAndNineTails) return 'acdefg';
  if (character === '9' && appearance.hasSixAndNineTails) return 'abcdfg';
  if (character === '7' && appearance.hasSevenHook) return 'abcf';
  return DIGIT_SEGMENTS[Number(character)];
};

/** Outlines the top (a), upper left (f) and middle (g) segments; the rest are reflections. */
const outlineBaseSegments = (appearance: DisplayAppearance): Record<'a' | 'f' | 'g', Polygon> => {
  const { digitWidth: width, strokeWidth, segmentGap, segmentShape } = appearance;
  const thickness = strokeWidth * appearance.horizontalStrokeScale;
  const gap = segmentGap * 0.7;
  if (segmentShape === 'bar') {
    const [left, right] = [strokeWidth + gap, width - strokeWidth - gap];
    return {
      a: createRectangle(left, 0, right, thickness),
      f: createRectangle(0, thickness / 3, strokeWidth, 0.5 - gap),
      g: createRectangle(left, 0.5 - thickness / 2, right, 0.5 + thickness / 2),
    };
  }
  const tip = segmentShape === 'hexagon' ? 0.5 : 0.2;
  const outer = segmentShape === 'hexagon' ? 1 : 0.45;
  const mirrorLeftHalf = (half: Polygon): Polygon => [
    ...half,
    ...half.map(([x, y]) => [width - x, y] as const).reverse(),
  ];
  return {
    a: mirrorLeftHalf([
      [strokeWidth + gap, thickness],
      [strokeWidth * tip + gap, thickness * tip],
      [strokeWidth * outer + gap, 0],
    ]),
    f: [
      [0, thickness * outer + gap],
      [strokeWidth * tip, thickness * tip + gap],
      [strokeWidth, thickness + gap],
      [strokeWidth, 0.5 - thickness / 2 - gap],
      [strokeWidth / 2, 0.5 - gap],
      [0, 0.5 - (thickness / 2) * outer - gap],
    ],
    g: mirrorLeftHalf([
      [strokeWidth + gap, 0.5 + thickness / 2],
      [strokeWidth / 2 + gap, 0.5],
      [strokeWidth + gap, 0.5 - thickness / 2],
    ]),
  };
};

const outlineSegments = (appearance: DisplayAppearance): Record<string, Polygon> => {
  const { a, f, g } = outlineBaseSegments(appearance);
  const flipX = (polygon: Polygon): Polygon =>
    polygon.map(([x, y]) => [appearance.digitWidth - x, y]);
  const flipY = (polygon: Polygon): Polygon => polygon.map(([x, y]) => [x, 1 - y]);
  return { a, b: flipX(f), c: flipY(flipX(f)), d: flipY(a), e: flipY(f), f, g };
};

const outlinePoint = (x: number, appearance: DisplayAppearance): Polygon[] => {
  const { pointSize, pointDrop, hasDecimalComma } = appearance;
  const y = 1 - pointSize / 2 + pointDrop;
  const dot = createOctagon([x, y], pointSize);
  const tail = createLine([x, y], [x - pointSize / 3, y + pointSize * 1.4], pointSize / 2);
  return hasDecimalComma ? [dot, tail] : [dot];
};

/** Outlines `text` (digits, `-` and `.`) from x = 0, between y = 0 and the baseline at y = 1. */
export const outlineDigitRow = (text: string, appearance: DisplayAppearance): DigitRow => {
  const { digitWidth, digitGap, minusLength, strokeWidth } = appearance;
  const segments = Object.entries(outlineSegments(appearance));
  const lit: Polygon[] = [];
  const unlit: Polygon[] = [];
  let left = 0;

  if (minusLength !== null) {
    const minus = createRectangle(0, 0.5 - strokeWidth / 2, minusLength, 0.5 + strokeWidth / 2);
    (text.startsWith('-') ? lit : unlit).push(minus);
    left = minusLength + digitGap / 2;
  }

  const cellText = minusLength === null ? text : text.replace('-', '');
  const cells = (' '.repeat(appearance.leadingBlankCount) + cellText).match(/[ \d-]\.?/g) ?? [];
  for (const [cellIndex, cell] of cells.entries()) {
    const isLast = cellIndex === cells.length - 1;
    const scale = isLast ? appearance.lastDigitScale : 1;
    const litSegments = getLitSegments(cell[0], appearance);
    for (const [name, polygon] of segments) {
      (litSegments.includes(name) ? lit : unlit).push(
        polygon.map(([x, y]) => [left + x * scale, 1 - (1 - y) * scale]),
      );
    }
    const hasPoint = cell.endsWith('.');
    const gap = digitGap + (hasPoint ? appearance.pointGap : 0);
    left += digitWidth * scale + gap;
    if (!isLast) (hasPoint ? lit : unlit).push(...outlinePoint(left - gap / 2, appearance));
  }

  const shear = Math.tan((appearance.slantDeg * Math.PI) / 180);
  const slantPolygons = (polygons: Polygon[]): Polygon[] =>
    transformPolygons(polygons, ([x, y]) => [x + (1 - y) * shear, y]);
  return { lit: slantPolygons(lit), unlit: slantPolygons(unlit), width: left - digitGap + shear };
};
