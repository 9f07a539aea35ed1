import { sweepCache } from '@/storage/outbox';
import { reconcileSources } from '@/storage/source-files';
import type { ReceiptAddress } from './ledger-actions';
import type { Session } from './session';
import { recoverPendingSource } from './source-actions';

/** Clears up after a kill. Gives the receipt whose photo was recovered from the camera, if any. */
export async function resumeAfterStart(session: Session): Promise<ReceiptAddress | null> {
  const { services, repository } = session;
  await session.inTurn(() => reconcileSources(services.files, repository));
  // The recovered photo lies in the cache, so the sweep comes after it.
  return recoverPendingSource(session).finally(() => session.inTurn(() => sweepCache(services)));
}
