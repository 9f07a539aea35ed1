import type { Minor } from '../../model/types';
import { says, type Entry } from './entry';
import type { Path } from './path';
import { FOOT_ROWS, isPayment, isSum, sizeOf, until } from './totals';

const RULED_OUT = 14;
const MOST_FOR_STRAYS = 6;

/** The cash and the change among the rows, where they differ by the total. */
function cashFor(size: Minor, rows: readonly Entry[]): Minor[] {
  const isChange = (change: Entry, cash: Entry) =>
    sizeOf(change) === sizeOf(cash) - size &&
    (says(change, 'change') ||
      (isPayment(cash) ? !says(change, 'tax', 'tip') : !says(change) && !says(cash)));
  return rows
    .filter((cash, at) => rows.slice(at + 1, at + 4).some((change) => isChange(change, cash)))
    .flatMap((cash) => [sizeOf(cash), sizeOf(cash) - size]);
}

/** A charge or a discount comes next, and then a new total that takes it in. */
function goesOn(size: Minor, rows: readonly Entry[]): boolean {
  const others = until(rows, (row) => says(row, 'change')).filter((row) => sizeOf(row) !== size);
  const mayReduce = (step: Entry) =>
    says(step, 'rounding', 'discount', 'saved') ||
    (step.price!.minor < 0 && !says(step, 'tender', 'voucher', 'deposit'));
  const leadsTo = (step: Entry, next: Entry) =>
    !says(step, 'aside') &&
    (sizeOf(next) === size + sizeOf(step) ||
      (mayReduce(step) && sizeOf(next) === size - sizeOf(step)));
  return others.some(
    (step, at) =>
      (at < 2 || says(step, 'tip')) &&
      others.slice(at + 1, at + 3).some((next) => leadsTo(step, next)),
  );
}

/** How much the rows below speak against the path's sum, printed in this row, being the total. */
export function costOfEnding(
  entries: readonly Entry[],
  at: number,
  { sum, terms, part, step }: Path,
): number {
  const [entry, size] = [entries[at]!, Math.abs(sum)];
  if (size === 0 && (terms === 0 || step!.shortBy !== 0)) return Infinity;
  const below = entries.slice(at + 1, at + FOOT_ROWS);
  const foot = below.filter(sizeOf);
  const cash = cashFor(size, foot);
  const isExplained = (row: Entry) => sizeOf(row) === size || cash.includes(sizeOf(row));
  const witnesses = foot.filter(isExplained);
  const unexplained = foot.filter((row) => !isExplained(row));
  const strays = unexplained.filter((row) => row.inColumn && !says(row) && row.figures.length < 2);
  const outdoes = (row: Entry) => isSum(row) && sizeOf(row) > size;

  if (says(entry, 'total', 'due', 'tender')) {
    const unpaid = until(foot, isPayment).filter((row) => !isExplained(row));
    const isOverpaid =
      isPayment(entry) &&
      step!.shortBy !== 0 &&
      (/[.,]000?\D*$/.test(entry.text) || foot.some((row) => says(row, 'change')));
    const isSuperseded = isOverpaid || goesOn(size, foot) || unpaid.some(outdoes);
    const isAdjusted =
      unpaid.length > 1 &&
      says(unpaid[0]!, 'discount', 'rounding', 'fee') &&
      (isSum(unpaid[1]!) || !says(unpaid[1]!));
    // Enough for a second look at a rounding that could not be read.
    const mayBeRounded = below
      .slice(0, 2)
      .some((row) => says(row, 'rounding') && row.price?.minor !== 0);
    const unconfirmed = isSuperseded || isAdjusted ? RULED_OUT : mayBeRounded ? 4.5 : 0.5;
    const cost = witnesses.length === 0 ? unconfirmed : isSuperseded ? 5 : 0;
    return cost + Math.min(MOST_FOR_STRAYS, 0.15 * strays.length ** 2);
  }

  // A row that is not called the total may be a second helping of the only item, or the subtotal
  // of a bill whose total is illegible.
  const isConfirmed = witnesses.some((row) => terms > 1 || isSum(row) || isPayment(row));
  const hasMore = (row: Entry) =>
    /\d/.test(row.text) && (isSum(row) || says(row, 'tax', 'fee', 'tip', 'discount'));
  const mayGoOn =
    terms < 2 ||
    (says(entry, 'subtotal') && !(part === 'charges' && below.some(isPayment))) ||
    strays.slice(0, 1).some((row) => sizeOf(row) < size / 3) ||
    below.slice(0, 5).some(hasMore);
  if (goesOn(size, foot) || unexplained.some(outdoes) || (mayGoOn && !isConfirmed))
    return RULED_OUT;
  return (isConfirmed ? 0 : 3) + Math.min(MOST_FOR_STRAYS, 0.4 * strays.length);
}
