import type { MeasurementDraft } from '@/domain/measurements/measurement';
import { splitQuantities } from '@/domain/measurements/quantities';

import type { RelativeAltitude } from './altitude';

/** A value is null when its sensor is missing or gives no reading. */
export interface EnvironmentReading {
  pressureHpa: number | null;
  /** Also null without a reference. */
  altitude: RelativeAltitude | null;
  temperatureC: number | null;
  humidityPercent: number | null;
}

export const createEnvironmentDraft = ({
  pressureHpa,
  altitude,
  temperatureC,
  humidityPercent,
}: EnvironmentReading): MeasurementDraft => ({
  tool: 'environment',
  ...splitQuantities({
    pressure: [pressureHpa, 'hPa'],
    relativeAltitude: [altitude?.altitudeM, 'm'],
    referencePressure: [altitude?.p0Hpa, 'hPa'],
    referenceAge: [altitude?.referenceAgeMin, 'min'],
    temperature: [temperatureC, '°C'],
    relativeHumidity: [humidityPercent, '%'],
  }),
  flags: altitude?.isStale ? ['staleReference'] : [],
});
