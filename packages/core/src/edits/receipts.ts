import { dequal } from 'dequal';
import { breakdownOf } from '../calc/breakdown';
import { ensure } from '../errors';
import { nextSortOrder, upsert } from '../model/order';
import { tidyText } from '../model/text';
import type { Ledger, Minor, Person, Receipt } from '../model/types';
import { checkReceipt } from '../rules/check-receipt';
import type { Edit, EditContext } from './apply';
import { derive } from './derive';

export type ReceiptEdit = (receipt: Receipt, ledger: Ledger, context: EditContext) => Receipt;

export const addReceipt =
  (fields: Pick<Receipt, 'id'> & Partial<Receipt>): Edit =>
  (ledger) => {
    const receipt: Receipt = {
      merchant: '',
      date: null,
      printedTotalMinor: null,
      sourceKind: 'manual',
      reviewState: 'unreviewed',
      sortOrder: nextSortOrder(ledger.receipts),
      payments: [],
      lines: [],
      adjustments: [],
      ...fields,
    };
    checkReceipt(receipt, ledger.people);
    return { ...ledger, receipts: [...ledger.receipts, receipt] };
  };

export const removeReceipt =
  (receiptId: string): Edit =>
  (ledger) => ({ ...ledger, receipts: ledger.receipts.filter(({ id }) => id !== receiptId) });

/** Keyed by id, since the order of the lines moves no money. */
function moneyOf(receipt: Receipt, people: readonly Person[]) {
  const { lines, adjustments, paid } = breakdownOf(receipt, people);
  const splits = [...lines, ...adjustments];
  return {
    amounts: [
      receipt.printedTotalMinor,
      Object.fromEntries(splits.map(({ id, amountMinor }) => [id, amountMinor])),
    ],
    people: [paid, Object.fromEntries(splits.map(({ id, shares }) => [id, shares]))],
    foreign: receipt.foreign,
  };
}

function findReceipt({ receipts }: Ledger, receiptId: string): Receipt {
  const receipt = receipts.find(({ id }) => id === receiptId);
  ensure(receipt, 'This receipt was deleted.');
  return receipt;
}

function keepConversion(before: Receipt, after: Receipt, people: readonly Person[]) {
  if (before.foreign?.totalMinor === undefined || before.foreign !== after.foreign) return;
  const { currencyCode } = before.foreign;
  ensure(
    dequal(moneyOf(before, people).amounts, moneyOf(after, people).amounts),
    `These amounts were converted from ${currencyCode}. Choose “Edit in ${currencyCode}” to change them.`,
  );
}

/** Applies a change to one receipt. If it moves money, the receipt needs reviewing again. */
export const editReceipt =
  (receiptId: string, change: ReceiptEdit): Edit =>
  (ledger, context) => {
    const { people } = ledger;
    const before = findReceipt(ledger, receiptId);
    const changed = derive(change(before, ledger, context), people);
    if (dequal(changed, before)) return ledger;
    const unreviewed: Receipt = { ...changed, reviewState: 'unreviewed' };
    keepConversion(before, unreviewed, people);
    checkReceipt(unreviewed, people, before);
    const reviewed =
      changed.reviewState === 'reviewed' &&
      (before.reviewState === 'unreviewed' ||
        dequal(moneyOf(before, people), moneyOf(unreviewed, people)));
    if (reviewed) checkReceipt(changed, people, unreviewed);
    return { ...ledger, receipts: upsert(ledger.receipts, reviewed ? changed : unreviewed) };
  };

/** Undo: puts an earlier version back whole, with the review state that it had. */
export const revertReceipt =
  (earlier: Receipt): Edit =>
  (ledger) => {
    findReceipt(ledger, earlier.id);
    checkReceipt(earlier, ledger.people);
    return { ...ledger, receipts: upsert(ledger.receipts, earlier) };
  };

export const setMerchant =
  (merchant: string): ReceiptEdit =>
  (receipt) => ({ ...receipt, merchant: tidyText(merchant) });

export const setDate =
  (date: string): ReceiptEdit =>
  (receipt) => ({ ...receipt, date });

export const setPrintedTotal =
  (printedTotalMinor: Minor | null): ReceiptEdit =>
  (receipt) => ({ ...receipt, printedTotalMinor });

export const markReviewed: ReceiptEdit = (receipt) => ({
  ...receipt,
  reviewState: 'reviewed',
  // A payer picked for a total of zero paid nothing.
  payments: receipt.payments.filter(({ amountMinor }) => amountMinor !== null),
});

/** Things were bought, yet nothing is due: a deposit may have been entered as a discount. */
export const mayBePrepaid = ({ printedTotalMinor, lines }: Receipt): boolean =>
  printedTotalMinor === 0 && lines.some(({ amountMinor }) => amountMinor > 0);

export type Source = Required<
  Pick<Receipt, 'sourceKind' | 'sourcePath' | 'sourceMime' | 'sourceSha256' | 'sourcePages'>
>;

export const attachSource =
  (source: Source): ReceiptEdit =>
  (receipt) => {
    ensure(receipt.sourcePath === undefined, 'This receipt already has a source.');
    if (receipt.sourceSha256 === source.sourceSha256) return { ...receipt, ...source };
    // A restored receipt's lines know their places on another picture.
    const lines = receipt.lines.map(({ page, corners, ...line }) => line);
    return { ...receipt, ...source, lines };
  };
