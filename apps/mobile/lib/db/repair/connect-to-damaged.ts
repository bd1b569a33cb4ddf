import { deserializeDatabaseAsync } from 'expo-sqlite';

import type { Connection } from '../connection';
import { connectTo, readDatabaseFile } from '../files';

// https://www.sqlite.org/fileformat.html#the_database_header
const SIGNATURE = Array.from('SQLite format 3\0', (letter) => letter.charCodeAt(0));
const HEADER_BYTES = 100;

/** Every field that reading needs is the same in all of the app's files. */
function writeHeader(file: Uint8Array, pageSize: number): void {
  file.fill(0, 0, HEADER_BYTES);
  file.set([...SIGNATURE, pageSize >> 8, 0, 1, 1, 0, 64, 32, 32]);
  file[47] = 4; // The schema format.
  file[59] = 1; // UTF-8.
}

/** SQLite refuses a file whose header is gone. Such a file is read from a copy that has a new one. */
export async function connectToDamaged(name: string, pageSize: number): Promise<Connection> {
  const connection = await connectTo(name);
  const refused = await connection.execAsync('PRAGMA user_version').then(
    () => false,
    (error: unknown) => /not a database/.test(String(error)),
  );
  if (!refused) return connection;
  await connection.closeAsync();
  const file = await readDatabaseFile(name);
  const copy = new Uint8Array(Math.max(file.length, pageSize));
  copy.set(file);
  writeHeader(copy, pageSize);
  return deserializeDatabaseAsync(copy);
}
