import {
  inOrder,
  type Adjustment,
  type CustomShare,
  type Ledger,
  type Line,
  type LineShare,
  type Payment,
  type Person,
  type Receipt,
  type Snapshot,
} from '@tallyslip/core';
import type { Database, SqlValue } from './database';
import { fromRow, TABLES, type Row, type Table } from './tables';

/** Builds each row, and gives a look-up of them by parent. */
function childrenBy<T>(parentColumn: string, rows: Row[], build: (row: Row) => T) {
  const groups = new Map<SqlValue | undefined, T[]>();
  for (const row of rows) {
    const siblings = groups.get(row[parentColumn]) ?? [];
    siblings.push(build(row));
    groups.set(row[parentColumn], siblings);
  }
  return (parent: Row) => groups.get(parent.id) ?? [];
}

export async function readLedger(database: Database, settlementId: string): Promise<Ledger | null> {
  const rowsOf = ({ name, ofSettlement }: Table) =>
    database.query<Row>(`SELECT * FROM ${name} WHERE ${ofSettlement}`, [settlementId]);

  const [settlement] = await rowsOf(TABLES.settlements);
  if (!settlement) return null;

  const sharesOf = childrenBy('lineId', await rowsOf(TABLES.lineShares), fromRow<LineShare>);
  const linesOf = childrenBy('receiptId', await rowsOf(TABLES.lineItems), (row) => ({
    ...fromRow<Line>(row),
    shares: sharesOf(row),
  }));
  const customSharesOf = childrenBy(
    'adjustmentId',
    await rowsOf(TABLES.adjustmentShares),
    fromRow<CustomShare>,
  );
  const adjustmentsOf = childrenBy('receiptId', await rowsOf(TABLES.adjustments), (row) => ({
    ...fromRow<Adjustment>(row),
    ...(row.allocation === 'custom' && { customShares: customSharesOf(row) }),
  }));
  const paymentsOf = childrenBy('receiptId', await rowsOf(TABLES.payments), (row) => ({
    ...fromRow<Payment>(row),
    amountMinor: row.amountMinor as number | null,
  }));
  const receipts = (await rowsOf(TABLES.receipts)).map((row) => ({
    ...fromRow<Receipt>(row),
    date: row.date as string | null,
    printedTotalMinor: row.printedTotalMinor as number | null,
    payments: paymentsOf(row),
    lines: inOrder(linesOf(row)),
    adjustments: adjustmentsOf(row),
  }));
  const [snapshot] = await rowsOf(TABLES.snapshots);

  return {
    settlement: fromRow(settlement),
    people: inOrder((await rowsOf(TABLES.people)).map(fromRow<Person>)),
    receipts: inOrder(receipts),
    ...(snapshot && { snapshot: fromRow<Snapshot>(snapshot) }),
  };
}
