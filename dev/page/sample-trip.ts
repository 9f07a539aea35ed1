import {
  addPerson,
  assignRest,
  breakdownOf,
  convertReceipt,
  inSequence,
  markReviewed,
  paintLine,
  recordRepayment,
  saveAdjustment,
  setPrintedTotal,
  setReceiptCurrency,
  setSolePayer,
  type ReceiptEdit,
} from '@tallyslip/core';
import type { Services } from '@/platform/services';
import { changeLedger, changeReceipt, createSettlement } from '@/state/ledger-actions';
import { readReceipt } from '@/state/reading-actions';
import { openSession } from '@/state/session';
import { addSource } from '@/state/source-actions';
import { CAFE, DINNER, GROCERY, HOTEL, type Sample } from '../samples/receipts';
import { copyToCache } from '../stand-ins/files';
import { urlOf } from './sample-urls';

/** Gives lines, by their place on the receipt, to these people. */
const had = (personIds: string[], ...places: number[]): ReceiptEdit[] =>
  places.map(
    (place) =>
      (receipt, ...rest) =>
        paintLine(receipt.lines[place]?.id ?? '', personIds)(receipt, ...rest),
  );

const tipAfterPrinting: ReceiptEdit[] = [
  (receipt, ledger, context) =>
    saveAdjustment({
      id: context.newId(),
      kind: 'tip',
      inputType: 'percent',
      value: 1800,
      allocation: 'proportional',
    })(receipt, ledger, context),
  (receipt, ledger, context) =>
    setPrintedTotal(breakdownOf(receipt, ledger.people).computedTotalMinor)(
      receipt,
      ledger,
      context,
    ),
];

/** Reads the sample receipts and shares them out, through the actions that the screens use. */
export async function addSampleTrip(services: Services) {
  const session = await openSession(services);
  const settlementId = await createSettlement(session, {
    title: 'Weekend by the lake',
    currencyCode: 'USD',
  });
  const addPeople = inSequence(...['Ana', 'Ben', 'Chloe', 'Diego'].map(addPerson));
  const everyone = (await changeLedger(session, settlementId, addPeople)).people.map(
    ({ id }) => id,
  );
  const [ana, ben, chloe, diego] = everyone as [string, string, string, string];

  async function add(sample: Sample, payerId: string, ...changes: (ReceiptEdit | ReceiptEdit[])[]) {
    const picked = await copyToCache(urlOf(sample));
    const address = await addSource(session, { settlementId, sourceKind: 'files' }, picked);
    await readReceipt(session, address);
    for (const change of [
      ...changes.flat(),
      assignRest(everyone),
      setSolePayer(payerId),
      markReviewed,
    ]) {
      await changeReceipt(session, address, change);
    }
  }

  await add(
    DINNER,
    ana,
    had([ben, chloe, diego], 5),
    had([ana], 2, 6),
    had([chloe], 3),
    had([ben], 4),
    had([diego], 7),
    tipAfterPrinting,
  );
  await add(GROCERY, ben);
  await add(HOTEL, chloe, had([ana, ben], 0), had([chloe, diego], 1));
  await add(
    CAFE,
    diego,
    had([chloe], 0),
    had([diego], 1, 2),
    setReceiptCurrency('CHF'),
    convertReceipt(1509),
  );
  await changeLedger(
    session,
    settlementId,
    recordRepayment({ fromId: ben, toId: chloe, amountMinor: 10000 }),
  );
}
