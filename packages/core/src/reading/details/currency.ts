import type { Currency } from '../../model/types';
import { currencyOf, findCurrency } from '../../money/currencies';
import { asAside, says, type Entry } from '../meaning/entry';
import { ALSO_WORDS, CODE_OF, SIGNS } from '../words/currency-marks';

const MARK = /[A-Z]{1,2}\$|[A-Za-złč]+|[^\w\s]/g;
/** Among Japanese words, ¥ is not the yuan. */
const JAPANESE = /[\u3040-\u30ff]|消[費费]税|[領领][収收]/;

const isTotal = (entry: Entry) => says(entry, 'total', 'due') && /\d/.test(entry.text);

/** The currencies that a row names beside a price, or alone, as a column's heading. */
function namedIn(entry: Entry): string[] {
  const { text, price } = entry;
  if (!price && !isTotal(entry)) return CODE_OF.has(text) ? [CODE_OF.get(text)!] : [];
  return [...text.matchAll(MARK)].flatMap(({ 0: mark, index }) => {
    const code = CODE_OF.get(mark);
    if (!code) return [];
    const [before, after] = [text.slice(0, index), text.slice(index + mark.length)];
    const leads = /^[\s.:)$-]*\d[\d.,' ]*\D{0,3}$/.test(after);
    return leads || (/\d\s*$/.test(before) && after.length < 4) ? [code] : [];
  });
}

/** The currency that the receipt clearly names, where that is not the expected one. */
export function foreignCurrencyOf(entries: readonly Entry[], home: Currency): Currency | null {
  const total = entries.find(isTotal);
  const totalAt = total ? entries.indexOf(total) : Infinity;
  const isHeadline = ({ price }: Entry) => !price || price.minor === total?.price?.minor;
  // Another amount under the total may be a courtesy conversion.
  const bill = entries.filter((entry, at) => at <= totalAt || (entry.price && isHeadline(entry)));
  const isYen = entries.some(({ text }) => JAPANESE.test(text)) && total?.text.includes('¥');
  const headline = [...bill.filter(isHeadline).flatMap(namedIn), ...(isYen ? ['JPY'] : [])];
  const named = [...headline, ...bill.filter((entry) => !isHeadline(entry)).flatMap(namedIn)];

  const homeSigns = findCurrency(home.currencyCode)?.symbols ?? [];
  const homeCodes = [home.currencyCode, ...homeSigns.map((sign) => SIGNS[sign])];
  if (named.some((code) => homeCodes.includes(code))) return null;
  const clear = [...new Set(named)].filter((code) => {
    const repeated = named.indexOf(code) !== named.lastIndexOf(code);
    const prominent = headline.includes(code);
    return ALSO_WORDS.test(code)
      ? repeated && total && namedIn(total).includes(code)
      : repeated || prominent;
  });
  return clear.length === 1 ? currencyOf(clear[0]!) : null;
}

/** The total again, in another currency, is only for information. */
export function setConversionsAside(
  entries: readonly Entry[],
  { currencyCode }: Currency,
): Entry[] {
  const totalAt = entries.findIndex(isTotal);
  return entries.map((entry, at) =>
    totalAt >= 0 &&
    at > totalAt &&
    namedIn(entry).some((code) => code !== currencyCode && !ALSO_WORDS.test(code))
      ? asAside(entry)
      : entry,
  );
}
