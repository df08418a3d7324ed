import type { MeasurementTool } from '@/domain/measurements/measurement';

import type { InspectionRoute } from './inspectionRoute';
import type { Job, Point, PointTool } from './job';

/** The point that each save is attached to. */
export interface ActivePoint {
  point: Point;
  job: Job;
  /** The job's route while it is in progress. */
  inspectionRoute: InspectionRoute | null;
}

export const getMeasurementTool = (tool: PointTool): MeasurementTool => {
  if (tool === 'exposure') return 'light';
  return tool === 'reader' ? 'ocr' : tool;
};

/** Whether a save from `tool` completes the active point's step of a route. */
export const isRouteStep = (
  { point, inspectionRoute }: ActivePoint,
  tool: MeasurementTool,
): boolean => inspectionRoute !== null && getMeasurementTool(point.tool) === tool;
