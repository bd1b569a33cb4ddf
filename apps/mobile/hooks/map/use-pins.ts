import { useQuery } from '@tanstack/react-query';

import { useLocker } from '@/hooks/account/use-locker';
import { queryKeys } from '@/hooks/data/query-keys';
import { useVisible } from '@/hooks/navigation/use-visible';
import type { Search } from '@/lib/db/filter-sql';
import { readPins } from '@/lib/db/pins';

export function usePins(search: Search) {
  const { db } = useLocker();
  return useQuery({
    queryKey: queryKeys.pins(search.dogId, search.filter, search.today),
    queryFn: () => readPins(db, search),
    // Paused but still observed while hidden, so the map keeps its place however long that lasts.
    enabled: useVisible(),
    // Thousands of pins are not worth comparing with the last ones, or keeping for another filter.
    structuralSharing: false,
    gcTime: 0,
  });
}
