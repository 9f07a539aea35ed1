import { isDay, noonOf } from '../../model/dates';
import type { ReadingContext } from '../types';
import { DATE_WORD, MONTHS, OTHER_DAY, WEEKDAYS } from '../words/calendar';

type Order = 'dmy' | 'mdy' | 'ymd';

interface PrintedDate {
  row: string;
  /** The days that it could mean. */
  days: ReadonlyMap<Order, string>;
  /** Its order is open: it is all numbers, with the year not plainly first. */
  isOpen: boolean;
  isDotted: boolean;
}

const MONTH = `((?:${MONTHS.join('|')})[a-zçû]{0,7})`;
const MONTH_STARTS = MONTHS.map((names) => new RegExp(`^(${names})`, 'i'));
/** A time may follow the year with no space between. */
const YEAR = `((?:19|20)\\d\\d(?!:)|\\d\\d(?=$|[^\\d:]|\\d\\d?:))`;
const DAY = `(\\d\\d?)(?:st|nd|rd|th)?`;
const GAP = `(?:[ ,./'"-]| de ){0,4}`;
const ANY_ORDER: readonly Order[] = ['dmy', 'mdy', 'ymd'];

const form = (pattern: string, ...orders: Order[]) => ({
  pattern: new RegExp(pattern, 'gi'),
  orders,
});
const FORMS = [
  form(`((?:19|20)\\d\\d) ?[-/.年] ?(\\d\\d?) ?[-/.月] ?(\\d\\d?)`, 'ymd'),
  form(`${MONTH}${GAP}${DAY}${GAP}${YEAR}`, 'mdy'),
  form(`(?:^|[^\\d:])${DAY}${GAP}${MONTH}${GAP}${YEAR}`, 'dmy'),
  form(`(\\d\\d?) ?/ ?(\\d\\d?) ?/ ?${YEAR}`, ...ANY_ORDER),
  form(
    `(?:^|[^\\d.-]|\\D[.-])(\\d\\d?) ?[-.] ?(\\d\\d?) ?[-.,] ?${YEAR}(?!-\\d{3}|\\.\\d\\d)`,
    ...ANY_ORDER,
  ),
  // A slash read as a digit.
  form(`(?:^|\\D)(\\d\\d)(?:[17](?=\\d\\d/)|/)(\\d\\d)[17/](20\\d\\d)`, 'dmy', 'mdy'),
];

const MONTH_FIRST = ['US', 'PH', 'CA'];
const YEAR_FIRST = ['JP', 'CN', 'TW', 'KR', 'HU', 'SE'];
/** Canada's tills print either order, so there the phone decides. */
const UNDECIDED = 'CAD';

function usualOrder({ currency: { currencyCode }, locale }: ReadingContext): Order {
  // A currency's code starts with its country's.
  const country = currencyCode === UNDECIDED ? (locale.regionCode ?? '') : currencyCode.slice(0, 2);
  return MONTH_FIRST.includes(country) ? 'mdy' : YEAR_FIRST.includes(country) ? 'ymd' : 'dmy';
}

function dayFrom(parts: readonly string[], order: Order): string | null {
  const [year = '', month = '', day = ''] = [...'ymd'].map((part) => parts[order.indexOf(part)]);
  const number = Number(month) || MONTH_STARTS.findIndex((start) => start.test(month)) + 1;
  const fullYear = year.padStart(4, year >= '80' ? '19' : '20');
  const date = [fullYear, ...[number, day].map((part) => `${part}`.padStart(2, '0'))].join('-');
  return year.length > 1 && date >= '1980' && isDay(date) ? date : null;
}

function datesIn(row: string): PrintedDate[] {
  if (!/\d\D{0,15}\d\D{0,15}\d/.test(row)) return [];
  const weekday = WEEKDAYS.findIndex((name) => name.test(row));
  return FORMS.flatMap(({ pattern, orders }) =>
    [...row.matchAll(pattern)].flatMap(([match, ...parts]) => {
      // "Nov 2026" is not the 20th of November '26.
      if (/^[a-z]\D+(19[89]|20\d)\d$/i.test(match)) return [];
      const possible = orders.flatMap((order) => {
        const day = dayFrom(parts, order);
        return day ? [[order, day] as const] : [];
      });
      const onWeekday = possible.filter(([, day]) => noonOf(day).getDay() === weekday);
      const days = new Map(onWeekday.length > 0 ? onWeekday : possible);
      return [{ row, days, isOpen: orders.length > 1, isDotted: /\d\.\d+\.\d/.test(match) }];
    }),
  );
}

/** The day of the purchase. Its order comes from the receipt's clues, the currency, then the locale. */
export function dateOf(rows: readonly string[], context: ReadingContext): string | null {
  const printed = rows.flatMap(datesIn);
  const usual = usualOrder(context);
  const proves = (order: Order, other: Order) =>
    printed.some(
      ({ isOpen, days, row }) =>
        isOpen && days.has(order) && !days.has(other) && !/\d{3}\//.test(row),
    );
  const proven = proves('mdy', 'dmy') ? 'mdy' : proves('dmy', 'mdy') ? 'dmy' : null;

  const scores = new Map<string, number>();
  for (const { row, days, isDotted } of printed) {
    const hasTime = /\d:\d\d/.test(row);
    const likeliest = usual === 'ymd' ? usual : (proven ?? (isDotted ? 'dmy' : usual));
    const day = [likeliest, ...ANY_ORDER]
      .map((order) => days.get(order))
      .find((one) => one && one <= context.today);
    if (!day || (OTHER_DAY.test(row) && !hasTime)) continue;
    const score = 1 + Number(hasTime) + Number(DATE_WORD.test(row));
    scores.set(day, Math.max(score, (scores.get(day) ?? 0) + 0.1));
  }
  return [...scores].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}
