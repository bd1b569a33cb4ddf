import {
  type ExportFile,
  needsRest,
  PRESET_SCORE,
  type Reaction,
  readStamp,
  type Stamp,
} from '@rdt/core';

import {
  DOG_REACTIVE,
  MIXED,
  NOISE_REACTIVE,
  PEOPLE_REACTIVE,
  UNPREDICTABLE_REACTIVE,
} from './profiles';
import { simulateDog } from './simulate-dog';

/** The seeds are picked so that each dog's Home and Insights tell the story of its profile. */
const SAMPLES = {
  'dog-reactive': { profile: DOG_REACTIVE, seed: 200, reactions: 330, walks: 320 },
  'people-reactive': { profile: PEOPLE_REACTIVE, seed: 3, reactions: 270, walks: 290 },
  'noise-reactive': { profile: NOISE_REACTIVE, seed: 12, reactions: 170, walks: 0 },
  'unpredictable-reactive': {
    profile: UNPREDICTABLE_REACTIVE,
    seed: 7,
    reactions: 250,
    walks: 230,
  },
  mixed: { profile: MIXED, seed: 1, reactions: 430, walks: 335 },
};

export type SampleName = keyof typeof SAMPLES;
export const SAMPLE_NAMES = Object.keys(SAMPLES) as SampleName[];

const SIX_MONTHS = 183;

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

/** Six months of one sample dog, up to `now` and in its UTC offset. Its id is `sample-<name>`. */
export function sampleDog(name: SampleName, now: Stamp): ExportFile {
  const today = readStamp(now).day;
  const file = simulateDog({
    ...SAMPLES[name],
    dogId: `sample-${name}`,
    now,
    lastDay: today,
    days: SIX_MONTHS,
    routePoints: 30,
  });
  return { ...file, reactions: leaveUnfinished(file.reactions, today) };
}
