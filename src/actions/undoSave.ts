import { writeActivePointId } from '@/database/activePoint';
import { deleteMeasurementRows } from '@/database/measurements';
import type { Measurement } from '@/domain/measurements/measurement';
import type { Services } from '@/services/services';

import { runJobTransaction } from './jobTransaction';
import { sweepPhotos } from './sweepPhotos';

/** Deletes a measurement that was just saved. A route goes back to the point that it completed. */
export const undoSave = async (
  services: Pick<Services, 'database' | 'files'>,
  measurement: Measurement,
  wasRouteStep: boolean,
): Promise<void> => {
  const photoPaths = await runJobTransaction(services, async (executor) => {
    if (wasRouteStep) await writeActivePointId(executor, measurement.pointId);
    return deleteMeasurementRows(executor, [measurement.id]);
  });
  await sweepPhotos(services, photoPaths);
};
