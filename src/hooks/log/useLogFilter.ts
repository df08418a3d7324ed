import { useEffect, useMemo, useState } from 'react';

import type { LogFilter } from '@/domain/measurements/logFilter';

const SEARCH_DEBOUNCE_MS = 200;

export interface LogFilterState {
  /** Keeps its identity until it changes. Its `search` follows `searchText` after a pause. */
  filter: LogFilter;
  searchText: string;
  setSearchText: (text: string) => void;
  changeFilter: (changes: LogFilter) => void;
  clearFilter: () => void;
}

export const useLogFilter = (initialFilter: LogFilter): LogFilterState => {
  const [choices, setChoices] = useState(initialFilter);
  const [searchText, setSearchText] = useState(initialFilter.search ?? '');
  const [search, setSearch] = useState(searchText);

  useEffect(() => {
    const timer = setTimeout(() => setSearch(searchText.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  return {
    filter: useMemo(() => ({ ...choices, search: search || undefined }), [choices, search]),
    searchText,
    setSearchText,
    changeFilter: (changes) => setChoices({ ...choices, ...changes }),
    clearFilter: () => {
      setChoices({});
      setSearchText('');
      setSearch('');
    },
  };
};
