import { describe, expect, it } from 'vitest';
import { MEAL, read, reads } from '../../../../../test/support/printed';

describe('charges', () => {
  it.each([
    [
      'several taxes',
      `${MEAL}; Subtotal | 10.50; State Tax | 0.63; City Tax | 0.21; Total | 11.34`,
      '600 450 tax 63 tax 21 = 1134',
    ],
    ['VAT that is in the prices', `${MEAL}; VAT 20% | 1.75; Total | 10.50`, '600 450 = 1050'],
    [
      'a subtotal net of VAT',
      `${MEAL}; Subtotal | 8.75; VAT 20% | 1.75; Total | 10.50`,
      '600 450 = 1050',
    ],
    [
      'a tax table above the total',
      `${MEAL}; Rate  Net  Tax; 20.00  8.75 | 1.75; Total | 10.50`,
      '600 450 = 1050',
    ],
    [
      'a tax printed under the total',
      `${MEAL}; Subtotal | 10.50; Total | 11.34; Tax | 0.84`,
      '600 450 tax 84 = 1134',
    ],
    [
      'service',
      `${MEAL}; Service 10% | 1.05; Tax | 0.84; Total | 12.39`,
      '600 450 fee 105 tax 84 = 1239',
    ],
    [
      'a tip after the first total',
      `${MEAL}; Total | 10.50; Gratuity | 2.00; Total | 12.50`,
      '600 450 tip 200 = 1250',
    ],
    [
      'a tip on the card slip below',
      `${MEAL}; Total | 10.50; Visa | 10.50; Tip | 2.00; Total | 12.50`,
      '600 450 tip 200 = 1250',
    ],
    [
      'suggested tips',
      `${MEAL}; Total | 10.50; 18% Tip 1.89 | Total 12.39; 20% Tip 2.10 | Total 12.60`,
      '600 450 = 1050',
    ],
    [
      'suggested tips, each with its total below',
      `${MEAL}; Total | 10.50; Tip 18% | 1.89; Total | 12.39; Tip 20% | 2.10; Total | 12.60`,
      '600 450 = 1050',
    ],
    [
      'suggested tips above the total',
      `${MEAL}; Tax | 0.84; Tip 18% | 1.89; Tip 20% | 2.10; Total | 11.34`,
      '600 450 tax 84 = 1134',
    ],
    [
      'rounding down',
      `${MEAL}; GST 6% | 0.62; Total | 11.12; Rounding | 0.02; Total | 11.10`,
      '600 450 tax 62 discount 2 = 1110',
    ],
    [
      'rounding up',
      `${MEAL}; GST 6% | 0.63; Rounding Adj | 0.02; Total | 11.15`,
      '600 450 tax 63 fee 2 = 1115',
    ],
    ['a card slip', 'Amount | 42.00; Tip | 8.00; Total | 50.00', '4200 tip 800 = 5000'],
    [
      'taxes and their sum',
      `${MEAL}; Tax 1 | 0.50; Tax 2 | 0.40; Total Tax | 0.90; Total | 11.40`,
      '600 450 tax 50 tax 40 = 1140',
    ],
    ['a tax and a total on one row', `${MEAL}; Tax 0.84  Balance | 11.34`, '600 450 tax 84 = 1134'],
    ['a misread tax', `${MEAL}; TRX | 0.84; Total | 11.34`, '600 450 tax 84 = 1134'],
    [
      'a charge known only by its rate',
      `${MEAL}; Kitchen 4% | 0.42; Total | 10.92`,
      '600 450 fee 42 = 1092',
    ],
    [
      'a tax after each night',
      `${'Room | 90.00; Room Tax | 9.00; '.repeat(3)}Total | 297.00`,
      '9000 9000 9000 tax 900 tax 900 tax 900 = 29700',
    ],
    [
      'one suggested tip',
      `${MEAL}; Total | 10.50; Suggested; Tip 18% | 1.89; Total with tip | 12.39`,
      '600 450 = 1050',
    ],
  ])('reads %s', reads);
});

describe('totals and tenders', () => {
  it.each([
    [
      'an odd word for the subtotal',
      `${MEAL}; Eat In | 10.50; Tax | 0.84; Total | 11.34`,
      '600 450 tax 84 = 1134',
    ],
    [
      'an odd word for the total',
      `${MEAL}; Tea | 2.00; Yhteensä | 12.50; Kortti | 12.50`,
      '600 450 200 = 1250',
    ],
    [
      'sums by department',
      `${MEAL}; Ale | 5.00; Cola | 2.00; Food | 10.50; Drinks | 7.00; Tax | 1.40; Total | 18.90`,
      '600 450 500 200 tax 140 = 1890',
    ],
    [
      'a subtotal for each seat',
      `${MEAL}; Subtotal | 10.50; Ale | 5.00; Cola | 2.00; Subtotal | 7.00; Total | 17.50`,
      '600 450 500 200 = 1750',
    ],
    ['cash and change', `${MEAL}; Total | 10.50; Cash | 20.00; Change | 9.50`, '600 450 = 1050'],
    [
      'cashback',
      `${MEAL}; Total | 10.50; Debit | 30.50; Cash back | 20.00; Total purchase | 30.50`,
      '600 450 = 1050',
    ],
    [
      'a gift card',
      `${MEAL}; Total | 10.50; Gift card | -4.00; Balance due | 6.50`,
      '600 450 = 1050',
    ],
    [
      'a gift card above the total',
      `${MEAL}; Subtotal | 10.50; Gift card | -4.00; Total | 6.50`,
      '600 450 = 1050',
    ],
    [
      'a prepayment',
      'Room | 840.00; Deposit | -300.00; Card | -540.00; Balance | 0.00',
      '84000 = 84000',
    ],
    [
      'a prepayment with a balance left',
      'Room | 840.00; Advance | -300.00; Balance due | 540.00',
      '84000 = 84000',
    ],
    ['a total above its items', `Total | 11.34; ${MEAL}; Tax | 0.84`, '600 450 tax 84 = 1134'],
    [
      'a card slip above the bill',
      `Total | 10.50; Corner Shop; ${MEAL}; Balance due | 10.50`,
      '600 450 = 1050',
    ],
    [
      'keywords in names',
      'Total Care Paste | 3.00; Birthday Card | 3.00; Tri Tip | 9.00; Gift Card | 25.00; Total | 40.00',
      '300 300 900 2500 = 4000',
    ],
    [
      'a return slip',
      'Kettle | -20.00; Subtotal | -20.00; Tax | -1.60; Total | -21.60',
      '-2000 refund 160 = -2160',
    ],
    ['a bill on the house', 'Soup | 6.00; Comp | -6.00; Total | 0.00', '600 discount 600 = 0'],
    [
      'fuel',
      'Unleaded | 10.235G; Price/gal | 3.459; Fuel total | 35.40; Credit | 35.40',
      '3540 = 3540',
    ],
  ])('reads %s', reads);
});

describe('rows that are not items', () => {
  it.each([
    [
      'savings already deducted',
      'Soup | 6.00; You saved | 1.00; Salad | 4.50; You saved | 0.50; Total | 10.50',
      '600 450 = 1050',
    ],
    [
      'savings still to deduct',
      'Soup | 6.00; Club savings | 1.00; Salad | 4.50; Club savings | 0.50; Total | 9.00',
      '600 -100 450 -50 = 900',
    ],
    [
      'signed savings already deducted',
      'Soup | 6.00; Regular price | 7.00; Card savings | 1.00-; Salad | 4.50; Total | 10.50',
      '600 450 = 1050',
    ],
    [
      'unit prices',
      'Soup | 6.00;   2 @ 3.00; Plums | 4.50;   1.50 lb @ 3.00/lb; Total | 10.50',
      '600 450 = 1050',
    ],
    [
      'modifiers that are in the price',
      'Bowl | 9.50;   Avocado (1.50);   Egg 1.00; Tea | 2.00; Total | 11.50',
      '950 200 = 1150',
    ],
    [
      'modifiers that are not',
      'Bowl | 9.50;   Avocado 1.50; Tea | 2.00; Total | 13.00',
      '950 150 200 = 1300',
    ],
    [
      'rows priced 0',
      'Soup | 6.00; No onions | 0.00; Salad | 4.50; Total | 10.50',
      '600 450 = 1050',
    ],
    [
      'amounts printed twice',
      'Storage | 6.00; Usage | 6.00; Mail | 4.50; Usage | 4.50; Domains | 2.00; Usage | 2.00; Total | 12.50',
      '600 450 200 = 1250',
    ],
    [
      'a summary above its detail',
      'Total due | 12.50; Services | 12.50; Detail; Storage | 6.00; Usage | 6.00; Mail | 4.50; Usage | 4.50; Domains | 2.00; Usage | 2.00',
      '600 450 200 = 1250',
    ],
    [
      'a sum carried to the next page',
      `${MEAL}; Carried forward | 10.50; Brought forward | 10.50; Tea | 2.00; Total | 12.50`,
      '600 450 200 = 1250',
    ],
  ])('reads %s', reads);
});

describe('where nothing adds up', () => {
  it.each([
    [
      'leaves a cut-off total blank',
      `${MEAL}; Subtotal | 10.50; Tax | 0.84`,
      '600 450 tax 84 = null',
    ],
    [
      'takes no subtotal for an illegible total',
      `${MEAL}; Subtotal | 10.50; Tax | 0.84; Total | 1#.`,
      '600 450 tax 84 = null',
    ],
    ['takes no last item for a total', 'Soup | 6.00; Soup | 6.00', '600 600 = null'],
    [
      'adds no line for one that is missing',
      `${MEAL}; Subtotal | 13.50; Tax | 1.08; Total | 14.58`,
      '600 450 tax 108 = 1458',
    ],
    [
      'corrects no digit',
      'Soup | 8.00; Salad | 4.50; Total | 10.50; Visa | 10.50',
      '800 450 = 1050',
    ],
    [
      'makes no item of a sum',
      'Subtotal | 10.50; Tax | 0.84; Total | 11.34; Cash | 11.34',
      '= 1134',
    ],
    [
      'drops no item to fit the sum',
      'Soup | 8.00; Salad | 4.50; Tea | 2.00; Total | 12.50',
      '800 450 200 = 1250',
    ],
  ])('%s', reads);

  it('highlights the rows in doubt', () => {
    const { lines } = read(
      'Soup  2 x 3.00 | 8.00\nSalad | 4.50\n  Extra egg 1.00\nTea | 2.00\nTotal | 12.75',
    );
    expect(lines.filter(({ doubtful }) => doubtful).map(({ description }) => description)).toEqual([
      'Soup',
      'Extra egg',
    ]);
  });
});
