export const POINT_TOOLS = [
  'light',
  'exposure',
  'level',
  'vibration',
  'sound',
  'environment',
  'reader',
  'ruler',
] as const;

export type PointTool = (typeof POINT_TOOLS)[number];

export const MAX_JOB_NAME_LENGTH = 60;
export const MAX_POINT_NAME_LENGTH = 60;
export const MAX_MOUNTING_NOTE_LENGTH = 500;

/** A site or a survey. */
export interface Job {
  id: string;
  name: string;
  /** ISO 8601, UTC. */
  createdAt: string;
  /** ISO 8601, UTC. */
  archivedAt: string | null;
}

/** The user's own limit for one value of a point's measurements, in the stored unit. */
export interface AlertLimit {
  valueName: string;
  unit: string;
  value: number;
  direction: 'above' | 'below';
}

/** A location within a job that is measured repeatedly with one tool. */
export interface Point {
  id: string;
  jobId: string;
  name: string;
  /** The sort key within the job. */
  position: number;
  tool: PointTool;
  mountingNote: string;
  baselineId: string | null;
  alertLimit: AlertLimit | null;
  /** ISO 8601, UTC. */
  archivedAt: string | null;
}
