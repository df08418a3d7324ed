import { writeActivePointId } from '@/database/activePoint';
import { deleteMeasurementRows } from '@/database/measurements';
import type { Measurement } from '@/domain/measurements/measurement';
import type { Services } from '@/services/services';

import { runJobTransaction } from './jobTransaction';
import { sweepPhotos } from './sweepPhotos';

/** Deletes a measurement that was just saved, and makes its point the active one again. */
export const undoSave = async (
  services: Pick<Services, 'database' | 'files'>,
  measurement: Measurement,
): Promise<void> => {
  const photoPaths = await runJobTransaction(services, async (executor) => {
    if (measurement.pointId !== null) await writeActivePointId(executor, measurement.pointId);
    return deleteMeasurementRows(executor, [measurement.id]);
  });
  await sweepPhotos(services, photoPaths);
};
