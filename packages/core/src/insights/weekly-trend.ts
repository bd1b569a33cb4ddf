import { countedDay } from '../calendar';
import type { Day } from '../stamp';
import type { Log } from '../timeline';
import { type Figures, figuresOf } from './figures';
import { weeksPerPoint } from './range';
import type { DaySelection } from './selection';
import { daysSoFar } from './span';

/** One week or, in a long range, several. */
export interface Week {
  start: Day;
  logs: Log[];
  selection: DaySelection;
}

/** A week without logs has a null average, and is a gap in the chart. */
export interface TrendWeek extends Figures {
  start: Day;
}

/** The trend's points for a range that starts on a week's first day and ends today, oldest first. */
export function splitIntoWeeks(logs: readonly Log[], range: DaySelection): Week[] {
  const clock = { today: range.to };
  const days = 7 * weeksPerPoint(range);
  const weeks: Week[] = [];
  for (let start = range.from; start <= range.to; start += days) {
    const selection = { ...range, ...daysSoFar(clock, start, start + days - 1) };
    weeks.push({ start, logs: [], selection });
  }
  logs.forEach((log) => {
    weeks[Math.floor((countedDay(log.day, clock) - range.from) / days)]?.logs.push(log);
  });
  return weeks;
}

export const weeklyTrend = (weeks: readonly Week[]): TrendWeek[] =>
  weeks.map(({ start, logs, selection }) => ({ start, ...figuresOf(logs, selection) }));
