import { expect, it } from 'vitest';
import { read } from '../../../../../test/support/printed';

it.each([
  ['Blue Kettle\n12 Mill Lane', 'Blue Kettle'],
  ['*** Customer Copy ***\nBlue Kettle #204\n12 Mill Lane', 'Blue Kettle'],
  ['Welcome to Blue Kettle!\nServer: Ana', 'Blue Kettle'],
  ['Fresh every day\nBlue Kettle Bakery\n12 Mill Lane', 'Blue Kettle Bakery'],
  ['Luigi\nPizza Kitchen\n12 Mill Lane', 'Luigi Pizza Kitchen'],
  ['12 Mill Lane\nTel 555 010 0199', null],
])('finds the merchant in %j', (head, merchant) => {
  expect(read(`${head}\nSoup | 6.00\nTotal | 6.00`).merchant).toBe(merchant);
});

it('finds the merchant in the thanks, where the top has only a logo', () => {
  const text = '12 Mill Lane\nSoup | 6.00\nTotal | 6.00\nThanks for shopping at Blue Kettle';
  expect(read(text).merchant).toBe('Blue Kettle');
});
