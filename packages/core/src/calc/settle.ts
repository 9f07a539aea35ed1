import { inOrder } from '../model/order';
import type { Ledger, Minor, Receipt, Snapshot } from '../model/types';
import { sumOf } from '../money/sum';
import { breakdownOf } from './breakdown';
import { planTransfers } from './transfers';

/** Raised whenever the same ledger would settle differently. */
export const CALC_VERSION = 1;

type Accounts = Pick<Ledger, 'people' | 'receipts'>;

const countedReceipts = ({ people, receipts }: Accounts) =>
  receipts.filter((receipt) => breakdownOf(receipt, people).counted);

export const uncountedReceipts = ({ people, receipts }: Accounts): Receipt[] =>
  receipts.filter((receipt) => !breakdownOf(receipt, people).counted);

/** Balances and the plan, from the receipts that reconcile. The nets always sum to 0. */
export function settle(ledger: Accounts): Snapshot {
  const counted = countedReceipts(ledger).map((receipt) => breakdownOf(receipt, ledger.people));
  const balances = inOrder(ledger.people).map(({ id: personId }) => {
    const paidMinor = sumOf(counted, ({ paid }) => paid.get(personId) ?? 0);
    const owedMinor = sumOf(counted, ({ owed }) => owed.get(personId) ?? 0);
    return { personId, paidMinor, owedMinor, netMinor: paidMinor - owedMinor };
  });
  return { balances, transfers: planTransfers(balances), calcVersion: CALC_VERSION };
}

/** Repayments only move money within the group, so they are left out. */
export const totalSpent = (ledger: Accounts): Minor =>
  sumOf(countedReceipts(ledger), (one) => (one.repayment ? 0 : (one.printedTotalMinor ?? 0)));
