import { createHash, randomUUID } from 'node:crypto';
import { copyFile, mkdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { Locale } from '@tallyslip/core';
import type { ExportServices } from '@/features/export/job';
import { printPdf } from '../host/print';
import { renderPage } from '../host/recognition/pages';
import { diskFiles } from './disk-files';

/** What an export needs, on this computer. To share a file is to copy it into `destination`. */
export function exportServices(root: string, destination: string, locale: Locale): ExportServices {
  const files = diskFiles(root);
  async function cached(bytes: Uint8Array) {
    const uri = files.cacheUri(randomUUID());
    await files.write(uri, bytes);
    return uri;
  }
  return {
    files,
    pages: {
      async render(path, request) {
        const { jpeg, ...size } = await renderPage(path, request);
        return { uri: await cached(jpeg), ...size };
      },
    },
    print: async (job) => cached(await printPdf(job)),
    sharer: {
      async shareFiles(shared) {
        await mkdir(destination, { recursive: true });
        for (const { uri } of shared) await copyFile(uri, join(destination, basename(uri)));
        return 'sent';
      },
      shareText: async (text) => console.log(text),
    },
    dialogs: { confirm: async () => true, alert: async (_, message) => console.error(message) },
    locale,
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    newId: randomUUID,
    now: () => new Date(),
  };
}
