import { type Category, CATEGORY_TRAITS } from '../categories';
import type { Log } from '../timeline';
import {
  calmLogsNeeded,
  type DistanceFigures,
  distanceFigures,
  isWellLogged,
  provenCalm,
  usuallyCalmFrom,
} from './distance-figures';
import { compareAverages } from './figures';
import { realOnly } from './practice';
import type { DaySelection } from './selection';

export interface CalmDistance extends DistanceFigures {
  category: Category;
}

/** `band` is where the dog is usually calm from, or else the best band so far. */
type Closeness =
  | { kind: 'calm'; band: DistanceFigures }
  | { kind: 'noDistances' }
  /** No log at a known distance was calm. `band` has the lowest average. */
  | { kind: 'noneCalm'; band: DistanceFigures }
  /** `needed` more calm logs in the band would do it. */
  | { kind: 'fewLogs' | 'notCalmEnough'; band: DistanceFigures; needed: number }
  /** The band would do, but the dog was less calm in a farther one. */
  | { kind: 'fartherFallsShort'; band: DistanceFigures; farther: DistanceFigures };

/** How close the dog can get to one category, or what is missing to say. Practice is left out. */
export type DistanceOutlook = Closeness & {
  category: Category;
  /** All four known bands, nearest first. */
  bands: DistanceFigures[];
};

function closeness(bands: DistanceFigures[]): Closeness {
  const calm = usuallyCalmFrom(bands);
  if (calm) return { kind: 'calm', band: calm };
  const [band] = bands
    .filter(({ count }) => count > 0)
    .sort((a, b) => provenCalm(b) - provenCalm(a) || compareAverages(a, b));
  if (!band) return { kind: 'noDistances' };
  if (band.calm === 0) return { kind: 'noneCalm', band };
  const needed = calmLogsNeeded(band);
  const farther = bands
    .slice(bands.indexOf(band) + 1)
    .filter(isWellLogged)
    .pop();
  if (needed === 0 && farther) return { kind: 'fartherFallsShort', band, farther };
  return { kind: isWellLogged(band) ? 'notCalmEnough' : 'fewLogs', band, needed };
}

/** Takes the logs of that category. */
export function distanceOutlook(
  category: Category,
  logs: readonly Log[],
  scope: DaySelection,
): DistanceOutlook {
  const bands = distanceFigures(realOnly(logs), { ...scope, category, practice: false });
  return { category, bands, ...closeness(bands) };
}

/** For each logged category whose distance the owner can change. */
export const distanceOutlooks = (
  categories: readonly [Category, Log[]][],
  scope: DaySelection,
): DistanceOutlook[] =>
  categories
    .filter(([category]) => CATEGORY_TRAITS[category].distanceMatters)
    .map(([category, logs]) => distanceOutlook(category, logs, scope));

export const calmDistances = (outlooks: readonly DistanceOutlook[]): CalmDistance[] =>
  outlooks.flatMap((outlook) =>
    outlook.kind === 'calm' ? [{ ...outlook.band, category: outlook.category }] : [],
  );
