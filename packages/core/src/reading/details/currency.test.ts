import { describe, expect, it } from 'vitest';
import { read } from '../../../../../test/support/printed';

describe('another currency', () => {
  it.each([
    ['on the total', 'Kaffee | 13.25\nTotal CHF | 13.25', 'EUR', 'CHF', 1325],
    ['over the column', '| CHF\nKaffee | 13.25\nTotal | 13.25', 'EUR', 'CHF', 1325],
    ['on the payment', 'Kaffee | 13.25\nTotal | 13.25\nVisa | CHF 13.25', 'EUR', 'CHF', 1325],
    ['by its sign', 'Café | 2,50 €\nTotal | 2,50 €', 'USD', 'EUR', 250],
    [
      'with a conversion to ours',
      'Kaffee | 13.25\nTotal CHF | 13.25\nTotal EUR | 14.10',
      'EUR',
      'CHF',
      1325,
    ],
    ['with fewer decimals', 'ラーメン | 1,500円\n合計 | 1,500円', 'USD', 'JPY', 1500],
    ['by a yen sign among kana', 'ラーメン | ¥1,500\n合計 | ¥1,500', 'USD', 'JPY', 1500],
    ['with more decimals', 'Tea | 4.50\nTotal | USD 4.50', 'JPY', 'USD', 450],
  ])('is noticed %s', (_where, text, home, currencyCode, totalMinor) => {
    expect(read(text, home)).toMatchObject({ foreign: { currencyCode }, totalMinor });
  });

  it.each([
    ['a shared sign', 'Tea | $4.50\nTotal | $4.50', 'EUR'],
    ['a sign that ours has too', 'Tea | £4.50\nTotal | £4.50', 'GIP'],
    ['a courtesy conversion', 'Tea | 4.50\nTotal | 4.50\nTotal EUR | 4.80', 'CHF'],
    ['words that are codes', 'SOUP CUP | 2.00\nFRUIT CUP | 2.50\nTOTAL ALL | 4.50', 'USD'],
    ['a room number', 'RM 204\nTea RM 204\nTea | 4.50\nTotal | 4.50', 'USD'],
    ['our own code', 'Tea | 4.50\nTotal EUR | 4.50', 'EUR'],
  ])('is not seen in %s', (_what, text, home) => {
    const reading = read(text, home);
    expect(reading).not.toHaveProperty('foreign');
    expect(reading.totalMinor).toBe(450);
  });
});
