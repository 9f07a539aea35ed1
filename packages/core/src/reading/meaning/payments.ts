import type { Minor } from '../../model/types';
import { negatedIf, sumOf } from '../../money/sum';
import type { Entry } from './entries';

/** What follows a total is judged by this many rows. */
const FOOT_ROWS = 30;

const sizeOf = ({ price }: Entry) => Math.abs(price?.minor ?? 0);
const pricedFrom = (entries: readonly Entry[], at: number) =>
  entries.slice(at, at + FOOT_ROWS).filter(({ price }) => price);

function takeWhile(entries: readonly Entry[], holds: (entry: Entry) => boolean) {
  const end = entries.findIndex((entry) => !holds(entry));
  return end < 0 ? entries : entries.slice(0, end);
}

/** The tenders from this row on, less the change, with any balance still due: the whole bill. */
export function amountPaidFrom(entries: readonly Entry[], at: number): Minor | null {
  if (entries[at]!.topic !== 'tender' || !entries[at]!.price) return null;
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
  const sizes = new Set(foot.map(sizeOf));
  const confirmed = sizes.has(size) || foot.some((row) => sizes.has(sizeOf(row) + size));
  const labelled = ['total', 'due', 'tender'].includes(entries[at]!.topic);

  const beforePayment = takeWhile(foot, ({ topic }) => topic !== 'tender' && topic !== 'change');
  const unexplained = beforePayment.filter(
    (row) =>
      row.inColumn &&
      ![0, size].includes(sizeOf(row)) &&
      !sizes.has(sizeOf(row) - size) &&
      !sizes.has(sizeOf(row) + size),
  );
  const outdone = (labelled ? beforePayment : foot).some(
    (row) => ['total', 'subtotal', 'due'].includes(row.topic) && sizeOf(row) > size,
  );
  return labelled
    ? (confirmed ? 0 : 1) + (outdone ? 4 : 0) + Math.min(2, 0.3 * unexplained.length)
    : (confirmed ? 0 : 3) + (outdone ? 8 : 0) + (confirmed ? 1.5 : 8) * unexplained.length;
}
