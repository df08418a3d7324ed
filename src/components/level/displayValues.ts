import type { DisplayValue } from '@/components/display/Quantity';
import { LEVEL_LABELS, levelDescription } from '@/domain/level/description';
import { getCompassPoint } from '@/domain/level/heading';
import { isEdgePose } from '@/domain/level/pose';
import {
  getHeadingDeg,
  LEVEL_UNITS,
  type LevelReading,
  type LevelValueName,
} from '@/domain/level/reading';
import type { DisplayPreferences } from '@/domain/preferences';
import type { SensorStatus } from '@/hooks/useSensorReading';

export interface LevelDisplayValues {
  angle: DisplayValue;
  slope: DisplayValue;
  row: DisplayValue[];
  /** Shown inside the gauge. */
  details: DisplayValue[];
}

const HEADING_PLACEHOLDERS: Partial<Record<SensorStatus, string>> = {
  notFitted: 'not fitted',
  notResponding: 'no signal',
};

export const createDisplayValues = (
  reading: LevelReading | null,
  magnetometerStatus: SensorStatus,
  preferences: DisplayPreferences,
): LevelDisplayValues => {
  const values = reading?.values ?? {};
  const isOnEdge = reading !== null && isEdgePose(reading.pose);

  const createValue = (name: LevelValueName): DisplayValue => {
    const value = values[name];
    return value === undefined
      ? { label: LEVEL_LABELS[name], text: null }
      : levelDescription.formatValue(name, value, LEVEL_UNITS[name], preferences);
  };

  const headingDeg = getHeadingDeg(values);
  const heading: DisplayValue = {
    label: 'cameraHeading' in values ? 'Camera' : 'Heading',
    text: headingDeg === null ? null : `${headingDeg}°`,
    unit: headingDeg === null ? undefined : getCompassPoint(headingDeg),
    placeholder: HEADING_PLACEHOLDERS[magnetometerStatus],
    color: reading?.field?.isDisturbed ? 'warning' : undefined,
  };
  const fallRatio: DisplayValue = {
    ...createValue('fallOneIn'),
    placeholder: 'fall' in values ? 'level' : undefined,
  };
  const fall = createValue('fall');

  return {
    angle: createValue(isOnEdge ? 'edgeAngle' : 'pitch'),
    slope: createValue('fromPlumb' in values ? 'fromPlumb' : 'slope'),
    row: [
      isOnEdge ? { ...createValue('screenLean'), label: 'Lean' } : createValue('roll'),
      heading,
      fallRatio,
    ],
    details: isOnEdge ? [fall] : [createValue('totalTilt'), fall],
  };
};
