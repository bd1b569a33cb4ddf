import type { Clock } from '../calendar';
import type { CategoryFigures } from '../insights/category-figures';
import { type WindowFigures, windowFigures } from '../insights/change/change';
import { changeStart, windowOf } from '../insights/change/windows';
import { lastDays, spanBefore } from '../insights/span';
import { type MedianRecovery, usualRecovery } from '../recovery/median-recovery';
import type { Day } from '../stamp';
import type { Timeline } from '../timeline';
import { dayStrip, type StripDay } from './day-strip';
import { commonestTrigger } from './main-triggers';
import { homeStatus, type Status } from './status';
import { homeTips, type Tip } from './tips';

export interface HomeSummary {
  /** The dog has no reaction and no walk at all. */
  empty: boolean;
  /** False for a dog that is never walked, whose walk count is better left out. */
  everWalked: boolean;
  status: Status;
  /** The last 7 days. `count` is the number of reactions. */
  week: WindowFigures;
  /** The 7 days before those. Null when the history began after them. */
  weekBefore: WindowFigures | null;
  /** The last 7 days, oldest first. */
  strip: StripDay[];
  /** Over the last 30 days. */
  commonestTrigger: CategoryFigures | null;
  /** Never empty. */
  tips: Tip[];
  /** Over the latest 30 recovery times. */
  recovery: MedianRecovery | null;
}

/** The first day that `summariseHome` reads. Nothing looks further back than the verdict. */
export const homeStart = (clock: Clock): Day => changeStart(clock);

export function summariseHome(
  timeline: Timeline,
  clock: Clock,
  { recovering }: { recovering: boolean },
): HomeSummary {
  const week = lastDays(clock, 7);
  const commonest = commonestTrigger(timeline, clock);
  const tips = homeTips(timeline, clock, commonest?.category ?? null);
  const beganEarlier = timeline.firstDay !== null && timeline.firstDay < week.from;
  return {
    empty: timeline.firstDay === null,
    everWalked: timeline.everWalked,
    status: homeStatus(timeline, clock, recovering, tips),
    week: windowFigures(windowOf(timeline, clock, week)),
    weekBefore: beganEarlier ? windowFigures(windowOf(timeline, clock, spanBefore(week))) : null,
    strip: dayStrip(timeline, clock, week),
    commonestTrigger: commonest,
    tips,
    recovery: usualRecovery(timeline),
  };
}
