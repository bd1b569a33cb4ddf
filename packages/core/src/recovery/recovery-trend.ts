import type { Selection } from '../insights/selection';
import type { Week } from '../insights/weekly-trend';
import type { Day } from '../stamp';
import type { Log } from '../timeline';
import { recoveryMinutes } from './quantiles';

export interface RecoveryWeek {
  start: Day;
  /** How many recovery times the week has. */
  count: number;
  /** Their mean, in minutes. Null is a gap. */
  average: number | null;
  selection: Selection;
}

export function meanRecovery(logs: readonly Log[]): Pick<RecoveryWeek, 'count' | 'average'> {
  const minutes = recoveryMinutes(logs);
  const count = minutes.length;
  const average = count === 0 ? null : minutes.reduce((sum, value) => sum + value) / count;
  return { count, average };
}

export const recoveryTrend = (weeks: readonly Week[]): RecoveryWeek[] =>
  weeks.map(({ start, logs, selection }) => ({
    start,
    ...meanRecovery(logs),
    selection: { ...selection, withRecovery: true },
  }));
