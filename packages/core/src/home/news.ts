import type { Clock } from '../calendar';
import type { Category } from '../categories';
import type { Change } from '../insights/change/change';
import { isClear } from '../insights/change/verdict';
import { progressOf } from '../insights/progress';
import { selectDays } from '../insights/selection';
import { type Span, within } from '../insights/span';
import { splitIntoWeeks, type TrendWeek, weeklyTrend } from '../insights/weekly-trend';
import type { Timeline } from '../timeline';

/** The most telling of the dog's verdicts. */
export interface News {
  kind: 'change' | 'longView';
  /** Null when it is about all triggers. */
  category: Category | null;
  /** Its verdict may be `none`, with a reason and what is known so far. */
  change: Change;
  /** Of that category, or of all. */
  trend: TrendWeek[];
}

type Candidate = Omit<News, 'trend'>;

const shiftOf = ({ change: { earlier, recent } }: Candidate) =>
  Math.abs((earlier.average ?? 0) - (recent.average ?? 0));

const largestFirst = (candidates: Candidate[]) =>
  candidates.sort((a, b) => shiftOf(b) - shiftOf(a));

/** A clear change in four weeks, else a clear long view, else the four-week verdict. */
export function newsOf(timeline: Timeline, clock: Clock, span: Span): News {
  const { change, longView, categoryChanges } = progressOf(timeline, clock);
  const recent = categoryChanges.map((each): Candidate => ({
    kind: 'change',
    category: each.category,
    change: each,
  }));
  const long = categoryChanges.flatMap(({ category, longView }): Candidate[] =>
    longView ? [{ kind: 'longView', category, change: longView }] : [],
  );
  const overall: Candidate = { kind: 'change', category: null, change };
  const candidates: Candidate[] = [
    overall,
    ...largestFirst(recent),
    ...(longView ? [{ kind: 'longView', category: null, change: longView } as const] : []),
    ...largestFirst(long),
  ];
  const chosen = candidates.find((each) => isClear(each.change.verdict)) ?? overall;
  const { category } = chosen;
  const logs = within(timeline.logs, span, clock).filter(
    (log) => category === null || log.category === category,
  );
  return {
    ...chosen,
    trend: weeklyTrend(splitIntoWeeks(logs, selectDays(span, category ?? undefined))),
  };
}

const WEEKS_SIDE_BY_SIDE = 4;

/** The last few weeks of a trend, from the first of them with a log. */
export function weeksSoFar(trend: readonly TrendWeek[]): TrendWeek[] {
  const weeks = trend.slice(-WEEKS_SIDE_BY_SIDE);
  const first = weeks.findIndex(({ count }) => count > 0);
  return first < 0 ? [] : weeks.slice(first);
}
