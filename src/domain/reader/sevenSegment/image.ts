/** Row-major pixels of 4 bytes each: red, green, blue and alpha. */
export interface RgbaImage {
  width: number;
  height: number;
  data: Uint8Array;
}
