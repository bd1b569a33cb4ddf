import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { Connection } from './connection';

/** An empty file with this ending marks a database as set aside. */
const MARK = '-damaged';

const fileOf = (name: string) =>
  new File(`file://${encodeURI(String(defaultDatabaseDirectory))}`, name);

export const connectTo = (name: string): Promise<Connection> => openDatabaseAsync(name);

export const readDatabaseFile = (name: string): Promise<Uint8Array> => fileOf(name).bytes();

export const isSetAside = async (name: string): Promise<boolean> => fileOf(name + MARK).exists;

export const setAside = async (name: string): Promise<void> => fileOf(name + MARK).create();

/** The database must be closed. expo-sqlite's own deletion leaves the write-ahead log behind. */
export async function deleteDatabaseFiles(name: string): Promise<void> {
  for (const suffix of ['-wal', '-shm', '-journal', '', MARK]) {
    const file = fileOf(name + suffix);
    if (file.exists) file.delete();
  }
}
