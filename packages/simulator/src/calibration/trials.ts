import {
  type Clock,
  dateOfDay,
  DAY,
  type Day,
  DEFAULT_INSIGHT_RANGE,
  eventCard,
  findingsOf,
  isClear,
  type Log,
  progressOf,
  type Situation,
  stampAt,
  type Timeline,
  timelineOfLogs,
} from '@rdt/core';

import { type Random, seededRandom } from '../random';
import type { Diary, Scenario } from './scenarios';
import { type Period, showsPlanted, trialDog } from './trial-dog';

// Each trial follows one dog, through the functions that Home and Insights call.

/** A Monday. Every diary starts on it, so that owners look on Sunday nights. */
const FIRST_DAY: Day = 20_458;
const LOOKS = 26;
/** Weeks of history from which every card can show, so that each look can go wrong in each way. */
const SETTLED = 12;
const DROP = 2;
const GAIN = 3;
const FORTNIGHT = 14;

const endOfWeek = (week: number): Day => FIRST_DAY + 7 * week - 1;

type Look = [timeline: Timeline, clock: Clock];

function lookOn(logs: readonly Log[], today: Day): Look {
  const soFar = logs.filter(({ day }) => day <= today);
  return [timelineOfLogs(soFar, [], []), { at: (today + 1) * DAY - 1, today, firstWeekday: 1 }];
}

/** `count` looks a week apart, the first on `first`. */
const weeklyLooks = (logs: readonly Log[], first: Day, count: number): Look[] =>
  Array.from({ length: count }, (_, week) => lookOn(logs, first + 7 * week));

const weeksOf = (diary: Diary, weeks: number, shiftOn?: Period['shiftOn']): Period => ({
  from: FIRST_DAY,
  days: 7 * weeks,
  logs: diary.logsAWeek * weeks,
  shiftOn,
});

const dropOn = (first: Day) => (day: Day) => (day < first ? DROP / 2 : -DROP / 2);

type Card = { verdict: { kind: string; strength?: string } } | null;

const isClearCard = (card: Card) => isClear(card?.verdict);
const isClearlyBetter = (card: Card) => isClearCard(card) && card?.verdict.kind === 'improving';

const patternsAt = (look: Look) => findingsOf(...look, DEFAULT_INSIGHT_RANGE).patterns;

function cardOfEvent(day: Day, look: Look) {
  const event = {
    id: 'event',
    dogId: 'dog',
    kind: 'training',
    label: 'Class',
    note: null,
  } as const;
  const dated = { ...event, day, date: dateOfDay(day), updatedAt: stampAt(day * DAY, 0) };
  return eventCard(...look, dated);
}

/** The day after the fortnight with the highest average, of those that end between the two days. */
function afterWorstFortnight(logs: readonly Log[], first: Day, last: Day): Day {
  const chosen = logs.filter(({ source }) => source === 'chosen');
  let worst = { day: first, average: 0 };
  for (let day = first; day <= last; day++) {
    const before = chosen.filter((log) => log.day < day && log.day >= day - FORTNIGHT);
    const average = before.reduce((sum, { score }) => sum + score, 0) / before.length;
    if (average > worst.average) worst = { day, average };
  }
  return worst.day;
}

/** What an unchanged, pattern-free dog's owner is ever told in half a year of weekly looks. */
export function unchangedDog(random: Random, diary: Diary) {
  const logs = trialDog(random, diary, weeksOf(diary, SETTLED + LOOKS));
  const looks = weeklyLooks(logs, endOfWeek(SETTLED), LOOKS);
  const cards = looks.map((look) => progressOf(...look));
  const overall = cards.some(({ change, longView }) => [change, longView].some(isClearCard));
  const ofCategory = cards.some(({ categoryChanges }) =>
    categoryChanges.some((card) => [card, card.longView].some(isClearCard)),
  );
  return {
    overall,
    onlyCategory: ofCategory && !overall,
    pattern: looks.some((look) => patternsAt(look).length > 0),
  };
}

export function lastingDrop(random: Random, diary: Diary): boolean {
  const day = endOfWeek(SETTLED) + 1 + random.below(7);
  const logs = trialDog(random, diary, weeksOf(diary, SETTLED + 10, dropOn(day)));
  return weeklyLooks(logs, endOfWeek(SETTLED + 1), 10)
    .map((look) => progressOf(...look))
    .some(({ change, longView }) => [change, longView].some(isClearlyBetter));
}

export function slowGain(random: Random, diary: Diary): boolean {
  const shiftOn = (day: Day) => GAIN * (0.5 - (day - FIRST_DAY) / (7 * LOOKS));
  const logs = trialDog(random, diary, weeksOf(diary, LOOKS, shiftOn));
  return isClearlyBetter(progressOf(...lookOn(logs, endOfWeek(LOOKS))).longView);
}

export function harderDetail(random: Random, diary: Diary): boolean {
  const logs = trialDog(random, diary, weeksOf(diary, 10), 'detail');
  return weeklyLooks(logs, endOfWeek(1), 10).some((look) =>
    showsPlanted(patternsAt(look), 'detail'),
  );
}

/** Its card reads 12 weeks at most, so later looks would only repeat the last. */
export function idleEvent(random: Random, diary: Diary): boolean {
  const logs = trialDog(random, diary, weeksOf(diary, SETTLED + LOOKS + 12));
  const day = afterWorstFortnight(logs, endOfWeek(SETTLED), endOfWeek(SETTLED + LOOKS));
  return weeklyLooks(logs, day + 7, 12).some((look) => isClearCard(cardOfEvent(day, look)));
}

export function helpfulEvent(random: Random, diary: Diary): boolean {
  const day = endOfWeek(SETTLED) + 1;
  const logs = trialDog(random, diary, weeksOf(diary, SETTLED + 8, dropOn(day)));
  return isClearlyBetter(cardOfEvent(day, lookOn(logs, endOfWeek(SETTLED + 8))));
}

export interface OneLook {
  logs: number;
  kind?: Situation['kind'];
}

/** One look at 12 weeks with that many logs: whether the planted pattern shows, or with none, any. */
export function oneLook(random: Random, scenario: Scenario, { logs, kind }: OneLook) {
  const period = { from: FIRST_DAY, days: 7 * DEFAULT_INSIGHT_RANGE, logs };
  const dog = trialDog(random, scenario, period, kind);
  const patterns = patternsAt(lookOn(dog, endOfWeek(DEFAULT_INSIGHT_RANGE)));
  return kind ? showsPlanted(patterns, kind) : patterns.length > 0;
}

/** The outcomes of a trial for that many dogs. */
export function runTrial<Outcome>(dogs: number, seed: number, trial: (random: Random) => Outcome) {
  const random = seededRandom(seed);
  return Array.from({ length: dogs }, () => trial(random));
}

export const percentOf = (outcomes: readonly boolean[]): number =>
  (100 * outcomes.filter(Boolean).length) / outcomes.length;
