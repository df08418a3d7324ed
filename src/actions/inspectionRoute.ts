import { getActivePoint, writeActivePointId } from '@/database/activePoint';
import {
  deleteInspectionRoute,
  getInspectionRoute,
  insertInspectionRoute,
  writeInspectionRouteStep,
} from '@/database/inspectionRoutes';
import { InputError } from '@/domain/errors';
import { findNextPoint, isRouteInProgress } from '@/domain/jobs/inspectionRoute';
import type { Point } from '@/domain/jobs/job';
import type { SqlExecutor } from '@/services/database';
import type { Services } from '@/services/services';

import { runJobTransaction } from './jobTransaction';

type RouteServices = Pick<Services, 'database'>;

const activateNextPoint = async (
  executor: SqlExecutor,
  jobId: string,
  currentPointId: string | null,
): Promise<Point | null> => {
  const route = await getInspectionRoute(executor, jobId);
  const nextPoint = route && findNextPoint(route, currentPointId);
  await writeActivePointId(executor, nextPoint?.id ?? null);
  return nextPoint;
};

/** Records `point` as saved, or as skipped when `measurementId` is null, and moves on. */
export const completeRouteStep = async (
  executor: SqlExecutor,
  point: Point,
  measurementId: string | null,
): Promise<void> => {
  await writeInspectionRouteStep(executor, point, measurementId);
  await activateNextPoint(executor, point.jobId, point.id);
};

/** Continues the job's route if one is in progress, else starts one. Returns the point to measure. */
export const startOrResumeRoute = (services: RouteServices, jobId: string): Promise<Point> =>
  runJobTransaction(services, async (executor) => {
    const activePoint = await getActivePoint(executor);
    const pendingActiveStep = activePoint?.inspectionRoute?.steps.find(
      ({ point, status }) => point.id === activePoint.point.id && status === 'pending',
    );
    if (pendingActiveStep?.point.jobId === jobId) return pendingActiveStep.point;

    if (!isRouteInProgress(await getInspectionRoute(executor, jobId))) {
      await deleteInspectionRoute(executor, jobId);
      await insertInspectionRoute(executor, jobId, new Date().toISOString());
    }
    const nextPoint = await activateNextPoint(executor, jobId, null);
    if (nextPoint === null) {
      throw new InputError(`Job "${jobId}" has no points`, 'Add a point to this job first.');
    }
    return nextPoint;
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
