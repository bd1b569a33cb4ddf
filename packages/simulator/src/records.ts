import {
  CALM_TAP_SCORE,
  isCalm,
  MAX_RECOVERY_MINUTES,
  MINUTE,
  type Reaction,
  type RoutedWalk,
  SECOND,
  stampAt,
} from '@rdt/core';

import type { Incident } from './encounters';
import type { Outing } from './outings';
import type { Profile } from './profile';
import { type Random, toScore } from './random';

/** Who is writing, where, and when the log ends. */
export interface Diarist {
  random: Random;
  profile: Profile;
  dogId: string;
  now: number;
  offset: number;
}

const WEATHER = ['Dry and still', 'Drizzle, few people out', 'Windy', 'Bright and busy', 'Grey'];
const WIN_NOTES = ['Loose lead most of the way', 'Checked in with me unasked', 'Lots of sniffing'];

function behavioursOf(random: Random, { trigger, score }: Incident): string[] {
  const strongest = Math.ceil((score / 10) * trigger.behaviours.length);
  return trigger.behaviours
    .slice(Math.max(0, strongest - 3), strongest)
    .filter(() => random.chance(0.7));
}

function recoveryOf({ random, profile }: Diarist, score: number): number {
  const minutes = profile.recovery * Math.exp(0.3 * (score - 5) + random.normal(0.4));
  const step = minutes > 20 ? 5 : 1;
  return Math.min(MAX_RECOVERY_MINUTES, Math.round(minutes / step) * step);
}

export function writeReaction(book: Diarist, id: string, encounter: Incident): Reaction {
  const { random, dogId, now, offset } = book;
  const { at, trigger, outing, calmTap } = encounter;
  const minutes = recoveryOf(book, encounter.score);
  const settledAt = at + minutes * MINUTE;
  const timed = random.chance(0.7) && !calmTap && settledAt <= now;
  const position = outing && random.chance(0.95) ? outing.positionAt(at) : { lat: null, lng: null };
  return {
    id,
    dogId,
    walkId: outing?.id ?? null,
    occurredAt: stampAt(at, offset),
    triggerCategory: trigger.category,
    triggerDetail: !calmTap && random.chance(0.88) ? encounter.detail.label : null,
    distanceBand: encounter.distance,
    score: calmTap ? CALM_TAP_SCORE : encounter.score,
    scoreSource: calmTap ? 'calmTap' : 'chosen',
    behaviours: calmTap ? [] : behavioursOf(random, encounter),
    recoveryMinutes: timed ? minutes : null,
    ...position,
    note: !calmTap && random.chance(0.12) ? random.pick(trigger.notes) : null,
    detailPending: false,
    isPractice: false,
    updatedAt: stampAt(timed ? settledAt : at, offset),
  };
}

export function writeWalk(
  { random, dogId, offset }: Diarist,
  { id, start, end, positionAt }: Outing,
  scores: readonly number[],
  routePoints: number,
): RoutedWalk {
  const highest = scores.reduce((a, b) => Math.max(a, b), 1);
  const isWin = isCalm(highest) && random.chance(0.25);
  const step = (end - start) / Math.max(1, routePoints - 1);
  return {
    id,
    dogId,
    startedAt: stampAt(start, offset),
    endedAt: stampAt(end, offset),
    state: 'completed',
    overallScore: random.chance(0.5) ? toScore(0.8 * highest + random.between(0, 1.5)) : null,
    weatherFeel: random.chance(0.3) ? random.pick(WEATHER) : null,
    isWin,
    note: isWin && random.chance(0.7) ? random.pick(WIN_NOTES) : null,
    updatedAt: stampAt(end, offset),
    route: Array.from({ length: routePoints }, (_, index) => {
      const at = start + Math.round((index * step) / SECOND) * SECOND;
      return { ...positionAt(at), t: stampAt(at, offset) };
    }),
  };
}
