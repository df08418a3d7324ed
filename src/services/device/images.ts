import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { decode } from 'jpeg-js';

import { limitSize, type Size } from '@/domain/reader/region';
import type { Images, JpegOptions, TemporaryImage } from '@/services/images';

/** Android scales bilinearly, which skips pixels beyond a factor of two: halve step by step. */
const listResizeSteps = (source: Size, target: Size): Size[] => {
  if (source.width === target.width && source.height === target.height) return [];
  if (source.width <= 2 * target.width) return [target];
  const half = { width: Math.ceil(source.width / 2), height: Math.ceil(source.height / 2) };
  return [half, ...listResizeSteps(half, target)];
};

// Loading applies the EXIF orientation, and saving writes only pixels.
const encodeJpeg = async (sourceUri: string, options: JpegOptions): Promise<TemporaryImage> => {
  const { crop, rotateClockwise, maxSize, quality } = options;
  const context = ImageManipulator.manipulate(sourceUri);
  let fullSizeImage: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    if (crop) {
      context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
    }
    if (rotateClockwise) context.rotate(90);
    fullSizeImage = await context.renderAsync();
    for (const size of listResizeSteps(fullSizeImage, limitSize(fullSizeImage, maxSize))) {
      context.resize(size);
    }
    resizedImage = await context.renderAsync();
    const { uri, width, height } = await resizedImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    return { uri, width, height };
  } finally {
    // The garbage collector does not see the size of a native bitmap.
    resizedImage?.release();
    fullSizeImage?.release();
    context.release();
  }
};

export const createDeviceImages = (): Images => ({
  encodeJpeg,

  // Without useTArray, jpeg-js needs Node's Buffer.
  readPixels: async (uri) => decode(await new File(uri).bytes(), { useTArray: true }),

  deleteTemporaryImage: async (uri) => {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
});
