export const computeSum = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0);

export const computeMean = (values: number[]): number => computeSum(values) / values.length;

export const computeQuantile = (values: ArrayLike<number>, fraction: number): number =>
  Float32Array.from(values).sort()[Math.round((values.length - 1) * fraction)];

export const computeMedian = (values: number[]): number => computeQuantile(values, 0.5);

/** The values from `start` to `end` inclusive, `step` apart. */
export const createRange = (start: number, end: number, step: number): number[] =>
  Array.from({ length: Math.floor((end - start) / step + 1e-6) + 1 }, (_, i) => start + i * step);

/** The first of the items with the highest score, or null if there are none. */
export const findBest = <Item>(items: Item[], getScore: (item: Item) => number): Item | null => {
  let bestItem: Item | null = null;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) [bestItem, bestScore] = [item, score];
  }
  return bestItem;
};
