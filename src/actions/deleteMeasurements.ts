import { deleteMeasurementRows } from '@/database/measurements';
import type { Services } from '@/services/services';
import { markDataChanged } from '@/stores/data.store';

import { sweepPhotos } from './sweepPhotos';

/** Deletes the rows before the files, so that no entry ever points to a missing photo. */
export const deleteMeasurements = async (
  services: Pick<Services, 'database' | 'files'>,
  ids: string[],
): Promise<void> => {
  const photoPaths = await deleteMeasurementRows(services.database, ids);
  markDataChanged();
  await sweepPhotos(services, photoPaths);
};
