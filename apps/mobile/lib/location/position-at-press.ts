import { type Fix, FIX_WINDOW, locatesPress, type Position } from '@rdt/core';

import type { Database } from '../db/database';
import { readUser } from '../db/users';
import { reportError } from '../diagnostics/report-error';
import { locationSource } from './source';
import { useTracking } from './tracking-state';

async function nextFix(pressedAt: number): Promise<Fix | null> {
  let finish: (fix: Fix | null) => void = () => undefined;
  const found = new Promise<Fix | null>((resolve) => (finish = resolve));
  const stop = await locationSource.watch((fix) => {
    if (locatesPress(fix, pressedAt)) finish(fix);
  });
  const deadline = setTimeout(() => finish(null), pressedAt + FIX_WINDOW - Date.now());
  const fix = await found;
  clearTimeout(deadline);
  stop();
  return fix;
}

async function findFix(db: Database, pressedAt: number): Promise<Fix | null> {
  const { lastFix } = useTracking.getState();
  if (lastFix && locatesPress(lastFix, pressedAt)) return lastFix;
  if (!(await readUser(db))?.locationEnabled) return null;
  if ((await locationSource.permission()) !== 'granted') return null;
  const recent = await locationSource.recentFix();
  return recent && locatesPress(recent, pressedAt) ? recent : nextFix(pressedAt);
}

/**
 * Where the phone was at a press, or null within 30 seconds. It never asks for permission and never
 * rejects, and no save waits for it.
 */
export async function positionAtPress(db: Database, pressedAt: number): Promise<Position | null> {
  try {
    const fix = await findFix(db, pressedAt);
    return fix && { lat: fix.lat, lng: fix.lng };
  } catch (error) {
    reportError(error);
    return null;
  }
}
