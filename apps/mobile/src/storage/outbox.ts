import type { Services, SharedFile } from '@/platform/services';

const OUTBOX = 'outbox';
/** An empty file that marks a folder whose files were finished and reached the share sheet. */
const OFFERED = '.offered';
const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * The one way out of the app. `build` writes files into a fresh folder, which is deleted again
 * unless the chosen app may still be reading from it. Gives whether they were sent.
 */
export async function shareFromOutbox(
  { files, sharer, now, newId }: Pick<Services, 'files' | 'sharer' | 'now' | 'newId'>,
  build: (uriFor: (fileName: string) => string) => Promise<SharedFile[]>,
): Promise<boolean> {
  const folder = `${OUTBOX}/${now().getTime()}-${newId()}`;
  const uriFor = (fileName: string) => files.cacheUri(`${folder}/${fileName}`);
  let outcome = 'cancelled';
  try {
    const built = await build(uriFor);
    await files.write(uriFor(OFFERED), '');
    outcome = await sharer.shareFiles(built);
    return outcome !== 'cancelled';
  } finally {
    if (outcome !== 'handedOver') await files.remove(files.cacheUri(folder));
  }
}

/** Empties the cache at start, but for files that were handed to another app within a day. */
export async function sweepCache({ files, now }: Pick<Services, 'files' | 'now'>): Promise<void> {
  await files.clearCache([OUTBOX]);
  for (const name of await files.list(files.cacheUri(OUTBOX))) {
    const folder = `${OUTBOX}/${name}`;
    const isRecent = Math.abs(now().getTime() - parseInt(name, 10)) < DAY_MS;
    const wasOffered = (await files.size(files.cacheUri(`${folder}/${OFFERED}`))) !== null;
    if (!isRecent || !wasOffered) await files.remove(files.cacheUri(folder));
  }
}
