import type { Plane } from './image';
import { mapToPlane, type RowFrame } from './rowFrame';
import type { StrokeMaps } from './strokes';

/** Stroke contrast along a row of digits, at the heights where segments are and are not. */
export interface RowProfiles {
  /** Samples per digit height. */
  resolution: number;
  top: Float32Array;
  middle: Float32Array;
  bottom: Float32Array;
  upper: Float32Array;
  lower: Float32Array;
  /** Horizontal strokes halfway between the horizontal segments. */
  between: Float32Array;
  /** Vertical strokes just above and below the row. */
  above: Float32Array;
  below: Float32Array;
}

const sampleLine = (plane: Plane, frame: RowFrame, v: number, resolution: number): Float32Array => {
  const { width, height, values } = plane;
  const samples = new Float32Array(Math.ceil(frame.length * resolution));
  const start = mapToPlane(frame, 0, v);
  const next = mapToPlane(frame, 1 / resolution, v);
  const [stepX, stepY] = [next.x - start.x, next.y - start.y];
  let [x, y] = [start.x + 0.5, start.y + 0.5];
  for (let index = 0, count = samples.length; index < count; index++, x += stepX, y += stepY) {
    if (x >= 0 && y >= 0 && x < width && y < height) {
      samples[index] = values[(y | 0) * width + (x | 0)];
    }
  }
  return samples;
};

export const sampleProfiles = (
  { vertical, horizontal }: StrokeMaps,
  frame: RowFrame,
  resolution: number,
): RowProfiles => {
  const sampleMaximum = (v0: number, v1: number): Float32Array => {
    const other = sampleLine(horizontal, frame, v1, resolution);
    return sampleLine(horizontal, frame, v0, resolution).map((value, index) =>
      Math.max(value, other[index]),
    );
  };
  const sampleVertical = (centre: number): Float32Array => {
    const [a, b, c] = [-0.1, 0, 0.1].map((v) =>
      sampleLine(vertical, frame, centre + v, resolution),
    );
    return a.map((value, i) => (value + b[i] + c[i] + Math.min(value, b[i], c[i])) / 4);
  };
  return {
    resolution,
    top: sampleMaximum(-0.02, 0.02),
    middle: sampleMaximum(0.47, 0.52),
    bottom: sampleMaximum(0.98, 1.02),
    upper: sampleVertical(0.26),
    lower: sampleVertical(0.74),
    between: sampleMaximum(0.25, 0.75),
    above: sampleLine(vertical, frame, -0.18, resolution),
    below: sampleLine(vertical, frame, 1.18, resolution),
  };
};
