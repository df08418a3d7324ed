/** The lower limit of every level, which digital silence reads. */
export const MIN_LEVEL_DBFS = -120;

/** dBFS = 20·log10(RMS) with a full scale of 1, so a full-scale sine reads −3.01. */
export const convertToDbfs = (meanSquare: number): number =>
  Math.max(MIN_LEVEL_DBFS, 10 * Math.log10(meanSquare));
