import {
  attempt,
  checkSourceSize,
  ensure,
  sourceMimeOf,
  sourcePathFor,
  sumOf,
  UserError,
  type Ledger,
  type Receipt,
} from '@tallyslip/core';
import { readManifest, readPack } from '@tallyslip/core/pack';
import type { Services } from '@/platform/services';
import { checkAllPacksSize, checkPackSize, MANIFEST_PATH, packPath } from './layout';
import type { Pace } from './pace';
import { readDirectory } from './zip-directory';
import { readEntry } from './zip-entry';

interface Source {
  size: number;
  /** Refuses bytes that do not match their receipt. */
  read(): Promise<Uint8Array>;
}

/** What a restore takes from a file. A single JSON pack is a backup of one settlement without sources. */
export interface Backup {
  /** Checked by the app's rules. A receipt has a `sourcePath` if its source is in the file. */
  ledgers: Ledger[];
  /** By `sourcePath`. */
  sources: ReadonlyMap<string, Source>;
}

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserError(
      'This file is not a Tallyslip backup or pack: it is not a zip or UTF-8 text.',
    );
  }
}

/** Says which of the zip's files a refusal is about. */
function about<T>(path: string, work: () => T): T {
  const result = attempt(work);
  if (result.error === undefined) return result.value;
  throw new UserError(`${result.error}\n\nIn the backup: ${path}`);
}

async function openZip({ files, sha256 }: Services, uri: string, size: number, pace: Pace) {
  const entries = await readDirectory(files, uri, size);
  // Zipping an unzipped backup again usually puts it inside a folder.
  const [found, another] = [...entries.keys()].filter((path) =>
    `/${path}`.endsWith(`/${MANIFEST_PATH}`),
  );
  ensure(found, `This zip is not a Tallyslip backup: it has no ${MANIFEST_PATH}.`);
  ensure(!another, 'This zip holds several backups. Zip and restore them one at a time.');

  const entryAt = (path: string, checkSize: (bytes: number) => void) => {
    const entry = entries.get(found.slice(0, -MANIFEST_PATH.length) + path);
    ensure(entry, `This backup is incomplete: ${path} is missing.`);
    about(path, () => checkSize(entry.size));
    return { path, size: entry.size, read: () => readEntry(files, uri, entry, pace) };
  };
  const manifest = readManifest(textOf(await entryAt(MANIFEST_PATH, checkPackSize).read()));
  const packs = [...new Set(manifest.settlementIds)].map((id) =>
    entryAt(packPath(id), checkPackSize),
  );
  const listed = new Map(manifest.sources.map((path) => [path, entryAt(path, checkSourceSize)]));
  checkAllPacksSize(sumOf(packs, (pack) => pack.size));
  pace.expect(sumOf([...packs, ...listed.values()], (entry) => entry.size));

  const sources = new Map<string, Source>();
  const withSource = (receipt: Receipt): Receipt => {
    const { id, sourceMime, sourceSha256 } = receipt;
    const entry = sourceMime && listed.get(sourcePathFor(id, sourceMime));
    if (!entry) return receipt;
    ensure(!sources.has(entry.path), `Two receipts in this backup claim ${entry.path}.`);
    const read = async () => {
      const bytes = await entry.read();
      ensure(
        (await sha256(bytes)) === sourceSha256,
        `${entry.path} was changed after the backup was made: it no longer matches its SHA-256.`,
      );
      const { value: mime } = attempt(() => sourceMimeOf(bytes));
      ensure(mime === sourceMime, `${entry.path} is not the type of file that its receipt says.`);
      return bytes;
    };
    sources.set(entry.path, { size: entry.size, read });
    return { ...receipt, sourcePath: entry.path };
  };

  const ledgers: Ledger[] = [];
  for (const { path, read } of packs) {
    const bytes = await read();
    const ledger = about(path, () => readPack(textOf(bytes)));
    ledgers.push({ ...ledger, receipts: ledger.receipts.map(withSource) });
  }
  return { ledgers, sources };
}

export async function openBackup(services: Services, uri: string, pace: Pace): Promise<Backup> {
  const { files } = services;
  const size = await files.size(uri);
  ensure(size, 'This file is empty.');
  const start = await files.read(uri, { offset: 0, length: 2 });
  if (String.fromCharCode(...start) === 'PK') return openZip(services, uri, size, pace);
  checkPackSize(size);
  return { ledgers: [readPack(textOf(await files.read(uri)))], sources: new Map() };
}
