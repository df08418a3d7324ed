import { type Axis, blurAlongAxis, getLineLayout, type Plane } from './image';

export interface StrokeMaps {
  /** The contrast of each pixel as part of a vertical stroke, in 8-bit levels. */
  vertical: Plane;
  horizontal: Plane;
  /** The source plane, blurred along its rows. */
  rowBlurred: Plane;
}

/** Where the background is sampled on each side of a stroke, to suit thin and bold digits. */
const FLANK_DISTANCES = [0.09, 0.16, 0.25];
/** Suppresses noise and dust without widening the stroke. */
const BLUR_RADIUS_ALONG_STROKE = 0.05;

/**
 * How much lighter each pixel is than the background on both of its sides along `axis`, as the
 * harmonic mean of the two contrasts. The edge of a bezel, shadow or reflection has contrast on
 * one side only, and gives 0.
 */
const measureRidges = (plane: Plane, axis: Axis, digitHeightPx: number): Plane => {
  const { lineCount, lineStride, length, stride } = getLineLayout(plane, axis);
  const [near, middle, far] = FLANK_DISTANCES.map((distance) =>
    Math.round(distance * digitHeightPx),
  );
  const { values } = plane;
  const ridges = new Float32Array(values.length);
  const paddedLine = new Float32Array(length + 2 * far);
  // The darkest of three samples. The same set serves as a flank of the pixels on either side.
  const flanks = new Float32Array(length + far + near);
  for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
    const first = lineIndex * lineStride;
    for (let i = 0; i < length; i++) paddedLine[far + i] = values[first + i * stride];
    paddedLine.fill(paddedLine[far], 0, far).fill(paddedLine[far + length - 1], far + length);
    for (let i = 0; i < length + far + near; i++) {
      const nearValue = paddedLine[i];
      const middleValue = paddedLine[i + middle - near];
      const farValue = paddedLine[i + far - near];
      const darker = nearValue < middleValue ? nearValue : middleValue;
      flanks[i] = darker < farValue ? darker : farValue;
    }
    for (let i = 0; i < length; i++) {
      const value = paddedLine[far + i];
      const before = value - flanks[i];
      const after = value - flanks[i + far + near];
      if (before > 0 && after > 0)
        ridges[first + i * stride] = (2 * before * after) / (before + after);
    }
  }
  return { ...plane, values: ridges };
};

/** Finds the strokes of `plane` that are lighter than their background. */
export const computeStrokeMaps = (plane: Plane, digitHeightPx: number): StrokeMaps => {
  const radius = Math.round(BLUR_RADIUS_ALONG_STROKE * digitHeightPx);
  const rowBlurred = blurAlongAxis(plane, 'x', radius);
  return {
    vertical: measureRidges(blurAlongAxis(plane, 'y', radius), 'x', digitHeightPx),
    horizontal: measureRidges(rowBlurred, 'y', digitHeightPx),
    rowBlurred,
  };
};
