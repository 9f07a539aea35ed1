import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { trip } from '../../../../test/export/examples';
import { EN_US } from '../../../../test/support/ledgers';
import { fileName } from './file-names';
import { reportOf } from './report';

beforeEach(() => void vi.stubEnv('TZ', 'Asia/Tokyo'));
afterEach(() => void vi.unstubAllEnvs());

const report = (title, reader?) =>
  reportOf(trip({ title, names: [reader ?? 'Ana', 'Ben'] }), EN_US, reader?.toLowerCase());

test.each([
  ['Café trip', 'Café trip'],
  ['../Trip: 1/2', 'Trip 1 2'],
  ['50% off #2?', '50 off 2'],
  ['..', 'Settlement'],
])('the title %s gives a plain name with the time of finalizing', (title, stem) => {
  expect(fileName(report(title), 'csv')).toBe(`${stem} 2027-01-08 21.00.00.csv`);
});

test('names the person and the part', () => {
  expect(fileName(report('Kyoto', '<b>Al</b>'), 'pdf', { part: 2, parts: 3 })).toBe(
    'Kyoto for b Al b 2027-01-08 21.00.00 part 2 of 3.pdf',
  );
});

test('the longest title gives way, so that the name fits 255 bytes with its ending whole', () => {
  const name = fileName(report('🎉'.repeat(80), '🦊'.repeat(40)), 'pdf');
  expect(name).toMatch(/^🎉+ for 🦊{40} 2027-01-08 21\.00\.00\.pdf$/u);
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
