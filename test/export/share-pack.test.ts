import { setImmediate } from 'node:timers/promises';
import { reopen } from '@tallyslip/core';
import { expect, test, vi } from 'vitest';
import { EVERYTHING } from '@/features/export/choices';
import { sharePack, sharePlan, shareStatement } from '@/features/export/share-pack';
import { edited } from '../support/ledgers';
import { cachedFile, testSession } from '../support/services';
import { sourceOf } from '../support/sources';
import { trip } from './examples';

/** Here a printed PDF holds its HTML. */
async function photographed(receipts = 2, details = {}) {
  const plain = trip({ names: ['Ana', 'Ben'], receipts, lines: 1, ...details });
  const ledger = {
    ...plain,
    receipts: plain.receipts.map((one) => ({ ...one, ...sourceOf(one.id) })),
  };
  const { services: phone } = await testSession([ledger]);
  const cache = () => phone.files.list('file:///cache');
  return { ledger, phone, cache };
}

const textOf = ({ bytes }) => Buffer.from(bytes).toString();

test('offers three files, and leaves nothing behind', async () => {
  const { ledger, phone, cache } = await photographed();
  expect(await sharePack(phone, ledger)).toBe(true);
  expect(phone.shared[0].map(({ mime }) => mime)).toEqual([
    'application/pdf',
    'text/csv',
    'application/json',
  ]);
  expect([...phone.shared[0][1].bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(await cache()).toEqual([]);
});

test('typed text never becomes HTML, and the page may load nothing', async () => {
  const text = '<script>"$&"</script>';
  const { ledger, phone } = await photographed(1, {
    names: [text, 'Ben'],
    title: text,
    description: text,
  });
  await sharePack(phone, ledger);
  const html = textOf(phone.shared[0][0]);
  expect(html).not.toContain('<script');
  expect(html).toContain('&lt;script&gt;&quot;$&amp;&quot;');
  expect(html).toContain(`content="default-src 'none'; img-src data:;`);
});

test.each([
  ['a draft', (ledger) => edited(ledger, reopen()), /Finalize it first/],
  [
    'figures that differ from the snapshot',
    (ledger) => ({ ...ledger, receipts: ledger.receipts.slice(1) }),
    /do not give the balances/,
  ],
])('every way out refuses %s', async (_, spoil, cause) => {
  const { ledger, phone } = await photographed();
  await expect(sharePack(phone, spoil(ledger))).rejects.toThrow(cause);
  await expect(shareStatement(phone, spoil(ledger), 'ana')).rejects.toThrow(cause);
  await expect(sharePlan(phone, spoil(ledger))).rejects.toThrow(cause);
  expect(phone.shared).toEqual([]);
});

test('progress only rises, and a cancel at any step shares and leaves nothing', async () => {
  const { ledger, phone, cache } = await photographed();
  const fractions = [];
  await sharePack(phone, ledger, EVERYTHING, { onProgress: (now) => fractions.push(now.fraction) });
  expect(fractions).toEqual([0, 0, 0.3, 0.6, 1]);

  for (let last = 1; last < fractions.length; last++) {
    const signal = { aborted: false };
    let steps = 0;
    const onProgress = () => (signal.aborted = ++steps >= last);
    expect(await sharePack(phone, ledger, EVERYTHING, { signal, onProgress })).toBe(false);
    expect(await cache()).toEqual([]);
  }
  expect(phone.shared).toHaveLength(1);
});

test('the organizer can stop on hearing that a source is missing', async () => {
  const { ledger, phone, cache } = await photographed();
  await phone.files.remove(phone.files.documentUri(ledger.receipts[1].sourcePath));
  vi.spyOn(phone.dialogs, 'confirm').mockResolvedValue(false);
  expect(await sharePack(phone, ledger)).toBe(false);
  expect([phone.shared, await cache()]).toEqual([[], []]);
});

test('a failed print leaves nothing behind, and the next export works', async () => {
  const { ledger, phone, cache } = await photographed();
  vi.spyOn(phone, 'print').mockRejectedValueOnce(new Error('No space left'));
  await expect(sharePack(phone, ledger)).rejects.toThrow('No space left');
  expect(await cache()).toEqual([]);
  expect(await sharePack(phone, ledger)).toBe(true);
});

test('a source that fails to draw is named, so that it can be unticked', async () => {
  const { ledger, phone } = await photographed();
  vi.spyOn(phone.pages, 'render').mockRejectedValue(new Error('Out of memory'));
  await expect(sharePack(phone, ledger)).rejects.toThrow(/source of R1 .* Out of memory/);
});

test('two exports at once print in turn, and each shares whole files', async () => {
  const { ledger, phone, cache } = await photographed();
  const events = [];
  async function print(job) {
    events.push('start');
    await setImmediate();
    events.push('end');
    return phone.print(job);
  }
  await Promise.all([1, 2].map(() => sharePack({ ...phone, print }, ledger)));
  expect(events).toEqual(['start', 'end', 'start', 'end']);
  expect(phone.shared[0]).toHaveLength(3);
  expect(phone.shared[1].map(textOf)).toEqual(phone.shared[0].map(textOf));
  expect(await cache()).toEqual([]);
});

test('past the image budget, appendices go on in numbered PDFs in the same sheet', async () => {
  const { ledger, phone } = await photographed(60);
  vi.spyOn(phone.pages, 'render').mockImplementation(async () => ({
    uri: await cachedFile(phone.files, new Uint8Array(290_000)),
    width: 1200,
    height: 1600,
  }));
  await sharePack(phone, ledger);
  const endings = phone.shared[0].map(({ name }) => name.replace(/.*\d\d\.\d\d/, ''));
  expect(endings).toEqual([' part 1 of 2.pdf', ' part 2 of 2.pdf', '.csv', '.json']);
  const parts = phone.shared[0].slice(0, 2).map(textOf);
  expect(parts.map((html) => html.match(/Part \d of 2/)[0])).toEqual([
    'Part 1 of 2',
    'Part 2 of 2',
  ]);
  expect(parts.join().match(/<img /g)).toHaveLength(60);
  expect(parts[0].length).toBeLessThan(20.1e6);
});
