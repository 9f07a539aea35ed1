import { sumOf } from '@tallyslip/core';

/** A larger batch no longer fits the processor's cache, and is slower again. */
const BATCH_STEPS = 110;
/** How much longer than a batch's shortest crop its longest may be. */
const SPREAD = 1.25;

interface Batch<T> {
  items: T[];
  /** The length that all of them are given. */
  steps: number;
}

/**
 * Groups crops of about one length. A run of the network costs as much as five steps before it
 * reads any, and a price is only ten, so running them together saves most on the shortest.
 */
export function batchesOf<T>(items: readonly T[], stepsOf: (item: T) => number): Batch<T>[] {
  const groups: T[][] = [];
  for (const item of [...items].sort((a, b) => stepsOf(a) - stepsOf(b))) {
    const group = groups[groups.length - 1];
    const room = Math.floor(BATCH_STEPS / stepsOf(item));
    if (group && group.length < room && stepsOf(item) <= SPREAD * stepsOf(group[0]!))
      group.push(item);
    else groups.push([item]);
  }
  return groups.map((group) => ({
    items: group,
    steps: Math.round(sumOf(group, stepsOf) / group.length),
  }));
}
