import * as core from '@tallyslip/core';
import type { Adjustment, Edit, Ledger, Line, Minor, Person, ReceiptEdit } from '@tallyslip/core';
import { idsFrom, NOW } from './ledgers';
import {
  ledgerRecipe,
  type AdjustmentRecipe,
  type LedgerRecipe,
  type LineRecipe,
  type ReceiptRecipe,
} from './recipes';
import { sourceOf } from './sources';

const AS_READ = {
  ocrConfidence: 0.4375,
  doubtful: true,
  page: 1,
  corners: [
    { x: 0.1, y: 0.2 },
    { x: 0.9, y: 0.21 },
    { x: 0.9, y: 0.25 },
    { x: 0.1, y: 0.24 },
  ],
} as const;

function sharesOf(whole: Minor, claims: LineRecipe['claims'], people: readonly Person[]) {
  const weights = new Map(
    claims.map(({ who, weight }) => [people[who % people.length]!.id, weight]),
  );
  const portions = core.allocate(whole, [...weights.values()]);
  return {
    equal: [...weights.keys()].map((personId) => ({ personId })),
    customWeight: [...weights].map(([personId, weight]) => ({ personId, weight })),
    customAmount: [...weights.keys()].map((personId, at) => ({
      personId,
      amountMinor: portions[at]!.amountMinor,
    })),
  };
}

function linesFrom(receipt: ReceiptRecipe, people: readonly Person[], newId: () => string): Line[] {
  const lines = receipt.lines.flatMap((recipe) => {
    const { description, quantity, splitMode } = recipe;
    const amountMinor = core.negatedIf(recipe.isRefund !== receipt.isReturn, recipe.size);
    const split =
      receipt.leftOut === 'people'
        ? { splitMode: 'equal' as const, shares: [] }
        : { splitMode, shares: sharesOf(amountMinor, recipe.claims, people)[splitMode] };
    const item = { id: newId(), description, quantity, amountMinor, ...split };
    const coupon = {
      ...item,
      id: newId(),
      description: 'Coupon',
      amountMinor: 0 - Math.trunc(amountMinor / 4),
      followsLineId: item.id,
    };
    return [{ ...item, ...(recipe.wasRead && AS_READ) }, ...(recipe.hasCoupon ? [coupon] : [])];
  });
  return lines.map((line, sortOrder) => ({ ...line, sortOrder }));
}

const addAdjustment =
  ({ label, allocation, claims, ...entered }: AdjustmentRecipe): ReceiptEdit =>
  (receipt, ledger, context) => {
    const plain: Adjustment = {
      id: context.newId(),
      ...entered,
      ...(label && { label }),
      allocation: allocation === 'onlyLines' ? 'equal' : allocation,
    };
    const { subtotalMinor } = core.breakdownOf(receipt, ledger.people);
    const size = Math.abs(core.adjustmentEffect(plain, subtotalMinor));
    const lineIds = receipt.lines
      .filter(({ amountMinor }) => amountMinor > 0)
      .slice(0, claims.length)
      .map(({ id }) => id);
    const rate = plain.inputType === 'percent' && { basisPoints: plain.value };
    return core.saveAdjustment({
      ...plain,
      ...(allocation === 'custom' && {
        customShares: sharesOf(size, claims, ledger.people).customAmount,
      }),
      ...(allocation === 'onlyLines' && lineIds.length > 0 && { onlyLines: { lineIds, ...rate } }),
    })(receipt, ledger, context);
  };

/** Does what the app asks for when refunds nearly cancel the lines. */
const steady: ReceiptEdit = (receipt, { people }) => {
  const { problems } = core.breakdownOf(receipt, people);
  const unstable = problems.flatMap((one) => (one.kind === 'unstable' ? one.split.id : []));
  const adjustments = receipt.adjustments.map((one): Adjustment =>
    unstable.includes(one.id) ? { ...one, allocation: 'equal' } : one,
  );
  return { ...receipt, adjustments };
};

const takeComputedTotal: ReceiptEdit = (receipt, { people }) => ({
  ...receipt,
  printedTotalMinor: core.breakdownOf(receipt, people).computedTotalMinor,
});

const pay =
  (payers: ReceiptRecipe['payers']): ReceiptEdit =>
  (receipt, ledger, context) => {
    const shares = sharesOf(Math.abs(receipt.printedTotalMinor ?? 0), payers, ledger.people);
    const payments = shares.customAmount.filter(({ amountMinor }) => amountMinor > 0);
    return core.setPayments(payments)(receipt, ledger, context);
  };

const unlessRefused =
  (edit: Edit): Edit =>
  (ledger, context) =>
    core.attempt(() => edit(ledger, context)).value ?? ledger;

const enterReceipt =
  (recipe: ReceiptRecipe): Edit =>
  (ledger, context) => {
    const { merchant, sourceMime, foreign, repaidAfter, leftOut } = recipe;
    const id = context.newId();
    const steps = (...changes: (ReceiptEdit | false)[]) =>
      core.inSequence(...changes.flatMap((change) => (change ? core.editReceipt(id, change) : [])));
    const source = sourceMime && { ...sourceOf(id, sourceMime), ocrText: `${merchant}\nVISA 4242` };
    const lines = linesFrom(recipe, ledger.people, context.newId);
    const personAt = (place: number) => ledger.people[place % ledger.people.length]!.id;
    const review = [steady, !leftOut && core.markReviewed];

    const edits = [
      core.addReceipt({ id, merchant, date: leftOut === 'date' ? null : recipe.date, ...source }),
      steps(
        (receipt) => ({ ...receipt, lines }),
        ...recipe.adjustments.map(addAdjustment),
        leftOut !== 'total' && takeComputedTotal,
        leftOut !== 'payer' && pay(recipe.payers),
      ),
      foreign &&
        unlessRefused(
          steps(
            core.setReceiptCurrency(foreign.currencyCode),
            leftOut !== 'conversion' && core.convertReceipt(foreign.chargedMinor),
            ...review,
          ),
        ),
      steps(...review),
      repaidAfter &&
        core.recordRepayment({
          fromId: personAt(repaidAfter.from),
          toId: personAt(repaidAfter.from + 1),
          amountMinor: repaidAfter.amountMinor,
        }),
    ];
    return core.inSequence(...edits.flatMap((edit) => edit ?? []))(ledger, context);
  };

function ledgerFrom(recipe: LedgerRecipe, ...last: Edit[]): Ledger {
  const context = { now: NOW, newId: idsFrom(recipe.id) };
  const edits = [
    ...recipe.names.map(core.addPerson),
    ...recipe.receipts.map(enterReceipt),
    ...last,
  ];
  return core.applyEdit(core.newLedger(recipe, context), core.inSequence(...edits), context);
}

/**
 * Valid drafts, built by the app's own edits, with about half of their receipts unfinished.
 * No two share an id, and `storeLedgers` can write their sources.
 */
export const draftLedgers = ledgerRecipe.map((recipe) => ledgerFrom(recipe));

export const finalizedLedgers = ledgerRecipe.map((recipe) => {
  const receipts = recipe.receipts.map((receipt) => ({ ...receipt, leftOut: undefined }));
  return ledgerFrom({ ...recipe, receipts }, core.finalize);
});
