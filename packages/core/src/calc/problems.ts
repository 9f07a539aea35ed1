import { countOf } from '../model/text';
import type { Minor, Receipt } from '../model/types';
import { negatedIf, sumOf } from '../money/sum';
import { splitLine, unallocated, wouldExplode, type Bases, type Ranks, type Split } from './split';

/** `shortMinor` is positive when something falls short, and negative when it is over. */
export type Problem =
  | { kind: 'noTotal' | 'noPayer' | 'noDate' }
  | { kind: 'difference' | 'payments'; shortMinor: Minor }
  | { kind: 'unassigned'; count: number }
  | { kind: 'shares'; split: Split; shortMinor: Minor }
  | { kind: 'unstable'; split: Split }
  | { kind: 'unconverted'; currencyCode: string };

interface Figures {
  bases: Bases;
  ranks: Ranks;
  adjustments: Split[];
  differenceMinor: Minor | null;
}

export function findProblems(receipt: Receipt, figures: Figures): Problem[] {
  const { printedTotalMinor: total, payments, foreign, lines } = receipt;
  const { adjustments, differenceMinor, bases, ranks } = figures;
  const problems: Problem[] = [];

  if (differenceMinor === null) problems.push({ kind: 'noTotal' });
  if (differenceMinor) {
    problems.push({ kind: 'difference', shortMinor: negatedIf((total ?? 0) < 0, differenceMinor) });
  }

  const assigned = lines.filter(({ shares }) => shares.length > 0);
  const count = lines.length - assigned.length;
  if (count > 0) problems.push({ kind: 'unassigned', count });

  const custom = assigned
    .filter(({ splitMode }) => splitMode === 'customAmount')
    .map((line) => splitLine(line, ranks));
  // Adjustments hang on who has the lines, so they are judged once every line has someone.
  for (const split of count > 0 ? custom : [...custom, ...adjustments]) {
    const shortMinor = unallocated(split);
    if (split.method === 'proportional' && wouldExplode(split.amountMinor, bases)) {
      problems.push({ kind: 'unstable', split });
    } else if (shortMinor !== 0) {
      problems.push({ kind: 'shares', split, shortMinor });
    }
  }

  if (foreign && foreign.totalMinor === undefined) {
    problems.push({ kind: 'unconverted', currencyCode: foreign.currencyCode });
  }

  const shortMinor = Math.abs(total ?? 0) - sumOf(payments, ({ amountMinor }) => amountMinor ?? 0);
  if (payments.length === 0 && total !== 0) problems.push({ kind: 'noPayer' });
  else if (total !== null && shortMinor !== 0) problems.push({ kind: 'payments', shortMinor });

  if (receipt.date === null) problems.push({ kind: 'noDate' });
  return problems;
}

export type FormatAmount = (amount: Minor) => string;

/** "0.50 short" or "0.01 over". */
export const shortOrOver = (shortMinor: Minor, format: FormatAmount): string =>
  `${format(Math.abs(shortMinor))} ${shortMinor > 0 ? 'short' : 'over'}`;

export function describeProblem(problem: Problem, format: FormatAmount): string {
  switch (problem.kind) {
    case 'noTotal':
      return 'Enter the printed total';
    case 'difference':
      return `The lines are ${shortOrOver(problem.shortMinor, format)}`;
    case 'unassigned':
      return `${countOf(problem.count, 'line needs', 'lines need')} a person`;
    case 'shares':
      return `The shares of “${problem.split.name}” are ${shortOrOver(problem.shortMinor, format)}`;
    case 'unstable':
      return `Refunds nearly cancel the lines, so give “${problem.split.name}” an equal or custom split`;
    case 'unconverted':
      return `Enter what the ${problem.currencyCode} total cost`;
    case 'noPayer':
      return 'Choose who paid';
    case 'payments':
      return `The payments are ${shortOrOver(problem.shortMinor, format)}`;
    case 'noDate':
      return 'Set the date';
  }
}
