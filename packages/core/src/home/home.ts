import type { Clock } from '../calendar';
import type { DogHistory } from '../history';
import type { CategoryFigures } from '../insights/category-figures';
import { windowFigures, type WindowFigures } from '../insights/change/change';
import { changeStart, windowOf } from '../insights/change/windows';
import { lastDays, spanBefore } from '../insights/span';
import { type MedianRecovery, usualRecovery } from '../recovery/median-recovery';
import type { Day } from '../stamp';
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
  history: DogHistory,
  clock: Clock,
  { recovering }: { recovering: boolean },
): HomeSummary {
  const week = lastDays(clock, 7);
  const commonest = commonestTrigger(history, clock);
  const tips = homeTips(history, clock, commonest?.category ?? null);
  const beganEarlier = history.firstDay !== null && history.firstDay < week.from;
  return {
    empty: history.firstDay === null,
    everWalked: history.everWalked,
    status: homeStatus(history, clock, recovering, tips),
    week: windowFigures(windowOf(history, clock, week)),
    weekBefore: beganEarlier ? windowFigures(windowOf(history, clock, spanBefore(week))) : null,
    strip: dayStrip(history, clock, week),
    commonestTrigger: commonest,
    tips,
    recovery: usualRecovery(history),
  };
}
