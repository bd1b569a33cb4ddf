import { type Clock, lastDaysStart } from '../../calendar';
import type { Category } from '../../categories';
import type { Day } from '../../stamp';
import { CHANGE_WINDOW_DAYS, ENOUGH_REACTIONS, type Log, type Timeline } from '../../timeline';
import { realOnly } from '../practice';
import { type DaySelection, selectDays } from '../selection';
import { lastDays, type Span, spanBefore, within } from '../span';

/** A smaller difference between the two averages is holding steady. */
export const SMALLEST_CHANGE = 0.5;
/** With fewer walks in a window, walks say nothing about it. */
export const FEWEST_WALKS = 3;

export interface Window {
  /** Its days, and which of their logs it holds. */
  scope: DaySelection;
  logs: Log[];
  walks: number;
}

/** Two windows to compare. */
export interface Windows {
  clock: Clock;
  earlier: Window;
  recent: Window;
}

export const changeStart = (clock: Clock): Day => lastDaysStart(clock, 2 * CHANGE_WINDOW_DAYS);

export const windowOf = (timeline: Timeline, clock: Clock, span: Span): Window => ({
  scope: selectDays(span),
  logs: within(timeline.logs, span, clock),
  walks: within(timeline.walks, span, clock).length,
});

/** The window without its practice. */
export const realWindow = (window: Window): Window => ({
  ...window,
  scope: { ...window.scope, practice: false },
  logs: realOnly(window.logs),
});

export const categoryWindow = (window: Window, category: Category): Window => ({
  ...window,
  scope: { ...window.scope, category },
  logs: window.logs.filter((log) => log.category === category),
});

/** The last 28 days and the 28 before them. */
export function changeWindows(timeline: Timeline, clock: Clock): Windows & { timeline: Timeline } {
  const recent = lastDays(clock, CHANGE_WINDOW_DAYS);
  return {
    clock,
    timeline,
    earlier: windowOf(timeline, clock, spanBefore(recent)),
    recent: windowOf(timeline, clock, recent),
  };
}

export const allowsVerdict = ({ earlier, recent }: Windows): boolean =>
  earlier.logs.length >= ENOUGH_REACTIONS && recent.logs.length >= ENOUGH_REACTIONS;
