import { expect, it } from 'vitest';
import { fixedRecognizer } from '../../../../test/support/fixed-recognizer';
import { ledger, receipt } from '../../../../test/support/ledgers';
import { testSession } from '../../../../test/support/services';
import { sourceOf } from '../../../../test/support/sources';
import { readReceipt } from './reading-actions';

const unread = receipt({ id: 'r1', ...sourceOf('r1'), printedTotalMinor: null });
const trip = ledger([unread]);

async function readWith(recognizer) {
  const phone = await testSession([trip], { recognizer });
  const progress = [];
  phone.store.subscribe(({ readings }) => progress.push(readings.r1?.progress));
  await readReceipt(phone, { settlementId: trip.settlement.id, receiptId: 'r1' });
  const { receipts } = await phone.repository.loadLedger(trip.settlement.id);
  return { stored: receipts[0], progress };
}

it('shows progress, and then saves what it read', async () => {
  const { stored, progress } = await readWith(fixedRecognizer());
  expect([progress[0], ...progress.slice(-2)]).toEqual([0, 1, undefined]);
  expect(stored).toMatchObject({
    printedTotalMinor: 1101,
    lines: [{ description: 'Soup' }, { description: 'Salad' }],
    adjustments: [{ kind: 'tax', value: 101 }],
  });
});

it.for([
  ['finds nothing', fixedRecognizer([])],
  ['throws', { recognize: () => Promise.reject(new Error('Out of memory')) }],
])('leaves the receipt empty, but tried, if recognition %s', async ([, recognizer]) => {
  expect((await readWith(recognizer)).stored).toEqual({ ...unread, ocrText: '' });
});
