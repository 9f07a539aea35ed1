import { describe, expect, it } from 'vitest';
import { read } from '../../../../../test/support/printed';

describe('descriptions and quantities', () => {
  it.each([
    ['a count in front', '2 Soup | 6.00; 3x Bun | 4.50; 1Tea | 2.00', ['2 Soup', '3 Bun', '1 Tea']],
    ['a count behind', 'Soup x 2 | 6.00; Bun  3 | 4.50; Tea | 2.00', ['2 Soup', '3 Bun', '1 Tea']],
    [
      'columns',
      'Soup  2  3.00 | 6.00; Bun  1.50 x 3 | 4.50; Tea  1  2.00 | 2.00',
      ['2 Soup', '3 Bun', '1 Tea'],
    ],
    [
      'a rate below',
      'Soup | 6.00;   2 @ 3.00; Plums | 4.50;   0.792 kg x 5.68/kg; Tea | 2.00',
      ['2 Soup', '0.792 Plums', '1 Tea'],
    ],
    [
      'prices under their names',
      'Soup;   2 x 3.00 | 6.00; Bun;   3 x 1.50 | 4.50; Tea; 4006381333931 | 2.00',
      ['2 Soup', '3 Bun', '1 Tea'],
    ],
    [
      'prices over their names',
      '2x 4006381333 | 6.00; Soup; 3x 4006381334 | 4.50; Bun; 1x 4006381335 | 2.00; Tea',
      ['2 Soup', '3 Bun', '1 Tea'],
    ],
    [
      'article numbers and marks',
      '40063813 Soup | $6.00 F; *Bun 004006381333 F | 4.50; 5120 Tea..... | 2.00',
      ['1 Soup', '1 Bun', '1 Tea'],
    ],
    [
      'numbers that are part of a name',
      '7 Grain Loaf | 6.00; 10 oz Steak | 4.50; Cola 0.33 | 2.00',
      ['1 7 Grain Loaf', '1 10 oz Steak', '1 Cola'],
    ],
    [
      'a rate in brackets',
      'Soup (2 @3.00) | 6.00; Ro11s (3 @1.50) | 4.50; Tea | 2.00',
      ['2 Soup', '3 Rolls', '1 Tea'],
    ],
    [
      'a name that wraps',
      '2 Leek and potato soup;   with bread | 6.00; 3 Bun | 4.50; 1 Tea | 2.00',
      ['2 Leek and potato soup with bread', '3 Bun', '1 Tea'],
    ],
    [
      'unit prices alone',
      'Soup  3.00 | 6.00; Bun  1.50 | 4.50; Cola 0.50 | 2.00',
      ['2 Soup', '3 Bun', '1 Cola'],
    ],
  ])('reads %s', (_layout, rows, expected) => {
    const { lines } = read(`${rows}; Total | 12.50`);
    expect(lines.map(({ quantity, description }) => `${quantity} ${description}`)).toEqual(
      expected,
    );
  });

  it('labels each charge as printed', () => {
    const { adjustments } = read(
      'Soup | 10.00; Service 12.5% | 1.25; T1= 10.00 @ 2% City Tax: | $0.20; Total | 11.45',
    );
    expect(adjustments).toEqual([
      { kind: 'fee', label: 'Service 12.5%', amountMinor: 125 },
      { kind: 'tax', label: '2% City Tax', amountMinor: 20 },
    ]);
  });
});

describe('what belongs to an item', () => {
  it.each([
    [
      'a coupon under it',
      'Coffee | 9.00; Coupon | -2.00; Milk | 3.00; Total | 10.00',
      ['Coffee', 'Coupon of Coffee', 'Milk'],
    ],
    [
      'both of its coupons',
      'Coffee | 9.00; Coupon | -2.00; Promo | -1.00; Milk | 3.00; Total | 9.00',
      ['Coffee', 'Coupon of Coffee', 'Promo of Coffee', 'Milk'],
    ],
    [
      'a coupon that names it',
      'Coffee | 9.00; Milk | 3.00; Coupon coffee | -2.00; Total | 10.00',
      ['Coffee', 'Milk', 'Coupon coffee of Coffee'],
    ],
    [
      'a coupon that names it under the subtotal',
      'Coffee | 9.00; Milk | 3.00; Subtotal | 12.00; Coupon coffee | -2.00; Total | 10.00',
      ['Coffee', 'Milk', 'Coupon coffee of Coffee'],
    ],
    [
      'a rate that fits the last item',
      'Coffee | 9.00; Milk | 3.00; Discount 10% | -0.30; Total | 11.70',
      ['Coffee', 'Milk', 'Discount 10% of Milk'],
    ],
    [
      'a coupon indented under the last item',
      'Coffee | 9.00; Milk | 3.00;    Coupon | -1.00; Total | 11.00',
      ['Coffee', 'Milk', 'Coupon of Milk'],
    ],
    [
      'its void',
      'Coffee | 9.00; Milk | 3.00; Void | -9.00; Total | 3.00',
      ['Coffee', 'Milk', 'Void of Coffee'],
    ],
    [
      'its deposit',
      'Water | 2.00; Pfand | 0.25; Milk | 3.00; Total | 5.25',
      ['Water', 'Pfand of Water', 'Milk'],
    ],
    [
      'no bottle return',
      'Water | 2.00; Leergut | -0.75; Pfand | -0.25; Milk | 3.00; Total | 4.00',
      ['Water', 'Leergut', 'Pfand', 'Milk'],
    ],
    [
      'no returned goods',
      'Coffee | 9.00; Mug | -4.00; Milk | 3.00; Total | 8.00',
      ['Coffee', 'Mug', 'Milk'],
    ],
    [
      'no deposit larger than it',
      'Map | 2.00; Key deposit | 20.00; Total | 22.00',
      ['Map', 'Key deposit'],
    ],
    [
      'no coupon larger than it',
      'Milk | 3.00; Coupon | -5.00; Coffee | 9.00; Total | 7.00',
      ['Milk', 'Coffee', 'discount'],
    ],
    [
      'no rate of the whole bill',
      'Coffee | 9.00; Coupon | -2.00; Milk | 3.00; Discount 10% | -1.00; Total | 9.00',
      ['Coffee', 'Coupon of Coffee', 'Milk', 'discount'],
    ],
    [
      'no discount that merely comes last',
      'Coffee | 9.00; Milk | 3.00; Discount | -2.00; Total | 10.00',
      ['Coffee', 'Milk', 'discount'],
    ],
    [
      'a comp named on the row above',
      'Coffee | 9.00; Milk | 3.00; Subtotal | 12.00; Free coffee; | -9.00; Total | 3.00',
      ['Coffee', 'Milk', 'Free coffee of Coffee'],
    ],
    [
      'a coupon that is summed again below',
      'Coffee | 9.00; Disc | -2.00; Milk | 3.00; Subtotal | 12.00; Total disc | 2.00; Total | 10.00',
      ['Coffee', 'Disc of Coffee', 'Milk'],
    ],
    [
      'a deposit priced on the row below',
      'Cola | 5.50; Deposit;   2 @ 0.60 | 1.20; Total | 6.70',
      ['Cola', 'Deposit of Cola'],
    ],
  ])('takes %s', (_what, rows, expected) => {
    const { lines, adjustments } = read(rows);
    const named = lines.map(({ description, followsIndex }) =>
      followsIndex === undefined
        ? description
        : `${description} of ${lines[followsIndex].description}`,
    );
    expect([...named, ...adjustments.map(({ kind }) => kind)]).toEqual(expected);
  });
});
