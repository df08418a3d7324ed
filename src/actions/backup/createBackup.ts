import { type TaskOptions, trackProgress } from '@/actions/progress';
import { shareExport } from '@/actions/shareExport';
import {
  countPhotoPaths,
  countRecords,
  listPhotoPathBatch,
  listRecordBatch,
} from '@/database/backup';
import { listCalibrations } from '@/database/calibrations';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  COLLECTIONS,
  getBatchPath,
  type Manifest,
  MANIFEST_PATH,
} from '@/domain/backup/format';
import type { SqlExecutor } from '@/services/database';
import { readFile } from '@/services/files';
import type { Services } from '@/services/services';

import { type AddZipEntry, writeZip } from './writeZip';

/** A photo or thumbnail takes about as long to write as this many records. */
const PROGRESS_UNITS_PER_PHOTO = 100;

const encodeJson = (value: unknown): Uint8Array => new TextEncoder().encode(JSON.stringify(value));

const addBackupEntries = async (
  { files, system }: Pick<Services, 'files' | 'system'>,
  executor: SqlExecutor,
  addEntry: AddZipEntry,
  taskOptions: TaskOptions,
): Promise<void> => {
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: new Date().toISOString(),
    deviceModel: system.getDeviceInfo().model,
    recordCounts: await countRecords(executor),
    calibrations: await listCalibrations(executor),
  };
  await addEntry(MANIFEST_PATH, encodeJson(manifest));

  const recordCount = Object.values(manifest.recordCounts).reduce((sum, count) => sum + count);
  const photoUnits = (await countPhotoPaths(executor)) * PROGRESS_UNITS_PER_PHOTO;
  const advanceProgress = trackProgress(recordCount + photoUnits, taskOptions);

  for (const collection of COLLECTIONS) {
    let records = await listRecordBatch(executor, collection, null);
    for (let batchIndex = 0; records.length > 0; batchIndex++) {
      await addEntry(getBatchPath(collection, batchIndex), encodeJson(records));
      await advanceProgress(records.length);
      records = await listRecordBatch(executor, collection, records[records.length - 1].id);
    }
  }

  let paths = await listPhotoPathBatch(executor, '');
  while (paths.length > 0) {
    for (const path of paths) {
      // One lost photo must not prevent the backup of everything else.
      if (await files.document.hasFile(path)) {
        await addEntry(path, await readFile(files.document, path));
      }
      await advanceProgress(PROGRESS_UNITS_PER_PHOTO);
    }
    paths = await listPhotoPathBatch(executor, paths[paths.length - 1]);
  }
};

/** Writes one consistent snapshot of the user's data as a zip file, and opens the share sheet. */
export const createBackup = (
  services: Pick<Services, 'database' | 'files' | 'sharing' | 'system'>,
  taskOptions: TaskOptions = {},
): Promise<void> =>
  shareExport(services, 'plumbline-backup', 'zip', (writer) =>
    services.database.transaction((executor) =>
      writeZip(services.files.cache, writer, (addEntry) =>
        addBackupEntries(services, executor, addEntry, taskOptions),
      ),
    ),
  );
