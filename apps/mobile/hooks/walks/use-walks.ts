import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery } from '@/hooks/data/use-db';
import { reactionsOfWalk } from '@/lib/db/reactions';
import { activeWalks, readWalk } from '@/lib/db/walks';

/** Of every dog. */
export const useActiveWalks = () => useDbQuery(queryKeys.activeWalks, activeWalks);

/** A walk with its reactions, or null if it has been deleted. */
export const useWalkRecord = (id: string) =>
  useDbQuery(queryKeys.walk(id), async (db) => {
    const walk = await readWalk(db, id);
    return walk && { walk, reactions: await reactionsOfWalk(db, id) };
  });
