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

export const isWellLogged = ({ count }: Figures): boolean => count >= FEWEST_IN_BAND;

/** How many more logs, all calm, would make a band both well logged and usually calm. */
export const calmLogsNeeded = ({ count, calm }: Figures): number =>
  Math.max(
    0,
    FEWEST_IN_BAND - count,
    Math.ceil((USUALLY_PERCENT * count - 100 * calm) / (100 - USUALLY_PERCENT)),
  );

/** The calm share, where a band's missing logs count against it: 7 of 9 beats 1 of 1. */
export const provenCalm = ({ count, calm }: Figures): number =>
  calm / Math.max(count, FEWEST_IN_BAND);

/** The nearest well-logged band that is usually calm, with no well-logged farther one that isn't. */
export function usuallyCalmFrom(bands: readonly DistanceFigures[]): DistanceFigures | null {
  let nearest: DistanceFigures | null = null;
  for (const band of bands.filter(isWellLogged)) {
    if (calmLogsNeeded(band) === 0) nearest ??= band;
    else nearest = null;
  }
  return nearest;
}
