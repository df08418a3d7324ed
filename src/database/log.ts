import { endOfDay, parseISO } from 'date-fns';

import type { LogEntry } from '@/domain/measurements/logEntry';
import type { LogFilter } from '@/domain/measurements/logFilter';
import { foldForSearch } from '@/domain/text/fold';
import type { SqlExecutor, SqlValue } from '@/services/database';

import { type MeasurementRow, parseMeasurementRow } from './measurementRow';
import { IN_JSON_ARRAY } from './rows';

export const LOG_PAGE_SIZE = 50;

/** The sort key of the last entry of a page. */
export interface LogCursor {
  takenAt: string;
  sequence: number;
}

export interface LogPage {
  entries: LogEntry[];
  /** null on the last page. */
  nextCursor: LogCursor | null;
}

type LogRow = MeasurementRow & LogCursor & Omit<LogEntry, 'measurement'>;

const buildCondition = (
  filter: LogFilter,
  cursor: LogCursor | null = null,
): { sql: string; parameters: SqlValue[] } => {
  const terms = ['TRUE'];
  const parameters: SqlValue[] = [];
  const addTerm = (term: string, ...values: SqlValue[]): void => {
    terms.push(term);
    parameters.push(...values);
  };
  const search = foldForSearch(filter.search ?? '');

  if (filter.tool) addTerm('tool = ?', filter.tool);
  if (filter.fromDate) addTerm('takenAt >= ?', parseISO(filter.fromDate).toISOString());
  // A cursor is the tighter upper bound, and SQLite seeks by only one of the two.
  if (cursor) addTerm('(takenAt, sequence) < (?, ?)', cursor.takenAt, cursor.sequence);
  else if (filter.toDate) addTerm('takenAt <= ?', endOfDay(parseISO(filter.toDate)).toISOString());
  if (search) addTerm('instr(foldedNote, ?) > 0', search);
  if (filter.jobId) addTerm('pointId IN (SELECT id FROM points WHERE jobId = ?)', filter.jobId);
  if (filter.pointId) addTerm('pointId = ?', filter.pointId);
  if (filter.isFlagged) addTerm("flags <> '[]'");
  if (filter.ids) addTerm(`id ${IN_JSON_ARRAY}`, JSON.stringify(filter.ids));
  return { sql: terms.join(' AND '), parameters };
};

/** Newest first. `cursor` must come from a page with the same `filter`. */
export const getLogPage = async (
  executor: SqlExecutor,
  filter: LogFilter = {},
  cursor: LogCursor | null = null,
  pageSize: number = LOG_PAGE_SIZE,
): Promise<LogPage> => {
  const condition = buildCondition(filter, cursor);
  // The subquery finds the page in an index, so that only its own rows are read and joined.
  const rows = await executor.query<LogRow>(
    `SELECT measurements.*, points.name AS pointName, jobs.name AS jobName
     FROM measurements
     LEFT JOIN points ON points.id = measurements.pointId
     LEFT JOIN jobs ON jobs.id = points.jobId
     WHERE sequence IN (
       SELECT sequence FROM measurements WHERE ${condition.sql}
       ORDER BY takenAt DESC, sequence DESC LIMIT ?
     )
     ORDER BY +takenAt DESC, sequence DESC`,
    [...condition.parameters, pageSize + 1],
  );
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : null;
  return {
    entries: rows.slice(0, pageSize).map((row) => ({
      measurement: parseMeasurementRow(row),
      pointName: row.pointName,
      jobName: row.jobName,
    })),
    nextCursor: lastRow && { takenAt: lastRow.takenAt, sequence: lastRow.sequence },
  };
};

export const getLatestLogEntry = async (
  executor: SqlExecutor,
  filter: LogFilter = {},
): Promise<LogEntry | null> => (await getLogPage(executor, filter, null, 1)).entries[0] ?? null;

export const countLogEntries = async (
  executor: SqlExecutor,
  filter: LogFilter = {},
): Promise<number> => {
  const condition = buildCondition(filter);
  const [{ count }] = await executor.query<{ count: number }>(
    `SELECT count(*) AS count FROM measurements WHERE ${condition.sql}`,
    condition.parameters,
  );
  return count;
};
