import { type ExportFile, readStamp, type Stamp } from '@rdt/core';

import { MIXED } from './profiles';
import { simulateDog } from './simulate-dog';

export interface RecordsOptions {
  reactions: number;
  walks: number;
  days: number;
  now: Stamp;
  seed?: number;
  dogId?: string;
  name?: string;
  /** Points in each walk's route. */
  routePoints?: number;
  /** Gives the reactions this many different details, in turn, in place of the usual ones. */
  distinctDetails?: number;
}

/** One mixed dog with exactly this many reactions and walks, on `days` days that end yesterday. */
export function simulateRecords(options: RecordsOptions): ExportFile {
  const { seed = 1, dogId = 'simulated', name = MIXED.dog.name, routePoints = 30 } = options;
  const profile = { ...MIXED, dog: { ...MIXED.dog, name } };
  const lastDay = readStamp(options.now).day - 1;
  const file = simulateDog({ ...options, profile, seed, dogId, routePoints, lastDay });
  const { distinctDetails } = options;
  if (distinctDetails) {
    file.reactions.forEach((reaction, index) => {
      reaction.triggerDetail = `Detail ${(index % distinctDetails) + 1}`;
    });
  }
  return file;
}
