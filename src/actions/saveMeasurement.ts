import { getActivePoint } from '@/database/activePoint';
import { insertMeasurement } from '@/database/measurements';
import { isRouteStep } from '@/domain/jobs/activePoint';
import { completeDraft } from '@/domain/measurements/completeDraft';
import type { Measurement, MeasurementDraft } from '@/domain/measurements/measurement';
import type { Services } from '@/services/services';

import { completeRouteStep } from './inspectionRoute';
import { runJobTransaction } from './jobTransaction';

/** Adds `draft` to the log under the active point, and moves that point's route on. */
export const saveMeasurement = (
  services: Pick<Services, 'database' | 'system'>,
  draft: MeasurementDraft,
): Promise<Measurement> =>
  runJobTransaction(services, async (executor) => {
    const activePoint = await getActivePoint(executor);
    const measurement = completeDraft(draft, {
      id: services.system.createId(),
      takenAt: new Date().toISOString(),
      deviceModel: services.system.getDeviceInfo().model,
      pointId: activePoint?.point.id ?? null,
    });
    await insertMeasurement(executor, measurement);

    if (activePoint && isRouteStep(activePoint, draft.tool)) {
      await completeRouteStep(executor, activePoint.point, measurement.id);
    }
    return measurement;
  });
