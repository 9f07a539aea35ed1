import { finalize, joinReceipts, paintLine, reopen, settle, type Ledger } from '@tallyslip/core';
import { backUp } from '@/features/backup/back-up';
import { restore } from '@/features/backup/restore';
import { sharePack } from '@/features/export/share-pack';
import * as actions from '@/state/ledger-actions';
import { readReceipt } from '@/state/reading-actions';
import type { Session } from '@/state/session';
import { addSource } from '@/state/source-actions';
import { backupOf, photographed } from '../backup/phone';
import { edited, finalized, ledger, PEOPLE, receipt } from '../support/ledgers';
import { testSession, type TestServices } from '../support/services';
import { sourceBytes, sourceOf } from '../support/sources';

type Phone = Session & { services: TestServices };

interface WritingAction {
  /** What the phone holds and has open. The draft, unless given. */
  start?: Ledger;
  prepare?(phone: Phone): Promise<unknown>;
  run(phone: Phone): Promise<unknown>;
}

const people = [...PEOPLE, { id: 'dee', name: 'Dee', sortOrder: 3 }];
const closed = finalized(
  ledger([photographed('r1'), photographed('r2'), receipt({ id: 'typed' })], { people }),
);
export const DRAFT = edited(closed, reopen());

const settlementId = DRAFT.settlement.id;
const address = { settlementId, receiptId: 'r1' };
const unread = {
  ...DRAFT,
  receipts: [receipt({ id: 'r1', ...sourceOf('r1'), printedTotalMinor: null })],
};
const backup = await backupOf(await testSession([closed]));

const tap = (phone: Phone) =>
  actions.changeReceipt(phone, address, paintLine(DRAFT.receipts[0]!.lines[0]!.id, ['ana']));

/** The picker's copy is on the disk before the app makes its first call. */
function picked({ services: { files } }: Phone, bytes: Uint8Array = sourceBytes('new')) {
  files.contents.set(files.cacheUri('picked'), bytes);
  return files.cacheUri('picked');
}

export const WRITING_ACTIONS: Record<string, WritingAction> = {
  'creating a settlement': {
    run: (phone) => actions.createSettlement(phone, { title: 'Porto', currencyCode: 'EUR' }),
  },
  'adding a source': {
    run: (phone) => addSource(phone, { settlementId, sourceKind: 'camera' }, picked(phone)),
  },
  'attaching a source': {
    run: (phone) =>
      addSource(phone, { settlementId, sourceKind: 'photos', attachTo: 'typed' }, picked(phone)),
  },
  'reading a receipt': { start: unread, run: (phone) => readReceipt(phone, address) },
  'editing a line': { run: tap },
  'undoing an edit': {
    prepare: tap,
    run: (phone) => actions.undoReceiptChange(phone, settlementId),
  },
  'editing two receipts at once': {
    run: (phone) => actions.changeLedger(phone, settlementId, joinReceipts('dee', ['r1', 'r2'])),
  },
  'deleting a receipt': { run: (phone) => actions.deleteReceipt(phone, address) },
  'deleting a settlement': { run: (phone) => actions.deleteSettlement(phone, settlementId) },
  finalizing: { run: (phone) => actions.changeLedger(phone, settlementId, finalize) },
  'reopening with paid transfers': {
    start: closed,
    run: (phone) => actions.changeLedger(phone, settlementId, reopen(settle(closed).transfers)),
  },
  exporting: { start: closed, run: ({ services }) => sharePack(services, closed) },
  'backing up': { run: (phone) => backUp(phone) },
  restoring: { run: (phone) => restore(phone, picked(phone, backup)) },
  'deleting all data': { run: actions.deleteAllData },
};
