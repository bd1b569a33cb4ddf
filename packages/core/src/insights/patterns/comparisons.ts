import type { Log } from '../../timeline';
import { byCategory } from '../category-figures';
import { byDetail } from '../detail-ranking';
import { groupBy } from '../group';
import { type Situation, timeOfDay, TIMES_OF_DAY } from './situation';

export interface Comparison {
  situation: Situation;
  inside: readonly Log[];
  /** The logs inside and outside. Comparisons among the same logs share this array. */
  among: readonly Log[];
}

function details(logs: readonly Log[]): Comparison[] {
  const comparisons: Comparison[] = [];
  for (const [category, among] of byCategory(logs)) {
    byDetail(among).forEach((inside, detailKey) => {
      const situation: Situation = { kind: 'detail', category, detailKey, detail: detailKey };
      comparisons.push({ situation, inside, among });
    });
  }
  return comparisons;
}

function distances(logs: readonly Log[]): Comparison[] {
  const among = logs.filter((log) => log.distance !== 'unknown');
  const bands = groupBy(among, (log) => log.distance);
  const comparisons: Comparison[] = [];
  let inside: Log[] = [];
  for (const upTo of ['lt5', '5to15', '15to30'] as const) {
    const band = bands.get(upTo);
    // An empty band would only repeat the comparison before it.
    if (!band) continue;
    inside = inside.concat(band);
    comparisons.push({ situation: { kind: 'distance', upTo }, inside, among });
  }
  return comparisons;
}

function timesOfDay(among: readonly Log[]): Comparison[] {
  const times = groupBy(among, (log) => timeOfDay(log.hour));
  return TIMES_OF_DAY.map((time) => ({
    situation: { kind: 'timeOfDay', time },
    inside: times.get(time) ?? [],
    among,
  }));
}

/** Every situation that could be a pattern, among these chosen scores. */
export function listComparisons(
  among: readonly Log[],
  preceding: ReadonlyMap<Log, Log>,
): Comparison[] {
  const stacked = among.filter((log) => preceding.has(log));
  return details(among).concat(distances(among), timesOfDay(among), {
    situation: { kind: 'stacking' },
    inside: stacked,
    among,
  });
}
