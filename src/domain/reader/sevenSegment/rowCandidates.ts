import type { Plane } from './image';
import { createFrame, type RowFrame } from './rowFrame';
import { computeQuantile, createRange, findBest } from './statistics';
import type { StrokeMaps } from './strokes';

interface StrokePixel {
  x: number;
  y: number;
  weight: number;
}

interface Band {
  top: number;
  bottom: number;
}

/** ±8.5°. */
const ROTATION_SLOPES = createRange(-0.15, 0.15, 0.015);
/** −10° to 21°: the italic slant of the digits, plus rotation and perspective. */
const SLANT_SLOPES = createRange(-0.18, 0.39, 0.03);
/** Pixel weights saturate at this quantile, so that a strong bezel cannot outvote faint digits. */
const SATURATION_QUANTILE = 0.95;
const QUANTILE_SAMPLE_STRIDE = 11;
const MIN_PIXEL_WEIGHT = 0.55;
/** The rows compared on each side of a band's edge, as a fraction of the image height. */
const EDGE_WINDOW = 0.05;
const EDGE_COUNT = 4;
const MIN_BAND_HEIGHT_PX = 10;
const BAND_COUNT = 4;

/** Lists the strong pixels on a checkerboard, which halves the cost of each projection. */
const listStrokePixels = ({ width, height, values }: Plane): StrokePixel[] => {
  const samples = createRange(0, values.length - 1, QUANTILE_SAMPLE_STRIDE).map((i) => values[i]);
  const saturation = Math.max(1, computeQuantile(samples, SATURATION_QUANTILE));
  const pixels: StrokePixel[] = [];
  for (let y = 0; y < height; y++) {
    for (let x = y % 2; x < width; x += 2) {
      const weight = values[y * width + x] / saturation;
      if (weight > MIN_PIXEL_WEIGHT) pixels.push({ x, y, weight: Math.min(weight, 1) });
    }
  }
  return pixels;
};

/** Sums the pixels' weights into the bins `x * scaleX + y * scaleY + offset`. */
const projectPixels = (
  pixels: StrokePixel[],
  { scaleX, scaleY, offset }: { scaleX: number; scaleY: number; offset: number },
  binCount: number,
): Float32Array => {
  const bins = new Float32Array(binCount);
  for (let index = 0; index < pixels.length; index++) {
    const { x, y, weight } = pixels[index];
    const bin = (x * scaleX + y * scaleY + offset + 0.5) | 0;
    if (bin >= 0 && bin < binCount) bins[bin] += weight;
  }
  return bins;
};

/** Peaks when the projection runs parallel to the strokes. */
const measureSharpness = (bins: Float32Array): number => {
  let sum = 0;
  for (let index = 3; index < bins.length; index++) {
    const step = bins[index] + bins[index - 1] - bins[index - 2] - bins[index - 3];
    sum += step * step;
  }
  return sum;
};

/** The indices of the highest positive local maxima. */
const findPeaks = (values: number[]): number[] =>
  [...values.keys()]
    .filter(
      (i) => values[i] > 0 && values[i] === Math.max(...values.slice(Math.max(0, i - 2), i + 3)),
    )
    .sort((a, b) => values[b] - values[a])
    .slice(0, EDGE_COUNT);

/** Pairs the rows where vertical strokes begin with those where they end, best pairs first. */
const findBands = (rowWeights: Float32Array): Band[] => {
  const sumRows = (start: number, end: number): number =>
    rowWeights.subarray(Math.max(0, start), end).reduce((sum, weight) => sum + weight, 0);
  const windowPx = Math.max(2, Math.round(rowWeights.length * EDGE_WINDOW));
  const rises = createRange(0, rowWeights.length, 1).map(
    (y) => sumRows(y, y + windowPx) - sumRows(y - windowPx, y),
  );
  const falls = rises.map((rise) => -rise);
  const bottoms = findPeaks(falls);
  return findPeaks(rises)
    .flatMap((top) => bottoms.map((bottom) => ({ top, bottom })))
    .filter(({ top, bottom }) => bottom - top >= MIN_BAND_HEIGHT_PX)
    .map(({ top, bottom }) => ({
      // An edge lies between two pixel centres.
      top: top - 0.5,
      bottom: bottom - 0.5,
      score: rises[top] * falls[bottom] * sumRows(top, bottom),
    }))
    .sort((a, b) => b.score - a.score)
    .slice(0, BAND_COUNT);
};

/** Proposes the rotation, top, bottom and slant of rows of digits, from projections of strokes. */
export const findRowCandidates = (strokes: StrokeMaps): RowFrame[] => {
  const { width, height } = strokes.vertical;
  const horizontalPixels = listStrokePixels(strokes.horizontal);
  const verticalPixels = listStrokePixels(strokes.vertical);

  const projectOntoRows = (pixels: StrokePixel[], slope: number): Float32Array =>
    projectPixels(pixels, { scaleX: -slope, scaleY: 1, offset: (slope * width) / 2 }, height);
  // The last factor prefers no rotation where the evidence is weak.
  const scoreRotation = (slope: number): number =>
    measureSharpness(projectOntoRows(horizontalPixels, slope)) * (1 - Math.abs(slope));
  const rotation = findBest(ROTATION_SLOPES, scoreRotation) ?? 0;
  const rise = (rotation * width) / 2;

  return findBands(projectOntoRows(verticalPixels, rotation)).map(({ top, bottom }) => {
    const bandPixels = verticalPixels.filter(({ x, y }) => {
      const row = y - rotation * x + rise;
      return row > top && row < bottom;
    });
    const scoreSlant = (slope: number): number => {
      const offset = (-slope * (top + bottom)) / 2;
      return measureSharpness(
        projectPixels(bandPixels, { scaleX: 1, scaleY: slope, offset }, width),
      );
    };
    const lean = ((findBest(SLANT_SLOPES, scoreSlant) ?? 0) * (bottom - top)) / 2;
    return createFrame({
      topLeft: { x: lean, y: top - rise },
      topRight: { x: width + lean, y: top + rise },
      bottomLeft: { x: -lean, y: bottom - rise },
      bottomRight: { x: width - lean, y: bottom + rise },
    });
  });
};
