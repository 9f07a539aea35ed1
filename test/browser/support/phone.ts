import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { sourceMimeOf, sourcePathFor, type Ledger, type Receipt } from '@tallyslip/core';
import type { Recognizer } from '@tallyslip/core/reading';
import type { Switches } from '../../../dev/stand-ins/switches';
import { sha256Of } from '../../support/sources';

const sourcesByHash = new Map<string, Uint8Array>();

export const sampleBytes = (file: string) => readFileSync(`dev/samples/${file}`);

/** Gives a receipt a source, whose file is stored with it by `Phone.start`. */
export function withSource(receipt: Receipt, bytes: Uint8Array, sourcePages = 1): Receipt {
  const [sourceMime, sourceSha256] = [sourceMimeOf(bytes), sha256Of(bytes)];
  sourcesByHash.set(sourceSha256, new Uint8Array(bytes));
  const sourcePath = sourcePathFor(receipt.id, sourceMime);
  const source = { sourcePath, sourceMime, sourceSha256, sourcePages };
  return { ocrText: receipt.merchant, ...receipt, sourceKind: 'files', ...source };
}

export const settlementPath = ({ settlement }: Ledger) => `/settlements/${settlement.id}`;

const firstReceiptPath = (ledger: Ledger) =>
  `${settlementPath(ledger)}/receipts/${ledger.receipts[0]!.id}`;

export class Phone {
  constructor(private readonly page: Page) {}

  /** Starts the app on a fresh install that holds these ledgers, and opens a route. */
  async start(ledgers: Ledger[] = [], path = '/') {
    await this.open('/');
    if (ledgers.length === 0 && path === '/') return;
    const sources = ledgers
      .flatMap(({ receipts }) => receipts)
      .flatMap(({ sourcePath, sourceSha256 }) =>
        sourcePath ? [{ sourcePath, bytes: sourcesByHash.get(sourceSha256!)! }] : [],
      );
    await this.page.evaluate(
      async ({ json, sources }) => {
        const { files, openRepository } = window.tallyslip.services;
        await (await openRepository()).addLedgers(JSON.parse(json));
        for (const { sourcePath, bytes } of sources) {
          await files.write(files.documentUri(sourcePath), bytes);
        }
      },
      { json: JSON.stringify(ledgers), sources },
    );
    await this.open(path);
  }

  startAtSettlement = (ledger: Ledger) => this.start([ledger], settlementPath(ledger));
  startAtReceipt = (ledger: Ledger) => this.start([ledger], firstReceiptPath(ledger));

  /** Loads the page anew, as after the system has killed the app. */
  async open(path = this.page.url()) {
    await this.page.goto(path);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  set = (switches: Partial<Switches>) =>
    this.page.evaluate((next) => window.tallyslip.switches.setState(next), switches);

  /** The next Camera, Photos, Files or backup pick gives this file. */
  willPick(name: string, bytes: Uint8Array = sampleBytes(name)) {
    const file = { name, mimeType: '', buffer: Buffer.from(bytes) };
    this.page.once('filechooser', (chooser) => chooser.setFiles(file));
  }

  /** Stands in for real recognition until the next reload. */
  async willRead(recognizer: Recognizer) {
    await this.page.exposeFunction('recognizeInTest', recognizer.recognize);
    await this.page.evaluate(() => {
      window.tallyslip.services.recognizer = {
        recognize: (path, { regions } = {}) => window['recognizeInTest'](path, { regions }),
      };
    });
  }

  /** Keeps the next recognition's result from the app, until the function given back is called. */
  async holdReading() {
    const release = await this.page.evaluateHandle(() => {
      const { services } = window.tallyslip;
      const { recognizer } = services;
      const [read, released] = [Promise.withResolvers<void>(), Promise.withResolvers<void>()];
      services.recognizer = {
        async recognize(path, { onProgress } = {}) {
          services.recognizer = recognizer;
          // It is not told of a Cancel, so the app gets a late result and must drop it.
          const result = await recognizer.recognize(path, { onProgress }).finally(read.resolve);
          return released.promise.then(() => result);
        },
      };
      return () => read.promise.then(released.resolve);
    });
    return () => release.evaluate((call) => call());
  }

  /** The one settlement's receipts, as stored. */
  receipts = async () => (await this.ledgers())[0]!.receipts;

  sourceFiles = async () => (await this.files()).filter((path) => path.startsWith('documents/'));
  exportFiles = async () =>
    (await this.files()).filter((path) => /^cache.*\.(pdf|csv|json)$/.test(path));

  /** What SQLite holds, the most recently edited first. */
  ledgers = () =>
    this.page.evaluate(async () => {
      const repository = await window.tallyslip.services.openRepository();
      const summaries = await repository.listSettlements();
      return Promise.all(summaries.map(async ({ id }) => (await repository.loadLedger(id))!));
    });

  /** Every file of the app's, as `documents/…` or `cache/…`. */
  files = () =>
    this.page.evaluate(async () => {
      const paths: string[] = [];
      async function walk(folder: FileSystemDirectoryHandle, prefix: string) {
        // The app may delete a folder while it is being listed.
        for (const entry of await Array.fromAsync(folder.values()).catch(() => [])) {
          if (entry.kind === 'file') paths.push(prefix + entry.name);
          else await walk(entry, `${prefix}${entry.name}/`);
        }
      }
      await walk(await navigator.storage.getDirectory(), '');
      return paths.filter((path) => /^(documents|cache)\//.test(path)).sort();
    });
}
