import type { SqlValue } from './database';

export type Row = Record<string, SqlValue>;

/** Columns carry the model's field names, so a row is a record with its optional fields null. */
export interface Table {
  name: string;
  key: readonly string[];
  columns: readonly string[];
  /** Selects the table's rows in one settlement, in order. */
  ofSettlement: string;
}

const table = (name: string, key: string, rest: string, ofSettlement: string): Table => ({
  name,
  key: key.split(' '),
  columns: `${key} ${rest}`.split(/\s+/),
  ofSettlement,
});

const OF_RECEIPTS = 'receiptId IN (SELECT id FROM receipts WHERE settlementId = ?)';

/** Parents come before their children. */
export const TABLES = {
  settlements: table(
    'settlements',
    'id',
    'title currencyCode minorExponent status finalizedAt createdAt updatedAt',
    'id = ?',
  ),
  people: table('people', 'id', 'settlementId name sortOrder', 'settlementId = ?'),
  receipts: table(
    'receipts',
    'id',
    `settlementId merchant date printedTotalMinor sourceKind sourcePath sourceMime sourceSha256
     sourcePages reviewState sortOrder repayment foreign ocrText`,
    'settlementId = ?',
  ),
  payments: table(
    'payments',
    'id',
    'receiptId personId amountMinor originalMinor position',
    `${OF_RECEIPTS} ORDER BY position`,
  ),
  lineItems: table(
    'lineItems',
    'id',
    `receiptId description quantity amountMinor splitMode sortOrder ocrConfidence page corners
     doubtful followsLineId originalMinor`,
    OF_RECEIPTS,
  ),
  lineShares: table(
    'lineShares',
    'lineId personId',
    'weight amountMinor originalMinor position',
    `lineId IN (SELECT id FROM lineItems WHERE ${OF_RECEIPTS}) ORDER BY position`,
  ),
  adjustments: table(
    'adjustments',
    'id',
    'receiptId kind label inputType value allocation onlyLines originalMinor position',
    `${OF_RECEIPTS} ORDER BY position`,
  ),
  adjustmentShares: table(
    'adjustmentShares',
    'adjustmentId personId',
    'amountMinor originalMinor position',
    `adjustmentId IN (SELECT id FROM adjustments WHERE ${OF_RECEIPTS}) ORDER BY position`,
  ),
  snapshots: table(
    'snapshots',
    'settlementId',
    'balances transfers calcVersion',
    'settlementId = ?',
  ),
};

export type TableName = keyof typeof TABLES;
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

const JSON_COLUMNS = new Set(['foreign', 'corners', 'onlyLines', 'balances', 'transfers']);
const FLAG_COLUMNS = new Set(['repayment', 'doubtful']);
/** They place a row under its parent, which the model does by nesting. */
const PLACING_COLUMNS = new Set([
  'settlementId',
  'receiptId',
  'lineId',
  'adjustmentId',
  'position',
]);

export function toValues({ columns }: Table, record: object): SqlValue[] {
  return columns.map((column) => {
    const value = (record as Record<string, unknown>)[column] ?? null;
    if (value === null) return null;
    if (JSON_COLUMNS.has(column)) return JSON.stringify(value);
    return FLAG_COLUMNS.has(column) ? Number(value) : (value as SqlValue);
  });
}

export function fromRow<T>(row: Row): T {
  const record: Record<string, unknown> = {};
  for (const [column, value] of Object.entries(row)) {
    if (value === null || PLACING_COLUMNS.has(column)) continue;
    if (JSON_COLUMNS.has(column)) record[column] = JSON.parse(String(value));
    else record[column] = FLAG_COLUMNS.has(column) ? Boolean(value) : value;
  }
  return record as T;
}
