import type { TaskOptions } from '@/actions/progress';
import { selectNewRecords } from '@/database/backup';
import { isBaselineNameInUse } from '@/database/baselines';
import type { BackupRecords, Collection, Manifest, RecordCounts } from '@/domain/backup/format';
import { MAX_ARCHIVE_BYTES } from '@/domain/backup/limits';
import { BackupRefusal } from '@/domain/backup/refusal';
import type { SqlExecutor } from '@/services/database';
import { type PickedFile, withFileReader } from '@/services/files';
import type { Services } from '@/services/services';

import { type BackupArchive, openBackup } from './openBackup';

/** The picked file is copied here: a cloud provider's file may not allow seeking. */
export const INSPECTED_BACKUP_PATH = 'backup/inspected.zip';

/** What restoring a backup would change. */
export interface BackupPreview {
  manifest: Manifest;
  newCounts: RecordCounts;
  newPhotoCount: number;
  /** New entries whose photo was already lost when the backup was made. */
  missingPhotoCount: number;
  /** New baselines whose name is in use on this phone. */
  renamedBaselineCount: number;
  /** True when the backup holds a calibration from a phone of this model. */
  canApplyCalibration: boolean;
}

const assertReference = (ids: Set<string>, id: string | null): void => {
  if (id !== null && !ids.has(id)) {
    throw new BackupRefusal('damaged', `Backup references id "${id}" and has no such record`);
  }
};

const previewChanges = async (
  executor: SqlExecutor,
  archive: BackupArchive,
): Promise<Omit<BackupPreview, 'manifest' | 'canApplyCalibration'>> => {
  const changes = {
    newCounts: { baselines: 0, jobs: 0, points: 0, measurements: 0 },
    newPhotoCount: 0,
    missingPhotoCount: 0,
    renamedBaselineCount: 0,
  };

  /** Calls `inspectNewRecord` for each record to be added, and returns every id in the backup. */
  const inspectCollection = async <Name extends Collection>(
    collection: Name,
    inspectNewRecord?: (record: BackupRecords[Name]) => Promise<void>,
  ): Promise<Set<string>> => {
    const ids = new Set<string>();
    await archive.forEachBatch(collection, async (records) => {
      for (const { id } of records) {
        if (ids.has(id)) throw new BackupRefusal('damaged', `${collection} repeats id "${id}"`);
        ids.add(id);
      }
      for (const record of await selectNewRecords(executor, collection, records)) {
        changes.newCounts[collection]++;
        await inspectNewRecord?.(record);
      }
    });
    return ids;
  };

  const baselineIds = await inspectCollection('baselines', async ({ name }) => {
    if (await isBaselineNameInUse(executor, name)) changes.renamedBaselineCount++;
  });
  const jobIds = await inspectCollection('jobs');
  const pointIds = await inspectCollection('points', async ({ jobId, baselineId }) => {
    assertReference(jobIds, jobId);
    assertReference(baselineIds, baselineId);
  });
  await inspectCollection('measurements', async (measurement) => {
    const { baselineId, pointId, photoPath, thumbnailPath } = measurement;
    assertReference(baselineIds, baselineId);
    assertReference(pointIds, pointId);
    if (photoPath) changes[archive.hasFile(photoPath) ? 'newPhotoCount' : 'missingPhotoCount']++;
    for (const path of [photoPath, thumbnailPath]) {
      if (path && archive.hasFile(path)) await archive.readFile(path);
    }
  });
  return changes;
};

export const canApplyCalibration = (
  { system }: Pick<Services, 'system'>,
  { calibrations, deviceModel }: Manifest,
): boolean => calibrations.length > 0 && deviceModel === system.getDeviceInfo().model;

/** Never rejects: the system clears the cache, and the next inspection replaces the file. */
export const discardInspectedBackup = ({ files }: Pick<Services, 'files'>): Promise<void> =>
  files.cache.deleteFile(INSPECTED_BACKUP_PATH).catch(() => undefined);

/** Validates all that a restore of `file` would add, and keeps a copy for `restoreBackup`. */
export const inspectBackup = async (
  services: Pick<Services, 'database' | 'files' | 'system'>,
  file: PickedFile,
  taskOptions: TaskOptions = {},
): Promise<BackupPreview> => {
  if (file.sizeBytes > MAX_ARCHIVE_BYTES) {
    throw new BackupRefusal('oversized', `File has ${file.sizeBytes} bytes`);
  }
  try {
    await services.files.cache.importFile(file.uri, INSPECTED_BACKUP_PATH);
    return await withFileReader(services.files.cache, INSPECTED_BACKUP_PATH, async (reader) => {
      const archive = await openBackup(reader, taskOptions);
      return {
        manifest: archive.manifest,
        canApplyCalibration: canApplyCalibration(services, archive.manifest),
        ...(await previewChanges(services.database, archive)),
      };
    });
  } catch (error) {
    await discardInspectedBackup(services);
    throw error;
  }
};
