import { type Clock, countedDay } from '../calendar';
import { groupBy } from '../insights/group';
import { type Span, within } from '../insights/span';
import type { Day } from '../stamp';
import type { Timeline } from '../timeline';

export type StripDay = { day: Day } & (
  | { kind: 'reactions'; highestScore: number; count: number }
  /** A walk, and no reaction all day. */
  | { kind: 'quietWalk' }
  | { kind: 'noLog' }
);

/** Each day of the span, oldest first. */
export function dayStrip(timeline: Timeline, clock: Clock, span: Span): StripDay[] {
  const dayOf = (record: { day: Day }) => countedDay(record.day, clock);
  const logs = groupBy(within(timeline.logs, span, clock), dayOf);
  const walked = new Set(within(timeline.walks, span, clock).map(dayOf));
  return Array.from({ length: span.to - span.from + 1 }, (_, index): StripDay => {
    const day = span.from + index;
    const dayLogs = logs.get(day);
    if (!dayLogs) return { day, kind: walked.has(day) ? 'quietWalk' : 'noLog' };
    const highestScore = dayLogs.reduce((highest, log) => Math.max(highest, log.score), 0);
    return { day, kind: 'reactions', highestScore, count: dayLogs.length };
  });
}
