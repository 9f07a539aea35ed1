import { ADJUSTMENT_KINDS, ALLOCATIONS, SOURCE_MIMES, SPLIT_MODES } from '@tallyslip/core';
import fc from 'fast-check';

// Random choices as plain data, which shrinks well. `arbitraries.ts` turns them into ledgers.

/** Text that must stay text in SQL, HTML, CSV and file names. */
const AWKWARD = ['=1+1', '<b>Al</b>', 'O\'Neil, "Jo"', '../Trip: 1/2', "'); DROP--", '-x;@y'];
const NAMES = ['Ana', 'Ben', 'Cy', 'Zoë', 'ليلى', '美咲', 'Дима', '🦊 Fox', '007', ...AWKWARD];
const words = fc.constantFrom('Soup', 'Café crème', 'ラーメン', 'شاي', '12', ...AWKWARD);

const record = <T>(fields: { [K in keyof T]: fc.Arbitrary<T[K]> }) =>
  fc.record(fields, { noNullPrototype: true }) as fc.Arbitrary<T>;
const oneIn = (count: number) => fc.nat(count - 1).map((value) => value === count - 1);
const sometimes = <T>(value: fc.Arbitrary<T>) =>
  fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary: value });

const currencyCode = fc.constantFrom('USD', 'JPY', 'KWD', 'EUR');

/** Mostly the size of a meal, sometimes of a few units, and sometimes far beyond 32 bits. */
export const positiveAmounts = fc.oneof(
  { weight: 6, arbitrary: fc.integer({ min: 1, max: 20_000 }) },
  { weight: 1, arbitrary: fc.integer({ min: 1, max: 9 }) },
  { weight: 1, arbitrary: fc.integer({ min: 1, max: 5e10 }) },
);

/** People by their place in the group, counted round, each with a weight. */
const claims = (maxLength: number) =>
  fc.array(record({ who: fc.nat(19), weight: fc.integer({ min: 1, max: 9 }) }), {
    minLength: 1,
    maxLength,
  });

const lineRecipe = record({
  description: words,
  quantity: fc.constantFrom(1, 3, 0.792),
  size: positiveAmounts,
  isRefund: oneIn(7),
  splitMode: fc.constantFrom(...SPLIT_MODES),
  claims: claims(5),
  wasRead: oneIn(3),
  hasCoupon: oneIn(6),
});

const adjustmentRecipe = record({
  kind: fc.constantFrom(...ADJUSTMENT_KINDS),
  label: sometimes(words),
  inputType: fc.constantFrom('amount' as const, 'percent' as const),
  value: fc.nat(2500),
  allocation: fc.constantFrom(...ALLOCATIONS, 'onlyLines' as const),
  claims: claims(4),
});

const receiptRecipe = record({
  merchant: words,
  date: fc.constantFrom('2027-01-02', '2026-12-31', '2024-02-29'),
  sourceMime: fc.option(fc.constantFrom(...SOURCE_MIMES), { nil: undefined, freq: 2 }),
  isReturn: oneIn(7),
  lines: fc.array(lineRecipe, { minLength: 1, maxLength: 6 }),
  adjustments: fc.array(adjustmentRecipe, { maxLength: 3 }),
  payers: claims(3),
  foreign: sometimes(record({ currencyCode, chargedMinor: positiveAmounts })),
  repaidAfter: sometimes(record({ from: fc.nat(19), amountMinor: positiveAmounts })),
  /** In a draft, what the organizer has yet to do. */
  leftOut: fc.oneof(
    fc.constant(undefined),
    fc.constantFrom(...(['people', 'total', 'payer', 'date', 'conversion', 'review'] as const)),
  ),
});

export const ledgerRecipe = record({
  id: fc.noShrink(fc.noBias(fc.uuid({ version: 4 }))),
  title: words,
  currencyCode,
  names: fc.shuffledSubarray(NAMES, { minLength: 2, maxLength: 7 }),
  receipts: fc.array(receiptRecipe, { minLength: 1, maxLength: 5 }),
});

type ValueOf<A> = A extends fc.Arbitrary<infer T> ? T : never;
export type LineRecipe = ValueOf<typeof lineRecipe>;
export type AdjustmentRecipe = ValueOf<typeof adjustmentRecipe>;
export type ReceiptRecipe = ValueOf<typeof receiptRecipe>;
export type LedgerRecipe = ValueOf<typeof ledgerRecipe>;
