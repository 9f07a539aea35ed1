import { beforeAll, describe, expect, test } from 'vitest';
import { shareStatement } from '@/features/export/share-pack';
import { DE_DE, EN_US } from '../support/ledgers';
import { readPdf } from '../support/read-pdf';
import { dinner, halfOffTheFood, trip, weekend } from './examples';
import { exported, printingPhone } from './exported';

describe('a dinner', () => {
  let pdf;
  beforeAll(async () => void ({ pdf } = await exported(dinner())));

  test.each([
    'Friday dinner',
    '81.56 USD Jan 2, 2027 3 1',
    'Who pays whom Ben pays Ana 32.03 USD Cy pays Ana 25.08 USD',
    'Ana 81.56 24.45 gets back 57.11 page 2',
    'Total 81.56 81.56 0.00',
  ])('page one says “%s”', (words) => expect(pdf.pages[0].text).toContain(words));

  test.each([
    'Ben owes 32.03 USD Ben pays Ana 32.03 USD',
    'Bruschetta 1/3 of 10.00, plus 0.01 leftover 3.34',
    'Lemonade × 3 2/3 of 12.00 8.00',
    'Tip (18% of 64.50) tip of 11.61 on 19.34 of 64.50 3.48',
    'Payment all of 81.56 81.56',
    'Subtotal 64.50 19.34 25.33 19.83 Tax 5.45 1.63 2.14 1.68',
    'Total owed 81.56 24.45 32.03 25.08',
    'R1 Bruschetta Ana 0.01 10.00 R1 Tax Cy 0.01 5.45 R1 Tip Ben, Cy 0.01 11.61',
    'the first person in it collects the most leftovers',
    'arithmetic, not advice',
  ])('the rest says “%s”', (words) => expect(pdf.text).toContain(words));
});

describe('a weekend abroad', () => {
  let pdf;
  beforeAll(async () => void ({ pdf } = await exported(weekend())));

  test.each([
    ['what was charged', '13.25 CHF charged as 14.10 EUR'],
    ['the original on a statement', 'Fondue (9.00 CHF) 1/2 of 9.58 4.79'],
    ['the original in a table', 'Item CHF EUR Ana Ben Fondue 9.00 9.58 4.79 4.79'],
    ['a discount’s lines', 'Discount (50% of 20.01, only on Pizza, Pasta)'],
    ['a share of that discount', 'discount of −10.00 on 8.01 of 20.01 −4.00'],
    ['a return slip', 'Money got back all of −10.00 −10.00'],
    ['a repayment', 'Repayment from Ben to Ana Ben 5.00 Total repaid 5.00'],
    ['a total spent without it', 'Total spent 29.11'],
  ])('shows %s', (_, words) => expect(pdf.text).toContain(words));

  test('one person’s statement has only their receipts, under the same numbers', async () => {
    const phone = printingPhone();
    await shareStatement(phone, weekend(), 'cy');
    expect(phone.shared).toMatchObject([
      [{ name: expect.stringMatching(/^Alps weekend for Cy /) }],
    ]);
    const { text } = await readPdf(phone.shared[0][0].bytes);
    expect(text).toContain('Cy gets back 4.33 EUR Ben pays Cy 4.33 EUR');
    expect(text).toContain('R2 Osteria');
    expect(text).not.toMatch(/Chalet|Repayment|pays Ana/);
  });
});

test('lines too many to name under a discount are marked instead', async () => {
  const { pdf } = await exported(halfOffTheFood(12));
  expect(pdf.text).toContain('Discount (50% of 120.00, only on the lines marked [1])');
  expect(pdf.text).toContain('Dish 12 [1] all of 10.00 10.00 Wine all of');
});

describe.each([
  { paper: 'Letter', size: [612, 792], locale: EN_US, details: {}, onPageOne: 20 },
  {
    paper: 'A4, with the longest texts and amounts',
    size: [595, 842],
    locale: DE_DE,
    details: {
      title: '京都'.repeat(40),
      description: 'Mmm wow '.repeat(24).trim(),
      size: 1e11,
      receipts: 2,
      currencyCode: 'KWD',
    },
    onPageOne: 10,
  },
])('twenty people on $paper', ({ size, locale, details, onPageOne }) => {
  let pdf;
  beforeAll(async () => void ({ pdf } = await exported(trip(details), printingPhone({ locale }))));

  test('no page overflows: each has that size, and ends with its own footer', () => {
    pdf.pages.forEach(({ width, height, text }, at) => {
      expect(Math.hypot(width - size[0], height - size[1])).toBeLessThan(1.5);
      expect(text).toMatch(
        new RegExp(
          `Page ${at + 1} of ${pdf.pages.length} Finalized .*; replaces any earlier version.$`,
        ),
      );
    });
  });

  test('the balances begin on page one, and give each statement’s page', () => {
    expect(pdf.pages[0].text.match(/ page \d+/g).length).toBeGreaterThanOrEqual(onPageOne);
    const pointers = [...pdf.text.matchAll(/((?:owes|gets back) [\d.,]+) page (\d+)/g)];
    // The reader may give the rows of the three right-to-left names backwards.
    expect(pointers.length).toBeGreaterThanOrEqual(17);
    for (const [, net, page] of pointers) expect(pdf.pages[page - 1].text).toContain(net);
  });

  test.each(['=1+1', '<b>Al</b>', 'O\'Neil, "Jo"', 'W'.repeat(40), 'Александра'])(
    'the name %s is printed whole, as text',
    (name) => expect(pdf.text.replaceAll(' ', '')).toContain(`${name.replaceAll(' ', '')}owes`),
  );
});
