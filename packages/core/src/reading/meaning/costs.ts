import { says, type Entry } from './entry';
import type { Topic } from './topics';

/** What a row does to the sum. A subtotal and a total check it, and a note leaves it alone. */
export type Act = 'item' | 'reduction' | 'charge' | 'subtotal' | 'total' | 'note';

/** The parts of a receipt, in their usual order. */
export const PARTS = ['head', 'items', 'subtotalled', 'charges', 'paid'] as const;
export type Part = (typeof PARTS)[number];

/** A cost is surprise: 0 for what the row says, about 6 for what it gives no sign of. */
export const NEVER = 9;

// One wrong digit often equals another item's price, so an item is never dropped to fit the sum.
const PLAIN = { item: 0, subtotal: 2, charge: 1.8, total: 4, reduction: 4, note: 8.5 };

const BY_TOPIC: Record<Topic, Partial<Record<Act, number>>> = {
  plain: PLAIN,
  department: { item: 0, subtotal: 0, note: 1.5, charge: 2.5 },
  subtotal: { subtotal: 0, total: 3, note: 4.5 },
  net: { subtotal: 0, note: 0.5, total: 1.5, charge: 3, item: 3.5 },
  total: { total: 0, subtotal: 0.2, note: 4.5, charge: 6 },
  due: { total: 0.1, subtotal: 0.5, note: 3 },
  tax: { charge: 0, note: 1.5, subtotal: 2, total: 3, item: 8 },
  includedTax: { note: 0, charge: 1, subtotal: 1, total: 2 },
  fee: { charge: 0, item: 0.8, note: 2.5, subtotal: 3, total: 4 },
  tip: { charge: 0, note: 1, subtotal: 3, total: 4, item: 6 },
  rounding: { charge: 0, reduction: 0.5, subtotal: 1, total: 1, note: 1.5 },
  discount: { reduction: 0, note: 1.5, subtotal: 2, item: 3, total: 4 },
  voucher: { reduction: 0, note: 1.5, item: 2, total: 3 },
  saved: { note: 0, reduction: 1, item: 4 },
  void: { reduction: 0, note: 2, item: 3, total: 3 },
  deposit: { item: 0, charge: 1, note: 3, reduction: 4 },
  bottleReturn: { reduction: 0, item: 2, note: 3 },
  tender: { note: 1.5, total: 2, subtotal: 2, item: 5 },
  change: { note: 1.5, item: 7 },
  aside: { note: 0, item: 4 },
};

const BY_PART: Record<Act, Partial<Record<Part, number>>> = {
  item: { subtotalled: 3, charges: 4, paid: 4.5 },
  reduction: { head: 2, paid: 3 },
  charge: { head: Infinity, paid: 3 },
  subtotal: { head: Infinity, charges: 1 },
  total: { head: 1 },
  note: {},
};

/** By the row's words. */
export function costOfAct(act: Act, { topic, certainty, wording }: Entry): number {
  const [ifKeyword, ifName] = [BY_TOPIC[topic][act] ?? NEVER, PLAIN[act]];
  // A row that could be either is cheap as both, so that a long receipt gathers no cost.
  const isEither = act !== 'total' && Math.min(ifKeyword, ifName) === 0;
  const leeway = isEither ? 5 * certainty * (1 - certainty) : 0;
  const cost = Math.max(0, certainty * ifKeyword + (1 - certainty) * ifName - leeway);
  const mayBeName =
    wording.purity < 0.75 &&
    !wording.phrase.includes('tax') &&
    (topic === 'tax' || wording.letters * (1 - wording.purity) > 2.5);
  return act === 'item' && mayBeName ? Math.min(cost, 2.5) : cost;
}

/** By where on the receipt the row comes. */
export function costOfPlace(act: Act, { topic, price }: Entry, part: Part): number {
  if (act === 'charge' && part === 'paid' && topic === 'tip') return 0;
  if (act === 'subtotal' && part === 'charges' && topic !== 'subtotal') return 0;
  if (act === 'note' && part === 'head' && topic === 'net' && price) return 1;
  // Only under a subtotal is a row with no keyword or sign likely to be a charge or a discount.
  const isUnannounced =
    (act === 'charge' || act === 'reduction') &&
    (part === 'head' || part === 'items') &&
    (topic === 'plain' || topic === 'department') &&
    (price?.minor ?? 0) >= 0;
  return (BY_PART[act][part] ?? 0) + (isUnannounced ? 4.7 : 0);
}

export function partAfter(act: Act, entry: Entry, part: Part): Part {
  if (act === 'item' || (act === 'reduction' && part === 'head')) return 'items';
  if (act === 'charge') return 'charges';
  if (act === 'subtotal' && part === 'items') return 'subtotalled';
  const isPaid =
    act === 'note' && part !== 'head' && entry.price && says(entry, 'tender', 'change');
  return isPaid ? 'paid' : part;
}
