import { writeUserData } from '../../test/support/backups';
import { buildMeasurement } from '../../test/support/records';
import { createStorageServices, readUserData } from '../../test/support/storageServices';
import { deleteMeasurements } from './deleteMeasurements';
import { sweepPhotos } from './sweepPhotos';

let services;

beforeEach(async () => {
  services = await createStorageServices();
  await writeUserData(services, {
    measurements: [
      buildMeasurement({ id: 'a', photoPath: 'photos/a.jpg', thumbnailPath: 'photos/a-small.jpg' }),
      buildMeasurement({ id: 'b', photoPath: 'photos/shared.jpg' }),
      buildMeasurement({ id: 'c', photoPath: 'photos/shared.jpg' }),
    ],
    photos: { 'photos/a.jpg': 'AA==', 'photos/a-small.jpg': 'AA==', 'photos/shared.jpg': 'AA==' },
  });
});

const listPhotos = () => services.files.document.listFiles('photos');

it('deletes the entries with their photos and thumbnails', async () => {
  await deleteMeasurements(services, ['a', 'b', 'c']);

  expect(await readUserData(services)).toMatchObject({ measurements: [] });
  expect(await listPhotos()).toEqual([]);
});

it('keeps a photo that another entry uses', async () => {
  await deleteMeasurements(services, ['b']);

  expect(await listPhotos()).toContain('photos/shared.jpg');
});

it('leaves a photo that it cannot delete to the next sweep', async () => {
  jest.spyOn(services.files.document, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
  await deleteMeasurements(services, ['a']);
  expect(await listPhotos()).toContain('photos/a.jpg');

  await sweepPhotos(services);

  expect(await listPhotos()).toEqual(['photos/shared.jpg']);
});
