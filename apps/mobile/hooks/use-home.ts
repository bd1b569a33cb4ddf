import { isStillTiming, MINUTE } from '@rdt/core';
import { useEffect } from 'react';

import { loadHome } from '@/lib/db/home';
import { phoneClock } from '@/lib/time/phone-clock';

import { queryKeys } from './query-keys';
import { useLogQuery } from './use-log';
import { useNow } from './use-now';
import { useToday } from './use-today';

export function useHome(dogId: string) {
  const query = useLogQuery(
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
