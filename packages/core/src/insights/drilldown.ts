import { type MedianRecovery, medianRecovery } from '../recovery/median-recovery';
import { meanRecovery } from '../recovery/recovery-trend';
import type { Log } from '../timeline';
import { type Figures, figuresOf } from './figures';
import type { Selection } from './selection';

export interface Drilldown {
  figures: Figures;
  /** Set only for a list of recovery times, which these figures head in place of the scores'. */
  recovery: (MedianRecovery & { average: number | null }) | null;
  /** Newest first. */
  ids: string[];
}

/** The list behind a figure, from the logs that its selection gave. */
export function drilldownOf(logs: readonly Log[], selection: Selection): Drilldown {
  const isOfRecovery =
    selection.kind === 'days' ? selection.withRecovery : selection.kind === 'latestRecoveries';
  const recovery = isOfRecovery ? medianRecovery(logs, selection) : null;
  return {
    figures: figuresOf(logs, selection),
    recovery: recovery && { ...recovery, average: meanRecovery(logs).average },
    ids: logs.map(({ id }) => id).reverse(),
  };
}
