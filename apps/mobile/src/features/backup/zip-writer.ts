import CRC32 from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';
import type { FileStore } from '@/platform/services';
import type { Pace } from './pace';

const CHUNK_BYTES = 256 * 1024;

/** Appends entries to a new zip as they come. Nothing is compressed: photos would not shrink. */
export function zipWriter(files: FileStore, uri: string, pace: Pace) {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });
  const flush = async () => {
    for (const chunk of ready.splice(0)) await files.append(uri, chunk);
  };

  return {
    async add(path: string, bytes: Uint8Array) {
      // Not fflate's ZipPassThrough, whose checksum takes three times as long on Hermes.
      const entry: ZipInputFile = { filename: path, size: bytes.length, crc: 0, compression: 0 };
      zip.add(entry);
      let offset = 0;
      do {
        const chunk = bytes.subarray(offset, (offset += CHUNK_BYTES));
        entry.crc = CRC32.buf(chunk, entry.crc);
        entry.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, offset >= bytes.length);
        await flush();
        await pace.advance(chunk.length);
      } while (offset < bytes.length);
    },
    async end() {
      zip.end();
      await flush();
    },
  };
}
