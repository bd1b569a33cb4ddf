import {
  asksForReactions,
  DAY,
  type Day,
  type EventKind,
  horizonOf,
  type Reaction,
  type Walk,
} from '@rdt/core';
import { type SQL, sql } from 'drizzle-orm';

import type { Database } from './database';
import {
  matchingEvents,
  matchingReactions,
  matchingWalks,
  type Search,
  TIMED_EVENTS,
} from './filter-sql';
import { type Page, PAGE_SIZE, type PageBounds } from './pages';
import { reactionColumns, walkColumns } from './rows';
import { reactions, walks } from './tables';

export type HistoryEntry = { at: number; day: Day; isFuture: boolean } & (
  | { kind: 'event'; id: string; eventKind: EventKind; label: string; note: string | null }
  | ({ kind: 'reaction' } & Reaction)
  | ({ kind: 'walk' } & Walk)
);

/** A place in History's order: newest first, then by the kind's name, then by falling id. */
export type Cursor = Pick<HistoryEntry, 'at' | 'kind' | 'id'>;

const MATCHING = { event: matchingEvents, reaction: matchingReactions, walk: matchingWalks };

function below(kind: Cursor['kind'], cursor: Cursor): SQL {
  if (kind === cursor.kind) return sql`(at < ${cursor.at} OR id < ${cursor.id})`;
  return kind > cursor.kind ? sql`(at <= ${cursor.at})` : sql`(at < ${cursor.at})`;
}

/** Picks the page in the index alone, so that only its own rows are read. */
function inPage(kind: Cursor['kind'], search: Search, { after, through }: PageBounds<Cursor>): SQL {
  if (kind !== 'reaction' && asksForReactions(search.filter)) return sql`FALSE`;
  const matching = MATCHING[kind](search, { earliest: through?.at, latest: after?.at });
  return sql`rowid IN (SELECT rowid ${matching}
    ${after && sql`AND ${below(kind, after)}`}
    ${through && sql`AND (at > ${through.at} OR NOT ${below(kind, through)})`}
    ORDER BY at DESC, id DESC LIMIT ${through ? -1 : PAGE_SIZE + 1})`;
}

const PLACE = { at: sql<number>`at`, day: sql<Day>`day` };
const BY_ID = sql`id DESC`;
const EVENT_COLUMNS = {
  id: sql<string>`id`,
  eventKind: sql<EventKind>`kind`,
  label: sql<string>`label`,
  note: sql<string | null>`note`,
};

export const readHistoryPage = (db: Database, search: Search, bounds: PageBounds<Cursor> = {}) =>
  db.read(async (tx): Promise<Page<HistoryEntry, Cursor>> => {
    const eventRows = await tx
      .select({ ...EVENT_COLUMNS, ...PLACE })
      .from(TIMED_EVENTS)
      .where(inPage('event', search, bounds))
      .orderBy(BY_ID);
    const reactionRows = await tx
      .select({ ...reactionColumns, ...PLACE })
      .from(reactions)
      .where(inPage('reaction', search, bounds))
      .orderBy(BY_ID);
    const walkRows = await tx
      .select({ ...walkColumns, ...PLACE })
      .from(walks)
      .where(inPage('walk', search, bounds))
      .orderBy(BY_ID);

    const horizon = horizonOf(search.now);
    // The sort is stable, so entries of one instant keep the order that they have here.
    const entries: HistoryEntry[] = [
      ...eventRows.map((row) => ({
        ...row,
        kind: 'event' as const,
        isFuture: row.day * DAY > horizon,
      })),
      ...reactionRows.map((row) => ({
        ...row,
        kind: 'reaction' as const,
        isFuture: row.at > horizon,
      })),
      ...walkRows.map((row) => ({ ...row, kind: 'walk' as const, isFuture: row.at > horizon })),
    ].sort((a, b) => b.at - a.at);

    const last = !bounds.through && entries.length > PAGE_SIZE && entries[PAGE_SIZE - 1];
    if (!last) return { entries, next: null };
    return {
      entries: entries.slice(0, PAGE_SIZE),
      next: { at: last.at, kind: last.kind, id: last.id },
    };
  });

export const hasLogs = (db: Database, dogId: string): Promise<boolean> =>
  db.read(async (tx) => {
    const [found] = await tx.get<[number]>(sql`
      SELECT EXISTS (SELECT 1 FROM reactions WHERE dogId = ${dogId})
        OR EXISTS (SELECT 1 FROM walks WHERE dogId = ${dogId})
        OR EXISTS (SELECT 1 FROM events WHERE dogId = ${dogId})`);
    return found === 1;
  });
