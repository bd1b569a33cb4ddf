import type { Reaction } from '@rdt/core';

import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery, useDbWrite } from '@/hooks/data/use-db';
import { useAction } from '@/hooks/ui/use-action';
import { dismissTimer, timedReaction } from '@/lib/db/recoveries';

/** The reaction whose recovery is being timed, if there is one. */
export const useTimedReaction = (dogId: string) =>
  useDbQuery(queryKeys.timer(dogId), (db) => timedReaction(db, dogId)).data;

/** Stops timing a reaction, and leaves its recovery time empty. */
export function useDismissTimer(reaction: Reaction): () => void {
  const write = useDbWrite();
  return useAction(() => write((db) => dismissTimer(db, reaction.id))).run;
}
