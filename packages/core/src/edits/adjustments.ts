import { upsert } from '../model/order';
import type { Adjustment } from '../model/types';
import type { ReceiptEdit } from './receipts';

export const saveAdjustment =
  (adjustment: Adjustment): ReceiptEdit =>
  (receipt) => ({ ...receipt, adjustments: upsert(receipt.adjustments, adjustment) });

export const removeAdjustment =
  (adjustmentId: string): ReceiptEdit =>
  (receipt) => ({
    ...receipt,
    adjustments: receipt.adjustments.filter(({ id }) => id !== adjustmentId),
  });
