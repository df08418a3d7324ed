import { getLogPage } from '@/database/log';
import { PHOTO_DIRECTORY } from '@/services/files';

import { TEMPORARY_IMAGE_DIRECTORY, writeTemporaryImage } from '../../dev/fakes/images';
import { encodePixels } from '../../dev/scenes/pixels';
import { createTestServices } from '../../test/support/renderApp';
import { preparePhoto, saveMeasurementWithPhoto } from './readerPhotos';

const DRAFT = { tool: 'ocr', values: { Reading: 1 }, units: { Reading: 'V' } };

const createPhoto = async (width, height) => {
  const services = await createTestServices();
  const jpeg = encodePixels({ width, height, data: new Uint8Array(width * height * 4) }, 0.9);
  const photo = await preparePhoto(services, await writeTemporaryImage(services.files, jpeg));
  return { services, photo };
};

describe('preparePhoto', () => {
  it('limits the longer edge to 2048 px', async () => {
    const { photo } = await createPhoto(4096, 16);
    expect(photo).toMatchObject({ width: 2048, height: 8 });
  });

  it('deletes the original, which can hold a location', async () => {
    const { services, photo } = await createPhoto(4096, 16);
    const { cache } = services.files;
    const paths = await cache.listFiles(TEMPORARY_IMAGE_DIRECTORY);
    expect(paths.map(cache.getUri)).toEqual([photo.uri]);
  });
});

describe('saveMeasurementWithPhoto', () => {
  const error = new Error('Injected fault');
  const failThumbnailCopy = ({ files: { document } }) => {
    const { importFile } = document;
    jest.spyOn(document, 'importFile').mockImplementationOnce(importFile).mockRejectedValue(error);
  };

  it.each([
    [
      'encoding the thumbnail',
      ({ images }) => jest.spyOn(images, 'encodeJpeg').mockRejectedValue(error),
    ],
    [
      'copying the photo',
      ({ files }) => jest.spyOn(files.document, 'importFile').mockRejectedValue(error),
    ],
    ['copying the thumbnail', failThumbnailCopy],
    [
      'writing the entry',
      ({ database }) => jest.spyOn(database, 'transaction').mockRejectedValueOnce(error),
    ],
  ])('leaves only the photo under review when %s fails', async (_step, injectFault) => {
    const { services, photo } = await createPhoto(16, 16);
    injectFault(services);
    await expect(saveMeasurementWithPhoto(services, DRAFT, photo)).rejects.toBe(error);
    expect((await getLogPage(services.database)).entries).toEqual([]);
    expect(await services.files.document.listFiles(PHOTO_DIRECTORY)).toEqual([]);
    expect(await services.files.cache.listFiles(TEMPORARY_IMAGE_DIRECTORY)).toHaveLength(1);
  });

  it('succeeds when the temporary thumbnail cannot be deleted', async () => {
    const { services, photo } = await createPhoto(16, 16);
    jest.spyOn(services.images, 'deleteTemporaryImage').mockRejectedValue(error);
    await expect(saveMeasurementWithPhoto(services, DRAFT, photo)).resolves.toMatchObject(DRAFT);
  });
});
