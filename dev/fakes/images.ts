import { limitSize } from '@/domain/reader/region';
import { type Files, readFile, writeFile } from '@/services/files';
import type { Images } from '@/services/images';

import {
  cropPixels,
  decodePixels,
  encodePixels,
  resizePixels,
  rotatePixels,
} from '../scenes/pixels';

/** The directory of the cache store that holds the camera's, picker's and encoder's results. */
export const TEMPORARY_IMAGE_DIRECTORY = 'images';

let imageCount = 0;

/** Returns the URI of the new file. */
export const writeTemporaryImage = async (files: Files, jpeg: Uint8Array): Promise<string> => {
  const path = `${TEMPORARY_IMAGE_DIRECTORY}/${++imageCount}.jpg`;
  await writeFile(files.cache, path, jpeg);
  return files.cache.getUri(path);
};

export const createFakeImages = (files: Files): Images => {
  const findPath = async (uri: string): Promise<string | undefined> => {
    const paths = await files.cache.listFiles(TEMPORARY_IMAGE_DIRECTORY);
    return paths.find((path) => files.cache.getUri(path) === uri);
  };

  const readPixels: Images['readPixels'] = async (uri) => {
    const path = await findPath(uri);
    if (!path) throw new Error('ENOENT: uri does not name a temporary image');
    return decodePixels(await readFile(files.cache, path));
  };

  return {
    readPixels,

    encodeJpeg: async (sourceUri, { crop, rotateClockwise, maxSize, quality }) => {
      let image = await readPixels(sourceUri);
      if (crop) image = cropPixels(image, crop);
      if (rotateClockwise) image = rotatePixels(image);
      const size = limitSize(image, maxSize);
      const jpeg = encodePixels(resizePixels(image, size), quality);
      return { uri: await writeTemporaryImage(files, jpeg), ...size };
    },

    deleteTemporaryImage: async (uri) => {
      const path = await findPath(uri);
      if (path) await files.cache.deleteFile(path);
    },
  };
};
