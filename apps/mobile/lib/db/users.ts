import type { Account, Stamp, User } from '@rdt/core';

import type { Database, Tx } from './database';
import { users } from './tables';

export interface LocalUser extends User {
  lastExportAt: Stamp | null;
}

export type Settings = Omit<LocalUser, keyof Account>;

/** The log belongs to the address, so a new id from the server changes nothing here. */
export const ensureUser = (db: Database, account: Account) =>
  db.write((tx) => tx.insert(users).values(account).onConflictDoNothing());

export const findUser = async (tx: Tx): Promise<LocalUser | null> =>
  (await tx.select().from(users).get()) ?? null;

export const readUser = (db: Database) => db.read(findUser);

export const updateSettings = (db: Database, changes: Partial<Settings>) =>
  db.write((tx) => tx.update(users).set(changes));
