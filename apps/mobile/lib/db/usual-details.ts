import type { Category } from '@rdt/core';
import { sql } from 'drizzle-orm';

import type { Database } from './database';

const LATEST_REACTIONS = 200;

/** The details of the dog's latest reactions, commonest first, each as it was last spelled. */
export const usualDetails = (db: Database, dogId: string) =>
  db.read(async (tx) => {
    // Beside max(), SQLite takes the other columns from the row that has the maximum.
    const rows = await tx.values<[Category, string]>(sql`
      SELECT triggerCategory, triggerDetail, max(at) AS latest
      FROM (SELECT triggerCategory, triggerDetail, detailKey, at FROM reactions
        WHERE dogId = ${dogId} ORDER BY at DESC LIMIT ${LATEST_REACTIONS})
      WHERE detailKey IS NOT NULL
      GROUP BY triggerCategory, detailKey ORDER BY count(*) DESC, latest DESC`);
    return rows.map(([category, detail]) => ({ category, detail }));
  });
