import type { Day } from '@rdt/core';
import { useState } from 'react';

import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery } from '@/hooks/data/use-db';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useToday } from '@/hooks/time/use-clock';
import { useAfterFrame } from '@/hooks/ui/use-after-frame';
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

/** True from the frame after Home's first figures, for work that must not hold up a launch. */
export function useHomeDrawn(): boolean {
  const { isPending } = useHome(useActiveDog().id);
  const [wasRead, setWasRead] = useState(false);
  if (!isPending && !wasRead) setWasRead(true);
  return useAfterFrame(wasRead);
}

export const useWalksSince = (dogId: string, from: Day) =>
  useDbQuery(queryKeys.walksSince(dogId, from), (db) => walksSince(db, dogId, from, phoneClock()));
