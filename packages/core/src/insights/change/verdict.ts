import type { Log } from '../../timeline';
import { chosenOnly, scoreTest } from '../evidence/score-test';
import { isHigherBy, totalOf } from '../figures';
import { type OnlyFrom, onlyFrom } from './only-from';
import { SMALLEST_CHANGE, type Windows } from './windows';

export interface ChangeVerdict {
  kind: 'improving' | 'worsening';
  strength: 'clear' | 'early';
  /**
   * Set when an early sign comes only from practice or calm taps (more of them if improving, fewer
   * if worsening), or only from a different mix of categories.
   */
  onlyFrom: OnlyFrom | null;
}

/** The verdict on two windows that hold enough logs. */
export type Judgement = ChangeVerdict | { kind: 'steady' };

export const isClear = (verdict: { kind: string; strength?: string } | undefined): boolean =>
  verdict?.strength === 'clear';

/** Which way the average moved, by the 0.5 rule. */
export function directionOf(earlier: readonly Log[], recent: readonly Log[]): Judgement['kind'] {
  const [before, now] = [totalOf(earlier), totalOf(recent)];
  if (isHigherBy(before, now, SMALLEST_CHANGE)) return 'improving';
  return isHigherBy(now, before, SMALLEST_CHANGE) ? 'worsening' : 'steady';
}

/**
 * `risk` is the accepted chance of calling an unchanged dog's change clear. `baseline` is the part
 * of the earlier window that can be evidence.
 */
export function judge(
  { earlier, recent, clock }: Windows,
  risk: number,
  baseline: readonly Log[] = earlier.logs,
): Judgement {
  const kind = directionOf(earlier.logs, recent.logs);
  if (kind === 'steady') return { kind };
  const fell = kind === 'improving';
  const [before, now] = [chosenOnly(baseline), chosenOnly(recent.logs)];
  const test = scoreTest(before.concat(now), clock.today, { progress: false });
  // Either direction could have been reported, so each gets half the risk.
  if (test(fell ? before : now, risk / 2)) return { kind, strength: 'clear', onlyFrom: null };
  const [higher, lower] = fell ? [earlier, recent] : [recent, earlier];
  return { kind, strength: 'early', onlyFrom: onlyFrom(higher.logs, lower.logs) };
}
