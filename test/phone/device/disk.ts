import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** Leaves a file in the cache, as the native half of a library does. */
export function leaveInCache(folder: string, extension: string, content: Uint8Array | string) {
  const file = new File(Paths.cache, folder, `${randomUUID()}.${extension}`);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}

export const bytesAt = (uri: string) => new File(uri).bytesSync();

export const filesUnder = (folder: Directory): string[] =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesUnder(entry) : entry.name));
