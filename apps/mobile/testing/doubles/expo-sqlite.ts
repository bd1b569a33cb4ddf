import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { connectToFile } from '../sqlite';
import { Paths } from './expo-file-system';

/** A bare path, as on a phone. */
export const defaultDatabaseDirectory = path.join(Paths.document.path, 'SQLite');

export async function openDatabaseAsync(name: string) {
  mkdirSync(defaultDatabaseDirectory, { recursive: true });
  return connectToFile(path.join(defaultDatabaseDirectory, name));
}

export const deserializeDatabaseAsync = async (bytes: Uint8Array) =>
  connectToFile(Buffer.from(bytes));
