import { getActivePoint, writeActivePointId } from '@/database/activePoint';
import {
  deleteInspectionRoute,
  getInspectionRoute,
  insertInspectionRoute,
  writeInspectionRouteStep,
} from '@/database/inspectionRoutes';
import { InputError } from '@/domain/errors';
import { findNextPoint, findResumePoint, isRouteInProgress } from '@/domain/jobs/inspectionRoute';
import type { Point } from '@/domain/jobs/job';
import type { SqlExecutor } from '@/services/database';
import type { Services } from '@/services/services';

import { runJobTransaction } from './jobTransaction';

type RouteServices = Pick<Services, 'database'>;

/** Records `point` as saved, or as skipped when `measurementId` is null, and moves on. */
export const completeRouteStep = async (
  executor: SqlExecutor,
  point: Point,
  measurementId: string | null,
): Promise<void> => {
  await writeInspectionRouteStep(executor, point, measurementId);
  const route = await getInspectionRoute(executor, point.jobId);
  const nextPoint = route && findNextPoint(route, point.id);
  await writeActivePointId(executor, nextPoint?.id ?? null);
};

/** Continues the job's route if one is in progress, else starts one. Returns the point to measure. */
export const startOrResumeRoute = (services: RouteServices, jobId: string): Promise<Point> =>
  runJobTransaction(services, async (executor) => {
    const isResuming = isRouteInProgress(await getInspectionRoute(executor, jobId));
    if (!isResuming) {
      await deleteInspectionRoute(executor, jobId);
      await insertInspectionRoute(executor, jobId, new Date().toISOString());
    }
    const route = await getInspectionRoute(executor, jobId);
    const activePoint = isResuming ? await getActivePoint(executor) : null;
    const point = route && findResumePoint(route, activePoint?.point.id ?? null);
    if (point === null) {
      throw new InputError(`Job "${jobId}" has no points`, 'Add a point to this job first.');
    }
    await writeActivePointId(executor, point.id);
    return point;
  });

export const skipRoutePoint = (services: RouteServices, point: Point): Promise<void> =>
  runJobTransaction(services, (executor) => completeRouteStep(executor, point, null));

/** Discards the route's progress. Its measurements stay. */
export const endRoute = (services: RouteServices, jobId: string): Promise<void> =>
  runJobTransaction(services, async (executor) => {
    const activePoint = await getActivePoint(executor);
    if (activePoint?.job.id === jobId) await writeActivePointId(executor, null);
    await deleteInspectionRoute(executor, jobId);
  });
