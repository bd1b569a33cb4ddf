import {
  dateOfDay,
  DAY,
  type Day,
  EXPORT_FORMAT,
  EXPORT_VERSION,
  type ExportFile,
  MINUTE,
  readStamp,
  type Stamp,
  stampAt,
} from '@rdt/core';

import { planEncounters } from './encounters';
import { type Outing, planOuting } from './outings';
import type { Profile } from './profile';
import { seededRandom } from './random';
import { type Diarist, writeReaction, writeWalk } from './records';

export interface Life {
  profile: Profile;
  dogId: string;
  seed: number;
  now: Stamp;
  lastDay: Day;
  days: number;
  /** How many there are by the end of `lastDay`. Those that end after `now` are left out. */
  reactions: number;
  walks: number;
  routePoints: number;
}

/** A dog's records. The seed decides what happens, and the dates only move it in time. */
export function simulateDog(life: Life): ExportFile {
  const { profile, dogId, days } = life;
  const { at: now, offset } = readStamp(life.now);
  const random = seededRandom(life.seed);
  const book: Diarist = { random, profile, dogId, now, offset };
  const firstMidnight = (life.lastDay - days + 1) * DAY - offset * MINUTE;
  const createdAt = stampAt(firstMidnight, offset);
  const birthDate = dateOfDay(life.lastDay - days - profile.ageInDays);
  const file: ExportFile = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    dogs: [
      { id: dogId, ...profile.dog, birthDate, photoUri: null, createdAt, updatedAt: createdAt },
    ],
    walks: [],
    reactions: [],
    events: [],
  };

  const reactionsByDay = new Uint32Array(days);
  for (let count = 0; count < life.reactions; count++) reactionsByDay[random.below(days)]!++;
  const slots = Math.ceil(life.walks / days);
  let walksLeft = life.walks;

  reactionsByDay.forEach((reactions, day) => {
    const midnight = firstMidnight + day * DAY;
    const outings: Outing[] = [];
    for (let slot = 0; slot < slots; slot++) {
      // Taking each slot with this chance ends on exactly the number of walks asked for.
      if (!random.chance(walksLeft / ((days - day) * slots - slot))) continue;
      walksLeft--;
      const id = `${dogId}-walk-${day}-${slot}`;
      outings.push(planOuting(random, profile, { id, midnight, slot, slots }));
    }

    const plan = { midnight, progress: day / days, outings, reactions };
    const encounters = planEncounters(random, profile, plan);
    encounters.forEach((encounter, index) => {
      const reaction = writeReaction(book, `${dogId}-reaction-${day}-${index}`, encounter);
      if ((encounter.outing?.end ?? encounter.at) <= now) file.reactions.push(reaction);
    });
    for (const outing of outings) {
      const scores = encounters.filter((met) => met.outing === outing).map(({ score }) => score);
      const walk = writeWalk(book, outing, scores, life.routePoints);
      if (outing.end <= now) file.walks.push(walk);
    }
  });
  return file;
}
