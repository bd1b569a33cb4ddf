import type { Clock } from '../calendar';
import { computeInsights, DEFAULT_INSIGHT_RANGE, insightsStart } from '../insights';
import { type WindowFigures, windowFigures } from '../insights/change/change';
import { windowOf } from '../insights/change/windows';
import { lastDays, lastWeeks, spanBefore } from '../insights/span';
import { type MedianRecovery, usualRecovery } from '../recovery/median-recovery';
import type { Day } from '../stamp';
import type { Timeline } from '../timeline';
import { dayStrip, type StripDay } from './day-strip';
import { type CommonestTrigger, commonestTrigger } from './main-triggers';
import { type Lesson, lessonsOf } from './next-time';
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
  commonestTrigger: CommonestTrigger | null;
  /** For next time: at most two. */
  lessons: Lesson[];
  /** What advice is about when there is no lesson: the commonest of 30 days, or else of 12 weeks. */
  likeliestTrigger: CommonestTrigger | null;
  /** Never empty. */
  tips: Tip[];
  /** Over the latest 30 recovery times. */
  recovery: MedianRecovery | null;
}

/** The first day that `summariseHome` reads. */
export const homeStart = (clock: Clock): Day => insightsStart(clock, DEFAULT_INSIGHT_RANGE);

export function summariseHome(
  timeline: Timeline,
  clock: Clock,
  { recovering }: { recovering: boolean },
): HomeSummary {
  const week = lastDays(clock, 7);
  const commonest = commonestTrigger(timeline, clock);
  const tips = homeTips(timeline, clock, commonest?.category ?? null);
  const beganEarlier = timeline.firstDay !== null && timeline.firstDay < week.from;
  const { patterns, calmDistances } = computeInsights(timeline, clock, DEFAULT_INSIGHT_RANGE);
  return {
    empty: timeline.firstDay === null,
    everWalked: timeline.everWalked,
    status: homeStatus(timeline, clock, recovering, tips),
    week: windowFigures(windowOf(timeline, clock, week)),
    weekBefore: beganEarlier ? windowFigures(windowOf(timeline, clock, spanBefore(week))) : null,
    strip: dayStrip(timeline, clock, week),
    commonestTrigger: commonest,
    lessons: lessonsOf(patterns, calmDistances),
    likeliestTrigger:
      commonest ?? commonestTrigger(timeline, clock, lastWeeks(clock, DEFAULT_INSIGHT_RANGE)),
    tips,
    recovery: usualRecovery(timeline),
  };
}
