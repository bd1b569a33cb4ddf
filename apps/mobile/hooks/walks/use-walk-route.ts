import { useEffect } from 'react';

import { useUser } from '@/hooks/account/use-user';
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

/** Why a running walk has no route or only part of one, the first cause first. Null if all is well. */
export function useRouteObstacle() {
  const user = useUser().data;
  const permission = useTracking((state) => state.permission);
  const recording = useTracking((state) => state.recording);
  if (!user) return null;
  if (!user.locationEnabled) return 'locationOff';
  if (permission && permission !== 'granted') return permission;
  if (!user.recordRoutes) return 'routesOff';
  return recording === 'foreground' || recording === 'failed' ? recording : null;
}
