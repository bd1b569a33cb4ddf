import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { logInUse } from '../auth/account-log';
import { resumeSession } from '../auth/session';
import { ROUTE_TASK, toFix } from './source';
import { receiveFixes, stopTracking } from './tracking';

// The system may wake this with no screen mounted, so it finds the account and walks by itself.
defineTask<{ locations?: LocationObject[] } | null>(ROUTE_TASK, async ({ data }) => {
  const log = await (logInUse() ?? resumeSession());
  if (!log) return stopTracking();
  // A batch may carry only an error. It still counts as a chance to stop at six hours.
  await receiveFixes(log.db, (data?.locations ?? []).map(toFix));
});
