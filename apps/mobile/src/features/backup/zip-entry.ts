import { ensure, UserError } from '@tallyslip/core';
import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import type { FileStore } from '@/platform/services';
import type { Pace } from './pace';
import { DAMAGED_ZIP, readRange, type ZipEntry } from './zip-directory';

const [STORED, DEFLATED] = [0, 8];
const STORED_CHUNK = 256 * 1024;
/** Small, because deflated bytes can grow a thousandfold before the size check sees them. */
const DEFLATED_CHUNK = 16 * 1024;

/** One entry's content. The caller bounds `entry.size`, and an entry that outgrows it is refused. */
export async function readEntry(files: FileStore, uri: string, entry: ZipEntry, pace: Pace) {
  const { method, size, packedSize, headerOffset } = entry;
  ensure(!entry.encrypted, 'This zip is locked with a password. Zip it again without one.');
  ensure(
    method === STORED || method === DEFLATED,
    'This zip is compressed in a way that Tallyslip cannot read. Zip it again with Deflate.',
  );

  const content = new Uint8Array(size);
  let [filled, crc] = [0, 0];
  const keep = (chunk: Uint8Array) => {
    // Throws once the content outgrows its stated size.
    content.set(chunk, filled);
    filled += chunk.length;
    crc = CRC32.buf(chunk, crc);
  };
  const sink = method === STORED ? { push: keep } : new Inflate(keep);

  const header = await readRange(files, uri, headerOffset, 30);
  let offset = headerOffset + 30 + header.u16(26) + header.u16(28);
  const end = offset + packedSize;
  do {
    const length = Math.min(end - offset, method === STORED ? STORED_CHUNK : DEFLATED_CHUNK);
    const { bytes } = await readRange(files, uri, offset, length);
    const before = filled;
    offset += length;
    try {
      sink.push(bytes, offset === end);
    } catch {
      throw new UserError(DAMAGED_ZIP);
    }
    await pace.advance(filled - before);
  } while (offset < end);

  ensure(filled === size && crc >>> 0 === entry.crc, DAMAGED_ZIP);
  return content;
}
