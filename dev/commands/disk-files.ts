import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from '@/platform/services';

async function withFolder(path: string) {
  await fs.mkdir(dirname(path), { recursive: true });
  return path;
}

const remove = (path: string) => fs.rm(path, { recursive: true, force: true });
const list = async (folder: string) => (existsSync(folder) ? fs.readdir(folder) : []);

/** The app's files in a folder of this computer. Its URIs are paths. */
export function diskFiles(root: string): FileStore {
  const cacheUri = (path: string) => join(root, 'cache', path);
  return {
    documentUri: (path) => join(root, 'documents', path),
    cacheUri,
    size: async (path) => (existsSync(path) ? (await fs.stat(path)).size : null),
    read: async (path, range) =>
      (await fs.readFile(path)).subarray(range?.offset, range && range.offset + range.length),
    readBase64: (path) => fs.readFile(path, 'base64'),
    write: async (path, content) => fs.writeFile(await withFolder(path), content),
    append: async (path, bytes) => fs.appendFile(await withFolder(path), bytes),
    move: async (from, to) => fs.rename(from, await withFolder(to)),
    remove,
    list,
    async clearCache(keepNames = []) {
      for (const name of await list(cacheUri(''))) {
        if (!keepNames.includes(name)) await remove(cacheUri(name));
      }
    },
    freeBytes: () => fs.statfs(root).then(({ bavail, bsize }) => bavail * bsize),
  };
}
