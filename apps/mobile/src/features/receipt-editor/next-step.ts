import {
  breakdownOf,
  describeProblem,
  formatAmount,
  workingCurrency,
  type Ledger,
  type Locale,
  type Receipt,
} from '@tallyslip/core';

/** What an unreviewed receipt needs next, for the lists that link to it. */
export function nextStepFor(receipt: Receipt, ledger: Ledger, locale: Locale): string {
  const [problem] = breakdownOf(receipt, ledger.people).problems;
  const currency = workingCurrency(receipt, ledger);
  return problem
    ? describeProblem(problem, (amount) => formatAmount(amount, currency, locale))
    : 'Ready to mark reviewed';
}
