import type { StoredError } from '@rdt/archive';
import { sql } from 'drizzle-orm';

import type { Database, Tx } from './database';
import { errorLog, users } from './tables';
import { findUser } from './users';

const ERRORS_KEPT = 200;

/** Oldest first. */
export const selectErrors = (tx: Tx): Promise<StoredError[]> =>
  tx
    .select({ occurredAt: errorLog.occurredAt, message: errorLog.message })
    .from(errorLog)
    .orderBy(errorLog.id);

/** Does nothing unless diagnostics is on. The oldest entry makes room. */
export const storeError = (db: Database, entry: StoredError) =>
  db.write(async (tx) => {
    if (!(await findUser(tx))?.diagnosticsOptIn) return;
    await tx.insert(errorLog).values(entry);
    await tx.delete(errorLog).where(sql`id <= (SELECT max(id) FROM errorLog) - ${ERRORS_KEPT}`);
  });

/** Switching it off erases the error log. */
export const setDiagnostics = (db: Database, diagnosticsOptIn: boolean) =>
  db.erase(async (tx) => {
    await tx.update(users).set({ diagnosticsOptIn });
    if (!diagnosticsOptIn) await tx.delete(errorLog);
  });
