import type { FileStore } from '@/platform/services';

export interface MemoryFiles extends FileStore {
  /** Every file, by URI. */
  contents: Map<string, Uint8Array>;
}

const isUnder = (folder: string, uri: string) => uri === folder || uri.startsWith(`${folder}/`);

export function memoryFiles(contents = new Map<string, Uint8Array>()): MemoryFiles {
  const cacheUri = (path: string) => `file:///cache/${path}`;
  const contentOf = (uri: string) => {
    const bytes = contents.get(uri);
    if (!bytes) throw new Error(`No such file: ${uri}`);
    return bytes;
  };
  const removeWhere = (matches: (uri: string) => boolean) =>
    [...contents.keys()].filter(matches).forEach((uri) => contents.delete(uri));

  return {
    contents,
    documentUri: (path) => `file:///documents/${path}`,
    cacheUri,
    size: async (uri) => contents.get(uri)?.length ?? null,
    read: async (uri, range) =>
      contentOf(uri).slice(range?.offset, range && range.offset + range.length),
    readBase64: async (uri) => Buffer.from(contentOf(uri)).toString('base64'),
    write: async (uri, content) => void contents.set(uri, new Uint8Array(Buffer.from(content))),
    async append(uri, bytes) {
      const start = contents.get(uri) ?? new Uint8Array();
      contents.set(uri, new Uint8Array(Buffer.concat([start, bytes])));
    },
    async move(fromUri, toUri) {
      // As on a phone.
      if (contents.has(toUri)) throw new Error(`Already exists: ${toUri}`);
      contents.set(toUri, contentOf(fromUri));
      contents.delete(fromUri);
    },
    remove: async (target) => removeWhere((uri) => isUnder(target, uri)),
    async list(folderUri) {
      const inside = [...contents.keys()].filter((uri) => uri.startsWith(`${folderUri}/`));
      return [...new Set(inside.map((uri) => uri.slice(folderUri.length + 1).split('/')[0]!))];
    },
    clearCache: async (keepNames = []) =>
      removeWhere(
        (uri) =>
          uri.startsWith(cacheUri('')) && !keepNames.some((name) => isUnder(cacheUri(name), uri)),
      ),
    freeBytes: async () => 10e9,
  };
}
