import { STANDARD_GRAVITY_MPS2 } from '@/domain/vector';

// Exact by definition (NIST Special Publication 811, appendix B).
export const INCH_M = 0.0254;
export const FOOT_M = 0.3048;
export const MILE_M = 1609.344;
export const NAUTICAL_MILE_M = 1852;
export const US_SURVEY_FOOT_M = 1200 / 3937;

export const US_GALLON_M3 = 231 * INCH_M ** 3;
export const IMPERIAL_GALLON_M3 = 0.00454609;
export const OIL_BARREL_M3 = 42 * US_GALLON_M3;

export const POUND_KG = 0.45359237;
export const KILOGRAM_FORCE_N = STANDARD_GRAVITY_MPS2;
export const POUND_FORCE_N = POUND_KG * STANDARD_GRAVITY_MPS2;

export const MINUTE_S = 60;
export const HOUR_S = 3600;
export const DAY_S = 86_400;

export const FOOT_CANDLE_LX = 1 / FOOT_M ** 2;
export const FAHRENHEIT_DEGREE_K = 5 / 9;

/** The conventional densities are 13 595.1 kg/m³ for mercury and 1000 kg/m³ for water. */
export const MERCURY_PA_PER_M = 13_595.1 * STANDARD_GRAVITY_MPS2;
export const WATER_PA_PER_M = 1000 * STANDARD_GRAVITY_MPS2;
