import type { Clock } from '../calendar';
import { recoveryTrend, type RecoveryWeek } from '../recovery/recovery-trend';
import { type DatedEvent, ENOUGH_REACTIONS, type Log, type Timeline } from '../timeline';
import { type Figures, figuresOf } from './figures';
import { type HourFigures, hourFigures } from './hours';
import { type PracticeFigures, practiceFigures } from './practice';
import { ALL_WEEKS, INSIGHT_RANGES, rangeSpan, weeksPerPoint } from './range';
import type { DaySelection } from './selection';
import type { Span } from './span';
import { splitIntoWeeks, type TrendWeek, weeklyTrend } from './weekly-trend';

export type DataState =
  | { kind: 'ready' }
  /** Fewer than 3 reactions in the dog's whole history. */
  | { kind: 'tooFew' }
  | {
      kind: 'tooFewInRange';
      /** The shortest range that holds enough of the page's logs. */
      longerRange: number | null;
      /** False for a category without a single log. */
      everLogged: boolean;
    };

/** What the main page, a category's page and a detail's page all show of the chosen range. */
export interface Overview {
  /** The other fields are filled in whatever the state. */
  state: DataState;
  range: Span;
  /** All the page's logs in the range. */
  total: Figures;
  /** How many weeks each point of the two trends holds. */
  weeksPerPoint: number;
  trend: TrendWeek[];
  /** Those in the range, oldest first. */
  events: DatedEvent[];
  hours: HourFigures[];
  recoveryTrend: RecoveryWeek[];
  practice: PracticeFigures | null;
}

function dataState(timeline: Timeline, clock: Clock, page: DaySelection, count: number): DataState {
  if (!timeline.enoughData) return { kind: 'tooFew' };
  if (count >= ENOUGH_REACTIONS) return { kind: 'ready' };
  const { latestDays } = timeline.extents[page.category ?? 'all'];
  const reach = latestDays[ENOUGH_REACTIONS - 1] ?? -Infinity;
  // Where a detail's earlier logs lie is not known without reading them all.
  const ranges = page.detailKey === undefined ? INSIGHT_RANGES : [ALL_WEEKS];
  const longerRange = ranges.find((weeks) => {
    const { from } = rangeSpan(timeline, clock, weeks);
    return from < page.from && from <= reach;
  });
  return {
    kind: 'tooFewInRange',
    longerRange: longerRange ?? null,
    everLogged: latestDays.length > 0,
  };
}

export function overviewOf(
  timeline: Timeline,
  clock: Clock,
  logs: readonly Log[],
  page: DaySelection,
): Overview {
  const weeks = splitIntoWeeks(logs, page);
  return {
    state: dataState(timeline, clock, page, logs.length),
    range: { from: page.from, to: page.to },
    total: figuresOf(logs, page),
    weeksPerPoint: weeksPerPoint(page),
    trend: weeklyTrend(weeks),
    events: timeline.events.filter(({ day }) => day >= page.from),
    hours: hourFigures(logs, page),
    recoveryTrend: recoveryTrend(weeks),
    practice: practiceFigures(logs, page),
  };
}
