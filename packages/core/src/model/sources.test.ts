import { expect, it } from 'vitest';
import { sourceBytes } from '../../../../test/support/sources';
import { checkSourcePixels, checkSourceSize, sourceMimeOf } from './sources';
import { SOURCE_MIMES } from './types';

const bytesOf = (text) => new Uint8Array(Buffer.from(text, 'latin1'));

it.for(SOURCE_MIMES)('knows %s by its first bytes', (mime) => {
  expect(sourceMimeOf(sourceBytes('', mime))).toBe(mime);
});

it.for(['heix', 'mif1'])('knows the HEIC brand %s', (brand) => {
  expect(sourceMimeOf(bytesOf(`\0\0\0\x18ftyp${brand}`))).toBe('image/heic');
});

it.for(['GIF89a', 'RIFF\0\0\0\0WEBP', '\0\0\0\x18ftypavif', 'PK\x03\x04', '<html>', '\xff'])(
  'refuses a file that starts with %j',
  (start) => expect(() => sourceMimeOf(bytesOf(start))).toThrow('Choose a JPEG, PNG, HEIC or PDF.'),
);

it('takes up to 25 MB and 65 megapixels', () => {
  expect(() => [checkSourceSize(25e6), checkSourcePixels(8064, 6048)]).not.toThrow();
  expect(() => checkSourceSize(25e6 + 1)).toThrow('is 25.1 MB, and the limit is 25 MB');
  expect(() => checkSourceSize(0)).toThrow('empty');
  expect(() => checkSourcePixels(12_000, 9000)).toThrow('108 megapixels, and the limit is 65');
});
