import { format, isSameYear, lightFormat, parseISO, subDays } from 'date-fns';

import type { LogFilter } from '@/domain/measurements/logFilter';

export type DateRange = Pick<LogFilter, 'fromDate' | 'toDate'>;

interface DatePreset {
  label: string;
  shortLabel: string;
  range: DateRange;
}

/** The local day, as yyyy-MM-dd. */
export const toLocalDay = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');

export const listDatePresets = (now: Date): DatePreset[] => {
  const getLastDays = (dayCount: number): DateRange => ({
    fromDate: toLocalDay(subDays(now, dayCount - 1)),
    toDate: toLocalDay(now),
  });
  return [
    { label: 'Any date', shortLabel: 'Any', range: { fromDate: undefined, toDate: undefined } },
    { label: 'Today', shortLabel: 'Today', range: getLastDays(1) },
    { label: 'Last 7 days', shortLabel: '7 days', range: getLastDays(7) },
    { label: 'Last 30 days', shortLabel: '30 days', range: getLastDays(30) },
  ];
};

export const findDatePreset = (presets: DatePreset[], range: DateRange): DatePreset | undefined =>
  presets.find(
    (preset) => preset.range.fromDate === range.fromDate && preset.range.toDate === range.toDate,
  );

/** Sets one end, and moves the other to the same day if the two would cross. */
export const setRangeEnd = (range: DateRange, end: keyof DateRange, day: string): DateRange => {
  const fromDate = end === 'fromDate' ? day : range.fromDate;
  const toDate = end === 'toDate' ? day : range.toDate;
  return fromDate && toDate && fromDate > toDate
    ? { fromDate: day, toDate: day }
    : { fromDate, toDate };
};

/** "Last 7 days", "3 Feb – 5 Feb" or "From 28 Dec 2026" */
export const describeDateRange = (range: DateRange, now: Date): string => {
  const preset = findDatePreset(listDatePresets(now), range);
  if (preset) return preset.label;
  const [fromText, toText] = [range.fromDate, range.toDate].map((day) => {
    if (day === undefined) return null;
    return format(parseISO(day), isSameYear(parseISO(day), now) ? 'd MMM' : 'd MMM yyyy');
  });
  if (fromText === null) return `Until ${toText}`;
  if (toText === null) return `From ${fromText}`;
  return fromText === toText ? fromText : `${fromText} – ${toText}`;
};
