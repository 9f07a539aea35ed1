import fc from 'fast-check';
import { expect, it } from 'vitest';
import { finalizedLedgers } from '../../../../test/support/arbitraries';
import {
  adjustment,
  amountsOf,
  customLine,
  edited,
  finalized,
  ledger,
  line,
  netsOf,
  peopleNamed,
  receipt,
  weightedLine,
} from '../../../../test/support/ledgers';
import { addPerson } from '../edits/people';
import { addReceipt } from '../edits/receipts';
import { checkLedger, verifiedSnapshot } from './check-ledger';

const times = (length, make) => Array.from({ length }, (_, index) => make(index));
const soup = receipt({ lines: [line(600, ['ben'])] });
const closed = finalized(ledger([soup]));
const withLine = (one) => ({ lines: [one] });
const withAdjustment = (...given) => ({ adjustments: [adjustment(...given)] });

it.for([
  ['whole number of minor units', withLine(line(1.5, []))],
  ['one trillion minor units', withLine(line(-1e12 - 1, []))],
  ['one trillion minor units', { printedTotalMinor: 1e12 + 1 }],
  [
    'one trillion minor units',
    { ...withLine(line(1e12, [])), ...withAdjustment('tip', 10_001, { inputType: 'percent' }) },
  ],
  ['not in this settlement', withLine(line(1, ['dee']))],
  ['listed twice', withLine(line(1, ['ana', 'ana']))],
  ['A weight is a whole number from 1', withLine(weightedLine(1, { ana: 0 }))],
  ['the sign of its line', withLine(customLine(-5, { ana: -6, ben: 1 }))],
  ['the sign of its line', withLine(customLine(0, { ana: -5, ben: 5 }))],
  ['A quantity must be more than 0', withLine(line(1, [], { quantity: 0 }))],
  ['200 characters at most', withLine(line(1, [], { description: 'x'.repeat(201) }))],
  ['follows an item that is not', withLine(line(1, [], { id: 'self', followsLineId: 'self' }))],
  ['without a sign', withAdjustment('discount', -5)],
  ['1000% at most', withAdjustment('tax', 100_001, { inputType: 'percent' })],
  ['applies to a line that is not', withAdjustment('tax', 5, { onlyLines: { lineIds: ['gone'] } })],
  ['A payment must be more than 0', { payments: amountsOf({ ana: 600, ben: 0 }) }],
  ['A payment must be more than 0', { payments: amountsOf({ ana: null }) }],
  ['not a calendar day', { date: '2027-02-30' }],
  ['do not sum to the CHF total', { foreign: { currencyCode: 'CHF', totalMinor: 600 } }],
  ['one line for one person', { repayment: true, ...withLine(line(600, ['ben', 'cy'])) }],
  ['reviewed only when it adds up', { reviewState: 'reviewed', printedTotalMinor: 601 }],
  ['2000 lines at most', { lines: times(2001, () => line(1, [])) }],
  ['50 adjustments at most', { adjustments: times(51, () => adjustment('fee', 1)) }],
])('refuses a receipt, by its number, with “%s”', ([cause, fields]) => {
  expect(() => checkLedger(ledger([receipt(), { ...soup, ...fields }]))).toThrow(
    new RegExp(`^Receipt R2: .*${cause}`),
  );
});

it.for([
  ['A draft has no snapshot', { settlement: ledger().settlement }],
  ['needs its snapshot', { snapshot: undefined }],
  ['could not be: Review R1 Café', { receipts: [soup] }],
  ['do not give the balances', { snapshot: { ...closed.snapshot, transfers: [] } }],
  ['do not give the balances', { snapshot: { ...closed.snapshot, balances: [] } }],
  ['Ana is already here', { people: peopleNamed('Ana', 'Ben', 'ANA') }],
])('refuses a settlement with “%s”', ([cause, fields]) => {
  expect(() => checkLedger({ ...closed, ...fields })).toThrow(cause);
});

it('accepts any settlement that the app finalized, and gives no snapshot for a draft', () => {
  fc.assert(
    fc.property(finalizedLedgers, (trip) => {
      checkLedger(trip);
      expect(verifiedSnapshot(structuredClone(trip))).toEqual(trip.snapshot);
    }),
  );
  expect(() => verifiedSnapshot(ledger([soup]))).toThrow('Finalize it first.');
});

it('holds up to 100 people and 2,000 receipts', () => {
  const full = ledger(
    times(2000, () => receipt()),
    { people: peopleNamed(...times(100, String)) },
  );
  checkLedger(full);
  expect(() => edited(full, addPerson('Dee'))).toThrow('100 people at most');
  expect(() => edited(full, addReceipt({ id: 'more' }))).toThrow('2000 receipts at most');
});

it('keeps balances exact up to magnitudes of 10^15, and refuses one unit more', () => {
  const largest = ledger(times(1000, () => receipt({ lines: [line(1e12, ['ana', 'ben', 'cy'])] })));
  checkLedger(largest);
  expect(netsOf(largest)).toEqual({
    ana: 666_666_666_666_000,
    ben: -333_333_333_333_000,
    cy: -333_333_333_333_000,
  });
  expect(() => edited(largest, addReceipt({ id: 'more', lines: [line(-1, [])] }))).toThrow(
    'too large together',
  );
});
