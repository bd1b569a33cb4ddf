import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { Connection } from './connection';

export const connectTo = (name: string): Promise<Connection> => openDatabaseAsync(name);

/** The database must be closed. expo-sqlite's own deletion leaves the write-ahead log behind. */
export async function deleteDatabaseFiles(name: string): Promise<void> {
  const directory = `file://${encodeURI(String(defaultDatabaseDirectory))}`;
  for (const suffix of ['-wal', '-shm', '-journal', '']) {
    const file = new File(directory, name + suffix);
    if (file.exists) file.delete();
  }
}
