import type { Point } from '@/domain/jobs/job';
import type { LogFilter } from '@/domain/measurements/logFilter';
import type { Measurement } from '@/domain/measurements/measurement';
import type { DisplayPreferences } from '@/domain/preferences';

import type { PaperSize } from './paper';

/** The whole document is laid out in memory. CSV serves a longer list better. */
export const MAX_REPORT_ENTRY_COUNT = 500;
export const MAX_REPORT_TITLE_LENGTH = 80;
export const MAX_REPORT_AUTHOR_LENGTH = 80;
export const DEFAULT_REPORT_TITLE = 'Measurement report';

export interface ReportPoint {
  point: Point;
  jobName: string;
  baselineRmsMps2: number | null;
  /** The start of the job's latest route, if the point was skipped on it. ISO 8601, UTC. */
  skippedAt: string | null;
}

export interface ReportContent {
  filter: LogFilter;
  /** Newest first. */
  measurements: Measurement[];
  /** In report order: the point of each measurement, and any that should have been measured. */
  points: ReportPoint[];
  /** Data URIs by measurement id. A photo that could not be read is absent. */
  photoUris: Map<string, string>;
}

export interface ReportOptions {
  title: string;
  author: string;
  paperSize: PaperSize;
  issuedAt: Date;
  preferences: DisplayPreferences;
}

export const canReportEntries = (entryCount: number): boolean =>
  entryCount > 0 && entryCount <= MAX_REPORT_ENTRY_COUNT;

/** Only a report of a whole job can say that a point was skipped or not measured. */
export const isWholeJob = ({ jobId, ...otherFields }: LogFilter): boolean =>
  jobId !== undefined && Object.values(otherFields).every((value) => !value);
