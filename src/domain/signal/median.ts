const MAX_SUBSAMPLE_COUNT = 127;

/** The median of `getValue(0)` to `getValue(count - 1)`. Above 127 values it reads evenly spaced ones. */
export const estimateMedian = (count: number, getValue: (index: number) => number): number => {
  const subsampleCount = Math.min(count, MAX_SUBSAMPLE_COUNT);
  const stride = count / subsampleCount;
  const subsample = new Float64Array(subsampleCount);
  for (let index = 0; index < subsampleCount; index++) {
    subsample[index] = getValue(Math.floor(index * stride));
  }
  return subsample.sort()[subsampleCount >> 1];
};
