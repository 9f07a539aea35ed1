import type { Ordered } from './types';

/** The order that settles every tie. */
export function inOrder<T extends Ordered>(items: readonly T[]): T[] {
  return [...items].sort((a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1));
}

export const nextSortOrder = (sorted: readonly Ordered[]): number =>
  (sorted[sorted.length - 1]?.sortOrder ?? -1) + 1;

/** Replaces the item with the same id, or appends it. */
export function upsert<T extends { id: string }>(items: readonly T[], item: T): T[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((old) => (old.id === item.id ? item : old))
    : [...items, item];
}
