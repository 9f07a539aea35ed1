import {
  applyEdit,
  breakdownOf,
  currencyOf,
  editReceipt,
  finalize,
  formatAmount,
  markReviewed,
  settle,
  type Adjustment,
  type AdjustmentKind,
  type Edit,
  type EditContext,
  type Ledger,
  type Line,
  type Locale,
  type Minor,
  type Person,
  type Receipt,
  type ReceiptEdit,
  type Split,
} from '@tallyslip/core';

export const NOW = '2027-01-08T12:00:00.000Z';

export const EN_US: Locale = {
  tag: 'en-US',
  decimalMark: '.',
  groupMark: ',',
  regionCode: 'US',
  currencyCode: 'USD',
};

export const DE_DE: Locale = {
  tag: 'de-DE',
  decimalMark: ',',
  groupMark: '.',
  regionCode: 'DE',
  currencyCode: 'EUR',
};

/** Gives `prefix-1`, `prefix-2` and so on. */
export function idsFrom(prefix: string) {
  let count = 0;
  return () => `${prefix}-${++count}`;
}

const newId = idsFrom('built');
export const CONTEXT: EditContext = { now: NOW, newId };

/** Each person's id is their name in lower case. */
export const peopleNamed = (...names: string[]): Person[] =>
  names.map((name, sortOrder) => ({ id: name.toLowerCase(), name, sortOrder }));

export const PEOPLE = peopleNamed('Ana', 'Ben', 'Cy');

const numbered = <T>(items: readonly T[]) =>
  items.map((item, sortOrder) => ({ ...item, sortOrder }));

/** `{ ana: 600 }` as a list of shares or payments. */
export const amountsOf = (amounts: Record<string, Minor>) =>
  Object.entries(amounts).map(([personId, amountMinor]) => ({ personId, amountMinor }));

/** A line split equally. */
export const line = (amountMinor: Minor, personIds: string[], fields?: Partial<Line>): Line => ({
  id: newId(),
  description: 'Item',
  quantity: 1,
  amountMinor,
  splitMode: 'equal',
  sortOrder: 0,
  shares: personIds.map((personId) => ({ personId })),
  ...fields,
});

export const weightedLine = (
  amountMinor: Minor,
  weights: Record<string, number>,
  fields?: Partial<Line>,
) =>
  line(amountMinor, [], {
    splitMode: 'customWeight',
    shares: Object.entries(weights).map(([personId, weight]) => ({ personId, weight })),
    ...fields,
  });

export const customLine = (
  amountMinor: Minor,
  amounts: Record<string, Minor>,
  fields?: Partial<Line>,
) => line(amountMinor, [], { splitMode: 'customAmount', shares: amountsOf(amounts), ...fields });

/** An amount, allocated in proportion. */
export const adjustment = (
  kind: AdjustmentKind,
  value: number,
  fields?: Partial<Adjustment>,
): Adjustment => ({
  id: newId(),
  kind,
  inputType: 'amount',
  value,
  allocation: 'proportional',
  ...fields,
});

/** Unless told otherwise: manual, dated, unreviewed, with the right total, and paid by Ana. */
export function receipt({
  paidBy = 'ana',
  ...fields
}: Partial<Receipt> & { paidBy?: string } = {}): Receipt {
  const unpaid: Receipt = {
    id: newId(),
    merchant: 'Café',
    date: '2027-01-02',
    printedTotalMinor: null,
    sourceKind: 'manual',
    reviewState: 'unreviewed',
    sortOrder: 0,
    payments: [],
    adjustments: [],
    ...fields,
    lines: numbered(fields.lines ?? []),
  };
  const { printedTotalMinor = breakdownOf(unpaid, PEOPLE).computedTotalMinor } = fields;
  const amountMinor = Math.abs(printedTotalMinor ?? 0);
  const { payments = amountMinor ? [{ id: newId(), personId: paidBy, amountMinor }] : [] } = fields;
  return { ...unpaid, printedTotalMinor, payments };
}

/** A draft. */
export const ledger = (
  receipts: readonly Receipt[] = [],
  { people = PEOPLE, currencyCode = 'USD', title = 'Lisbon' } = {},
): Ledger => ({
  settlement: {
    id: newId(),
    title,
    ...currencyOf(currencyCode),
    status: 'draft',
    createdAt: NOW,
    updatedAt: NOW,
  },
  people,
  receipts: numbered(receipts),
});

export const edited = (start: Ledger, ...edits: Edit[]): Ledger =>
  edits.reduce((current, edit) => applyEdit(current, edit, CONTEXT), start);

/** Applies each change to the ledger's first receipt. */
export const withFirstReceipt = (start: Ledger, ...changes: ReceiptEdit[]): Ledger =>
  edited(start, ...changes.map((change) => editReceipt(start.receipts[0]!.id, change)));

/** Reviews every receipt, then finalizes. */
export const finalized = (draft: Ledger): Ledger =>
  edited(draft, ...draft.receipts.map(({ id }) => editReceipt(id, markReviewed)), finalize);

export const dollars = (amount: Minor) => formatAmount(amount, currencyOf('USD'), EN_US);

/** A split as `{ ana: 334, ben: 333 }`. */
export const sharesOf = ({ shares }: Split) =>
  Object.fromEntries(shares.map(({ personId, amountMinor }) => [personId, amountMinor]));

/** What each person owes on the ledger's first receipt. */
export const owedOnFirst = ({ receipts, people }: Ledger) =>
  Object.fromEntries(breakdownOf(receipts[0]!, people).owed);

export const netsOf = (trip: Ledger) =>
  Object.fromEntries(settle(trip).balances.map(({ personId, netMinor }) => [personId, netMinor]));
