import { expect, it } from 'vitest';
import {
  adjustment,
  customLine,
  ledger,
  line,
  netsOf,
  receipt,
  withFirstReceipt,
} from '../../../../test/support/ledgers';
import { reverseReceipt } from './returns';

it('turns every share and the payment around, and back again', () => {
  const lines = [line(1000, ['ana', 'ben', 'cy']), customLine(500, { ben: 500, cy: 0 })];
  const adjustments = [
    adjustment('tax', 150),
    adjustment('discount', 1000, { inputType: 'percent' }),
    adjustment('discount', 30),
  ];
  const purchase = ledger([receipt({ lines, adjustments })]);
  expect(netsOf(purchase)).toEqual({ ana: 1143, ben: -816, cy: -327 });

  const returned = withFirstReceipt(purchase, reverseReceipt);
  expect(returned.receipts[0].printedTotalMinor).toBe(-1470);
  expect(netsOf(returned)).toEqual({ ana: -1143, ben: 816, cy: 327 });
  expect(netsOf(withFirstReceipt(returned, reverseReceipt))).toEqual(netsOf(purchase));
});
