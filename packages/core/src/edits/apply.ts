import { ensure } from '../errors';
import type { Ledger } from '../model/types';
import { checkCounts, checkMagnitude } from '../rules/check-ledger';

/** What an edit may take from outside, so that it stays a pure function. */
export interface EditContext {
  now: string;
  newId: () => string;
}

/** Every change to a settlement has this one shape. It refuses by throwing a `UserError`. */
export type Edit = (ledger: Ledger, context: EditContext) => Ledger;

/** The one gate that every edit passes, whichever screen it came from. */
export function applyEdit(ledger: Ledger, edit: Edit, context: EditContext): Ledger {
  const edited = edit(ledger, context);
  if (edited === ledger) return ledger;
  ensure(
    ledger.settlement.status === 'draft' || edited.settlement.status === 'draft',
    'This settlement is finalized. Reopen it to make changes.',
  );
  checkCounts(edited);
  checkMagnitude(edited);
  return { ...edited, settlement: { ...edited.settlement, updatedAt: context.now } };
}

export const inSequence =
  (...edits: Edit[]): Edit =>
  (ledger, context) =>
    edits.reduce((current, edit) => edit(current, context), ledger);
