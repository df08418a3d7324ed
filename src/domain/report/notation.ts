import { format, isSameDay } from 'date-fns';

import { formatDate } from '@/domain/dates';
import { TOOL_DESCRIPTIONS } from '@/domain/measurements/descriptions';
import type { Measurement } from '@/domain/measurements/measurement';
import type { FormattedValue } from '@/domain/measurements/toolDescription';
import type { DisplayPreferences } from '@/domain/preferences';

/** "3 Feb 2027", in local time. */
export const formatDateTime = (date: Date | string): string => format(date, 'd MMM yyyy, HH:mm');

export const formatPeriod = (start: Date | string, end: Date | string): string =>
  isSameDay(start, end) ? formatDate(start) : `${formatDate(start)} to ${formatDate(end)}`;

export const formatStoredValue = (
  { tool, values, units }: Measurement,
  name: string,
  preferences: DisplayPreferences,
): FormattedValue =>
  TOOL_DESCRIPTIONS[tool].formatValue(name, values[name], units[name], preferences);

export const getMainValueName = (measurement: Measurement): string | null =>
  TOOL_DESCRIPTIONS[measurement.tool].getMainValueName(measurement);

export const getFlagLabel = ({ tool }: Measurement, flag: string): string =>
  TOOL_DESCRIPTIONS[tool].flags[flag]?.label ?? flag;
