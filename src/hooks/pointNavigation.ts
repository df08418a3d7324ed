import { router } from 'expo-router';

import type { PointTool } from '@/domain/jobs/job';
import { useJobsStore } from '@/stores/jobs.store';

/** Each tool's route is named after its id. */
export const getToolRoute = (toolId: PointTool | 'converter'): string => `/${toolId}`;

/** Replaces the open tool with the active point's, if that is another one. */
export const showActivePointTool = (openToolId: PointTool): void => {
  const { activePoint } = useJobsStore.getState();
  if (activePoint && activePoint.point.tool !== openToolId) {
    router.replace(getToolRoute(activePoint.point.tool));
  }
};

/** After a step of a job's route: shows the next point's tool, or the job when none is left. */
export const showNextRouteStep = (jobId: string, openToolId: PointTool): void => {
  if (useJobsStore.getState().activePoint === null) router.dismissTo(`/jobs/${jobId}`);
  else showActivePointTool(openToolId);
};
