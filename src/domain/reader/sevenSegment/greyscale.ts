import type { Plane, RgbaImage } from './image';

type ColorVector = [red: number, green: number, blue: number];

const MAX_PIXEL_COUNT = 70_000;
/** Enough for digits that fill a third of the frame. Averaging down to it removes noise. */
const SUFFICIENT_SIDE_PX = 90;
/** Larger blocks are subsampled, which bounds the cost of an image of any size. */
const MAX_SAMPLES_PER_BLOCK_SIDE = 3;
const COLOR_SAMPLE_COUNT = 1500;
/** About one stroke width, as a fraction of the image's shorter side. */
const COLOR_SAMPLE_DISTANCE = 0.08;
const POWER_ITERATION_COUNT = 4;
const GREY_AXIS: ColorVector = [1 / 3, 1 / 3, 1 / 3];
/** Between red and green, so that it is not orthogonal to the hue of any common LED. */
const INITIAL_CHROMA_AXIS: ColorVector = [0.5, -0.4, -0.1];
const MID_GREY = 128;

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
    // Rows are staggered, so that the grid cannot miss every vertical stroke.
    for (let x = distance + ((y / step) % step); x < width - distance; x += step) {
      const index = (y * width + x) * 4;
      colors.push([measureContrast(index), measureContrast(index + 1), measureContrast(index + 2)]);
    }
  }
  return colors;
};

/** The direction in which `colors` vary most, by power iteration from `initialWeights`. */
const findPrincipalAxis = (colors: ColorVector[], initialWeights: ColorVector): ColorVector => {
  let weights = initialWeights;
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

/** Mixes the channels into one, averaging blocks of pixels to downscale. */
const mixChannels = (image: RgbaImage, weights: ColorVector, offset: number): Plane => {
  const { data } = image;
  const [redWeight, greenWeight, blueWeight] = weights;
  const blockSize = Math.max(
    Math.ceil(Math.sqrt((image.width * image.height) / MAX_PIXEL_COUNT)),
    Math.floor(Math.min(image.width, image.height) / SUFFICIENT_SIDE_PX),
  );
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
      values[y * width + x] = offset + sum / sampleCount;
    }
  }
  return { width, height, values };
};

/**
 * Converts to the mix of channels in which strokes have most contrast, in 8-bit levels.
 * Luminance would hide a dim red digit behind a white reflection.
 */
export const convertToGreyscale = (image: RgbaImage): Plane =>
  mixChannels(image, findPrincipalAxis(sampleStrokeColors(image), GREY_AXIS), 0);

/** Like `convertToGreyscale`, but blind to brightness: a white or grey stroke has no contrast. */
export const convertToChroma = (image: RgbaImage): Plane => {
  const colors = sampleStrokeColors(image).map(([red, green, blue]): ColorVector => {
    const grey = (red + green + blue) / 3;
    return [red - grey, green - grey, blue - grey];
  });
  return mixChannels(image, findPrincipalAxis(colors, INITIAL_CHROMA_AXIS), MID_GREY);
};
