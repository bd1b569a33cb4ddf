import { isCalm } from '../../scores';
import type { Log } from '../../timeline';
import { byCategory } from '../category-figures';
import { compareAverages, isHigherBy, totalOf } from '../figures';
import { realOnly } from '../practice';
import { SMALLEST_CHANGE } from './windows';

const ROUNDING = 1e-9;

export type OnlyFrom = 'practice' | 'calmTaps' | 'mix';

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

type Part = (logs: readonly Log[]) => readonly Log[];

const notCalm: Part = (logs) => logs.filter((log) => !isCalm(log.score));

/** What, if anything, accounts for the whole gap between two windows without the dog changing. */
export function onlyFrom(higher: readonly Log[], lower: readonly Log[]): OnlyFrom | null {
  const gapStaysIn = (part: Part) =>
    isHigherBy(totalOf(part(higher)), totalOf(part(lower)), SMALLEST_CHANGE);
  const scored: Part = (logs) => withoutTaps(realOnly(logs));

  if (!gapStaysIn(realOnly)) return 'practice';
  if (gapStaysIn(scored)) {
    return likeForLikeGap(scored(higher), scored(lower)) < SMALLEST_CHANGE - ROUNDING
      ? 'mix'
      : null;
  }
  // Calm moments that only took the place of calm scores are no more calm than there was before.
  const isRarerInLower = (part: Part) =>
    part(lower).length * higher.length < part(higher).length * lower.length;
  return isRarerInLower(withoutTaps) && isRarerInLower(notCalm) ? 'calmTaps' : null;
}
