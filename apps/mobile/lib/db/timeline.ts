import {
  type Category,
  DAY,
  type Day,
  type Distance,
  ENOUGH_REACTIONS,
  type Log,
  RECOVERY_SAMPLE,
  type ScoreSource,
  type Timeline,
} from '@rdt/core';
import { sql } from 'drizzle-orm';

import type { Database, Tx } from './database';

// Home and Insights read thousands of rows here on an engine with no JIT, so the rows come as plain
// arrays: building each through the query builder costs more than all the statistics.

const LOG_COLUMNS = sql.raw(`id, at, day, hour, triggerCategory, triggerDetail, detailKey,
  distanceBand, score, scoreSource, recoveryMinutes, walkId IS NOT NULL`);

type LogRow = [
  id: string,
  at: number,
  day: Day,
  hour: number,
  category: Category,
  detail: string | null,
  detailKey: string | null,
  distance: Distance,
  score: number,
  source: ScoreSource,
  recovery: number | null,
  onWalk: number,
];

const rowToLog = (row: LogRow): Log => ({
  id: row[0],
  at: row[1],
  day: row[2],
  hour: row[3],
  category: row[4],
  detail: row[5],
  detailKey: row[6],
  distance: row[7],
  score: row[8],
  source: row[9],
  recovery: row[10],
  onWalk: row[11] === 1,
});

/** No time zone starts a day as much as a day before UTC does. */
export const earliestInstantOf = (day: Day): number => (day - 1) * DAY;

const since = (dogId: string, from: Day) =>
  sql`dogId = ${dogId} AND at >= ${earliestInstantOf(from)} ORDER BY at, id`;

const logsSince = async (tx: Tx, dogId: string, from: Day): Promise<Log[]> =>
  (
    await tx.values<LogRow>(sql`SELECT ${LOG_COLUMNS} FROM reactions WHERE ${since(dogId, from)}`)
  ).map(rowToLog);

/** The logs of `loadTimeline` alone. */
export const loadLogs = (db: Database, dogId: string, from: Day) =>
  db.read((tx) => logsSince(tx, dogId, from));

/** The dog's history from `from` on, at a cost that does not depend on what lies before it. */
export const loadTimeline = (db: Database, dogId: string, from: Day): Promise<Timeline> =>
  db.read(async (tx) => {
    const ofDog = sql`dogId = ${dogId}`;

    const logs = await logsSince(tx, dogId, from);
    const walks = await tx.values<[string, number, Day, number]>(
      sql`SELECT id, at, day, isWin FROM walks WHERE ${since(dogId, from)}`,
    );
    const recoveries = await tx.values<LogRow>(sql`
      SELECT ${LOG_COLUMNS} FROM reactions WHERE ${ofDog} AND recoveryMinutes IS NOT NULL
      ORDER BY at DESC, id DESC LIMIT ${RECOVERY_SAMPLE + 1}`);
    const [firstDay, lastDay, counted, everWalked] = await tx.get<
      [Day | null, Day | null, number, number]
    >(sql`
      SELECT
        (SELECT min(day) FROM (SELECT min(day) AS day FROM reactions WHERE ${ofDog}
          UNION ALL SELECT min(day) FROM walks WHERE ${ofDog})),
        (SELECT max(day) FROM (SELECT max(day) AS day FROM reactions WHERE ${ofDog}
          UNION ALL SELECT max(day) FROM walks WHERE ${ofDog})),
        (SELECT count(*) FROM (SELECT 1 FROM reactions WHERE ${ofDog} LIMIT ${ENOUGH_REACTIONS})),
        EXISTS (SELECT 1 FROM walks WHERE ${ofDog})`);

    return {
      logs,
      walks: walks.map((row) => ({ id: row[0], at: row[1], day: row[2], isWin: row[3] === 1 })),
      recoveries: recoveries.map(rowToLog).reverse(),
      firstDay,
      lastDay,
      enoughData: counted >= ENOUGH_REACTIONS,
      everWalked: everWalked === 1,
    };
  });
