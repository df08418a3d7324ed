import { useCallback } from 'react';

import { getLogPage } from '@/database/log';
import { listPreviousReadings, type PreviousReading } from '@/domain/reader/previousReading';

import { useActivePoint } from './useActivePoint';
import { useQuery } from './useQuery';
import { useServices } from './useServices';

/** The active point's recent Reader values, newest first; none without a point. */
export const usePreviousReadings = (): PreviousReading[] => {
  const { database } = useServices();
  const pointId = useActivePoint()?.id;
  const query = useQuery(
    useCallback(async () => {
      if (pointId === undefined) return [];
      const { entries } = await getLogPage(database, { pointId, tool: 'ocr' });
      return listPreviousReadings(entries.map((entry) => entry.measurement));
    }, [database, pointId]),
  );
  return query.status === 'loaded' ? query.data : [];
};
