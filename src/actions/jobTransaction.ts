import { getActivePoint } from '@/database/activePoint';
import { getMostRecentJob } from '@/database/jobs';
import type { SqlExecutor } from '@/services/database';
import type { Services } from '@/services/services';
import { markDataChanged } from '@/stores/data.store';
import { useJobsStore } from '@/stores/jobs.store';

const readJobsState = async (executor: SqlExecutor) => {
  const activePoint = await getActivePoint(executor);
  return { activePoint, currentJob: activePoint?.job ?? (await getMostRecentJob(executor)) };
};

export const loadJobsState = async ({ database }: Pick<Services, 'database'>): Promise<void> =>
  useJobsStore.setState(await database.transaction(readJobsState));

/**
 * Applies `change` and updates the jobs store. The store's new state is read in the same
 * transaction, so a rejection always means that nothing changed.
 */
export const runJobTransaction = async <Result>(
  { database }: Pick<Services, 'database'>,
  change: (executor: SqlExecutor) => Promise<Result>,
): Promise<Result> => {
  const { result, jobsState } = await database.transaction(async (executor) => ({
    result: await change(executor),
    jobsState: await readJobsState(executor),
  }));
  useJobsStore.setState(jobsState);
  markDataChanged();
  return result;
};
