import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { backUp } from '@/features/backup/back-up';
import { restore } from '@/features/backup/restore';
import type { Watch } from '@/state/long-work';
import { finalized, ledger, line, receipt } from '../support/ledgers';
import { cachedFile, type testSession } from '../support/services';
import { sourceOf } from '../support/sources';

type Phone = Awaited<ReturnType<typeof testSession>>;

export const photographed = (id: string) =>
  receipt({ id, ...sourceOf(id), ocrText: 'VISA 4242', lines: [line(1000, ['ana', 'ben', 'cy'])] });

export const dinner = finalized(ledger([photographed('r1'), photographed('r2')]));

export const NOTHING = { added: [], copied: [], skipped: [], withoutSource: 0 };

export async function backupOf(phone: Phone) {
  await backUp(phone);
  return phone.services.shared.at(-1)![0]!.bytes;
}

export const restoreFrom = async (phone: Phone, file: Uint8Array | string, watch?: Watch<number>) =>
  restore(phone, await cachedFile(phone.services.files, file), watch);

/** Every ledger and every file, the cache included. */
export async function everythingOn({ repository, services }: Phone) {
  const ids = (await repository.listSettlements()).map(({ id }) => id).sort();
  const ledgers = await Promise.all(ids.map(async (id) => (await repository.loadLedger(id))!));
  return { ledgers, files: Object.fromEntries(services.files.contents) };
}

export function rezipped(zip: Uint8Array, change: (entries: Unzipped) => unknown) {
  const entries = unzipSync(zip);
  change(entries);
  return zipSync(entries);
}

export const withReplaced = (zip: Uint8Array, path: string, from: string, to: string) =>
  rezipped(
    zip,
    (entries) => (entries[path] = strToU8(strFromU8(entries[path]!).replace(from, to))),
  );
