import type { Adjustment, AdjustmentKind, Line, Person, Receipt, Transfer } from './types';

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

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Two Arabic or Hebrew names would swap places, and the arrow would point at the payer. */
const inPlace = (name: string) =>
  RIGHT_TO_LEFT.test(name) ? LEFT_TO_RIGHT_MARK + name + LEFT_TO_RIGHT_MARK : name;

/** "Ben → Ana". */
export const transferRoute = (people: readonly Person[], { fromId, toId }: Transfer): string =>
  `${inPlace(nameOf(people, fromId))} → ${inPlace(nameOf(people, toId))}`;

/** "R2 Corner Café". */
export const numberedName = (receipt: Receipt, index: number): string =>
  `${receiptNumber(index)} ${receiptName(receipt)}`;
