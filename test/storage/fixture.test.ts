import { readFileSync } from 'node:fs';
import { checkLedger, finalize, reopen } from '@tallyslip/core';
import { describe, expect, it } from 'vitest';
import { changeLedger } from '@/state/ledger-actions';
import { restart, testServices } from '../support/services';
import { sqlDatabase } from '../support/sql-database';

// These files stand for what is on people's phones. Never make them again: add the next version's.
const fixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url));
const file = fixture('database-v1.sqlite');
const [trip, draft] = JSON.parse(fixture('database-v1.json'));
const start = () => restart(testServices({ database: sqlDatabase(file) }));

describe('a version 1 database', () => {
  it('uses every column of every table', async () => {
    const { query } = sqlDatabase(file);
    const columns = await query(
      `SELECT t.name AS "table", c.name FROM sqlite_schema t, pragma_table_info(t.name) c`,
    );
    expect(await query('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
    expect(new Set(columns.map(({ table }) => table)).size).toBe(9);
    for (const { table, name } of columns) {
      const [{ filled }] = await query(`SELECT count("${name}") AS filled FROM ${table}`);
      expect(filled, `${table}.${name}`).toBeGreaterThan(0);
    }
  });

  it.for([trip, draft])('gives back $settlement.title, within today’s rules', async (expected) => {
    const ledger = await (await start()).repository.loadLedger(expected.settlement.id);
    expect(ledger).toMatchObject(expected);
    expect(() => checkLedger(ledger)).not.toThrow();
  });

  it('can be reopened, and finalizes to the same plan', async () => {
    const phone = await start();
    await changeLedger(phone, trip.settlement.id, reopen());
    const { snapshot } = await changeLedger(phone, trip.settlement.id, finalize);
    expect(snapshot.transfers).toEqual(trip.snapshot.transfers);
  });
});
