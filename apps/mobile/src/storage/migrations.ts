import { ensure } from '@tallyslip/core';
import { inTransaction, type Database } from './database';

/** Migration N is at index N − 1. A released one is never edited: add the next. */
const MIGRATIONS = [
  `
  CREATE TABLE settlements (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    currencyCode TEXT NOT NULL,
    minorExponent INTEGER NOT NULL CHECK (minorExponent BETWEEN 0 AND 3),
    status TEXT NOT NULL CHECK (status IN ('draft', 'finalized')),
    finalizedAt TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX settlements_updated ON settlements (updatedAt DESC, id);

  CREATE TABLE people (
    id TEXT PRIMARY KEY,
    settlementId TEXT NOT NULL REFERENCES settlements ON DELETE CASCADE,
    name TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    UNIQUE (settlementId, name)
  ) STRICT;

  CREATE TABLE receipts (
    id TEXT PRIMARY KEY,
    settlementId TEXT NOT NULL REFERENCES settlements ON DELETE CASCADE,
    merchant TEXT NOT NULL,
    date TEXT,
    printedTotalMinor INTEGER,
    sourceKind TEXT NOT NULL CHECK (sourceKind IN ('camera', 'photos', 'files', 'manual')),
    sourcePath TEXT UNIQUE,
    sourceMime TEXT,
    sourceSha256 TEXT,
    sourcePages INTEGER,
    reviewState TEXT NOT NULL CHECK (reviewState IN ('unreviewed', 'reviewed')),
    sortOrder INTEGER NOT NULL,
    repayment INTEGER,
    "foreign" TEXT,
    ocrText TEXT
  ) STRICT;
  CREATE INDEX receipts_settlement ON receipts (settlementId, repayment);

  CREATE TABLE payments (
    id TEXT PRIMARY KEY,
    receiptId TEXT NOT NULL REFERENCES receipts ON DELETE CASCADE,
    personId TEXT NOT NULL REFERENCES people,
    amountMinor INTEGER CHECK (amountMinor > 0),
    originalMinor INTEGER,
    position INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX payments_receipt ON payments (receiptId);
  CREATE INDEX payments_person ON payments (personId);

  CREATE TABLE lineItems (
    id TEXT PRIMARY KEY,
    receiptId TEXT NOT NULL REFERENCES receipts ON DELETE CASCADE,
    description TEXT NOT NULL,
    quantity REAL NOT NULL,
    amountMinor INTEGER NOT NULL,
    splitMode TEXT NOT NULL CHECK (splitMode IN ('equal', 'customAmount', 'customWeight')),
    sortOrder INTEGER NOT NULL,
    ocrConfidence REAL,
    page INTEGER,
    corners TEXT,
    doubtful INTEGER,
    followsLineId TEXT REFERENCES lineItems DEFERRABLE INITIALLY DEFERRED,
    originalMinor INTEGER
  ) STRICT;
  CREATE INDEX lineItems_receipt ON lineItems (receiptId);
  CREATE INDEX lineItems_follows ON lineItems (followsLineId);

  CREATE TABLE lineShares (
    lineId TEXT NOT NULL REFERENCES lineItems ON DELETE CASCADE,
    personId TEXT NOT NULL REFERENCES people,
    weight INTEGER CHECK (weight >= 1),
    amountMinor INTEGER,
    originalMinor INTEGER,
    position INTEGER NOT NULL,
    PRIMARY KEY (lineId, personId)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX lineShares_person ON lineShares (personId);

  CREATE TABLE adjustments (
    id TEXT PRIMARY KEY,
    receiptId TEXT NOT NULL REFERENCES receipts ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('tax', 'tip', 'fee', 'discount', 'refund')),
    label TEXT,
    inputType TEXT NOT NULL CHECK (inputType IN ('amount', 'percent')),
    value INTEGER NOT NULL CHECK (value >= 0),
    allocation TEXT NOT NULL CHECK (allocation IN ('proportional', 'equal', 'custom')),
    onlyLines TEXT,
    originalMinor INTEGER,
    position INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX adjustments_receipt ON adjustments (receiptId);

  CREATE TABLE adjustmentShares (
    adjustmentId TEXT NOT NULL REFERENCES adjustments ON DELETE CASCADE,
    personId TEXT NOT NULL REFERENCES people,
    amountMinor INTEGER NOT NULL CHECK (amountMinor >= 0),
    originalMinor INTEGER,
    position INTEGER NOT NULL,
    PRIMARY KEY (adjustmentId, personId)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX adjustmentShares_person ON adjustmentShares (personId);

  CREATE TABLE snapshots (
    settlementId TEXT PRIMARY KEY REFERENCES settlements ON DELETE CASCADE,
    balances TEXT NOT NULL,
    transfers TEXT NOT NULL,
    calcVersion INTEGER NOT NULL
  ) STRICT;
  `,
];

export async function migrate(database: Database): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  ensure(
    version <= MIGRATIONS.length,
    'Your data was saved by a newer version of Tallyslip. Update the app to open it.',
  );
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await inTransaction(database, () =>
      database.script(`${sql} PRAGMA user_version = ${index + 1};`),
    );
  }
}
