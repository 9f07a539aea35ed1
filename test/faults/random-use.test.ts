import { deepStrictEqual } from 'node:assert';
import { isDeepStrictEqual } from 'node:util';
import { nameOf, settle, UserError } from '@tallyslip/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import * as actions from '@/state/ledger-actions';
import { readReceipt } from '@/state/reading-actions';
import { addSource } from '@/state/source-actions';
import { cachedFile, restart, testServices } from '../support/services';
import { sourceBytes } from '../support/sources';
import { moneyOn, netsOf, newBill, type Trip } from './model';
import { BILL_MOVES, oneOf, TRIP_MOVES, type Roll } from './moves';

const ACTIONS = Number(process.env.ACTIONS ?? 3000);
const ACTIONS_PER_PHONE = 250;

const FINISHING = [
  'put everyone on the rest',
  'enter the total',
  'choose the payer',
  'set the date',
  'mark reviewed',
];
const AS_READ = {
  total: 1101,
  items: [
    { name: 'Soup', amount: 600, weights: {} },
    { name: 'Salad', amount: 400, weights: {} },
  ],
  charges: [{ subtracts: false, isRate: false, isEqual: false, value: 101 }],
};

/** What is stored, in the model's terms. */
function tripOf({ people, receipts, snapshot }, files): Trip {
  const name = (personId) => nameOf(people, personId);
  return {
    people: people.map(({ name }) => name),
    plan:
      snapshot?.transfers.map((one) => [name(one.fromId), name(one.toId), one.amountMinor]) ?? null,
    bills: receipts.map(({ sourcePath, payments: [payment], ...receipt }) => ({
      photo: sourcePath ? files.contents.get(files.documentUri(sourcePath)) : null,
      isDated: receipt.date !== null,
      isReviewed: receipt.reviewState === 'reviewed',
      isRepayment: receipt.repayment === true,
      total: receipt.printedTotalMinor,
      payer: payment ? name(payment.personId) : null,
      items: receipt.lines.map(({ description, amountMinor, shares }) => ({
        name: description,
        amount: amountMinor,
        weights: Object.fromEntries(shares.map((one) => [name(one.personId), one.weight ?? 1])),
      })),
      charges: receipt.adjustments.map(({ kind, inputType, allocation, value }) => ({
        subtracts: kind === 'discount',
        isRate: inputType === 'percent',
        isEqual: allocation === 'equal',
        value,
      })),
    })),
  };
}

/** Uses one phone at random. After each action it checks app against model, and gives its name. */
async function* randomUse(services, roll: Roll) {
  let phone = await restart(services);
  const trips = new Map<string, Trip>();
  let settlementId;
  let history = [];
  const shown = () => phone.store.getState().ledger;
  const addressAt = (at) => ({ settlementId, receiptId: shown().receipts[at].id });

  async function checked(name) {
    const [stored, trip] = [
      await phone.repository.loadLedger(settlementId),
      trips.get(settlementId),
    ];
    const photos = [...trips.values()].flatMap(({ bills }) => bills.filter(({ photo }) => photo));
    deepStrictEqual(
      [name, tripOf(stored, services.files), settle(stored).balances.map((one) => one.netMinor)],
      [name, trip, netsOf(trip)],
    );
    deepStrictEqual(shown(), stored);
    deepStrictEqual(services.files.contents.size, photos.length);
    return name;
  }

  /** `change` works on a copy of the model, and gives how to do the same in the app. */
  async function* play(name, change) {
    const before = trips.get(settlementId);
    const after = structuredClone(before);
    const { run, isRefused = false, undoable = [] } = change(after) ?? {};
    if (!run || isDeepStrictEqual(before, after)) return;
    const error = await run().then(
      () => null,
      (error) => error,
    );
    const mustRefuse = isRefused || (before.plan !== null && after.plan !== null);
    expect(error, name).toEqual(mustRefuse ? expect.any(UserError) : null);
    if (!error) {
      trips.set(settlementId, after);
      history = undoable;
    }
    yield checked(error ? `${name}, refused` : name);
  }

  const onTrip = (name) =>
    play(name, (trip) => {
      const move = TRIP_MOVES[name](roll, trip, shown());
      return move && { ...move, run: () => actions.changeLedger(phone, settlementId, move.edit) };
    });

  const onBill = (name, at) =>
    play(name, ({ bills }) => {
      const [was, bill] = [trips.get(settlementId).bills[at], bills[at]];
      const move =
        bill?.isRepayment === false && BILL_MOVES[name](roll, bill, shown().receipts[at], shown());
      if (!move) return;
      if (was.isReviewed) bill.isReviewed = isDeepStrictEqual(moneyOn(was), moneyOn(bill));
      const undoable = [...history.filter((step) => step.at === at), { at, was }];
      return {
        ...move,
        undoable,
        run: () => actions.changeReceipt(phone, addressAt(at), move.edit),
      };
    });

  const undo = ({ bills }) => {
    for (const { at, was } of history.slice(-1)) bills[at] = was;
    return {
      undoable: history.slice(0, -1),
      run: () => actions.undoReceiptChange(phone, settlementId),
    };
  };

  const addPhoto = ({ bills }) => {
    const [isRefused, isRead] = [!roll(6), roll(4) > 0];
    const photo = isRefused ? new Uint8Array(9) : sourceBytes(`photo ${roll(1e6)}`);
    bills.push(newBill({ photo, isDated: isRead, ...(isRead && structuredClone(AS_READ)) }));
    async function run() {
      const uri = await cachedFile(services.files, photo);
      const address = await addSource(phone, { settlementId, sourceKind: 'photos' }, uri);
      if (isRead) await readReceipt(phone, address);
    }
    return { run, isRefused };
  };

  const deleteBill =
    (at) =>
    ({ bills }) => {
      bills.splice(at, 1);
      return { run: () => actions.deleteReceipt(phone, addressAt(at)) };
    };

  /** From the home screen: does `first`, then opens a settlement, old or new. */
  async function fromHome(name, first?) {
    await first?.();
    const listed = await phone.repository.listSettlements();
    deepStrictEqual(listed.map(({ id }) => id).sort(), [...trips.keys()].sort());
    settlementId = [...trips.keys()][roll(4)];
    if (!settlementId) {
      settlementId = await actions.createSettlement(phone, { title: 'Trip', currencyCode: 'USD' });
      trips.set(settlementId, { people: [], bills: [], plan: null });
    }
    await actions.openSettlement(phone, settlementId);
    history = [];
    return checked(name);
  }

  yield fromHome('open a settlement');
  for (let at = 0; ; at = roll(4) ? at : roll(shown().receipts.length || 1)) {
    const dice = roll(100);
    if (dice < 45) yield* onBill(oneOf(roll, Object.keys(BILL_MOVES)), at);
    else if (dice < 52) yield* play('undo', undo);
    else if (dice < 56) yield* onTrip('add a person');
    else if (dice < 72) yield* onTrip(oneOf(roll, Object.keys(TRIP_MOVES)));
    else if (dice < 77) yield* onTrip('reopen');
    else if (dice < 84) yield* play('add a photo', addPhoto);
    else if (dice < 89) yield* play('delete a receipt', deleteBill(at));
    else if (dice < 92) {
      for (const each of shown().receipts.keys()) {
        for (const name of shown().snapshot ? [] : FINISHING) yield* onBill(name, each);
      }
      yield* onTrip('finalize');
    } else if (dice < 97) yield fromHome('restart', async () => (phone = await restart(services)));
    else if (dice < 99) yield fromHome('open a settlement');
    else if (roll(3)) {
      trips.delete(settlementId);
      yield fromHome('delete a settlement', () => actions.deleteSettlement(phone, settlementId));
    } else {
      trips.clear();
      yield fromHome('delete all data', () => actions.deleteAllData(phone));
    }
  }
}

/** Rolls from the seeded generator, a batch at a time. */
function* randomNumbers() {
  for (let seed = fc.readConfigureGlobal().seed; ; seed++) {
    yield* fc.sample(fc.nat(), { seed, numRuns: 10_000, unbiased: true });
  }
}

it(
  `agrees with a simple model through ${ACTIONS} random actions`,
  { timeout: ACTIONS * 100 },
  async ({ annotate }) => {
    const numbers = randomNumbers();
    const tally = {};
    for (let done = 0; done < ACTIONS;) {
      const services = testServices();
      for await (const name of randomUse(services, (sides) => numbers.next().value % sides)) {
        tally[name] = (tally[name] ?? 0) + 1;
        if (++done % ACTIONS_PER_PHONE === 0) break;
      }
      await services.database.close();
    }
    await annotate(JSON.stringify(tally));
    expect(Object.keys(tally)).toEqual(
      expect.arrayContaining([...Object.keys({ ...TRIP_MOVES, ...BILL_MOVES }), 'undo', 'restart']),
    );
  },
);
