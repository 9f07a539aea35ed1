import { sumOf } from '@tallyslip/core';

/** The value with half of the weight on each side of it. */
export function weightedMedian<T>(
  items: readonly T[],
  valueOf: (item: T) => number,
  weightOf: (item: T) => number,
): number | undefined {
  let rest = sumOf(items, weightOf) / 2;
  const middle = [...items]
    .sort((a, b) => valueOf(a) - valueOf(b))
    .find((item) => (rest -= weightOf(item)) <= 0);
  return middle === undefined ? undefined : valueOf(middle);
}
