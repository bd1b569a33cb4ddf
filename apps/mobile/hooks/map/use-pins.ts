import type { LogFilter } from '@rdt/core';
import { useQuery } from '@tanstack/react-query';

import { useLocker } from '@/hooks/account/use-locker';
import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery } from '@/hooks/data/use-db';
import { useVisible } from '@/hooks/navigation/use-visible';
import { useToday } from '@/hooks/time/use-clock';
import { readPins } from '@/lib/db/pins';
import { readReactions } from '@/lib/db/reactions';

export function usePins(dogId: string, filter: LogFilter) {
  const { db } = useLocker();
  const today = useToday();
  return useQuery({
    queryKey: queryKeys.pins(dogId, filter, today),
    queryFn: () => readPins(db, { dogId, filter, today, now: Date.now() }),
    // Paused but still observed while hidden, so the map keeps its place however long that lasts.
    enabled: useVisible(),
    // Thousands of pins are not worth comparing with the last ones, or keeping for another filter.
    structuralSharing: false,
    gcTime: 0,
  });
}

/** The reactions behind some pins, newest first. */
export const usePinned = (ids: string[]) =>
  useDbQuery(queryKeys.pinned(ids), (db) => readReactions(db, ids));
