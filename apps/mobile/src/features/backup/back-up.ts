import { attempt, ensure, receiptNumber, sumOf } from '@tallyslip/core';
import { readPack, writeBackupPack, writeManifest } from '@tallyslip/core/pack';
import dayjs from 'dayjs';
import { strToU8 } from 'fflate';
import type { Services } from '@/platform/services';
import { storedLedger } from '@/state/ledger-actions';
import type { Watch } from '@/state/long-work';
import type { Session } from '@/state/session';
import { shareFromOutbox } from '@/storage/outbox';
import { storedSource } from '@/storage/source-files';
import { ensureRoom } from './ensure-room';
import { checkAllPacksSize, checkPackSize, MANIFEST_PATH, packPath } from './layout';
import { paced, type Pace } from './pace';
import { zipWriter } from './zip-writer';

const LAST_BACKUP = 'lastBackupAt';
/** A guess that only the progress bar depends on. */
const PACK_BYTES_PER_RECEIPT = 10_000;
const FATES = { missing: 'is missing', changed: 'has changed' };

export const lastBackupAt = ({ settings }: Services) => settings.getItem(LAST_BACKUP);

async function sizeOfSources({ repository, services: { files } }: Session) {
  let bytes = 0;
  for (const path of await repository.sourcePaths()) {
    bytes += (await files.size(files.documentUri(path))) ?? 0;
  }
  return bytes;
}

/** Holds one settlement and one source at a time. Gives a sentence for each thing left out. */
async function writeBackup(session: Session, uri: string, createdAt: string, pace: Pace) {
  const { repository, services } = session;
  const settlements = await repository.listSettlements();
  ensure(settlements.length > 0, 'There is nothing to back up yet.');
  const sourceBytes = await sizeOfSources(session);
  await ensureRoom(services.files, sourceBytes);
  pace.expect(sourceBytes + sumOf(settlements, (one) => one.receiptCount * PACK_BYTES_PER_RECEIPT));

  const zip = zipWriter(services.files, uri, pace);
  const manifest = { createdAt, settlementIds: [] as string[], sources: [] as string[] };
  const leftOut: string[] = [];
  let packBytes = 0;
  for (const { id, title } of settlements) {
    const ledger = await storedLedger(session, id);
    const pack = writeBackupPack(ledger);
    const bytes = strToU8(pack);
    checkAllPacksSize((packBytes += bytes.length));
    await zip.add(packPath(id), bytes);

    // A restore is all or nothing, so the manifest lists only what a restore will take.
    const { error } = attempt(() => [checkPackSize(bytes.length), readPack(pack)]);
    if (error) leftOut.push(`“${title}” cannot be restored from this backup. ${error}`);
    else manifest.settlementIds.push(id);

    for (const [index, receipt] of ledger.receipts.entries()) {
      if (!receipt.sourcePath) continue;
      const source = await storedSource(services, receipt);
      if (typeof source === 'string') {
        leftOut.push(`The source of ${receiptNumber(index)} in “${title}” ${FATES[source]}.`);
      } else {
        await zip.add(receipt.sourcePath, source);
        manifest.sources.push(receipt.sourcePath);
      }
    }
  }
  await zip.add(MANIFEST_PATH, strToU8(writeManifest(manifest)));
  await zip.end();
  return leftOut;
}

/** Puts everything into one zip, and offers it in the share sheet. */
export const backUp = (session: Session, watch: Watch<number> = {}) =>
  paced(watch, async (pace) => {
    const { services } = session;
    const createdAt = services.now().toISOString();
    let leftOut: string[] = [];
    const sent = await shareFromOutbox(services, async (uriFor) => {
      const uri = uriFor(`Tallyslip-backup-${dayjs(createdAt).format('YYYY-MM-DD-HHmm')}.zip`);
      leftOut = await session.inTurn(() => writeBackup(session, uri, createdAt, pace));
      return [{ uri, mime: 'application/zip' }];
    });
    if (!sent) return 'cancelled';
    await services.settings.setItem(LAST_BACKUP, createdAt);
    return { leftOut };
  });
