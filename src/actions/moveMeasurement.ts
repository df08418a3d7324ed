import { updateMeasurementPoint } from '@/database/measurements';
import type { Services } from '@/services/services';
import { markDataChanged } from '@/stores/data.store';

/** A null `pointId` detaches the measurement from its point. */
export const moveMeasurement = async (
  { database }: Pick<Services, 'database'>,
  id: string,
  pointId: string | null,
): Promise<void> => {
  await updateMeasurementPoint(database, id, pointId);
  markDataChanged();
};
