import initSqlJs from 'sql.js';
import type { Database } from '@/storage/database';

export interface SqlDatabase extends Database {
  /**
   * Drops the connection as a kill would, and gives the file. An open transaction and every
   * pragma are lost, and the next call gets a new connection.
   */
  disconnect(): Promise<Uint8Array>;
  /** Frees its memory, for tests that open thousands. */
  close(): Promise<void>;
}

/** Real SQLite, compiled to WebAssembly, on an empty file or a copy of the one given. */
export function sqlDatabase(file?: Uint8Array): SqlDatabase {
  let opening: Promise<initSqlJs.Database> | undefined;
  const connection = () =>
    (opening ??= initSqlJs().then((SQL) => new SQL.Database(file && new Uint8Array(file))));

  return {
    script: async (sql) => void (await connection()).exec(sql),
    async query(sql, values = []) {
      const statement = (await connection()).prepare(sql, values);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows as never[];
      } finally {
        statement.free();
      }
    },
    async disconnect() {
      if (file && !opening) return file;
      const database = await connection();
      // What SQLite's journal does at the next start. The savepoint is for when nothing is open.
      database.exec('SAVEPOINT killed; ROLLBACK');
      file = database.export();
      database.close();
      opening = undefined;
      return file;
    },
    close: async () => (await opening)?.close(),
  };
}
