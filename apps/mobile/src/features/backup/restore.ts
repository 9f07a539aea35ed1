import { sourcePathFor, sumOf, type Ledger, type Receipt } from '@tallyslip/core';
import type { FileStore } from '@/platform/services';
import type { Watch } from '@/state/long-work';
import { withSources, type Session } from '@/state/session';
import { stagedUri } from '@/storage/source-files';
import { ensureRoom } from './ensure-room';
import { openBackup, type Backup } from './open-backup';
import { paced, type Pace } from './pace';
import { place, type Placement } from './placement';

/** The titles that met each outcome, and how many of the new receipts came without their source. */
export type Restored = Record<Placement['outcome'], string[]> & { withoutSource: number };

const sourceOf = ({ sources }: Backup, { sourcePath = '' }: Receipt) => sources.get(sourcePath);

async function stage(files: FileStore, backup: Backup, ledger: Ledger): Promise<Ledger> {
  const receipts: Receipt[] = [];
  for (const receipt of ledger.receipts) {
    const source = sourceOf(backup, receipt);
    if (source && receipt.sourceMime) {
      const sourcePath = sourcePathFor(receipt.id, receipt.sourceMime);
      await files.write(stagedUri(files, sourcePath), await source.read());
      receipts.push({ ...receipt, sourcePath });
    } else {
      receipts.push(receipt);
    }
  }
  return { ...ledger, receipts };
}

async function addFrom(session: Session, uri: string, pace: Pace): Promise<Restored> {
  const { services, repository } = session;
  const backup = await openBackup(services, uri, pace);
  const placements = await place(session, backup.ledgers, pace);
  const those = (wanted: Placement['outcome']) =>
    placements.flatMap(({ outcome, ledger }) => (outcome === wanted ? ledger : []));
  const [added, copied, skipped] = [those('added'), those('copied'), those('skipped')];
  const receiptsOf = (ledgers: Ledger[]) => ledgers.flatMap(({ receipts }) => receipts);
  const titlesOf = (ledgers: Ledger[]) => ledgers.map(({ settlement }) => settlement.title);

  const arriving = receiptsOf([...added, ...copied]);
  await ensureRoom(
    services.files,
    sumOf(arriving, (one) => sourceOf(backup, one)?.size ?? 0),
  );
  // Read though not needed, so that trying a backup out proves the whole of it.
  for (const receipt of receiptsOf(skipped)) await sourceOf(backup, receipt)?.read();
  const staged: Ledger[] = [];
  for (const ledger of [...added, ...copied])
    staged.push(await stage(services.files, backup, ledger));
  await repository.addLedgers(staged);

  return {
    added: titlesOf(added),
    copied: titlesOf(copied),
    skipped: titlesOf(skipped),
    withoutSource: arriving.filter((one) => one.sourceKind !== 'manual' && !one.sourcePath).length,
  };
}

/** Adds what a picked backup or JSON pack holds, all or nothing, and deletes the picker's copy. */
export async function restore(session: Session, pickedUri: string, watch: Watch<number> = {}) {
  try {
    return await paced(watch, (pace) =>
      session.inTurn(() => withSources(session, () => addFrom(session, pickedUri, pace))),
    );
  } finally {
    // The next start sweeps the cache, so a failure here must not hide how the restore went.
    await session.services.files.remove(pickedUri).catch(() => {});
  }
}
