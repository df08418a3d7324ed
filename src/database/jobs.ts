import type { Job } from '@/domain/jobs/job';
import type { SqlExecutor } from '@/services/database';

import { insertRows } from './rows';

export const insertJobs = (executor: SqlExecutor, jobs: Job[]): Promise<void> =>
  insertRows(
    executor,
    'jobs',
    jobs.map((job) => ({ ...job })),
  );

export const getJob = async (executor: SqlExecutor, id: string): Promise<Job | null> =>
  (await executor.query<Job>('SELECT * FROM jobs WHERE id = ?', [id]))[0] ?? null;

/** Newest first, archived jobs included. */
export const listJobs = (executor: SqlExecutor): Promise<Job[]> =>
  executor.query<Job>('SELECT * FROM jobs ORDER BY createdAt DESC, rowid DESC');

/** The job that is not archived and was created, or had a route started, most recently. */
export const getMostRecentJob = async (executor: SqlExecutor): Promise<Job | null> => {
  const jobs = await executor.query<Job>(
    `SELECT jobs.* FROM jobs LEFT JOIN inspectionRoutes ON jobId = id
     WHERE archivedAt IS NULL ORDER BY coalesce(startedAt, createdAt) DESC LIMIT 1`,
  );
  return jobs[0] ?? null;
};

export const updateJobRow = async (executor: SqlExecutor, job: Job): Promise<void> => {
  await executor.run('UPDATE jobs SET name = ?, archivedAt = ? WHERE id = ?', [
    job.name,
    job.archivedAt,
    job.id,
  ]);
};

/** Deletes the job's points and route too. Their measurements stay, without a point. */
export const deleteJobRow = async (executor: SqlExecutor, id: string): Promise<void> => {
  await executor.run('DELETE FROM jobs WHERE id = ?', [id]);
};
