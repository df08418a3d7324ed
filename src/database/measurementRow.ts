import type { Measurement, MeasurementTool } from '@/domain/measurements/measurement';
import { foldForSearch } from '@/domain/text/fold';

export type MeasurementRow = {
  id: string;
  tool: MeasurementTool;
  takenAt: string;
  values: string;
  units: string;
  textFields: string;
  flags: string;
  note: string;
  foldedNote: string;
  calibrated: number;
  calibrationSnapshot: string;
  baselineId: string | null;
  baselineSnapshot: string | null;
  photoPath: string | null;
  thumbnailPath: string | null;
  deviceModel: string;
  pointId: string | null;
};

export const serializeMeasurement = (measurement: Measurement): MeasurementRow => {
  // JSON.stringify would store NaN and Infinity as null.
  for (const [name, value] of Object.entries(measurement.values)) {
    if (!Number.isFinite(value)) {
      throw new RangeError(`values.${name} must be finite, received ${value}`);
    }
  }
  return {
    id: measurement.id,
    tool: measurement.tool,
    takenAt: new Date(measurement.takenAt).toISOString(),
    values: JSON.stringify(measurement.values),
    units: JSON.stringify(measurement.units),
    textFields: JSON.stringify(measurement.textFields),
    flags: JSON.stringify(measurement.flags),
    note: measurement.note,
    foldedNote: foldForSearch(measurement.note),
    calibrated: Number(measurement.calibrated),
    calibrationSnapshot: JSON.stringify(measurement.calibrationSnapshot),
    baselineId: measurement.baselineId,
    baselineSnapshot: measurement.baselineSnapshot && JSON.stringify(measurement.baselineSnapshot),
    photoPath: measurement.photoPath,
    thumbnailPath: measurement.thumbnailPath,
    deviceModel: measurement.deviceModel,
    pointId: measurement.pointId,
  };
};

export const parseMeasurementRow = (row: MeasurementRow): Measurement => ({
  id: row.id,
  tool: row.tool,
  takenAt: row.takenAt,
  values: JSON.parse(row.values),
  units: JSON.parse(row.units),
  textFields: JSON.parse(row.textFields),
  flags: JSON.parse(row.flags),
  note: row.note,
  calibrated: row.calibrated === 1,
  calibrationSnapshot: JSON.parse(row.calibrationSnapshot),
  baselineId: row.baselineId,
  baselineSnapshot: row.baselineSnapshot === null ? null : JSON.parse(row.baselineSnapshot),
  photoPath: row.photoPath,
  thumbnailPath: row.thumbnailPath,
  deviceModel: row.deviceModel,
  pointId: row.pointId,
});
