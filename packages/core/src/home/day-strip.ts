import { type Clock, countedDay } from '../calendar';
import { groupBy } from '../insights/group';
import { type Span, within } from '../insights/span';
import { type ScoreBand, scoreBand } from '../scores';
import type { Day } from '../stamp';
import type { Timeline } from '../timeline';

export interface StripDay {
  day: Day;
  walked: boolean;
  /** How many of the day's logs fell in each band. */
  logs: Record<ScoreBand, number>;
}

/** Each day of the span, oldest first. */
export function dayStrip(timeline: Timeline, clock: Clock, span: Span): StripDay[] {
  const dayOf = (record: { day: Day }) => countedDay(record.day, clock);
  const logsByDay = groupBy(within(timeline.logs, span, clock), dayOf);
  const walked = new Set(within(timeline.walks, span, clock).map(dayOf));
  return Array.from({ length: span.to - span.from + 1 }, (_, index) => {
    const day = span.from + index;
    const logs = { calm: 0, moderate: 0, high: 0 };
    logsByDay.get(day)?.forEach(({ score }) => logs[scoreBand(score)]++);
    return { day, walked: walked.has(day), logs };
  });
}
