import type { Minor } from '../../model/types';
import { negatedIf, sumOf } from '../../money/sum';
import type { Entry } from './entries';
import type { Topic } from './topics';

/** What follows a total is judged by this many rows. */
const FOOT_ROWS = 30;

const sizeOf = ({ price }: Entry) => Math.abs(price?.minor ?? 0);
const pricedFrom = (entries: readonly Entry[], at: number) =>
  entries.slice(at, at + FOOT_ROWS).filter(({ price }) => price);

const says = ({ topic, certainty }: Entry, ...topics: Topic[]) =>
  certainty >= 0.4 && topics.includes(topic);

function takeWhile(entries: readonly Entry[], holds: (entry: Entry) => boolean) {
  const end = entries.findIndex((entry) => !holds(entry));
  return end < 0 ? entries : entries.slice(0, end);
}

/** The tenders from this row on, less the change, with any balance still due: the whole bill. */
export function amountPaidFrom(entries: readonly Entry[], at: number): Minor | null {
  if (!says(entries[at]!, 'tender') || !entries[at]!.price) return null;
  const rows = pricedFrom(entries, at);
  const tenders = takeWhile(rows, ({ topic }) => topic === 'tender');
  const next = rows[tenders.length];
  const rest = next && ['change', 'due', 'total'].includes(next.topic) ? sizeOf(next) : 0;
  return sumOf(tenders, sizeOf) + negatedIf(next?.topic === 'change', rest);
}

/** How much the rows below speak against this row's amount being the total. */
export function costOfEnding(entries: readonly Entry[], at: number, total: Minor): number {
  const size = Math.abs(total);
  const foot = pricedFrom(entries, at + 1);
  const sizes = foot.map(sizeOf);
  const isChange = (row: Entry, tendered: Entry) =>
    sizeOf(row) === sizeOf(tendered) - size &&
    (says(row, 'change') || (row.certainty < 0.4 && !says(tendered, 'total', 'subtotal', 'due')));
  const isCash = (tendered: Entry, row: number) =>
    foot.slice(row + 1, row + 4).some((next) => isChange(next, tendered));
  const cash = foot.filter(isCash).map(sizeOf);
  const explained = [0, size, ...cash, ...cash.map((tendered) => tendered - size)];
  const confirmed = sizes.includes(size) || cash.length > 0;
  const rest = foot.filter(
    (row) => !explained.includes(sizeOf(row)) && !says(row, 'aside', 'saved'),
  );
  const unpaid = takeWhile(foot, (row) => !says(row, 'tender', 'change')).filter((row) =>
    rest.includes(row),
  );

  const isLarger = (row: Entry) => sizeOf(row) > size && says(row, 'total', 'subtotal', 'due');
  const moves = (change: Entry, next: Entry) =>
    says(change, 'rounding', 'discount', 'saved')
      ? Math.abs(sizeOf(next) - size) === sizeOf(change)
      : sizeOf(next) - size === sizeOf(change) && !says(change, 'aside', 'change');
  // A charge or a discount, then a new total that takes it in.
  const differing = takeWhile(foot, (row) => !says(row, 'change')).filter(
    (row) => ![0, size].includes(sizeOf(row)),
  );
  const goesOn = differing
    .slice(0, 2)
    .some((change, row) => differing.slice(row + 1, row + 3).some((next) => moves(change, next)));
  const strays = rest.filter(({ inColumn, certainty }) => inColumn && certainty < 0.4).length;
  if (says(entries[at]!, 'total', 'due', 'tender')) {
    return (
      (confirmed ? 0 : 1) + (goesOn || unpaid.some(isLarger) ? 4 : 0) + Math.min(4, 0.5 * strays)
    );
  }
  const unexplained = unpaid.filter(({ inColumn }) => inColumn).length;
  return (
    (confirmed ? 0 : 3) +
    (goesOn || rest.some(isLarger) ? 10 : 0) +
    (confirmed ? 1.5 : 10) * unexplained
  );
}

export interface PrintedTotals {
  /** The first amount called a total, and its row: an invoice may print it above what it sums. */
  first: Minor | undefined;
  firstAt: number;
  /** No item is far above the largest sum or payment. */
  largest: Minor;
}

export function printedTotals(entries: readonly Entry[]): PrintedTotals {
  const firstAt = entries.findIndex((entry) => entry.price?.minor && says(entry, 'total', 'due'));
  const sums = entries.filter((entry) => says(entry, 'total', 'due', 'subtotal', 'tender'));
  const largest = sums.reduce((most, entry) => Math.max(most, sizeOf(entry)), 0) || Infinity;
  return { first: entries[firstAt]?.price?.minor, firstAt, largest };
}
