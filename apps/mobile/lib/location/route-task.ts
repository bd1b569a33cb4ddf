import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { lockerInUse } from '../auth/locker';
import { resumeSession } from '../auth/session';
import { ROUTE_TASK, toFix } from './source';
import { receiveFixes, stopTracking } from './tracking';

// The system may wake this with no screen mounted, so it finds the account and walks by itself.
defineTask<{ locations?: LocationObject[] } | null>(ROUTE_TASK, async ({ data }) => {
  const locker = await (lockerInUse() ?? resumeSession());
  if (!locker) return stopTracking();
  // A batch may carry only an error. It still counts as a chance to stop at six hours.
  await receiveFixes(locker.db, (data?.locations ?? []).map(toFix));
});
