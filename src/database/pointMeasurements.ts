import { getMeasurementTool } from '@/domain/jobs/activePoint';
import type { Point } from '@/domain/jobs/job';
import type { Measurement } from '@/domain/measurements/measurement';
import type { SqlExecutor } from '@/services/database';

import { type MeasurementRow, parseMeasurementRow } from './measurementRow';

/** Each point's newest measurement with the point's own tool, by point id. */
export const getLatestPointMeasurements = async (
  executor: SqlExecutor,
  points: Point[],
): Promise<Map<string | null, Measurement>> => {
  const toolsByPointId = Object.fromEntries(
    points.map(({ id, tool }) => [id, getMeasurementTool(tool)]),
  );
  // Without INDEXED BY, SQLite can scan all measurements of a tool for each point that has none.
  const rows = await executor.query<MeasurementRow>(
    `SELECT measurements.* FROM json_each(?) AS tools
     JOIN measurements ON sequence = (
       SELECT sequence FROM measurements INDEXED BY measurementsByPoint
       WHERE pointId = tools.key AND tool = tools.value
       ORDER BY takenAt DESC, sequence DESC LIMIT 1
     )`,
    [JSON.stringify(toolsByPointId)],
  );
  return new Map(rows.map((row) => [row.pointId, parseMeasurementRow(row)]));
};
