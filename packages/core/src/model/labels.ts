import type { Adjustment, AdjustmentKind, Line, Person, Receipt } from './types';

export const KIND_NAMES: Record<AdjustmentKind, string> = {
  tax: 'Tax',
  tip: 'Tip',
  fee: 'Fee',
  discount: 'Discount',
  refund: 'Refund',
};

export const adjustmentName = ({ label, kind }: Adjustment): string => label || KIND_NAMES[kind];

export const lineName = ({ description }: Pick<Line, 'description'>): string =>
  description || 'Item';

export const receiptName = ({ repayment, merchant }: Receipt): string =>
  repayment ? 'Repayment' : merchant || 'Unnamed receipt';

/** A receipt's number on screen and in every export, from its place in the settlement. */
export const receiptNumber = (index: number): string => `R${index + 1}`;

export const nameOf = (people: readonly Person[], personId: string): string =>
  people.find(({ id }) => id === personId)?.name ?? '';

export const needsCheck = ({ doubtful, ocrConfidence }: Line): boolean =>
  doubtful === true || (ocrConfidence ?? 1) < 0.5;

/** "R2 Corner Café". */
export const numberedName = (receipt: Receipt, all: readonly Receipt[]): string =>
  `${receiptNumber(all.indexOf(receipt))} ${receiptName(receipt)}`;
