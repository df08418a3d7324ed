const MAX_SUBSAMPLE_COUNT = 255;

/** The median of evenly spaced elements of `values`: exact up to 255 values, constant cost above. */
export const estimateMedian = (values: Float64Array): number => {
  const count = Math.min(values.length, MAX_SUBSAMPLE_COUNT);
  const stride = values.length / count;
  const subsample = new Float64Array(count);
  for (let index = 0; index < count; index++) subsample[index] = values[Math.floor(index * stride)];
  return subsample.sort()[count >> 1];
};
