import { SOURCE_REFUSALS, UserError } from '@tallyslip/core';
import { describe, expect, it } from 'vitest';
import { ledger } from '../../../../test/support/ledgers';
import { cachedFile, restart, testSession } from '../../../../test/support/services';
import { sha256Of, sourceBytes } from '../../../../test/support/sources';
import { addSource, pickSource } from './source-actions';

const trip = ledger();
const request = { settlementId: trip.settlement.id, sourceKind: 'camera' };
const receiptsOn = async ({ repository }) =>
  (await repository.loadLedger(trip.settlement.id)).receipts;
const add = async (phone, bytes) =>
  addSource(phone, request, await cachedFile(phone.services.files, bytes));

it('stores and hashes the original bytes under their true type, and keeps no other copy', async () => {
  const [phone, bytes] = [await testSession([trip]), sourceBytes('photo', 'image/heic')];
  const sourcePath = `receipts/${(await add(phone, bytes)).receiptId}.heic`;
  const { files } = phone.services;
  expect(files.contents).toEqual(new Map([[files.documentUri(sourcePath), bytes]]));
  expect(await receiptsOn(phone)).toMatchObject([
    { sourcePath, sourceKind: 'camera', sourceMime: 'image/heic', sourceSha256: sha256Of(bytes) },
  ]);
});

it.for([
  ['This file is empty', () => ''],
  ['the limit is 25 MB', () => new Uint8Array(25e6 + 1)],
  ['Choose a JPEG, PNG, HEIC or PDF', () => 'GIF89a'],
  ['damaged or cut off', () => sourceBytes('cut off')],
])('refuses a file with “%s”, and leaves nothing behind', async ([cause, content]) => {
  const pages = { countPages: () => Promise.reject(new UserError(SOURCE_REFUSALS.damaged)) };
  const phone = await testSession([trip], { pages });
  await expect(add(phone, content())).rejects.toThrow(cause);
  expect([await receiptsOn(phone), phone.services.files.contents.size]).toEqual([[], 0]);
});

describe('a photo taken while the system had killed the app', () => {
  async function killedInTheCamera() {
    const phone = await testSession([trip]);
    const pending = [await pickSource(phone, request)];
    phone.services.picker.recoverPending = async () => pending.pop() ?? null;
    return phone;
  }

  it('is added at the next start', async () => {
    const phone = await restart((await killedInTheCamera()).services);
    expect(await receiptsOn(phone)).toMatchObject([{ sourceKind: 'camera' }]);
    expect(phone.services.files.contents.size).toBe(1);
  });

  it('is swept away, with the reason, if it cannot be added', async () => {
    const { repository, services } = await killedInTheCamera();
    await repository.deleteAll();
    await expect(restart(services)).rejects.toThrow('This settlement was deleted.');
    expect(services.files.contents.size).toBe(0);
  });
});
