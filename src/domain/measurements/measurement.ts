export const MEASUREMENT_TOOLS = [
  'light',
  'level',
  'vibration',
  'sound',
  'environment',
  'ocr',
  'ruler',
] as const;

export type MeasurementTool = (typeof MEASUREMENT_TOOLS)[number];

export const MAX_NOTE_LENGTH = 500;

export const CALIBRATION_KEYS = [
  'luxFactor',
  'splOffsetDb',
  'rulerScale',
  'screenDiagonalIn',
  'pitchZero',
  'rollZero',
  'leftEdgeZero',
  'rightEdgeZero',
  'topEdgeZero',
  'bottomEdgeZero',
] as const;

export type CalibrationKey = (typeof CALIBRATION_KEYS)[number];

export interface Calibration {
  key: CalibrationKey;
  value: number;
  /** ISO 8601, UTC. */
  setAt: string;
  reference: string;
}

/** The compared baseline as it was when the measurement was saved. */
export interface BaselineSnapshot {
  name: string;
  createdAt: string;
  rmsMps2: number;
  peakMps2: number;
  dominantHz: number | null;
  sampleRateHz: number;
  durationS: number;
}

export interface Measurement {
  id: string;
  tool: MeasurementTool;
  /** ISO 8601, UTC. */
  takenAt: string;
  /** Finite and metric, except that a Reader value keeps the unit that the user confirmed. */
  values: Record<string, number>;
  /** One unit symbol per key of `values`; '' for a ratio or a count. */
  units: Record<string, string>;
  textFields: Record<string, string>;
  /** Keys of the tool's `ToolDescription.flags`. */
  flags: string[];
  note: string;
  calibrated: boolean;
  /** The calibration values that were applied to `values`. */
  calibrationSnapshot: Calibration[];
  baselineId: string | null;
  baselineSnapshot: BaselineSnapshot | null;
  /** Relative to the document directory. */
  photoPath: string | null;
  /** Relative to the document directory. */
  thumbnailPath: string | null;
  deviceModel: string;
  pointId: string | null;
}

/** What a tool supplies to `saveMeasurement`, which derives the remaining fields. */
export type MeasurementDraft = Pick<Measurement, 'tool' | 'values' | 'units'> &
  Partial<Omit<Measurement, 'id' | 'calibrated' | 'deviceModel' | 'pointId'>>;
