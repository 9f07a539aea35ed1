import { reduces } from '../calc/split';
import { adjustmentName } from '../model/labels';
import type { Adjustment, Minor } from '../model/types';
import type { ReceiptEdit } from './receipts';

const negated = <T extends { amountMinor?: Minor }>(entry: T): T =>
  entry.amountMinor ? { ...entry, amountMinor: -entry.amountMinor } : entry;

/** A rate follows the lines' sign by itself. An amount has to change its kind, and keeps its name. */
function reversed({ onlyLines, ...adjustment }: Adjustment): Adjustment {
  if (adjustment.inputType === 'percent') return adjustment;
  return {
    ...adjustment,
    kind: reduces(adjustment.kind) ? 'fee' : 'refund',
    label: adjustmentName(adjustment),
  };
}

/** For a return slip that prints its amounts without a sign: all of it becomes money got back. */
export const reverseReceipt: ReceiptEdit = (receipt) => ({
  ...receipt,
  printedTotalMinor: receipt.printedTotalMinor && -receipt.printedTotalMinor,
  lines: receipt.lines.map((line) => negated({ ...line, shares: line.shares.map(negated) })),
  adjustments: receipt.adjustments.map(reversed),
});
