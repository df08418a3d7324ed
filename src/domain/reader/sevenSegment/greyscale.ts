import type { Plane, RgbaImage } from './image';

type ColorVector = [red: number, green: number, blue: number];

const MAX_PIXEL_COUNT = 70_000;
/** Larger blocks are subsampled, which bounds the cost of an image of any size. */
const MAX_SAMPLES_PER_BLOCK_SIDE = 3;
const COLOR_SAMPLE_COUNT = 1500;
/** About one stroke width, as a fraction of the image's shorter side. */
const COLOR_SAMPLE_DISTANCE = 0.08;
const POWER_ITERATION_COUNT = 4;

/** The colour of sample pixels relative to their left and right neighbours, where both agree. */
const sampleStrokeColors = ({ width, height, data }: RgbaImage): ColorVector[] => {
  const step = Math.ceil(Math.sqrt((width * height) / COLOR_SAMPLE_COUNT));
  const distance = Math.ceil(Math.min(width, height) * COLOR_SAMPLE_DISTANCE);
  const measureContrast = (index: number): number => {
    const left = data[index] - data[index - distance * 4];
    const right = data[index] - data[index + distance * 4];
    if (left * right <= 0) return 0;
    return Math.abs(left) < Math.abs(right) ? left : right;
  };
  const colors: ColorVector[] = [];
  for (let y = 0; y < height; y += step) {
    for (let x = distance + (y % 7); x < width - distance; x += step) {
      const index = (y * width + x) * 4;
      colors.push([measureContrast(index), measureContrast(index + 1), measureContrast(index + 2)]);
    }
  }
  return colors;
};

/**
 * The channel weights under which strokes have most contrast: the principal axis of their colours.
 * Luminance would hide a dim red digit behind a white reflection.
 */
const findChannelWeights = (image: RgbaImage): ColorVector => {
  const colors = sampleStrokeColors(image);
  let weights: ColorVector = [1 / 3, 1 / 3, 1 / 3];
  for (let iteration = 0; iteration < POWER_ITERATION_COUNT; iteration++) {
    let [red, green, blue] = [0, 0, 0];
    for (const color of colors) {
      const projection = color[0] * weights[0] + color[1] * weights[1] + color[2] * weights[2];
      red += color[0] * projection;
      green += color[1] * projection;
      blue += color[2] * projection;
    }
    const norm = Math.abs(red) + Math.abs(green) + Math.abs(blue);
    if (norm > 0) weights = [red / norm, green / norm, blue / norm];
  }
  return weights;
};

/** Converts to one channel in 8-bit levels, averaging blocks of pixels to downscale. */
export const convertToGreyscale = (image: RgbaImage): Plane => {
  const { data } = image;
  const [redWeight, greenWeight, blueWeight] = findChannelWeights(image);
  const blockSize = Math.ceil(Math.sqrt((image.width * image.height) / MAX_PIXEL_COUNT));
  const sampleStep = Math.ceil(blockSize / MAX_SAMPLES_PER_BLOCK_SIDE);
  const sampleCount = Math.ceil(blockSize / sampleStep) ** 2;
  const width = Math.floor(image.width / blockSize);
  const height = Math.floor(image.height / blockSize);
  const rowStride = image.width * 4;
  const values = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const blockIndex = (y * rowStride + x * 4) * blockSize;
      let sum = 0;
      for (let row = 0; row < blockSize; row += sampleStep) {
        for (let column = 0; column < blockSize; column += sampleStep) {
          const index = blockIndex + row * rowStride + column * 4;
          sum +=
            data[index] * redWeight + data[index + 1] * greenWeight + data[index + 2] * blueWeight;
        }
      }
      values[y * width + x] = sum / sampleCount;
    }
  }
  return { width, height, values };
};
