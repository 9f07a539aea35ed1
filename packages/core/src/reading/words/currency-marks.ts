import { CURRENCIES } from '../../money/currencies';

/** Signs that name one currency. $, ¥, kr and Rs are shared, and name none. */
export const SIGNS: Record<string, string> = {
  '€': 'EUR',
  EURO: 'EUR',
  EUROS: 'EUR',
  Euros: 'EUR',
  Euro: 'EUR',
  '£': 'GBP',
  '₹': 'INR',
  '₩': 'KRW',
  '฿': 'THB',
  '₫': 'VND',
  '₱': 'PHP',
  '₺': 'TRY',
  '₪': 'ILS',
  '₴': 'UAH',
  '₽': 'RUB',
  円: 'JPY',
  RMB: 'CNY',
  RM: 'MYR',
  RP: 'IDR',
  Rp: 'IDR',
  zł: 'PLN',
  Kč: 'CZK',
  SFr: 'CHF',
  US$: 'USD',
  CA$: 'CAD',
  AU$: 'AUD',
  NZ$: 'NZD',
  HK$: 'HKD',
  NT$: 'TWD',
  R$: 'BRL',
};

export const CODE_OF = new Map([
  ...CURRENCIES.map(({ currencyCode }) => [currencyCode, currencyCode] as const),
  ...Object.entries(SIGNS),
]);

/** These are words or abbreviations too: a CUP of soup, SVC for service. */
export const ALSO_WORDS =
  /^(ALL|AMD|BAM|BOB|BHD|COP|CUP|DOP|GEL|KGS|MAD|MOP|PEN|RON|RUB|SOS|SVC|TOP|TRY)$/;
