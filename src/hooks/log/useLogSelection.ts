import { useState } from 'react';

import type { LogFilter } from '@/domain/measurements/logFilter';
import { useBackHandler } from '@/hooks/useBackHandler';

interface LogSelection {
  /** null outside selection mode. */
  selectedIds: string[] | null;
  setSelectedIds: (ids: string[] | null) => void;
  /** Also starts selection mode. */
  toggleId: (id: string) => void;
}

/** A change of `filter` ends the selection, so that no hidden entry can be deleted. */
export const useLogSelection = (filter: LogFilter): LogSelection => {
  const [selection, setSelection] = useState<{ filter: LogFilter; ids: string[] } | null>(null);
  const selectedIds = selection?.filter === filter ? selection.ids : null;
  const setSelectedIds = (ids: string[] | null): void => setSelection(ids && { filter, ids });

  useBackHandler(selectedIds && (() => setSelectedIds(null)));

  const toggleId = (id: string): void => {
    const ids = selectedIds ?? [];
    setSelectedIds(ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id]);
  };

  return { selectedIds, setSelectedIds, toggleId };
};
