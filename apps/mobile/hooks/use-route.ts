import { useEffect } from 'react';

import { readRoute } from '@/lib/db/routes';
import { useWalkStore } from '@/stores/walk-store';

import { queryKeys } from './query-keys';
import { useLogQuery } from './use-log';

/** A walk's route, which grows while it is being recorded. */
export function useRoute(walkId: string) {
  const query = useLogQuery(queryKeys.route(walkId), (db) => readRoute(db, walkId));
  const revision = useWalkStore((state) => state.routeRevision);
  const { refetch } = query;
  useEffect(() => {
    if (revision > 0) void refetch();
  }, [revision, refetch]);
  return query;
}
