import { useCallback, useRef, useState } from 'react';

import { getLatestLogEntry, getLogPage, LOG_PAGE_SIZE, type LogPage } from '@/database/log';
import type { LogFilter } from '@/domain/measurements/logFilter';
import { useAction } from '@/hooks/useAction';
import { type QueryState, useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';

interface LoadedLog extends LogPage {
  /** The filter that gave `entries`. */
  filter: LogFilter;
  /** The log has no entry at all, whatever the filter. */
  isLogEmpty: boolean;
}

/**
 * The entries that match `filter`, a page at a time. The previous entries stay until those of a
 * new filter arrive, so the list does not flicker while the user types.
 */
export const useLogEntries = (
  filter: LogFilter,
): { query: QueryState<LoadedLog>; loadNextPage: () => void } => {
  const { database } = useServices();
  const paging = useAction('Older entries could not be loaded.');
  // A reload covers every page that was shown, so the list keeps its scroll position.
  const depthRef = useRef({ filter, entryCount: LOG_PAGE_SIZE });

  const latestQuery = useQuery(
    useCallback(async (): Promise<LoadedLog> => {
      const depth = depthRef.current;
      const entryCount = depth.filter === filter ? depth.entryCount : LOG_PAGE_SIZE;
      const page = await getLogPage(database, filter, null, entryCount);
      const isLogEmpty = page.entries.length === 0 && (await getLatestLogEntry(database)) === null;
      return { ...page, filter, isLogEmpty };
    }, [database, filter]),
  );

  // `query` is `source` with any further pages appended.
  const [shown, setShown] = useState({ source: latestQuery, query: latestQuery });
  if (latestQuery.status !== 'loading' && latestQuery !== shown.source) {
    setShown({ source: latestQuery, query: latestQuery });
  }

  const loadNextPage = (): void => {
    if (shown.query.status !== 'loaded' || shown.query.data.nextCursor === null) return;
    const log = shown.query.data;
    void paging.run(async () => {
      const page = await getLogPage(database, log.filter, log.nextCursor);
      const data = { ...log, ...page, entries: [...log.entries, ...page.entries] };
      depthRef.current = { filter: log.filter, entryCount: data.entries.length };
      setShown((current) =>
        current === shown ? { ...shown, query: { status: 'loaded', data } } : current,
      );
    });
  };

  return { query: shown.query, loadNextPage };
};
