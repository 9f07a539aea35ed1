/** Money: a whole number of a currency's smallest unit. */
export type Minor = number;

export interface Currency {
  currencyCode: string;
  minorExponent: number;
}

export interface Ordered {
  id: string;
  sortOrder: number;
}

export interface Settlement extends Currency {
  id: string;
  title: string;
  status: 'draft' | 'finalized';
  finalizedAt?: string;
  createdAt: string;
  updatedAt: string;
}

export interface Person extends Ordered {
  name: string;
}

export interface Convertible {
  /** What it was in the receipt's own currency, once the receipt is converted. */
  originalMinor?: Minor;
}

export interface Payment extends Convertible {
  id: string;
  personId: string;
  /** Always positive. Null for a sole payer while the total is unknown or zero. */
  amountMinor: Minor | null;
}

/** Fractions of the page as shown, from its top left. */
export interface Point {
  x: number;
  y: number;
}

/** Clockwise from the top left of the text as it reads, however the page is turned. */
export type Corners = readonly [Point, Point, Point, Point];

export const SPLIT_MODES = ['equal', 'customAmount', 'customWeight'] as const;
export type SplitMode = (typeof SPLIT_MODES)[number];

export interface LineShare extends Convertible {
  personId: string;
  weight?: number;
  amountMinor?: Minor;
}

export interface Line extends Ordered, Convertible {
  description: string;
  quantity: number;
  amountMinor: Minor;
  splitMode: SplitMode;
  shares: readonly LineShare[];
  ocrConfidence?: number;
  /** From 1. */
  page?: number;
  corners?: Corners;
  doubtful?: boolean;
  /** An item's own coupon or deposit takes that item's people until it is given others. */
  followsLineId?: string;
}

export const ADJUSTMENT_KINDS = ['tax', 'tip', 'fee', 'discount', 'refund'] as const;
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

export const ALLOCATIONS = ['proportional', 'equal', 'custom'] as const;

export interface CustomShare extends Convertible {
  personId: string;
  amountMinor: Minor;
}

export interface Adjustment extends Convertible {
  id: string;
  kind: AdjustmentKind;
  /** What the receipt calls it, such as "City tax". */
  label?: string;
  inputType: 'amount' | 'percent';
  /** Minor units or basis points, never negative. */
  value: number;
  allocation: (typeof ALLOCATIONS)[number];
  customShares?: readonly CustomShare[];
  /** The lines from which `customShares` (and with a rate, `value`) are worked out again. */
  onlyLines?: { lineIds: readonly string[]; basisPoints?: number };
}

export const SOURCE_KINDS = ['camera', 'photos', 'files', 'manual'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

export const SOURCE_MIMES = ['image/jpeg', 'image/png', 'image/heic', 'application/pdf'] as const;
export type SourceMime = (typeof SOURCE_MIMES)[number];

/** Until `totalMinor` is set by converting, the receipt's amounts are in this currency. */
export interface ForeignCurrency extends Currency {
  totalMinor?: Minor;
}

export interface Receipt extends Ordered {
  merchant: string;
  /** A calendar day, `YYYY-MM-DD`. */
  date: string | null;
  printedTotalMinor: Minor | null;
  sourceKind: SourceKind;
  /** Under the document directory. Absent for a receipt restored from a pack without sources. */
  sourcePath?: string;
  sourceMime?: SourceMime;
  sourceSha256?: string;
  sourcePages?: number;
  ocrText?: string;
  reviewState: 'unreviewed' | 'reviewed';
  payments: readonly Payment[];
  lines: readonly Line[];
  adjustments: readonly Adjustment[];
  /** Money handed from the payer to the person on its one line. It is not spending. */
  repayment?: boolean;
  foreign?: ForeignCurrency;
}

export interface Balance {
  personId: string;
  paidMinor: Minor;
  owedMinor: Minor;
  netMinor: Minor;
}

export interface Transfer {
  fromId: string;
  toId: string;
  amountMinor: Minor;
}

export interface Snapshot {
  balances: readonly Balance[];
  transfers: readonly Transfer[];
  calcVersion: number;
}

/**
 * One settlement with all that it holds. People, receipts and lines are kept in sortOrder.
 * It is never mutated: what an edit leaves alone keeps its identity, which is how caches,
 * screens and the repository tell what changed.
 */
export interface Ledger {
  settlement: Settlement;
  people: readonly Person[];
  receipts: readonly Receipt[];
  snapshot?: Snapshot;
}

export interface Locale {
  /** BCP 47, such as `de-CH`. */
  tag: string;
  decimalMark: '.' | ',';
  groupMark: string;
  regionCode: string | null;
  currencyCode: string | null;
}
