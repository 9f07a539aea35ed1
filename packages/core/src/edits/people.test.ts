import { describe, expect, it } from 'vitest';
import {
  adjustment,
  amountsOf,
  edited,
  ledger,
  line,
  netsOf,
  receipt,
  weightedLine,
  withFirstReceipt,
} from '../../../../test/support/ledgers';
import { peopleWithoutShare } from '../rules/finalize';
import { joinableReceipts, joinReceipts } from './latecomer';
import { addPerson, removePerson, renamePerson } from './people';
import { markReviewed } from './receipts';
import { recordRepayment } from './repayments';

const namesAfter = (...edits) =>
  edited(ledger(), ...edits).people.map(({ name, sortOrder }) => name + sortOrder);

it('adds a person last, and leaves the others their places', () => {
  expect(namesAfter(removePerson('ben'), addPerson(' Dee '))).toEqual(['Ana0', 'Cy2', 'Dee3']);
});

it('renames a person to anything but another’s name', () => {
  expect(namesAfter(renamePerson('cy', 'CY'))).toEqual(['Ana0', 'Ben1', 'CY2']);
  expect(() => namesAfter(renamePerson('cy', 'ben'))).toThrow('Ben is already here.');
});

it('lists the receipts that keep a person from being removed', () => {
  const custom = { allocation: 'custom', customShares: amountsOf({ cy: 0 }) };
  const taxi = () => receipt({ merchant: 'Taxi', lines: [line(100, ['cy'])] });
  const trip = ledger([
    taxi(),
    receipt({ lines: [line(100, ['ben'])] }),
    receipt({ merchant: '', lines: [line(100, ['ben'])], paidBy: 'cy' }),
    receipt({ adjustments: [adjustment('tip', 0, custom)] }),
  ]);
  expect(() => edited(trip, removePerson('cy'))).toThrow(
    'Cy cannot be removed while they have a share or a payment on R1 Taxi, R3 Unnamed receipt and R4 Café.',
  );
  expect(() => edited(ledger(Array.from({ length: 12 }, taxi)), removePerson('cy'))).toThrow(
    'R10 Taxi and 2 more.',
  );
});

it.for([addPerson('Dee'), removePerson('cy')])(
  'asks for a new review where a change of group moves money (%#)',
  (edit) => {
    const stateAfter = (fields) =>
      edited(withFirstReceipt(ledger([receipt(fields)]), markReviewed), edit).receipts[0]
        .reviewState;
    const adjustments = [adjustment('fee', 300)];
    expect(stateAfter({ adjustments })).toBe('unreviewed');
    expect(stateAfter({ adjustments, lines: [line(100, ['ben'])] })).toBe('reviewed');
  },
);

describe('a person added late', () => {
  const ALL = ['ana', 'ben', 'cy'];
  const [pizza, coupon] = [
    line(2400, ALL, { id: 'pizza' }),
    line(-1200, ALL, { followsLineId: 'pizza' }),
  ];
  const others = [line(600, ['ben']), weightedLine(600, { ana: 1, ben: 1, cy: 4 })];
  const trip = edited(
    ledger([
      receipt({
        id: 'dinner',
        lines: [pizza, coupon, ...others],
        adjustments: [adjustment('tax', 240)],
      }),
      receipt({ id: 'taxi', lines: [line(900, ALL)] }),
      receipt({ id: 'gift', lines: [line(500, ['cy'])] }),
    ]),
    addPerson('Dee'),
  );
  const dee = trip.people[3];

  it('is offered the lines that everyone shared equally', () => {
    expect(joinableReceipts(trip, dee.id)).toMatchObject([
      { receipt: { id: 'dinner' }, lines: [{ id: pizza.id }, { id: coupon.id }] },
      { receipt: { id: 'taxi' } },
    ]);
  });

  it('joins those on the chosen receipts, with their coupons and tax', () => {
    const joined = edited(trip, joinReceipts(dee.id, ['dinner']));
    expect(netsOf(joined)).toEqual({ ana: 3300, ben: -1400, cy: -1570, [dee.id]: -330 });
    expect(joinableReceipts(joined, dee.id)).toHaveLength(1);
    expect(peopleWithoutShare(joined)).toEqual([]);
  });

  it('is named while they have no share, which a repayment is not', () => {
    const repaid = edited(trip, recordRepayment({ fromId: 'ana', toId: dee.id, amountMinor: 100 }));
    expect(peopleWithoutShare(repaid)).toEqual([dee]);
  });
});
