import { isStillTiming, MINUTE } from '@rdt/core';
import { useEffect } from 'react';

import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery } from '@/hooks/data/use-db';
import { useNow, useToday } from '@/hooks/time/use-clock';
import { loadHome } from '@/lib/db/home';
import { phoneClock } from '@/lib/time/phone-clock';

export function useHome(dogId: string) {
  const query = useDbQuery(
    queryKeys.home(dogId, useToday()),
    (db) => loadHome(db, dogId, phoneClock()),
    // Also while hidden: every path leads back here, and must not find the figures from before a save.
    { subscribed: true },
  );

  // The one thing on Home that changes with time alone, midnight aside.
  const now = useNow(MINUTE);
  const { data, refetch } = query;
  const timerLapsed = data?.status.kind === 'recovering' && !isStillTiming(data.timed, now);
  useEffect(() => {
    if (timerLapsed) void refetch();
  }, [timerLapsed, refetch]);

  return query;
}
