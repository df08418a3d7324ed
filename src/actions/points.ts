import { writeActivePointId } from '@/database/activePoint';
import {
  deletePointRow,
  getPoint,
  insertPoints,
  listPoints,
  updatePointPositions,
  updatePointRow,
} from '@/database/points';
import { MAX_POINT_NAME_LENGTH, type Point, type PointTool } from '@/domain/jobs/job';
import { assertPointCount, validateNames } from '@/domain/jobs/names';
import type { Services } from '@/services/services';

import { runJobTransaction } from './jobTransaction';

type PointServices = Pick<Services, 'database'>;

type PointChanges = Partial<Omit<Point, 'id' | 'jobId' | 'position'>>;

/** Appends all of `names` to the job, or none. */
export const addPoints = (
  services: Pick<Services, 'database' | 'system'>,
  jobId: string,
  names: string[],
  tool: PointTool,
): Promise<Point[]> =>
  runJobTransaction(services, async (executor) => {
    const existingPoints = await listPoints(executor, jobId);
    assertPointCount(existingPoints.length + names.length);
    const namesInUse = existingPoints.map((point) => point.name);
    const firstPosition = (existingPoints.at(-1)?.position ?? -1) + 1;
    const points = validateNames(names, MAX_POINT_NAME_LENGTH, namesInUse).map(
      (name, index): Point => ({
        id: services.system.createId(),
        jobId,
        name,
        position: firstPosition + index,
        tool,
        mountingNote: '',
        baselineId: null,
        alertLimit: null,
        archivedAt: null,
      }),
    );
    await insertPoints(executor, points);
    return points;
  });

/** A change of tool clears the baseline and the alert limit, which belong to the old tool. */
export const updatePoint = (
  services: PointServices,
  pointId: string,
  changes: PointChanges,
): Promise<void> =>
  runJobTransaction(services, async (executor) => {
    const point = await getPoint(executor, pointId);
    if (point === null) throw new RangeError(`No point has id "${pointId}"`);

    const updatedPoint = { ...point, ...changes };
    if (updatedPoint.name !== point.name) {
      const namesInUse = (await listPoints(executor, point.jobId))
        .filter(({ id }) => id !== pointId)
        .map(({ name }) => name);
      [updatedPoint.name] = validateNames([updatedPoint.name], MAX_POINT_NAME_LENGTH, namesInUse);
    }
    if (updatedPoint.tool !== point.tool) {
      updatedPoint.baselineId = null;
      updatedPoint.alertLimit = null;
    }
    await updatePointRow(executor, updatedPoint);
  });

/** Moves `point` to the index that the point with `targetPointId` has now. */
export const movePoint = (
  services: PointServices,
  point: Point,
  targetPointId: string,
): Promise<void> =>
  runJobTransaction(services, async (executor) => {
    const pointIds = (await listPoints(executor, point.jobId)).map(({ id }) => id);
    const reorderedIds = pointIds.filter((id) => id !== point.id);
    reorderedIds.splice(pointIds.indexOf(targetPointId), 0, point.id);
    await updatePointPositions(executor, reorderedIds);
  });

export const deletePoint = (services: PointServices, pointId: string): Promise<void> =>
  runJobTransaction(services, (executor) => deletePointRow(executor, pointId));

export const setActivePoint = (services: PointServices, pointId: string | null): Promise<void> =>
  runJobTransaction(services, (executor) => writeActivePointId(executor, pointId));
