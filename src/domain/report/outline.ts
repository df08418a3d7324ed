import { TOOL_DESCRIPTIONS } from '@/domain/measurements/descriptions';
import {
  type Calibration,
  type Measurement,
  MEASUREMENT_TOOLS,
} from '@/domain/measurements/measurement';

import { getMainValueName } from './notation';
import { getPointStatus, type PointStatus } from './pointStatus';
import type { ReportContent, ReportPoint } from './report';

/** A point's measurements, or those of one tool that have no point. */
export interface ReadingGroup {
  title: string;
  /** Newest first. */
  measurements: Measurement[];
  /** One table per tool, main value and unit, each oldest first. */
  tables: Measurement[][];
}

export interface PointGroup extends ReadingGroup, ReportPoint {
  status: PointStatus;
}

interface CalibrationUse {
  /** "C1" */
  label: string;
  calibration: Calibration;
  deviceModel: string;
  measurements: Measurement[];
}

/** The order of a report, and the numbers by which its parts refer to each other. */
export interface Outline {
  /** Points over their limit first. */
  pointGroups: PointGroup[];
  toolGroups: ReadingGroup[];
  /** Each measurement's number, from 1, in the order of the tables. */
  readingNumbers: Map<Measurement, number>;
  calibrationUses: CalibrationUse[];
}

/** Groups in the order of each key's first item. */
export const groupItems = <Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)?.push(item);
  }
  return groups;
};

const getTableKey = (measurement: Measurement): string => {
  const name = getMainValueName(measurement);
  return JSON.stringify([measurement.tool, name, name === null ? null : measurement.units[name]]);
};

const createGroup = (title: string, measurements: Measurement[]): ReadingGroup => ({
  title,
  measurements,
  tables: [...groupItems([...measurements].reverse(), getTableKey).values()],
});

const listCalibrationUses = (measurements: Measurement[]): CalibrationUse[] => {
  const applications = measurements.flatMap((measurement) =>
    measurement.calibrationSnapshot.map((calibration) => ({ measurement, calibration })),
  );
  const groups = groupItems(applications, ({ measurement, calibration: c }) =>
    JSON.stringify([measurement.deviceModel, c.key, c.value, c.setAt, c.reference]),
  );
  return [...groups.values()].map((group, index) => ({
    label: `C${index + 1}`,
    calibration: group[0].calibration,
    deviceModel: group[0].measurement.deviceModel,
    measurements: group.map(({ measurement }) => measurement),
  }));
};

export const buildOutline = ({ measurements, points }: ReportContent): Outline => {
  const measurementsByPointId = groupItems(measurements, ({ pointId }) => pointId);

  const groupsInJobOrder = points.map((reportPoint): PointGroup => {
    const { point } = reportPoint;
    const pointMeasurements = measurementsByPointId.get(point.id) ?? [];
    const status = getPointStatus(point, pointMeasurements);
    return { ...reportPoint, ...createGroup(point.name, pointMeasurements), status };
  });
  const pointGroups = [
    ...groupsInJobOrder.filter(({ status }) => status.isOverLimit),
    ...groupsInJobOrder.filter(({ status }) => !status.isOverLimit),
  ];

  const pointIds = new Set<string | null>(points.map(({ point }) => point.id));
  const otherMeasurements = measurements.filter(({ pointId }) => !pointIds.has(pointId));
  const measurementsByTool = groupItems(otherMeasurements, ({ tool }) => tool);
  const toolGroups = MEASUREMENT_TOOLS.filter((tool) => measurementsByTool.has(tool)).map((tool) =>
    createGroup(TOOL_DESCRIPTIONS[tool].title, measurementsByTool.get(tool) ?? []),
  );

  const orderedMeasurements = [...pointGroups, ...toolGroups].flatMap(({ tables }) =>
    tables.flat(),
  );
  return {
    pointGroups,
    toolGroups,
    readingNumbers: new Map(orderedMeasurements.map((item, index) => [item, index + 1])),
    calibrationUses: listCalibrationUses(orderedMeasurements),
  };
};
