import { differenceInCalendarDays, format, isSameYear } from 'date-fns';

import type { LogEntry } from '@/domain/measurements/logEntry';

export type LogItem =
  { type: 'day'; key: string; title: string } | { type: 'entry'; key: string; entry: LogEntry };

const describeDay = (date: Date, now: Date): string => {
  const ageDays = differenceInCalendarDays(now, date);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return format(date, isSameYear(date, now) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
};

/** Puts a heading before the first entry of each local day. `entries` are newest first. */
export const insertDayHeadings = (entries: LogEntry[], now: Date): LogItem[] => {
  const items: LogItem[] = [];
  let dayStartMs = Infinity;
  for (const entry of entries) {
    const takenAt = new Date(entry.measurement.takenAt);
    if (takenAt.getTime() < dayStartMs) {
      dayStartMs = new Date(takenAt).setHours(0, 0, 0, 0);
      items.push({ type: 'day', key: `day-${dayStartMs}`, title: describeDay(takenAt, now) });
    }
    items.push({ type: 'entry', key: entry.measurement.id, entry });
  }
  return items;
};
