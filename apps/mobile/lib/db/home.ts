import {
  type Bite,
  BITE_DAYS,
  type Clock,
  countedDay,
  type Day,
  DEFAULT_INSIGHT_RANGE,
  horizonOf,
  insightsSpans,
  isStillTiming,
  lastDaysStart,
  type Stamp,
  summariseHome,
  type Walk,
} from '@rdt/core';
import { desc, sql } from 'drizzle-orm';

import type { Database } from './database';
import { type PageBounds, pageOfList } from './pages';
import { readReactions } from './reactions';
import { timedReaction } from './recoveries';
import { walkColumns } from './rows';
import { walks } from './tables';
import { inSpan, readTimeline } from './timeline';

// Launch and every save wait for these, so they skip the query builder. The conditions are spelled as
// in the partial indexes, which SQLite uses for literal values only.

const latestBite = (db: Database, dogId: string, clock: Clock): Promise<Bite | undefined> =>
  db.read(async (tx) => {
    const days = { from: lastDaysStart(clock, BITE_DAYS), to: clock.today };
    const [row] = await tx.values<[string, Day]>(sql`
      SELECT id, day FROM reactions WHERE ${inSpan(dogId, days, clock)}
        AND EXISTS (SELECT 1 FROM json_each(behaviours) WHERE value = 'bite')
      ORDER BY at DESC LIMIT 1`);
    return row && { reactionId: row[0], day: countedDay(row[1], clock) };
  });

const latestWin = (db: Database, dogId: string, clock: Clock) =>
  db.read(async (tx) => {
    const [row] = await tx.values<[string, Stamp, string | null]>(sql`
      SELECT id, startedAt, note FROM walks
      WHERE dogId = ${dogId} AND at <= ${horizonOf(clock.at)} AND isWin = 1
      ORDER BY at DESC LIMIT 1`);
    return row && { id: row[0], startedAt: row[1], note: row[2] };
  });

const unfinishedOf = (dogId: string, now: number) => sql`reactions
  WHERE dogId = ${dogId} AND at <= ${horizonOf(now)} AND (scoreSource = 'preset' OR detailPending = 1)`;

const countUnfinished = (db: Database, dogId: string, now: number): Promise<number> =>
  db.read(async (tx) => {
    const [count] = await tx.get<[number]>(sql`SELECT count(*) FROM ${unfinishedOf(dogId, now)}`);
    return count;
  });

export async function unfinishedPage(
  db: Database,
  dogId: string,
  now: number,
  bounds: PageBounds<number>,
) {
  const rows = await db.read((tx) =>
    tx.values<[string]>(sql`SELECT id FROM ${unfinishedOf(dogId, now)} ORDER BY at DESC, id DESC`),
  );
  const { entries, next } = pageOfList(rows.flat(), bounds);
  return { entries: await readReactions(db, entries), next };
}

/** What Home shows of one dog, at a cost that does not grow with the years. */
export async function loadHome(db: Database, dogId: string, clock: Clock) {
  const [timeline, timed, bite, win, unfinished] = await Promise.all([
    readTimeline(db, dogId, clock, (outline) =>
      insightsSpans(outline, clock, DEFAULT_INSIGHT_RANGE),
    ),
    timedReaction(db, dogId, clock.at),
    latestBite(db, dogId, clock),
    latestWin(db, dogId, clock),
    countUnfinished(db, dogId, clock.at),
  ]);
  const recovering = isStillTiming(timed, clock.at);
  return {
    ...summariseHome(timeline, clock, { recovering, bite }),
    timed,
    recovering,
    win,
    unfinished,
  };
}

/** Newest first. */
export const walksSince = (db: Database, dogId: string, from: Day, clock: Clock): Promise<Walk[]> =>
  db.read((tx) =>
    tx
      .select(walkColumns)
      .from(walks)
      .where(inSpan(dogId, { from, to: clock.today }, clock))
      .orderBy(desc(walks.at)),
  );
