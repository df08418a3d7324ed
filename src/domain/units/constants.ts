import { STANDARD_GRAVITY_MPS2 } from '@/domain/vector';

// Exact by definition (NIST Special Publication 811, appendix B).
export const INCH_M = 0.0254;
export const FOOT_M = 0.3048;
export const FOOT_CANDLE_LX = 1 / FOOT_M ** 2;

/** The conventional density of mercury is 13 595.1 kg/m³. */
export const MERCURY_PA_PER_M = 13_595.1 * STANDARD_GRAVITY_MPS2;
