import { addReceipt, attachSource, dayOf, editReceipt } from '@tallyslip/core';
import type { PickedSourceKind } from '@/platform/services';
import { stageSource } from '@/storage/source-files';
import { changeLedger, commit, type ReceiptAddress } from './ledger-actions';
import { withSources, type Session } from './session';

const PENDING_PICK = 'pendingPick';

export interface SourceRequest {
  settlementId: string;
  sourceKind: PickedSourceKind;
  /** The receipt to attach the source to. Without it, a new receipt is made. */
  attachTo?: string | undefined;
}

export async function addManualReceipt(session: Session, settlementId: string) {
  const { newId, now } = session.services;
  const receiptId = newId();
  await changeLedger(session, settlementId, addReceipt({ id: receiptId, date: dayOf(now()) }));
  return { settlementId, receiptId };
}

/** Stores a picked file as a receipt's source, and deletes the picker's copy. */
export function addSource(session: Session, request: SourceRequest, pickedUri: string) {
  const { services } = session;
  const { settlementId, sourceKind, attachTo } = request;
  const receiptId = attachTo ?? services.newId();

  const store = async (): Promise<ReceiptAddress> => {
    const staged = await stageSource(services, pickedUri, receiptId).finally(() =>
      services.files.remove(pickedUri),
    );
    const source = { ...staged, sourceKind };
    const edit = attachTo
      ? editReceipt(receiptId, attachSource(source))
      : addReceipt({ id: receiptId, ...source });
    await commit(session, settlementId, edit);
    return { settlementId, receiptId };
  };
  return session.inTurn(() => withSources(session, store));
}

/** Notes what the pick is for, since Android may kill the app while the camera is open. */
export async function pickSource({ services }: Session, request: SourceRequest) {
  await services.settings.setItem(PENDING_PICK, JSON.stringify(request));
  return services.picker.pick(request.sourceKind);
}

/** Stores the photo whose picker outlived the app, if there is one. */
export async function recoverPendingSource(session: Session): Promise<ReceiptAddress | null> {
  const { picker, settings } = session.services;
  const picked = await picker.recoverPending();
  const request = picked && (await settings.getItem(PENDING_PICK));
  return picked && request ? addSource(session, JSON.parse(request), picked.uri) : null;
}
