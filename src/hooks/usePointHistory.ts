import { useCallback } from 'react';

import { listBaselines } from '@/database/baselines';
import { getJob } from '@/database/jobs';
import { getLogPage } from '@/database/log';
import { getPoint } from '@/database/points';
import type { Job, Point } from '@/domain/jobs/job';
import type { Measurement } from '@/domain/measurements/measurement';
import type { Baseline } from '@/domain/vibration/baseline';

import { type QueryState, useQuery } from './useQuery';
import { useServices } from './useServices';

export const MAX_TREND_ENTRY_COUNT = 200;

export interface PointHistory {
  point: Point;
  job: Job;
  /** The latest MAX_TREND_ENTRY_COUNT, newest first. */
  measurements: Measurement[];
  hasOlderMeasurements: boolean;
  /** Those that the point can be compared with. */
  baselines: Baseline[];
}

/** The data is null when there is no such point. */
export const usePointHistory = (pointId: string): QueryState<PointHistory | null> => {
  const { database } = useServices();
  return useQuery(
    useCallback(async () => {
      const point = await getPoint(database, pointId);
      const job = point && (await getJob(database, point.jobId));
      if (point === null || job === null) return null;

      const page = await getLogPage(database, { pointId }, null, MAX_TREND_ENTRY_COUNT);
      return {
        point,
        job,
        measurements: page.entries.map(({ measurement }) => measurement),
        hasOlderMeasurements: page.nextCursor !== null,
        baselines: point.tool === 'vibration' ? await listBaselines(database) : [],
      };
    }, [database, pointId]),
  );
};
