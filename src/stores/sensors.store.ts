import { create } from 'zustand';

import type { SensorId } from '@/domain/sensors';

interface SensorAvailability {
  isAvailable: boolean;
  /** ISO 8601, UTC. */
  checkedAt: string;
}

interface SensorsStore {
  /** A sensor has no entry until its probe has answered. */
  availability: Partial<Record<SensorId, SensorAvailability>>;
}

export const useSensorsStore = create<SensorsStore>(() => ({ availability: {} }));
