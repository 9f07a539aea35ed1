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
  const isCash = (_: Entry, row: number) =>
    foot.some(
      (change, later) =>
        later > row && sizes[later] === sizes[row]! - size && !says(change, 'tax', 'tip', 'fee'),
    );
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
  // A charge, then a total that has it added.
  const goesOn = rest
    .slice(0, 2)
    .some((charge, row) =>
      rest
        .slice(row + 1, row + 3)
        .some(
          (next) =>
            Math.abs(sizeOf(next) - size) === sizeOf(charge) &&
            (sizeOf(next) > size || says(charge, 'rounding', 'discount')),
        ),
    );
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

/** The first row that says it is the total: an invoice may print it above what it sums. */
export const announcedTotal = (entries: readonly Entry[]): number =>
  entries.findIndex((entry) => entry.price?.minor && says(entry, 'total', 'due'));
