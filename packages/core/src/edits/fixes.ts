import { breakdownOf, type Breakdown } from '../calc/breakdown';
import type { FormatAmount } from '../calc/problems';
import { attempt } from '../errors';
import { needsCheck } from '../model/facts';
import { lineName } from '../model/labels';
import type { AdjustmentKind, Ledger, Minor, Receipt } from '../model/types';
import { removeAdjustment, saveAdjustment } from './adjustments';
import { derive } from './derive';
import { removeLine, saveLine } from './lines';
import { setPrintedTotal, type ReceiptEdit } from './receipts';

/** A likely cause of a difference, with the edit that the organizer may choose to make. */
export interface Fix {
  cause: string;
  action: string;
  edit: ReceiptEdit;
}

const addCharge =
  (kind: AdjustmentKind, value: Minor, label?: string): ReceiptEdit =>
  (receipt, ledger, context) =>
    saveAdjustment({
      id: context.newId(),
      kind,
      inputType: 'amount',
      value,
      allocation: 'proportional',
      ...(label && { label }),
    })(receipt, ledger, context);

const addLine =
  (description: string, amountMinor: Minor): ReceiptEdit =>
  (receipt, ledger, context) =>
    saveLine({
      id: context.newId(),
      description,
      quantity: 1,
      amountMinor,
      splitMode: 'equal',
      shares: [],
    })(receipt, ledger, context);

/** Cash is rounded to five minor units at most, in the places that round it. */
const CASH_ROUNDING = 4;

/** Most telling first. Each entry is false where it does not apply. */
function guesses(receipt: Receipt, breakdown: Breakdown, short: Minor, format: FormatAmount) {
  const { adjustments, computedTotalMinor: computed } = breakdown;
  const surplus = adjustments.filter(({ amountMinor }) => amountMinor === -short);
  const [included] = surplus;
  const extra = receipt.lines.filter(({ amountMinor }) => amountMinor === -short).pop();
  const repeated = receipt.lines.find(({ amountMinor }) => amountMinor === short);
  const flipped = receipt.lines.find(({ amountMinor: one }) => one > 0 && 2 * one === -short);
  const size = Math.abs(short);
  const isEmpty = receipt.lines.length === 0;
  // A tip without a printed name was added by the organizer, and so may be a guess.
  const hasOwnTip = receipt.adjustments.some(({ kind, label }) => kind === 'tip' && !label);
  // While a line may be misread, a tip would only bury the mistake.
  const mayBeTip = size > CASH_ROUNDING && 2 * size <= computed && !receipt.lines.some(needsCheck);
  return [
    isEmpty && {
      cause: 'Sharing the whole bill?',
      action: `Add one line of ${format(short)}`,
      edit: addLine(receipt.merchant || 'Whole bill', short),
    },
    surplus.some(({ kind }) => kind === 'tip') && {
      cause: 'Tip added after printing',
      action: `Make the total ${format(computed)}`,
      edit: setPrintedTotal(computed),
    },
    included &&
      included.kind !== 'tip' && {
        cause: `That equals “${included.name}”, which may be in the prices already`,
        action: `Remove the ${included.kind}`,
        edit: removeAdjustment(included.id),
      },
    extra && {
      cause: `That equals “${lineName(extra)}”`,
      action: 'Remove that line',
      edit: removeLine(extra.id),
    },
    repeated && {
      cause: `That equals “${lineName(repeated)}”`,
      action: 'Add it once more',
      edit: addLine(repeated.description, short),
    },
    flipped &&
      flipped.splitMode !== 'customAmount' && {
        cause: `That is twice “${lineName(flipped)}”`,
        action: 'Make it a refund line',
        edit: saveLine({ ...flipped, amountMinor: -flipped.amountMinor }),
      },
    size <= CASH_ROUNDING && {
      cause: 'The total may be rounded',
      action: `Add ${format(short)} as rounding`,
      edit: addCharge(short > 0 ? 'fee' : 'discount', size, 'Rounding'),
    },
    mayBeTip &&
      hasOwnTip &&
      surplus.length === 0 && {
        cause: 'Has the tip changed?',
        action: `Make the total ${format(computed)}`,
        edit: setPrintedTotal(computed),
      },
    mayBeTip &&
      !hasOwnTip &&
      short > 0 && {
        cause: 'A missing line, or a tip?',
        action: `Add ${format(short)} as tip`,
        edit: addCharge('tip', short),
      },
  ];
}

/** The one-tap ways to make a receipt add up. Each was tried on a copy, and does. */
export function suggestFixes(receipt: Receipt, ledger: Ledger, format: FormatAmount): Fix[] {
  const breakdown = breakdownOf(receipt, ledger.people);
  const { differenceMinor, computedTotalMinor } = breakdown;
  if (differenceMinor === 0) return [];
  const takeComputed = {
    cause: differenceMinor === null ? 'No total entered yet' : 'Are the lines right?',
    action: `Use ${format(computedTotalMinor)} as the total`,
    edit: setPrintedTotal(computedTotalMinor),
  };
  if (differenceMinor === null) return receipt.lines.length > 0 ? [takeComputed] : [];

  const reconciles = ({ edit }: Fix) =>
    attempt(() => {
      const fixed = edit(receipt, ledger, { now: '', newId: () => 'trial' });
      return breakdownOf(derive(fixed, ledger.people), ledger.people).differenceMinor;
    }).value === 0;
  const fixes = guesses(receipt, breakdown, differenceMinor, format)
    .flatMap((guess) => (guess && reconciles(guess) ? [guess] : []))
    .slice(0, 2);
  return fixes.length === 0 && receipt.sourceKind === 'manual' ? [takeComputed] : fixes;
}
