import type { Minor } from '../../model/types';
import { sumOf } from '../../money/sum';
import { says, type Entry } from './entry';

export interface Landmarks {
  firstPriceAt: number;
  /** The largest amount called a total, and its first row: an invoice may print it at the top. */
  total: Minor | undefined;
  totalAt: number;
  /** No item is far above the largest sum or payment. */
  ceiling: Minor;
}

/** What follows a total is judged by this many rows. */
const FOOT_ROWS = 30;

const sizeOf = ({ price }: Entry) => Math.abs(price?.minor ?? 0);
const isSum = (entry: Entry) => says(entry, 'total', 'subtotal', 'due');
const isPayment = (entry: Entry) => says(entry, 'tender', 'change');

function until(entries: readonly Entry[], stops: (entry: Entry) => boolean) {
  const end = entries.findIndex(stops);
  return end < 0 ? entries : entries.slice(0, end);
}

const largestOf = (entries: readonly Entry[]) =>
  entries.reduce((most, entry) => Math.max(most, sizeOf(entry)), 0);

export function landmarksOf(entries: readonly Entry[]): Landmarks {
  const totals = entries.filter((entry) => sizeOf(entry) && says(entry, 'total', 'due'));
  const largest = largestOf(totals);
  const total = totals.find((entry) => sizeOf(entry) === largest);
  return {
    firstPriceAt: entries.findIndex(sizeOf),
    total: total?.price?.minor,
    totalAt: total ? entries.indexOf(total) : Infinity,
    ceiling: total
      ? 2 * largestOf(entries.filter((entry) => isSum(entry) || isPayment(entry)))
      : Infinity,
  };
}

/** The tenders from this row on, less the change, with any balance still due: the whole bill. */
export function amountPaidFrom(entries: readonly Entry[], at: number): Minor | null {
  const entry = entries[at]!;
  if (!says(entry, 'tender') || !entry.price) return null;
  const rows = entries.slice(at, at + FOOT_ROWS).filter(({ price }) => price);
  const tenders = until(rows, ({ topic }) => topic !== 'tender');
  const [paid, next] = [sumOf(tenders, sizeOf), rows[tenders.length]];
  if (next?.topic === 'change') return paid - sizeOf(next);
  const deducted = entry.price.minor < 0 || entry.wording.cues.has('prepaid');
  return next && isSum(next) && (deducted || sizeOf(next) !== paid) ? paid + sizeOf(next) : paid;
}

/** The cash and the change among the rows, where they differ by the total. */
const cashFor = (size: Minor, rows: readonly Entry[]) =>
  rows.flatMap((cash, at) =>
    rows
      .slice(at + 1, at + 4)
      .filter((change) => sizeOf(change) === sizeOf(cash) - size)
      .filter(
        (change) => says(change, 'change') || (!says(change) && (!says(cash) || isPayment(cash))),
      )
      .flatMap((change) => [sizeOf(cash), sizeOf(change)]),
  );

/** A charge or a discount comes next, and then a new total that takes it in. */
function goesOn(size: Minor, rows: readonly Entry[]): boolean {
  const others = until(rows, (row) => says(row, 'change')).filter((row) => sizeOf(row) !== size);
  const leadsTo = (step: Entry, next: Entry) =>
    says(step, 'rounding', 'discount', 'saved') ||
    (step.price!.minor < 0 && !says(step, 'tender', 'voucher', 'deposit'))
      ? Math.abs(sizeOf(next) - size) === sizeOf(step)
      : sizeOf(next) - size === sizeOf(step) && !says(step, 'aside');
  return others
    .slice(0, 2)
    .some((step, at) => others.slice(at + 1, at + 3).some((next) => leadsTo(step, next)));
}

/** How much the rows below speak against this row's amount being the total. */
export function costOfEnding(entries: readonly Entry[], at: number, total: Minor): number {
  const size = Math.abs(total);
  const below = entries.slice(at + 1, at + FOOT_ROWS);
  const foot = below.filter(sizeOf);
  const cash = cashFor(size, foot);
  const confirmed = cash.length > 0 || foot.some((row) => sizeOf(row) === size);
  const isUnexplained = (row: Entry) => sizeOf(row) !== size && !cash.includes(sizeOf(row));
  const unexplained = foot.filter(isUnexplained);
  const strays = unexplained.filter((row) => row.inColumn && !says(row) && row.figures.length < 2);
  const outdoes = (row: Entry) => isSum(row) && sizeOf(row) > size;

  if (says(entries[at]!, 'total', 'due', 'tender')) {
    const unpaid = until(foot, isPayment).filter(isUnexplained);
    const isAdjusted = !confirmed && unpaid.some((row) => says(row, 'discount', 'rounding', 'fee'));
    const superseded =
      goesOn(size, foot) || unpaid.some(outdoes) || (isAdjusted && unpaid.some(isSum));
    return (
      (confirmed ? 0 : 0.5) +
      (superseded ? (confirmed ? 4 : 12) : 0) +
      Math.min(6, 0.15 * strays.length ** 2)
    );
  }
  // A row that is not called the total may be the subtotal of a bill whose total is illegible.
  const hasMore = (row: Entry) =>
    /\d/.test(row.text) && (isSum(row) || says(row, 'tax', 'fee', 'tip', 'discount'));
  const superseded =
    goesOn(size, foot) ||
    unexplained.some(outdoes) ||
    (!confirmed &&
      (says(entries[at]!, 'subtotal') ||
        entries[at - 1]?.price?.minor === total ||
        strays.slice(0, 1).some((row) => sizeOf(row) < size / 3) ||
        below.slice(0, 5).some(hasMore)));
  return (confirmed ? 0 : 3) + (superseded ? 16 : 0) + Math.min(6, strays.length);
}
