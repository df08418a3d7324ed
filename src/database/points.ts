import type { Point } from '@/domain/jobs/job';
import type { SqlExecutor } from '@/services/database';

import { parsePointRow, type PointRow, serializePoint } from './pointRow';
import { insertRows } from './rows';

export const insertPoints = (executor: SqlExecutor, points: Point[]): Promise<void> =>
  insertRows(executor, 'points', points.map(serializePoint));

export const getPoint = async (executor: SqlExecutor, id: string): Promise<Point | null> => {
  const rows = await executor.query<PointRow>('SELECT * FROM points WHERE id = ?', [id]);
  return rows.length === 0 ? null : parsePointRow(rows[0]);
};

/** The points of one job, or of all jobs, in order and with archived points included. */
export const listPoints = async (executor: SqlExecutor, jobId?: string): Promise<Point[]> => {
  const rows = await executor.query<PointRow>(
    `SELECT * FROM points ${jobId === undefined ? '' : 'WHERE jobId = ?'} ORDER BY position, rowid`,
    jobId === undefined ? [] : [jobId],
  );
  return rows.map(parsePointRow);
};

export const updatePointRow = async (executor: SqlExecutor, point: Point): Promise<void> => {
  const row = serializePoint(point);
  await executor.run(
    `UPDATE points
     SET name = ?, tool = ?, mountingNote = ?, baselineId = ?, alertLimit = ?, archivedAt = ?
     WHERE id = ?`,
    [row.name, row.tool, row.mountingNote, row.baselineId, row.alertLimit, row.archivedAt, row.id],
  );
};

/** Sets each point's position to its index in `pointIds`. */
export const updatePointPositions = async (
  executor: SqlExecutor,
  pointIds: string[],
): Promise<void> => {
  await executor.run(
    'UPDATE points SET position = ids.key FROM json_each(?) AS ids WHERE points.id = ids.value',
    [JSON.stringify(pointIds)],
  );
};

/** The point's measurements stay, without a point. */
export const deletePointRow = async (executor: SqlExecutor, id: string): Promise<void> => {
  await executor.run('DELETE FROM points WHERE id = ?', [id]);
};

export const updatePointBaseline = async (
  executor: SqlExecutor,
  pointId: string,
  baselineId: string,
): Promise<void> => {
  await executor.run('UPDATE points SET baselineId = ? WHERE id = ?', [baselineId, pointId]);
};
