import type { Minor } from '../../model/types';
import { sumOf } from '../../money/sum';
import type { Entry } from '../meaning/entry';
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

/** A void or a coupon is matched against this many items before it. */
const REACH = 60;
/** In heights of text. */
const INDENT = { least: 0.7, most: 4 };

const wordsIn = (text: string): string[] => text.toLowerCase().match(/[a-zà-ÿ]{4,}/g) ?? [];

/** The item whose bottles a deposit is for. */
export function itemWithDeposit(
  { topic }: Entry,
  size: Minor,
  items: readonly Item[],
): Item | undefined {
  return items.slice(-1).find(({ amountMinor }) => topic === 'deposit' && size <= 3 * amountMinor);
}

/**
 * The item that the receipt ties a reduction to: by name, by amount, or by printing it right
 * under the item. `place` is "among" where this receipt prints reductions between its items.
 */
export function itemReducedBy(
  entry: Entry,
  size: Minor,
  items: readonly Item[],
  place: 'among' | 'last' | 'below',
): Item | undefined {
  const { topic, text, wording, row } = entry;
  if (topic === 'bottleReturn' || topic === 'deposit') return undefined;
  const recent = items.slice(-REACH).reverse();
  const candidates = recent.filter(({ leftMinor }) => leftMinor >= size);
  const words = wordsIn(text);
  const named = candidates.filter(({ description }) =>
    wordsIn(description).some((word) => words.includes(word)),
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
