import {
  breakdownOf,
  convertReceipt,
  editReceipt,
  recordRepayment,
  saveAdjustment,
  setPayments,
  setReceiptCurrency,
} from '@tallyslip/core';
import {
  adjustment,
  amountsOf,
  customLine,
  edited,
  finalized,
  ledger,
  line,
  peopleNamed,
  receipt,
  weightedLine,
} from '../support/ledgers';

const named = (description, quantity = 1) => ({ description, quantity });

/**
 * Lines: Ana 19.34, Ben 25.33 and Cy 19.83. With tax and tip they owe 24.45, 32.03 and 25.08 of the
 * 81.56 that Ana paid.
 */
const dinnerReceipt = () =>
  receipt({
    merchant: 'Trattoria Lucia',
    lines: [
      line(1000, ['ana', 'ben', 'cy'], named('Bruschetta')),
      line(1600, ['ana'], named('Risotto')),
      line(1400, ['ben'], named('Margherita')),
      line(1250, ['cy'], named('Gnocchi')),
      weightedLine(1200, { ben: 2, cy: 1 }, named('Lemonade', 3)),
    ],
    adjustments: [adjustment('tax', 545), adjustment('tip', 1800, { inputType: 'percent' })],
  });

export const dinner = () => finalized(ledger([dinnerReceipt()], { title: 'Friday dinner' }));

const takeTotal = (one, { people }) => ({
  ...one,
  printedTotalMinor: breakdownOf(one, people).computedTotalMinor,
});

function halfOff(receiptId, lines) {
  const onlyLines = { lineIds: lines.map(({ id }) => id), basisPoints: 5000 };
  const discount = saveAdjustment(adjustment('discount', 0, { onlyLines }));
  return [editReceipt(receiptId, discount), editReceipt(receiptId, takeTotal)];
}

/** A receipt in francs, half off the food, a return slip and cash paid back. */
export function weekend() {
  const fondue = [line(900, ['ana', 'ben'], named('Fondue')), line(425, ['ben'], named('Tea'))];
  const food = [line(1200, ['ana'], named('Pizza')), line(801, ['cy'], named('Pasta'))];
  const wine = customLine(1500, { ana: 500, ben: 1000 }, named('Wine'));
  const receipts = [
    receipt({ id: 'swiss', merchant: 'Chalet', lines: fondue }),
    receipt({ id: 'offer', merchant: 'Osteria', date: '2027-01-03', lines: [...food, wine] }),
    receipt({
      merchant: 'Ski hire',
      date: '2027-01-04',
      lines: [line(-1000, ['ana', 'ben', 'cy'], named('Deposit'))],
    }),
  ];
  return finalized(
    edited(
      ledger(receipts, { title: 'Alps weekend', currencyCode: 'EUR' }),
      editReceipt('swiss', setReceiptCurrency('CHF')),
      editReceipt('swiss', convertReceipt(1410)),
      ...halfOff('offer', food),
      editReceipt('offer', setPayments(amountsOf({ ana: 2000, cy: 501 }))),
      recordRepayment({ fromId: 'ben', toId: 'ana', amountMinor: 500 }),
    ),
  );
}

/** Ben's dishes at 10.00 each, with half off them but not off his wine. */
export function halfOffTheFood(dishes) {
  const food = Array.from({ length: dishes }, (_, at) =>
    line(1000, ['ben'], named(`Dish ${at + 1}`)),
  );
  const offer = receipt({ id: 'offer', lines: [...food, line(900, ['ben'], named('Wine'))] });
  return finalized(edited(ledger([offer]), ...halfOff('offer', food)));
}

const TWENTY_NAMES = [
  'Ana',
  'Maximiliana Wolfeschlegelsteinhausen III',
  'محمد عبد الرحمن',
  'ليلى',
  '山田 太郎',
  '寿限無'.repeat(13) + '助',
  'W'.repeat(40),
  'דָּנִיֵּאל',
  'Zoë 🎉',
  'Δημήτρης',
  'Александра',
  'प्रियंका शर्मा',
  'สมชาย',
  '김민준',
  'Nguyễn Thị Hồng',
  'கார்த்திகேயன்',
  '=1+1',
  '<b>Al</b>',
  'O\'Neil, "Jo"',
  'Ben',
];

/** Lines shared by 1 to all of the people, each of about `size` minor units. */
export function trip({
  names = TWENTY_NAMES,
  receipts = 3,
  lines = 8,
  size = 2000,
  description = 'Dish',
  ...details
} = {}) {
  const people = peopleNamed(...names);
  const idAt = (place) => people[place % people.length].id;
  const all = Array.from({ length: receipts }, (_, r) => {
    const items = Array.from({ length: lines }, (_, l) => {
      const count = l === 0 ? people.length : Math.min(1 + ((r + l) % 5), people.length);
      const ids = Array.from({ length: count }, (_, at) => idAt(r + 3 * l + at));
      return line(size - 37 * ((r + l) % 11), ids, named(`${description} ${l + 1}`));
    });
    const adjustments = [adjustment('tip', 1000, { inputType: 'percent' })];
    const date = `2027-01-0${1 + (r % 7)}`;
    return receipt({
      merchant: `Shop ${r + 1}`,
      date,
      lines: items,
      adjustments,
      paidBy: idAt(2 * r + 1),
    });
  });
  return finalized(ledger(all, { people, title: 'Twenty in Kyoto', ...details }));
}
