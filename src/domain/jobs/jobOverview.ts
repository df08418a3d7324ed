import type { Measurement } from '@/domain/measurements/measurement';

import type { InspectionRoute, StepStatus } from './inspectionRoute';
import type { Job, Point } from './job';

export interface PointOverview {
  point: Point;
  latestMeasurement: Measurement | null;
  isOverLimit: boolean;
  /** Null while the job has no route, and for an archived point. */
  stepStatus: StepStatus | null;
}

export interface JobOverview {
  job: Job;
  inspectionRoute: InspectionRoute | null;
  /** In the job's order, with archived points last. */
  points: PointOverview[];
}
