export type SqlValue = string | number | null;

/** All that the app asks of SQLite, so that tests can run the real SQL without a phone. */
export interface Database {
  script(sql: string): Promise<void>;
  query<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
}

/** The caller keeps other queries out meanwhile: there is one connection. */
export async function inTransaction(database: Database, work: () => Promise<void>): Promise<void> {
  await database.script('BEGIN IMMEDIATE');
  try {
    await work();
    await database.script('COMMIT');
  } catch (error) {
    // On a full disk SQLite has rolled back already, and the first error is the one that matters.
    await database.script('ROLLBACK').catch(() => {});
    throw error;
  }
}
