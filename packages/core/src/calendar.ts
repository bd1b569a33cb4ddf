import { DAY, type Day, readStamp, type Stamp } from './stamp';

/** The present as the phone sees it. Core never reads a clock of its own. */
export interface Clock {
  at: number;
  today: Day;
  /** 0 is Sunday, 1 is Monday. */
  firstWeekday: number;
}

const MONDAY = 1;
const WEEKDAY_OF_DAY_ZERO = 4;

export function clockAt(now: Stamp, firstWeekday: number = MONDAY): Clock {
  const { at, day } = readStamp(now);
  return { at, today: day, firstWeekday };
}

/** A record dated after today, because its owner flew west, counts as today. */
export const countedDay = (day: Day, clock: Pick<Clock, 'today'>): Day =>
  day > clock.today ? clock.today : day;

/** The first of "the last N days", which end today. */
export const lastDaysStart = (clock: Clock, days: number): Day => clock.today - days + 1;

export function weekStart(day: Day, firstWeekday: number): Day {
  const daysIntoWeek = (((day + WEEKDAY_OF_DAY_ZERO - firstWeekday) % 7) + 7) % 7;
  return day - daysIntoWeek;
}

/** The first day of a range of N weeks: this calendar week and the N − 1 before it. */
export const rangeStart = (clock: Clock, weeks: number): Day =>
  weekStart(clock.today, clock.firstWeekday) - 7 * (weeks - 1);

/** No time zone starts a day as much as a day before UTC does. */
export const earliestInstantOf = (day: Day): number => (day - 1) * DAY;

/**
 * The last instant that figures and timers read. A record beyond it was logged under a wrong clock:
 * it is kept and exported, and History offers to correct it.
 */
export const horizonOf = (now: number): number => now + DAY;
