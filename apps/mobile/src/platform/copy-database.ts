import { File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { DATABASE_NAME } from './database';
import { destination } from './files';

export async function copyDatabase(toUri: string): Promise<void> {
  const database = new File(`file://${encodeURI(defaultDatabaseDirectory)}`, DATABASE_NAME);
  await database.copy(destination(toUri), { overwrite: true });
}
