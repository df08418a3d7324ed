import type { ActivePoint } from '@/domain/jobs/activePoint';
import { isRouteInProgress } from '@/domain/jobs/inspectionRoute';
import type { SqlExecutor } from '@/services/database';

import { getInspectionRoute } from './inspectionRoutes';
import { getJob } from './jobs';
import { getPoint } from './points';
import { writeSetting } from './settings';

const SETTING_KEY = 'activePointId';

export const writeActivePointId = (executor: SqlExecutor, pointId: string | null): Promise<void> =>
  writeSetting(executor, SETTING_KEY, JSON.stringify(pointId));

/** Null when none is chosen, or when the point or its job has been archived or deleted. */
export const getActivePoint = async (executor: SqlExecutor): Promise<ActivePoint | null> => {
  const [setting] = await executor.query<{ pointId: string | null }>(
    `SELECT json_extract(value, '$') AS pointId FROM settings WHERE key = ?`,
    [SETTING_KEY],
  );
  const point = setting?.pointId ? await getPoint(executor, setting.pointId) : null;
  if (point === null || point.archivedAt !== null) return null;

  const job = await getJob(executor, point.jobId);
  if (job === null || job.archivedAt !== null) return null;

  const route = await getInspectionRoute(executor, job.id);
  return { point, job, inspectionRoute: isRouteInProgress(route) ? route : null };
};
