const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** In [0, 360). */
export const normalizeHeading = (angleDeg: number): number => ((angleDeg % 360) + 360) % 360;

/** A whole number from 0 to 359. */
export const roundHeading = (headingDeg: number): number =>
  normalizeHeading(Math.round(headingDeg));

/** The shortest rotation from `fromDeg` to `toDeg`, in [−180, 180); clockwise is positive. */
export const computeTurnDeg = (fromDeg: number, toDeg: number): number =>
  normalizeHeading(toDeg - fromDeg + 180) - 180;

export const getCompassPoint = (headingDeg: number): string =>
  COMPASS_POINTS[Math.round(normalizeHeading(headingDeg) / 45) % COMPASS_POINTS.length];
