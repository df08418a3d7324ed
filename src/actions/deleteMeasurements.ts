import { deleteMeasurementRows } from '@/database/measurements';
import type { Services } from '@/services/services';

import { runJobTransaction } from './jobTransaction';
import { sweepPhotos } from './sweepPhotos';

/** Deletes the rows before the files, so that no entry ever points to a missing photo. */
export const deleteMeasurements = async (
  services: Pick<Services, 'database' | 'files'>,
  ids: string[],
): Promise<void> => {
  // Deleting a measurement also reopens the route step that it completed.
  const photoPaths = await runJobTransaction(services, (executor) =>
    deleteMeasurementRows(executor, ids),
  );
  await sweepPhotos(services, photoPaths);
};
