import { cacheCalibrations } from '@/actions/calibration';
import { runJobTransaction } from '@/actions/jobTransaction';
import type { TaskOptions } from '@/actions/progress';
import { sweepPhotos } from '@/actions/sweepPhotos';
import {
  attachDetachedMeasurement,
  getNextPointPositions,
  selectNewRecords,
} from '@/database/backup';
import { insertBaseline, isBaselineNameInUse } from '@/database/baselines';
import { deleteCalibrations, listCalibrations, upsertCalibrations } from '@/database/calibrations';
import { insertJobs } from '@/database/jobs';
import { findUnreferencedPaths, insertMeasurements } from '@/database/measurements';
import { insertPoints } from '@/database/points';
import { buildRestoredName } from '@/domain/backup/restoredName';
import type { Calibration, CalibrationKey } from '@/domain/measurements/measurement';
import type { SqlExecutor } from '@/services/database';
import { type FileStore, withFileReader, writeFile } from '@/services/files';
import type { Services } from '@/services/services';

import { canApplyCalibration, INSPECTED_BACKUP_PATH } from './inspectBackup';
import { type BackupArchive, openBackup } from './openBackup';

/** The scale corrects the density that the diagonal gives, so the two are replaced together. */
const RULER_KEYS: CalibrationKey[] = ['rulerScale', 'screenDiagonalIn'];

const restoreBaselines = (executor: SqlExecutor, archive: BackupArchive): Promise<void> =>
  archive.forEachBatch('baselines', async (baselines) => {
    for (const baseline of await selectNewRecords(executor, 'baselines', baselines)) {
      let { name } = baseline;
      for (let attemptNumber = 1; await isBaselineNameInUse(executor, name); attemptNumber++) {
        name = buildRestoredName(baseline.name, attemptNumber);
      }
      await insertBaseline(executor, { ...baseline, name });
    }
  });

const restoreJobs = (executor: SqlExecutor, archive: BackupArchive): Promise<void> =>
  archive.forEachBatch('jobs', async (jobs) =>
    insertJobs(executor, await selectNewRecords(executor, 'jobs', jobs)),
  );

/** New points follow those that their job already has. Returns the ids of the new points. */
const restorePoints = async (
  executor: SqlExecutor,
  archive: BackupArchive,
): Promise<Set<string>> => {
  const nextPositions = await getNextPointPositions(executor);
  const newPointIds = new Set<string>();
  await archive.forEachBatch('points', async (points) => {
    const newPoints = (await selectNewRecords(executor, 'points', points)).map((point) => ({
      ...point,
      position: point.position + (nextPositions.get(point.jobId) ?? 0),
    }));
    await insertPoints(executor, newPoints);
    for (const { id } of newPoints) newPointIds.add(id);
  });
  return newPointIds;
};

const restoreMeasurements = (
  executor: SqlExecutor,
  archive: BackupArchive,
  photoStore: FileStore,
  newPointIds: Set<string>,
): Promise<void> =>
  archive.forEachBatch('measurements', async (measurements) => {
    const keepIfArchived = (path: string | null): string | null =>
      path !== null && archive.hasFile(path) ? path : null;
    const newMeasurements = (await selectNewRecords(executor, 'measurements', measurements)).map(
      (measurement) => ({
        ...measurement,
        photoPath: keepIfArchived(measurement.photoPath),
        thumbnailPath: keepIfArchived(measurement.thumbnailPath),
      }),
    );

    const photoPaths = newMeasurements
      .flatMap(({ photoPath, thumbnailPath }) => [photoPath, thumbnailPath])
      .filter((path) => path !== null);
    // A file that an entry on this phone uses is never overwritten.
    for (const path of await findUnreferencedPaths(executor, photoPaths)) {
      await writeFile(photoStore, path, await archive.readFile(path));
    }
    await insertMeasurements(executor, newMeasurements);

    // Deleting a point keeps its measurements, so a restored point is attached to them again.
    const newIds = new Set(newMeasurements.map(({ id }) => id));
    for (const { id, pointId } of measurements) {
      if (pointId !== null && newPointIds.has(pointId) && !newIds.has(id)) {
        await attachDetachedMeasurement(executor, id, pointId);
      }
    }
  });

const restoreCalibrations = async (
  executor: SqlExecutor,
  calibrations: Calibration[],
): Promise<void> => {
  if (calibrations.some(({ key }) => RULER_KEYS.includes(key))) {
    await deleteCalibrations(executor, RULER_KEYS);
  }
  await upsertCalibrations(executor, calibrations);
};

/**
 * Adds the records of the backup that `inspectBackup` last accepted, in one transaction. A record
 * whose id is already on this phone stays as it is, so a second restore changes nothing.
 */
export const restoreBackup = async (
  services: Pick<Services, 'database' | 'files' | 'system'>,
  { appliesCalibration }: { appliesCalibration: boolean },
  taskOptions: TaskOptions = {},
): Promise<void> => {
  const { files } = services;
  try {
    const calibrations = await runJobTransaction(services, (executor) =>
      withFileReader(files.cache, INSPECTED_BACKUP_PATH, async (reader) => {
        const archive = await openBackup(reader, taskOptions);
        await restoreBaselines(executor, archive);
        await restoreJobs(executor, archive);
        const newPointIds = await restorePoints(executor, archive);
        await restoreMeasurements(executor, archive, files.document, newPointIds);
        if (appliesCalibration && canApplyCalibration(services, archive.manifest)) {
          await restoreCalibrations(executor, archive.manifest.calibrations);
        }
        return listCalibrations(executor);
      }),
    );
    cacheCalibrations(calibrations);
  } catch (error) {
    await sweepPhotos(services);
    throw error;
  }
};
