import type { Color } from './appearance';

/** Three colour planes, unclamped until the photo is exposed. */
export interface Canvas {
  width: number;
  height: number;
  planes: Float32Array[];
}

export const createCanvas = (width: number, height: number, color: Color): Canvas => ({
  width,
  height,
  planes: color.map((level) => new Float32Array(width * height).fill(level)),
});

export const paintMask = (
  canvas: Canvas,
  mask: Float32Array,
  color: Color,
  opacity: number,
): void => {
  canvas.planes.forEach((plane, channel) => {
    const level = color[channel];
    for (let index = 0; index < mask.length; index++) {
      plane[index] += (level - plane[index]) * mask[index] * opacity;
    }
  });
};

/** Filters each row forwards and backwards with a one-pole low-pass, and transposes. */
const blurRowsAndTranspose = (
  values: Float32Array,
  width: number,
  height: number,
  decay: number,
): Float32Array => {
  const transposed = new Float32Array(values.length);
  const row = new Float32Array(width);
  for (let y = 0; y < height; y++) {
    let level = values[y * width];
    for (let x = 0; x < width; x++) {
      level = level * decay + values[y * width + x] * (1 - decay);
      row[x] = level;
    }
    for (let x = width - 1; x >= 0; x--) {
      level = level * decay + row[x] * (1 - decay);
      transposed[x * height + y] = level;
    }
  }
  return transposed;
};

/** Blurs with a symmetric exponential kernel whose standard deviation is `radiusPx`. */
export const blurPlane = (
  values: Float32Array,
  { width, height }: Canvas,
  radiusPx: number,
): Float32Array => {
  if (radiusPx === 0) return values;
  const variance = radiusPx ** 2;
  const decay = (variance + 1 - Math.sqrt(2 * variance + 1)) / variance;
  const transposed = blurRowsAndTranspose(values, width, height, decay);
  return blurRowsAndTranspose(transposed, height, width, decay);
};
