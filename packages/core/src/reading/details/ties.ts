import type { Minor } from '../../model/types';
import type { Entry } from '../meaning/entries';

export interface Item {
  entry: Entry;
  description: string;
  amountMinor: Minor;
  /** What its reductions so far leave of it. */
  leftMinor: Minor;
  index: number;
}

/** A void or a coupon is matched against this many items before it. */
const REACH = 60;

const wordsIn = (text: string): string[] => text.toLowerCase().match(/[a-zà-ÿ]{4,}/g) ?? [];

function isPercentOf({ text }: Entry, size: Minor, base: Minor): boolean {
  const percent = /(\d{1,3})(?:[.,]0+)? ?%/.exec(text)?.[1];
  return Math.abs(Number(percent) * base - 100 * size) <= 100;
}

/**
 * The item that the receipt ties a reduction to: by name, by amount, or by printing it right
 * under the item. `amongItems` says that this receipt prints reductions between its items.
 */
export function itemReducedBy(
  entry: Entry,
  size: Minor,
  items: readonly Item[],
  amongItems: boolean,
): Item | undefined {
  const { topic, text, wording } = entry;
  if (topic === 'bottleReturn' || topic === 'deposit') return undefined;
  const candidates = items
    .slice(-REACH)
    .filter(({ leftMinor }) => leftMinor >= size)
    .reverse();
  const words = wordsIn(text);
  const named = candidates.find(({ description }) =>
    wordsIn(description).some((word) => words.includes(word)),
  );
  const cancelled = candidates.filter(({ amountMinor }) => amountMinor === size);
  if (topic === 'void') return cancelled.find((item) => item === named) ?? cancelled[0] ?? named;
  if (wording.cues.has('wholeBill') || wording.cues.has('total')) return undefined;

  const above = candidates.find((item) => item === items.at(-1));
  const isDiscount = topic === 'discount' || topic === 'saved';
  const tied = above && (isPercentOf(entry, size, above.amountMinor) || (isDiscount && amongItems));
  return named ?? (tied ? above : undefined);
}
