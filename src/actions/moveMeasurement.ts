import { updateMeasurementPoint } from '@/database/measurements';
import type { Services } from '@/services/services';

import { runJobTransaction } from './jobTransaction';

/** A null `pointId` detaches the measurement from its point. */
export const moveMeasurement = (
  services: Pick<Services, 'database'>,
  id: string,
  pointId: string | null,
): Promise<void> =>
  runJobTransaction(services, (executor) => updateMeasurementPoint(executor, id, pointId));
