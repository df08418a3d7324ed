import type { BackupRecords, Collection, RecordCounts } from '@/domain/backup/format';
import type { Job } from '@/domain/jobs/job';
import type { SqlExecutor } from '@/services/database';

import { parseBaselineRow, SELECT_BASELINES } from './baselines';
import { parseMeasurementRow } from './measurementRow';
import { parsePointRow } from './pointRow';
import { IN_JSON_ARRAY } from './rows';

interface TableReader<Record> {
  selectSql: string;
  parseRow(row: never): Record;
  batchSize: number;
}

const TABLE_READERS: { [Name in Collection]: TableReader<BackupRecords[Name]> } = {
  // A baseline holds a whole spectrum.
  baselines: { selectSql: SELECT_BASELINES, parseRow: parseBaselineRow, batchSize: 10 },
  jobs: { selectSql: 'SELECT * FROM jobs', parseRow: (row: Job) => row, batchSize: 100 },
  points: { selectSql: 'SELECT * FROM points', parseRow: parsePointRow, batchSize: 100 },
  measurements: {
    selectSql: 'SELECT * FROM measurements',
    parseRow: parseMeasurementRow,
    batchSize: 100,
  },
};

const PHOTO_PATHS_PER_BATCH = 100;

const SELECT_PHOTO_PATHS_AFTER = `
  SELECT photoPath AS path FROM measurements WHERE photoPath > ?
  UNION SELECT thumbnailPath FROM measurements WHERE thumbnailPath > ?`;

export const countRecords = async (executor: SqlExecutor): Promise<RecordCounts> => {
  const [counts] = await executor.query<RecordCounts>(
    `SELECT (SELECT count(*) FROM baselines) AS baselines, (SELECT count(*) FROM jobs) AS jobs,
       (SELECT count(*) FROM points) AS points, (SELECT count(*) FROM measurements) AS measurements`,
  );
  return counts;
};

export const countPhotos = async (executor: SqlExecutor): Promise<number> => {
  const [{ count }] = await executor.query<{ count: number }>(
    'SELECT count(*) AS count FROM measurements WHERE photoPath IS NOT NULL',
  );
  return count;
};

/** Counts the distinct files of photos and thumbnails. */
export const countPhotoPaths = async (executor: SqlExecutor): Promise<number> => {
  const [{ count }] = await executor.query<{ count: number }>(
    `SELECT count(*) AS count FROM (${SELECT_PHOTO_PATHS_AFTER})`,
    ['', ''],
  );
  return count;
};

/** The next records in insertion order, after the one with `afterId`; none at the end. */
export const listRecordBatch = async <Name extends Collection>(
  executor: SqlExecutor,
  collection: Name,
  afterId: string | null,
): Promise<BackupRecords[Name][]> => {
  const { selectSql, parseRow, batchSize } = TABLE_READERS[collection];
  const rows = await executor.query<never>(
    `${selectSql} WHERE rowid > coalesce((SELECT rowid FROM ${collection} WHERE id = ?), 0)
     ORDER BY rowid LIMIT ?`,
    [afterId, batchSize],
  );
  return rows.map(parseRow);
};

/** The next distinct photo and thumbnail paths in text order; none at the end. */
export const listPhotoPathBatch = async (
  executor: SqlExecutor,
  afterPath: string,
): Promise<string[]> => {
  const rows = await executor.query<{ path: string }>(
    `${SELECT_PHOTO_PATHS_AFTER} ORDER BY path LIMIT ?`,
    [afterPath, afterPath, PHOTO_PATHS_PER_BATCH],
  );
  return rows.map((row) => row.path);
};

/** Those of `records` whose id is not in the collection's table. */
export const selectNewRecords = async <Item extends { id: string }>(
  executor: SqlExecutor,
  collection: Collection,
  records: Item[],
): Promise<Item[]> => {
  const rows = await executor.query<{ id: string }>(
    `SELECT id FROM ${collection} WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(records.map((record) => record.id))],
  );
  const existingIds = new Set(rows.map((row) => row.id));
  return records.filter((record) => !existingIds.has(record.id));
};

/** For each job that has points, the position after its last point. */
export const getNextPointPositions = async (
  executor: SqlExecutor,
): Promise<Map<string, number>> => {
  const rows = await executor.query<{ jobId: string; position: number }>(
    'SELECT jobId, max(position) + 1 AS position FROM points GROUP BY jobId',
  );
  return new Map(rows.map((row) => [row.jobId, row.position]));
};

/** Does nothing to a measurement that has a point. */
export const attachDetachedMeasurement = async (
  executor: SqlExecutor,
  id: string,
  pointId: string,
): Promise<void> => {
  await executor.run('UPDATE measurements SET pointId = ? WHERE id = ? AND pointId IS NULL', [
    pointId,
    id,
  ]);
};
