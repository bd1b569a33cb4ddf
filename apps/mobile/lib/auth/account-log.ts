import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { type Database, openDatabase } from '../db/database';
import { connectTo, deleteDatabaseFiles } from '../db/files';
import { reportError } from '../diagnostics/report-error';
import { discardTransferFiles } from '../export/transfer-files';
import { openPhotoStore } from '../photos/photo-store';
import type { PhotoStore } from '../photos/types';

/** Everything that the phone holds for one e-mail address. */
export interface AccountLog {
  email: string;
  db: Database;
  photos: PhotoStore;
}

/** The screens and the location task share one connection, and so one queue. */
const openLogs = new Map<string, Promise<AccountLog>>();

async function storageNames(email: string) {
  const key = (await digestStringAsync(CryptoDigestAlgorithm.SHA256, email)).slice(0, 32);
  return { key, file: `${key}.db` };
}

/** Removes exported and picked files. A failure is no reason to stop: the next launch tries again. */
export function discardCopies(): void {
  try {
    discardTransferFiles();
  } catch (error) {
    reportError(error);
  }
}

async function open(email: string): Promise<AccountLog> {
  const { key, file } = await storageNames(email);
  const db = await openDatabase(await connectTo(file));
  // What is erased from the log must not live on in the last export.
  const erase: Database['erase'] = (work) => db.erase(work).finally(discardCopies);
  return { email, db: { ...db, erase }, photos: openPhotoStore(key) };
}

export function openAccountLog(email: string): Promise<AccountLog> {
  let log = openLogs.get(email);
  if (!log) {
    log = open(email);
    openLogs.set(email, log);
    log.catch(() => openLogs.delete(email));
  }
  return log;
}

/** The log that is open, if one is. */
export const logInUse = (): Promise<AccountLog> | undefined => [...openLogs.values()].pop();

export async function closeAccountLog(email: string): Promise<void> {
  const log = openLogs.get(email);
  openLogs.delete(email);
  await (await log)?.db.close();
  discardCopies();
}

export async function eraseAccountLog(email: string): Promise<void> {
  const { key, file } = await storageNames(email);
  await closeAccountLog(email);
  await openPhotoStore(key).keepOnly([]);
  await deleteDatabaseFiles(file);
}
