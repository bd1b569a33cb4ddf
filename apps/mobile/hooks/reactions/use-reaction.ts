import { recoveryGuidance } from '@rdt/core';

import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery } from '@/hooks/data/use-db';
import { readReaction } from '@/lib/db/reactions';
import { earlierRecoveries } from '@/lib/db/recoveries';

/** A reaction with the guidance for its recovery time, or null if it has been deleted. */
export const useReaction = (id: string) =>
  useDbQuery(queryKeys.reaction(id), async (db) => {
    const reaction = await readReaction(db, id);
    if (!reaction) return null;
    const minutes = reaction.recoveryMinutes;
    const guidance =
      minutes === null ? null : recoveryGuidance(minutes, await earlierRecoveries(db, reaction));
    return { reaction, guidance };
  });
