import { isCalm } from '../../scores';
import { type Figures, figuresOf, isHigherBy } from '../figures';
import { realFigures } from '../practice';
import type { Selection } from '../selection';
import type { Span } from '../span';
import { FEWEST_WALKS, SMALLEST_CHANGE, type Window, type Windows } from './windows';

export interface Sides<Side> {
  earlier: Side;
  recent: Side;
}

export interface WindowFigures extends Figures, Span {
  walks: number;
}

export interface WalkRate {
  /** Reactions of 4 or more that happened on a walk. */
  count: number;
  /** `count` for each walk. */
  rate: number;
  selection: Selection;
}

/** The figures of two windows side by side, which every card of change shows. */
export interface Comparison extends Sides<WindowFigures> {
  /** Null unless each window has at least 3 walks. */
  perWalk: Sides<WalkRate> | null;
  /** What really happened. Null when neither window holds practice. */
  withoutPractice: Sides<Figures> | null;
  /** There are recent logs, and all are calm. */
  stillCalm: boolean;
  /** The averages are under half a point apart, but not once they are rounded for the screen. */
  justUnderHalf: boolean;
}

export const sidesOf = <Side>(windows: Windows, of: (window: Window) => Side): Sides<Side> => ({
  earlier: of(windows.earlier),
  recent: of(windows.recent),
});

const windowFigures = ({ logs, scope, walks }: Window): WindowFigures => ({
  ...figuresOf(logs, scope),
  from: scope.from,
  to: scope.to,
  walks,
});

function walkRate({ logs, scope, walks }: Window): WalkRate {
  const count = logs.filter((log) => log.onWalk && !isCalm(log.score)).length;
  return { count, rate: count / walks, selection: { ...scope, onWalk: true, notCalm: true } };
}

export const perWalkOf = (windows: Windows): Sides<WalkRate> | null =>
  Math.min(windows.earlier.walks, windows.recent.walks) >= FEWEST_WALKS
    ? sidesOf(windows, walkRate)
    : null;

const tenthsOf = ({ sum, count }: Figures) => Math.round((10 * sum) / count);

const isJustUnderHalf = (a: Figures, b: Figures) =>
  tenthsOf(a) - tenthsOf(b) >= 10 * SMALLEST_CHANGE && !isHigherBy(a, b, SMALLEST_CHANGE);

export function comparisonOf(windows: Windows): Comparison {
  const { earlier, recent } = sidesOf(windows, windowFigures);
  const hasPractice = ({ logs }: Window) => logs.some((log) => log.isPractice);
  return {
    earlier,
    recent,
    perWalk: perWalkOf(windows),
    withoutPractice: [windows.earlier, windows.recent].some(hasPractice)
      ? sidesOf(windows, ({ logs, scope }) => realFigures(logs, scope))
      : null,
    stillCalm: recent.count > 0 && recent.calm === recent.count,
    justUnderHalf: isJustUnderHalf(earlier, recent) || isJustUnderHalf(recent, earlier),
  };
}
