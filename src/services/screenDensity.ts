import type { ScreenMetrics } from '@/domain/ruler/screenMetrics';

export interface ScreenDensity {
  /** The result follows the user's display size setting, so it can change while the app runs. */
  getMetrics(): ScreenMetrics;
}
