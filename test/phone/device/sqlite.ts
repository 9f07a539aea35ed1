import initSqlJs, { type Database, type Statement } from 'sql.js';

/** As on a phone, running takes the first step, and `getAllAsync` the rest. */
class NativeStatement {
  prepared!: Statement;

  async runAsync(_database, values) {
    this.prepared.bind(Object.values(values));
    return { firstRowValues: this.prepared.step() ? this.prepared.get() : [] };
  }
  async getAllAsync() {
    const rows = [];
    while (this.prepared.step()) rows.push(this.prepared.get());
    return rows;
  }
  async getColumnNamesAsync() {
    return this.prepared.getColumnNames();
  }
  async finalizeAsync() {
    this.prepared.free();
  }
}

class NativeDatabase {
  connection!: Database;

  async initAsync() {
    this.connection = new (await initSqlJs()).Database();
  }
  async execAsync(sql) {
    this.connection.exec(sql);
  }
  async prepareAsync(statement, sql) {
    statement.prepared = this.connection.prepare(sql);
  }
}

export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/mock/document/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
};
