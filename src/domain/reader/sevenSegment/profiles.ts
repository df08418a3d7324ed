import type { Plane } from './image';
import { mapToPlane, type RowFrame } from './rowFrame';
import { createRange } from './statistics';
import type { StrokeMaps } from './strokes';

/** One value for each u along a row of digits. */
export type Profile = Float32Array;

/** Stroke contrast along a row, at the heights where digits have segments and where they do not. */
export interface RowProfiles {
  /** Samples per digit height. */
  resolution: number;
  /** Horizontal strokes: segments a, g and d. */
  top: Profile;
  middle: Profile;
  bottom: Profile;
  /** Vertical strokes: segments f and b, then e and c. */
  upper: Profile;
  lower: Profile;
  /** Strokes of either direction that would be inside the loops of an 8 centred here. */
  interior: Profile;
  /** Vertical strokes that continue beyond the row, as the side of a bezel does. */
  overshoot: Profile;
}

/** How far a horizontal segment may lie from its nominal v. */
const HORIZONTAL_TOLERANCE = 0.035;
/** The v of segment g, of f and b, and of e and c. Many displays have g a little above centre. */
const MIDDLE_V = 0.495;
const UPPER_V = 0.26;
const LOWER_V = 0.74;
/** From a top or bottom segment to the background inside the digit. */
const LOOP_OFFSET = 0.2;
/** Half the width of the widest vertical stroke, which is not background. */
const STROKE_RADIUS = 0.15;
/** Half the length of a line that is too long to be a segment. */
const LONG_LINE_RADIUS = 0.65;
const VERTICAL_SAMPLE_SPACING = 0.1;
const OVERSHOOT_DISTANCE = 0.18;
/** A bezel is upright, so it passes the slanted row at another u above than below. */
const OVERSHOOT_TOLERANCE = 0.14;
const CROSSING_LINE_WEIGHT = 2;

/** The value at `index`, or 0 beyond the ends. */
export const readProfile = (profile: Profile, index: number): number =>
  index >= 0 && index < profile.length ? profile[index] : 0;

/** The mean of three samples, biased to the lowest: a segment is lit along its whole length. */
export const combineSegmentSamples = (a: number, b: number, c: number): number =>
  (a + b + c + Math.min(a, b, c)) / 4;

/** The highest contrast of a vertical stroke between `minU` and `maxU` that ends within the row. */
export const findStrongestStroke = (
  { upper, lower, overshoot, resolution }: RowProfiles,
  minU: number,
  maxU: number,
): number => {
  const contrasts = createRange(Math.round(minU * resolution), maxU * resolution, 1).map(
    (i) => Math.max(readProfile(upper, i), readProfile(lower, i)) - readProfile(overshoot, i),
  );
  return Math.max(0, ...contrasts);
};

/** The sliding maximum over ±`radius` samples. The window triples with each pass. */
export const dilateProfile = (profile: Profile, radius: number): Profile => {
  const last = profile.length - 1;
  let dilated = profile;
  for (let coveredRadius = 0; coveredRadius < radius;) {
    const step = Math.min(2 * coveredRadius + 1, radius - coveredRadius);
    const source = dilated;
    dilated = new Float32Array(last + 1);
    for (let i = 0; i <= last; i++) {
      const before = source[i > step ? i - step : 0];
      const after = source[i + step < last ? i + step : last];
      const outer = before > after ? before : after;
      const centre = source[i];
      dilated[i] = outer > centre ? outer : centre;
    }
    coveredRadius += step;
  }
  return dilated;
};

export const selectStronger = (first: Profile, second: Profile): Profile =>
  first.map((value, index) => Math.max(value, second[index]));

const negateProfile = (profile: Profile): Profile => profile.map((value) => -value);

/** The morphological opening: `profile` without its peaks that are narrower than ±`radius`. */
const openProfile = (profile: Profile, radius: number): Profile =>
  dilateProfile(negateProfile(dilateProfile(negateProfile(profile), radius)), radius);

/** Removes bezel edges, rules and bar graphs. */
const removeLongLines = (profile: Profile, resolution: number): Profile => {
  const longLines = openProfile(profile, Math.round(LONG_LINE_RADIUS * resolution));
  return profile.map((value, index) => value - longLines[index]);
};

const sampleLine = (plane: Plane, frame: RowFrame, v: number, resolution: number): Profile => {
  const { width, height, values } = plane;
  const sampleCount = Math.ceil(frame.length * resolution);
  const samples = new Float32Array(sampleCount);
  const start = mapToPlane(frame, 0, v);
  const next = mapToPlane(frame, 1 / resolution, v);
  const [stepX, stepY] = [next.x - start.x, next.y - start.y];
  let [x, y] = [start.x + 0.5, start.y + 0.5];
  for (let index = 0; index < sampleCount; index++, x += stepX, y += stepY) {
    if (x >= 0 && y >= 0 && x < width && y < height) {
      samples[index] = values[(y | 0) * width + (x | 0)];
    }
  }
  return samples;
};

export const sampleProfiles = (
  strokes: StrokeMaps,
  frame: RowFrame,
  resolution: number,
): RowProfiles => {
  const sampleAt = (plane: Plane, v: number): Profile => sampleLine(plane, frame, v, resolution);

  const sampleStrongestLine = (rows: number[]): Profile =>
    rows.map((v) => sampleAt(strokes.horizontal, v)).reduce(selectStronger);

  const sampleHorizontalSegments = (v: number): Profile => {
    const rows = [v - HORIZONTAL_TOLERANCE, v, v + HORIZONTAL_TOLERANCE];
    return removeLongLines(sampleStrongestLine(rows), resolution);
  };

  // The shadow of the bezel can hide the outer side of a top or bottom segment.
  const sampleOuterSegments = (v: number, loopV: number): Profile => {
    const loop = openProfile(
      sampleAt(strokes.rowBlurred, loopV),
      Math.round(STROKE_RADIUS * resolution),
    );
    // A loop level of 0 lies outside the plane.
    const steps = sampleAt(strokes.rowBlurred, v).map((value, i) =>
      loop[i] === 0 ? 0 : Math.max(0, value - loop[i]),
    );
    const oneSided = removeLongLines(steps, resolution);
    return selectStronger(sampleHorizontalSegments(v), oneSided);
  };

  const sampleVerticalSegments = (v: number): Profile => {
    const before = sampleAt(strokes.vertical, v - VERTICAL_SAMPLE_SPACING);
    const after = sampleAt(strokes.vertical, v + VERTICAL_SAMPLE_SPACING);
    return sampleAt(strokes.vertical, v).map((value, i) =>
      combineSegmentSamples(before[i], value, after[i]),
    );
  };

  const sampleOvershoot = (): Profile => {
    const above = sampleAt(strokes.vertical, -OVERSHOOT_DISTANCE);
    const below = sampleAt(strokes.vertical, 1 + OVERSHOOT_DISTANCE);
    const radius = Math.round(OVERSHOOT_TOLERANCE * resolution);
    const nearAbove = dilateProfile(above, radius);
    const nearBelow = dilateProfile(below, radius);
    return above.map(
      (value, i) => value + below[i] + CROSSING_LINE_WEIGHT * Math.min(nearAbove[i], nearBelow[i]),
    );
  };

  const upper = sampleVerticalSegments(UPPER_V);
  const lower = sampleVerticalSegments(LOWER_V);
  return {
    resolution,
    top: sampleOuterSegments(0, LOOP_OFFSET),
    middle: sampleHorizontalSegments(MIDDLE_V),
    bottom: sampleOuterSegments(1, 1 - LOOP_OFFSET),
    upper,
    lower,
    interior: sampleStrongestLine([UPPER_V, LOWER_V]).map(
      (value, i) => value + upper[i] + lower[i],
    ),
    overshoot: sampleOvershoot(),
  };
};
