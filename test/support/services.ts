import type { Ledger } from '@tallyslip/core';
import type { FileStore, PageRenderer, Services } from '@/platform/services';
import { openSession, type Session } from '@/state/session';
import { resumeAfterStart } from '@/state/start';
import { openSqliteRepository } from '@/storage/sqlite-repository';
import { fixedRecognizer } from './fixed-recognizer';
import { EN_US, idsFrom, NOW } from './ledgers';
import { memoryFiles, type MemoryFiles } from './memory-files';
import { sha256Of, sourceBytes } from './sources';
import { sqlDatabase, type SqlDatabase } from './sql-database';

export interface TestServices extends Services {
  files: MemoryFiles;
  database: SqlDatabase;
  /** What the organizer was shown. */
  alerts: { title: string; message: string }[];
  /** What each share sheet offered, read while it was open. */
  shared: { name: string; mime: string; bytes: Uint8Array }[][];
}

function memorySettings(): Services['settings'] {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    clear: async () => values.clear(),
  };
}

const cacheName = idsFrom('temporary');

/** Leaves a file in the cache, as pickers, rendering and printing do. Gives its URI. */
export async function cachedFile(files: FileStore, content: Uint8Array | string) {
  const uri = files.cacheUri(cacheName());
  await files.write(uri, content);
  return uri;
}

/** Every source has one page, whose picture is the source's own bytes. */
const copyingRenderer = (files: FileStore): PageRenderer => ({
  countPages: (uri) => files.read(uri).then(() => 1),
  render: async (uri) => ({
    uri: await cachedFile(files, await files.read(uri)),
    width: 600,
    height: 800,
  }),
});

/**
 * A phone in memory, with real SQLite. The organizer picks a new photo, confirms every question and
 * sends every share. A printed PDF holds its HTML.
 */
export function testServices(overrides: Partial<TestServices> = {}): TestServices {
  const { files = memoryFiles(), database = sqlDatabase(), alerts = [], shared = [] } = overrides;
  const photoName = idsFrom('photo');
  return {
    files,
    database,
    alerts,
    shared,
    openRepository: () => openSqliteRepository(database),
    copyDatabase: async (toUri) => files.write(toUri, await database.disconnect()),
    pages: copyingRenderer(files),
    recognizer: fixedRecognizer(),
    picker: {
      pick: async () => ({ uri: await cachedFile(files, sourceBytes(photoName())) }),
      recoverPending: async () => null,
      openSettings: async () => {},
    },
    print: ({ html }) => cachedFile(files, html),
    sharer: {
      async shareFiles(offered) {
        const reads = offered.map(async ({ uri, mime }) => ({
          name: uri.slice(uri.lastIndexOf('/') + 1),
          mime,
          bytes: await files.read(uri),
        }));
        shared.push(await Promise.all(reads));
        return 'sent';
      },
      shareText: async () => {},
    },
    dialogs: {
      confirm: async () => true,
      alert: async (title, message) => void alerts.push({ title, message }),
    },
    settings: memorySettings(),
    locale: EN_US,
    sha256: async (bytes) => sha256Of(bytes),
    newId: idsFrom('id'),
    now: () => new Date(NOW),
    DatePicker: () => null,
    SheetInput: () => null,
    ...overrides,
  };
}

/** Starts the app afresh on whatever the phone holds. */
export async function restart(services: TestServices) {
  await services.database.disconnect();
  const session = await openSession(services);
  await resumeAfterStart(session);
  return { ...session, services };
}

/** Stores ledgers, with the file of each receipt that was given `sourceOf` its id. */
export async function storeLedgers({ repository, services }: Session, ledgers: readonly Ledger[]) {
  const { files } = services;
  await repository.addLedgers(ledgers);
  for (const { id, sourcePath, sourceMime } of ledgers.flatMap(({ receipts }) => receipts)) {
    if (sourcePath) await files.write(files.documentUri(sourcePath), sourceBytes(id, sourceMime));
  }
}

/** A started app that already holds these ledgers. */
export async function testSession(
  ledgers: readonly Ledger[] = [],
  overrides?: Partial<TestServices>,
) {
  const services = testServices(overrides);
  const session = await openSession(services);
  await storeLedgers(session, ledgers);
  return { ...session, services };
}
