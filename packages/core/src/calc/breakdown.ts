import type { Minor, Person, Receipt } from '../model/types';
import { negatedIf, sumOf } from '../money/sum';
import { findProblems, type Problem } from './problems';
import { basesOf, ranksOf, splitAdjustment, splitLine, totalsByPerson, type Split } from './split';

const size = ({ amountMinor }: { amountMinor: Minor }) => Math.abs(amountMinor);

/** Everything that is worked out for one receipt. Screens and exports read their figures here. */
export class Breakdown {
  readonly adjustments: Split[];
  readonly subtotalMinor: Minor;
  readonly computedTotalMinor: Minor;
  /** Printed minus computed: positive when the lines fall short. Null without a printed total. */
  readonly differenceMinor: Minor | null;
  /** The sum of every amount's and share's size, which bounds any balance made from them. */
  readonly magnitudeMinor: Minor;
  readonly owed: ReadonlyMap<string, Minor>;
  /** Negative on a return slip, where it is money got back. */
  readonly paid: ReadonlyMap<string, Minor>;
  /** What stands between the receipt and "reviewed", in the order it is best dealt with. */
  readonly problems: Problem[];
  /** Whether it reconciles and is fully assigned, so that balances may include it. */
  readonly counted: boolean;
  private lineSplits: Split[] | undefined;

  constructor(
    private readonly receipt: Receipt,
    readonly people: readonly Person[],
  ) {
    const { lines, payments, printedTotalMinor: printed } = receipt;
    const ranks = ranksOf(people);
    const bases = basesOf(lines, ranks);
    const adjustments = receipt.adjustments.map((one) => splitAdjustment(one, bases, ranks));
    const owed = new Map<string, Minor>();
    if (lines.length > 0)
      for (const { personId, weight } of bases.people) owed.set(personId, weight);

    this.adjustments = adjustments;
    this.subtotalMinor = bases.subtotalMinor;
    this.computedTotalMinor = bases.subtotalMinor + sumOf(adjustments, (one) => one.amountMinor);
    const differenceMinor = printed === null ? null : printed - this.computedTotalMinor;
    this.differenceMinor = differenceMinor;
    this.magnitudeMinor =
      sumOf(lines, size) +
      sumOf(adjustments, (split) => Math.max(size(split), sumOf(split.shares, size)));
    this.owed = totalsByPerson(adjustments, owed);
    this.paid = new Map(
      payments.map((one) => [one.personId, negatedIf((printed ?? 0) < 0, one.amountMinor ?? 0)]),
    );
    this.problems = findProblems(receipt, { adjustments, differenceMinor, bases, ranks });
    this.counted = this.problems.every(({ kind }) => kind === 'noDate');
  }

  /** Made on first use, by a screen or an export that shows how each line was divided. */
  get lines(): Split[] {
    return (this.lineSplits ??= this.receipt.lines.map((line) =>
      splitLine(line, ranksOf(this.people)),
    ));
  }
}

const cache = new WeakMap<Receipt, Breakdown>();

export function breakdownOf(receipt: Receipt, people: readonly Person[]): Breakdown {
  const cached = cache.get(receipt);
  if (cached?.people === people) return cached;
  const breakdown = new Breakdown(receipt, people);
  cache.set(receipt, breakdown);
  return breakdown;
}
