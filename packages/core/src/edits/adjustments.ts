import { upsert } from '../model/order';
import { tidyText } from '../model/text';
import type { Adjustment } from '../model/types';
import type { ReceiptEdit } from './receipts';

/** Adds an adjustment, or replaces the one with that id. */
export const saveAdjustment =
  ({ label = '', customShares = [], ...entry }: Adjustment): ReceiptEdit =>
  (receipt) => {
    const originalMinor = receipt.adjustments.find(({ id }) => id === entry.id)?.originalMinor;
    const shares = customShares.map(({ personId, amountMinor }) => ({ personId, amountMinor }));
    const adjustment = {
      ...entry,
      ...(tidyText(label) && { label: tidyText(label) }),
      ...(entry.allocation === 'custom' && { customShares: shares }),
      ...(originalMinor !== undefined && { originalMinor }),
    };
    return { ...receipt, adjustments: upsert(receipt.adjustments, adjustment) };
  };

export const removeAdjustment =
  (adjustmentId: string): ReceiptEdit =>
  (receipt) => ({
    ...receipt,
    adjustments: receipt.adjustments.filter(({ id }) => id !== adjustmentId),
  });
