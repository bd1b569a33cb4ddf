import {
  CALM_TAP_SCORE,
  type Category,
  CATEGORY_TRAITS,
  DAY,
  type Day,
  HOUR,
  KNOWN_DISTANCES,
  type Log,
  MINUTE,
  oldestFirst,
  type Pattern,
  PRESET_SCORE,
  type Situation,
  situationKey,
  timeOfDay,
} from '@rdt/core';

import { type Random, toScore } from '../random';
import type { Scenario } from './scenarios';

/** Days that hold a number of counted logs, and what the dog's own change adds to their scores. */
export interface Period {
  from: Day;
  days: number;
  logs: number;
  shiftOn?: (day: Day) => number;
}

/** A log before it has a score. `progress` runs from 0 to 1 over its period. */
interface Draft {
  log: Log;
  progress: number;
}

const PLANTED_POINTS = 2;
const BAD_DAY_POINTS = 2.5;
const DETAILS_A_CATEGORY = 4;

function hourOf(random: Random, scenario: Scenario, category: Category, progress: number) {
  if (category === 'noise' && random.chance(scenario.eveningNoises))
    return random.between(17, 21.5);
  const drift = scenario.driftingHabits ? 50 * (progress - 0.5) : 0;
  const { from, to } = random.weighted([
    { from: 6, to: 12, weight: 38 + drift },
    { from: 12, to: 17, weight: 27 },
    { from: 17, to: 22, weight: 28 - drift },
    { from: 22, to: 23, weight: 7 },
  ]);
  return random.between(from, to);
}

function draftPeriod(random: Random, scenario: Scenario, period: Period): Draft[] {
  const anyDay = () => period.from + random.below(period.days);
  const { logsPerDay } = scenario;
  const loggedDays =
    logsPerDay === null
      ? null
      : Array.from({ length: Math.ceil(period.logs / logsPerDay) }, anyDay);

  const drafts: Draft[] = [];
  let previous: Log | undefined;
  for (let count = 0; count < period.logs; count++) {
    const follows = random.chance(scenario.stacking) ? previous : undefined;
    const day = follows?.day ?? (loggedDays ? random.pick(loggedDays) : anyDay());
    const progress = (day - period.from) / period.days;
    const { category } = random.weighted(scenario.categories);
    const at = follows
      ? Math.min(follows.at + random.between(3, 40) * MINUTE, (day + 1) * DAY - MINUTE)
      : day * DAY + hourOf(random, scenario, category, progress) * HOUR;
    const detail = CATEGORY_TRAITS[category].details[random.below(DETAILS_A_CATEGORY)]!;
    const farness = random.between(0, 1);
    const band = Math.floor(4 * (scenario.driftingHabits ? (farness + progress) / 2 : farness));
    previous = {
      id: `${period.from}-${count}`,
      at,
      day,
      hour: Math.floor((at - day * DAY) / HOUR),
      category,
      detail,
      detailKey: detail,
      distance: random.chance(0.15) ? 'unknown' : KNOWN_DISTANCES[band]!,
      score: PRESET_SCORE,
      source: random.chance(scenario.presets) ? 'preset' : 'chosen',
      recovery: null,
      onWalk: true,
      isPractice: false,
    };
    drafts.push({ log: previous, progress });

    // Owners tap most on unhurried morning walks, and for what stayed far away.
    const tapping = scenario.tappingOutings * (previous.hour < 12 ? 1.4 : 0.7);
    for (let taps = !follows && random.chance(tapping) ? 2 : 0; taps > 0; taps--) {
      const tap = { id: `${previous.id}-${taps}`, at: at - taps * MINUTE, score: CALM_TAP_SCORE };
      const log: Log = { ...previous, ...tap, source: 'calmTap', distance: 'gt30' };
      drafts.push({ log, progress });
    }
  }
  return drafts;
}

/** Where each kind of pattern is planted. */
const PLANTED = {
  distance: { kind: 'distance', upTo: '5to15' },
  timeOfDay: { kind: 'timeOfDay', time: 'evening' },
  stacking: { kind: 'stacking' },
  detail: { kind: 'detail', category: 'dog', detail: 'offLead', detailKey: 'offLead' },
} as const satisfies Record<Situation['kind'], Situation>;

/** Whether the planted pattern is among these. For distance, any cut counts. */
export const showsPlanted = (patterns: readonly Pattern[], kind: Situation['kind']): boolean =>
  patterns.some(({ situation }) =>
    kind === 'distance'
      ? situation.kind === kind
      : situationKey(situation) === situationKey(PLANTED[kind]),
  );

/** The logs of a dog whose truth is known: it has the planted pattern, if any, and no other. */
export function trialDog(
  random: Random,
  scenario: Scenario,
  period: Period,
  planted?: Situation['kind'],
): Log[] {
  const drafts = draftPeriod(random, scenario, period).sort((a, b) => oldestFirst(a.log, b.log));

  let mood = { day: -Infinity, spell: 0, points: 0 };
  let lastReaction = -Infinity;
  return drafts.map(({ log, progress }) => {
    if (log.source === 'calmTap') return log;
    const isIn = {
      distance: log.distance === 'lt5' || log.distance === PLANTED.distance.upTo,
      timeOfDay: timeOfDay(log.hour) === PLANTED.timeOfDay.time,
      stacking: log.at - lastReaction <= HOUR,
      detail: log.detailKey === PLANTED.detail.detailKey,
    };
    lastReaction = log.at;
    if (log.source === 'preset') return log;

    if (mood.day !== log.day) {
      const bad = random.chance(scenario.badDays) ? BAD_DAY_POINTS : 0;
      const fade = Math.exp((mood.day - log.day) / scenario.spellDays);
      const spell =
        fade * mood.spell + random.normal(scenario.spellDeviation * Math.sqrt(1 - fade ** 2));
      mood = { day: log.day, spell, points: spell + bad + random.normal(scenario.dayDeviation) };
    }
    const { level, spread = 1 } = scenario.categories.find((mix) => mix.category === log.category)!;
    const gone = scenario.suddenProgress ? Math.round(progress) : progress;
    const score = toScore(
      level +
        (period.shiftOn?.(log.day) ?? 0) +
        scenario.progress * (0.5 - gone) +
        (planted && isIn[planted] ? PLANTED_POINTS : 0) +
        mood.points +
        random.normal(scenario.logDeviation * spread),
    );
    return { ...log, score };
  });
}
