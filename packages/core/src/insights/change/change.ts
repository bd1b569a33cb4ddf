import type { Outline } from '../../timeline';
import { type Comparison, comparisonOf } from './comparison';
import { type NoVerdict, noVerdict } from './no-verdict';
import { judge, type Judgement } from './verdict';
import { allowsVerdict, type Windows } from './windows';

export type Verdict = Judgement | NoVerdict;

/** The last 28 days against the 28 before. */
export interface Change extends Comparison {
  verdict: Verdict;
}

export const changeOf = (windows: Windows, outline: Outline, risk: number): Change => ({
  ...comparisonOf(windows),
  verdict: allowsVerdict(windows) ? judge(windows, risk) : noVerdict(windows, outline),
});
