import type { DisplayValue } from '@/components/display/Quantity';
import { createDisplayValue } from '@/components/tools/displayValues';
import type { Status } from '@/components/tools/StatusIndicators';
import { LIGHT_FLAGS, lightDescription } from '@/domain/light/description';
import type { LightFlag, LightLevel } from '@/domain/light/illuminance';
import type { DisplayPreferences } from '@/domain/preferences';

const getLevelColor = (level: LightLevel | null): DisplayValue['color'] =>
  level?.flags.some((flag) => flag !== 'manualEntry') ? 'warning' : undefined;

export const createIlluminanceValue = (
  level: LightLevel | null,
  preferences: DisplayPreferences,
): DisplayValue => ({
  ...createDisplayValue(lightDescription, 'illuminance', [level?.lux, 'lx'], preferences),
  placeholder: level === null ? undefined : 'off the scale',
  color: getLevelColor(level),
});

export const createEvValue = (
  level: LightLevel | null,
  preferences: DisplayPreferences,
): DisplayValue => ({
  ...createDisplayValue(lightDescription, 'ev100', [level?.ev100, ''], preferences),
  placeholder: level === null ? undefined : 'too dark',
  color: getLevelColor(level),
});

export const createStatisticValues = (
  [minimumLux, meanLux, maximumLux]: (number | undefined)[],
  preferences: DisplayPreferences,
): DisplayValue[] => [
  createDisplayValue(lightDescription, 'minimumIlluminance', [minimumLux, 'lx'], preferences),
  createDisplayValue(lightDescription, 'meanIlluminance', [meanLux, 'lx'], preferences),
  createDisplayValue(lightDescription, 'maximumIlluminance', [maximumLux, 'lx'], preferences),
];

export const createFlagStatuses = (flags: LightFlag[]): Status[] =>
  [...new Set(flags)].map((flag) => ({ id: flag, tone: 'warning', ...LIGHT_FLAGS[flag] }));

const MIN_AXIS_LIMIT_LX = 10;
const AXIS_HEADROOM = 1.15;

export const getLuxDomain = (_minimumLux: number, maximumLux: number): [number, number] => [
  0,
  Math.max(maximumLux * AXIS_HEADROOM, MIN_AXIS_LIMIT_LX),
];
