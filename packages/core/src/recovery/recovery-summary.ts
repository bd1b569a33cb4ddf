import type { Category } from '../categories';
import { byCategory } from '../insights/category-figures';
import { orderedGroups } from '../insights/group';
import type { DaySelection } from '../insights/selection';
import { SCORE_BANDS, type ScoreBand, scoreBand } from '../scores';
import type { Log, Timeline } from '../timeline';
import { type MedianRecovery, medianRecovery, usualRecovery } from './median-recovery';

export interface RecoverySummary {
  /** Over the latest 30 recovery times, whatever the range. Null if the dog has none. */
  usual: MedianRecovery | null;
  /** Over the range, slowest first. */
  byCategory: (MedianRecovery & { category: Category })[];
  /** Over the range, calmest band first. Bands without a recovery time are left out. */
  byBand: (MedianRecovery & { band: ScoreBand })[];
}

export function recoverySummary(
  timeline: Timeline,
  logs: readonly Log[],
  range: DaySelection,
): RecoverySummary {
  const timed = logs.filter((log) => log.recovery !== null);
  const summarise = <Part extends Partial<DaySelection>>(group: Log[], part: Part) => {
    const recovery = medianRecovery(group, { ...range, ...part, withRecovery: true });
    return recovery ? [{ ...part, ...recovery }] : [];
  };
  return {
    usual: usualRecovery(timeline),
    byCategory: byCategory(timed)
      .flatMap(([category, group]) => summarise(group, { category }))
      .sort((a, b) => b.median - a.median),
    byBand: orderedGroups(timed, SCORE_BANDS, (log) => scoreBand(log.score)).flatMap(
      ([band, group]) => summarise(group, { band }),
    ),
  };
}
