import { changeDetails, reopen, settle } from '@tallyslip/core';
import { writePack } from '@tallyslip/core/pack';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { changeLedger, deleteAllData } from '@/state/ledger-actions';
import { draftLedgers, finalizedLedgers } from '../support/arbitraries';
import { finalized, ledger, line, receipt } from '../support/ledgers';
import { testSession } from '../support/services';
import { sourceBytes } from '../support/sources';
import { backupOf, dinner, everythingOn, NOTHING, restoreFrom } from './phone';

const anyLedger = fc.oneof(draftLedgers, finalizedLedgers);
const someLedgers = fc.uniqueArray(anyLedger, {
  minLength: 1,
  maxLength: 3,
  selector: ({ settlement }) => settlement.id,
});

async function rename(phone, { settlement: { id, currencyCode } }) {
  await changeLedger(phone, id, reopen());
  await changeLedger(phone, id, changeDetails({ title: 'Renamed since', currencyCode }));
}

describe('any data', () => {
  it('comes back after backup, delete-all and restore, and a second restore adds nothing', () =>
    fc.assert(
      fc.asyncProperty(someLedgers, async (ledgers) => {
        const phone = await testSession(ledgers);
        const before = await everythingOn(phone);
        const zip = await backupOf(phone);
        await deleteAllData(phone);
        for (const outcome of ['added', 'skipped']) {
          expect((await restoreFrom(phone, zip))[outcome]).toHaveLength(ledgers.length);
          expect(await everythingOn(phone)).toStrictEqual(before);
        }
      }),
      { numRuns: 40 },
    ));

  it('comes back from its JSON pack, but for sources and recognized text', () =>
    fc.assert(
      fc.asyncProperty(anyLedger, async (original) => {
        const phone = await testSession();
        const result = await restoreFrom(phone, writePack(original));
        const receipts = original.receipts.map(({ sourcePath, ocrText, ...rest }) => rest);
        expect(await everythingOn(phone)).toEqual({
          ledgers: [{ ...original, receipts }],
          files: {},
        });
        expect(result).toEqual({
          ...NOTHING,
          added: [original.settlement.title],
          withoutSource: original.receipts.filter(({ sourcePath }) => sourcePath).length,
        });
      }),
      { numRuns: 40 },
    ));

  it('counts as identical to its own JSON pack', () =>
    fc.assert(
      fc.asyncProperty(anyLedger, async (original) => {
        const result = await restoreFrom(await testSession([original]), writePack(original));
        expect(result).toEqual({ ...NOTHING, skipped: [original.settlement.title] });
      }),
      { numRuns: 40 },
    ));

  it('is added once, as a copy with its figures and sources, beside a version that differs', () =>
    fc.assert(
      fc.asyncProperty(anyLedger, async (original) => {
        const phone = await testSession([original]);
        const zip = await backupOf(phone);
        await rename(phone, original);
        const before = await everythingOn(phone);

        expect((await restoreFrom(phone, zip)).copied).toHaveLength(1);
        expect((await restoreFrom(phone, zip)).skipped).toHaveLength(1);

        const { ledgers, files } = await everythingOn(phone);
        const copy = ledgers.find(({ settlement }) => settlement.id !== original.settlement.id)!;
        const nets = (one) => settle(one).balances.map(({ netMinor }) => netMinor);
        expect(ledgers.filter((one) => one !== copy)).toEqual(before.ledgers);
        expect(files).toMatchObject(before.files);
        expect(copy.settlement.title).toMatch(/ \(restored\)$/);
        expect(nets(copy)).toEqual(nets(original));
        expect(copy.snapshot).toEqual(original.snapshot && settle(copy));
        expect(copy.receipts.map((one) => files[`file:///documents/${one.sourcePath}`])).toEqual(
          original.receipts.map((one) => one.sourcePath && sourceBytes(one.id, one.sourceMime)),
        );
      }),
      { numRuns: 40 },
    ));
});

describe('a restored settlement', () => {
  it('keeps its title and free ids when another settlement has the same people’s ids', async () => {
    const phone = await testSession([ledger([], { title: 'Porto' })]);
    expect(await restoreFrom(phone, writePack(dinner))).toMatchObject({ added: ['Lisbon'] });
    const added = await phone.repository.loadLedger(dinner.settlement.id);
    expect(added?.receipts.map(({ id }) => id)).toEqual(['r1', 'r2']);
    expect(added?.people.map(({ id }) => id)).toEqual(['id-1', 'id-2', 'id-3']);
    expect(await restoreFrom(phone, writePack(dinner))).toMatchObject({ skipped: ['Lisbon'] });
  });

  it('leaves the odd cent with the same person when new ids would break a tie the other way', async () => {
    const people = ['Ana', 'Ben'].map((name) => ({ id: name.toLowerCase(), name, sortOrder: 0 }));
    const tied = finalized(ledger([receipt({ lines: [line(101, ['ana', 'ben'])] })], { people }));
    let countdown = 999;
    const phone = await testSession([tied], { newId: () => `id-${countdown--}` });
    await rename(phone, tied);
    await restoreFrom(phone, writePack(tied));
    const copy = await phone.repository.loadLedger('id-999');
    expect(copy?.people.map(({ name }) => name)).toEqual(['Ana', 'Ben']);
    expect(settle(copy!).balances.map(({ owedMinor }) => owedMinor)).toEqual([51, 50]);
  });

  it('shortens a full-length title to make room for “(restored)”', async () => {
    const long = ledger([], { title: '🍋'.repeat(80) });
    const phone = await testSession([long]);
    await rename(phone, long);
    const { copied } = await restoreFrom(phone, writePack(long));
    expect(copied).toEqual([`${'🍋'.repeat(69)} (restored)`]);
  });

  it('is not skipped when the backup has a photo that the phone lacks or has lost', async () => {
    const [lost, fromJson] = [await testSession([dinner]), await testSession()];
    const zip = await backupOf(lost);
    await lost.services.files.remove('file:///documents/receipts/r2.jpg');
    await restoreFrom(fromJson, writePack(dinner));
    for (const phone of [lost, fromJson]) {
      expect(await restoreFrom(phone, zip)).toEqual({ ...NOTHING, copied: ['Lisbon (restored)'] });
      expect(await restoreFrom(phone, zip)).toEqual({ ...NOTHING, skipped: ['Lisbon'] });
    }
  });
});
