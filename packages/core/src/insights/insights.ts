import { type Clock, rangeStart } from '../calendar';
import type { Category } from '../categories';
import { type RecoverySummary, recoverySummary } from '../recovery/recovery-summary';
import type { Day } from '../stamp';
import type { Timeline } from '../timeline';
import { type CalmDistance, calmDistances } from './calm-distances';
import { type CategoryFigures, categoryFigures } from './category-figures';
import { type CategoryChange, categoryChanges, type Change, overallChange } from './change/change';
import { changeStart, changeWindows } from './change/windows';
import { type Overview, overviewOf } from './overview';
import { findPatterns, type Pattern } from './patterns/patterns';
import { type WorthLogging, worthLogging } from './patterns/worth-logging';
import { LOOK_BACK_DAYS, precedingLogs } from './preceding';
import { rankByAverage, type Ranked } from './ranking';
import { selectDays } from './selection';
import { lastWeeks, within } from './span';

export type RankedCategory = CategoryFigures & Ranked;

export interface Insights extends Overview {
  /** The last 28 days against the 28 before, whatever the range. */
  change: Change;
  /** The same for each category with a log in those 56 days, in the categories' order. */
  categoryChanges: CategoryChange[];
  /** The categories with logs in the range, most challenging first. */
  categories: RankedCategory[];
  mostChallenging: Category | null;
  /** In the categories' order. */
  calmDistances: CalmDistance[];
  recovery: RecoverySummary;
  /** Strongest first. */
  patterns: Pattern[];
  /** Empty when there are patterns, or when the log lacks nothing. */
  worthLogging: WorthLogging[];
}

/** The first day that `computeInsights` and `computeCategoryInsights` read. */
export const insightsStart = (clock: Clock, weeks: number): Day =>
  Math.min(rangeStart(clock, weeks) - LOOK_BACK_DAYS, changeStart(clock));

export function computeInsights(timeline: Timeline, clock: Clock, weeks: number): Insights {
  const range = selectDays(lastWeeks(clock, weeks));
  const logs = within(timeline.logs, range, clock);
  const windows = changeWindows(timeline, clock);
  const change = overallChange(windows);
  const categories = rankByAverage(categoryFigures(logs, range));
  const patterns = findPatterns(logs, precedingLogs(timeline.logs), range);
  return {
    ...overviewOf(timeline, clock, logs, range),
    change,
    categoryChanges: categoryChanges(windows, change),
    categories,
    mostChallenging: categories.find(({ tooFewToRank }) => !tooFewToRank)?.category ?? null,
    calmDistances: calmDistances(logs, range),
    recovery: recoverySummary(timeline, logs, range),
    patterns,
    worthLogging: patterns.length > 0 ? [] : worthLogging(logs),
  };
}
