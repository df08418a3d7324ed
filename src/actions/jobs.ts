import { deleteJobRow, insertJobs, listJobs, updateJobRow } from '@/database/jobs';
import { type Job, MAX_JOB_NAME_LENGTH } from '@/domain/jobs/job';
import { validateNames } from '@/domain/jobs/names';
import type { SqlExecutor } from '@/services/database';
import type { Services } from '@/services/services';

import { runJobTransaction } from './jobTransaction';

type JobServices = Pick<Services, 'database'>;

const validateJobName = async (
  executor: SqlExecutor,
  jobId: string,
  text: string,
): Promise<string> => {
  const namesInUse = (await listJobs(executor))
    .filter(({ id }) => id !== jobId)
    .map(({ name }) => name);
  return validateNames([text], MAX_JOB_NAME_LENGTH, namesInUse)[0];
};

export const createJob = (
  services: Pick<Services, 'database' | 'system'>,
  name: string,
): Promise<Job> =>
  runJobTransaction(services, async (executor) => {
    const id = services.system.createId();
    const job: Job = {
      id,
      name: await validateJobName(executor, id, name),
      createdAt: new Date().toISOString(),
      archivedAt: null,
    };
    await insertJobs(executor, [job]);
    return job;
  });

export const renameJob = (services: JobServices, job: Job, name: string): Promise<void> =>
  runJobTransaction(services, async (executor) =>
    updateJobRow(executor, { ...job, name: await validateJobName(executor, job.id, name) }),
  );

export const setJobArchived = (
  services: JobServices,
  job: Job,
  isArchived: boolean,
): Promise<void> =>
  runJobTransaction(services, (executor) =>
    updateJobRow(executor, { ...job, archivedAt: isArchived ? new Date().toISOString() : null }),
  );

export const deleteJob = (services: JobServices, jobId: string): Promise<void> =>
  runJobTransaction(services, (executor) => deleteJobRow(executor, jobId));
