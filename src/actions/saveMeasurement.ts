import { getActivePoint } from '@/database/activePoint';
import { insertMeasurement } from '@/database/measurements';
import { getMeasurementTool } from '@/domain/jobs/activePoint';
import type { Measurement, MeasurementDraft } from '@/domain/measurements/measurement';
import type { Services } from '@/services/services';

import { completeRouteStep } from './inspectionRoute';
import { runJobTransaction } from './jobTransaction';

/** Adds `draft` to the log under the active point, and moves that point's route on. */
export const saveMeasurement = async (
  services: Pick<Services, 'database' | 'system'>,
  draft: MeasurementDraft,
): Promise<Measurement> => {
  const calibrationSnapshot = draft.calibrationSnapshot ?? [];
  const takenAt = draft.takenAt ?? new Date().toISOString();

  return runJobTransaction(services, async (executor) => {
    const activePoint = await getActivePoint(executor);
    const measurement: Measurement = {
      id: services.system.createId(),
      tool: draft.tool,
      takenAt,
      values: draft.values,
      units: draft.units,
      textFields: draft.textFields ?? {},
      flags: draft.flags ?? [],
      note: draft.note ?? '',
      calibrated: calibrationSnapshot.length > 0,
      calibrationSnapshot,
      baselineId: draft.baselineId ?? null,
      baselineSnapshot: draft.baselineSnapshot ?? null,
      photoPath: draft.photoPath ?? null,
      thumbnailPath: draft.thumbnailPath ?? null,
      deviceModel: services.system.getDeviceInfo().model,
      pointId: activePoint?.point.id ?? null,
    };
    await insertMeasurement(executor, measurement);

    if (activePoint?.inspectionRoute && getMeasurementTool(activePoint.point.tool) === draft.tool) {
      await completeRouteStep(executor, activePoint.point, measurement.id);
    }
    return measurement;
  });
};
