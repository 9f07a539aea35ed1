import {
  addPerson,
  finalize,
  paintLine,
  reopen,
  saveLine,
  setMerchant,
  setReceiptCurrency,
} from '@tallyslip/core';
import { describe, expect, it, vi } from 'vitest';
import { sharePack } from '@/features/export/share-pack';
import * as actions from '@/state/ledger-actions';
import { readReceipt } from '@/state/reading-actions';
import { addSource } from '@/state/source-actions';
import { backupOf, dinner, everythingOn, restoreFrom } from '../backup/phone';
import { fixedRecognizer } from '../support/fixed-recognizer';
import { ledger, line } from '../support/ledgers';
import { cachedFile, testSession } from '../support/services';
import { sourceBytes } from '../support/sources';
import { DRAFT } from './writing-actions';

const settlementId = DRAFT.settlement.id;
const first = { settlementId, receiptId: 'r1' };
const other = ledger([], { people: [] });

async function opened(start = DRAFT, overrides = {}) {
  const phone = await testSession([start, other], overrides);
  await actions.openSettlement(phone, start.settlement.id);
  return phone;
}

/** What is stored, having checked that the screen shows just that. */
async function shown({ store, repository }) {
  const stored = await repository.loadLedger(store.getState().ledger.settlement.id);
  expect(store.getState().ledger).toEqual(stored);
  return stored;
}

const twice = async (action) =>
  (await Promise.allSettled([action(0), action(1)])).map(({ reason }) => reason?.message);

const addPhoto = async (phone, label, attachTo?) =>
  addSource(
    phone,
    { settlementId, sourceKind: 'photos', attachTo },
    await cachedFile(phone.services.files, sourceBytes(label)),
  );

describe('a double tap', () => {
  it('adds a person once', async () => {
    const phone = await opened();
    const errors = await twice(() => actions.changeLedger(phone, settlementId, addPerson('Eve')));
    expect(errors).toEqual([undefined, expect.stringContaining('Eve is already here')]);
    expect((await shown(phone)).people).toHaveLength(5);
  });

  it('finalizes once', async () => {
    const phone = await opened();
    expect(await twice(() => actions.changeLedger(phone, settlementId, finalize))).toEqual([
      undefined,
      undefined,
    ]);
    expect((await shown(phone)).settlement.status).toBe('finalized');
  });

  it('on Reopen records each paid transfer once', async () => {
    const phone = await opened(dinner);
    await twice(() =>
      actions.changeLedger(phone, dinner.settlement.id, reopen(dinner.snapshot.transfers)),
    );
    expect((await shown(phone)).receipts.filter(({ repayment }) => repayment)).toHaveLength(2);
  });

  it('deletes one receipt', async () => {
    const phone = await opened();
    expect(await twice(() => actions.deleteReceipt(phone, first))).toEqual([undefined, undefined]);
    expect((await shown(phone)).receipts.map(({ id }) => id)).toEqual(['r2', 'typed']);
    expect([...phone.services.files.contents.keys()]).toEqual([
      'file:///documents/receipts/r2.jpg',
    ]);
  });

  it('on Attach keeps the first source, and nothing of the second', async () => {
    const phone = await opened();
    const { files } = await everythingOn(phone);
    const errors = await twice((tap) => addPhoto(phone, `photo ${tap}`, 'typed'));
    expect(errors).toEqual([undefined, 'This receipt already has a source.']);
    expect((await everythingOn(phone)).files).toEqual({
      ...files,
      'file:///documents/receipts/typed.jpg': sourceBytes('photo 0'),
    });
  });

  it('on Restore adds the backup once', async () => {
    const old = await testSession([dinner]);
    const [backup, phone] = [await backupOf(old), await testSession()];
    expect(await twice(() => restoreFrom(phone, backup))).toEqual([undefined, undefined]);
    expect(await everythingOn(phone)).toEqual(await everythingOn(old));
  });
});

describe('taps faster than the disk', () => {
  it('all count, in order', async () => {
    const phone = await opened();
    const paint = (personId) =>
      actions.changeReceipt(phone, first, paintLine(DRAFT.receipts[0].lines[0].id, [personId]));
    await Promise.all([
      ...['ana', 'dee', 'ben', 'ana', 'cy'].map(paint),
      actions.undoReceiptChange(phone, settlementId),
    ]);
    const { shares } = (await shown(phone)).receipts[0].lines[0];
    expect(shares.map(({ personId }) => personId)).toEqual(['cy', 'dee', 'ana']);
  });

  it('do not let a deletion sweep away a source that is being added', async () => {
    const phone = await opened();
    const { files, pages } = phone.services;
    let deleting;
    pages.countPages = async () => {
      deleting = actions.deleteReceipt(phone, first);
      await new Promise((resolve) => setImmediate(resolve));
      return 1;
    };
    const { receiptId } = await addPhoto(phone, 'new');
    await deleting;
    expect(await files.list(files.documentUri('receipts'))).toEqual(['r2.jpg', `${receiptId}.jpg`]);
  });

  it('do not bring a deleted receipt or settlement back', async () => {
    const phone = await opened();
    const rename = () => actions.changeReceipt(phone, first, setMerchant('Late'));
    void actions.deleteReceipt(phone, first);
    await expect(rename()).rejects.toThrow('This receipt was deleted.');
    void actions.deleteSettlement(phone, settlementId);
    await expect(addPhoto(phone, 'late')).rejects.toThrow('This settlement was deleted.');
    expect(await everythingOn(phone)).toEqual({ ledgers: [other], files: {} });
  });
});

describe('while a receipt is being read', () => {
  /** Holds recognition until `meanwhile` is done. Gives the receipt as it is stored in the end. */
  async function whileReading(meanwhile, attachTo?) {
    let finish;
    const held = new Promise((resolve) => (finish = resolve));
    const recognize = vi.fn((path, _options) => held.then(() => fixedRecognizer().recognize(path)));
    const phone = await opened(DRAFT, { recognizer: { recognize } });
    const address = await addPhoto(phone, 'new', attachTo);
    const reading = readReceipt(phone, address);
    await vi.waitUntil(() => recognize.mock.calls.length > 0);
    await meanwhile(phone, address);
    const wasStopped = recognize.mock.calls[0][1].signal.aborted;
    finish();
    await reading;

    expect(recognize).toHaveBeenCalledOnce();
    expect(phone.store.getState().readings).toEqual({});
    const stored = await phone.repository.loadLedger(settlementId);
    return {
      phone,
      wasStopped,
      receipt: stored?.receipts.find(({ id }) => id === address.receiptId),
    };
  }

  it('leaving for another settlement lets it finish there', async () => {
    const { phone, receipt } = await whileReading((phone) =>
      actions.openSettlement(phone, other.settlement.id),
    );
    expect(receipt.lines.map(({ amountMinor }) => amountMinor)).toEqual([600, 400]);
    expect(await shown(phone)).toEqual(other);
  });

  it('deleting another settlement leaves this one open and reading', async () => {
    const { phone, receipt } = await whileReading((phone) =>
      actions.deleteSettlement(phone, other.settlement.id),
    );
    expect(receipt.printedTotalMinor).toBe(1101);
    expect((await shown(phone)).receipts).toContainEqual(receipt);
  });

  it('opening it again starts no second reading', async () => {
    const { receipt } = await whileReading(readReceipt);
    expect(receipt.lines).toHaveLength(2);
  });

  it('Cancel keeps the source, and adds no lines', async () => {
    const { receipt, wasStopped } = await whileReading(({ store }, { receiptId }) =>
      store.getState().readings[receiptId].cancel(),
    );
    expect(wasStopped).toBe(true);
    expect(receipt).toMatchObject({ lines: [], sourceMime: 'image/jpeg' });
  });

  it('what is typed is not replaced', async () => {
    const { receipt } = await whileReading(async (phone, address) => {
      await actions.changeReceipt(phone, address, setMerchant('Tasca'));
      await actions.changeReceipt(phone, address, saveLine(line(250, [])));
    });
    expect(receipt).toMatchObject({
      merchant: 'Tasca',
      date: '2027-01-02',
      lines: [{ amountMinor: 250 }],
    });
  });

  it('choosing yen does not turn the 6.00 that was read into 600', async () => {
    const { receipt } = await whileReading((phone, address) =>
      actions.changeReceipt(phone, address, setReceiptCurrency('JPY')),
    );
    expect(receipt).toMatchObject({ foreign: { currencyCode: 'JPY' }, lines: [] });
  });

  it('finalizing keeps the settlement as it was finalized', async () => {
    const { receipt } = await whileReading(
      (phone) => actions.changeLedger(phone, settlementId, finalize),
      'typed',
    );
    expect(receipt.ocrText).toBeUndefined();
  });

  it.for([
    ['the receipt', actions.deleteReceipt, 2],
    ['its settlement', (phone) => actions.deleteSettlement(phone, settlementId), 0],
    ['all data', actions.deleteAllData, 0],
  ])('deleting %s stops it, and leaves nothing of it', async ([, remove, filesLeft]) => {
    const { phone, receipt, wasStopped } = await whileReading(remove);
    expect([receipt, wasStopped]).toEqual([undefined, true]);
    expect(phone.services.files.contents.size).toBe(filesLeft);
  });
});

describe('two exports at once', () => {
  it('print one after the other, offer the same files, and leave none', async () => {
    const phone = await opened(dinner);
    const { services } = phone;
    const before = await everythingOn(phone);
    const { print } = services;
    const events = [];
    services.print = async (job) => {
      events.push('start');
      await new Promise((resolve) => setImmediate(resolve));
      events.push('end');
      return print(job);
    };

    expect(await twice(() => sharePack(services, dinner))).toEqual([undefined, undefined]);
    expect(events).toEqual(['start', 'end', 'start', 'end']);
    expect(services.shared[0]).toHaveLength(3);
    expect(services.shared[1]).toEqual(services.shared[0]);
    expect(await everythingOn(phone)).toEqual(before);
  });
});
