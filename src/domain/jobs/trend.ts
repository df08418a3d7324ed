import { format } from 'date-fns';

import { TOOL_DESCRIPTIONS } from '@/domain/measurements/descriptions';
import type { Measurement, MeasurementTool } from '@/domain/measurements/measurement';
import type { UnitSystem } from '@/domain/preferences';
import { convertToUnitSystem, getDisplayUnit } from '@/domain/units/unitSystem';

import { getMeasurementTool } from './activePoint';
import type { AlertLimit, Point } from './job';

export interface TrendSample {
  measurement: Measurement;
  timeMs: number;
  /** In the trend's `displayUnit`. */
  value: number;
  isOverLimit: boolean;
}

/** One value of one point over time. */
export interface Trend {
  tool: MeasurementTool;
  valueName: string;
  storedUnit: string;
  displayUnit: string;
  /** Oldest first; never empty. */
  samples: TrendSample[];
  /** The baseline and the alert limit that apply to this value, in `displayUnit`. */
  referenceLines: { kind: 'baseline' | 'limit'; value: number }[];
}

/** A Reader value keeps the unit that the user confirmed, whatever the unit setting. */
export const getToolUnitSystem = (tool: MeasurementTool, unitSystem: UnitSystem): UnitSystem =>
  tool === 'ocr' ? 'metric' : unitSystem;

/** False for a value equal to the limit, and for one in another unit or weighting. */
export const isOverLimit = (measurement: Measurement, limit: AlertLimit | null): boolean => {
  if (limit === null || measurement.units[limit.valueName] !== limit.unit) return false;
  const value = measurement.values[limit.valueName];
  return limit.direction === 'above' ? value > limit.value : value < limit.value;
};

const groupByMainValue = (
  tool: MeasurementTool,
  measurements: Measurement[],
): { valueName: string; storedUnit: string; members: Measurement[] }[] => {
  const groups = new Map<string, ReturnType<typeof groupByMainValue>[number]>();
  for (const measurement of measurements) {
    if (measurement.tool !== tool) continue;
    const valueName = TOOL_DESCRIPTIONS[tool].getMainValueName(measurement);
    if (valueName === null) continue;
    const storedUnit = measurement.units[valueName];
    const key = JSON.stringify([valueName, storedUnit]);
    if (!groups.has(key)) groups.set(key, { valueName, storedUnit, members: [] });
    groups.get(key)?.members.push(measurement);
  }
  return [...groups.values()];
};

/**
 * One trend per main value and unit among the measurements of the point's tool, so that values in
 * different units or weightings never share a line. The most recently measured trend is first.
 *
 * @param measurements The point's measurements, newest first.
 * @param baselineRmsMps2 Of the point's baseline, if it has one.
 */
export const buildTrends = (
  point: Point,
  measurements: Measurement[],
  baselineRmsMps2: number | null,
  unitSystem: UnitSystem,
): Trend[] => {
  const tool = getMeasurementTool(point.tool);
  const toolUnitSystem = getToolUnitSystem(tool, unitSystem);
  const { alertLimit } = point;

  return groupByMainValue(tool, measurements).map(({ valueName, storedUnit, members }) => {
    const convertValue = (value: number): number =>
      convertToUnitSystem(value, storedUnit, toolUnitSystem).value;

    const referenceLines: Trend['referenceLines'] = [];
    if (tool === 'vibration' && baselineRmsMps2 !== null) {
      referenceLines.push({ kind: 'baseline', value: convertValue(baselineRmsMps2) });
    }
    if (alertLimit?.valueName === valueName && alertLimit.unit === storedUnit) {
      referenceLines.push({ kind: 'limit', value: convertValue(alertLimit.value) });
    }

    return {
      tool,
      valueName,
      storedUnit,
      displayUnit: getDisplayUnit(storedUnit, toolUnitSystem),
      referenceLines,
      samples: members.reverse().map((measurement) => ({
        measurement,
        timeMs: Date.parse(measurement.takenAt),
        value: convertValue(measurement.values[valueName]),
        isOverLimit: isOverLimit(measurement, alertLimit),
      })),
    };
  });
};

const MIN_TIME_SPAN_MS = 60 * 60 * 1000;
const VALUE_PADDING_RATIO = 0.15;

/** The axis ranges that hold a trend's samples and reference lines. Neither is ever empty. */
export const getTrendDomains = ({
  samples,
  referenceLines,
}: Trend): { timeDomainMs: [number, number]; valueDomain: [number, number] } => {
  const firstTimeMs = samples[0].timeMs;
  const lastTimeMs = samples[samples.length - 1].timeMs;
  const timePaddingMs = Math.max(0, MIN_TIME_SPAN_MS - (lastTimeMs - firstTimeMs)) / 2;

  const values = [...samples, ...referenceLines].map(({ value }) => value);
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  const valuePadding = (max - min || Math.abs(max) || 1) * VALUE_PADDING_RATIO;

  return {
    timeDomainMs: [firstTimeMs - timePaddingMs, lastTimeMs + timePaddingMs],
    valueDomain: [Math.max(min - valuePadding, min < 0 ? -Infinity : 0), max + valuePadding],
  };
};

const DAY_MS = 24 * 60 * 60 * 1000;
const TIME_TICK_FRACTIONS = [0, 1 / 3, 2 / 3, 1];

export const listTrendTimeTicks = ([startMs, endMs]: [number, number]): number[] =>
  TIME_TICK_FRACTIONS.map((fraction) => startMs + fraction * (endMs - startMs));

/** The coarsest format that still tells the ticks of `timeDomainMs` apart. */
export const formatTrendTime = (timeMs: number, [startMs, endMs]: [number, number]): string => {
  const spanDays = (endMs - startMs) / DAY_MS;
  if (spanDays < 1) return format(timeMs, 'HH:mm');
  if (spanDays < 4) return format(timeMs, "EEE H'h'");
  return format(timeMs, spanDays < 365 ? 'd MMM' : 'MMM yyyy');
};
