import { useEffect } from 'react';

import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery } from '@/hooks/data/use-db';
import { readRoute } from '@/lib/db/routes';
import { useTracking } from '@/lib/location/tracking-state';

/** A walk's route, which grows while it is being recorded. */
export function useWalkRoute(walkId: string) {
  const query = useDbQuery(queryKeys.route(walkId), (db) => readRoute(db, walkId));
  const revision = useTracking((state) => state.routeRevision);
  const { refetch } = query;
  useEffect(() => {
    if (revision > 0) void refetch();
  }, [revision, refetch]);
  return query;
}
