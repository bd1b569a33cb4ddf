import { type Category, CATEGORY_TRAITS } from '../categories';
import type { Log } from '../timeline';
import { byCategory } from './category-figures';
import { type DistanceFigures, distanceFigures, usuallyCalmFrom } from './distance-figures';
import type { DaySelection } from './selection';

export interface CalmDistance extends DistanceFigures {
  category: Category;
}

/** "Usually calm from" for each category that has one, and whose distance the owner can change. */
export const calmDistances = (logs: readonly Log[], scope: DaySelection): CalmDistance[] =>
  byCategory(logs).flatMap(([category, group]) => {
    if (!CATEGORY_TRAITS[category].distanceMatters) return [];
    const band = usuallyCalmFrom(distanceFigures(group, { ...scope, category }));
    return band ? [{ ...band, category }] : [];
  });
