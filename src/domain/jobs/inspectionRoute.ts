import type { Point } from './job';

export type StepStatus = 'pending' | 'saved' | 'skipped';

export interface InspectionRouteStep {
  point: Point;
  status: StepStatus;
}

/** One round of a job's points that are not archived, in the job's order. */
export interface InspectionRoute {
  /** ISO 8601, UTC. */
  startedAt: string;
  steps: InspectionRouteStep[];
}

export const countSteps = ({ steps }: InspectionRoute, status: StepStatus): number =>
  steps.filter((step) => step.status === status).length;

/** The first pending point after `currentPointId`, wrapping to the start; null when none is left. */
export const findNextPoint = (
  { steps }: InspectionRoute,
  currentPointId: string | null,
): Point | null => {
  const startIndex = steps.findIndex(({ point }) => point.id === currentPointId) + 1;
  const orderedSteps = [...steps.slice(startIndex), ...steps.slice(0, startIndex)];
  return orderedSteps.find(({ status }) => status === 'pending')?.point ?? null;
};

/** Where the route continues: at the active point while that is pending, else at the next one. */
export const findResumePoint = (
  route: InspectionRoute,
  activePointId: string | null,
): Point | null =>
  route.steps.find(({ point, status }) => point.id === activePointId && status === 'pending')
    ?.point ?? findNextPoint(route, activePointId);

export const isRouteInProgress = (route: InspectionRoute | null): route is InspectionRoute =>
  route !== null && countSteps(route, 'pending') > 0;

/** The share of points that are saved or skipped, in [0, 1]. */
export const getRouteProgress = (route: InspectionRoute): number =>
  route.steps.length === 0 ? 0 : 1 - countSteps(route, 'pending') / route.steps.length;

/** "12 of 30" while the twelfth point is to be measured. */
export const formatRoutePosition = (route: InspectionRoute): string => {
  const stepCount = route.steps.length;
  return `${Math.min(stepCount - countSteps(route, 'pending') + 1, stepCount)} of ${stepCount}`;
};
