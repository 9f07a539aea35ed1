import { expect, it } from 'vitest';
import { CURRENCIES, currencyOf } from './currencies';

it.for(Object.entries({ USD: 2, JPY: 0, ISK: 0, XOF: 0, KWD: 3, IDR: 2, HUF: 2, IQD: 3 }))(
  'gives %s the %i decimals of ISO 4217',
  ([currencyCode, minorExponent]) => {
    expect(currencyOf(currencyCode)).toEqual({ currencyCode, minorExponent });
  },
);

it('offers only currencies of 0 to 3 decimals', () => {
  expect(new Set(CURRENCIES.map((one) => one.minorExponent))).toEqual(new Set([0, 2, 3]));
});

it.for(['XAU', 'CLF', 'HRK', 'usd', ''])('refuses %j', (code) => {
  expect(() => currencyOf(code)).toThrow('not an ISO 4217 currency code');
});
