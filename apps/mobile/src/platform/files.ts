import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { privateStorage } from '../../modules/private-storage';
import type { FileStore } from './services';

// The library leaves brackets and bars as they are, and Android refuses them in a URI.
const uriIn = (root: Directory, path: string) =>
  root.uri + path.split('/').map(encodeURIComponent).join('/');

/** A file to write to, whose folder is there. */
export function destination(uri: string): File {
  const folder = new Directory(uri.slice(0, uri.lastIndexOf('/') + 1));
  folder.create({ intermediates: true, idempotent: true });
  return new File(uri);
}

function withHandle<T>(file: File, mode: FileMode, work: (handle: FileHandle) => T): T {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

// On a full disk, `File.write` cuts bytes short on Android, and crashes on iOS if it appends.
function writeBytes(uri: string, bytes: Uint8Array, mode: FileMode) {
  const file = destination(uri);
  if (!file.exists) file.create();
  withHandle(file, mode, (handle) => handle.writeBytes(bytes));
}

/** Loaded fonts, and folders like `com.apple.dyld`, which hold the system's compiled code. */
const isInUse = (entry: File | Directory) =>
  entry instanceof File ? entry.name.startsWith('ExponentAsset-') : entry.name.includes('.');

export const files: FileStore = {
  documentUri: (path) => uriIn(Paths.document, path),
  cacheUri: (path) => uriIn(Paths.cache, path),

  async size(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  async read(uri, range) {
    if (!range) return new File(uri).bytes();
    return withHandle(new File(uri), FileMode.ReadOnly, (handle) => {
      handle.offset = range.offset;
      return handle.readBytes(range.length);
    });
  },

  readBase64: async (uri) => new File(uri).base64(),

  async write(uri, content) {
    if (typeof content === 'string') destination(uri).write(content);
    else writeBytes(uri, content, FileMode.Truncate);
  },

  append: async (uri, bytes) => writeBytes(uri, bytes, FileMode.Append),

  move: async (fromUri, toUri) => new File(fromUri).move(destination(toUri), { overwrite: true }),

  async remove(uri) {
    // Any other scheme names an original, which belongs to another app.
    if (!uri.startsWith('file:')) return;
    [new File(uri), new Directory(uri)].find(({ exists }) => exists)?.delete();
  },

  async list(folderUri) {
    const folder = new Directory(folderUri);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },

  async clearCache(keepNames = []) {
    for (const entry of Paths.cache.list()) {
      if (!isInUse(entry) && !keepNames.includes(entry.name)) entry.delete();
    }
    await privateStorage?.emptyTemporaryFolder();
  },

  freeBytes: async () => Paths.availableDiskSpace,
};
