import type { Minor, Person, Receipt } from '../model/types';
import { negatedIf, sumOf } from '../money/sum';
import { findProblems, type Problem } from './problems';
import { ranksOf, splitAdjustment, splitLine, sumLines, totalsByPerson, type Split } from './split';

/** Everything that is worked out for one receipt. Screens and exports read their figures here. */
export interface Breakdown {
  /** Made on first use, by a screen or an export that shows how each line was divided. */
  readonly lines: Split[];
  adjustments: Split[];
  subtotalMinor: Minor;
  computedTotalMinor: Minor;
  /** Printed minus computed: positive when the lines fall short. Null without a printed total. */
  differenceMinor: Minor | null;
  /** The sum of every amount's and share's size, which bounds any balance made from them. */
  magnitudeMinor: Minor;
  owed: ReadonlyMap<string, Minor>;
  /** Negative on a return slip, where it is money got back. */
  paid: ReadonlyMap<string, Minor>;
  /** What stands between the receipt and "reviewed", in the order it is best dealt with. */
  problems: Problem[];
  /** Whether it reconciles and is fully assigned, so that balances may include it. */
  counted: boolean;
}

const size = ({ amountMinor }: { amountMinor: Minor }) => Math.abs(amountMinor);

function computeBreakdown(receipt: Receipt, people: readonly Person[]): Breakdown {
  const ranks = ranksOf(people);
  const subtotalMinor = sumOf(receipt.lines, ({ amountMinor }) => amountMinor);
  const sums = sumLines(receipt.lines, ranks);
  const bases = { subtotalMinor, people: [] as { personId: string; weight: Minor }[] };
  const owed = new Map<string, Minor>();
  ranks.forEach((rank, personId) => {
    const weight = sums[rank];
    if (weight !== undefined) owed.set(personId, weight);
    if (weight !== undefined || receipt.lines.length === 0) bases.people.push({ personId, weight: weight ?? 0 });
  });
  const adjustments = receipt.adjustments.map((one) => splitAdjustment(one, bases, ranks));
  const computedTotalMinor = subtotalMinor + sumOf(adjustments, ({ amountMinor }) => amountMinor);
  const printed = receipt.printedTotalMinor;
  const differenceMinor = printed === null ? null : printed - computedTotalMinor;
  const problems = findProblems(receipt, { adjustments, differenceMinor, bases, ranks });
  let lines: Split[] | undefined;

  return {
    get lines() {
      return (lines ??= receipt.lines.map((line) => splitLine(line, ranks)));
    },
    adjustments,
    subtotalMinor,
    computedTotalMinor,
    differenceMinor,
    magnitudeMinor:
      sumOf(receipt.lines, size) +
      sumOf(adjustments, (split) => Math.max(size(split), sumOf(split.shares, size))),
    owed: totalsByPerson(adjustments, owed),
    paid: new Map(
      receipt.payments.map(({ personId, amountMinor }) => [
        personId,
        negatedIf((printed ?? 0) < 0, amountMinor ?? 0),
      ]),
    ),
    problems,
    counted: problems.every(({ kind }) => kind === 'noDate'),
  };
}

const cache = new WeakMap<Receipt, { people: readonly Person[]; breakdown: Breakdown }>();

export function breakdownOf(receipt: Receipt, people: readonly Person[]): Breakdown {
  const cached = cache.get(receipt);
  if (cached?.people === people) return cached.breakdown;
  const breakdown = computeBreakdown(receipt, people);
  cache.set(receipt, { people, breakdown });
  return breakdown;
}
