// The rules once more, as plainly as they can be written, sharing no code with the app.

interface Item {
  name: string;
  amount: number;
  /** By person's name. */
  weights: Record<string, number>;
}

interface Charge {
  subtracts: boolean;
  isRate: boolean;
  isEqual: boolean;
  value: number;
}

export interface Bill {
  photo: Uint8Array | null;
  isDated: boolean;
  isReviewed: boolean;
  isRepayment: boolean;
  total: number | null;
  payer: string | null;
  items: Item[];
  charges: Charge[];
}

export interface Trip {
  people: string[];
  bills: Bill[];
  /** Null in a draft. */
  plan: [from: string, to: string, amount: number][] | null;
}

const sum = (amounts: number[]) => amounts.reduce((a, b) => a + b, 0);

/** Amounts here are small enough for every product to be exact. */
function divide(amount: number, weights: number[]): number[] {
  if (amount < 0) return divide(-amount, weights).map((share) => 0 - share);
  const whole = sum(weights);
  if (whole < 0)
    return divide(
      amount,
      weights.map((weight) => 0 - weight),
    );
  const shares = weights.map((weight) => Math.floor((amount * weight) / whole));
  const rest = weights.map((weight, at) => amount * weight - shares[at]! * whole);
  const lucky = [...weights.keys()]
    .sort((a, b) => rest[b]! - rest[a]!)
    .slice(0, amount - sum(shares));
  return shares.map((share, at) => share + Number(lucky.includes(at)));
}

const subtotalOf = ({ items }: Bill) => sum(items.map(({ amount }) => amount));

function effectOf({ subtracts, isRate, value }: Charge, bill: Bill) {
  const exact = isRate ? (subtotalOf(bill) * value) / 10_000 : value;
  const rounded = Math.abs(exact % 1) === 0.5 ? 2 * Math.round(exact / 2) : Math.round(exact);
  return subtracts ? -rounded : rounded;
}

export const totalOf = (bill: Bill) =>
  subtotalOf(bill) + sum(bill.charges.map((charge) => effectOf(charge, bill)));

/** What each person owes on a bill, or null while it cannot be counted. */
export function owedOn(bill: Bill, people: string[]): number[] | null {
  const { items, charges, total, payer } = bill;
  if (total !== totalOf(bill) || (total !== 0 && !payer)) return null;
  if (items.some(({ weights }) => Object.keys(weights).length === 0)) return null;

  const added = (rows: number[][]) => people.map((_, at) => sum(rows.map((row) => row[at]!)));
  const bases = added(
    items.map(({ amount, weights }) =>
      divide(
        amount,
        people.map((name) => weights[name] ?? 0),
      ),
    ),
  );
  const present = people.map((name) =>
    Number(items.length === 0 || items.some(({ weights }) => name in weights)),
  );
  const isMixed = Math.min(...bases) < 0 && Math.max(...bases) > 0;
  const rows = [bases];
  for (const charge of charges) {
    const effect = effectOf(charge, bill);
    const isEqual = charge.isEqual || sum(bases) === 0;
    if (!isEqual && isMixed && Math.abs(sum(bases)) < Math.abs(effect)) return null;
    if (people.length === 0 && effect !== 0) return null;
    rows.push(divide(effect, isEqual ? present : bases));
  }
  return added(rows);
}

export function netsOf({ people, bills }: Trip): number[] {
  const nets = people.map(() => 0);
  for (const bill of bills) {
    owedOn(bill, people)?.forEach((owed, at) => {
      nets[at]! += (people[at] === bill.payer ? bill.total! : 0) - owed;
    });
  }
  return nets;
}

export function planOf(trip: Trip) {
  const accounts = netsOf(trip).map((net, at) => ({ name: trip.people[at]!, net }));
  const plan: Trip['plan'] = [];
  while (accounts.some(({ net }) => net !== 0)) {
    const from = accounts.reduce((a, b) => (b.net < a.net ? b : a));
    const to = accounts.reduce((a, b) => (b.net > a.net ? b : a));
    const amount = Math.min(-from.net, to.net);
    from.net += amount;
    to.net -= amount;
    plan.push([from.name, to.name, amount]);
  }
  return plan;
}

export const newBill = (fields: Partial<Bill>): Bill => ({
  photo: null,
  isDated: true,
  isReviewed: false,
  isRepayment: false,
  total: null,
  payer: null,
  items: [],
  charges: [],
  ...fields,
});

export const repaymentBill = (from: string, to: string, amount: number) =>
  newBill({
    isRepayment: true,
    isReviewed: true,
    total: amount,
    payer: from,
    items: [{ name: 'Repayment', amount, weights: { [to]: 1 } }],
  });

/** All that has to stay the same for a bill to stay reviewed. */
export const moneyOn = ({ total, payer, items, charges }: Bill) => [
  total,
  payer,
  charges,
  Object.fromEntries(items.map((item) => [item.name, item])),
];
