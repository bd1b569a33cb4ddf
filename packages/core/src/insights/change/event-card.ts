import type { Clock } from '../../calendar';
import { type MedianRecovery, medianRecovery } from '../../recovery/median-recovery';
import type { Day } from '../../stamp';
import { type DatedEvent, ENOUGH_REACTIONS, type Log, type Timeline } from '../../timeline';
import { chosenOnly } from '../evidence/score-test';
import { isHigherBy, totalOf } from '../figures';
import { daysSoFar, type Span } from '../span';
import { type Comparison, comparisonOf, type Sides, sidesOf } from './comparison';
import { EVENT_RISK } from './risks';
import { directionOf, judge, type Judgement } from './verdict';
import { realWindow, windowOf, type Windows } from './windows';

const DAYS_BEFORE = 70;
const DAYS_SINCE = 84;
const DAYS_TO_WAIT = 21;
const FEWEST_CHOSEN = 5;
const NEARBY_DAYS = 28;
/**
 * Owners tend to act in a bad spell, which would have passed anyway. So the days that led up to an
 * event are in its figures, but are no evidence of a clear change.
 */
const LEAD_UP_DAYS = 14;
const HARD_SPELL_POINTS = 1;

export type EventWait =
  | { kind: 'tooSoon'; readyOn: Day }
  /** That side has `chosen` chosen scores, of the `wanted`. */
  | { kind: 'fewBefore'; chosen: number; wanted: number }
  | { kind: 'fewSince'; chosen: number; wanted: number; moreLogsHelp: boolean };

/** `earlier` is the 70 days before the event, and `recent` up to 84 from its day on. No practice. */
export interface EventCard extends Comparison {
  event: DatedEvent;
  verdict: Judgement | { kind: 'none'; reason: EventWait };
  /** Null unless both sides have a recovery time. */
  recovery: Sides<MedianRecovery> | null;
  /** Scores were moving the verdict's way before the event. */
  alreadyMoving: boolean;
  /** An early sign of improvement follows an unusually hard fortnight. */
  afterHardSpell: boolean;
  /** The other events within 28 days, oldest first. */
  nearby: DatedEvent[];
}

const since = ({ day }: DatedEvent, clock: Clock) => daysSoFar(clock, day, day + DAYS_SINCE - 1);

/** The days that an event's card reads. */
export const eventSpan = (event: DatedEvent, clock: Clock): Span => ({
  from: event.day - DAYS_BEFORE,
  to: since(event, clock).to,
});

function waitOf(windows: Windows, day: Day): EventWait | null {
  const { today } = windows.clock;
  const { earlier, recent } = sidesOf(windows, ({ logs }) => chosenOnly(logs).length);
  const wanted = FEWEST_CHOSEN;
  // Waiting cannot mend the days before, so that is said first.
  if (earlier < wanted) return { kind: 'fewBefore', chosen: earlier, wanted };
  if (today - day < DAYS_TO_WAIT) return { kind: 'tooSoon', readyOn: day + DAYS_TO_WAIT };
  const moreLogsHelp = today < day + DAYS_SINCE;
  return recent < wanted ? { kind: 'fewSince', chosen: recent, wanted, moreLogsHelp } : null;
}

const splitAt = (logs: readonly Log[], day: Day): [Log[], Log[]] => [
  logs.filter((log) => log.day < day),
  logs.filter((log) => log.day >= day),
];

const areEnough = (parts: Log[][]) => parts.every(({ length }) => length >= ENOUGH_REACTIONS);

export function eventCard(timeline: Timeline, clock: Clock, event: DatedEvent): EventCard {
  const { day } = event;
  const from = day - DAYS_BEFORE;
  const side = (span: Span) => realWindow(windowOf(timeline, clock, span));
  const windows = {
    clock,
    earlier: side({ from, to: day - 1 }),
    recent: side(since(event, clock)),
  };

  const before = chosenOnly(windows.earlier.logs);
  const [baseline, leadUp] = splitAt(before, day - LEAD_UP_DAYS);
  // Halved between the first score and the event, so that a short history has two halves too.
  const halves = splitAt(before, ((before[0]?.day ?? from) + day) / 2);
  const reason = waitOf(windows, day);
  const verdict: EventCard['verdict'] = reason
    ? { kind: 'none', reason }
    : judge(windows, EVENT_RISK, {
        ...windows,
        earlier: side({ from, to: day - LEAD_UP_DAYS - 1 }),
      });
  const { earlier, recent } = sidesOf(windows, ({ logs, scope }) =>
    medianRecovery(logs, { ...scope, withRecovery: true }),
  );

  return {
    ...comparisonOf(windows),
    event,
    verdict,
    recovery: earlier && recent && { earlier, recent },
    alreadyMoving:
      'strength' in verdict && areEnough(halves) && directionOf(...halves) === verdict.kind,
    afterHardSpell:
      verdict.kind === 'improving' &&
      verdict.strength === 'early' &&
      areEnough([baseline, leadUp]) &&
      isHigherBy(totalOf(leadUp), totalOf(baseline), HARD_SPELL_POINTS),
    nearby: timeline.events.filter(
      (other) => other.id !== event.id && Math.abs(other.day - day) <= NEARBY_DAYS,
    ),
  };
}

/** Newest first. */
export const eventCards = (timeline: Timeline, clock: Clock): EventCard[] =>
  timeline.events.map((event) => eventCard(timeline, clock, event)).reverse();
