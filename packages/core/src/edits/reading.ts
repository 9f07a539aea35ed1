import { LIMITS } from '../model/limits';
import { tidyText } from '../model/text';
import type { Receipt } from '../model/types';
import type { Reading } from '../reading/types';
import type { ReceiptEdit } from './receipts';

const cut = (text: string, limit: number) => [...tidyText(text)].slice(0, limit).join('').trim();

export const isBlank = ({ lines, adjustments, printedTotalMinor }: Receipt): boolean =>
  lines.length + adjustments.length === 0 && printedTotalMinor === null;

/** Fills a receipt from its source. What the organizer has entered meanwhile is never replaced. */
export const fillFromReading =
  (reading: Reading): ReceiptEdit =>
  (receipt, { settlement }, { newId }) => {
    const described = {
      ...receipt,
      ocrText: reading.text,
      merchant: receipt.merchant || cut(reading.merchant ?? '', LIMITS.merchantLength),
      date: receipt.date ?? reading.date,
    };
    if (!isBlank(receipt)) return described;

    const ids = reading.lines.map(() => newId());
    const { foreign: chosen, ...rest } = described;
    const { currencyCode, minorExponent } = reading.foreign ?? chosen ?? settlement;
    return {
      ...rest,
      ...(currencyCode !== settlement.currencyCode && { foreign: { currencyCode, minorExponent } }),
      printedTotalMinor: reading.totalMinor,
      lines: reading.lines.map(({ followsIndex, description, ...line }, sortOrder) => ({
        ...line,
        ...(followsIndex !== undefined && { followsLineId: ids[followsIndex]! }),
        id: ids[sortOrder]!,
        description: cut(description, LIMITS.descriptionLength),
        sortOrder,
        splitMode: 'equal',
        shares: [],
      })),
      adjustments: reading.adjustments.map(({ kind, amountMinor, label }) => ({
        id: newId(),
        kind,
        ...(label && { label: cut(label, LIMITS.descriptionLength) }),
        inputType: 'amount',
        value: amountMinor,
        allocation: 'proportional',
      })),
    };
  };
