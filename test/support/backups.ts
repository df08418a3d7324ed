import { createBackup } from '@/actions/backup/createBackup';
import { inspectBackup } from '@/actions/backup/inspectBackup';
import { restoreBackup } from '@/actions/backup/restoreBackup';
import { insertBaseline } from '@/database/baselines';
import { upsertCalibrations } from '@/database/calibrations';
import { insertJobs } from '@/database/jobs';
import { insertMeasurements } from '@/database/measurements';
import { insertPoints } from '@/database/points';
import { writeFile } from '@/services/files';

import { encodeDataUri } from '../../dev/fakes/files';
import { buildBaseline, buildJob, buildMeasurement, buildPoint } from './records';
import { createRandomBytes } from './storageServices';

const { id: _id, spectrum: _spectrum, ...baselineSnapshot } = buildBaseline();

const luxFactor = {
  key: 'luxFactor',
  value: 1.05,
  setAt: '2027-01-02T08:00:00.000Z',
  reference: 'Lux meter 4711',
};

/** One record of every kind, with every reference set. */
export const SAMPLE_DATA = {
  baselines: [buildBaseline()],
  jobs: [buildJob()],
  points: [
    buildPoint({
      baselineId: 'baseline-1',
      mountingNote: 'Flat on the bearing cap',
      alertLimit: { valueName: 'rms', unit: 'm/s²', value: 1.1, direction: 'above' },
    }),
  ],
  measurements: [
    buildMeasurement({ id: 'light-1', calibrated: true, calibrationSnapshot: [luxFactor] }),
    buildMeasurement({
      id: 'vibration-1',
      tool: 'vibration',
      values: { rms: 1.2 },
      units: { rms: 'm/s²' },
      flags: ['clipping'],
      note: 'Überlast 🔥',
      baselineId: 'baseline-1',
      baselineSnapshot,
      pointId: 'point-1',
    }),
    buildMeasurement({
      id: 'ocr-1',
      tool: 'ocr',
      values: { reading: 4512.6 },
      units: { reading: 'kWh' },
      textFields: { model: 'EM-24' },
      photoPath: 'photos/ocr-1.jpg',
      thumbnailPath: 'photos/ocr-1-thumbnail.jpg',
    }),
  ],
  calibrations: [luxFactor],
  photos: {
    'photos/ocr-1.jpg': Buffer.from(createRandomBytes(300, 1)).toString('base64'),
    'photos/ocr-1-thumbnail.jpg': Buffer.from(createRandomBytes(30, 2)).toString('base64'),
  },
};

/** The inverse of `readUserData`. */
export const writeUserData = async ({ database, files }, data) => {
  const { baselines = [], jobs = [], points = [], measurements = [], calibrations = [] } = data;
  for (const baseline of baselines) await insertBaseline(database, baseline);
  await insertJobs(database, jobs);
  await insertPoints(database, points);
  await insertMeasurements(database, measurements);
  await upsertCalibrations(database, calibrations);
  for (const [path, base64] of Object.entries<string>(data.photos ?? {})) {
    await writeFile(files.document, path, Buffer.from(base64, 'base64'));
  }
};

export const createBackupBytes = async (services) => {
  await createBackup(services);
  return services.sharing.sharedFiles.at(-1).bytes;
};

export const inspectBytes = (services, bytes) =>
  inspectBackup(services, {
    uri: encodeDataUri(bytes, 'application/zip'),
    sizeBytes: bytes.length,
  });

export const restoreBytes = async (services, bytes, appliesCalibration = true) => {
  await inspectBytes(services, bytes);
  await restoreBackup(services, { appliesCalibration });
};
