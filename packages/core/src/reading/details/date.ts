import { isDay } from '../../model/dates';
import type { ReadingContext } from '../types';

type Order = 'dmy' | 'mdy' | 'ymd';

/** How each month's name starts, in the languages that write it in Latin letters. */
const MONTHS = [
  'jan|jän|ene|gen',
  'feb|f[eé]v',
  'mar|m[aä]r|mrz|maa|mrt|mac',
  'apr|avr|abr',
  'may|mai|mag|mei',
  'jun|juin|giu',
  'jul|juil|lug|ju[1i]',
  'aug|ao[uû]|ago|agu|ags|ogo',
  'sep|set',
  '[o0]ct|okt|ott|out',
  'nov',
  'd[eé]c|dez|dic|des',
];
const MONTH = `((?:${MONTHS.join('|')})[a-zçû]{0,7})`;
/** A time may follow the year with no space between. */
const YEAR = `((?:19|20)\\d\\d(?!:)|\\d\\d(?=$|[^\\d:]|\\d\\d?:))`;
const GAP = `(?:[ ,./'-]| de ){0,4}`;

const FORMS: readonly [RegExp, Order | null][] = [
  [/((?:19|20)\d\d) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?)/g, 'ymd'],
  [
    new RegExp(
      `(?:^|[^\\d:])(\\d\\d?)(?:st|nd|rd|th)?${GAP}${MONTH}${GAP}${YEAR}(?!, ?\\d{4}|')`,
      'gi',
    ),
    'dmy',
  ],
  [new RegExp(`${MONTH}${GAP}(\\d\\d?)(?:st|nd|rd|th)?${GAP}${YEAR}`, 'gi'), 'mdy'],
  [new RegExp(`(\\d\\d?) ?/ ?(\\d\\d?) ?/ ?${YEAR}`, 'g'), null],
  [new RegExp(`(?:^|[^\\d-])(\\d\\d?) ?[-.] ?(\\d\\d?) ?[-.] ?${YEAR}(?!-\\d{3})`, 'g'), null],
];

const TIME = /\d:\d\d/;
const DATE_WORD = /date|datum|fecha|data|tanggal|tgl|tarikh|日期|日付/i;
const OTHER_DAY =
  /exp|valid|until|thru|through|return|before|\bdue|\bby\b|since|gültig|jusqu|hasta|arriv/i;

const MONTH_FIRST = ['US', 'PH', 'CA'];
const YEAR_FIRST = ['JP', 'CN', 'TW', 'KR', 'HU', 'SE'];
/** Canada's tills print either order, so there the phone decides. */
const UNDECIDED = 'CAD';

function usualOrder({ currency: { currencyCode }, locale }: ReadingContext): Order {
  // A currency's code starts with its country's.
  const country = currencyCode === UNDECIDED ? (locale.regionCode ?? '') : currencyCode.slice(0, 2);
  return MONTH_FIRST.includes(country) ? 'mdy' : YEAR_FIRST.includes(country) ? 'ymd' : 'dmy';
}

function dayFrom(parts: readonly string[], order: Order, today: string): string | null {
  const [year, month, day] = [...'ymd'].map((part) => parts[order.indexOf(part)]!) as [
    string,
    string,
    string,
  ];
  const number =
    Number(month) || MONTHS.findIndex((names) => new RegExp(`^(${names})`, 'i').test(month)) + 1;
  const fullYear = year.padStart(4, year >= '80' ? '19' : '20');
  const date = [fullYear, ...[number, day].map((part) => `${part}`.padStart(2, '0'))].join('-');
  return year.length > 1 && date >= '1980' && date <= today && isDay(date) ? date : null;
}

/** The day of the purchase. Its order comes from the receipt's clues, the currency, then the locale. */
export function dateOf(texts: readonly string[], context: ReadingContext): string | null {
  const { today } = context;
  const printed = texts.flatMap((text) =>
    FORMS.flatMap(([form, order]) =>
      [...text.matchAll(form)].map(([match, ...parts]) => ({ text, match, parts, order })),
    ),
  );
  const shown = printed.flatMap(({ text, match, parts, order }) => {
    if (/\d$/.test(text.slice(0, text.indexOf(match)))) return [];
    const possible = (['dmy', 'mdy'] as const).filter(
      (one) => !order && dayFrom(parts, one, '9999'),
    );
    return possible.length === 1 ? possible : [];
  });
  const usual = usualOrder(context);

  const scores = new Map<string, number>();
  for (const { text, match, parts, order } of printed) {
    const clue =
      (shown.includes(usual as 'dmy') ? usual : shown[0]) ??
      (/\d\.\d+\.\d/.test(match) ? 'dmy' : usual);
    const orders: Order[] = order
      ? [order]
      : [usual === 'ymd' ? usual : clue, clue, 'dmy', 'mdy', 'ymd'];
    const day = orders.map((one) => dayFrom(parts, one, today)).find(Boolean);
    const score = OTHER_DAY.test(text)
      ? 0.1
      : 1 + Number(TIME.test(text)) + Number(DATE_WORD.test(text));
    if (day) scores.set(day, Math.max(score, scores.get(day) ?? 0) + (scores.has(day) ? 0.1 : 0));
  }
  return [...scores].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}
