import * as core from '@tallyslip/core';
import type { Edit, Ledger, Receipt, ReceiptEdit } from '@tallyslip/core';
import { adjustment, CONTEXT, weightedLine } from '../support/ledgers';
import { newBill, owedOn, planOf, repaymentBill, totalOf, type Bill, type Trip } from './model';

/** A whole number from 0 to below `sides`. */
export type Roll = (sides: number) => number;

/**
 * Each move changes a copy of the model, and gives the app's edit for the same thing, with whether
 * the rules refuse it. It gives nothing where there is nothing to do it to.
 */
type Outcome<E> = { edit: E; isRefused?: boolean } | undefined;
type TripMove = (roll: Roll, trip: Trip, ledger: Ledger) => Outcome<Edit>;
type BillMove = (roll: Roll, bill: Bill, receipt: Receipt, ledger: Ledger) => Outcome<ReceiptEdit>;

export const oneOf = <T>(roll: Roll, items: readonly T[]) => items[roll(items.length || 1)];

const NAMES = ['Ana', 'ANA', 'Ben', 'Cy', 'Dee', 'Eve'];
// Round amounts often cancel out, which reaches the zero and negative totals.
const someAmount = (roll: Roll) => (roll(3) ? roll(9000) : 500 * (roll(5) - 2));

/** A charge with no lines falls on everyone, so a change of group moves that money. */
function regroup(trip: Trip, people: string[]) {
  trip.people = people;
  for (const bill of trip.bills) bill.isReviewed &&= bill.items.length > 0 || !bill.charges.length;
}

export const TRIP_MOVES = {
  'add a person'(roll, trip) {
    const name = oneOf(roll, NAMES)!;
    const isRefused = trip.people.some((other) => other.toLowerCase() === name.toLowerCase());
    regroup(trip, [...trip.people, name]);
    return { edit: core.addPerson(name), isRefused };
  },
  'remove a person'(roll, trip, { people }) {
    const person = oneOf(roll, people);
    if (!person) return;
    regroup(
      trip,
      trip.people.filter((name) => name !== person.name),
    );
    const isRefused = trip.bills.some(
      ({ payer, items }) =>
        payer === person.name || items.some((one) => person.name in one.weights),
    );
    return { edit: core.removePerson(person.id), isRefused };
  },
  'add a manual receipt'(_roll, { bills }) {
    bills.push(newBill({}));
    return { edit: core.addReceipt({ id: CONTEXT.newId(), date: '2027-01-02' }) };
  },
  'record a repayment'(roll, { bills }, { people }) {
    const [from, to, amountMinor] = [oneOf(roll, people), oneOf(roll, people), someAmount(roll)];
    if (!from || !to) return;
    bills.push(repaymentBill(from.name, to.name, amountMinor));
    const edit = core.recordRepayment({ fromId: from.id, toId: to.id, amountMinor });
    return { edit, isRefused: from === to || amountMinor <= 0 };
  },
  finalize(_roll, trip) {
    const { people, bills } = trip;
    trip.plan = planOf(trip);
    const isReady = people.length > 1 && bills.length > 0 && bills.every((one) => one.isReviewed);
    return { edit: core.finalize, isRefused: !isReady };
  },
  reopen(roll, trip, { snapshot }) {
    const paid = roll(3);
    trip.plan?.slice(0, paid).forEach((transfer) => trip.bills.push(repaymentBill(...transfer)));
    trip.plan = null;
    return { edit: core.reopen(snapshot?.transfers.slice(0, paid)) };
  },
} satisfies Record<string, TripMove>;

export const BILL_MOVES = {
  'save a line'(roll, { items }, { lines }, { people }) {
    const at = roll(2) ? lines.length : roll(lines.length + 1);
    const [id, amount] = [lines[at]?.id ?? CONTEXT.newId(), someAmount(roll)];
    const name = items[at]?.name ?? id;
    const claims = people.map((one) => ({ ...one, weight: roll(4) })).filter((one) => one.weight);
    const by = (key: 'id' | 'name') =>
      Object.fromEntries(claims.map((one) => [one[key], one.weight]));
    items[at] = { name, amount, weights: by('name') };
    return { edit: core.saveLine(weightedLine(amount, by('id'), { id, description: name })) };
  },
  'paint a line'(roll, { items }, { lines }, { people }) {
    const [line, person] = [oneOf(roll, lines), oneOf(roll, people)];
    if (!line || !person) return;
    const { weights } = items[lines.indexOf(line)]!;
    if (person.name in weights) delete weights[person.name];
    else weights[person.name] = 1;
    return { edit: core.paintLine(line.id, [person.id]) };
  },
  'move or remove a line'(roll, { items }, { lines }) {
    const [line, to] = [oneOf(roll, lines), roll(lines.length + 1)];
    if (!line) return;
    const taken = items.splice(lines.indexOf(line), 1);
    if (to === lines.length) return { edit: core.removeLine(line.id) };
    items.splice(to, 0, ...taken);
    return { edit: core.moveLine(line.id, to) };
  },
  'add an adjustment'(roll, { charges }) {
    const [subtracts, isRate, isEqual, value] = [!roll(3), !roll(2), !roll(3), 125 * roll(20)];
    charges.push({ subtracts, isRate, isEqual, value });
    const added = adjustment(subtracts ? 'discount' : 'tax', value, {
      inputType: isRate ? 'percent' : 'amount',
      allocation: isEqual ? 'equal' : 'proportional',
    });
    return { edit: core.saveAdjustment(added) };
  },
  'remove an adjustment'(_roll, { charges }, { adjustments: [first] }) {
    charges.shift();
    return first && { edit: core.removeAdjustment(first.id) };
  },
  'put everyone on the rest'(_roll, { items }, _receipt, { people }) {
    for (const item of items.filter(({ weights }) => Object.keys(weights).length === 0)) {
      item.weights = Object.fromEntries(people.map(({ name }) => [name, 1]));
    }
    return { edit: core.assignRest(people.map(({ id }) => id)) };
  },
  'enter the total'(roll, bill) {
    bill.total = roll(12) ? totalOf(bill) : someAmount(roll);
    return { edit: core.setPrintedTotal(bill.total) };
  },
  'choose the payer'(roll, bill, _receipt, { people }) {
    const person = oneOf(roll, people);
    bill.payer = person?.name ?? null;
    return person && { edit: core.setSolePayer(person.id) };
  },
  'set the date'(_roll, bill) {
    bill.isDated = true;
    return { edit: core.setDate('2027-01-02') };
  },
  'mark reviewed'(_roll, bill, _receipt, { people }) {
    bill.isReviewed = true;
    if (bill.total === 0) bill.payer = null;
    const names = people.map(({ name }) => name);
    return { edit: core.markReviewed, isRefused: !bill.isDated || !owedOn(bill, names) };
  },
} satisfies Record<string, BillMove>;
