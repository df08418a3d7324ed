import type { Measurement, MeasurementDraft } from '@/domain/measurements/measurement';
import { getCropRegion } from '@/domain/reader/frame';
import type { Region } from '@/domain/reader/region';
import { decodeSevenSegment, type SevenSegmentReading } from '@/domain/reader/sevenSegment';
import { PHOTO_DIRECTORY } from '@/services/files';
import type { JpegOptions, TemporaryImage } from '@/services/images';
import type { Services } from '@/services/services';

import { saveMeasurement } from './saveMeasurement';
import { sweepPhotos } from './sweepPhotos';

type ImageServices = Pick<Services, 'images'>;

/** A nameplate that fills half of this photo keeps the 16 px per character that ML Kit needs. */
const PHOTO_OPTIONS: JpegOptions = { maxSize: { width: 2048, height: 2048 }, quality: 0.85 };
const THUMBNAIL_OPTIONS: JpegOptions = { maxSize: { width: 480, height: 480 }, quality: 0.7 };
/** Decoding time grows with the area, and a smaller crop loses readings. */
const DISPLAY_OPTIONS: JpegOptions = { maxSize: { width: 640, height: 200 }, quality: 0.95 };

/** Never rejects: a temporary image that stays is in the cache, which the system empties. */
export const discardImage = ({ images }: ImageServices, uri: string): Promise<void> =>
  images.deleteTemporaryImage(uri).catch(() => undefined);

/** Re-encodes a camera or picker result upright and without EXIF data, and deletes the original. */
export const preparePhoto = (services: ImageServices, sourceUri: string): Promise<TemporaryImage> =>
  services.images
    .encodeJpeg(sourceUri, PHOTO_OPTIONS)
    .finally(() => discardImage(services, sourceUri));

/** Returns a copy that is turned a quarter clockwise. */
export const rotatePhoto = (
  { images }: ImageServices,
  photo: TemporaryImage,
): Promise<TemporaryImage> =>
  images.encodeJpeg(photo.uri, { ...PHOTO_OPTIONS, rotateClockwise: true });

export const readDisplay = async (
  services: ImageServices,
  photo: TemporaryImage,
  frame: Region,
): Promise<SevenSegmentReading | null> => {
  const crop = getCropRegion(frame, photo);
  const { uri } = await services.images.encodeJpeg(photo.uri, { ...DISPLAY_OPTIONS, crop });
  const pixels = await services.images.readPixels(uri).finally(() => discardImage(services, uri));
  return decodeSevenSegment(pixels);
};

/**
 * Stores the photo and its thumbnail before the entry, so that no entry points to a missing file.
 * `photo` itself stays, for another attempt after a failure.
 */
export const saveMeasurementWithPhoto = async (
  services: Pick<Services, 'database' | 'files' | 'images' | 'system'>,
  draft: MeasurementDraft,
  photo: TemporaryImage,
): Promise<Measurement> => {
  const basePath = `${PHOTO_DIRECTORY}/${services.system.createId()}`;
  const [photoPath, thumbnailPath] = [`${basePath}.jpg`, `${basePath}-thumbnail.jpg`];
  const thumbnail = await services.images.encodeJpeg(photo.uri, THUMBNAIL_OPTIONS);
  try {
    await services.files.document.importFile(photo.uri, photoPath);
    await services.files.document.importFile(thumbnail.uri, thumbnailPath);
    return await saveMeasurement(services, { ...draft, photoPath, thumbnailPath });
  } catch (error) {
    await sweepPhotos(services, [photoPath, thumbnailPath]);
    throw error;
  } finally {
    await discardImage(services, thumbnail.uri);
  }
};
