import type { Cell } from './cells';
import { SEGMENT_NAMES } from './glyphs';
import type { Plane } from './image';
import { createFrame, mapToPlane, type Point, type RowFrame, samplePixel } from './rowFrame';
import type { StrokeMaps } from './strokes';

/** A correction of a frame, in digit heights. */
interface Adjustment {
  top: number;
  bottom: number;
  /** Rotation: lowers the right end of the digits and raises the left. */
  tilt: number;
  /** Perspective: shortens the right end and lengthens the left. */
  taper: number;
  slant: number;
  /** Perspective: slants the two ends in opposite directions. */
  convergence: number;
  shift: number;
}

/** A point of the frame. `position` runs from −1 at the first digit to 1 at the last. */
interface Anchor extends Point {
  position: number;
  v: number;
}

/** A point that should lie on a stroke of `plane`, or with a negative weight, beyond its end. */
interface Probe extends Anchor {
  plane: Plane;
  weight: number;
}

const NO_ADJUSTMENT: Adjustment = {
  top: 0,
  bottom: 0,
  tilt: 0,
  taper: 0,
  slant: 0,
  convergence: 0,
  shift: 0,
};
const INITIAL_STEPS: Adjustment = {
  top: 0.08,
  bottom: 0.08,
  tilt: 0.08,
  taper: 0.04,
  slant: 0.04,
  convergence: 0.04,
  shift: 0.04,
};
const STEP_SCALES = [1, 0.5, 0.5, 0.25, 0.25];
/** Quadratic penalties on what one or two digits cannot determine. */
const TILT_PENALTY = 20;
const PERSPECTIVE_PENALTY = 50;

const V_BY_HORIZONTAL_SEGMENT: Record<string, number | undefined> = { a: 0, g: 0.5, d: 1 };
/** Probes across a stroke centre the frame on it. */
const HORIZONTAL_PROBE_OFFSETS = [-0.03, 0, 0.03];
const HORIZONTAL_PROBE_WEIGHT = 0.7;
/** A horizontal segment may only seem unlit because the frame misses it. */
const UNLIT_HORIZONTAL_PROBE_WEIGHT = 0.42;
/** `depth` is the distance from the top or the bottom of the row. */
const VERTICAL_PROBES = [
  { offset: 0, depth: -0.08, weight: -0.5 },
  { offset: 0, depth: 0.06, weight: 0.4 },
  { offset: -0.025, depth: 0.15, weight: 0.5 },
  { offset: 0.025, depth: 0.15, weight: 0.5 },
  { offset: 0, depth: 0.38, weight: 0.7 },
];

const listProbes = (
  strokes: StrokeMaps,
  { left, right, glyph, contrast }: Cell,
  createAnchor: (u: number, v: number) => Anchor,
): Probe[] => {
  const createProbe = (plane: Plane, u: number, v: number, weight: number): Probe => {
    const { x, y, position } = createAnchor(u, v);
    return { x, y, position, v, plane, weight: weight / Math.max(contrast, 1) };
  };
  return [...SEGMENT_NAMES].flatMap((name, segment) => {
    const isLit = glyph.litSegments.includes(segment);
    const v = V_BY_HORIZONTAL_SEGMENT[name];
    if (v !== undefined) {
      const weight = isLit ? HORIZONTAL_PROBE_WEIGHT : UNLIT_HORIZONTAL_PROBE_WEIGHT;
      return HORIZONTAL_PROBE_OFFSETS.map((offset) =>
        createProbe(strokes.horizontal, (left + right) / 2, v + offset, weight),
      );
    }
    if (!isLit) return [];
    const u = name === 'b' || name === 'c' ? right : left;
    const isUpper = name === 'b' || name === 'f';
    return VERTICAL_PROBES.map(({ offset, depth, weight }) =>
      createProbe(strokes.vertical, u + offset, isUpper ? depth : 1 - depth, weight),
    );
  });
};

const displaceAnchor = (
  { x, y, position, v }: Anchor,
  adjustment: Adjustment,
  digitHeightPx: number,
): Point => {
  const { top, bottom, tilt, taper, slant, convergence, shift } = adjustment;
  const elevation = 1 - 2 * v;
  return {
    x: x + ((slant + convergence * position) * elevation + shift) * digitHeightPx,
    y: y + (top * (1 - v) + bottom * v + (tilt + taper * elevation) * position) * digitHeightPx,
  };
};

/** Coordinate ascent with shrinking steps. */
const optimizeAdjustment = (getScore: (adjustment: Adjustment) => number): Adjustment => {
  let best = NO_ADJUSTMENT;
  let bestScore = getScore(best);
  for (const scale of STEP_SCALES) {
    for (const key of Object.keys(INITIAL_STEPS) as (keyof Adjustment)[]) {
      const step = INITIAL_STEPS[key] * scale;
      for (const value of [best[key] - step, best[key] + step]) {
        const candidate = { ...best, [key]: value };
        const score = getScore(candidate);
        if (score > bestScore) [best, bestScore] = [candidate, score];
      }
    }
  }
  return best;
};

/** Moves the corners of `frame` so that the lit segments of `cells` lie on strokes. */
export const alignFrame = (strokes: StrokeMaps, frame: RowFrame, cells: Cell[]): RowFrame => {
  const centre = (cells[0].left + cells[cells.length - 1].right) / 2;
  const halfLength = Math.max(1, centre - cells[0].left);
  const digitHeightPx = mapToPlane(frame, centre, 1).y - mapToPlane(frame, centre, 0).y;
  const createAnchor = (u: number, v: number): Anchor => {
    const { x, y } = mapToPlane(frame, u, v);
    return { x, y, position: (u - centre) / halfLength, v };
  };
  const probes = cells.flatMap((cell) => listProbes(strokes, cell, createAnchor));

  const adjustment = optimizeAdjustment((candidate) => {
    const { tilt, taper, convergence } = candidate;
    let score = -TILT_PENALTY * tilt ** 2 - PERSPECTIVE_PENALTY * (taper ** 2 + convergence ** 2);
    for (let index = 0; index < probes.length; index++) {
      const probe = probes[index];
      const { x, y } = displaceAnchor(probe, candidate, digitHeightPx);
      score += probe.weight * samplePixel(probe.plane, x, y);
    }
    return score;
  });

  const moveCorner = (u: number, v: number): Point =>
    displaceAnchor(createAnchor(u, v), adjustment, digitHeightPx);
  return createFrame({
    topLeft: moveCorner(0, 0),
    topRight: moveCorner(frame.length, 0),
    bottomLeft: moveCorner(0, 1),
    bottomRight: moveCorner(frame.length, 1),
  });
};
