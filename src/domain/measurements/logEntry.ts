import type { Measurement } from './measurement';

/** A measurement with the current names of its point and job. */
export interface LogEntry {
  measurement: Measurement;
  pointName: string | null;
  jobName: string | null;
}
