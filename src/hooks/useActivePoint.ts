import type { Point } from '@/domain/jobs/job';
import { useJobsStore } from '@/stores/jobs.store';

/** The point that the next save is attached to. Compare by `id`: each write gives a new object. */
export const useActivePoint = (): Point | null =>
  useJobsStore(({ activePoint }) => activePoint?.point ?? null);
