import type { Clock } from '../calendar';
import { DEFAULT_INSIGHT_RANGE } from '../insights';
import { type Figures, figuresOf } from '../insights/figures';
import { findingsOf } from '../insights/findings';
import { type DaySelection, selectDays } from '../insights/selection';
import { lastDays, lastWeeks, type Span, spanBefore, within } from '../insights/span';
import { type MedianRecovery, usualRecovery } from '../recovery/median-recovery';
import type { Timeline } from '../timeline';
import { dayStrip, type StripDay } from './day-strip';
import { type CommonestTrigger, commonestTrigger } from './main-triggers';
import { type News, newsOf } from './news';
import { type Lesson, lessonsOf } from './next-time';
import { type Pressing, pressingStatus, type Status } from './status';
import { homeTips, type Tip } from './tips';

/** `count` is the number of logs, calm taps included. */
export interface WeekFigures extends Figures {
  walks: number;
  selection: DaySelection;
}

export interface HomeSummary {
  /** The dog has no reaction and no walk at all. */
  empty: boolean;
  everWalked: boolean;
  status: Status;
  /** The status, unless something is more pressing. */
  news: News;
  /** For next time: at most two. */
  lessons: Lesson[];
  /** What advice is about when there is no lesson: the commonest of 30 days, or else of 12 weeks. */
  likeliestTrigger: CommonestTrigger | null;
  /** The last 7 days. */
  week: WeekFigures;
  /** The 7 days before those. Null when they have no log. */
  weekBefore: WeekFigures | null;
  /** The last 7 days, oldest first. */
  strip: StripDay[];
  /** Over the last 30 days. */
  commonestTrigger: CommonestTrigger | null;
  /** Rest advice first. With none, Home shows a general tip. */
  tips: Tip[];
  /** Over the latest 30 recovery times. */
  recovery: MedianRecovery | null;
}

function weekFigures({ logs, walks }: Timeline, clock: Clock, span: Span): WeekFigures {
  const selection = selectDays(span);
  return {
    ...figuresOf(within(logs, span, clock), selection),
    selection,
    walks: within(walks, span, clock).length,
  };
}

/** It reads what Insights does for 12 weeks. */
export function summariseHome(timeline: Timeline, clock: Clock, pressing: Pressing): HomeSummary {
  const week = lastDays(clock, 7);
  const range = lastWeeks(clock, DEFAULT_INSIGHT_RANGE);
  const findings = findingsOf(timeline, clock, DEFAULT_INSIGHT_RANGE);
  const news = newsOf(timeline, clock, range);
  const commonest = commonestTrigger(timeline, clock);
  const tips = homeTips(timeline, clock);
  const weekBefore = weekFigures(timeline, clock, spanBefore(week));
  return {
    empty: timeline.firstDay === null,
    everWalked: timeline.everWalked,
    status: pressingStatus(timeline, clock, pressing, tips) ?? news,
    news,
    lessons: lessonsOf(findings.patterns, findings.calmDistances),
    likeliestTrigger: commonest ?? commonestTrigger(timeline, clock, range),
    week: weekFigures(timeline, clock, week),
    weekBefore: weekBefore.count > 0 ? weekBefore : null,
    strip: dayStrip(timeline, clock, week),
    commonestTrigger: commonest,
    tips,
    recovery: usualRecovery(timeline),
  };
}
