import { expect, it } from 'vitest';
import { receipt } from '../../../../test/support/ledgers';
import { duplicatesIn } from './duplicates';

const CONVERTED = { printedTotalMinor: 987, foreign: { currencyCode: 'JPY', totalMinor: 1500 } };

it.for([
  [true, 'the same merchant, date and total', {}, { merchant: 'CAFÉ' }],
  [true, 'the same file', { sourceSha256: 'ab' }, { sourceSha256: 'ab', date: null }],
  [true, 'the same total before a conversion', CONVERTED, {}],
  [false, 'another date', {}, { date: '2027-01-03' }],
  [false, 'another total', {}, { printedTotalMinor: 1501 }],
  [false, 'no merchant on either', { merchant: '' }, { merchant: '' }],
  [false, 'two equal repayments', { repayment: true }, { repayment: true }],
])('is %s for %s', ([expected, , ...fields]) => {
  const [first, second] = fields.map((own) => receipt({ printedTotalMinor: 1500, ...own }));
  expect([...duplicatesIn([first, second])]).toEqual(expected ? [[second, first]] : []);
});
