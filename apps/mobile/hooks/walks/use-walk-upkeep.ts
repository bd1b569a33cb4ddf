import { CLOCK_SLACK, SECOND } from '@rdt/core';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useLocker } from '@/hooks/account/use-locker';
import { useUser } from '@/hooks/account/use-user';
import { useDbRefresh, useDbWrite } from '@/hooks/data/use-db';
import { useForeground } from '@/hooks/time/use-clock';
import { showFailure } from '@/hooks/ui/use-action';
import { followClockBack, tendWalks } from '@/lib/db/walks';
import { t } from '@/lib/i18n';
import { syncTracking } from '@/lib/location/tracking';
import { useTracking } from '@/lib/location/tracking-state';
import { phoneStamp } from '@/lib/time/phone-clock';
import { showNotice } from '@/stores/notice-store';

import { useActiveWalks } from './use-walks';

const RETRY_INTERVAL = 10 * SECOND;

/** Moves the running walks back with the phone's clock. Without a route, only this can tell how far. */
function useClockWatch(): void {
  const write = useDbWrite();
  const walks = useActiveWalks().data;
  const seenAt = useRef(0);
  function look() {
    const before = seenAt.current;
    seenAt.current = Date.now();
    if (!walks?.length || seenAt.current >= before - CLOCK_SLACK) return;
    write((db) => followClockBack(db, walks, before, phoneStamp())).catch(showFailure);
  }
  useForeground(look);

  const isWalking = Boolean(walks?.length);
  const ticked = useEffectEvent(look);
  useEffect(() => {
    if (!isWalking) return;
    seenAt.current = Date.now();
    const watch = setInterval(() => ticked(), SECOND);
    return () => clearInterval(watch);
  }, [isWalking]);
}

/**
 * Completes forgotten walks each time that the app opens, and keeps route recording in step with
 * whatever started or ended a walk or changed a setting.
 */
export function useWalkUpkeep(): void {
  const { db } = useLocker();
  const refresh = useDbRefresh();
  const walkCount = useActiveWalks().data?.length;
  const user = useUser().data;
  // Before `tidyUp`, which would move a walk by what the log alone can tell.
  useClockWatch();

  async function completeForgotten() {
    const { ended, changed } = await tendWalks(db, phoneStamp());
    if (changed) await refresh();
    if (ended > 0) showNotice({ message: t('walks.completedForYou') });
  }
  function tidyUp() {
    completeForgotten()
      .then(() => syncTracking(db))
      .catch(showFailure);
  }
  const opened = useEffectEvent(tidyUp);
  useEffect(() => opened(), []);
  useForeground(tidyUp);

  // At launch `tidyUp` syncs, so this need not also do it for each value that is still being read.
  const isRead = walkCount !== undefined && user !== undefined;
  useEffect(() => {
    if (isRead) syncTracking(db).catch(showFailure);
  }, [db, isRead, walkCount, user?.locationEnabled, user?.recordRoutes]);

  // Switching location on from the quick settings does not take the app out of the front.
  const failed = useTracking((state) => state.recording === 'failed');
  useEffect(() => {
    if (!failed) return;
    const retry = setInterval(() => syncTracking(db).catch(showFailure), RETRY_INTERVAL);
    return () => clearInterval(retry);
  }, [db, failed]);
}
