import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { Failure } from '../errors';
import type { Connection } from './connection';

/** Long enough for the page before a reload to let go. */
const LOCK_WAIT_MS = 2000;

let locked = false;

/** The browser gives the storage to one tab. This one keeps the lock until it closes. */
function lockStorage(): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdForever = () => new Promise(() => resolve());
    navigator.locks
      .request('log-storage', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdForever)
      .catch(() => reject(new Failure('otherTab')));
  });
}

export async function connectTo(name: string): Promise<Connection> {
  if (!locked) await lockStorage();
  locked = true;
  return openDatabaseAsync(name);
}

export async function deleteDatabaseFiles(name: string): Promise<void> {
  await deleteDatabaseAsync(name);
}
