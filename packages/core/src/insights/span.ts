import { type Clock, countedDay, lastDaysStart, rangeStart } from '../calendar';
import type { Day } from '../stamp';

/** Calendar days, both ends included. */
export interface Span {
  from: Day;
  to: Day;
}

export const lastDays = (clock: Clock, days: number): Span => ({
  from: lastDaysStart(clock, days),
  to: clock.today,
});

export const lastWeeks = (clock: Clock, weeks: number): Span => ({
  from: rangeStart(clock, weeks),
  to: clock.today,
});

/** The span of the same length that ends the day before. */
export const spanBefore = ({ from, to }: Span): Span => ({
  from: from - (to - from + 1),
  to: from - 1,
});

export function within<Item extends { day: Day }>(
  items: readonly Item[],
  { from, to }: Span,
  clock: Clock,
): Item[] {
  return items.filter((item) => {
    const day = countedDay(item.day, clock);
    return day >= from && day <= to;
  });
}
