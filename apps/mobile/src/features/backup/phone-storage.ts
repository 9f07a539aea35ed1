import { ensure, type Receipt } from '@tallyslip/core';
import type { FileStore, Services } from '@/platform/services';
import { megabytes } from './layout';

/** A stored source's bytes, or what has happened to them. */
export async function storedSource({ files, sha256 }: Services, receipt: Receipt) {
  const uri = receipt.sourcePath && files.documentUri(receipt.sourcePath);
  if (!uri || (await files.size(uri)) === null) return 'is missing';
  const bytes = await files.read(uri);
  return (await sha256(bytes)) === receipt.sourceSha256 ? bytes : 'has changed';
}

export async function ensureRoom(files: FileStore, bytes: number): Promise<void> {
  ensure(
    bytes <= (await files.freeBytes()),
    `Your phone is out of storage: this needs ${megabytes(bytes)}. Free some space and try again.`,
  );
}
