import { format, isThisYear, isToday } from 'date-fns';

/** "Today", "3 Jan", or "3 Jan 2026" for another year. */
export const formatEntryDay = (takenAt: string): string => {
  if (isToday(takenAt)) return 'Today';
  return format(takenAt, isThisYear(takenAt) ? 'd MMM' : 'd MMM yyyy');
};
