import { breakdownOf } from '../calc/breakdown';
import { byRank, ranksOf, reduces, unallocated, type Ranks } from '../calc/split';
import { ensure } from '../errors';
import { isReturnSlip } from '../model/facts';
import { adjustmentName } from '../model/labels';
import type {
  Adjustment,
  Convertible,
  Currency,
  Ledger,
  Minor,
  Person,
  Receipt,
} from '../model/types';
import { allocate } from '../money/allocate';
import { currencyOf } from '../money/currencies';
import { negatedIf, sumOf } from '../money/sum';
import type { ReceiptEdit } from './receipts';

export const isConverted = ({ foreign }: Receipt): boolean => foreign?.totalMinor !== undefined;

/** The currency that a receipt's amounts are in at present. */
export const workingCurrency = (receipt: Receipt, { settlement }: Ledger): Currency =>
  receipt.foreign && !isConverted(receipt) ? receipt.foreign : settlement;

type Entry = Convertible & { amountMinor?: Minor | null };

/** Changes everything on a receipt that can hold an amount. */
function mapEntries(receipt: Receipt, change: <T extends Entry>(entry: T) => T): Receipt {
  return {
    ...receipt,
    payments: receipt.payments.map(change),
    lines: receipt.lines.map((line) => change({ ...line, shares: line.shares.map(change) })),
    adjustments: receipt.adjustments.map(({ customShares, ...adjustment }) =>
      change({ ...adjustment, ...(customShares && { customShares: customShares.map(change) }) }),
    ),
  };
}

/**
 * Set amounts keep their proportions when what they divide changes size. The originals give those
 * where there are any, so that no rounding builds up.
 */
function rescaled<T extends Entry & { personId: string }>(
  entries: readonly T[],
  whole: Minor,
  ranks: Ranks,
): readonly T[] {
  const ordered = byRank(entries, ranks);
  const weights = ordered.map((one) => Math.abs(one.originalMinor ?? one.amountMinor ?? 0));
  if (weights.every((weight) => weight === 0)) return entries;
  const portions = allocate(whole, weights);
  return entries.map((one) => ({
    ...one,
    amountMinor: portions[ordered.indexOf(one)]!.amountMinor,
  }));
}

/** The receipt with new amounts: its lines' and then its adjustments', signed. */
function withAmounts(receipt: Receipt, amounts: Minor[], people: readonly Person[]): Receipt {
  const ranks = ranksOf(people);
  const total = sumOf(amounts, (amount) => amount);
  const lines = receipt.lines.map((line, at) => {
    const amountMinor = amounts[at]!;
    return { ...line, amountMinor, shares: rescaled(line.shares, amountMinor, ranks) };
  });
  const adjustments = receipt.adjustments.map(({ customShares, ...adjustment }, at) => {
    const value = Math.abs(amounts[lines.length + at]!);
    const shares = customShares && { customShares: rescaled(customShares, value, ranks) };
    return { ...adjustment, value, ...shares };
  });
  const payments = rescaled(receipt.payments, Math.abs(total), ranks);
  ensure(
    payments.every(({ amountMinor }) => amountMinor !== 0),
    'That would leave one of the payers with nothing paid. Check the amount and who paid.',
  );
  return { ...receipt, printedTotalMinor: total, lines, adjustments, payments };
}

/** A converted receipt's amounts in its own currency: its lines' and then its adjustments', signed. */
export const originalsOf = ({ lines, adjustments }: Receipt): Minor[] => [
  ...lines.map(({ originalMinor = 0 }) => originalMinor),
  ...adjustments.map(({ kind, originalMinor = 0 }) => negatedIf(reduces(kind), originalMinor)),
];

/** A rate would round differently in the other currency, so it becomes the amount that it gave. */
function asOriginal(adjustment: Adjustment, effect: Minor): Adjustment {
  const { onlyLines, kind } = adjustment;
  // A rate on a negative subtotal acts against its kind, which a plain amount cannot.
  const flipped = effect !== 0 && effect < 0 !== reduces(kind);
  return {
    ...adjustment,
    inputType: 'amount',
    originalMinor: Math.abs(effect),
    ...(flipped && { kind: effect < 0 ? 'refund' : 'fee', label: adjustmentName(adjustment) }),
    ...(onlyLines && { onlyLines: { lineIds: onlyLines.lineIds } }),
  };
}

function keepOriginals(receipt: Receipt, foreign: Currency, people: readonly Person[]): Receipt {
  const breakdown = breakdownOf(receipt, people);
  const { lines, adjustments, differenceMinor, computedTotalMinor, problems } = breakdown;
  const code = foreign.currencyCode;
  ensure(differenceMinor === 0, `Make the lines add up to the printed ${code} total first.`);
  ensure(computedTotalMinor !== 0, `A total of 0 ${code} leaves nothing to convert.`);
  const custom = [...lines, ...adjustments].filter(
    ({ method, shares }) => method === 'custom' && shares.length > 0,
  );
  ensure(
    custom.every((split) => unallocated(split) === 0) &&
      problems.every(({ kind }) => kind !== 'payments'),
    `Make the custom shares and the payments add up in ${code} first.`,
  );
  const kept = mapEntries(receipt, (entry) =>
    typeof entry.amountMinor === 'number' ? { ...entry, originalMinor: entry.amountMinor } : entry,
  );
  return {
    ...kept,
    foreign: { ...foreign, totalMinor: computedTotalMinor },
    adjustments: kept.adjustments.map((one, at) => asOriginal(one, adjustments[at]!.amountMinor)),
  };
}

export const checkCharged = (chargedMinor: Minor): void =>
  ensure(chargedMinor > 0, 'The amount charged must be more than 0.');

/** Rescales a foreign receipt by the proportional split, to sum exactly to what was charged. */
export const convertReceipt =
  (chargedMinor: Minor): ReceiptEdit =>
  (receipt, { people }) => {
    ensure(receipt.foreign, 'Choose the receipt’s own currency first.');
    checkCharged(chargedMinor);
    // A new `foreign` is how `editReceipt` tells a conversion from amounts being typed over.
    const original = isConverted(receipt)
      ? { ...receipt, foreign: { ...receipt.foreign } }
      : keepOriginals(receipt, receipt.foreign, people);
    const total = negatedIf(isReturnSlip(receipt), chargedMinor);
    const amounts = allocate(total, originalsOf(original)).map(({ amountMinor }) => amountMinor);
    return withAmounts(original, amounts, people);
  };

/** Back to the receipt's own currency, where its amounts can be corrected. */
export const undoConversion: ReceiptEdit = (receipt, { people }) => {
  if (receipt.foreign?.totalMinor === undefined) return receipt;
  const { totalMinor, ...foreign } = receipt.foreign;
  const restored = { ...withAmounts(receipt, originalsOf(receipt), people), foreign };
  return mapEntries(restored, (entry) => {
    const { originalMinor, ...rest } = entry;
    return rest as typeof entry;
  });
};

function mapAmounts(receipt: Receipt, change: (amount: Minor) => Minor): Receipt {
  const { printedTotalMinor, adjustments, ...rest } = mapEntries(receipt, (entry) =>
    entry.amountMinor ? { ...entry, amountMinor: change(entry.amountMinor) } : entry,
  );
  return {
    ...rest,
    printedTotalMinor: printedTotalMinor && change(printedTotalMinor),
    adjustments: adjustments.map((one) =>
      one.inputType === 'amount' ? { ...one, value: change(one.value) } : one,
    ),
  };
}

/** Says which currency the receipt is printed in. Its figures stay as they read: 1,500.00 is 1,500. */
export const setReceiptCurrency =
  (currencyCode: string): ReceiptEdit =>
  (current, ledger, context) => {
    if (currencyCode === (current.foreign ?? ledger.settlement).currencyCode) return current;
    const { foreign = ledger.settlement, ...receipt } = undoConversion(current, ledger, context);
    const isHome = currencyCode === ledger.settlement.currencyCode;
    const currency = isHome ? ledger.settlement : currencyOf(currencyCode);
    const shift = currency.minorExponent - foreign.minorExponent;
    const factor = 10 ** Math.abs(shift);
    const restated = mapAmounts(receipt, (amount) => {
      ensure(
        shift >= 0 || amount % factor === 0,
        `Some amounts here have more decimals than ${currencyCode} has. Correct them first.`,
      );
      return shift >= 0 ? amount * factor : amount / factor;
    });
    return isHome ? restated : { ...restated, foreign: currency };
  };
