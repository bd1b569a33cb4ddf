import type { Clock } from '../../calendar';
import type { Category } from '../../categories';
import type { Day } from '../../stamp';
import { CHANGE_WINDOW_DAYS, type Extent, type Timeline } from '../../timeline';
import type { Span } from '../span';
import { type Comparison, comparisonOf } from './comparison';
import { judge, type Judgement } from './verdict';
import {
  allowsVerdict,
  categoryWindow,
  realWindow,
  type Window,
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

/** The first 28 days with enough logs, once they lie far enough back. */
export const openingSpan = (extent: Extent, clock: Clock): Span | null =>
  extent.opening === null || longViewOn(extent, clock) !== null
    ? null
    : { from: extent.opening, to: extent.opening + CHANGE_WINDOW_DAYS - 1 };

/** A category starts from its own first days. Null where there is no long view. */
export function longWindows(
  timeline: Timeline,
  clock: Clock,
  recent: Window,
  category?: Category,
): Windows | null {
  const span = openingSpan(timeline.extents[category ?? 'all'], clock);
  if (!span) return null;
  const opening = windowOf(timeline, clock, span);
  const earlier = realWindow(category ? categoryWindow(opening, category) : opening);
  const windows = { clock, earlier, recent: realWindow(recent) };
  return allowsVerdict(windows) ? windows : null;
}

export const longViewOf = (windows: Windows | null, risk: number): LongView | null =>
  windows && { ...comparisonOf(windows), verdict: judge(windows, risk) };
