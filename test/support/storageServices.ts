import { randomInt, randomLcg } from 'd3-random';

import { listRecordBatch } from '@/database/backup';
import { listCalibrations } from '@/database/calibrations';
import { COLLECTIONS } from '@/domain/backup/format';
import { PHOTO_DIRECTORY, readFile } from '@/services/files';

import { createFakeFiles } from '../../dev/fakes/files';
import { createFakeSharing } from '../../dev/fakes/sharing';
import { createFakeSystem } from '../../dev/fakes/system';
import { createMigratedDatabase } from './testDatabase';

/** The services that the log, export and backup actions take. */
export const createStorageServices = async (databaseBytes?: Uint8Array) => {
  const files = createFakeFiles();
  return {
    database: await createMigratedDatabase(databaseBytes),
    files,
    sharing: createFakeSharing(files),
    system: createFakeSystem(),
  };
};

export const createRandomBytes = (length: number, seed = 1) => {
  const getByte = randomInt.source(randomLcg(seed))(256);
  return Uint8Array.from({ length }, () => getByte());
};

/** Every record in insertion order, and every photo as base64. */
export const readUserData = async ({ database, files }) => {
  const data = { calibrations: await listCalibrations(database), photos: {} };
  for (const collection of COLLECTIONS) {
    data[collection] = [];
    let batch;
    do {
      batch = await listRecordBatch(database, collection, data[collection].at(-1)?.id ?? null);
      data[collection].push(...batch);
    } while (batch.length > 0);
  }
  for (const path of await files.document.listFiles(PHOTO_DIRECTORY)) {
    data.photos[path] = Buffer.from(await readFile(files.document, path)).toString('base64');
  }
  return data;
};
