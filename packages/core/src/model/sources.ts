import { filetypemime, register } from 'magic-bytes.js';
import { ensure } from '../errors';
import { LIMITS } from './limits';
import { SOURCE_MIMES, type SourceMime } from './types';

const EXTENSIONS: Record<SourceMime, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
  'application/pdf': 'pdf',
};

export const SOURCES_FOLDER = 'receipts';

export const sourcePathFor = (receiptId: string, mime: SourceMime): string =>
  `${SOURCES_FOLDER}/${receiptId}.${EXTENSIONS[mime]}`;

export function checkSourceSize(bytes: number): void {
  ensure(bytes > 0, 'This file is empty. Choose another.');
  ensure(
    bytes <= LIMITS.sourceBytes,
    `This file is ${Math.ceil(bytes / 1e5) / 10} MB, and the limit is ${LIMITS.sourceBytes / 1e6} MB. Choose a smaller one.`,
  );
}

export function checkSourcePixels(width: number, height: number): void {
  ensure(
    width * height <= LIMITS.sourcePixels,
    `This image has ${Math.ceil((width * height) / 1e6)} megapixels, and the limit is ${LIMITS.sourcePixels / 1e6}. Take it again at a lower resolution.`,
  );
}

// The library lacks the "ftypheix" brand, which marks 10-bit HEIC.
register('heix', '0x66 0x74 0x79 0x70 0x68 0x65 0x69 0x78'.split(' '), { mime: 'image/heic' }, 4);

/** Judged by the first bytes, because Android names HEIC files `.jpeg`. */
export function sourceMimeOf(bytes: Uint8Array): SourceMime {
  const found = filetypemime(bytes.subarray(0, 512)).map((mime) => mime.replace('heif', 'heic'));
  const mime = SOURCE_MIMES.find((allowed) => found.includes(allowed));
  ensure(mime, 'This type of file cannot be added. Choose a JPEG, PNG, HEIC or PDF.');
  return mime;
}

export const SOURCE_REFUSALS = {
  damaged: 'This file is damaged or cut off, so it cannot be opened. Choose another copy.',
  locked: 'This PDF is locked with a password. Save an unlocked copy, and add that.',
} as const;
