import { Buffer } from 'buffer';
import { decode, encode } from 'jpeg-js';

import type { Region, Size } from '@/domain/reader/region';
import type { RgbaImage } from '@/domain/reader/sevenSegment/image';

const CHANNEL_COUNT = 4;

export const decodePixels = (jpeg: Uint8Array): RgbaImage => decode(jpeg, { useTArray: true });

/** `quality` is from 0 to 1. */
export const encodePixels = (image: RgbaImage, quality: number): Uint8Array => {
  // The jpeg-js encoder uses Node's global Buffer.
  globalThis.Buffer ??= Buffer;
  return new Uint8Array(encode(image, quality * 100).data);
};

/** Builds an image in which pixel (x, y) is pixel number `getSourceIndex(x, y)` of `source`. */
const mapPixels = (
  source: RgbaImage,
  { width, height }: Size,
  getSourceIndex: (x: number, y: number) => number,
): RgbaImage => {
  const sourcePixels = new Uint32Array(source.data.buffer);
  const pixels = new Uint32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) pixels[y * width + x] = sourcePixels[getSourceIndex(x, y)];
  }
  return { width, height, data: new Uint8Array(pixels.buffer) };
};

export const cropPixels = (image: RgbaImage, region: Region): RgbaImage =>
  mapPixels(image, region, (x, y) => (region.y + y) * image.width + region.x + x);

export const rotatePixels = (image: RgbaImage): RgbaImage =>
  mapPixels(
    image,
    { width: image.height, height: image.width },
    (x, y) => (image.height - 1 - x) * image.width + y,
  );

/** Nearest-neighbour scaling. */
export const resizePixels = (image: RgbaImage, size: Size): RgbaImage => {
  const { floor } = Math;
  const [stepX, stepY] = [image.width / size.width, image.height / size.height];
  return mapPixels(image, size, (x, y) => floor(y * stepY) * image.width + floor(x * stepX));
};

/** Fills `region` of `target` with the middle of `source`, which is at least as large. */
export const pasteCentered = (source: RgbaImage, target: RgbaImage, region: Region): void => {
  const { data } = cropPixels(source, {
    ...region,
    x: Math.floor((source.width - region.width) / 2),
    y: Math.floor((source.height - region.height) / 2),
  });
  const rowLength = region.width * CHANNEL_COUNT;
  for (let y = 0; y < region.height; y++) {
    const row = data.subarray(y * rowLength, (y + 1) * rowLength);
    target.data.set(row, ((region.y + y) * target.width + region.x) * CHANNEL_COUNT);
  }
};
