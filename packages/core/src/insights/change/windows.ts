import type { Clock } from '../../calendar';
import type { Category } from '../../categories';
import { CHANGE_WINDOW_DAYS, ENOUGH_REACTIONS, type Log, type Timeline } from '../../timeline';
import { type DaySelection, selectDays } from '../selection';
import { lastDays, type Span, spanBefore, within } from '../span';

/** A smaller difference between the two averages is holding steady. */
export const SMALLEST_CHANGE = 0.5;
/** With fewer walks in a window, walks say nothing about it. */
export const FEWEST_WALKS = 3;

/** The longest that a window is with the weeks beside it. */
export const WIDER_DAYS = 2 * CHANGE_WINDOW_DAYS;

export interface Window {
  /** Its days, and which of their logs it holds. */
  scope: DaySelection;
  logs: Log[];
  walks: number;
  /** Its logs with those of some weeks beside it, which help to tell a change from a spell. */
  wider: () => Log[];
}

/** Two windows to compare. */
export interface Windows {
  clock: Clock;
  earlier: Window;
  recent: Window;
}

export const windowOf = (timeline: Timeline, clock: Clock, span: Span, wider = span): Window => ({
  scope: selectDays(span),
  logs: within(timeline.logs, span, clock),
  walks: within(timeline.walks, span, clock).length,
  wider: () => within(timeline.logs, wider, clock),
});

const narrow = (window: Window, scope: Partial<DaySelection>, keeps: (log: Log) => boolean) => ({
  scope: { ...window.scope, ...scope },
  logs: window.logs.filter(keeps),
  walks: window.walks,
  wider: () => window.wider().filter(keeps),
});

/** The window without its practice. */
export const realWindow = (window: Window): Window =>
  narrow(window, { practice: false }, (log) => !log.isPractice);

export const categoryWindow = (window: Window, category: Category): Window =>
  narrow(window, { category }, (log) => log.category === category);

/** The days that `changeWindows` reads. */
export const changeSpan = (clock: Clock): Span => lastDays(clock, CHANGE_WINDOW_DAYS + WIDER_DAYS);

/** The last 28 days and the 28 before them. */
export function changeWindows(timeline: Timeline, clock: Clock): Windows {
  const recent = lastDays(clock, CHANGE_WINDOW_DAYS);
  const wider = lastDays(clock, WIDER_DAYS, CHANGE_WINDOW_DAYS);
  return {
    clock,
    earlier: windowOf(timeline, clock, spanBefore(recent), wider),
    recent: windowOf(timeline, clock, recent),
  };
}

export const allowsVerdict = ({ earlier, recent }: Windows): boolean =>
  earlier.logs.length >= ENOUGH_REACTIONS && recent.logs.length >= ENOUGH_REACTIONS;
