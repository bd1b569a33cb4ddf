import type { Clock } from '../calendar';
import type { Category } from '../categories';
import { type RecoverySummary, recoverySummary } from '../recovery/recovery-summary';
import type { Outline, Timeline } from '../timeline';
import { type CategoryFigures, categoryFigures } from './category-figures';
import { type Findings, findingsIn } from './findings';
import { type Overview, overviewOf } from './overview';
import { type WorthLogging, worthLogging } from './patterns/worth-logging';
import { withLookBack } from './preceding';
import { type Progress, progressOf, progressSpans } from './progress';
import { rangeSpan } from './range';
import { rankByAverage, type Ranked } from './ranking';
import { selectDays } from './selection';
import { type Span, within } from './span';

export type RankedCategory = CategoryFigures & Ranked;

/** What the main page shows of the chosen range. */
export interface RangeInsights extends Overview, Findings {
  /** The categories with logs in the range, most challenging first. */
  categories: RankedCategory[];
  mostChallenging: Category | null;
  recovery: RecoverySummary;
  /** Empty when there are patterns, or when the log lacks nothing. */
  worthLogging: WorthLogging[];
}

export type Insights = RangeInsights & Progress;

/** The days that `rangeInsights` reads. */
export const rangeSpans = (outline: Outline, clock: Clock, weeks: number): Span[] => [
  withLookBack(rangeSpan(outline, clock, weeks)),
];

/** The days that the whole main page, a category's page and a detail's page read. */
export const insightsSpans = (outline: Outline, clock: Clock, weeks: number): Span[] => [
  ...rangeSpans(outline, clock, weeks),
  ...progressSpans(outline, clock),
];

export function rangeInsights(timeline: Timeline, clock: Clock, weeks: number): RangeInsights {
  const range = selectDays(rangeSpan(timeline, clock, weeks));
  const logs = within(timeline.logs, range, clock);
  const categories = rankByAverage(categoryFigures(logs, range));
  const findings = findingsIn(timeline, logs, range);
  return {
    ...overviewOf(timeline, clock, logs, range),
    ...findings,
    categories,
    mostChallenging: categories.find(({ tooFewToRank }) => !tooFewToRank)?.category ?? null,
    recovery: recoverySummary(timeline, logs, range),
    worthLogging: findings.patterns.length > 0 ? [] : worthLogging(logs),
  };
}

export const computeInsights = (timeline: Timeline, clock: Clock, weeks: number): Insights => ({
  ...progressOf(timeline, clock),
  ...rangeInsights(timeline, clock, weeks),
});
