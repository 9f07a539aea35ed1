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
export const FOOT_ROWS = 30;

export const sizeOf = ({ price }: Entry) => Math.abs(price?.minor ?? 0);
export const isSum = (entry: Entry) => says(entry, 'total', 'subtotal', 'due');
export const isPayment = (entry: Entry) => says(entry, 'tender', 'change');

export function until(entries: readonly Entry[], stops: (entry: Entry) => boolean) {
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
