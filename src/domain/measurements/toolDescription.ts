import type { DisplayPreferences } from '@/domain/preferences';

import type { Measurement } from './measurement';

export type MeasurementContent = Pick<Measurement, 'tool' | 'values' | 'units' | 'textFields'>;

/** A value ready to show, in the user's unit system. */
export interface FormattedValue {
  /** "Dominant frequency" */
  label: string;
  /** "24.7", without the unit. */
  text: string;
  /** "Hz", or '' for a ratio or a count. */
  unit: string;
}

export interface FlagDescription {
  /** Two or three words, such as "Clipping". */
  label: string;
  /** What happened, and what to do about it. */
  explanation: string;
}

export interface MeasurementSummary {
  /** "0.720 m/s²" */
  headline: string;
  /** A deviation shown beside the headline, such as "+20%". */
  change: string | null;
  /** "24.7 Hz" or "mean of 6" */
  detail: string | null;
}

/** How the log, the trend and the report present one tool's measurements. */
export interface ToolDescription {
  title: string;
  flags: Record<string, FlagDescription>;
  /** The key of `values` that a trend follows, or null when the entry holds only text. */
  getMainValueName(measurement: MeasurementContent): string | null;
  /** Formats `value`, given in the stored `unit`, as the value called `name`. */
  formatValue(
    name: string,
    value: number,
    unit: string,
    preferences: DisplayPreferences,
  ): FormattedValue;
  summarize(measurement: MeasurementContent, preferences: DisplayPreferences): MeasurementSummary;
}
