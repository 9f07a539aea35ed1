import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Database } from '@/storage/database';

export const DATABASE_NAME = 'tallyslip.db';

// Android gives a second opening the same connection, and closes it when the first is collected.
let opened: SQLiteDatabase | undefined;

export async function openDatabase(): Promise<Database> {
  const connection = (opened ??= await openDatabaseAsync(DATABASE_NAME));
  return {
    script: (sql) => connection.execAsync(sql),
    query: (sql, values = []) => connection.getAllAsync(sql, values),
  };
}
