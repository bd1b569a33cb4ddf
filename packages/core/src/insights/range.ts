import { type Clock, rangeStart, weekStart } from '../calendar';
import type { Outline } from '../timeline';
import { daysSoFar, lastWeeks, type Span } from './span';

/** As many weeks as the history has. */
export const ALL_WEEKS = Infinity;
/** In weeks. */
export const INSIGHT_RANGES: readonly number[] = [4, 12, 52, ALL_WEEKS];
export const DEFAULT_INSIGHT_RANGE = 12;
const SHORTEST_RANGE = 4;

/** A trend has at most this many points. Longer ranges join weeks, up to quarters and beyond. */
const MOST_POINTS = 60;
const QUARTER = 13;

type Beginning = Pick<Outline, 'firstDay'>;

export const weeksPerPoint = ({ from, to }: Span): number => {
  const fewest = Math.ceil((to - from + 1) / 7) / MOST_POINTS;
  return [1, 2, 4].find((weeks) => weeks >= fewest) ?? QUARTER * Math.ceil(fewest / QUARTER);
};

/** The days of a range. "All" starts early enough for its last point to end with this week. */
export function rangeSpan({ firstDay }: Beginning, clock: Clock, weeks: number): Span {
  if (weeks !== ALL_WEEKS) return lastWeeks(clock, weeks);
  const from = Math.min(
    weekStart(firstDay ?? clock.today, clock.firstWeekday),
    rangeStart(clock, SHORTEST_RANGE),
  );
  const step = weeksPerPoint({ from, to: clock.today });
  const points = Math.ceil((clock.today - from + 1) / (7 * step));
  return daysSoFar(clock, rangeStart(clock, step * points));
}

/** Insights opens on the shortest range while that holds the whole log. */
export const openingRange = ({ firstDay }: Beginning, clock: Clock): number =>
  (firstDay ?? clock.today) >= rangeStart(clock, SHORTEST_RANGE)
    ? SHORTEST_RANGE
    : DEFAULT_INSIGHT_RANGE;
