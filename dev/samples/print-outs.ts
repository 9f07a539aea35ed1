import { formatPlain, sumOf, type Minor } from '@tallyslip/core';
import { CAFE, DINNER, GROCERY, HOTEL, HOTEL_DEPOSIT_MINOR, type Sample } from './receipts';

const price = (amount: Minor) =>
  formatPlain(amount, { minorExponent: 2 }, { decimalMark: '.', groupMark: '' });
const row = (label: string, amount: Minor, style = '') =>
  `<p class="row ${style}"><span>${label}</span><span>${price(amount)}</span></p>`;
const centred = (...texts: string[]) => `<p class="centred">${texts.join('<br>')}</p>`;
const RULE = '<hr>';

const usDate = ({ date }: Sample) => date.replace(/(\d+)-(\d+)-(\d+)/, '$2/$3/$1');
const swissDate = ({ date }: Sample) => date.split('-').reverse().join('.');
const heading = ({ merchant }: Sample) => `<h1>${merchant}</h1>`;

const items = ({ lines }: Sample) =>
  lines.map(({ description, quantity, amountMinor }) =>
    row(quantity > 1 ? `${quantity} x ${description}` : description, amountMinor),
  );

const totals = ({ lines, adjustments, totalMinor }: Sample) => [
  row(
    'Subtotal',
    sumOf(lines, ({ amountMinor }) => amountMinor),
  ),
  ...adjustments.map(({ label, amountMinor }) => row(label, amountMinor)),
  row('TOTAL', totalMinor, 'total'),
];

const dinner = [
  heading(DINNER),
  centred('48 Wharf Lane, Port Ellery', '(503) 555-0142'),
  RULE,
  centred(`${usDate(DINNER)}  8:42 PM`, 'Table 12   Guests 4   Server Noor'),
  RULE,
  ...items(DINNER),
  RULE,
  ...totals(DINNER),
  RULE,
  centred('Thank you for dining with us'),
];

const GROCERY_CASH_MINOR = 6000;

const grocery = [
  heading(GROCERY),
  centred('910 Mill Road, Port Ellery', '(503) 555-0177'),
  RULE,
  ...items(GROCERY),
  RULE,
  ...totals(GROCERY),
  row('Cash', GROCERY_CASH_MINOR),
  row('Change', GROCERY_CASH_MINOR - GROCERY.totalMinor),
  RULE,
  centred(`${usDate(GROCERY)}  10:17 AM  Lane 3`, 'See you again soon'),
];

const cafe = [
  heading(CAFE),
  centred('Uferweg 7, 6003 Luzern', `${swissDate(CAFE)}  09:24  Tisch 5`),
  RULE,
  ...items(CAFE),
  RULE,
  row('TOTAL CHF', CAFE.totalMinor, 'total'),
  row('inkl. MwSt 8.1%', 99),
  row('Karte', CAFE.totalMinor),
  RULE,
  centred('Merci und auf Wiedersehen'),
];

const hotel = [
  heading(HOTEL),
  '<p>1 Larkspur Point, Port Ellery</p>',
  `<p>Guest folio 20418</p><p>Date: ${usDate(HOTEL)}</p>`,
  '<h2 class="row"><span>Description</span><span>Amount (USD)</span></h2>',
  ...items(HOTEL),
  '<footer>Continued on page 2</footer>',
  '<h2 style="break-before: page">Summary</h2>',
  ...totals(HOTEL),
  '<h2>Payments</h2>',
  row('Prepaid deposit', -HOTEL_DEPOSIT_MINOR),
  row('Visa', HOTEL_DEPOSIT_MINOR - HOTEL.totalMinor),
  row('Balance due', 0, 'total'),
  '<footer>Thank you for staying with us</footer>',
];

/** What each sample has printed on it, as HTML. */
export const PRINT_OUTS: ReadonlyMap<Sample, readonly string[]> = new Map([
  [DINNER, dinner],
  [GROCERY, grocery],
  [CAFE, cafe],
  [HOTEL, hotel],
]);
