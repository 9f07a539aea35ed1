import {
  checkSourceSize,
  sourceMimeOf,
  sourcePathFor,
  SOURCES_FOLDER,
  type Receipt,
  type Source,
} from '@tallyslip/core';
import type { FileStore, Services } from '@/platform/services';
import type { Repository } from './repository';

const STAGED = '.part';

/** Where a source waits until the database has its row. */
export const stagedUri = (files: FileStore, sourcePath: string): string =>
  files.documentUri(sourcePath + STAGED);

/** Checks a picked file, and copies its bytes into private storage under a temporary name. */
export async function stageSource(
  { files, pages, sha256 }: Pick<Services, 'files' | 'pages' | 'sha256'>,
  pickedUri: string,
  receiptId: string,
): Promise<Omit<Source, 'sourceKind'>> {
  checkSourceSize((await files.size(pickedUri)) ?? 0);
  const bytes = await files.read(pickedUri);
  const sourceMime = sourceMimeOf(bytes);
  const sourcePath = sourcePathFor(receiptId, sourceMime);
  await files.write(stagedUri(files, sourcePath), bytes);
  const sourcePages = await pages.countPages(stagedUri(files, sourcePath));
  return { sourcePath, sourceMime, sourcePages, sourceSha256: await sha256(bytes) };
}

/** A stored source's bytes if they still match their hash, or else what has happened to them. */
export async function storedSource(
  { files, sha256 }: Pick<Services, 'files' | 'sha256'>,
  { sourcePath, sourceSha256 }: Receipt,
): Promise<Uint8Array | 'missing' | 'changed'> {
  const uri = sourcePath && files.documentUri(sourcePath);
  if (!uri || (await files.size(uri)) === null) return 'missing';
  const bytes = await files.read(uri);
  return (await sha256(bytes)) === sourceSha256 ? bytes : 'changed';
}

/** Makes the folder agree with the database: finishes the moves that have a row, deletes the rest. */
export async function reconcileSources(files: FileStore, repository: Repository): Promise<void> {
  const names = await files.list(files.documentUri(SOURCES_FOLDER));
  const present = new Set(names.map((name) => `${SOURCES_FOLDER}/${name}`));
  const stored = await repository.sourcePaths();
  for (const path of present) {
    if (stored.has(path)) continue;
    const target = path.slice(0, -STAGED.length);
    if (path.endsWith(STAGED) && stored.has(target) && !present.has(target)) {
      await files.move(files.documentUri(path), files.documentUri(target));
    } else {
      await files.remove(files.documentUri(path));
    }
  }
}
