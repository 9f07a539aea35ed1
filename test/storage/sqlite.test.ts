import { moveLine, paintLine, renamePerson, setMerchant } from '@tallyslip/core';
import { describe, expect, it, vi } from 'vitest';
import * as actions from '@/state/ledger-actions';
import { adjustment, ledger, line, receipt } from '../support/ledgers';
import { testSession } from '../support/services';

const times = (length, make) => Array.from({ length }, make);
const trip = ledger(
  times(20, () =>
    receipt({
      ocrText: 'VISA 4242',
      lines: times(30, () => line(500, ['ana', 'ben'])),
      adjustments: [adjustment('tax', 99)],
    }),
  ),
);
const settlementId = trip.settlement.id;
const { id: receiptId, lines } = trip.receipts[7];
const change = (edit) => (phone) => actions.changeReceipt(phone, { settlementId, receiptId }, edit);

/** Does something in the open settlement, and gives its queries. */
async function queriesOf(action) {
  const phone = await testSession([trip]);
  await actions.openSettlement(phone, settlementId);
  const { database } = phone.services;
  const { mock } = vi.spyOn(database, 'query');
  await action(phone);
  return { database, queries: [...mock.calls] };
}

describe('beside the time of the edit, only what changed is written', () => {
  it.for([
    [
      'painting a line',
      change(paintLine(lines[3].id, ['cy'])),
      [/^INSERT INTO lineShares \S+ VALUES \([?,]+\)$/],
    ],
    ['unpainting it', change(paintLine(lines[3].id, ['ben'])), [/^DELETE FROM lineShares/]],
    ['naming the merchant', change(setMerchant('Tasca')), [/^UPDATE receipts SET \("merchant"\)/]],
    [
      'moving a line up one',
      change(moveLine(lines[3].id, 2)),
      times(2, () => /^UPDATE lineItems SET \("sortOrder"\)/),
    ],
    [
      'renaming a person',
      (phone) => actions.changeLedger(phone, settlementId, renamePerson('cy', 'Cyd')),
      [/^UPDATE people SET \("name"\)/],
    ],
  ])('%s', async ([, action, expected]) => {
    const { queries } = await queriesOf(action);
    expect(queries.map(([sql]) => sql).filter((sql) => !sql.includes('SET ("updatedAt")'))).toEqual(
      expected.map((pattern) => expect.stringMatching(pattern)),
    );
  });

  it('and nothing, if nothing changed', async () => {
    expect((await queriesOf(change(setMerchant(' Café ')))).queries).toEqual([]);
  });
});

it('opens, edits and deletes a settlement without scanning any table', async () => {
  const { database, queries } = await queriesOf(async (phone) => {
    await phone.repository.loadLedger(settlementId);
    await change(paintLine(lines[0].id, ['ana']))(phone);
    await phone.repository.deleteSettlement(settlementId);
  });
  const plans = await Promise.all(
    queries.map(([sql, values]) => database.query(`EXPLAIN QUERY PLAN ${sql}`, values)),
  );
  const steps = plans.flat().map(({ detail }) => detail.split(' ')[0]);
  expect(steps).toContain('SEARCH');
  expect(steps).not.toContain('SCAN');
});

it('holds its foreign keys, whatever the rules above it let through', async () => {
  const { repository } = await testSession([trip]);
  const withoutAna = { ...trip, people: trip.people.slice(1) };
  await expect(repository.updateLedger(trip, withoutAna)).rejects.toThrow('FOREIGN KEY');
  expect(await repository.loadLedger(settlementId)).toEqual(trip);
});

it('leaves no trace of deleted data in the file', async () => {
  const fileAfter = async (action) =>
    Buffer.from(await (await queriesOf(action)).database.disconnect());
  expect((await fileAfter(() => {})).includes('VISA 4242')).toBe(true);
  expect((await fileAfter(actions.deleteAllData)).includes('VISA 4242')).toBe(false);
});
