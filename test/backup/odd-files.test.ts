import { UserError } from '@tallyslip/core';
import { writePack } from '@tallyslip/core/pack';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';
import { ledger, peopleNamed } from '../support/ledgers';
import { testSession } from '../support/services';
import { sha256Of, sourceBytes } from '../support/sources';
import { backupOf, dinner, everythingOn, restoreFrom, rezipped, withReplaced } from './phone';

const porto = ledger([], { title: 'Porto', people: peopleNamed('Di') });
const original = await testSession([porto, dinner]);
const zip = await backupOf(original);
const json = writePack(dinner);
const PACK = `settlements/${dinner.settlement.id}.json`;

const renamed = (to) =>
  Object.fromEntries(Object.entries(unzipSync(zip)).map(([path, bytes]) => [to(path), bytes]));

/** Overwrites a field in an entry's record in the zip's directory. */
function withField(archive, path, field, value) {
  const [offset, length] = { flags: [8, 2], method: [10, 2], size: [24, 4] }[field];
  const bytes = Buffer.from(archive);
  bytes.writeUIntLE(value, bytes.lastIndexOf(path) - 46 + offset, length);
  return bytes;
}

const emptyFiles = (count) =>
  Object.fromEntries(Array.from({ length: count }, (_, at) => [`f${at}`, new Uint8Array()]));

it.each(
  Object.entries({
    'deflated, in another order': () =>
      zipSync(Object.fromEntries(Object.entries(unzipSync(zip)).reverse())),
    'as Finder does, in a folder and with resource forks': () =>
      zipSync({
        'Sicherung für Jo/.DS_Store': strToU8('Bud1'),
        ...renamed((path) => `__MACOSX/Sicherung für Jo/${path.replace(/[^/]+$/, '._$&')}`),
        ...renamed((path) => `Sicherung für Jo/${path}`),
      }),
    'as PowerShell does, with backslashes': () =>
      zipSync(renamed((path) => `Backup/${path}`.replaceAll('/', '\\'))),
    'as Zip64': () => zipSync({ ...emptyFiles(66_000), ...unzipSync(zip) }, { level: 0 }),
  }),
)('restores a backup that was zipped again %s', async (_, file) => {
  const phone = await testSession();
  await restoreFrom(phone, file());
  expect(await everythingOn(phone)).toEqual(await everythingOn(original));
});

describe('changes nothing, and names the cause', () => {
  const withPhoto = (archive, bytes) =>
    rezipped(archive, (all) => (all['receipts/r2.jpg'] = bytes));
  const html = strToU8('<html></html>');
  const htmlAsPhoto = withPhoto(
    withReplaced(zip, PACK, dinner.receipts[1].sourceSha256, sha256Of(html)),
    html,
  );

  it.each([
    ['an empty file', '', 'is empty'],
    ['a cut-off pack', json.slice(0, 900), 'cut off'],
    ['a cut-off zip', zip.subarray(0, zip.length - 30), 'cut off'],
    ['the first bytes of a zip', zip.subarray(0, 4), 'cut off'],
    ['a photo', sourceBytes('photo'), 'not a Tallyslip backup or pack'],
    ['a CSV', 'record,receipt\r\nshare,R1', 'not a Tallyslip pack'],
    ['a pack saved as Latin-1', Buffer.from(json, 'latin1'), 'UTF-8'],
    ['another zip', zipSync({ 'word/document.xml': html }), 'not a Tallyslip backup'],
    ['two backups in one zip', zipSync({ a: unzipSync(zip), b: unzipSync(zip) }), 'several'],
    ['a newer pack', json.replace('"version": 1', '"version": 2'), 'pack is version 2'],
    [
      'a newer backup',
      withReplaced(zip, 'tallyslip-backup.json', ': 1', ': 3'),
      'backup is version 3',
    ],
    ['an oversized pack', json.padEnd(50_000_001), 'a pack can have 50 MB'],
    ['an oversized pack in a zip', withField(zip, PACK, 'size', 3e9), 'a pack can have 50 MB'],
    ['an oversized source', withField(zip, 'receipts/r2.jpg', 'size', 26e6), 'limit is 25 MB'],
    ['a locked zip', withField(zip, PACK, 'flags', 1), 'password'],
    ['a zip compressed with LZMA', withField(zip, PACK, 'method', 14), 'Deflate'],
    [
      'a zip without one of its packs',
      rezipped(zip, (all) => delete all[PACK]),
      `${PACK} is missing`,
    ],
    [
      'a zip without one of its photos',
      rezipped(zip, (all) => delete all['receipts/r2.jpg']),
      'r2.jpg is missing',
    ],
    ['a swapped photo', withPhoto(zip, sourceBytes('other')), 'r2.jpg was changed'],
    ['a source of another type', htmlAsPhoto, 'r2.jpg is not the type'],
    [
      'altered balances',
      withReplaced(zip, PACK, '"owedMinor":668', '"owedMinor":1'),
      'do not give the balances',
    ],
  ])('given %s', async (_, file, cause) => {
    const phone = await testSession([ledger([], { people: peopleNamed('Eve') })]);
    const before = await everythingOn(phone);
    const error = await restoreFrom(phone, file).catch((refusal) => refusal);
    expect(error).toBeInstanceOf(UserError);
    expect(error.message).toContain(cause);
    expect(await everythingOn(phone)).toEqual(before);
  });

  it('as soon as an entry inflates past its stated size', async () => {
    const bomb = rezipped(zip, (all) => (all[PACK] = new Uint8Array(60_000_000)));
    const phone = await testSession();
    const reads = vi.spyOn(phone.services.files, 'read');
    await expect(restoreFrom(phone, withField(bomb, PACK, 'size', 1000))).rejects.toThrow(
      'damaged',
    );
    expect(reads.mock.calls.filter(([, range]) => range?.length === 16 * 1024)).toHaveLength(1);
  });

  it('given a damaged photo of a settlement that would be skipped', async () => {
    const damaged = withPhoto(zip, sourceBytes('other'));
    await expect(restoreFrom(await testSession([dinner]), damaged)).rejects.toThrow('SHA-256');
  });
});

it('with any one byte changed, restores everything exactly or refuses everything', async () => {
  const whole = await everythingOn(original);
  const archives = fc.constantFrom(
    zip,
    rezipped(zip, () => {}),
  );
  await fc.assert(
    fc.asyncProperty(archives, fc.noBias(fc.nat()), fc.nat(255), async (archive, at, value) => {
      const phone = await testSession();
      const damaged = archive.with(at % archive.length, value);
      const outcome = await restoreFrom(phone, damaged).catch((error) => error);
      const expected = outcome instanceof UserError ? { ledgers: [], files: {} } : whole;
      expect(await everythingOn(phone)).toEqual(expected);
    }),
    { numRuns: 400 },
  );
});
