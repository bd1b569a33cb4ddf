import { countedDay } from '../calendar';
import type { Day } from '../stamp';
import type { Log } from '../timeline';
import { type Figures, figuresOf } from './figures';
import type { DaySelection } from './selection';

export interface Week {
  start: Day;
  logs: Log[];
  selection: DaySelection;
}

/** A week without logs has a null average, and is a gap in the chart. */
export interface TrendWeek extends Figures {
  start: Day;
}

/** Every week of a range that starts on a week's first day and ends today, oldest first. */
export function splitIntoWeeks(logs: readonly Log[], range: DaySelection): Week[] {
  const weeks: Week[] = [];
  for (let start = range.from; start <= range.to; start += 7) {
    const selection = { ...range, from: start, to: Math.min(start + 6, range.to) };
    weeks.push({ start, logs: [], selection });
  }
  const clock = { today: range.to };
  logs.forEach((log) => {
    weeks[Math.floor((countedDay(log.day, clock) - range.from) / 7)]?.logs.push(log);
  });
  return weeks;
}

export const weeklyTrend = (weeks: readonly Week[]): TrendWeek[] =>
  weeks.map(({ start, logs, selection }) => ({ start, ...figuresOf(logs, selection) }));
