import { openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_NAME, openDatabase } from '@/platform/database';
import type { Database } from '@/storage/database';
import type { Repository } from '@/storage/repository';
import { openSqliteRepository } from '@/storage/sqlite-repository';
import { files } from './files';
import { switches } from './switches';

const onFillableDisk = (database: Database): Database => ({
  ...database,
  async script(sql) {
    if (sql === 'COMMIT' && switches.getState().diskFull) {
      throw new Error('database or disk is full');
    }
    await database.script(sql);
  },
});

let repository: Promise<Repository> | undefined;

/** The real repository on real SQLite. The app and the panel share its one connection. */
export const openRepository = () =>
  (repository ??= openDatabase().then(onFillableDisk).then(openSqliteRepository));

export async function copyDatabase(toUri: string) {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  await files.write(toUri, await connection.serializeAsync());
}
