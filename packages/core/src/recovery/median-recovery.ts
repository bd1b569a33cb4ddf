import type { Selection } from '../insights/selection';
import { type Log, RECOVERY_SAMPLE, type Timeline } from '../timeline';
import { ascending, medianOf, middleHalf, recoveryMinutes } from './quantiles';

const FEWEST_FOR_RANGE = 4;

export interface MedianRecovery {
  /** In minutes. */
  median: number;
  /** How many recovery times it rests on. */
  count: number;
  /** The middle half of the times. Null with fewer than 4. */
  usualRange: { low: number; high: number } | null;
  selection: Selection;
}

/** Null when none of the logs has a recovery time. */
export function medianRecovery(logs: readonly Log[], selection: Selection): MedianRecovery | null {
  const minutes = ascending(recoveryMinutes(logs));
  const count = minutes.length;
  if (count === 0) return null;
  const usualRange = count < FEWEST_FOR_RANGE ? null : middleHalf(minutes);
  return { median: medianOf(minutes), count, usualRange, selection };
}

export const latestRecoveries = (timeline: Timeline): Log[] =>
  timeline.recoveries.slice(-RECOVERY_SAMPLE);

/** The dog's median, over its latest 30 recovery times, however old. */
export const usualRecovery = (timeline: Timeline): MedianRecovery | null =>
  medianRecovery(latestRecoveries(timeline), { kind: 'latestRecoveries' });
