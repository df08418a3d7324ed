import { migrateDatabase } from '@/database/migrations';
import type { Services } from '@/services/services';

import { loadCalibrations } from './calibration';
import { loadJobsState } from './jobTransaction';
import { probeSensors } from './probeSensors';
import { loadSettings } from './settings';
import { sweepPhotos } from './sweepPhotos';

/** Resolves when the first screen can be shown. Rejects when the database cannot be read. */
export const startApp = async (services: Services): Promise<void> => {
  probeSensors(services);
  await migrateDatabase(services.database);
  await loadSettings(services);
  await loadCalibrations(services);
  await loadJobsState(services);
  void sweepPhotos(services);
};
