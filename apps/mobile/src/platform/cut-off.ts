import type { SourceMime } from '@tallyslip/core';

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Where a marker, written in Latin-1, last starts. It is −1 if there is none. */
function lastIndexOf(bytes: Uint8Array, marker: string): number {
  const codes = Array.from(marker, (character) => character.charCodeAt(0));
  let at = bytes.length;
  while (at > 0) {
    at = bytes.lastIndexOf(marker.charCodeAt(0), at - 1);
    if (codes.every((code, offset) => bytes[at + offset] === code)) return at;
  }
  return -1;
}

// A thumbnail in the header has an end marker of its own, so the search starts at the scan.
function isWholeJpeg(bytes: Uint8Array): boolean {
  const [MARKER, START_OF_SCAN] = [0xff, 0xda];
  let at = 2;
  while (at + 4 <= bytes.length && bytes[at] === MARKER && bytes[at + 1] !== START_OF_SCAN) {
    at += bytes[at + 1] === MARKER ? 1 : 2 + viewOf(bytes).getUint16(at + 2);
  }
  return lastIndexOf(bytes, '\xff\xd9') > at;
}

// Cameras append data of their own, so the walk ends once the index and the pixels are seen.
function isWholeHeic(bytes: Uint8Array): boolean {
  const [HEADER, RUNS_TO_END, HAS_LONG_SIZE] = [8, 0, 1];
  const numberAt = (at: number) => (at + 4 <= bytes.length ? viewOf(bytes).getUint32(at) : -1);
  const missing = new Set(['meta', 'mdat']);
  for (let at = 0; missing.size > 0;) {
    let size = numberAt(at);
    if (size === RUNS_TO_END) size = bytes.length - at;
    else if (size === HAS_LONG_SIZE) size = numberAt(at + HEADER + 4);
    if (size < HEADER || at + size > bytes.length) return false;
    missing.delete(String.fromCharCode(...bytes.subarray(at + 4, at + HEADER)));
    at += size;
  }
  return true;
}

const IS_WHOLE: Record<SourceMime, (bytes: Uint8Array) => boolean> = {
  'image/jpeg': isWholeJpeg,
  'image/png': (bytes) => lastIndexOf(bytes, 'IEND\xaeB`\x82') > 0,
  'image/heic': isWholeHeic,
  'application/pdf': (bytes) => lastIndexOf(bytes, '%%EOF') > lastIndexOf(bytes, 'endobj'),
};

/** The system's decoders fill what is missing with grey, and report nothing. */
export const isCutOff = (bytes: Uint8Array, mime: SourceMime): boolean => !IS_WHOLE[mime](bytes);
