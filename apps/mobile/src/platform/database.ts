import { openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '@/storage/database';

export const DATABASE_NAME = 'tallyslip.db';

export async function openDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  return {
    script: (sql) => connection.execAsync(sql),
    query: (sql, values = []) => connection.getAllAsync(sql, values),
  };
}
