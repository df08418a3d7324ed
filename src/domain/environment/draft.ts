import type { MeasurementDraft } from '@/domain/measurements/measurement';
import { splitQuantities } from '@/domain/measurements/quantities';

import {
  computeRelativeAltitudeM,
  getReferenceAgeMin,
  isReferenceStale,
  type PressureReference,
} from './altitude';

/** A value is null when its sensor is missing or gives no reading. */
export interface EnvironmentReading {
  pressureHpa: number | null;
  temperatureC: number | null;
  humidityPercent: number | null;
}

/** Returns null when there is nothing to save. */
export const createEnvironmentDraft = (
  { pressureHpa, temperatureC, humidityPercent }: EnvironmentReading,
  reference: PressureReference | null,
  nowMs: number,
): MeasurementDraft | null => {
  if (pressureHpa === null && temperatureC === null && humidityPercent === null) return null;
  const hasAltitude = pressureHpa !== null && reference !== null;
  const ageMin = hasAltitude ? getReferenceAgeMin(reference, nowMs) : null;
  return {
    tool: 'environment',
    ...splitQuantities({
      pressure: [pressureHpa, 'hPa'],
      relativeAltitude: [
        hasAltitude ? computeRelativeAltitudeM(pressureHpa, reference.p0Hpa) : null,
        'm',
      ],
      referencePressure: [hasAltitude ? reference.p0Hpa : null, 'hPa'],
      referenceAge: [ageMin, 'min'],
      temperature: [temperatureC, '°C'],
      relativeHumidity: [humidityPercent, '%'],
    }),
    flags: hasAltitude && isReferenceStale(ageMin) ? ['staleReference'] : [],
  };
};
