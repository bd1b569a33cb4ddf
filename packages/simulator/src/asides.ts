import {
  dateOfDay,
  DAY,
  type DogEvent,
  HOUR,
  instantOf,
  KNOWN_DISTANCES,
  MINUTE,
  presetReaction,
  type Reaction,
  readStamp,
  type RoutedWalk,
  stampAt,
} from '@rdt/core';

import { toScore } from './random';
import type { Diarist } from './records';

// What a sample's owner writes down beside the everyday encounters.

export interface EventPlan extends Pick<DogEvent, 'kind' | 'label'> {
  daysAgo: number;
  note?: string;
}

/** Set-ups with the dog's first trigger, which move nearer as the weeks pass. */
export interface PracticePlan {
  sinceDaysAgo: number;
  /** The usual score. */
  level: number;
}

const DAYS_BETWEEN_SESSIONS = 6;
const SESSION_HOUR = 11;
const TRIES_A_SESSION = 2;
const SECOND_DETAIL_CHANCE = 0.2;

const todayOf = ({ now, offset }: Diarist) => readStamp(stampAt(now, offset)).day;
const midnightOf = (book: Diarist, daysAgo: number) =>
  (todayOf(book) - daysAgo) * DAY - book.offset * MINUTE;

export const writeEvents = (book: Diarist, plans: readonly EventPlan[]): DogEvent[] =>
  plans.map(({ daysAgo, kind, label, note = null }, index) => ({
    id: `${book.dogId}-event-${index}`,
    dogId: book.dogId,
    date: dateOfDay(todayOf(book) - daysAgo),
    kind,
    label,
    note,
    updatedAt: stampAt(midnightOf(book, daysAgo) + 20 * HOUR, book.offset),
  }));

export function writePractice(
  book: Diarist,
  { sinceDaysAgo, level }: PracticePlan,
  walks: readonly RoutedWalk[],
): Reaction[] {
  const { random, profile, dogId, offset } = book;
  const logs: Reaction[] = [];
  for (let daysAgo = sinceDaysAgo; daysAgo > 0; daysAgo -= DAYS_BETWEEN_SESSIONS) {
    for (let attempt = 0; attempt < TRIES_A_SESSION; attempt++) {
      const at = midnightOf(book, daysAgo) + SESSION_HOUR * HOUR + 10 * attempt * MINUTE;
      const walk = walks.find(
        ({ startedAt, endedAt }) => instantOf(startedAt) <= at && at <= instantOf(endedAt ?? ''),
      );
      logs.push({
        ...presetReaction({
          id: `${dogId}-practice-${daysAgo}-${attempt}`,
          dogId,
          occurredAt: stampAt(at, offset),
          triggerCategory: profile.triggers[0]!.category,
        }),
        walkId: walk?.id ?? null,
        distanceBand: KNOWN_DISTANCES[Math.ceil((3 * daysAgo) / sinceDaysAgo)]!,
        score: toScore(level + random.normal(0.9)),
        scoreSource: 'chosen',
        isPractice: true,
      });
    }
  }
  return logs;
}

/** Now and then, a log also names a detail that makes no difference to this dog. */
export function withSecondDetail({ random, profile }: Diarist, reaction: Reaction): Reaction {
  const { triggerCategory, triggerDetail } = reaction;
  const also = profile.triggers.find(({ category }) => category === triggerCategory)?.alsoNoted;
  return triggerDetail && also && triggerDetail !== also && random.chance(SECOND_DETAIL_CHANCE)
    ? { ...reaction, triggerDetail: `${triggerDetail}, ${also}` }
    : reaction;
}

/** Ticks each behaviour on the hardest reaction of the fortnight that ended that many days ago. */
export function withIncidents(
  book: Diarist,
  reactions: readonly Reaction[],
  incidents: readonly { daysAgo: number; behaviour: string }[],
): Reaction[] {
  const ticks = new Map(
    incidents.map(({ daysAgo, behaviour }) => {
      const end = midnightOf(book, daysAgo);
      const [hardest] = reactions
        .filter(({ occurredAt }) => instantOf(occurredAt) >= end - 14 * DAY)
        .filter(({ occurredAt }) => instantOf(occurredAt) < end)
        .sort((a, b) => b.score - a.score);
      return [hardest, behaviour];
    }),
  );
  return reactions.map((reaction) => {
    const tick = ticks.get(reaction);
    return tick ? { ...reaction, behaviours: [...reaction.behaviours, tick] } : reaction;
  });
}
