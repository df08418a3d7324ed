import type { SensorId, SensorSamples } from '@/domain/sensors';

/** 'fastest' delivers every hardware event; 'display' about 50 a second at most. */
export type SensorRate = 'fastest' | 'display';

export interface Sensor<Sample> {
  isAvailable(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribe(rate: SensorRate, listener: (sample: Sample) => void): () => void;
}

export type Sensors = { [Id in SensorId]: Sensor<SensorSamples[Id]> };
