import type { Stamp } from '@rdt/core';

import type { Database } from './database';
import { users } from './tables';

// A trigger counts `logsUntilReminder` down with each new log.

const PUT_OFF = { logsUntilReminder: 100 };

/** Null while the reminder is not due. */
export const readBackupReminder = (db: Database) =>
  db.read(async (tx) => {
    const user = await tx.select().from(users).get();
    return user && user.logsUntilReminder <= 0 ? { hasExported: user.lastExportAt !== null } : null;
  });

export const putOffBackupReminder = (db: Database) =>
  db.write((tx) => tx.update(users).set(PUT_OFF));

export const noteExport = (db: Database, now: Stamp) =>
  db.write((tx) => tx.update(users).set({ ...PUT_OFF, lastExportAt: now }));
