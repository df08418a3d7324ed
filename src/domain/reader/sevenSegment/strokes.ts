import { type Axis, blurAlongAxis, getLineLayout, type Plane } from './image';

/** 1 for digits lighter than their background, -1 for darker ones. */
export type Polarity = 1 | -1;

/** The contrast of each pixel as part of a vertical and of a horizontal stroke, in 8-bit levels. */
export interface StrokeMaps {
  vertical: Plane;
  horizontal: Plane;
}

/** Where the background is sampled on each side of a stroke, in digit heights. */
const FLANK_DISTANCES = [0.09, 0.16, 0.25];
const BLUR_RADIUS_ALONG_STROKE = 0.05;

/**
 * How far each pixel stands out from the background on both of its sides along `axis`.
 * The edge of a bezel, shadow or reflection has contrast on one side only, and gives 0.
 */
const measureRidges = (plane: Plane, axis: Axis, polarity: Polarity, heightPx: number): Plane => {
  const { lineCount, lineStride, length, stride } = getLineLayout(plane, axis);
  const [near, middle, far] = FLANK_DISTANCES.map((distance) => Math.round(distance * heightPx));
  const { values } = plane;
  const ridges = new Float32Array(values.length);
  const line = new Float32Array(length + 2 * far);
  const flanks = new Float32Array(length + 2 * far);
  for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
    const first = lineIndex * lineStride;
    for (let i = 0; i < length; i++) line[far + i] = values[first + i * stride] * polarity;
    line.fill(line[far], 0, far).fill(line[far + length - 1], far + length);
    for (let i = 0; i < length + far + near; i++) {
      const a = line[i];
      const b = line[i + middle - near];
      const c = line[i + far - near];
      const m = a < b ? a : b;
      flanks[i] = m < c ? m : c;
    }
    for (let i = 0; i < length; i++) {
      const before = flanks[i];
      const after = flanks[i + far + near];
      const contrast = line[far + i] - (before > after ? before : after);
      if (contrast > 0) ridges[first + i * stride] = contrast;
    }
  }
  return { ...plane, values: ridges };
};

export const computeStrokeMaps = (
  plane: Plane,
  polarity: Polarity,
  digitHeightPx: number,
): StrokeMaps => {
  const radius = Math.round(BLUR_RADIUS_ALONG_STROKE * digitHeightPx);
  return {
    vertical: measureRidges(blurAlongAxis(plane, 'y', radius), 'x', polarity, digitHeightPx),
    horizontal: measureRidges(blurAlongAxis(plane, 'x', radius), 'y', polarity, digitHeightPx),
  };
};
