import { createHash } from 'node:crypto';
import { sourcePathFor, type Source, type SourceMime } from '@tallyslip/core';

const SIGNATURES: Record<SourceMime, string> = {
  'image/jpeg': '\xff\xd8\xff\xe0\0\x10JFIF\0\x01',
  'image/png': '\x89PNG\r\n\x1a\n',
  'image/heic': '\0\0\0\x18ftypheic',
  'application/pdf': '%PDF-1.7\n',
};

/** Starts as a file of that type does, but holds only the label. */
export const sourceBytes = (label: string, mime: SourceMime = 'image/jpeg') =>
  new Uint8Array(Buffer.from(SIGNATURES[mime] + label, 'latin1'));

export const sha256Of = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

/** The fields of a receipt whose source is `sourceBytes(receiptId, mime)`. */
export const sourceOf = (receiptId: string, sourceMime: SourceMime = 'image/jpeg'): Source => ({
  sourceKind: sourceMime === 'application/pdf' ? 'files' : 'photos',
  sourcePath: sourcePathFor(receiptId, sourceMime),
  sourceMime,
  sourceSha256: sha256Of(sourceBytes(receiptId, sourceMime)),
  sourcePages: 1,
});
