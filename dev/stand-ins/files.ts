import { fromByteArray } from 'base64-js';
import type { FileStore } from '@/platform/services';
import { fileAt, folderAt, ifMissing, removeAt, type Path } from './opfs';
import { switches } from './switches';

const ROOT = 'file:///';
const ROOMY_DISK_BYTES = 64e9;

// Only an object URL can be shown by <img>, so one also serves as the name of a file in the cache.
const pathOf = (uri: string): Path =>
  uri.startsWith('blob:')
    ? ['cache', ...uri.split('/').slice(-1)]
    : uri.slice(ROOT.length).split('/').filter(Boolean);

// Opening a file to append copies all of it, so it stays open until it is used in another way.
const appending = new Map<string, FileSystemWritableFileStream>();

async function finishAppending(uri: string) {
  for (const [openUri, stream] of appending) {
    if (openUri.startsWith(uri) && appending.delete(openUri)) await stream.close();
  }
}

export function ensureSpace() {
  if (switches.getState().diskFull) throw new Error('No space left on device');
}

export async function readBlob(uri: string): Promise<File> {
  await finishAppending(uri);
  return (await fileAt(pathOf(uri))).getFile();
}

async function writeBlob(uri: string, content: Blob | Uint8Array | string) {
  await finishAppending(uri);
  const stream = await (await fileAt(pathOf(uri), true)).createWritable();
  await stream.write(content as FileSystemWriteChunkType);
  await stream.close();
}

/** Gives a URI that `Image` can show, and that every call of the store takes. */
export async function keepInCache(blob: Blob): Promise<string> {
  const uri = URL.createObjectURL(blob);
  await writeBlob(uri, blob);
  return uri;
}

export const copyToCache = async (url: string) => keepInCache(await (await fetch(url)).blob());

export const files: FileStore = {
  documentUri: (path) => `${ROOT}documents/${path}`,
  cacheUri: (path) => `${ROOT}cache/${path}`,
  size: (uri) => readBlob(uri).then(({ size }) => size, ifMissing(null)),
  async read(uri, range) {
    const whole = await readBlob(uri);
    const part = range ? whole.slice(range.offset, range.offset + range.length) : whole;
    return new Uint8Array(await part.arrayBuffer());
  },
  readBase64: async (uri) => fromByteArray(await files.read(uri)),
  async write(uri, content) {
    // Like a real disk, a full one leaves a cut-off file behind.
    await writeBlob(uri, switches.getState().diskFull ? content.slice(0, 1) : content);
    ensureSpace();
  },
  async append(uri, bytes) {
    ensureSpace();
    let stream = appending.get(uri);
    if (!stream) {
      const file = await fileAt(pathOf(uri), true);
      stream = await file.createWritable({ keepExistingData: true });
      await stream.seek((await file.getFile()).size);
      appending.set(uri, stream);
    }
    await stream.write(bytes as Uint8Array<ArrayBuffer>);
  },
  async move(fromUri, toUri) {
    await writeBlob(toUri, await readBlob(fromUri));
    await files.remove(fromUri);
  },
  async remove(uri) {
    await finishAppending(uri);
    URL.revokeObjectURL(uri);
    await removeAt(pathOf(uri)).catch(ifMissing(undefined));
  },
  list: (uri) =>
    folderAt(pathOf(uri)).then((folder) => Array.fromAsync(folder.keys()), ifMissing([])),
  async clearCache(keepNames = []) {
    for (const name of await files.list(files.cacheUri(''))) {
      if (!keepNames.includes(name)) await files.remove(files.cacheUri(name));
    }
  },
  freeBytes: async () => (switches.getState().diskFull ? 0 : ROOMY_DISK_BYTES),
};
