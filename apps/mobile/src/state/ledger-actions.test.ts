import { addPerson, setMerchant, setSolePayer } from '@tallyslip/core';
import { beforeEach, expect, it } from 'vitest';
import { ledger, line, receipt } from '../../../../test/support/ledgers';
import { memoryRepository } from '../../../../test/support/memory-repository';
import { testSession } from '../../../../test/support/services';
import { changeLedger, changeReceipt, openSettlement, undoReceiptChange } from './ledger-actions';

const trip = ledger([receipt({ id: 'r1', lines: [line(600, ['ana'])] }), receipt({ id: 'r2' })]);
const settlementId = trip.settlement.id;
let phone;

beforeEach(async () => {
  phone = await testSession([trip], { openRepository: async () => memoryRepository() });
  await openSettlement(phone, settlementId);
});

const change = (receiptId, edit, undoGroup?) =>
  changeReceipt(phone, { settlementId, receiptId }, edit, undoGroup);

async function merchantsAfterUndo() {
  await undoReceiptChange(phone, settlementId);
  return (await phone.repository.loadLedger(settlementId)).receipts.map((one) => one.merchant);
}

it('undoes the keystrokes in one field as one step', async () => {
  await change('r1', setSolePayer('ben'));
  for (const typed of ['T', 'Ta', 'Tas']) await change('r1', setMerchant(typed), 'merchant');
  expect(await merchantsAfterUndo()).toEqual(['Café', 'Café']);
  await undoReceiptChange(phone, settlementId);
  expect(phone.store.getState()).toMatchObject({ ledger: trip, undoable: [] });
});

it('undoes only within the receipt that was edited last', async () => {
  await change('r1', setMerchant('Tasca'));
  await change('r2', setMerchant('Taxi'));
  expect(await merchantsAfterUndo()).toEqual(['Tasca', 'Café']);
  expect(await merchantsAfterUndo()).toEqual(['Tasca', 'Café']);
});

it('does not undo across a change to the settlement', async () => {
  await change('r1', setMerchant('Tasca'));
  await changeLedger(phone, settlementId, addPerson('Dee'));
  expect(await merchantsAfterUndo()).toEqual(['Tasca', 'Café']);
});
