import type { Category } from '../../categories';
import { chosenOnly, scoreTest } from '../evidence/score-test';
import { type Figures, figuresOf, isHigherBy, totalOf } from '../figures';
import { selectDays } from '../selection';
import { type NoVerdictReason, noVerdictReason } from './no-verdict';
import { onlyFrom } from './only-from';
import { allowsVerdict, SMALLEST_CHANGE, type Window, type Windows } from './windows';

export interface ChangeVerdict {
  kind: 'improving' | 'worsening';
  strength: 'clear' | 'early';
  /**
   * Set when an early sign comes only from calm taps (more of them if improving, fewer if
   * worsening), or only from a different mix of categories.
   */
  onlyFrom: 'calmTaps' | 'mix' | null;
}

export interface NoVerdict {
  kind: 'none';
  reason: NoVerdictReason;
  /** Both windows together. For a young history, that is all there is. */
  soFar: Figures;
}

export type Verdict = ChangeVerdict | { kind: 'steady' } | NoVerdict;

export const isClear = (verdict: Verdict): boolean =>
  'strength' in verdict && verdict.strength === 'clear';

function changeVerdict(
  kind: ChangeVerdict['kind'],
  higher: Window,
  lower: Window,
  today: number,
  risk: number,
): ChangeVerdict {
  const higherChosen = chosenOnly(higher.logs);
  const test = scoreTest([...higherChosen, ...chosenOnly(lower.logs)], today, { progress: false });
  // Either direction could have been reported, so each gets half the risk.
  return test(higherChosen, risk / 2)
    ? { kind, strength: 'clear', onlyFrom: null }
    : { kind, strength: 'early', onlyFrom: onlyFrom(higher.logs, lower.logs) };
}

/** `risk` is the accepted chance of calling an unchanged dog's change clear. */
export function verdictOf(windows: Windows, category: Category | null, risk: number): Verdict {
  const { earlier, recent, clock } = windows;
  if (!allowsVerdict(windows)) {
    const both = selectDays({ from: earlier.from, to: recent.to }, category);
    const soFar = figuresOf([...earlier.logs, ...recent.logs], both);
    return { kind: 'none', reason: noVerdictReason(windows), soFar };
  }
  const before = totalOf(earlier.logs);
  const now = totalOf(recent.logs);
  if (isHigherBy(before, now, SMALLEST_CHANGE)) {
    return changeVerdict('improving', earlier, recent, clock.today, risk);
  }
  if (isHigherBy(now, before, SMALLEST_CHANGE)) {
    return changeVerdict('worsening', recent, earlier, clock.today, risk);
  }
  return { kind: 'steady' };
}
