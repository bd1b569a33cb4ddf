import type { Reaction } from '@rdt/core';

import { dismissTimer } from '@/lib/db/recoveries';

import { useAction } from './use-action';
import { useLogWrite } from './use-log';

/** Stops timing a reaction, and leaves its recovery time empty. */
export function useDismissTimer(reaction: Reaction): () => void {
  const write = useLogWrite();
  return useAction(() => write((db) => dismissTimer(db, reaction.id))).run;
}
