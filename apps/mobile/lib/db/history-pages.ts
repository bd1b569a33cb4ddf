import { asksForReactions, type Day, type Reaction, type Walk } from '@rdt/core';
import { desc, type SQL, sql } from 'drizzle-orm';

import type { Database } from './database';
import { matchingReactions, matchingWalks, type Search } from './filter-sql';
import { reactionColumns, walkColumns } from './rows';
import { reactions, walks } from './tables';

export const PAGE_SIZE = 40;

export type HistoryEntry = { at: number; day: Day } & (
  ({ kind: 'reaction' } & Reaction) | ({ kind: 'walk' } & Walk)
);

/** A place in History's order: newest first, then reactions before walks, then by falling id. */
export type Cursor = Pick<HistoryEntry, 'at' | 'kind' | 'id'>;

/** The entries below `after`: all down to `through` itself or, without that, one page of them. */
export interface PageBounds {
  after?: Cursor;
  through?: Cursor;
}

export interface HistoryPage {
  entries: HistoryEntry[];
  /** Where the next page starts, if an open-ended one was cut short. */
  next: Cursor | null;
}

function below(kind: Cursor['kind'], cursor: Cursor): SQL {
  if (kind === cursor.kind) return sql`(at < ${cursor.at} OR id < ${cursor.id})`;
  return kind === 'walk' ? sql`(at <= ${cursor.at})` : sql`(at < ${cursor.at})`;
}

/** Picks the page in the index alone, so that only its own rows are read. */
function inPage(kind: Cursor['kind'], search: Search, { after, through }: PageBounds): SQL {
  const interval = { earliest: through?.at, latest: after?.at };
  const matching = (kind === 'walk' ? matchingWalks : matchingReactions)(search, interval);
  return sql`rowid IN (SELECT rowid ${matching}
    ${after && sql`AND ${below(kind, after)}`}
    ${through && sql`AND (at > ${through.at} OR NOT ${below(kind, through)})`}
    ORDER BY at DESC, id DESC LIMIT ${through ? -1 : PAGE_SIZE + 1})`;
}

export const readHistoryPage = (db: Database, search: Search, bounds: PageBounds = {}) =>
  db.read(async (tx): Promise<HistoryPage> => {
    const reactionRows = await tx
      .select({ ...reactionColumns, at: reactions.at, day: reactions.day })
      .from(reactions)
      .where(inPage('reaction', search, bounds))
      .orderBy(desc(reactions.id));
    const walkRows = asksForReactions(search.filter)
      ? []
      : await tx
          .select({ ...walkColumns, at: walks.at, day: walks.day })
          .from(walks)
          .where(inPage('walk', search, bounds))
          .orderBy(desc(walks.id));

    // The sort is stable, so entries of one instant keep the order that they have here.
    const entries = [
      ...reactionRows.map((row) => ({ kind: 'reaction' as const, ...row })),
      ...walkRows.map((row) => ({ kind: 'walk' as const, ...row })),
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
        OR EXISTS (SELECT 1 FROM walks WHERE dogId = ${dogId})`);
    return found === 1;
  });
