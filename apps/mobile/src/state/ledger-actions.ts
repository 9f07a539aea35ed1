import {
  applyEdit,
  editReceipt,
  ensure,
  newLedger,
  removeReceipt,
  revertReceipt,
  type Edit,
  type Ledger,
  type ReceiptEdit,
  type SettlementDetails,
} from '@tallyslip/core';
import { editContext, withSources, type ScreenState, type Session } from './session';

const UNDO_STEPS = 100;
const NOTHING_OPEN = { ledger: null, undoable: [] };

export interface ReceiptAddress {
  settlementId: string;
  receiptId: string;
}

async function findLedger({ store, repository }: Session, settlementId: string) {
  const { ledger } = store.getState();
  return ledger?.settlement.id === settlementId ? ledger : repository.loadLedger(settlementId);
}

export async function storedLedger(session: Session, settlementId: string): Promise<Ledger> {
  const ledger = await findLedger(session, settlementId);
  ensure(ledger, 'This settlement was deleted.');
  return ledger;
}

/** Gives whether there is such a settlement. */
export const openSettlement = (session: Session, settlementId: string) =>
  session.inTurn(async () => {
    const ledger = await findLedger(session, settlementId);
    session.store.setState({ ledger, undoable: [] });
    return ledger !== null;
  });

/**
 * Rule, then repository, then store: the screen only ever shows what is saved. The caller holds
 * the turn. An edit that does not say what stays undoable ends the undo history.
 */
export async function commit(
  session: Session,
  settlementId: string,
  edit: Edit,
  undoable: (before: Ledger) => ScreenState['undoable'] = () => [],
): Promise<Ledger> {
  const before = await storedLedger(session, settlementId);
  const ledger = applyEdit(before, edit, editContext(session));
  if (ledger === before) return ledger;
  await session.repository.updateLedger(before, ledger);
  if (session.store.getState().ledger === before) {
    session.store.setState({ ledger, undoable: undoable(before) });
  }
  return ledger;
}

export const changeLedger = (session: Session, settlementId: string, edit: Edit) =>
  session.inTurn(() => commit(session, settlementId, edit));

/** Changes in a row with the same `undoGroup`, such as keystrokes in one field, undo as one. */
export function changeReceipt(
  session: Session,
  address: ReceiptAddress,
  change: ReceiptEdit,
  undoGroup?: string,
) {
  const { settlementId, receiptId } = address;
  const remember = ({ receipts }: Ledger) => {
    const steps = session.store
      .getState()
      .undoable.filter(({ receipt }) => receipt.id === receiptId);
    const receipt = receipts.find(({ id }) => id === receiptId);
    const continues = undoGroup !== undefined && steps[steps.length - 1]?.undoGroup === undoGroup;
    return !receipt || continues ? steps : [...steps, { receipt, undoGroup }].slice(-UNDO_STEPS);
  };
  return session.inTurn(() =>
    commit(session, settlementId, editReceipt(receiptId, change), remember),
  );
}

export const undoReceiptChange = (session: Session, settlementId: string) =>
  session.inTurn(async () => {
    const earlier = [...session.store.getState().undoable];
    const last = earlier.pop();
    if (last) await commit(session, settlementId, revertReceipt(last.receipt), () => earlier);
  });

/** Gives the new settlement's id. */
export const createSettlement = (session: Session, details: SettlementDetails) =>
  session.inTurn(async () => {
    const ledger = newLedger(details, editContext(session));
    await session.repository.addLedgers([ledger]);
    return ledger.settlement.id;
  });

export const deleteReceipt = (session: Session, { settlementId, receiptId }: ReceiptAddress) =>
  session.inTurn(() => {
    session.store.getState().readings[receiptId]?.cancel();
    return withSources(session, () => commit(session, settlementId, removeReceipt(receiptId)));
  });

function cancelReadings({ store }: Session, settlementId?: string) {
  for (const reading of Object.values(store.getState().readings)) {
    if (!settlementId || reading?.settlementId === settlementId) reading?.cancel();
  }
}

export const deleteSettlement = (session: Session, settlementId: string) =>
  session.inTurn(() => {
    const { repository, store } = session;
    cancelReadings(session, settlementId);
    return withSources(session, async () => {
      await repository.deleteSettlement(settlementId);
      if (store.getState().ledger?.settlement.id === settlementId) store.setState(NOTHING_OPEN);
    });
  });

export const deleteAllData = (session: Session) =>
  session.inTurn(async () => {
    const { files, settings } = session.services;
    cancelReadings(session);
    // Copies go first: if this is cut short, the data is still there to be deleted again.
    await files.clearCache();
    await settings.clear();
    await withSources(session, async () => {
      await session.repository.deleteAll();
      session.store.setState(NOTHING_OPEN);
    });
  });
