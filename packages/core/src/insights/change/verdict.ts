import type { Log } from '../../timeline';
import { categoryOf, chosenOnly, scoreTest } from '../evidence/score-test';
import { isHigherBy, totalOf } from '../figures';
import { type OnlyFrom, onlyFrom } from './only-from';
import { SMALLEST_CHANGE, type Window, type Windows } from './windows';

/** Four weeks can be one spell. So two windows must leave little doubt to be clear on their own… */
const SHARE_OF_RISK_ALONE = 0.25;
/** …while this much will do where the weeks beside them bear them out. */
const SUGGESTIVE = 0.1;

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

/** Whether the chosen scores fell, or else rose, by more than chance, at that risk. */
function isBeyondChance({ earlier, recent, clock }: Windows, fell: boolean, risk: number): boolean {
  const testOf = (logsOf: (window: Window) => Log[]) => {
    const [before, now] = [chosenOnly(logsOf(earlier)), chosenOnly(logsOf(recent))];
    const test = scoreTest(before.concat(now), clock.today, {
      groupOf: categoryOf,
      progress: false,
    });
    // Either direction could have been reported, so each gets half the risk.
    return (both: number) => test(fell ? before : now, both / 2)?.isBeyondChance ?? false;
  };
  const passesAt = testOf(({ logs }) => logs);
  return (
    passesAt(SHARE_OF_RISK_ALONE * risk) ||
    (passesAt(SUGGESTIVE) && testOf(({ wider }) => wider())(risk))
  );
}

/**
 * `risk` is the accepted chance of calling an unchanged dog's change clear. `tested` is the part of
 * the windows that can be evidence.
 */
export function judge(windows: Windows, risk: number, tested = windows): Judgement {
  const { earlier, recent } = windows;
  const kind = directionOf(earlier.logs, recent.logs);
  if (kind === 'steady') return { kind };
  const fell = kind === 'improving';
  if (isBeyondChance(tested, fell, risk)) return { kind, strength: 'clear', onlyFrom: null };
  const [higher, lower] = fell ? [earlier, recent] : [recent, earlier];
  return { kind, strength: 'early', onlyFrom: onlyFrom(higher.logs, lower.logs) };
}
