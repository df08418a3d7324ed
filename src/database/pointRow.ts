import type { Point } from '@/domain/jobs/job';

export type PointRow = Omit<Point, 'alertLimit'> & { alertLimit: string | null };

export const serializePoint = (point: Point): PointRow => ({
  ...point,
  alertLimit: point.alertLimit && JSON.stringify(point.alertLimit),
});

export const parsePointRow = (row: PointRow): Point => ({
  ...row,
  alertLimit: row.alertLimit === null ? null : JSON.parse(row.alertLimit),
});
