import { useCallback } from 'react';

import { getJobOverview } from '@/database/jobOverview';
import type { JobOverview } from '@/domain/jobs/jobOverview';

import { type QueryState, useQuery } from './useQuery';
import { useServices } from './useServices';

/** The data is null when there is no such job. */
export const useJobOverview = (jobId: string | null): QueryState<JobOverview | null> => {
  const { database } = useServices();
  return useQuery(
    useCallback(
      async () => (jobId === null ? null : getJobOverview(database, jobId)),
      [database, jobId],
    ),
  );
};
