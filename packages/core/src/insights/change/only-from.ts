import type { Log } from '../../timeline';
import { byCategory } from '../category-figures';
import { compareAverages, isHigherBy, totalOf } from '../figures';
import { SMALLEST_CHANGE } from './windows';

const ROUNDING = 1e-9;

const withoutTaps = (logs: readonly Log[]) => logs.filter((log) => log.source !== 'calmTap');

/** The gap between two sets of logs, comparing each category only with itself. */
function likeForLikeGap(higher: readonly Log[], lower: readonly Log[]): number {
  const lowerGroups = new Map(byCategory(lower));
  let gaps = 0;
  let weights = 0;
  for (const [category, group] of byCategory(higher)) {
    const a = totalOf(group);
    const b = totalOf(lowerGroups.get(category) ?? []);
    gaps += compareAverages(a, b) / (a.count + b.count);
    weights += (a.count * b.count) / (a.count + b.count);
  }
  return weights === 0 ? 0 : gaps / weights;
}

/** What, if anything, accounts for the whole gap between two windows without the dog changing. */
export function onlyFrom(higher: readonly Log[], lower: readonly Log[]): 'calmTaps' | 'mix' | null {
  const higherScored = withoutTaps(higher);
  const lowerScored = withoutTaps(lower);
  if (isHigherBy(totalOf(higherScored), totalOf(lowerScored), SMALLEST_CHANGE)) {
    return likeForLikeGap(higherScored, lowerScored) < SMALLEST_CHANGE - ROUNDING ? 'mix' : null;
  }
  const lowerHasMoreTaps = lowerScored.length * higher.length < higherScored.length * lower.length;
  return lowerHasMoreTaps ? 'calmTaps' : null;
}
