import { z } from 'zod';

export const pressureReferenceSchema = z.object({
  p0Hpa: z.number().positive(),
  setAt: z.iso.datetime(),
});

export type PressureReference = z.infer<typeof pressureReferenceSchema>;

/** Weather moves the pressure by about 1 hPa in a few hours, and 1 hPa reads as 8 m. */
export const STALE_REFERENCE_AGE_MIN = 30;

/** The barometric formula of the International Standard Atmosphere. */
export const computeRelativeAltitudeM = (pressureHpa: number, p0Hpa: number): number =>
  44_330 * (1 - (pressureHpa / p0Hpa) ** 0.1903);

/** Whole minutes, or null if the clock was set back to before the reference. */
export const getReferenceAgeMin = (reference: PressureReference, nowMs: number): number | null => {
  const ageMin = Math.trunc((nowMs - Date.parse(reference.setAt)) / 60_000);
  return ageMin < 0 ? null : Math.abs(ageMin);
};

export const isReferenceStale = (ageMin: number | null): boolean =>
  ageMin === null || ageMin >= STALE_REFERENCE_AGE_MIN;
