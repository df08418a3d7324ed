interface VibrationStatistics {
  /** Each axis with its mean, and so gravity, removed. */
  centeredAxes: Float64Array[];
  axisRmsMps2: number[];
  rmsMps2: number;
  peakMps2: number;
}

/** Relative to the first value, so that a constant signal has exactly that value as its mean. */
export const computeMean = (values: Float64Array): number => {
  const { length } = values;
  const origin = values[0];
  let sum = 0;
  for (let index = 0; index < length; index++) sum += values[index] - origin;
  return origin + sum / length;
};

export const computeSumOfSquares = (values: Float64Array): number => {
  const { length } = values;
  let sum = 0;
  for (let index = 0; index < length; index++) sum += values[index] * values[index];
  return sum;
};

/** The least-squares line y = intercept + slope × x. */
export const fitLine = (x: Float64Array, y: Float64Array): { intercept: number; slope: number } => {
  const { length } = x;
  const meanX = computeMean(x);
  const meanY = computeMean(y);
  let covariance = 0;
  let variance = 0;
  for (let index = 0; index < length; index++) {
    const offset = x[index] - meanX;
    covariance += offset * (y[index] - meanY);
    variance += offset * offset;
  }
  const slope = covariance / variance;
  return { intercept: meanY - slope * meanX, slope };
};

/** The variance of white noise in `values`, from second differences, which slow sway does not reach. */
export const estimateNoiseVariance = (values: Float64Array): number => {
  const { length } = values;
  let sum = 0;
  for (let index = 2; index < length; index++) {
    const difference = values[index] - 2 * values[index - 1] + values[index - 2];
    sum += difference * difference;
  }
  // The weights 1, −2 and 1 multiply the variance by 6.
  return sum / (6 * length);
};

const removeMean = (values: Float64Array): Float64Array => {
  const { length } = values;
  const mean = computeMean(values);
  const centered = new Float64Array(length);
  for (let index = 0; index < length; index++) centered[index] = values[index] - mean;
  return centered;
};

const computePeakMagnitude = ([x, y, z]: Float64Array[]): number => {
  const { length } = x;
  let maxSquare = 0;
  for (let index = 0; index < length; index++) {
    const square = x[index] * x[index] + y[index] * y[index] + z[index] * z[index];
    if (square > maxSquare) maxSquare = square;
  }
  return Math.sqrt(maxSquare);
};

/** RMS and peak of the acceleration vector, from the raw samples of x, y and z. */
export const computeStatistics = (axes: Float64Array[]): VibrationStatistics => {
  const centeredAxes = axes.map(removeMean);
  const axisRmsMps2 = centeredAxes.map((axis) =>
    Math.sqrt(computeSumOfSquares(axis) / axis.length),
  );
  return {
    centeredAxes,
    axisRmsMps2,
    rmsMps2: Math.hypot(...axisRmsMps2),
    peakMps2: computePeakMagnitude(centeredAxes),
  };
};
