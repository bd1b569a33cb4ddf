import {
  CATEGORY_TRAITS,
  DAY,
  type Distance,
  HOUR,
  KNOWN_DISTANCES,
  MINUTE,
  SECOND,
  timeOfDay,
} from '@rdt/core';

import type { Outing } from './outings';
import type { DetailProfile, Profile, TriggerProfile } from './profile';
import { type Random, toScore } from './random';

interface Meeting {
  at: number;
  trigger: TriggerProfile;
  detail: DetailProfile;
}

/** A reaction as it happened, before anyone wrote it down. */
export interface Incident extends Meeting {
  outing: Outing | undefined;
  distance: Distance;
  score: number;
  calmTap: boolean;
}

export interface DayPlan {
  midnight: number;
  /** From 0 on the first day towards 1 on the last. */
  progress: number;
  outings: Outing[];
  reactions: number;
}

const DAY_DEVIATION = 0.6;
const LOG_DEVIATION = 1.1;
const DAYTIME = [9, 16] as const;
/** The chance that something at home, such as fireworks, comes again soon. */
const REPEAT_CHANCE = 0.3;

function levelAt({ levels }: TriggerProfile, progress: number): number {
  const position = progress * (levels.length - 1);
  const before = Math.floor(position);
  return levels[before]! + (position - before) * (levels[before + 1]! - levels[before]!);
}

function meet(random: Random, profile: Profile, day: DayPlan, previous?: Meeting): Meeting {
  const timeBetween = (from: number, to: number) =>
    Math.floor(Math.min(random.between(from, to), day.midnight + DAY - SECOND) / SECOND) * SECOND;
  if (previous?.detail.hours && random.chance(REPEAT_CHANCE)) {
    return { ...previous, at: timeBetween(previous.at + 10 * MINUTE, previous.at + 90 * MINUTE) };
  }
  const trigger = random.weighted(profile.triggers);
  const detail = random.weighted(trigger.details);
  if (!detail.hours && day.outings.length > 0) {
    const { start, end } = random.pick(day.outings);
    return { trigger, detail, at: timeBetween(start, end) };
  }
  const [from, to] = detail.hours ?? DAYTIME;
  return { trigger, detail, at: timeBetween(day.midnight + from * HOUR, day.midnight + to * HOUR) };
}

/** One day's reactions, in order. */
export function planEncounters(random: Random, profile: Profile, day: DayPlan): Incident[] {
  const meetings: Meeting[] = [];
  while (meetings.length < day.reactions)
    meetings.push(meet(random, profile, day, meetings.at(-1)));

  const { effects } = profile;
  const mood = random.normal(DAY_DEVIATION);
  let lastUpset = -Infinity;
  return meetings
    .sort((a, b) => a.at - b.at)
    .map((meeting) => {
      const { at, trigger, detail } = meeting;
      const outing = day.outings.find(({ start, end }) => start <= at && at <= end);
      const band = CATEGORY_TRAITS[trigger.category].distanceMatters
        ? random.pick([0, 0, 1, 1, 1, 2, 2, 2, 3, 3])
        : null;
      const score = toScore(
        levelAt(trigger, day.progress) +
          (detail.effect ?? 0) +
          (band === null ? 0 : (1.5 - band) * (effects.nearer ?? 0)) +
          (at - lastUpset <= HOUR ? (effects.stacking ?? 0) : 0) +
          (effects[timeOfDay((at - day.midnight) / HOUR)] ?? 0) +
          mood +
          random.normal(LOG_DEVIATION),
      );
      const calmTap = score <= 2 && outing?.tapsCalm === true;
      if (!calmTap) lastUpset = at;
      const distance = band === null || random.chance(0.1) ? 'unknown' : KNOWN_DISTANCES[band]!;
      return { ...meeting, outing, distance, score, calmTap };
    });
}
