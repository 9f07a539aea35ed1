import type { Minor } from '../../model/types';
import { sumOf } from '../../money/sum';
import type { Entry } from '../meaning/entry';
import type { Step } from '../meaning/path';
import { percentIn } from '../words/figures';

export interface Item {
  /** Among the lines. */
  index: number;
  description: string;
  amountMinor: Minor;
  /** What its reductions so far leave of it. */
  leftMinor: Minor;
  /** Where its name starts. */
  margin: number;
}

/** Between items (or on a receipt that puts reductions there), after the last, or under their sum. */
export type Place = 'among' | 'last' | 'below';

interface Reduction {
  entry: Entry;
  description: string;
  size: Minor;
  place: Place;
}

/** A void or a coupon is matched against this many items before it. */
const REACH = 60;
/** In heights of text. */
const INDENT = { least: 0.7, most: 4 };

const wordsIn = (text: string): string[] => text.toLowerCase().match(/[a-zà-ÿ]{4,}/g) ?? [];

export function placesIn(steps: readonly Step[]): (row: number) => Place {
  const rowsOf = (...acts: string[]) =>
    steps.filter(({ role }) => acts.includes(role.act)).map(({ at }) => at);
  const lastItem = rowsOf('item').pop() ?? -1;
  const endOfItems = rowsOf('subtotal', 'charge').find((row) => row > lastItem) ?? Infinity;
  const listed = rowsOf('reduction').some((row) => row < lastItem) ? 'among' : 'last';
  return (row) => (row < endOfItems ? listed : 'below');
}

/** The item whose bottles a deposit is for. */
export function itemWithDeposit(
  { topic }: Entry,
  size: Minor,
  items: readonly Item[],
): Item | undefined {
  return items.slice(-1).find(({ amountMinor }) => topic === 'deposit' && size <= 3 * amountMinor);
}

/** The item that the receipt ties a reduction to: by name, by amount, or by printing it beneath. */
export function itemReducedBy(
  { entry, description, size, place }: Reduction,
  items: readonly Item[],
): Item | undefined {
  const { topic, text, wording, row } = entry;
  if (topic === 'bottleReturn' || topic === 'deposit') return undefined;
  const recent = items.slice(-REACH).reverse();
  const candidates = recent.filter(({ leftMinor }) => leftMinor >= size);
  const words = wordsIn(description);
  const named = candidates.filter((item) =>
    wordsIn(item.description).some((word) => words.includes(word)),
  );
  const cancelled = [...named, ...(topic === 'void' ? candidates : [])].find(
    ({ amountMinor }) => amountMinor === size,
  );
  if (cancelled || topic === 'void') return cancelled ?? named[0];

  const isRateOf = (base: Minor) => Math.abs(percentIn(text) * base - 100 * size) < 100;
  const isOfAll = items.length > 1 && isRateOf(sumOf(recent, ({ leftMinor }) => leftMinor));
  if (isOfAll || wording.cues.has('wholeBill') || wording.cues.has('total')) return undefined;

  const [above] = recent;
  if (named[0] || place === 'below' || !above || above !== candidates[0]) return named[0];
  const indent = row[0]!.left - above.margin;
  const isIndented = indent > INDENT.least && indent < INDENT.most;
  const isDiscount = topic === 'discount' || topic === 'saved';
  return isIndented || isRateOf(above.amountMinor) || (isDiscount && place === 'among')
    ? above
    : undefined;
}
