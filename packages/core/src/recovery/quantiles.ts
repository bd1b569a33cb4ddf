import type { Log } from '../timeline';

/** The recovery times of the logs that have one. 0 is a time; an empty recovery is not. */
export function recoveryMinutes(logs: readonly Log[]): number[] {
  const minutes: number[] = [];
  logs.forEach(({ recovery }) => {
    if (recovery !== null) minutes.push(recovery);
  });
  return minutes;
}

/** A typed array sorts natively, with no comparator for an interpreter to call. */
export const ascending = (values: readonly number[]): Float64Array =>
  new Float64Array(values).sort();

/** Of at least one value. With an even count, the mean of the middle two. */
export const medianOf = (sorted: Float64Array): number =>
  (sorted[(sorted.length - 1) >> 1]! + sorted[sorted.length >> 1]!) / 2;

/** What is left of at least one value after dropping the lowest and the highest quarter. */
export function middleHalf(sorted: Float64Array): { low: number; high: number } {
  const quarter = sorted.length >> 2;
  return { low: sorted[quarter]!, high: sorted[sorted.length - 1 - quarter]! };
}
