import type { JobOverview } from '@/domain/jobs/jobOverview';
import { isOverLimit } from '@/domain/jobs/trend';
import type { SqlExecutor } from '@/services/database';

import { getInspectionRoute } from './inspectionRoutes';
import { getJob } from './jobs';
import { getLatestPointMeasurements } from './pointMeasurements';
import { listPoints } from './points';

export const getJobOverview = async (
  executor: SqlExecutor,
  jobId: string,
): Promise<JobOverview | null> => {
  const job = await getJob(executor, jobId);
  if (job === null) return null;

  const points = await listPoints(executor, jobId);
  const inspectionRoute = await getInspectionRoute(executor, jobId);
  const latestMeasurements = await getLatestPointMeasurements(executor, points);
  const stepStatuses = new Map(
    inspectionRoute?.steps.map(({ point, status }) => [point.id, status]),
  );

  return {
    job,
    inspectionRoute,
    points: [
      ...points.filter(({ archivedAt }) => archivedAt === null),
      ...points.filter(({ archivedAt }) => archivedAt !== null),
    ].map((point) => {
      const latestMeasurement = latestMeasurements.get(point.id) ?? null;
      return {
        point,
        latestMeasurement,
        isOverLimit: latestMeasurement !== null && isOverLimit(latestMeasurement, point.alertLimit),
        stepStatus: stepStatuses.get(point.id) ?? null,
      };
    }),
  };
};
