import { type Fix, onPhoneClock } from '@rdt/core';
import { AppState } from 'react-native';

import type { Database } from '../db/database';
import { recordFixes, wantsRoute } from '../db/routes';
import { reportError } from '../diagnostics/report-error';
import { phoneStamp } from '../time/phone-clock';
import { locationSource } from './source';
import { useTracking } from './tracking-state';

// One stream of fixes feeds every active walk. Starts, stops and batches take turns, so that a slow
// start cannot finish after the stop that followed it.

let turn: Promise<unknown> = Promise.resolve();
let stopWatcher: (() => void) | null = null;
/** Fixes that looked wild. The next ones may yet show that the move was real. */
let doubted: Fix[] = [];

function inTurn<T>(change: () => Promise<T>): Promise<T> {
  const result = turn.then(change);
  turn = result.catch(() => undefined);
  return result;
}

async function stop() {
  stopWatcher?.();
  stopWatcher = null;
  doubted = [];
  useTracking.setState({ recording: 'off', lastFix: null });
  await locationSource.stopBackground();
}

async function start(db: Database) {
  const { recording } = useTracking.getState();
  // Android refuses to start from the background. The return to the front syncs again.
  if (recording === 'foreground' || recording === 'background') return;
  if (AppState.currentState === 'background') return;
  try {
    if (!(await locationSource.startBackground())) {
      stopWatcher = await locationSource.watch((fix) => {
        receiveFixes(db, [fix]).catch(reportError);
      });
    }
    useTracking.setState({ recording: stopWatcher ? 'foreground' : 'background' });
  } catch (error) {
    // Location is switched off for the whole phone, for one. The walk goes on without a route.
    reportError(error);
    useTracking.setState({ recording: 'failed' });
  }
}

export const stopTracking = (): Promise<void> => inTurn(stop);

/** Starts or stops recording to match the active walks, the settings and the permission. */
export const syncTracking = (db: Database): Promise<void> =>
  inTurn(async () => {
    const permission = await locationSource.permission();
    useTracking.setState({ permission });
    const wanted = await wantsRoute(db, phoneStamp());
    await (wanted && permission === 'granted' ? start(db) : stop());
  });

/** Stores what is due at once, and stops the stream when no walk wants it any more. */
export async function receiveFixes(db: Database, fixes: readonly Fix[]): Promise<void> {
  const wanted = await inTurn(async () => {
    const now = Date.now();
    const result = await recordFixes(
      db,
      [...doubted, ...onPhoneClock(fixes, now)],
      phoneStamp(now),
    );
    doubted = result.doubted;
    useTracking.setState(({ lastFix, routeRevision }) => ({
      lastFix: result.latest ?? lastFix,
      routeRevision: routeRevision + Number(result.grew),
    }));
    return result.wanted;
  });
  if (!wanted) await syncTracking(db);
}
