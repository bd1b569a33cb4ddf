import { HIGHEST_CALM_SCORE, instantOf, type Reaction, RECOVERY_SAMPLE } from '@rdt/core';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import type { Database } from './database';
import { reactionColumns } from './rows';
import { reactions } from './tables';

/**
 * The reaction whose recovery is being timed: the dog's latest that was not calm, while it has no
 * recovery time. Being derived, the timer survives a restart and follows every edit and undo.
 */
export const timedReaction = (db: Database, dogId: string): Promise<Reaction | null> =>
  db.read(async (tx) => {
    const latest = await tx
      .select({ ...reactionColumns, timerOff: reactions.timerOff })
      .from(reactions)
      .where(and(eq(reactions.dogId, dogId), sql.raw(`score > ${HIGHEST_CALM_SCORE}`)))
      .orderBy(desc(reactions.at), sql`rowid DESC`)
      .limit(1)
      .get();
    if (!latest) return null;
    const { timerOff, ...reaction } = latest;
    return timerOff || reaction.recoveryMinutes !== null ? null : reaction;
  });

export const dismissTimer = (db: Database, reactionId: string) =>
  db.write((tx) =>
    tx.update(reactions).set({ timerOff: true }).where(eq(reactions.id, reactionId)),
  );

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
