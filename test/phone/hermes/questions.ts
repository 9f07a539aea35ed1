import { currencyOf } from '@tallyslip/core';
import fc from 'fast-check';
import { finalizedLedgers } from '../../support/arbitraries';
import { DE_DE, EN_US } from '../../support/ledgers';

const LOCALES = [EN_US, DE_DE];

/** Rows are parted by a bar, and a row's boxes by two spaces. */
const SLIPS = {
  USD: 'Corner Diner|03/04/2026 8:42 PM|2 x Lager  $15.00|Soup  6.50|Coupon  1.00-|Subtotal  20.50|Tax 8%  1.64|TOTAL  22.14|Cash  30.00|Change  7.86',
  EUR: 'Bäckerei Müßig|24. März 2026|Äpfel|0,792 kg x 2,50  1,98 A|Brötchen  2,40 A|Pfand  0,25 B|SUMME  4,63 €|inkl. MwSt 7%  0,29|Rückgeld  0,37',
  JPY: '喫茶さくら|2026年5月1日|コーヒー  ¥４８０|ケーキ  ¥1,020|合計  ¥1,500|お預り  ¥2,000',
  IDR: 'Warung Sari|Nasi Goreng  45.000|Es Teh  10.000|Sub Total  55.000|PB1 10%  5.500|Grand Total  60.500',
};

function boxesOf(slip: string) {
  return slip.split('|').flatMap((row, index) =>
    row.split('  ').map((text, column) => {
      const [left, right] = column === 0 ? [0.1, 0.5] : [0.75, 0.9];
      const at = (x: number, below: number) => ({ x, y: 0.1 + index * 0.04 + below + x * 0.02 });
      const corners = [at(left, 0), at(right, 0), at(right, 0.03), at(left, 0.03)];
      return { text, confidence: 1, page: 1, corners };
    }),
  );
}

const TYPED = ['2,55', '$1,659.84', '1 659,84', '−4.00', '1,234', '１５００', '١٥٠٠', '1e3'];

export const questions = {
  accounts: fc
    .sample(finalizedLedgers, 30)
    .map((ledger, index) => ({ ledger, locale: LOCALES[index % 2] })),
  readings: Object.entries(SLIPS).map(([code, slip]) => ({
    lines: boxesOf(slip),
    context: { currency: currencyOf(code), locale: EN_US, today: '2027-01-08' },
  })),
  amounts: LOCALES.flatMap((locale) =>
    ['USD', 'JPY', 'KWD'].flatMap((code) => TYPED.map((text) => ({ text, code, locale }))),
  ),
  names: [
    ['Chloe\u0301', 'CHLOÉ'],
    ['Straße', 'STRASSE'],
    ['👩‍👩‍👧'.repeat(9), 'Ana'],
  ],
  days: LOCALES.map((locale) => ({ day: '2026-03-29', locale })),
};
