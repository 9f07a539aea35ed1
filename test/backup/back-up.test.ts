import { unzipSync } from 'fflate';
import { afterEach, expect, it, vi } from 'vitest';
import { backUp, lastBackupAt } from '@/features/backup/back-up';
import { ledger, NOW, peopleNamed, receipt } from '../support/ledgers';
import { testSession } from '../support/services';
import { sha256Of, sourceBytes, sourceOf } from '../support/sources';
import { backupOf, dinner, everythingOn, NOTHING, restoreFrom } from './phone';

afterEach(() => void vi.restoreAllMocks());

async function phoneWithPhoto(content: string) {
  const photo = sourceBytes(content);
  const source = { ...sourceOf('big'), sourceSha256: sha256Of(photo) };
  const phone = await testSession([ledger([receipt({ id: 'big', ...source })])]);
  await phone.services.files.write('file:///documents/receipts/big.jpg', photo);
  return phone;
}

it('shares one zip of packs and sources, notes the time, and leaves no copy behind', async () => {
  const phone = await testSession([dinner]);
  const before = await everythingOn(phone);
  expect(await backUp(phone)).toEqual({ leftOut: [] });

  const [[{ name, mime, bytes }]] = phone.services.shared;
  expect(name).toMatch(/^Tallyslip-backup-2027-01-0\d-\d{4}\.zip$/);
  expect(mime).toBe('application/zip');
  expect(Object.keys(unzipSync(bytes))).toEqual([
    `settlements/${dinner.settlement.id}.json`,
    'receipts/r1.jpg',
    'receipts/r2.jpg',
    'tallyslip-backup.json',
  ]);
  expect(await lastBackupAt(phone.services)).toBe(NOW);
  expect(await everythingOn(phone)).toEqual(before);
});

it('does not count a backup whose share sheet was cancelled', async () => {
  const phone = await testSession([dinner]);
  phone.services.sharer.shareFiles = async () => 'cancelled';
  expect(await backUp(phone)).toBe('cancelled');
  expect(await lastBackupAt(phone.services)).toBeNull();
});

it('reports missing and changed sources, and the rest still restores', async () => {
  const phone = await testSession([dinner]);
  await phone.services.files.remove('file:///documents/receipts/r1.jpg');
  await phone.services.files.write('file:///documents/receipts/r2.jpg', 'something else');
  expect(await backUp(phone)).toEqual({
    leftOut: [
      'The source of R1 in “Lisbon” is missing.',
      'The source of R2 in “Lisbon” has changed.',
    ],
  });
  const result = await restoreFrom(await testSession(), phone.services.shared[0][0].bytes);
  expect(result).toEqual({ ...NOTHING, added: ['Lisbon'], withoutSource: 2 });
});

it('reports a settlement that was damaged on the phone, and the others still restore', async () => {
  const damaged = { ...dinner, snapshot: { ...dinner.snapshot!, transfers: [] } };
  const sound = ledger([], { title: 'Porto', people: peopleNamed('Di') });
  const phone = await testSession([damaged, sound]);
  expect(await backUp(phone)).toEqual({
    leftOut: [expect.stringMatching(/^“Lisbon” cannot be restored.*do not give the balances/)],
  });
  const result = await restoreFrom(await testSession(), phone.services.shared[0][0].bytes);
  expect(result).toEqual({ ...NOTHING, added: ['Porto'] });
});

it('refuses when there is nothing to back up, or no room for the zip', async () => {
  await expect(backUp(await testSession())).rejects.toThrow('nothing to back up');
  const phone = await testSession([dinner]);
  phone.services.files.freeBytes = async () => 10;
  await expect(backUp(phone)).rejects.toThrow('out of storage: this needs 1 MB');
});

it('moves the zip in small pieces both ways, whatever signatures a photo holds', async () => {
  const old = await phoneWithPhoto('PK\x07\x08PK\x03\x04PK\x01\x02PK\x05\x06'.repeat(200_000));
  const fresh = await testSession();
  const appends = vi.spyOn(old.services.files, 'append');
  const reads = vi.spyOn(fresh.services.files, 'read');
  await restoreFrom(fresh, await backupOf(old));

  const photoOn = ({ services }) =>
    services.files.contents.get('file:///documents/receipts/big.jpg');
  expect(sha256Of(photoOn(fresh))).toBe(sha256Of(photoOn(old)));
  expect(Math.max(...appends.mock.calls.map(([, bytes]) => bytes.length))).toBe(256 * 1024);
  expect(Math.max(...reads.mock.calls.map(([, range]) => range?.length ?? Infinity))).toBe(
    256 * 1024,
  );
});

it.each(['backup', 'restore'])('a %s shows progress, and Cancel leaves nothing', async (action) => {
  const old = await phoneWithPhoto('x'.repeat(1_000_000));
  const zip = await backupOf(old);
  const phone = action === 'backup' ? old : await testSession();
  const names = async () => [
    await phone.repository.listSettlements(),
    [...phone.services.files.contents.keys()],
    phone.services.shared.length,
  ];
  const before = await names();
  // A slow phone: every step takes a second.
  let clock = Date.parse(NOW);
  vi.spyOn(Date, 'now').mockImplementation(() => (clock += 1000));

  const seen = [];
  const signal = { aborted: false };
  const watch = {
    signal,
    onProgress: (fraction) => (signal.aborted = seen.push(fraction) > 0 && fraction > 0.6),
  };
  const result = action === 'backup' ? backUp(phone, watch) : restoreFrom(phone, zip, watch);

  expect(await result).toBe('cancelled');
  expect(seen).toEqual([...seen].sort((a, b) => a - b));
  expect(seen.at(-1)).toBeLessThan(1);
  expect(await names()).toEqual(before);
});
