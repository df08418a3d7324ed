import type { InspectionRoute, StepStatus } from '@/domain/jobs/inspectionRoute';
import type { Point } from '@/domain/jobs/job';
import type { SqlExecutor } from '@/services/database';

import { listPoints } from './points';

export const getInspectionRoute = async (
  executor: SqlExecutor,
  jobId: string,
): Promise<InspectionRoute | null> => {
  const routeRows = await executor.query<{ startedAt: string }>(
    'SELECT startedAt FROM inspectionRoutes WHERE jobId = ?',
    [jobId],
  );
  if (routeRows.length === 0) return null;

  const stepRows = await executor.query<{ pointId: string; status: StepStatus }>(
    'SELECT pointId, status FROM inspectionRouteSteps WHERE jobId = ?',
    [jobId],
  );
  const statusByPointId = new Map(stepRows.map(({ pointId, status }) => [pointId, status]));
  const points = await listPoints(executor, jobId);
  return {
    startedAt: routeRows[0].startedAt,
    steps: points
      .filter((point) => point.archivedAt === null)
      .map((point) => ({ point, status: statusByPointId.get(point.id) ?? 'pending' })),
  };
};

export const deleteInspectionRoute = async (
  executor: SqlExecutor,
  jobId: string,
): Promise<void> => {
  await executor.run('DELETE FROM inspectionRoutes WHERE jobId = ?', [jobId]);
};

export const insertInspectionRoute = async (
  executor: SqlExecutor,
  jobId: string,
  startedAt: string,
): Promise<void> => {
  await executor.run('INSERT INTO inspectionRoutes (jobId, startedAt) VALUES (?, ?)', [
    jobId,
    startedAt,
  ]);
};

/**
 * Marks `point` as saved with `measurementId`, or as skipped when that is null. A saved step keeps
 * its first measurement, and becomes pending again when that measurement is deleted.
 */
export const writeInspectionRouteStep = async (
  executor: SqlExecutor,
  point: Point,
  measurementId: string | null,
): Promise<void> => {
  await executor.run(
    `INSERT INTO inspectionRouteSteps (jobId, pointId, status, measurementId) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET status = excluded.status, measurementId = excluded.measurementId
     WHERE status = 'skipped'`,
    [point.jobId, point.id, measurementId === null ? 'skipped' : 'saved', measurementId],
  );
};
