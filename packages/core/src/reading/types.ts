import type { AdjustmentKind, Corners, Currency, Locale, Minor } from '../model/types';

export interface Region {
  /** From 1. */
  page: number;
  corners: Corners;
}

/** One box of text. A name and its price are often separate boxes. */
export interface RecognizedLine extends Partial<Region> {
  text: string;
  confidence: number;
}

export interface Recognition {
  text: string;
  lines: RecognizedLine[];
}

export interface RecognizeOptions {
  /** A second look: read only these, larger, and give one line for each, in the same order. */
  regions?: readonly Region[];
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** An `AbortSignal` fits. Once it is aborted, the work stops at its next step and rejects. */
  signal?: { readonly aborted: boolean };
}

export interface Recognizer {
  /** Reads an image, or the first pages of a PDF. */
  recognize(path: string, options?: RecognizeOptions): Promise<Recognition>;
}

export interface ReadingContext {
  currency: Currency;
  locale: Locale;
  /** A calendar day. No receipt is dated after it. */
  today: string;
}

export interface ReadLine extends Partial<Region> {
  description: string;
  quantity: number;
  amountMinor: Minor;
  ocrConfidence: number;
  doubtful?: boolean;
  /** The index of the item whose coupon, void or deposit this is. That item follows nothing. */
  followsIndex?: number;
}

export interface ReadAdjustment {
  kind: AdjustmentKind;
  /** A magnitude: the kind gives the sign. */
  amountMinor: Minor;
  label?: string;
}

/** What the editor opens with. What was not read is null, never guessed. */
export interface Reading {
  text: string;
  merchant: string | null;
  date: string | null;
  totalMinor: Minor | null;
  lines: ReadLine[];
  adjustments: ReadAdjustment[];
  /** Set when the text clearly names another currency. The amounts are then in that one. */
  foreign?: Currency;
}
