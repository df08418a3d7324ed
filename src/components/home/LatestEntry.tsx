import { isToday } from 'date-fns';
import { router } from 'expo-router';
import { useCallback } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { formatEntryDay } from '@/components/log/entryDates';
import { MeasurementRow } from '@/components/log/MeasurementRow';
import { getLatestLogEntry } from '@/database/log';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';

export const LatestEntry = () => {
  const { database } = useServices();
  const query = useQuery(useCallback(() => getLatestLogEntry(database), [database]));
  if (query.status !== 'loaded') return null;
  if (query.data === null) {
    return (
      <Banner
        tone="info"
        icon="content-save-outline"
        message="Pick a tool and tap Save. Your latest reading will show here."
      />
    );
  }

  const { measurement, pointName } = query.data;
  return (
    <MeasurementRow
      measurement={measurement}
      prefix={pointName === null ? 'Latest' : `Latest · ${pointName}`}
      timeText={isToday(measurement.takenAt) ? undefined : formatEntryDay(measurement.takenAt)}
      onPress={() => router.navigate(`/log/${measurement.id}`)}
    />
  );
};
