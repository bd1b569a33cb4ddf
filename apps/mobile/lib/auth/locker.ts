import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import {
  deleteAccountDatabases,
  openAccountDatabase,
  repairAccountDatabase,
} from '../db/account-database';
import type { Database } from '../db/database';
import { discardLeftovers, discardTransferFiles } from '../export/transfer-files';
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

const keyOf = async (email: string) =>
  (await digestStringAsync(CryptoDigestAlgorithm.SHA256, email)).slice(0, 32);

async function open(email: string): Promise<Locker> {
  const key = await keyOf(email);
  const db = await openAccountDatabase(key);
  // What is erased from the log must not live on in the last export.
  const erase: Database['erase'] = (work) => db.erase(work).finally(discardLeftovers);
  return { email, db: { ...db, erase }, photos: openPhotoStore(key) };
}

function keepOpen(email: string, locker: Promise<Locker>): Promise<Locker> {
  openLockers.set(email, locker);
  locker.catch(() => openLockers.delete(email));
  return locker;
}

export const openLocker = (email: string): Promise<Locker> =>
  openLockers.get(email) ?? keepOpen(email, open(email));

/** The locker that is open, if one is. */
export const lockerInUse = (): Promise<Locker> | undefined => [...openLockers.values()].pop();

export async function closeLocker(email: string): Promise<void> {
  const locker = openLockers.get(email);
  openLockers.delete(email);
  await (await locker)?.db.close();
  discardTransferFiles();
}

/** Swaps a damaged database for what can be read of it. Whoever asks for it meanwhile waits. */
export async function repairLocker(email: string) {
  const repair = closeLocker(email).then(async () =>
    repairAccountDatabase(await keyOf(email), email),
  );
  const locker = await keepOpen(
    email,
    repair.then(() => open(email)),
  );
  return { locker, salvaged: await repair };
}

export async function eraseLocker(email: string): Promise<void> {
  const key = await keyOf(email);
  await closeLocker(email);
  await openPhotoStore(key).keepOnly([]);
  await deleteAccountDatabases(key);
}
