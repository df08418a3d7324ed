import { getMeasurementTool } from '@/domain/jobs/activePoint';
import type { AlertLimit, Point } from '@/domain/jobs/job';
import { isOverLimit } from '@/domain/jobs/trend';
import { TOOL_DESCRIPTIONS } from '@/domain/measurements/descriptions';
import type { Measurement } from '@/domain/measurements/measurement';
import { joinUnit } from '@/domain/numbers/format';
import type { DisplayPreferences } from '@/domain/preferences';

export interface PointStatus {
  latest: Measurement | null;
  isOverLimit: boolean;
  label: string;
  /** Readings before the latest that were over the limit. */
  earlierOverLimitCount: number;
}

/** null unless the measurement is outside the limit. */
export const getViolationLabel = (
  measurement: Measurement,
  limit: AlertLimit | null,
): string | null => {
  if (!isOverLimit(measurement, limit)) return null;
  return limit?.direction === 'below' ? 'Below minimum' : 'Over limit';
};

const getStatusLabel = ({ alertLimit }: Point, latest: Measurement | null): string => {
  if (latest === null) return 'Not measured';
  if (alertLimit === null) return 'No limit set';
  // A reading in another unit or weighting is neither within the limit nor over it.
  if (latest.units[alertLimit.valueName] !== alertLimit.unit) return 'Not comparable';
  return getViolationLabel(latest, alertLimit) ?? 'Within limit';
};

/** @param measurements The point's measurements, newest first. */
export const getPointStatus = (point: Point, measurements: Measurement[]): PointStatus => {
  const pointTool = getMeasurementTool(point.tool);
  const latest = measurements.find(({ tool }) => tool === pointTool) ?? measurements[0] ?? null;
  const overLimitMeasurements = measurements.filter((measurement) =>
    isOverLimit(measurement, point.alertLimit),
  );
  return {
    latest,
    isOverLimit: overLimitMeasurements.includes(latest),
    label: getStatusLabel(point, latest),
    earlierOverLimitCount: overLimitMeasurements.filter((other) => other !== latest).length,
  };
};

/** "max 0.700 m/s²", or null without a limit. */
export const formatLimit = (point: Point, preferences: DisplayPreferences): string | null => {
  if (point.alertLimit === null) return null;
  const { valueName, value, unit: storedUnit, direction } = point.alertLimit;
  const description = TOOL_DESCRIPTIONS[getMeasurementTool(point.tool)];
  const { text, unit } = description.formatValue(valueName, value, storedUnit, preferences);
  return `${direction === 'above' ? 'max' : 'min'} ${joinUnit(text, unit)}`;
};
