import type { MeasurementTool } from './measurement';

/** An entry must match every field that is present. */
export interface LogFilter {
  tool?: MeasurementTool;
  /** The first local day, included, as yyyy-MM-dd. */
  fromDate?: string;
  /** The last local day, included, as yyyy-MM-dd. */
  toDate?: string;
  /** Text that the note contains, ignoring case and accents. */
  search?: string;
  jobId?: string;
  pointId?: string;
  /** Only entries with at least one quality flag. */
  isFlagged?: true;
  ids?: string[];
}
