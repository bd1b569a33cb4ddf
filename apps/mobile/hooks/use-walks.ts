import { reactionsOfWalk } from '@/lib/db/reactions';
import { activeWalks, readWalk } from '@/lib/db/walks';

import { queryKeys } from './query-keys';
import { useLogQuery } from './use-log';

/** Of every dog. */
export const useActiveWalks = () => useLogQuery(queryKeys.activeWalks, activeWalks);

/** A walk with its reactions, or null if it has been deleted. */
export const useWalk = (id: string) =>
  useLogQuery(queryKeys.walk(id), async (db) => {
    const walk = await readWalk(db, id);
    return walk && { walk, reactions: await reactionsOfWalk(db, id) };
  });
