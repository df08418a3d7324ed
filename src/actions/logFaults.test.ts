import { setControls } from '../../dev/simulator/controls';
import {
  createBackupBytes,
  restoreBytes,
  SAMPLE_DATA,
  writeUserData,
} from '../../test/support/backups';
import { checkEveryFault } from '../../test/support/faults';
import { buildMeasurement } from '../../test/support/records';
import { createStorageServices, readUserData } from '../../test/support/storageServices';
import { createBackup } from './backup/createBackup';
import { deleteMeasurements } from './deleteMeasurements';
import { exportCsv } from './exportCsv';
import { moveMeasurement } from './moveMeasurement';
import { updateNote } from './updateNote';

const CSV_OPTIONS = { separator: ',', unitSystem: 'metric', hasExtraColumns: true };

const createServicesWith = async (data) => {
  const services = await createStorageServices();
  await writeUserData(services, data);
  return services;
};

const readState = async (services) => ({
  data: await readUserData(services),
  sharedSizes: services.sharing.sharedFiles.map((file) => file.bytes.length),
});

beforeEach(() => {
  jest.useFakeTimers();
});

it.each([
  ['edit', (services) => updateNote(services, 'light-1', 'Edited')],
  ['move', (services) => moveMeasurement(services, 'light-1', 'point-1')],
  ['export', (services) => exportCsv(services, {}, CSV_OPTIONS)],
  ['backup', (services) => createBackup(services)],
])('reports every fault in %s and changes nothing', async (_title, runAction) => {
  const createServices = () => createServicesWith(SAMPLE_DATA);

  expect(await checkEveryFault({ createServices, runAction, readState })).toEqual([]);
});

it('deletes all entries or none, and the next launch deletes a photo that stayed', async () => {
  const unreportedCalls = await checkEveryFault({
    createServices: () => createServicesWith(SAMPLE_DATA),
    runAction: (services) => deleteMeasurements(services, ['light-1', 'ocr-1']),
    readState,
  });

  expect(unreportedCalls).toEqual([
    expect.stringMatching(/^query SELECT/),
    'deleteFile photos/ocr-1.jpg',
    'deleteFile photos/ocr-1-thumbnail.jpg',
  ]);
});

it('restores everything or nothing, and reports every fault', async () => {
  const bytes = await createBackupBytes(await createServicesWith(SAMPLE_DATA));

  const unreportedCalls = await checkEveryFault({
    createServices: () => createServicesWith({ measurements: [buildMeasurement()] }),
    runAction: (services) => restoreBytes(services, bytes),
    readState,
  });

  expect(unreportedCalls).toEqual([]);
});

it('leaves no partial backup on a full disk', async () => {
  const services = await createServicesWith(SAMPLE_DATA);
  setControls({ diskFull: true });

  await expect(createBackup(services)).rejects.toThrow('ENOSPC');

  expect(await services.files.cache.listFiles('exports')).toEqual([]);
});
