import type { Ledger, Line, Receipt } from '@tallyslip/core';
import type { Database, SqlValue } from './database';
import { TABLE_NAMES, TABLES, toValues, type Table, type TableName } from './tables';

const ROWS_PER_STATEMENT = 200;

const placed = (records: readonly object[], parent: object) =>
  records.map((record, position) => ({ ...record, ...parent, position }));

/** A ledger's records by table, without the receipts and lines that it shares with `other`. */
function recordsOf(ledger: Ledger | null, other: Ledger | null): Record<TableName, object[]> {
  const without = (own: Ledger | null, theirs: Ledger | null) => {
    const shared = new Set<Receipt>(theirs?.receipts);
    return own?.receipts.filter((receipt) => !shared.has(receipt)) ?? [];
  };
  const receipts = without(ledger, other);
  const sharedLines = new Set<Line>(without(other, ledger).flatMap(({ lines }) => lines));
  const lines = receipts.flatMap(({ id: receiptId, lines }) =>
    lines.filter((line) => !sharedLines.has(line)).map((line) => ({ ...line, receiptId })),
  );
  const inSettlement = { settlementId: ledger?.settlement.id };
  return {
    settlements: ledger ? [ledger.settlement] : [],
    people: ledger?.people === other?.people ? [] : placed(ledger?.people ?? [], inSettlement),
    receipts: placed(receipts, inSettlement),
    payments: receipts.flatMap(({ id, payments }) => placed(payments, { receiptId: id })),
    lineItems: lines,
    lineShares: lines.flatMap(({ id, shares }) => placed(shares, { lineId: id })),
    adjustments: receipts.flatMap(({ id, adjustments }) => placed(adjustments, { receiptId: id })),
    adjustmentShares: receipts
      .flatMap(({ adjustments }) => adjustments)
      .flatMap(({ id, customShares = [] }) => placed(customShares, { adjustmentId: id })),
    snapshots: placed(ledger?.snapshot ? [ledger.snapshot] : [], inSettlement),
  };
}

function keyedRows(table: Table, records: object[]): Map<string, SqlValue[]> {
  const rows = records.map((record) => toValues(table, record));
  const keyed = new Map(rows.map((row) => [JSON.stringify(row.slice(0, table.key.length)), row]));
  if (keyed.size < rows.length) throw new Error(`Two rows of ${table.name} have the same key.`);
  return keyed;
}

const quoted = (columns: readonly string[]) => columns.map((column) => `"${column}"`).join();
const slots = (values: readonly unknown[]) => `(${values.map(() => '?').join()})`;
const byKey = ({ key }: Table) => `WHERE (${quoted(key)}) = ${slots(key)}`;

async function insert(database: Database, { name, columns }: Table, rows: SqlValue[][]) {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    const sql = `INSERT INTO ${name} (${quoted(columns)}) VALUES ${batch.map(slots).join()}`;
    await database.query(sql, batch.flat());
  }
}

async function update(database: Database, table: Table, old: SqlValue[], row: SqlValue[]) {
  const differs = (_: unknown, index: number) => old[index] !== row[index];
  const columns = table.columns.filter(differs);
  if (columns.length === 0) return;
  await database.query(
    `UPDATE ${table.name} SET (${quoted(columns)}) = ${slots(columns)} ${byKey(table)}`,
    [...row.filter(differs), ...row.slice(0, table.key.length)],
  );
}

/** Writes the rows in which two versions of a ledger differ. With no `before`, it only inserts. */
export async function writeLedger(database: Database, before: Ledger | null, after: Ledger) {
  const [oldRecords, newRecords] = [recordsOf(before, after), recordsOf(after, before)];
  const changes = TABLE_NAMES.map((name) => ({
    table: TABLES[name],
    oldRows: keyedRows(TABLES[name], oldRecords[name]),
    newRows: keyedRows(TABLES[name], newRecords[name]),
  }));

  for (const { table, oldRows, newRows } of [...changes].reverse()) {
    for (const [key, row] of oldRows) {
      if (newRows.has(key)) continue;
      const sql = `DELETE FROM ${table.name} ${byKey(table)}`;
      await database.query(sql, row.slice(0, table.key.length));
    }
  }
  for (const { table, oldRows, newRows } of changes) {
    const added: SqlValue[][] = [];
    for (const [key, row] of newRows) {
      const old = oldRows.get(key);
      if (old) await update(database, table, old, row);
      else added.push(row);
    }
    await insert(database, table, added);
  }
}
