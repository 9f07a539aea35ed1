import { breakdownOf } from '../calc/breakdown';
import type { Minor, Payment, Person, Receipt } from '../model/types';
import { sumOf } from '../money/sum';
import type { ReceiptEdit } from './receipts';

export const setPayments =
  (payers: readonly Omit<Payment, 'id'>[]): ReceiptEdit =>
  (receipt, _ledger, { newId }) => ({
    ...receipt,
    payments: payers.map(({ personId, amountMinor }) => ({
      id: receipt.payments.find((payment) => payment.personId === personId)?.id ?? newId(),
      personId,
      amountMinor,
    })),
  });

/** A sole payer's amount follows the total. */
export const setSolePayer = (personId: string): ReceiptEdit =>
  setPayments([{ personId, amountMinor: null }]);

export const tipTotal = (receipt: Receipt, people: readonly Person[]): Minor =>
  sumOf(breakdownOf(receipt, people).adjustments, ({ kind, amountMinor }) =>
    kind === 'tip' ? amountMinor : 0,
  );
