/** The `splOffsetDb` at which `levelDbfs` reads as `referenceDb`. */
export const deriveSplOffset = (referenceDb: number, levelDbfs: number): number =>
  referenceDb - levelDbfs;
