import type { Measurement, MeasurementDraft } from './measurement';

type SaveContext = Pick<Measurement, 'id' | 'takenAt' | 'deviceModel' | 'pointId'>;

/** `context.takenAt` applies only to a draft that has no time of its own. */
export const completeDraft = (draft: MeasurementDraft, context: SaveContext): Measurement => {
  const calibrationSnapshot = draft.calibrationSnapshot ?? [];
  return {
    ...context,
    tool: draft.tool,
    takenAt: draft.takenAt ?? context.takenAt,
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
  };
};
