/** Device axes: x to the right, y to the top edge, z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export const STANDARD_GRAVITY_MPS2 = 9.80665;
