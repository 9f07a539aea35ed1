import { breakdownOf } from '../calc/breakdown';
import { settle } from '../calc/settle';
import { attempt, ensure } from '../errors';
import { receiptNumber } from '../model/labels';
import { LIMITS } from '../model/limits';
import { validName, validTitle } from '../model/text';
import type { Ledger, Snapshot } from '../model/types';
import { sumOf } from '../money/sum';
import { checkReceipt } from './check-receipt';
import { finalizeBlockers } from './finalize';

export function checkCounts({ people, receipts }: Ledger): void {
  ensure(people.length <= LIMITS.people, `A settlement can have ${LIMITS.people} people at most.`);
  ensure(
    receipts.length <= LIMITS.receipts,
    `A settlement can have ${LIMITS.receipts} receipts at most.`,
  );
}

export function checkMagnitude({ people, receipts }: Ledger): void {
  ensure(
    sumOf(receipts, (one) => breakdownOf(one, people).magnitudeMinor) <= LIMITS.settlementMinor,
    'The amounts in this settlement would be too large together. Start another for the rest.',
  );
}

const figuresOf = ({ balances, transfers }: Snapshot) =>
  JSON.stringify([
    balances.map((b) => [b.personId, b.paidMinor, b.owedMinor, b.netMinor].join()).sort(),
    transfers.map((t) => [t.fromId, t.toId, t.amountMinor]),
  ]);

/** The figures of a finalized settlement, computed afresh. Refuses if they differ from the stored ones. */
export function verifiedSnapshot(ledger: Ledger): Snapshot {
  ensure(
    ledger.settlement.status === 'finalized' && ledger.snapshot,
    'This settlement is a draft. Finalize it first.',
  );
  const snapshot = settle(ledger);
  ensure(
    figuresOf(snapshot) === figuresOf(ledger.snapshot),
    'The receipts do not give the balances that were stored on finalizing.',
  );
  return snapshot;
}

/** Every rule at once, for a ledger that comes from outside the app. */
export function checkLedger(ledger: Ledger): void {
  const { settlement, people, receipts, snapshot } = ledger;
  checkCounts(ledger);
  validTitle(settlement.title);
  people.forEach(({ name }, index) => validName(name, people.slice(0, index)));
  receipts.forEach((receipt, index) => {
    const { error } = attempt(() => checkReceipt(receipt, people));
    ensure(error === undefined, `Receipt ${receiptNumber(index)}: ${error}`);
  });
  checkMagnitude(ledger);

  if (settlement.status === 'draft') {
    ensure(!snapshot && !settlement.finalizedAt, 'A draft has no snapshot or time of finalizing.');
    return;
  }
  ensure(snapshot && settlement.finalizedAt, 'A finalized settlement needs its snapshot and time.');
  const [blocker] = finalizeBlockers(ledger);
  ensure(!blocker, `It is marked finalized, but could not be: ${blocker?.message}.`);
  verifiedSnapshot(ledger);
}
