import { receiptNumber } from '../model/labels';
import type { Ledger, Minor, Receipt } from '../model/types';
import { breakdownOf } from './breakdown';
import type { Share, Split } from './split';

export interface StatementEntry {
  receipt: Receipt;
  number: string;
  items: { split: Split; share: Share }[];
  owedMinor: Minor;
  paidMinor: Minor;
}

/** The counted receipts that one person is on, with their part of each. */
export function statementOf({ people, receipts }: Ledger, personId: string): StatementEntry[] {
  return receipts.flatMap((receipt, index) => {
    const { counted, lines, adjustments, owed, paid } = breakdownOf(receipt, people);
    if (!counted || !(owed.has(personId) || paid.has(personId))) return [];
    const items = [...lines, ...adjustments].flatMap((split) => {
      const share = split.shares.find((one) => one.personId === personId);
      return share ? [{ split, share }] : [];
    });
    const [owedMinor, paidMinor] = [owed.get(personId) ?? 0, paid.get(personId) ?? 0];
    return [{ receipt, number: receiptNumber(index), items, owedMinor, paidMinor }];
  });
}
