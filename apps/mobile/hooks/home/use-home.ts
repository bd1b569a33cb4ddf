import type { Day } from '@rdt/core';

import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery } from '@/hooks/data/use-db';
import { useToday } from '@/hooks/time/use-clock';
import { loadHome, walksSince } from '@/lib/db/home';
import { phoneClock } from '@/lib/time/phone-clock';

export type HomeData = Awaited<ReturnType<typeof loadHome>>;

export const useHome = (dogId: string) =>
  useDbQuery(
    queryKeys.home(dogId, useToday()),
    (db) => loadHome(db, dogId, phoneClock()),
    // Also while hidden: every path leads back here, and must not find the figures from before a save.
    { subscribed: true },
  );

export const useWalksSince = (dogId: string, from: Day) =>
  useDbQuery(queryKeys.walksSince(dogId, from), (db) => walksSince(db, dogId, from, phoneClock()));
