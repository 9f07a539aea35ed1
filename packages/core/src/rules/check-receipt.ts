import { breakdownOf } from '../calc/breakdown';
import { adjustmentEffect, reduces } from '../calc/split';
import { ensure } from '../errors';
import { isDay } from '../model/dates';
import { basisPointsOf } from '../model/facts';
import { LIMITS } from '../model/limits';
import { limitedText, validDescription, validMerchant } from '../model/text';
import type { Adjustment, Line, Minor, Person, Receipt } from '../model/types';
import { validQuantity, validWeight } from '../money/parse';
import { negatedIf, sumOf } from '../money/sum';

type Ids = ReadonlySet<string>;

function checkAmount(amount: Minor | undefined): asserts amount is Minor {
  ensure(Number.isInteger(amount), 'An amount must be a whole number of minor units.');
  ensure(
    Math.abs(amount ?? 0) <= LIMITS.amountMinor,
    'That amount is too large. The limit is one trillion minor units.',
  );
}

function checkPeople(entries: readonly { personId: string }[], known: Ids) {
  const ids = entries.map(({ personId }) => personId);
  ensure(
    ids.every((id) => known.has(id)),
    'A share or payment belongs to someone who is not in this settlement.',
  );
  ensure(new Set(ids).size === ids.length, 'A person is listed twice in one split or payment.');
}

function checkLine(line: Line, known: Ids) {
  validDescription(line.description);
  validQuantity(line.quantity);
  checkAmount(line.amountMinor);
  checkPeople(line.shares, known);
  for (const { weight, amountMinor } of line.shares) {
    if (line.splitMode === 'customWeight') validWeight(weight ?? NaN);
    else ensure(weight === undefined, 'Only a split by weights has weights.');
    if (line.splitMode === 'customAmount') {
      checkAmount(amountMinor);
      ensure(
        negatedIf(line.amountMinor < 0, amountMinor) >= 0,
        'A share must have the sign of its line.',
      );
    }
  }
}

function checkAdjustment(adjustment: Adjustment, subtotal: Minor, known: Ids) {
  const { label = '', value, customShares = [] } = adjustment;
  limitedText(label, 'A label', LIMITS.descriptionLength);
  checkPeople(customShares, known);
  const basisPoints = basisPointsOf(adjustment) ?? 0;
  for (const amount of [value, basisPoints, ...customShares.map((share) => share.amountMinor)]) {
    checkAmount(amount);
    ensure(amount >= 0, 'Enter an adjustment without a sign. Discounts and refunds subtract.');
  }
  ensure(basisPoints <= LIMITS.basisPoints, `A rate can be ${LIMITS.basisPoints / 100}% at most.`);
  checkAmount(adjustmentEffect(adjustment, subtotal));
}

function checkPayments({ payments, printedTotalMinor }: Receipt, known: Ids) {
  checkPeople(payments, known);
  for (const { amountMinor } of payments) {
    if (amountMinor === null && payments.length === 1 && !printedTotalMinor) continue;
    ensure(amountMinor !== null && amountMinor > 0, 'A payment must be more than 0.');
    checkAmount(amountMinor);
  }
}

function checkLinks({ lines, adjustments }: Receipt) {
  const byId = new Map(lines.map((line) => [line.id, line]));
  const isItem = (id: string) => byId.has(id) && byId.get(id)?.followsLineId === undefined;
  ensure(
    lines.every(({ followsLineId }) => followsLineId === undefined || isItem(followsLineId)),
    'A line follows an item that is not on its receipt.',
  );
  ensure(
    adjustments.every(({ onlyLines }) => onlyLines?.lineIds.every((id) => byId.has(id)) ?? true),
    'An adjustment applies to a line that is not on its receipt.',
  );
}

function checkConversion({ foreign, lines, adjustments }: Receipt) {
  if (foreign?.totalMinor === undefined) return;
  const original =
    sumOf(lines, ({ originalMinor }) => originalMinor ?? NaN) +
    sumOf(adjustments, ({ kind, originalMinor }) => negatedIf(reduces(kind), originalMinor ?? NaN));
  ensure(
    original === foreign.totalMinor,
    `The ${foreign.currencyCode} amounts do not sum to the ${foreign.currencyCode} total.`,
  );
}

export const checkRepaid = (amountMinor: Minor): void =>
  ensure(amountMinor > 0, 'A repayment must be more than 0.');

function checkRepayment({ repayment, lines, adjustments, payments }: Receipt) {
  if (!repayment) return;
  const [line] = lines;
  ensure(
    lines.length === 1 && line?.shares.length === 1 && payments.length === 1 && !adjustments.length,
    'A repayment has one payer and one line for one person.',
  );
  checkRepaid(line.amountMinor);
  ensure(line.shares[0]?.personId !== payments[0]?.personId, 'Choose two different people.');
}

/** The rules that every stored receipt keeps. Lines shared with `checked` are not checked again. */
export function checkReceipt(receipt: Receipt, people: readonly Person[], checked?: Receipt): void {
  const { lines, adjustments, date } = receipt;
  const { linesPerReceipt, adjustmentsPerReceipt } = LIMITS;
  ensure(lines.length <= linesPerReceipt, `A receipt can have ${linesPerReceipt} lines at most.`);
  ensure(
    adjustments.length <= adjustmentsPerReceipt,
    `A receipt can have ${adjustmentsPerReceipt} adjustments at most.`,
  );
  validMerchant(receipt.merchant);
  ensure(date === null || isDay(date), `“${date}” is not a calendar day.`);
  checkAmount(receipt.printedTotalMinor ?? 0);

  const known = new Set(people.map(({ id }) => id));
  const unchanged = new Set(checked?.lines);
  for (const line of lines) if (!unchanged.has(line)) checkLine(line, known);
  const subtotal = sumOf(lines, ({ amountMinor }) => amountMinor);
  for (const adjustment of adjustments) checkAdjustment(adjustment, subtotal, known);
  checkPayments(receipt, known);
  checkLinks(receipt);
  checkConversion(receipt);
  checkRepayment(receipt);
  ensure(
    receipt.reviewState === 'unreviewed' || breakdownOf(receipt, people).problems.length === 0,
    'A receipt can be marked reviewed only when it adds up, is assigned, paid and dated.',
  );
}
