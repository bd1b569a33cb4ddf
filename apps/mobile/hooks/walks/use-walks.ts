import type { Reaction, Walk } from '@rdt/core';
import { keepPreviousData } from '@tanstack/react-query';

import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery } from '@/hooks/data/use-db';
import type { Database } from '@/lib/db/database';
import { reactionsOfWalk } from '@/lib/db/reactions';
import { reactionsDuring } from '@/lib/db/walk-edits';
import { activeWalks, readWalk, walksAlongside } from '@/lib/db/walks';

export interface WalkWithReactions {
  walk: Walk;
  reactions: Reaction[];
}

/** Of every dog. */
export const useActiveWalks = () => useDbQuery(queryKeys.activeWalks, activeWalks);

const withReactions = async (db: Database, walk: Walk): Promise<WalkWithReactions> => ({
  walk,
  reactions: await reactionsOfWalk(db, walk.id),
});

/** A walk with its reactions, or null if it has been deleted. */
export const useWalkRecord = (id: string) =>
  useDbQuery(queryKeys.walk(id), async (db) => {
    const walk = await readWalk(db, id);
    return walk && withReactions(db, walk);
  });

const isAsItEnded = ({ updatedAt, endedAt, weatherFeel, note }: Walk) =>
  updatedAt === endedAt && weatherFeel === null && note === null;

/** A walk, and those that ended with it and share its summary. Once saved, each stands alone. */
export const useWalksToSummarise = (id: string, justEnded: boolean) =>
  useDbQuery(queryKeys.walksToSummarise(id, justEnded), async (db) => {
    const walk = await readWalk(db, id);
    if (!walk) return null;
    const others = (await walksAlongside(db, walk)).filter(
      (other) => justEnded || [walk, other].every(isAsItEnded),
    );
    return {
      own: await withReactions(db, walk),
      alongside: await Promise.all(others.map((other) => withReactions(db, other))),
    };
  });

/** What was logged in the time of a walk that has not been saved yet. */
export const useReactionsDuring = (walk: Walk) =>
  useDbQuery(
    ['reactionsDuring', walk.dogId, walk.startedAt, walk.endedAt],
    (db) => reactionsDuring(db, walk),
    { placeholderData: keepPreviousData },
  ).data ?? [];
