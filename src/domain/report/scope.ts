import { parseISO } from 'date-fns';

import { formatDate } from '@/domain/dates';
import { TOOL_DESCRIPTIONS } from '@/domain/measurements/descriptions';
import type { LogFilter } from '@/domain/measurements/logFilter';

import { isWholeJob } from './report';

/** Which entries a report covers, so that a reader does not mistake a part for the whole. */
export const describeScope = (filter: LogFilter): string => {
  const { tool, fromDate, toDate, search, pointId, ids } = filter;
  const restrictions = [
    ids && 'Selected readings',
    pointId && 'One point',
    tool && `${TOOL_DESCRIPTIONS[tool].title} only`,
    fromDate && `From ${formatDate(parseISO(fromDate))}`,
    toDate && `Until ${formatDate(parseISO(toDate))}`,
    search && `Notes containing “${search}”`,
  ].filter(Boolean);
  if (restrictions.length > 0) return restrictions.join(' · ');
  return isWholeJob(filter) ? 'The whole job' : 'The whole log';
};
