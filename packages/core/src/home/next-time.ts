import type { CalmDistance } from '../insights/calm-distances';
import type { Pattern } from '../insights/patterns/patterns';

const MOST_LINES = 2;

export type Lesson = ({ kind: 'pattern' } & Pattern) | ({ kind: 'calmDistance' } & CalmDistance);

/**
 * The strongest pattern, then the best-logged calm distance, then the rest. The calm distance gives
 * way when that pattern is about distance too, and says nothing when it is the nearest band.
 */
export function lessonsOf(
  patterns: readonly Pattern[],
  calmDistances: readonly CalmDistance[],
): Lesson[] {
  const harder = patterns.map((pattern): Lesson => ({ kind: 'pattern', ...pattern }));
  const calmer = calmDistances
    .filter(({ distance }) => distance !== 'lt5')
    .sort((a, b) => b.count - a.count)
    .map((calm): Lesson => ({ kind: 'calmDistance', ...calm }));
  const before = patterns[0]?.situation.kind === 'distance' ? MOST_LINES : 1;
  return [...harder.slice(0, before), ...calmer, ...harder.slice(before)].slice(0, MOST_LINES);
}
