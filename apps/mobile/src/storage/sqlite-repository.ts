import { ensure, inOrder, type Person } from '@tallyslip/core';
import pLimit from 'p-limit';
import { inTransaction, type Database } from './database';
import { migrate } from './migrations';
import { readLedger } from './read-ledger';
import type { Repository, SettlementSummary } from './repository';
import { fromRow, TABLES, type Row } from './tables';
import { writeLedger } from './write-ledger';

const SUMMARIES = `
  SELECT *,
    (SELECT count(*) FROM receipts WHERE settlementId = s.id AND repayment IS NOT 1) AS receiptCount,
    (SELECT json_group_array(json_object('id', id, 'name', name, 'sortOrder', sortOrder))
       FROM people WHERE settlementId = s.id) AS people
  FROM settlements s ORDER BY updatedAt DESC, id LIMIT ?`;

const TAKEN_IDS = `SELECT value FROM json_each(?) AS wanted WHERE ${Object.values(TABLES)
  .filter(({ key }) => key[0] === 'id')
  .map(({ name }) => `EXISTS (SELECT 1 FROM ${name} WHERE ${name}.id = wanted.value)`)
  .join(' OR ')}`;

/** A source without a row gets deleted, so these rows must be sound before anything trusts them. */
async function checkReceiptsTable(database: Database) {
  const [row] = await database.query<Row>('PRAGMA integrity_check(receipts)');
  ensure(row?.integrity_check === 'ok', 'The file that holds your data is damaged.');
}

export async function openSqliteRepository(database: Database): Promise<Repository> {
  // secure_delete overwrites deleted rows, so that no receipt lingers in the file's free pages.
  await database.script('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  await migrate(database);
  await checkReceiptsTable(database);

  // expo-sqlite's own transactions either let other queries in or turn foreign keys off.
  const queue = pLimit(1);
  const write = (work: () => Promise<unknown>) =>
    queue(() => inTransaction(database, async () => void (await work())));
  const values = async (sql: string, ...bound: string[]) => {
    const rows = await queue(() => database.query<{ value: string }>(sql, bound));
    return new Set(rows.map(({ value }) => value));
  };

  return {
    async listSettlements(limit = -1) {
      const rows = await queue(() => database.query<Row>(SUMMARIES, [limit]));
      return rows.map((row) => ({
        ...fromRow<SettlementSummary>(row),
        people: inOrder<Person>(JSON.parse(String(row.people))),
      }));
    },
    loadLedger: (settlementId) => queue(() => readLedger(database, settlementId)),
    addLedgers: (ledgers) =>
      write(async () => {
        for (const ledger of ledgers) await writeLedger(database, null, ledger);
      }),
    updateLedger: (before, after) => write(() => writeLedger(database, before, after)),
    deleteSettlement: (settlementId) =>
      write(() => database.query('DELETE FROM settlements WHERE id = ?', [settlementId])),
    deleteAll: () => write(() => database.query('DELETE FROM settlements')),
    takenIds: (ids) => values(TAKEN_IDS, JSON.stringify(ids)),
    sourcePaths: () => values('SELECT sourcePath AS value FROM receipts WHERE sourcePath NOT NULL'),
  };
}
