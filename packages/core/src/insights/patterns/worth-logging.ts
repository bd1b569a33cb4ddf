import { CATEGORY_TRAITS } from '../../categories';
import type { Log } from '../../timeline';
import { chosenOnly } from '../evidence/score-test';

/** With about this many chosen scores, a 2-point pattern is usually found. */
const CHOSEN_SCORES_WANTED = 60;

/** What would make a pattern easier to find. */
export type WorthLogging =
  /** `count` scores are still the preset, and patterns cannot use them. */
  | { kind: 'confirmScores'; count: number }
  /** `count` chosen scores, which is over a third of those where it matters, lack this field. */
  | { kind: 'distance' | 'detail'; count: number }
  /** There are only `count` chosen scores in the range, where about `wanted` are needed. */
  | { kind: 'moreLogs'; count: number; wanted: number };

export function worthLogging(logs: readonly Log[]): WorthLogging[] {
  const chosen = chosenOnly(logs);
  const presets = logs.filter((log) => log.source === 'preset' && !log.isPractice).length;
  const placeable = chosen.filter((log) => CATEGORY_TRAITS[log.category].distanceMatters);
  const unplaced = placeable.filter((log) => log.distance === 'unknown').length;
  const undetailed = chosen.filter((log) => log.detailKey === null).length;

  const wishes: WorthLogging[] = [];
  if (presets > 0) wishes.push({ kind: 'confirmScores', count: presets });
  if (3 * unplaced > placeable.length) wishes.push({ kind: 'distance', count: unplaced });
  if (3 * undetailed > chosen.length) wishes.push({ kind: 'detail', count: undetailed });
  if (chosen.length < CHOSEN_SCORES_WANTED) {
    wishes.push({ kind: 'moreLogs', count: chosen.length, wanted: CHOSEN_SCORES_WANTED });
  }
  return wishes;
}
