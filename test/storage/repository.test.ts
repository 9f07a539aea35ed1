import * as core from '@tallyslip/core';
import { idsOf } from '@tallyslip/core/pack';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { openSqliteRepository } from '@/storage/sqlite-repository';
import { draftLedgers, finalizedLedgers } from '../support/arbitraries';
import { edited, ledger, line, peopleNamed, receipt } from '../support/ledgers';
import { memoryRepository } from '../support/memory-repository';
import { randomEdits } from '../support/random-edits';
import { sourceOf } from '../support/sources';
import { sqlDatabase } from '../support/sql-database';

const anyLedger = fc.oneof(draftLedgers, finalizedLedgers);

const trip = edited(
  ledger([receipt({ id: 'r1', ...sourceOf('r1'), lines: [line(900, ['ana', 'ben'])] }), receipt()]),
  core.recordRepayment({ fromId: 'ben', toId: 'ana', amountMinor: 100 }),
);
const lunch = ledger([receipt({ id: 'r2', ...sourceOf('r2', 'image/png') })], {
  people: peopleNamed('Dee'),
});
const editedAt = (updatedAt, start) => ({
  ...start,
  settlement: { ...start.settlement, updatedAt },
});

describe.for([
  ['in memory', async () => memoryRepository()],
  ['on SQLite', () => openSqliteRepository(sqlDatabase())],
] as const)('a repository %s', ([, open]) => {
  async function holding(...ledgers) {
    const repository = await open();
    await repository.addLedgers(ledgers);
    return repository;
  }

  it('starts empty', async () => {
    const repository = await open();
    expect(await repository.listSettlements()).toEqual([]);
    expect(await repository.loadLedger('nothing')).toBeNull();
    expect(await repository.sourcePaths()).toEqual(new Set());
  });

  it('loads exactly what was saved, after adding and after every edit', async () => {
    const repository = await holding(trip);
    await fc.assert(
      fc.asyncProperty(anyLedger, randomEdits, async (start, edits) => {
        const { id } = start.settlement;
        await repository.deleteSettlement(id);
        await repository.addLedgers([start]);
        expect(await repository.loadLedger(id)).toStrictEqual(start);
        let saved = start;
        for (const edit of [core.reopen(), ...edits]) {
          const next = core.attempt(() => edited(saved, edit)).value ?? saved;
          await repository.updateLedger(saved, next);
          expect(await repository.loadLedger(id)).toStrictEqual((saved = next));
        }
      }),
      { numRuns: 40 },
    );
    expect(await repository.loadLedger(trip.settlement.id)).toStrictEqual(trip);
  });

  it('keeps the largest amounts exact, and text that looks like SQL or a number as text', async () => {
    const lines = [line(1e12, ['ana'], { description: '1e3' }), line(1 - 1e12, ['ben'])];
    const odd = ledger([receipt({ merchant: "'; DROP TABLE receipts; --", lines })], {
      title: '007',
    });
    expect(await (await holding(odd)).loadLedger(odd.settlement.id)).toStrictEqual(odd);
  });

  it('lists the last edited first, with people, and counts no repayment as a receipt', async () => {
    const later = editedAt('2027-02-01T00:00:00.000Z', lunch);
    const repository = await holding(trip, later);
    expect(await repository.listSettlements()).toEqual([
      { ...later.settlement, people: lunch.people, receiptCount: 1 },
      { ...trip.settlement, people: trip.people, receiptCount: 2 },
    ]);
    await repository.updateLedger(trip, editedAt('2027-03-01T00:00:00.000Z', trip));
    expect(await repository.listSettlements(1)).toMatchObject([{ id: trip.settlement.id }]);
  });

  const repeated = line(100, []);
  it.for([
    ['a stored settlement', trip],
    ['a stored person', ledger()],
    ['a stored receipt', ledger([receipt({ id: 'r1' })], { people: [] })],
    [
      'another of its own lines',
      ledger([receipt({ lines: [repeated, repeated], payments: [] })], { people: [] }),
    ],
  ] as const)(
    'adds nothing of a batch in which something has the id of %s',
    async ([, clashing]) => {
      const repository = await holding(trip);
      await expect(repository.addLedgers([lunch, clashing])).rejects.toThrow();
      expect(await repository.listSettlements()).toHaveLength(1);
      expect(await repository.loadLedger(trip.settlement.id)).toEqual(trip);
    },
  );

  it('deletes a settlement with all that it holds, and no other', async () => {
    const repository = await holding(trip, lunch);
    const ids = [...idsOf(trip), ...idsOf(lunch)];
    expect(await repository.takenIds([...ids, 'free'])).toEqual(new Set(ids));
    expect(await repository.sourcePaths()).toEqual(new Set(['receipts/r1.jpg', 'receipts/r2.png']));

    await repository.deleteSettlement(trip.settlement.id);
    expect(await repository.takenIds(ids)).toEqual(new Set(idsOf(lunch)));
    expect(await repository.sourcePaths()).toEqual(new Set(['receipts/r2.png']));
  });

  it('deletes everything, and can then take the same data again', async () => {
    const repository = await holding(trip, lunch);
    await repository.deleteAll();
    expect(await repository.listSettlements()).toEqual([]);
    await repository.addLedgers([trip]);
    expect(await repository.loadLedger(trip.settlement.id)).toEqual(trip);
  });

  it('answers calls made at once in their order, never from half a write', async () => {
    const repository = await holding(trip);
    const shorter = edited(trip, core.removeReceipt('r1'), core.addPerson('Dee'));
    const load = () => repository.loadLedger(trip.settlement.id);
    const answers = await Promise.all([load(), repository.updateLedger(trip, shorter), load()]);
    expect(answers).toEqual([trip, undefined, shorter]);
  });
});
