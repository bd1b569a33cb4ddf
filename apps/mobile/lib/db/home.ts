import { type Clock, homeStart, isStillTiming, summariseHome } from '@rdt/core';

import type { Database } from './database';
import { unfinishedReactions } from './reactions';
import { timedReaction } from './recoveries';
import { loadTimeline } from './timeline';
import { latestWin } from './walks';

const UNFINISHED_SHOWN = 3;

/** What Home shows of one dog. It reads the last eight weeks, and a few rows by index. */
export async function loadHome(db: Database, dogId: string, clock: Clock) {
  const [timeline, timed, win, unfinished] = await Promise.all([
    loadTimeline(db, dogId, homeStart(clock)),
    timedReaction(db, dogId),
    latestWin(db, dogId),
    unfinishedReactions(db, dogId, UNFINISHED_SHOWN),
  ]);
  const recovering = isStillTiming(timed, clock.at);
  return { ...summariseHome(timeline, clock, { recovering }), timed, win, unfinished };
}

export type HomeData = Awaited<ReturnType<typeof loadHome>>;
