import { describe, expect, it } from 'vitest';
import {
  adjustment,
  amountsOf,
  edited,
  ledger,
  line,
  receipt,
  withFirstReceipt,
} from '../../../../test/support/ledgers';
import { sourceOf } from '../../../../test/support/sources';
import { removeAdjustment, saveAdjustment } from './adjustments';
import { moveLine, paintLine, removeLine, saveLine } from './lines';
import { setPayments, setSolePayer } from './payments';
import {
  attachSource,
  markReviewed,
  mayBePrepaid,
  removeReceipt,
  revertReceipt,
  setDate,
  setMerchant,
  setPrintedTotal,
} from './receipts';

const [soup, tax] = [line(600, ['ana']), adjustment('tax', 100)];
const draftOf = (fields) =>
  ledger([receipt({ lines: [soup, line(400, ['ben'])], adjustments: [tax], ...fields })]);
const reviewed = withFirstReceipt(draftOf({}), markReviewed);
const after = (start, ...changes) => withFirstReceipt(start, ...changes).receipts[0];

it.for([
  ['a line’s amount', 'unreviewed', saveLine({ ...soup, amountMinor: 601 })],
  ['a line’s people', 'unreviewed', paintLine(soup.id, ['cy'])],
  ['the number of lines', 'unreviewed', removeLine(soup.id)],
  ['an allocation', 'unreviewed', saveAdjustment({ ...tax, allocation: 'equal' })],
  ['the adjustments', 'unreviewed', removeAdjustment(tax.id)],
  ['the total', 'unreviewed', setPrintedTotal(null)],
  ['the payer', 'unreviewed', setSolePayer('ben')],
  ['the payer to the same one', 'reviewed', setSolePayer('ana')],
  ['the merchant', 'reviewed', setMerchant('Tasca')],
  ['the date', 'reviewed', setDate('2027-01-03')],
  [
    'a description and quantity',
    'reviewed',
    saveLine({ ...soup, description: 'Soup', quantity: 2 }),
  ],
  ['the order of lines', 'reviewed', moveLine(soup.id, 1)],
  ['its source', 'reviewed', attachSource(sourceOf('photo'))],
])('changing %s leaves a reviewed receipt %s', ([, expected, change]) => {
  expect(after(reviewed, change).reviewState).toBe(expected);
});

it.for([
  ['does not add up', { printedTotalMinor: 1150 }],
  ['has a line with nobody', { lines: [line(100, [])] }],
  ['has no payer', { payments: [] }],
  ['has no date', { date: null }],
  ['has a payer but no total', { printedTotalMinor: null, payments: amountsOf({ ana: null }) }],
])('refuses to review a receipt that %s', ([, fields]) => {
  expect(() => after(draftOf(fields), markReviewed)).toThrow('can be marked reviewed only when');
});

describe('a payment', () => {
  const blank = draftOf({ printedTotalMinor: null });
  const paid = (...changes) => after(blank, ...changes).payments.map((one) => one.amountMinor);

  it('is never assumed', () => {
    expect(paid(setPrintedTotal(1100))).toEqual([]);
  });

  it('of a sole payer follows the size of the total', () => {
    expect(paid(setSolePayer('ben'))).toEqual([null]);
    expect(paid(setSolePayer('ben'), setPrintedTotal(1100))).toEqual([1100]);
    expect(paid(setPrintedTotal(-400), setSolePayer('ben'))).toEqual([400]);
  });

  it('of one among several stays as it was entered', () => {
    expect(paid(setPayments(amountsOf({ ana: 1000, cy: 100 })), setPrintedTotal(1200))).toEqual([
      1000, 100,
    ]);
  });
});

it('reviews a total of 0 in one tap, even with a payer, and suspects a prepayment', () => {
  const free = after(
    draftOf({ adjustments: [adjustment('discount', 1000)] }),
    setSolePayer('ana'),
    markReviewed,
  );
  expect(free).toMatchObject({ reviewState: 'reviewed', payments: [] });
  expect([free, reviewed.receipts[0], receipt()].map(mayBePrepaid)).toEqual([true, false, false]);
});

it('undoes an edit together with the review that it ended, unless the receipt is gone', () => {
  const [earlier] = reviewed.receipts;
  expect(edited(withFirstReceipt(reviewed, removeLine(soup.id)), revertReceipt(earlier))).toEqual(
    reviewed,
  );
  expect(() => edited(reviewed, removeReceipt(earlier.id), revertReceipt(earlier))).toThrow(
    'was deleted',
  );
});
