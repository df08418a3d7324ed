import type { ToolDescription } from '@/domain/measurements/toolDescription';
import { formatFixed, formatSignificant, joinUnit } from '@/domain/numbers/format';
import type { DecimalSeparator } from '@/domain/preferences';
import { convertToUnitSystem } from '@/domain/units/unitSystem';

import { getCompassPoint, roundHeading } from './heading';
import { getHeadingDeg, type LevelValueName } from './reading';

export const LEVEL_LABELS: Record<LevelValueName, string> = {
  pitch: 'Pitch',
  roll: 'Roll',
  totalTilt: 'Total tilt',
  edgeAngle: 'Edge angle',
  screenLean: 'Screen lean',
  slope: 'Slope',
  fromPlumb: 'From plumb',
  fall: 'Fall',
  fallOneIn: 'Fall ratio',
  heading: 'Heading',
  cameraHeading: 'Camera heading',
};

const formatNumber = (
  name: string,
  value: number,
  unit: string,
  separator: DecimalSeparator,
): string => {
  switch (name) {
    case 'pitch':
    case 'roll':
    case 'edgeAngle':
    case 'screenLean':
      return formatFixed(value, 1, separator, { showPlusSign: true });
    case 'slope':
      return formatFixed(value, Math.abs(value) < 10 ? 2 : 1, separator);
    case 'fall':
      return formatFixed(value, unit === 'in/ft' ? 2 : Number(value < 100), separator);
    case 'fallOneIn':
      return `1:${formatSignificant(value, value < 100 ? 2 : 3, separator)}`;
    case 'heading':
    case 'cameraHeading':
      return String(roundHeading(value));
    default:
      return formatFixed(value, 1, separator);
  }
};

const formatValue: ToolDescription['formatValue'] = (
  name,
  storedValue,
  storedUnit,
  preferences,
) => {
  const { unitSystem, decimalSeparator } = preferences;
  const { value, unit } = convertToUnitSystem(storedValue, storedUnit, unitSystem);
  return {
    label: LEVEL_LABELS[name as LevelValueName] ?? name,
    text: formatNumber(name, value, unit, decimalSeparator),
    unit,
  };
};

export const levelDescription: ToolDescription = {
  title: 'Level',
  flags: {
    moving: {
      label: 'Phone moving',
      explanation:
        'The angle changed by more than 1° in the last second. Rest the phone on the surface until the reading settles.',
    },
    fieldDisturbed: {
      label: 'Heading unreliable',
      explanation:
        'The magnetic field was not that of the Earth alone. Move away from steel and magnets, and wave the phone in a figure eight. Angles are not affected.',
    },
  },
  getMainValueName: ({ values }) => ('edgeAngle' in values ? 'edgeAngle' : 'pitch'),
  formatValue,
  summarize: ({ values, units, textFields }, preferences) => {
    const formatPresentValues = (names: LevelValueName[]): string[] =>
      names
        .filter((name) => name in values)
        .map((name) => {
          const { text, unit } = formatValue(name, values[name], units[name], preferences);
          return joinUnit(text, unit) + (name === 'fromPlumb' ? ' from plumb' : '');
        });
    const headingDeg = getHeadingDeg(values);
    const details = [
      textFields.pose,
      ...formatPresentValues(['roll']).map((text) => `roll ${text}`),
      headingDeg !== null && `${roundHeading(headingDeg)}° ${getCompassPoint(headingDeg)}`,
    ];
    return {
      headline: formatPresentValues(['pitch', 'edgeAngle', 'slope', 'fromPlumb']).join(' · '),
      change: null,
      detail: details.filter(Boolean).join(' · ') || null,
    };
  },
};
