import { ensure } from '@tallyslip/core';
import type { FileStore } from '@/platform/services';
import { megabytes } from './layout';

export async function ensureRoom(files: FileStore, bytes: number): Promise<void> {
  ensure(
    bytes <= (await files.freeBytes()),
    `Your phone is out of storage: this needs ${megabytes(bytes)}. Free some space and try again.`,
  );
}
