import { TOOL_DESCRIPTIONS } from '@/domain/measurements/descriptions';
import { formatSignificant, joinUnit } from '@/domain/numbers/format';
import type { DisplayPreferences } from '@/domain/preferences';
import { convertToUnitSystem } from '@/domain/units/unitSystem';

import { getMeasurementTool } from './activePoint';
import type { AlertLimit, Point, PointTool } from './job';
import { getToolUnitSystem, type Trend } from './trend';

/** Enough to show any typed limit as typed, and few enough to hide a conversion's rounding. */
export const LIMIT_SIGNIFICANT_DIGITS = 12;
const CONVERTED_SIGNIFICANT_DIGITS = 6;

export type LimitTarget = Pick<AlertLimit, 'valueName' | 'unit'>;

// Sound and Reader have none: their unit is known only from a first measurement.
const DEFAULT_TARGETS: Partial<Record<PointTool, LimitTarget>> = {
  light: { valueName: 'illuminance', unit: 'lx' },
  exposure: { valueName: 'illuminance', unit: 'lx' },
  level: { valueName: 'pitch', unit: '°' },
  vibration: { valueName: 'rms', unit: 'm/s²' },
  environment: { valueName: 'pressure', unit: 'hPa' },
  ruler: { valueName: 'length', unit: 'mm' },
};

/** The value that a new limit applies to: that of the trend on screen, else the tool's usual one. */
export const getLimitTarget = (point: Point, trend: Trend | null): LimitTarget | null =>
  trend
    ? { valueName: trend.valueName, unit: trend.storedUnit }
    : (DEFAULT_TARGETS[point.tool] ?? null);

export const getTargetLabel = (
  point: Point,
  { valueName, unit }: LimitTarget,
  preferences: DisplayPreferences,
): string =>
  TOOL_DESCRIPTIONS[getMeasurementTool(point.tool)].formatValue(valueName, 0, unit, preferences)
    .label;

/** "above 0.7 m/s²" */
export const formatAlertLimit = (
  point: Point,
  limit: AlertLimit,
  { unitSystem, decimalSeparator }: DisplayPreferences,
): string => {
  const toolUnitSystem = getToolUnitSystem(getMeasurementTool(point.tool), unitSystem);
  const { value, unit } = convertToUnitSystem(limit.value, limit.unit, toolUnitSystem);
  const digits = point.tool === 'reader' ? LIMIT_SIGNIFICANT_DIGITS : CONVERTED_SIGNIFICANT_DIGITS;
  return `${limit.direction} ${joinUnit(formatSignificant(value, digits, decimalSeparator), unit)}`;
};
