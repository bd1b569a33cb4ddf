import type { Stamp } from '@rdt/core';
import { and, between, eq, or, type SQL, sql } from 'drizzle-orm';

import type { Tx } from './database';
import { reactions } from './tables';

/** The id of the dog's walk in which the instant falls, or NULL. */
export const walkAt = (dogId: string | SQL, at: number | SQL): SQL<string | null> => sql`(
  SELECT w.id FROM walks AS w INDEXED BY walks_by_end
  WHERE w.dogId = ${dogId} AND w.until >= ${at} AND w.at <= ${at}
  ORDER BY w.until LIMIT 1
)`;

/** After a walk's times changed: works out again which reactions belong to it. */
export function relinkReactions(
  tx: Tx,
  walk: { id: string; dogId: string; at: number; until: number; updatedAt: Stamp },
) {
  const owner = walkAt(walk.dogId, sql`reactions.at`);
  const during = and(eq(reactions.dogId, walk.dogId), between(reactions.at, walk.at, walk.until));
  return tx
    .update(reactions)
    .set({ walkId: owner, updatedAt: walk.updatedAt })
    .where(and(or(eq(reactions.walkId, walk.id), during), sql`walkId IS NOT ${owner}`));
}
