/** Row-major pixels of 4 bytes each: red, green, blue and alpha. */
export interface RgbaImage {
  width: number;
  height: number;
  data: Uint8Array;
}

/** One row-major channel. Pixel centres lie at integer coordinates. */
export interface Plane {
  width: number;
  height: number;
  values: Float32Array;
}

export type Axis = 'x' | 'y';

/** The index arithmetic that lets one loop run along either the rows or the columns of a plane. */
export const getLineLayout = (
  { width, height }: Plane,
  axis: Axis,
): { lineCount: number; lineStride: number; length: number; stride: number } =>
  axis === 'x'
    ? { lineCount: height, lineStride: width, length: width, stride: 1 }
    : { lineCount: width, lineStride: 1, length: height, stride: width };

/** Averages each pixel with `radius` neighbours on each side, repeating the edge pixels. */
export const blurAlongAxis = (plane: Plane, axis: Axis, radius: number): Plane => {
  const { lineCount, lineStride, length, stride } = getLineLayout(plane, axis);
  const { values } = plane;
  const blurred = new Float32Array(values.length);
  const windowLength = 2 * radius + 1;
  const reach = radius * stride;
  for (let line = 0; line < lineCount; line++) {
    const first = line * lineStride;
    const last = first + (length - 1) * stride;
    let sum = values[first] * (radius + 1);
    for (let offset = 0; offset < reach; offset += stride) {
      sum += values[Math.min(first + offset, last)];
    }
    for (let index = first; index <= last; index += stride) {
      const entering = index + reach;
      const leaving = index - reach - stride;
      sum += values[entering < last ? entering : last] - values[leaving > first ? leaving : first];
      blurred[index] = sum / windowLength;
    }
  }
  return { ...plane, values: blurred };
};

/** Whether the digits are lighter or darker than their background. */
export const POLARITIES = ['light', 'dark'] as const;

export type Polarity = (typeof POLARITIES)[number];

/** Inverts a plane of dark digits, since every later stage looks for light ones. */
export const normalizePolarity = (plane: Plane, polarity: Polarity): Plane =>
  polarity === 'light' ? plane : { ...plane, values: plane.values.map((value) => 255 - value) };
