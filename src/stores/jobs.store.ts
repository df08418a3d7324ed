import { create } from 'zustand';

import type { ActivePoint } from '@/domain/jobs/activePoint';
import type { Job } from '@/domain/jobs/job';

interface JobsStore {
  activePoint: ActivePoint | null;
  /** The active point's job, else the most recent one. Null hides every job element of the UI. */
  currentJob: Job | null;
}

export const useJobsStore = create<JobsStore>(() => ({ activePoint: null, currentJob: null }));
