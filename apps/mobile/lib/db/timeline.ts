import {
  boundsOf,
  type Category,
  type Clock,
  type Day,
  type Distance,
  earliestInstantOf,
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
import { selectOutline } from './outline';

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

const WALK_COLUMNS = sql.raw('id, at, day, isWin');

type WalkRow = [id: string, at: number, day: Day, isWin: number];

const rowToWalk = (row: WalkRow): WalkLog => ({
  id: row[0],
  at: row[1],
  day: row[2],
  isWin: row[3] === 1,
});

/**
 * Home and Insights read thousands of rows. As one JSON text they leave SQLite much sooner than
 * value by value, and as arrays they skip the query builder, which costs more than the statistics.
 * Not for fractions, which SQLite rounds in JSON.
 */
async function selectRows<Row>(tx: Tx, columns: SQL, source: SQL): Promise<Row[]> {
  const [json] = await tx.get<[string]>(
    sql`SELECT json_group_array(json_array(${columns})) FROM (SELECT * FROM ${source})`,
  );
  return JSON.parse(json) as Row[];
}

const selectLogs = async (tx: Tx, condition: SQL): Promise<Log[]> =>
  (await selectRows<LogRow>(tx, LOG_COLUMNS, sql`reactions WHERE ${condition}`)).map(rowToLog);

const selectWalks = async (tx: Tx, condition: SQL): Promise<WalkLog[]> =>
  (await selectRows<WalkRow>(tx, WALK_COLUMNS, sql`walks WHERE ${condition}`)).map(rowToWalk);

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

/** SQLite prepares a statement anew each time that its limit is bound. */
const RECOVERIES_LIMIT = sql.raw(`LIMIT ${RECOVERY_SAMPLE + 1}`);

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
      sql`dogId = ${dogId} AND +at <= ${horizonOf(clock.at)} AND recoveryMinutes IS NOT NULL
        ORDER BY at DESC, id DESC ${RECOVERIES_LIMIT}`,
    );
    return { ...outline, logs, walks, recoveries: recoveries.reverse() };
  });
