import type { Clock } from '../../calendar';
import type { Category } from '../../categories';
import type { Day } from '../../stamp';
import { CHANGE_WINDOW_DAYS, type Extent, type Timeline } from '../../timeline';
import { lastDays, type Span } from '../span';
import { type Comparison, comparisonOf } from './comparison';
import { judge, type Judgement } from './verdict';
import {
  allowsVerdict,
  categoryWindow,
  realWindow,
  WIDER_DAYS,
  windowOf,
  type Windows,
} from './windows';

const HISTORY_DAYS = 84;

/** The first 28 days with enough logs against the last 28. Practice is left out. */
export interface LongView extends Comparison {
  verdict: Judgement;
}

/** The day on which the history is long enough, while that is still to come. */
export function longViewOn({ opening }: Extent, clock: Clock): Day | null {
  const day = opening === null ? -Infinity : opening + HISTORY_DAYS - 1;
  return day > clock.today ? day : null;
}

/**
 * The days that the long view reads at the start, once they lie far enough back: the first 28 with
 * enough logs, and as many more as do not reach into the second half of the history.
 */
export function openingSpan(extent: Extent, clock: Clock): Span | null {
  const from = extent.opening;
  if (from === null || longViewOn(extent, clock) !== null) return null;
  return { from, to: from + Math.min(WIDER_DAYS, (clock.today - from + 1) >> 1) - 1 };
}

/** A category starts from its own first days. Null where there is no long view. */
export function longWindows(timeline: Timeline, clock: Clock, category?: Category): Windows | null {
  const opening = openingSpan(timeline.extents[category ?? 'all'], clock);
  if (!opening) return null;
  const side = (span: Span, wider: Span) => {
    const window = windowOf(timeline, clock, span, wider);
    return realWindow(category ? categoryWindow(window, category) : window);
  };
  const { from, to } = opening;
  const windows = {
    clock,
    earlier: side({ from, to: from + CHANGE_WINDOW_DAYS - 1 }, opening),
    recent: side(lastDays(clock, CHANGE_WINDOW_DAYS), lastDays(clock, to - from + 1)),
  };
  return allowsVerdict(windows) ? windows : null;
}

export const longViewOf = (windows: Windows | null, risk: number): LongView | null =>
  windows && { ...comparisonOf(windows), verdict: judge(windows, risk) };
