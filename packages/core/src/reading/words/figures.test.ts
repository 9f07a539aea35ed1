import { describe, it } from 'vitest';
import { MEAL, reads } from '../../../../../test/support/printed';

describe('notations', () => {
  it.each([
    ['cents alone', 'Lime | .88; Leek | 1.12; Total | 2.00', '88 112 = 200'],
    [
      'tax letters',
      'Soup | 6.00 A; Salad | 4.50T; Tea | 2.00 19; Total | 12.50',
      '600 450 200 = 1250',
    ],
    [
      'each way to print a discount',
      `${MEAL}; Subtotal | 10.50; Staff | -1.00; Promo | 0.50-; Coupon | (0.25); Discount | 0.75; Total | 8.00`,
      '600 450 discount 100 discount 50 discount 25 discount 75 = 800',
    ],
    [
      'thousands',
      "Sofa | 1.659,84; Lamp | 1'000.00; Rug | 1 200,00; Total | 3.859,84",
      '165984 100000 120000 = 385984',
      'EUR',
    ],
    [
      'rupiah without decimals',
      'Meja 12; Nasi Goreng | 35.000; Es Teh | 8.000; PB1 10% | 4.300; Total | Rp47.300',
      '3500000 800000 tax 430000 = 4730000',
      'IDR',
    ],
    [
      'whole prices',
      'Table 4; Pad Thai | 120; Singha | 90; Total | 210',
      '12000 9000 = 21000',
      'THB',
    ],
    ['dashes for no cents', 'Rösti | 24.-; Bier | 6.50; Total | 30.50', '2400 650 = 3050', 'CHF'],
    ['three decimals', 'Kebab | 1.750; Tea | 0.250; Total | 2.000', '1750 250 = 2000', 'KWD'],
    [
      'misread characters',
      'Soup | $6.OO; Salad | S4. 50; Tea | $200; SUBT0TAL | $12.50; TAX1 | 81.00; T0TA1 | $13.50',
      '600 450 200 tax 100 = 1350',
    ],
    [
      'whole prices over a total with cents',
      'Soup | 8; Tea | 2; Pie | 4; Ale | 6; Tax | 0.70; Total | 20.70',
      '800 200 400 600 tax 70 = 2070',
    ],
    ['prices before their names', '6.00 Leek soup; 4.50 Side salad; 10.50 Total', '600 450 = 1050'],
    [
      'supplier numbers among the prices',
      `${'Art. 12345 | 67890; Lamp  9,99 | 0; '.repeat(3)}Summe | 29,97`,
      '999 999 999 = 2997',
      'EUR',
    ],
  ])('reads %s', reads);
});
