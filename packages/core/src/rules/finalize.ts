import { breakdownOf } from '../calc/breakdown';
import { settle } from '../calc/settle';
import { numberedName } from '../model/labels';
import type { Ledger, Person, Receipt } from '../model/types';
import { sumOf } from '../money/sum';

export type Blocker = { message: string } & (
  { kind: 'people' | 'receipts' | 'nets' } | { kind: 'unreviewed'; receipt: Receipt }
);

export function finalizeBlockers(ledger: Ledger): Blocker[] {
  const { people, receipts } = ledger;
  const blockers: Blocker[] = [];
  if (people.length < 2) blockers.push({ kind: 'people', message: 'Add at least 2 people' });
  if (receipts.length === 0) blockers.push({ kind: 'receipts', message: 'Add a receipt' });
  receipts.forEach((receipt, index) => {
    if (receipt.reviewState === 'reviewed') return;
    const message = `Review ${numberedName(receipt, index)}`;
    blockers.push({ kind: 'unreviewed', receipt, message });
  });
  if (sumOf(settle(ledger).balances, ({ netMinor }) => netMinor) !== 0) {
    blockers.push({ kind: 'nets', message: 'The balances do not sum to 0' });
  }
  return blockers;
}

/** Not a blocker, but most often someone who was added late and forgotten. */
export function peopleWithoutShare({ people, receipts }: Ledger): Person[] {
  const spending = receipts.filter(({ repayment }) => !repayment);
  return people.filter(({ id }) => !spending.some((one) => breakdownOf(one, people).owed.has(id)));
}
