import { useEffect, useEffectEvent } from 'react';

import { completeOverdueWalks } from '@/lib/db/routes';
import { syncTracking } from '@/lib/location/tracking';
import { phoneStamp } from '@/lib/time/phone-clock';

import { useAccount } from './use-account';
import { showFailure } from './use-action';
import { useForeground } from './use-foreground';
import { useLogRefresh } from './use-log';
import { useUser } from './use-user';
import { useActiveWalks } from './use-walks';

/**
 * Completes forgotten walks each time that the app opens, and keeps route recording in step with
 * whatever started or ended a walk or changed a setting.
 */
export function useWalkUpkeep(): void {
  const { db } = useAccount();
  const refresh = useLogRefresh();
  const walkCount = useActiveWalks().data?.length;
  const user = useUser().data;

  function tidyUp() {
    completeOverdueWalks(db, phoneStamp())
      .then((completed) => (completed > 0 ? refresh() : undefined))
      .then(() => syncTracking(db))
      .catch(showFailure);
  }
  const opened = useEffectEvent(tidyUp);
  useEffect(() => opened(), []);
  useForeground(tidyUp);

  useEffect(() => {
    syncTracking(db).catch(showFailure);
  }, [db, walkCount, user?.locationEnabled, user?.recordRoutes]);
}
