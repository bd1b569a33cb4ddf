import { editedAt, MINUTE, type Stamp } from '@rdt/core';
import { and, between, eq, type SQL, sql } from 'drizzle-orm';

import type { Tx } from './database';
import { reactions } from './tables';

const minuteStart = (at: number | SQL) => sql`(${at} - ${at} % ${MINUTE})`;

/** Whether the instant lies in the walk `w`, which covers all of its first and last minute. */
const isCovered = (at: number | SQL) =>
  sql`w.until >= ${minuteStart(at)} AND w.at < ${minuteStart(at)} + ${MINUTE}`;

/**
 * The id of the dog's walk in which the instant falls, or NULL. The running walk comes first, and
 * where two walks share the minute, the seconds decide.
 */
export function walkAt(dogId: string | SQL, at: number | SQL): SQL<string | null> {
  const first = (holds: SQL) => sql`(
    SELECT w.id FROM walks AS w INDEXED BY walks_by_end
    WHERE w.dogId = ${dogId} AND ${holds} ORDER BY w.until LIMIT 1
  )`;
  const running = sql`(
    SELECT w.id FROM walks AS w INDEXED BY walks_active
    WHERE w.dogId = ${dogId} AND w.state = 'active' AND w.at <= ${at}
  )`;
  const exactly = sql`w.until >= ${at} AND w.at <= ${at}`;
  return sql`coalesce(${running}, ${first(exactly)}, ${first(isCovered(at))})`;
}

const itsWalk = walkAt(sql`reactions.dogId`, sql`reactions.at`);

/** Which walk a reaction is on. */
export interface WalkLink {
  id: string;
  walkId: string | null;
}

/** Puts each reaction on the walk given with it. Returns the links as they were. */
export async function setLinks(tx: Tx, links: readonly WalkLink[], now: Stamp) {
  const before: WalkLink[] = [];
  for (const { id, walkId } of links) {
    const it = eq(reactions.id, id);
    const stored = await tx.select().from(reactions).where(it).get();
    if (!stored || stored.walkId === walkId) continue;
    await tx
      .update(reactions)
      .set({ walkId, updatedAt: editedAt(stored.updatedAt, now) })
      .where(it);
    before.push({ id, walkId: stored.walkId });
  }
  return before;
}

/**
 * Works out again which walk the chosen reactions belong to. One that its walk still covers stays,
 * so no walk takes another's. Returns the links as they were.
 */
export async function relink(tx: Tx, chosen: SQL | undefined, now: Stamp) {
  const isAdrift = sql`NOT EXISTS (
    SELECT 1 FROM walks AS w WHERE w.id = reactions.walkId AND ${isCovered(sql`reactions.at`)}
  )`;
  const links = await tx
    .select({ id: reactions.id, walkId: itsWalk })
    .from(reactions)
    .where(and(chosen, isAdrift));
  return setLinks(tx, links, now);
}

export const loggedDuring = (dogId: string, { from, to }: { from: number; to: number }) =>
  and(eq(reactions.dogId, dogId), between(reactions.at, from, to));

/**
 * After a restore: the reactions that are on no walk, and lie in one of these, join it. None leaves
 * its walk, since one may lie beyond an end that the app set.
 */
export const takeInReactions = (tx: Tx, walkIds: readonly string[]) =>
  tx
    .update(reactions)
    .set({ walkId: itsWalk })
    .where(
      sql`id IN (
        SELECT r.id FROM json_each(${JSON.stringify(walkIds)}) AS restored
        CROSS JOIN walks AS w ON w.id = restored.value
        CROSS JOIN reactions AS r ON r.dogId = w.dogId
          AND r.at BETWEEN w.at - ${MINUTE} AND w.until + ${MINUTE}
        WHERE r.walkId IS NULL
      )`,
    );
