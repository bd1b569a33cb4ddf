import {
  boundsOf,
  CATEGORIES,
  type Category,
  CHANGE_WINDOW_DAYS,
  type Clock,
  datedEvents,
  type Day,
  type Distance,
  earliestInstantOf,
  ENOUGH_REACTIONS,
  type Extent,
  horizonOf,
  type Log,
  mergeSpans,
  oldestFirst,
  type Outline,
  RECOVERY_SAMPLE,
  type ScoreSource,
  type Span,
  type Timeline,
  type WalkLog,
} from '@rdt/core';
import { type SQL, sql } from 'drizzle-orm';

import type { Database, Tx } from './database';
import { selectEvents } from './events';

// Home and Insights read thousands of rows here on an engine with no JIT, so the rows come as plain
// arrays: building each through the query builder costs more than all the statistics.

const LOG_COLUMNS = sql.raw(`id, at, day, hour, triggerCategory, triggerDetail, detailKey,
  distanceBand, score, scoreSource, recoveryMinutes, walkId IS NOT NULL, isPractice`);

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
  isPractice: number,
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
  isPractice: row[12] === 1,
});

const selectLogs = async (tx: Tx, condition: SQL): Promise<Log[]> =>
  (await tx.values<LogRow>(sql`SELECT ${LOG_COLUMNS} FROM reactions WHERE ${condition}`)).map(
    rowToLog,
  );

const selectWalks = async (tx: Tx, condition: SQL): Promise<WalkLog[]> =>
  (
    await tx.values<[string, number, Day, number]>(
      sql`SELECT id, at, day, isWin FROM walks WHERE ${condition}`,
    )
  ).map((row) => ({ id: row[0], at: row[1], day: row[2], isWin: row[3] === 1 }));

/** The dog's reactions or walks that count in the span. The `+` keeps SQLite on the time index. */
export function inSpan(dogId: string, span: Span, clock: Clock): SQL {
  const { firstDay, lastDay, earliest, latest } = boundsOf(span, clock);
  return sql`dogId = ${dogId} AND at BETWEEN ${earliest} AND ${latest}
    AND +day BETWEEN ${firstDay} AND ${lastDay}`;
}

/** The logs from that day on, without the rest of a timeline. */
export const loadLogs = (db: Database, dogId: string, from: Day) =>
  db.read((tx) =>
    selectLogs(tx, sql`dogId = ${dogId} AND at >= ${earliestInstantOf(from)} ORDER BY at, id`),
  );

const soFar = (dogId: string, clock: Clock) =>
  sql`dogId = ${dogId} AND +at <= ${horizonOf(clock.at)}`;

/** An `Extent` as JSON. Each end is found by walking an index from there, until enough are seen. */
const extentOf = (logs: SQL) => sql`json_object(
  'opening', (SELECT day FROM reactions AS opener WHERE ${logs} AND NOT isPractice
    AND (SELECT day FROM reactions WHERE ${logs} AND NOT isPractice AND day >= opener.day
      ORDER BY day LIMIT 1 OFFSET ${ENOUGH_REACTIONS - 1}) < day + ${CHANGE_WINDOW_DAYS}
    ORDER BY day LIMIT 1),
  'latestDays', json((SELECT json_group_array(day) FROM
    (SELECT day FROM reactions WHERE ${logs} ORDER BY day DESC LIMIT ${ENOUGH_REACTIONS}))))`;

async function selectOutline(tx: Tx, dogId: string, clock: Clock): Promise<Outline> {
  const known = soFar(dogId, clock);
  const [firstLog, firstWalk, lastWalk, ofAll, ofCategories] = await tx.get<
    [Day | null, Day | null, Day | null, string, string]
  >(sql`
    SELECT
      (SELECT day FROM reactions WHERE ${known} ORDER BY day LIMIT 1),
      (SELECT day FROM walks WHERE ${known} ORDER BY day LIMIT 1),
      (SELECT day FROM walks WHERE ${known} ORDER BY day DESC LIMIT 1),
      ${extentOf(known)},
      (SELECT json_group_object(category.value,
          ${extentOf(sql`${known} AND triggerCategory = category.value`)})
        FROM json_each(${JSON.stringify(CATEGORIES)}) AS category)`);
  const all = JSON.parse(ofAll) as Extent;
  const days = [firstLog, firstWalk, lastWalk, ...all.latestDays].filter((day) => day !== null);
  return {
    firstDay: days.length > 0 ? Math.min(...days) : null,
    lastDay: days.length > 0 ? Math.max(...days) : null,
    enoughData: all.latestDays.length >= ENOUGH_REACTIONS,
    everWalked: firstWalk !== null,
    extents: { all, ...(JSON.parse(ofCategories) as Record<Category, Extent>) },
    events: datedEvents(await selectEvents(tx, dogId), clock),
  };
}

/** Spans are days apart, so their records are in order unless a time zone says otherwise. */
const joined = <Item extends { at: number; id: string }>(earlier: Item[], later: Item[]) => {
  const [last, next] = [earlier[earlier.length - 1], later[0]];
  const items = earlier.concat(later);
  return last && next && oldestFirst(last, next) > 0 ? items.sort(oldestFirst) : items;
};

/**
 * The dog's history in the spans that `spansOf` asks for, at a cost that no other day adds to. A
 * caller that counts no walks can leave them unread.
 */
export const readTimeline = (
  db: Database,
  dogId: string,
  clock: Clock,
  spansOf: (outline: Outline) => Span[],
  { withWalks = true } = {},
): Promise<Timeline> =>
  db.read(async (tx) => {
    const outline = await selectOutline(tx, dogId, clock);
    let logs: Log[] = [];
    let walks: WalkLog[] = [];
    for (const span of mergeSpans(spansOf(outline))) {
      const inOrder = sql`${inSpan(dogId, span, clock)} ORDER BY at, id`;
      logs = joined(logs, await selectLogs(tx, inOrder));
      if (withWalks) walks = joined(walks, await selectWalks(tx, inOrder));
    }
    const recoveries = await selectLogs(
      tx,
      sql`${soFar(dogId, clock)} AND recoveryMinutes IS NOT NULL
        ORDER BY at DESC, id DESC LIMIT ${RECOVERY_SAMPLE + 1}`,
    );
    return { ...outline, logs, walks, recoveries: recoveries.reverse() };
  });
