import { RECOVERY_SAMPLE } from '../timeline';
import { ascending, medianOf } from './quantiles';

/** A recovery longer than this brings rest advice. */
const REST_AFTER_MINUTES = 60;

export type RecoveryComparison =
  /** The dog's first recovery time, with nothing to compare it with. */
  | { kind: 'first' }
  | {
      kind: 'aboveMedian' | 'asUsual' | 'quicker';
      /** The median of the `count` earlier times, without this one. */
      earlierMedian: number;
      count: number;
    };

export interface RecoveryGuidance {
  minutes: number;
  /** Rest advice applies. It comes first, and can go with any comparison. */
  rest: boolean;
  comparison: RecoveryComparison;
}

export const needsRest = (minutes: number): boolean => minutes > REST_AFTER_MINUTES;

function compare(minutes: number, earlier: readonly number[]): RecoveryComparison {
  if (earlier.length === 0) return { kind: 'first' };
  const earlierMedian = medianOf(ascending(earlier));
  const figures = { earlierMedian, count: earlier.length };
  if (minutes > earlierMedian) return { kind: 'aboveMedian', ...figures };
  return { kind: minutes < earlierMedian ? 'quicker' : 'asUsual', ...figures };
}

/** Which rules a recovery time fires. Of more than 30 earlier times, the last 30 count. */
export const recoveryGuidance = (
  minutes: number,
  earlierRecoveries: readonly number[],
): RecoveryGuidance => ({
  minutes,
  rest: needsRest(minutes),
  comparison: compare(minutes, earlierRecoveries.slice(-RECOVERY_SAMPLE)),
});

export type SnapOrBite = 'snap' | 'bite';

/** The graver of the two behaviours that have guidance of their own, if either is there. */
export const snapOrBite = (behaviours: readonly string[]): SnapOrBite | null =>
  (['bite', 'snap'] as const).find((each) => behaviours.includes(each)) ?? null;
