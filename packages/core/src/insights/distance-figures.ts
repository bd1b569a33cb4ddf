import { KNOWN_DISTANCES, type KnownDistance } from '../distances';
import type { Log } from '../timeline';
import { type Figures, figuresOf } from './figures';
import { groupBy } from './group';
import type { DaySelection } from './selection';

export interface DistanceFigures extends Figures {
  distance: KnownDistance;
}

const FEWEST_IN_BAND = 5;
const USUALLY_PERCENT = 80;

/** All four known bands, nearest first. */
export function distanceFigures(logs: readonly Log[], scope: DaySelection): DistanceFigures[] {
  const bands = groupBy(logs, (log) => log.distance);
  return KNOWN_DISTANCES.map((distance) => ({
    distance,
    ...figuresOf(bands.get(distance) ?? [], { ...scope, distance }),
  }));
}

/** The nearest well-logged band that is usually calm, with no well-logged farther one that isn't. */
export function usuallyCalmFrom(bands: readonly DistanceFigures[]): DistanceFigures | null {
  let nearest: DistanceFigures | null = null;
  for (const band of bands) {
    if (band.count < FEWEST_IN_BAND) continue;
    if (100 * band.calm >= USUALLY_PERCENT * band.count) nearest ??= band;
    else nearest = null;
  }
  return nearest;
}
