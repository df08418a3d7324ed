import { countLogEntries, getLogPage, type LogCursor } from '@/database/log';
import { type CsvOptions, formatCsvEntries, formatCsvHeader } from '@/domain/csv/measurementCsv';
import { InputError } from '@/domain/errors';
import type { LogFilter } from '@/domain/measurements/logFilter';
import type { Services } from '@/services/services';

import { type TaskOptions, trackProgress } from './progress';
import { shareExport } from './shareExport';

const ENTRIES_PER_CHUNK = 250;

/** Writes the entries that match `filter`, newest first, and opens the share sheet. */
export const exportCsv = async (
  services: Pick<Services, 'database' | 'files' | 'sharing'>,
  filter: LogFilter,
  csvOptions: CsvOptions,
  taskOptions: TaskOptions = {},
): Promise<void> => {
  const entryCount = await countLogEntries(services.database, filter);
  if (entryCount === 0) {
    throw new InputError('filter matches no entry', 'There are no entries to export.');
  }
  const advanceProgress = trackProgress(entryCount, taskOptions);
  const encoder = new TextEncoder();

  await shareExport(services, 'measurements', 'csv', async (writer) => {
    await writer.write(encoder.encode(formatCsvHeader(csvOptions)));
    let cursor: LogCursor | null = null;
    do {
      const page = await getLogPage(services.database, filter, cursor, ENTRIES_PER_CHUNK);
      await writer.write(encoder.encode(formatCsvEntries(page.entries, csvOptions)));
      await advanceProgress(page.entries.length);
      cursor = page.nextCursor;
    } while (cursor);
  });
};
