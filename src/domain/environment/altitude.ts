import { z } from 'zod';

export const pressureReferenceSchema = z.object({
  p0Hpa: z.number().positive(),
  setAt: z.iso.datetime(),
});

type PressureReference = z.infer<typeof pressureReferenceSchema>;

/** Weather moves the pressure by about 1 hPa in a few hours, and 1 hPa reads as 8 m. */
export const STALE_REFERENCE_AGE_MIN = 30;

export interface RelativeAltitude {
  altitudeM: number;
  p0Hpa: number;
  /** Whole minutes, or null if the clock was set back to before the reference. */
  referenceAgeMin: number | null;
  isStale: boolean;
}

export const measureAltitude = (
  pressureHpa: number,
  { p0Hpa, setAt }: PressureReference,
  nowMs: number,
): RelativeAltitude => {
  const ageMin = Math.trunc((nowMs - Date.parse(setAt)) / 60_000);
  return {
    // The barometric formula of the International Standard Atmosphere.
    altitudeM: 44_330 * (1 - (pressureHpa / p0Hpa) ** 0.1903),
    p0Hpa,
    referenceAgeMin: ageMin < 0 ? null : Math.max(ageMin, 0),
    isStale: ageMin < 0 || ageMin >= STALE_REFERENCE_AGE_MIN,
  };
};
