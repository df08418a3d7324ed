import { useCallback } from 'react';

import { getBaseline, listBaselines } from '@/database/baselines';
import type { Baseline } from '@/domain/vibration/baseline';
import { type QueryState, useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';

/** Newest first. */
export const useBaselines = (): QueryState<Baseline[]> => {
  const { database } = useServices();
  return useQuery(useCallback(() => listBaselines(database), [database]));
};

/** The data is null for no `id`, and once the baseline has been deleted. */
export const useBaseline = (id: string | null): QueryState<Baseline | null> => {
  const { database } = useServices();
  return useQuery(
    useCallback(async () => (id === null ? null : getBaseline(database, id)), [database, id]),
  );
};
