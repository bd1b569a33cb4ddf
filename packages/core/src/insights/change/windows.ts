import { type Clock, lastDaysStart } from '../../calendar';
import type { Category } from '../../categories';
import type { Day } from '../../stamp';
import type { Log, Timeline } from '../../timeline';
import { lastDays, type Span, spanBefore, within } from '../span';

export const CHANGE_WINDOW_DAYS = 28;
/** A verdict needs this many reactions in each window. */
export const FEWEST_FOR_VERDICT = 3;
/** A smaller difference between the two averages is holding steady. */
export const SMALLEST_CHANGE = 0.5;
/** With fewer walks in a window, walks say nothing about it. */
export const FEWEST_WALKS = 3;

export interface Window extends Span {
  logs: Log[];
  walks: number;
}

/** The last 28 days and the 28 before them. */
export interface Windows {
  clock: Clock;
  timeline: Pick<Timeline, 'firstDay' | 'lastDay'>;
  earlier: Window;
  recent: Window;
}

export const changeStart = (clock: Clock): Day => lastDaysStart(clock, 2 * CHANGE_WINDOW_DAYS);

export const windowOf = (timeline: Timeline, clock: Clock, span: Span): Window => ({
  ...span,
  logs: within(timeline.logs, span, clock),
  walks: within(timeline.walks, span, clock).length,
});

export function changeWindows(timeline: Timeline, clock: Clock): Windows {
  const recent = lastDays(clock, CHANGE_WINDOW_DAYS);
  return {
    clock,
    timeline,
    earlier: windowOf(timeline, clock, spanBefore(recent)),
    recent: windowOf(timeline, clock, recent),
  };
}

export function narrowWindows(windows: Windows, category: Category): Windows {
  const narrow = (window: Window) => ({
    ...window,
    logs: window.logs.filter((log) => log.category === category),
  });
  return { ...windows, earlier: narrow(windows.earlier), recent: narrow(windows.recent) };
}

export const allowsVerdict = ({ earlier, recent }: Windows): boolean =>
  earlier.logs.length >= FEWEST_FOR_VERDICT && recent.logs.length >= FEWEST_FOR_VERDICT;
