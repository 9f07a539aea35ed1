import { breakdownOf } from '../calc/breakdown';
import { byRank, ranksOf, reduces, unallocated } from '../calc/split';
import { ensure } from '../errors';
import { adjustmentName } from '../model/labels';
import type { Adjustment, Currency, Ledger, Minor, Person, Receipt } from '../model/types';
import { allocate } from '../money/allocate';
import { currencyOf } from '../money/currencies';
import { negatedIf, sumOf } from '../money/sum';
import type { ReceiptEdit } from './receipts';

export const isConverted = ({ foreign }: Receipt): boolean => foreign?.totalMinor !== undefined;

/** The currency that a receipt's amounts are in at present. */
export const workingCurrency = (receipt: Receipt, { settlement }: Ledger): Currency =>
  receipt.foreign && !isConverted(receipt) ? receipt.foreign : settlement;

/** Set amounts keep their proportions when what they divide changes size. */
function rescaled<T extends { personId: string; amountMinor?: Minor | null }>(
  entries: readonly T[],
  whole: Minor,
  people: readonly Person[],
): readonly T[] {
  const ordered = byRank(entries, ranksOf(people));
  const weights = ordered.map(({ amountMinor }) => Math.abs(amountMinor ?? 0));
  if (sumOf(weights, (weight) => weight) === 0) return entries;
  return allocate(whole, weights).map(({ amountMinor }, at) => ({ ...ordered[at]!, amountMinor }));
}

/** The receipt with new amounts: its lines' and then its adjustments', signed. */
function withAmounts(receipt: Receipt, amounts: Minor[], people: readonly Person[]): Receipt {
  const total = sumOf(amounts, (amount) => amount);
  const lines = receipt.lines.map((line, at) => {
    const amountMinor = amounts[at]!;
    return { ...line, amountMinor, shares: rescaled(line.shares, amountMinor, people) };
  });
  const adjustments = receipt.adjustments.map(({ customShares, ...adjustment }, at) => {
    const value = Math.abs(amounts[lines.length + at]!);
    const shares = customShares && { customShares: rescaled(customShares, value, people) };
    return { ...adjustment, value, ...shares };
  });
  const payments = rescaled(receipt.payments, Math.abs(total), people).filter(
    ({ amountMinor }) => amountMinor !== 0,
  );
  return { ...receipt, printedTotalMinor: total, lines, adjustments, payments };
}

const originalsOf = ({ lines, adjustments }: Receipt): Minor[] => [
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
  return {
    ...receipt,
    foreign: { ...foreign, totalMinor: computedTotalMinor },
    lines: receipt.lines.map((line) => ({ ...line, originalMinor: line.amountMinor })),
    adjustments: receipt.adjustments.map((one, at) =>
      asOriginal(one, adjustments[at]!.amountMinor),
    ),
  };
}

/** Rescales a foreign receipt by the proportional split, to sum exactly to what was charged. */
export const convertReceipt =
  (chargedMinor: Minor): ReceiptEdit =>
  (receipt, { people }) => {
    ensure(receipt.foreign, 'Choose the receipt’s own currency first.');
    ensure(chargedMinor > 0, 'The amount charged must be more than 0.');
    const original = isConverted(receipt)
      ? { ...receipt, foreign: { ...receipt.foreign } }
      : keepOriginals(receipt, receipt.foreign, people);
    const total = negatedIf((receipt.printedTotalMinor ?? 0) < 0, chargedMinor);
    const amounts = allocate(total, originalsOf(original)).map(({ amountMinor }) => amountMinor);
    return withAmounts(original, amounts, people);
  };

/** Back to the receipt's own currency, where its amounts can be corrected. */
export const undoConversion: ReceiptEdit = (receipt, { people }) => {
  if (receipt.foreign?.totalMinor === undefined) return receipt;
  const { totalMinor, ...foreign } = receipt.foreign;
  const { lines, adjustments, ...rest } = withAmounts(receipt, originalsOf(receipt), people);
  return {
    ...rest,
    foreign,
    lines: lines.map(({ originalMinor, ...line }) => line),
    adjustments: adjustments.map(({ originalMinor, ...adjustment }) => adjustment),
  };
};

function mapAmounts(receipt: Receipt, change: (amount: Minor) => Minor): Receipt {
  const changed = <T extends { amountMinor?: Minor | null }>(entry: T): T =>
    typeof entry.amountMinor === 'number'
      ? { ...entry, amountMinor: change(entry.amountMinor) }
      : entry;
  const { printedTotalMinor } = receipt;
  return {
    ...receipt,
    printedTotalMinor: printedTotalMinor === null ? null : change(printedTotalMinor),
    payments: receipt.payments.map(changed),
    lines: receipt.lines.map((line) => changed({ ...line, shares: line.shares.map(changed) })),
    adjustments: receipt.adjustments.map((adjustment) => ({
      ...adjustment,
      ...(adjustment.inputType === 'amount' && { value: change(adjustment.value) }),
      ...(adjustment.customShares && { customShares: adjustment.customShares.map(changed) }),
    })),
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
