import { formatDate } from '@/domain/dates';
import type { Measurement } from '@/domain/measurements/measurement';
import { joinUnit } from '@/domain/numbers/format';
import type { DisplayPreferences } from '@/domain/preferences';
import { formatVibrationText } from '@/domain/vibration/description';
import type { VibrationValueName } from '@/domain/vibration/values';

import { formatStoredValue, getMainValueName } from './notation';

const MAX_COLUMN_COUNT = 7;

/** The derived and per-axis figures are left to the CSV export. */
const VIBRATION_RESULTS: VibrationValueName[] = [
  'rms',
  'peak',
  'dominantFrequency',
  'velocityRms',
  'rmsChange',
];

export interface Column {
  name: string;
  storedUnit: string;
  /** The first measurement that has the value. */
  source: Measurement;
}

/** The main value first, then the others in the tool's own order. */
const listResultNames = (measurement: Measurement): string[] => {
  const { tool, values } = measurement;
  if (tool === 'vibration') return VIBRATION_RESULTS.filter((name) => name in values);

  const mainName = getMainValueName(measurement);
  if (mainName === null) return [];
  // Each dBFS level is its estimated level minus the calibration offset.
  const omitsRelativeLevels = tool === 'sound' && mainName.startsWith('estimated');
  const otherNames = Object.keys(values).filter(
    (name) => name !== mainName && !(omitsRelativeLevels && name.startsWith('relative')),
  );
  return [mainName, ...otherNames];
};

/** A column holds one value in one unit. `measurements` are of one tool. */
export const selectColumns = (measurements: Measurement[]): Column[] => {
  const columns = new Map<string, Column>();
  for (const source of measurements) {
    for (const name of listResultNames(source)) {
      const key = JSON.stringify([name, source.units[name]]);
      if (!columns.has(key)) columns.set(key, { name, storedUnit: source.units[name], source });
    }
  }
  // The Reader's names and values have any length, so several columns could overflow the page.
  return [...columns.values()].slice(0, measurements[0].tool === 'ocr' ? 1 : MAX_COLUMN_COUNT);
};

export const hasColumnValue = ({ units }: Measurement, { name, storedUnit }: Column): boolean =>
  units[name] === storedUnit;

const describeValue = (
  measurement: Measurement,
  name: string,
  preferences: DisplayPreferences,
): string => {
  const { label, text, unit } = formatStoredValue(measurement, name, preferences);
  return `${label} ${joinUnit(text, unit)}`;
};

const listRecordingConditions = (
  measurement: Measurement,
  preferences: DisplayPreferences,
): string[] => {
  const { values, baselineSnapshot: baseline } = measurement;
  const formatText = (name: VibrationValueName, value = values[name]): string =>
    formatVibrationText(name, value, preferences);

  const conditions = ['sampleRate', 'duration']
    .filter((name) => name in values)
    .map((name) => describeValue(measurement, name, preferences));
  if ('velocityBandStart' in values) {
    conditions.push(
      `Velocity band ${formatText('velocityBandStart')} to ${formatText('velocityBandEnd')}`,
    );
  }
  if (baseline !== null) {
    const { name, rmsMps2, createdAt } = baseline;
    conditions.push(`Baseline “${name}” (${formatText('rms', rmsMps2)}, ${formatDate(createdAt)})`);
  }
  return conditions;
};

/** What a row states in words: values that have no column, text fields and recording conditions. */
export const listDetails = (
  measurement: Measurement,
  columns: Column[],
  preferences: DisplayPreferences,
): string[] => {
  const { tool, textFields } = measurement;
  const columnNames = columns
    .filter((column) => hasColumnValue(measurement, column))
    .map(({ name }) => name);
  return [
    ...listResultNames(measurement)
      .filter((name) => !columnNames.includes(name))
      .map((name) => describeValue(measurement, name, preferences)),
    // Only the Reader's field names are the user's words; other tools' texts explain themselves.
    ...Object.entries(textFields).map(([name, text]) =>
      tool === 'ocr' ? `${name}: ${text}` : text,
    ),
    ...(tool === 'vibration' ? listRecordingConditions(measurement, preferences) : []),
  ];
};
