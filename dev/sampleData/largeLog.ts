import { subMinutes } from 'date-fns';

import { insertMeasurements } from '@/database/measurements';
import { completeDraft } from '@/domain/measurements/completeDraft';
import type { Services } from '@/services/services';
import { markDataChanged } from '@/stores/data.store';

import { createSampleLightDraft, createSampleMeterDraft } from './sampleReadings';

const ENTRY_INTERVAL_MIN = 17;

/** Adds `entryCount` light and meter readings that end now, to try the log at scale. */
export const loadLargeLog = async (
  { database, system }: Pick<Services, 'database' | 'system'>,
  entryCount: number,
): Promise<void> => {
  const now = new Date();
  const measurements = Array.from({ length: entryCount }, (_, index) => {
    const draft =
      index % 2 === 0
        ? createSampleLightDraft(300 + (index % 250))
        : createSampleMeterDraft(entryCount - index);
    return completeDraft(
      { ...draft, note: `Room ${index % 400}` },
      {
        id: system.createId(),
        takenAt: subMinutes(now, index * ENTRY_INTERVAL_MIN).toISOString(),
        deviceModel: system.getDeviceInfo().model,
        pointId: null,
      },
    );
  });
  await database.transaction((executor) => insertMeasurements(executor, measurements));
  markDataChanged();
};
