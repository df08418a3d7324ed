import type { Measurement } from '@/domain/measurements/measurement';
import { foldForSearch } from '@/domain/text/fold';
import type { SqlExecutor } from '@/services/database';

import { type MeasurementRow, parseMeasurementRow, serializeMeasurement } from './measurementRow';
import { IN_JSON_ARRAY, insertRows } from './rows';

export const insertMeasurements = async (
  executor: SqlExecutor,
  measurements: Measurement[],
): Promise<void> => insertRows(executor, 'measurements', measurements.map(serializeMeasurement));

export const insertMeasurement = (executor: SqlExecutor, measurement: Measurement): Promise<void> =>
  insertMeasurements(executor, [measurement]);

export const getMeasurement = async (
  executor: SqlExecutor,
  id: string,
): Promise<Measurement | null> => {
  const rows = await executor.query<MeasurementRow>('SELECT * FROM measurements WHERE id = ?', [
    id,
  ]);
  return rows.length === 0 ? null : parseMeasurementRow(rows[0]);
};

export const updateMeasurementNote = async (
  executor: SqlExecutor,
  id: string,
  note: string,
): Promise<void> => {
  const rowCount = await executor.run(
    'UPDATE measurements SET note = ?, foldedNote = ? WHERE id = ?',
    [note, foldForSearch(note), id],
  );
  if (rowCount === 0) throw new RangeError(`No measurement has id "${id}"`);
};

/** Also reopens the route step that the measurement completed at its old point. */
export const updateMeasurementPoint = async (
  executor: SqlExecutor,
  id: string,
  pointId: string | null,
): Promise<void> => {
  await executor.run('UPDATE measurements SET pointId = ? WHERE id = ?', [pointId, id]);
  await executor.run(
    'DELETE FROM inspectionRouteSteps WHERE measurementId = ? AND pointId IS NOT ?',
    [id, pointId],
  );
};

/** Deletes all the rows or none, and returns the paths of their photos and thumbnails. */
export const deleteMeasurementRows = async (
  executor: SqlExecutor,
  ids: string[],
): Promise<string[]> => {
  const rows = await executor.query<Pick<Measurement, 'photoPath' | 'thumbnailPath'>>(
    `DELETE FROM measurements WHERE id ${IN_JSON_ARRAY} RETURNING photoPath, thumbnailPath`,
    [JSON.stringify(ids)],
  );
  return rows.flatMap((row) => [row.photoPath, row.thumbnailPath]).filter((path) => path !== null);
};

/** Those of `paths` that no measurement uses as its photo or thumbnail. */
export const findUnreferencedPaths = async (
  executor: SqlExecutor,
  paths: string[],
): Promise<string[]> => {
  const rows = await executor.query<{ value: string }>(
    `SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM measurements WHERE photoPath = value)
       AND NOT EXISTS (SELECT 1 FROM measurements WHERE thumbnailPath = value)`,
    [JSON.stringify(paths)],
  );
  return rows.map((row) => row.value);
};
