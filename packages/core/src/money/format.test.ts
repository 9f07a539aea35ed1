import { expect, it } from 'vitest';
import { DE_DE, EN_US } from '../../../../test/support/ledgers';
import { currencyOf } from './currencies';
import { formatAmount, formatBasisPoints, formatPlain, formatQuantity } from './format';

it.for([
  [-165984, 'USD', '−1,659.84', '-1659,84'],
  [5, 'USD', '0.05', '0,05'],
  [0, 'JPY', '0', '0'],
  [1500, 'JPY', '1,500', '1500'],
  [-7, 'KWD', '−0.007', '-0,007'],
  [1e15, 'USD', '10,000,000,000,000.00', '10000000000000,00'],
])('writes %i %s as %s, and as %s in a German field', ([amount, code, shown, plain]) => {
  expect(formatAmount(amount, currencyOf(code), EN_US)).toBe(shown);
  expect(formatPlain(amount, currencyOf(code), DE_DE)).toBe(plain);
});

it('writes rates and quantities without trailing zeros', () => {
  const rates = [0, 5, 825, 1050, 1000, 10_000].map((rate) => formatBasisPoints(rate, EN_US));
  expect(rates).toEqual(['0', '0.05', '8.25', '10.5', '10', '100']);
  expect(formatQuantity(0.792, DE_DE)).toBe('0,792');
});
