import type { Region, Size } from '@/domain/reader/region';
import type { RgbaImage } from '@/domain/reader/sevenSegment/image';

/** An upright JPEG without EXIF data, in the cache directory. */
export interface TemporaryImage extends Size {
  uri: string;
}

export interface JpegOptions {
  /** Whole pixels, inside the upright source image. */
  crop?: Region;
  /** A quarter turn, applied after `crop`. */
  rotateClockwise?: boolean;
  /** A larger result is scaled down to fit; a smaller one is not enlarged. */
  maxSize: Size;
  /** From 0 to 1. */
  quality: number;
}

export interface Images {
  /** Writes a new temporary image, which the caller deletes. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<TemporaryImage>;
  /** Decodes on the JavaScript thread, so pass a small result of `encodeJpeg`. */
  readPixels(uri: string): Promise<RgbaImage>;
  /** Deletes a result of the camera, the photo picker or `encodeJpeg`, if it still exists. */
  deleteTemporaryImage(uri: string): Promise<void>;
}
