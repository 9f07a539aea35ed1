import type { Currency } from '../../model/types';
import { CURRENCIES, currencyOf } from '../../money/currencies';
import type { Entry } from '../meaning/entries';

/** Signs that name one currency. $, ¥, kr and Rs are shared, and name none. */
const SIGNS: Record<string, string> = {
  '€': 'EUR',
  EURO: 'EUR',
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
const CODE_OF = new Map([
  ...CURRENCIES.map(({ currencyCode }) => [currencyCode, currencyCode] as const),
  ...Object.entries(SIGNS),
]);
/** These are words or abbreviations too: a CUP of soup, SVC for service. */
const ALSO_WORDS =
  /^(ALL|AMD|BAM|BOB|BHD|COP|CUP|DOP|GEL|KGS|MAD|MOP|PEN|RON|RUB|SOS|SVC|TOP|TRY)$/;
const MARK = /[A-Z]{1,2}\$|[A-Za-złč]+|[^\w\s]/g;

const isTotal = ({ topic, text }: Entry) =>
  (topic === 'total' || topic === 'due') && /\d/.test(text);

/** The currencies that a row names beside a number, or alone, as a column's heading. */
function namedIn({ text }: Entry): string[] {
  return [...text.matchAll(MARK)].flatMap(({ 0: mark, index }) => {
    const code = CODE_OF.get(mark);
    if (!code) return [];
    const [before, after] = [text.slice(0, index), text.slice(index + mark.length)];
    return text === mark ||
      /^[\s.:)$-]*\d[\d.,' ]*\D{0,3}$/.test(after) ||
      (/\d\s*$/.test(before) && after.length < 4)
      ? [code]
      : [];
  });
}

/** The currency that the receipt clearly names, where that is not the expected one. */
export function foreignCurrencyOf(entries: readonly Entry[], home: Currency): Currency | null {
  // What is printed under the total may be a courtesy conversion.
  const totalAt = entries.findIndex(isTotal);
  const bill = totalAt < 0 ? entries : entries.slice(0, totalAt + 1);
  const named = bill.flatMap(namedIn);
  const homeSigns =
    CURRENCIES.find(({ currencyCode }) => currencyCode === home.currencyCode)?.symbols ?? [];
  if (
    named.some(
      (code) => code === home.currencyCode || homeSigns.some((sign) => SIGNS[sign] === code),
    )
  )
    return null;

  const headline = bill
    .filter((entry) => isTotal(entry) || CODE_OF.has(entry.text))
    .flatMap(namedIn);
  const clear = [...new Set(named)].filter((code) => {
    const [repeated, prominent] = [
      named.indexOf(code) !== named.lastIndexOf(code),
      headline.includes(code),
    ];
    return ALSO_WORDS.test(code) ? repeated && prominent : repeated || prominent;
  });
  return clear.length === 1 ? currencyOf(clear[0]!) : null;
}
