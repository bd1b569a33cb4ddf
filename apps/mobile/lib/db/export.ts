import type { ExportContents, Page } from '@rdt/archive';
import { instantOf, type RoutedWalk, stampAt, type Walk } from '@rdt/core';
import { and, eq, lt, sql } from 'drizzle-orm';

import { placeholders } from './bulk';
import type { Database, Tx } from './database';
import { selectDogs } from './dogs';
import { selectErrors } from './error-log';
import { selectEvents } from './events';
import { countRecords } from './record-counts';
import { reactionColumns, walkColumns } from './rows';
import { reactions, walks } from './tables';
import { findUser } from './users';

const WALKS_PER_PAGE = 25;
const REACTIONS_PER_PAGE = 2000;

/** Continues a list that is ordered by instant and id. */
const after = (last?: { id: string; stamp: string }) =>
  last && sql`(at, id) > (${instantOf(last.stamp)}, ${last.id})`;

async function withRoutes(tx: Tx, page: readonly Walk[]): Promise<RoutedWalk[]> {
  const routed = new Map(
    page.map((walk): [string, RoutedWalk] => [walk.id, { ...walk, route: [] }]),
  );
  const points = await tx.plain(
    `SELECT walkId, lat, lng, at, utcOffset FROM routePoints
     WHERE walkId IN ${placeholders(page.length)} ORDER BY walkId, at`,
    [...routed.keys()],
  );
  for (const [walkId, lat, lng, at, offset] of points as [
    string,
    number,
    number,
    number,
    number,
  ][]) {
    routed.get(walkId)?.route.push({ lat, lng, t: stampAt(at, offset) });
  }
  return [...routed.values()];
}

/** Oldest first. Walks come with the reactions of their time, so a file makes sense by itself. */
async function* pagesOfDog(tx: Tx, dogId: string): AsyncGenerator<Page> {
  const events = await selectEvents(tx, dogId);
  let lastWalk: Parameters<typeof after>[0];
  let lastReaction: typeof lastWalk;
  let nextWalk: Walk | undefined;
  do {
    const found = await tx
      .select(walkColumns)
      .from(walks)
      .where(and(eq(walks.dogId, dogId), after(lastWalk)))
      .orderBy(walks.at, walks.id)
      .limit(WALKS_PER_PAGE + 1);
    [nextWalk] = found.splice(WALKS_PER_PAGE);
    const routed = await withRoutes(tx, found);
    for (const { id, startedAt } of found.slice(-1)) lastWalk = { id, stamp: startedAt };

    const beforeNextWalk = nextWalk && lt(reactions.at, instantOf(nextWalk.startedAt));
    let page;
    do {
      page = await tx
        .select(reactionColumns)
        .from(reactions)
        .where(and(eq(reactions.dogId, dogId), after(lastReaction), beforeNextWalk))
        .orderBy(reactions.at, reactions.id)
        .limit(REACTIONS_PER_PAGE);
      for (const { id, occurredAt } of page.slice(-1)) lastReaction = { id, stamp: occurredAt };
      yield { walks: routed.splice(0), reactions: page, events: events.splice(0) };
    } while (page.length === REACTIONS_PER_PAGE);
  } while (nextWalk);
}

async function* pagesOf(tx: Tx, dogIds: readonly string[]): AsyncGenerator<Page> {
  for (const dogId of dogIds) yield* pagesOfDog(tx, dogId);
}

/** Gives `work` the whole log, page by page. Nothing can change it until `work` is done. */
export const readAllRecords = (
  db: Database,
  work: (contents: Omit<ExportContents, 'readPhoto'>) => Promise<void>,
) =>
  db.read(async (tx) => {
    const user = await findUser(tx);
    const allDogs = await selectDogs(tx);
    const dogIds = allDogs.map(({ id }) => id);
    const errors = user?.diagnosticsOptIn ? await selectErrors(tx) : null;
    await work({
      dogs: allDogs,
      pages: pagesOf(tx, dogIds),
      totals: await countRecords(tx),
      errors,
    });
  });
