/** Sizes are in density-independent pixels (points on iOS) and cover the whole screen. */
export interface ScreenMetrics {
  /** Null when the phone does not report its physical density. */
  dpPerInch: number | null;
  widthDp: number;
  heightDp: number;
}
