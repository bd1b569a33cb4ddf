import { type Clock, countedDay } from '../calendar';
import type { Category } from '../categories';
import { splitDetails } from '../details';
import { lastDays, within } from '../insights/span';
import { needsRest, recoveryGuidance } from '../recovery/guidance';
import { recoveryMinutes } from '../recovery/quantiles';
import type { Day } from '../stamp';
import type { Log, Timeline } from '../timeline';

const TIP_DAYS = 3;

interface AboutReaction {
  reactionId: string;
  category: Category;
  details: string[];
  day: Day;
  minutes: number;
}

/** About the latest recovery of over 60 minutes in the last 3 days. */
export interface RestTip extends AboutReaction {
  kind: 'rest';
}

/** About the latest recovery time, which is from the last 3 days. */
export interface AboveMedianTip extends AboutReaction {
  kind: 'aboveMedian';
  earlierMedian: number;
}

export type Tip = RestTip | AboveMedianTip;

const about = (log: Log, minutes: number, clock: Clock): AboutReaction => ({
  reactionId: log.id,
  category: log.category,
  details: splitDetails(log.detail),
  day: countedDay(log.day, clock),
  minutes,
});

function restTip(timeline: Timeline, clock: Clock): RestTip | null {
  const log = within(timeline.logs, lastDays(clock, TIP_DAYS), clock)
    .filter(({ recovery }) => recovery !== null && needsRest(recovery))
    .pop();
  return log?.recovery ? { kind: 'rest', ...about(log, log.recovery, clock) } : null;
}

function aboveMedianTip({ recoveries }: Timeline, clock: Clock): AboveMedianTip | null {
  const [latest] = within(recoveries.slice(-1), lastDays(clock, TIP_DAYS), clock);
  if (!latest || latest.recovery === null) return null;
  const earlier = recoveryMinutes(recoveries.slice(0, -1));
  const { minutes, comparison } = recoveryGuidance(latest.recovery, earlier);
  if (comparison.kind !== 'aboveMedian') return null;
  const { kind, earlierMedian } = comparison;
  return { kind, earlierMedian, ...about(latest, minutes, clock) };
}

/** Rest advice first, then the above-median tip. */
export const homeTips = (timeline: Timeline, clock: Clock): Tip[] =>
  [restTip(timeline, clock), aboveMedianTip(timeline, clock)].filter((tip) => tip !== null);
