import { timedReaction } from '@/lib/db/recoveries';

import { queryKeys } from './query-keys';
import { useLogQuery } from './use-log';

/** The reaction whose recovery is being timed, if there is one. */
export const useTimedReaction = (dogId: string) =>
  useLogQuery(queryKeys.timer(dogId), (db) => timedReaction(db, dogId)).data;
