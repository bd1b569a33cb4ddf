import fs from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { defaultDatabaseDirectory } from './doubles/expo-sqlite';

export const PAGE = 4096;

/** The paths of the databases on the test's phone, oldest first. */
export const databaseFiles = (): string[] =>
  fs
    .readdirSync(defaultDatabaseDirectory)
    .filter((name) => name.endsWith('.db'))
    .sort((one, other) => one.length - other.length || one.localeCompare(other))
    .map((name) => path.join(defaultDatabaseDirectory, name));

/** Writes over part of the newest database. */
export function overwrite(at: number, bytes: Uint8Array): void {
  const file = fs.openSync(databaseFiles().at(-1)!, 'r+');
  fs.writeSync(file, bytes, 0, bytes.length, at);
  fs.closeSync(file);
}

export const zeroPage = (number: number) => overwrite((number - 1) * PAGE, new Uint8Array(PAGE));

export interface Page {
  number: number;
  /** The table or index that it belongs to. */
  name: string;
  type: 'leaf' | 'internal' | 'overflow';
  rows: number;
}

/** The pages of the newest database, which must be closed, in the order of their keys. */
export function pagesOf(name = '%'): Page[] {
  const raw = new Sqlite(databaseFiles().at(-1));
  const pages = raw
    .prepare('SELECT pageno number, name, pagetype type, ncell rows FROM dbstat WHERE name LIKE ?')
    .all(name);
  raw.close();
  return pages as Page[];
}
