import {
  awaitsRecovery,
  HIGHEST_CALM_SCORE,
  instantOf,
  type Reaction,
  RECOVERY_SAMPLE,
} from '@rdt/core';
import { and, desc, eq, isNotNull, lte, sql } from 'drizzle-orm';

import type { Database } from './database';
import { reactionColumns } from './rows';
import { reactions } from './tables';

/** The one reaction that a timer can run for: the dog's latest so far that was not calm. */
export const latestNotCalm = (db: Database, dogId: string, now = Date.now()) =>
  db.read((tx) =>
    tx
      .select({ reaction: reactionColumns, timerOff: reactions.timerOff })
      .from(reactions)
      .where(
        and(
          eq(reactions.dogId, dogId),
          lte(reactions.at, now),
          sql.raw(`score > ${HIGHEST_CALM_SCORE}`),
        ),
      )
      .orderBy(desc(reactions.at), sql`rowid DESC`)
      .limit(1)
      .get(),
  );

/**
 * The reaction whose recovery is being timed. Being derived, the timer survives a restart and follows
 * every edit and undo.
 */
export async function timedReaction(db: Database, dogId: string, now = Date.now()) {
  const latest = await latestNotCalm(db, dogId, now);
  return latest && !latest.timerOff && awaitsRecovery(latest.reaction) ? latest.reaction : null;
}

export const setTimerOff = (db: Database, reactionId: string, timerOff: boolean) =>
  db.write((tx) => tx.update(reactions).set({ timerOff }).where(eq(reactions.id, reactionId)));

/** The recovery times that a reaction's own is compared with, oldest first. */
export const earlierRecoveries = (db: Database, reaction: Reaction): Promise<number[]> =>
  db.read(async (tx) => {
    const rows = await tx
      .select({ minutes: sql<number>`${reactions.recoveryMinutes}` })
      .from(reactions)
      .where(
        and(
          eq(reactions.dogId, reaction.dogId),
          isNotNull(reactions.recoveryMinutes),
          sql`(at, id) < (${instantOf(reaction.occurredAt)}, ${reaction.id})`,
        ),
      )
      .orderBy(desc(reactions.at), desc(reactions.id))
      .limit(RECOVERY_SAMPLE);
    return rows.map(({ minutes }) => minutes).reverse();
  });
