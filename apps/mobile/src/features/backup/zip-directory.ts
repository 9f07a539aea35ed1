import { ensure, UserError } from '@tallyslip/core';
import { strFromU8 } from 'fflate';
import type { FileStore } from '@/platform/services';

// fflate's streaming reader finds the end of an entry by searching for a signature, which a photo
// can hold by chance. So entries are found through the directory, laid out as in PKWARE's APPNOTE.

export const DAMAGED_ZIP = 'This zip is cut off or damaged. Use another copy of the backup.';

export interface ZipEntry {
  /** 0 if stored, 8 if deflated. */
  method: number;
  encrypted: boolean;
  crc: number;
  size: number;
  packedSize: number;
  headerOffset: number;
}

const SIGNATURES = { entry: 0x02014b50, end: 0x06054b50, zip64Locator: 0x07064b50 };
const END_BYTES = 22;
const LOCATOR_BYTES = 20;
const LONGEST_COMMENT = 0xffff;
const LARGEST_DIRECTORY = 32_000_000;
const SEE_ZIP64 = 0xffffffff;

/** Exactly those bytes of a zip. */
export async function readRange(files: FileStore, uri: string, offset: number, length: number) {
  const bytes = length > 0 ? await files.read(uri, { offset, length }) : new Uint8Array();
  ensure(bytes.length === length, DAMAGED_ZIP);
  const view = new DataView(bytes.buffer, bytes.byteOffset, length);
  const u16 = (at: number) => view.getUint16(at, true);
  const u32 = (at: number) => view.getUint32(at, true);
  return { bytes, u16, u32, u64: (at: number) => u32(at) + u32(at + 4) * 2 ** 32 };
}

type Range = Awaited<ReturnType<typeof readRange>>;

async function findDirectory(files: FileStore, uri: string, fileSize: number): Promise<Range> {
  const inFile = (offset: number, length: number) => {
    ensure(offset + length <= fileSize, DAMAGED_ZIP);
    ensure(length <= LARGEST_DIRECTORY, 'This zip has too many files to be a Tallyslip backup.');
    return readRange(files, uri, offset, length);
  };
  const tailSize = Math.min(fileSize, LOCATOR_BYTES + END_BYTES + LONGEST_COMMENT);
  const tail = await inFile(fileSize - tailSize, tailSize);
  let end = tailSize - END_BYTES;
  while (tail.u32(end) !== SIGNATURES.end) end--;

  const locator = end - LOCATOR_BYTES;
  if (locator < 0 || tail.u32(locator) !== SIGNATURES.zip64Locator) {
    return inFile(tail.u32(end + 16), tail.u32(end + 12));
  }
  const end64 = await inFile(tail.u64(locator + 8), 56);
  return inFile(end64.u64(48), end64.u64(40));
}

function entriesIn({ bytes, u16, u32, u64 }: Range): Map<string, ZipEntry> {
  const entries = new Map<string, ZipEntry>();
  for (let at = 0; at < bytes.length; at += 46 + u16(at + 28) + u16(at + 30) + u16(at + 32)) {
    ensure(u32(at) === SIGNATURES.entry, DAMAGED_ZIP);
    const nameEnd = at + 46 + u16(at + 28);
    let widened = 0;
    const wide = (value: number) => {
      if (value !== SEE_ZIP64) return value;
      let extra = nameEnd;
      while (u16(extra) !== 1) extra += 4 + u16(extra + 2);
      return u64(extra + 4 + 8 * widened++);
    };
    // Our paths are ASCII. Windows PowerShell writes them with backslashes.
    entries.set(strFromU8(bytes.subarray(at + 46, nameEnd), true).replace(/\\/g, '/'), {
      method: u16(at + 10),
      encrypted: (u16(at + 8) & 1) === 1,
      crc: u32(at + 16),
      size: wide(u32(at + 24)),
      packedSize: wide(u32(at + 20)),
      headerOffset: wide(u32(at + 42)),
    });
  }
  return entries;
}

/** A zip's entries by path, without reading what they hold. */
export async function readDirectory(files: FileStore, uri: string, fileSize: number) {
  try {
    const entries = entriesIn(await findDirectory(files, uri, fileSize));
    entries.forEach((one) => ensure(one.headerOffset + one.packedSize < fileSize, DAMAGED_ZIP));
    return entries;
  } catch (error) {
    // A field or a signature was looked for outside the bytes that are there.
    throw error instanceof RangeError ? new UserError(DAMAGED_ZIP) : error;
  }
}
