import {
  type Fix,
  FIX_WINDOW,
  isWithinReach,
  locatesPress,
  onPhoneClock,
  type Position,
} from '@rdt/core';

import type { Database } from '../db/database';
import { readUser } from '../db/users';
import { reportError } from '../diagnostics/report-error';
import { locationSource } from './source';
import { useTracking } from './tracking-state';

/** Of these and the walk's own latest fix, the one nearest to the press that can be believed. */
function bestFix(offered: Fix[], pressedAt: number): Fix | undefined {
  const { lastFix } = useTracking.getState();
  const gap = ({ at }: Fix) => Math.abs(at - pressedAt);
  return onPhoneClock(offered, Date.now())
    .filter((fix) => !lastFix || isWithinReach(lastFix, fix))
    .concat(lastFix ?? [])
    .filter((fix) => locatesPress(fix, pressedAt))
    .sort((a, b) => gap(a) - gap(b))[0];
}

async function nextFix(pressedAt: number): Promise<Fix | undefined> {
  let finish: (fix?: Fix) => void = () => undefined;
  const found = new Promise<Fix | undefined>((resolve) => (finish = resolve));
  const stop = await locationSource.watch((offered) => {
    const fix = bestFix([offered], pressedAt);
    if (fix) finish(fix);
  });
  const deadline = setTimeout(() => finish(), pressedAt + FIX_WINDOW - Date.now());
  const fix = await found;
  clearTimeout(deadline);
  stop();
  return fix;
}

async function findFix(pressedAt: number): Promise<Fix | undefined> {
  if ((await locationSource.permission()) !== 'granted') return;
  // Just after the phone was unlocked, the walk's fixes are still held back and this is the newer.
  const recent = await locationSource.recentFix();
  return bestFix(recent ? [recent] : [], pressedAt) ?? nextFix(pressedAt);
}

/**
 * Where the phone was at a press, or null within 30 seconds. It never asks for permission and never
 * rejects, and no save waits for it.
 */
export async function positionAtPress(db: Database, pressedAt: number): Promise<Position | null> {
  const isAllowed = async () => (await readUser(db))?.locationEnabled;
  try {
    const fix = (await isAllowed()) && (await findFix(pressedAt));
    // Location may have been switched off during the search.
    return fix && (await isAllowed()) ? { lat: fix.lat, lng: fix.lng } : null;
  } catch (error) {
    reportError(error);
    return null;
  }
}
