import { type Clock, earliestInstantOf, horizonOf, lastDaysStart, rangeStart } from '../calendar';
import type { Day } from '../stamp';

const NO_LAST_DAY: Day = Number.MAX_SAFE_INTEGER;

/** How a span moves as the days pass. */
type Period =
  /** This many days, which end `back` days before today. */
  | { kind: 'days'; days: number; back: number }
  | { kind: 'weeks'; weeks: number }
  /** It keeps its first day, and grows until its last. */
  | { kind: 'until'; last: Day };

/** Calendar days, both ends included. Without a period, they are fixed. */
export interface Span {
  from: Day;
  to: Day;
  period?: Period;
}

export const lastDays = (clock: Clock, days: number, back = 0): Span => ({
  from: lastDaysStart(clock, days) - back,
  to: clock.today - back,
  period: { kind: 'days', days, back },
});

export const lastWeeks = (clock: Clock, weeks: number): Span => ({
  from: rangeStart(clock, weeks),
  to: clock.today,
  period: { kind: 'weeks', weeks },
});

/** As much of these days as has passed. */
export const daysSoFar = (clock: Pick<Clock, 'today'>, from: Day, last = NO_LAST_DAY): Span => ({
  from,
  to: Math.min(last, clock.today),
  period: { kind: 'until', last },
});

/** The span of the same length that ends the day before. */
export function spanBefore({ from, to, period }: Span): Span {
  const days = to - from + 1;
  return {
    from: from - days,
    to: from - 1,
    period: period?.kind === 'days' ? { ...period, back: period.back + days } : undefined,
  };
}

/** Where a span that was worked out on an earlier day has moved to. */
export function spanToday({ from, to, period }: Span, clock: Clock): Span {
  switch (period?.kind) {
    case 'days':
      return lastDays(clock, period.days, period.back);
    case 'weeks':
      return lastWeeks(clock, period.weeks);
    case 'until':
      return daysSoFar(clock, from, period.last);
    case undefined:
      return { from, to };
  }
}

/** The fewest spans that hold the same days, oldest first. */
export function mergeSpans(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  for (const { from, to } of [...spans].sort((a, b) => a.from - b.from)) {
    const last = merged[merged.length - 1];
    if (last && from <= last.to + 1) last.to = Math.max(last.to, to);
    else merged.push({ from, to });
  }
  return merged;
}

/**
 * What a record that counts in the span can have as its own day and instant, both ends included.
 * Today also takes what is dated after it, up to the horizon.
 */
export function boundsOf({ from, to }: Span, clock: Clock) {
  const isOpen = to >= clock.today;
  return {
    firstDay: from,
    lastDay: isOpen ? NO_LAST_DAY : to,
    earliest: earliestInstantOf(from),
    latest: Math.min(horizonOf(clock.at), isOpen ? Infinity : earliestInstantOf(to + 3)),
  };
}

function countBefore(items: readonly { at: number }[], instant: number): number {
  let low = 0;
  for (let high = items.length; low < high;) {
    const middle = (low + high) >> 1;
    if (items[middle]!.at < instant) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The items that count in the span, from a list that is oldest first. */
export function within<Item extends { at: number; day: Day }>(
  items: readonly Item[],
  span: Span,
  clock: Clock,
): Item[] {
  if (span.from > clock.today) return [];
  const { firstDay, lastDay, earliest, latest } = boundsOf(span, clock);
  return items
    .slice(countBefore(items, earliest), countBefore(items, latest + 1))
    .filter(({ day }) => day >= firstDay && day <= lastDay);
}
