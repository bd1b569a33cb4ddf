import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { type Database, openDatabase } from '../db/database';
import { connectTo, deleteDatabaseFiles } from '../db/files';
import { reportError } from '../diagnostics/report-error';
import { discardTransferFiles } from '../export/transfer-files';
import { openPhotoStore } from '../photos/photo-store';
import type { PhotoStore } from '../photos/types';

/** Everything that the phone holds for one e-mail address. */
export interface Locker {
  email: string;
  db: Database;
  photos: PhotoStore;
}

/** The screens and the location task share one connection, and so one queue. */
const openLockers = new Map<string, Promise<Locker>>();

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

async function open(email: string): Promise<Locker> {
  const { key, file } = await storageNames(email);
  const db = await openDatabase(await connectTo(file));
  return { email, db, photos: openPhotoStore(key) };
}

export function openLocker(email: string): Promise<Locker> {
  let locker = openLockers.get(email);
  if (!locker) {
    locker = open(email);
    openLockers.set(email, locker);
    locker.catch(() => openLockers.delete(email));
  }
  return locker;
}

/** The log that is open, if one is. */
export const lockerInUse = (): Promise<Locker> | undefined => [...openLockers.values()].pop();

export async function closeLocker(email: string): Promise<void> {
  const locker = openLockers.get(email);
  openLockers.delete(email);
  await (await locker)?.db.close();
  discardCopies();
}

export async function eraseLocker(email: string): Promise<void> {
  const { key, file } = await storageNames(email);
  await closeLocker(email);
  await openPhotoStore(key).keepOnly([]);
  await deleteDatabaseFiles(file);
}
