import { describe, expect, it } from 'vitest';
import { DE_DE, EN_US } from '../../../../../test/support/ledgers';
import { read } from '../../../../../test/support/printed';

describe('the date', () => {
  it.each([
    '2026-11-03',
    '2026年11月3日',
    '11/03/26',
    '11/3/20267:45 PM',
    '11/03/2619:45',
    '11-03-2026',
    '03.11.2026',
    '3 Nov 2026',
    '03-NOV-26',
    '03Nov26 19:45',
    'Nov03’26 07:45PM',
    'November 3rd, 2026',
    'Table 12 Nov 3, 2026',
    '3 de noviembre de 2026',
  ])('is read from %s', (text) => {
    expect(read(text).date).toBe('2026-11-03');
  });

  it.each([
    ['the receipt', '04/05/2026 12:30\nReturn by 25/05/2026', 'USD', EN_US, '2026-05-04'],
    ['its weekday', 'Mon 04/05/2026', 'USD', EN_US, '2026-05-04'],
    ['the currency', '04/05/2026', 'EUR', EN_US, '2026-05-04'],
    ['the currency before the locale', '04/05/2026', 'USD', DE_DE, '2026-04-05'],
    ['a currency that puts the year first', '26/05/04', 'JPY', EN_US, '2026-05-04'],
    ['a month-first locale', '04/05/2026', 'CAD', EN_US, '2026-04-05'],
    ['a day-first locale', '04/05/2026', 'CAD', DE_DE, '2026-05-04'],
    ['what is not in the future', '05/01/2027', 'USD', EN_US, '2027-01-05'],
  ])('takes its order from %s', (_clue, text, currencyCode, locale, day) => {
    expect(read(text, currencyCode, locale).date).toBe(day);
  });

  it.each([
    'Tel 555-12-3456',
    'Tel 01.02.03.04.05',
    '02/30/2026',
    '11/03/2031',
    'Offer expires 11/03/2026',
  ])('is not taken from %s', (text) => {
    expect(read(text).date).toBeNull();
  });
});
