import type { Plane } from './image';
import { createFrame, type RowFrame } from './rowFrame';
import { computeQuantile, createRange, findBest } from './statistics';
import type { StrokeMaps } from './strokes';

interface StrokePixel {
  x: number;
  y: number;
  weight: number;
}

const ROTATION_SLOPES = createRange(-0.15, 0.15, 0.015);
const SLANT_SLOPES = createRange(-0.18, 0.39, 0.03);
const EDGE_COUNT = 4;
const BAND_COUNT = 4;
const MIN_BAND_HEIGHT = 0.2;
const SATURATION_QUANTILE = 0.93;
const MIN_WEIGHT = 0.35;

const listStrokePixels = ({ width, height, values }: Plane): StrokePixel[] => {
  const samples: number[] = [];
  for (let index = 0; index < values.length; index += 11) samples.push(values[index]);
  const saturation = Math.max(1, computeQuantile(samples, SATURATION_QUANTILE));
  const pixels: StrokePixel[] = [];
  for (let y = 0; y < height; y++) {
    for (let x = y % 2; x < width; x += 2) {
      const weight = values[y * width + x] / saturation;
      if (weight > MIN_WEIGHT) pixels.push({ x, y, weight: weight < 1 ? weight : 1 });
    }
  }
  return pixels;
};

const projectPixels = (
  pixels: StrokePixel[],
  scaleX: number,
  scaleY: number,
  offset: number,
  binCount: number,
): Float32Array => {
  const bins = new Float32Array(binCount);
  for (let index = 0; index < pixels.length; index++) {
    const { x, y, weight } = pixels[index];
    bins[(x * scaleX + y * scaleY + offset + 0.5) | 0] += weight;
  }
  return bins;
};

const measureSharpness = (bins: Float32Array): number => {
  let sum = 0;
  for (let index = 3; index < bins.length; index++) {
    sum += (bins[index] + bins[index - 1] - bins[index - 2] - bins[index - 3]) ** 2;
  }
  return sum;
};

const findBands = (profile: Float32Array): { top: number; bottom: number }[] => {
  const count = profile.length;
  const cumulative = [0];
  for (const value of profile) cumulative.push(cumulative[cumulative.length - 1] + value);
  const sumRows = (start: number, end: number): number =>
    cumulative[Math.min(count, Math.max(0, end))] - cumulative[Math.min(count, Math.max(0, start))];
  const reach = Math.max(2, Math.round(count * 0.05));
  const steps = cumulative.map((_, y) => sumRows(y, y + reach) - sumRows(y - reach, y));
  const findEdges = (sign: number): number[] =>
    [...steps.keys()]
      .filter(
        (y) =>
          steps[y] * sign > 0 &&
          steps.slice(Math.max(0, y - 2), y + 3).every((step) => step * sign <= steps[y] * sign),
      )
      .sort((a, b) => (steps[b] - steps[a]) * sign)
      .slice(0, EDGE_COUNT);
  const bottoms = findEdges(-1);
  return findEdges(1)
    .flatMap((top) => bottoms.map((bottom) => ({ top, bottom })))
    .filter(({ top, bottom }) => bottom - top >= Math.max(10, MIN_BAND_HEIGHT * count))
    .map((band) => ({
      ...band,
      score: Math.sqrt(steps[band.top] * -steps[band.bottom]) * sumRows(band.top, band.bottom),
    }))
    .sort((a, b) => b.score - a.score)
    .slice(0, BAND_COUNT)
    .map(({ top, bottom }) => ({ top: top - 0.5, bottom: bottom - 0.5 }));
};

export const findRowCandidates = (strokes: StrokeMaps): RowFrame[] => {
  const { width, height } = strokes.vertical;
  const horizontalPixels = listStrokePixels(strokes.horizontal);
  const verticalPixels = listStrokePixels(strokes.vertical);
  const projectRows = (pixels: StrokePixel[], slope: number): Float32Array =>
    projectPixels(pixels, -slope, 1, (slope * width) / 2, height);
  const rotation =
    findBest(
      ROTATION_SLOPES,
      (slope) => measureSharpness(projectRows(horizontalPixels, slope)) * (1 - Math.abs(slope)),
    ) ?? 0;
  const rise = (rotation * width) / 2;

  return findBands(projectRows(verticalPixels, rotation)).map(({ top, bottom }) => {
    const middle = (top + bottom) / 2;
    const pixels = verticalPixels.filter(({ x, y }) => {
      const row = y - rotation * x + rise;
      return row > top && row < bottom;
    });
    const slant =
      findBest(SLANT_SLOPES, (slope) =>
        measureSharpness(projectPixels(pixels, 1, slope, -slope * middle, width)),
      ) ?? 0;
    const lean = (slant * (bottom - top)) / 2;
    return createFrame({
      topLeft: { x: lean, y: top - rise },
      topRight: { x: width + lean, y: top + rise },
      bottomLeft: { x: -lean, y: bottom - rise },
      bottomRight: { x: width - lean, y: bottom + rise },
    });
  });
};
