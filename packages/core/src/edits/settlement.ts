import { settle } from '../calc/settle';
import { ensure } from '../errors';
import { validTitle } from '../model/text';
import type { Ledger, Transfer } from '../model/types';
import { currencyOf } from '../money/currencies';
import { finalizeBlockers } from '../rules/finalize';
import { inSequence, type Edit, type EditContext } from './apply';
import { recordRepayment } from './repayments';

export interface SettlementDetails {
  title: string;
  currencyCode: string;
}

export function newLedger(details: SettlementDetails, { now, newId }: EditContext): Ledger {
  return {
    settlement: {
      id: newId(),
      title: validTitle(details.title),
      ...currencyOf(details.currencyCode),
      status: 'draft',
      createdAt: now,
      updatedAt: now,
    },
    people: [],
    receipts: [],
  };
}

export const changeDetails =
  ({ title, currencyCode }: SettlementDetails): Edit =>
  (ledger) => {
    const settlement = { ...ledger.settlement, title: validTitle(title) };
    if (currencyCode === settlement.currencyCode) return { ...ledger, settlement };
    ensure(ledger.receipts.length === 0, 'The currency cannot change once there is a receipt.');
    return { ...ledger, settlement: { ...settlement, ...currencyOf(currencyCode) } };
  };

export const finalize: Edit = (ledger, { now }) => {
  if (ledger.settlement.status === 'finalized') return ledger;
  const blockers = finalizeBlockers(ledger).map(({ message }) => message);
  ensure(blockers.length === 0, `Not ready to finalize. ${blockers.join('. ')}.`);
  return {
    ...ledger,
    settlement: { ...ledger.settlement, status: 'finalized', finalizedAt: now },
    snapshot: settle(ledger),
  };
};

/** Transfers that were already made become repayments, since a correction can reroute the plan. */
export const reopen =
  (alreadyPaid: readonly Transfer[] = []): Edit =>
  (ledger, context) => {
    if (ledger.settlement.status === 'draft') return ledger;
    const { snapshot, ...rest } = ledger;
    const { finalizedAt, ...settlement } = ledger.settlement;
    const draft: Ledger = { ...rest, settlement: { ...settlement, status: 'draft' } };
    return inSequence(...alreadyPaid.map(recordRepayment))(draft, context);
  };
