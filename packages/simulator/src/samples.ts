import {
  type ExportFile,
  instantOf,
  needsRest,
  PRESET_SCORE,
  type Reaction,
  readStamp,
  type Stamp,
} from '@rdt/core';

import {
  type EventPlan,
  type PracticePlan,
  withIncidents,
  withSecondDetail,
  writeEvents,
  writePractice,
} from './asides';
import {
  DOG_REACTIVE,
  MIXED,
  NOISE_REACTIVE,
  PEOPLE_REACTIVE,
  SLOW_AND_STEADY,
  UNPREDICTABLE_REACTIVE,
} from './profiles';
import { seededRandom } from './random';
import { type Life, simulateDog } from './simulate-dog';

interface Sample extends Pick<Life, 'profile' | 'seed' | 'reactions' | 'walks'> {
  days?: number;
  events?: EventPlan[];
  practice?: PracticePlan;
  incidents?: { daysAgo: number; behaviour: string }[];
}

const SIX_MONTHS = 183;

/** The seeds are picked so that each dog's Home and Insights tell the story of its profile. */
const SAMPLES = {
  'dog-reactive': {
    profile: DOG_REACTIVE,
    seed: 37,
    reactions: 330,
    walks: 320,
    events: [
      { daysAgo: 130, kind: 'equipment', label: 'Front-clip harness' },
      { daysAgo: 36, kind: 'training', label: 'Started "look at that"', note: 'Twice a day' },
    ],
  },
  'people-reactive': {
    profile: PEOPLE_REACTIVE,
    seed: 3,
    reactions: 270,
    walks: 290,
    incidents: [
      { daysAgo: 140, behaviour: 'bite' },
      { daysAgo: 30, behaviour: 'snap' },
    ],
  },
  'noise-reactive': {
    profile: NOISE_REACTIVE,
    seed: 12,
    reactions: 170,
    walks: 0,
    events: [
      { daysAgo: 35, kind: 'home', label: 'Moved house' },
      { daysAgo: 9, kind: 'medication', label: 'Started what the vet prescribed' },
    ],
  },
  'unpredictable-reactive': {
    profile: UNPREDICTABLE_REACTIVE,
    seed: 7,
    reactions: 250,
    walks: 230,
    practice: { sinceDaysAgo: 50, level: 2.4 },
  },
  mixed: { profile: MIXED, seed: 659, reactions: 430, walks: 335 },
  'two-years': {
    profile: SLOW_AND_STEADY,
    seed: 1,
    days: 730,
    reactions: 1050,
    walks: 1100,
    events: [
      { daysAgo: 640, kind: 'training', label: 'Began with a behaviourist' },
      { daysAgo: 420, kind: 'medication', label: 'Daily medication', note: 'Review in spring' },
      { daysAgo: 400, kind: 'equipment', label: 'Long line' },
      { daysAgo: 60, kind: 'health', label: 'Sore paw' },
    ],
    practice: { sinceDaysAgo: 620, level: 2.6 },
    incidents: [{ daysAgo: 690, behaviour: 'snap' }],
  },
} satisfies Record<string, Sample>;

export type SampleName = keyof typeof SAMPLES;
export const SAMPLE_NAMES = Object.keys(SAMPLES) as SampleName[];

/** Leaves two recent, ordinary reactions as an owner in a hurry would. */
function leaveUnfinished(reactions: Reaction[], today: number): Reaction[] {
  const [pending, , preset] = reactions
    .filter(
      ({ scoreSource, occurredAt }) =>
        scoreSource === 'chosen' && readStamp(occurredAt).day < today,
    )
    .filter(({ recoveryMinutes }) => !needsRest(recoveryMinutes ?? 0))
    .slice(-4);
  const bare = { triggerDetail: null, behaviours: [], recoveryMinutes: null, note: null };
  return reactions.map((reaction): Reaction => {
    if (reaction === pending) return { ...reaction, ...bare, detailPending: true };
    if (reaction !== preset) return reaction;
    const unscored = {
      score: PRESET_SCORE,
      scoreSource: 'preset',
      distanceBand: 'unknown',
    } as const;
    return { ...reaction, ...bare, ...unscored };
  });
}

/** One sample dog's history, up to `now` and in its UTC offset. Its id is `sample-<name>`. */
export function sampleDog(name: SampleName, now: Stamp): ExportFile {
  const { events = [], practice, incidents = [], ...life }: Sample = SAMPLES[name];
  const { at, offset, day: today } = readStamp(now);
  const dogId = `sample-${name}`;
  const file = simulateDog({
    days: SIX_MONTHS,
    ...life,
    dogId,
    now,
    lastDay: today,
    routePoints: 30,
  });

  const book = { random: seededRandom(-life.seed), profile: life.profile, dogId, now: at, offset };
  const sessions = practice ? writePractice(book, practice, file.walks) : [];
  const encounters = leaveUnfinished(
    file.reactions.map((reaction) => withSecondDetail(book, reaction)),
    today,
  );
  return {
    ...file,
    reactions: [...withIncidents(book, encounters, incidents), ...sessions].sort(
      (a, b) => instantOf(a.occurredAt) - instantOf(b.occurredAt),
    ),
    events: writeEvents(book, events),
  };
}
