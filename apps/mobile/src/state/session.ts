import type { EditContext, Ledger, Receipt } from '@tallyslip/core';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '@/platform/services';
import type { Repository } from '@/storage/repository';
import { reconcileSources } from '@/storage/source-files';

export interface ReadingUnderWay {
  settlementId: string;
  /** From 0 to 1. */
  progress: number;
  cancel(): void;
}

export interface ScreenState {
  /** The open settlement, as it is stored. */
  ledger: Ledger | null;
  /** Earlier versions of the receipt that was edited last, the oldest first. */
  undoable: readonly { receipt: Receipt; undoGroup: string | undefined }[];
  /** The sources being read, by receipt. */
  readings: Readonly<Record<string, ReadingUnderWay | undefined>>;
}

/** What every action works on: the services, the open repository and the screens' store. */
export interface Session {
  services: Services;
  repository: Repository;
  store: StoreApi<ScreenState>;
  /** Runs writes one at a time, so that each sees what the one before it left. */
  inTurn<T>(work: () => Promise<T>): Promise<T>;
}

export async function openSession(services: Services): Promise<Session> {
  return {
    services,
    repository: await services.openRepository(),
    store: createStore<ScreenState>(() => ({ ledger: null, undoable: [], readings: {} })),
    inTurn: pLimit(1),
  };
}

export const editContext = ({ services }: Session): EditContext => ({
  now: services.now().toISOString(),
  newId: services.newId,
});

/** For work that stages or drops sources: however it ends, the folder then matches the database. */
export async function withSources<T>(session: Session, work: () => Promise<T>): Promise<T> {
  const reconcile = () => reconcileSources(session.services.files, session.repository);
  try {
    return await work();
  } finally {
    // The write may have landed, so a passing failure here must not report it as lost.
    await reconcile().catch(reconcile);
  }
}
