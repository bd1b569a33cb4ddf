export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** An ISO 8601 time with the UTC offset where it was logged, such as `2026-11-28T08:12:00+01:00`. */
export type Stamp = string;

/** A calendar date as whole days since 1970-01-01. It belongs to no time zone. */
export type Day = number;

export interface Moment {
  /** The instant, in milliseconds since the epoch. */
  at: number;
  /** Minutes east of UTC. */
  offset: number;
  /** The date and hour that the wall clock showed. */
  day: Day;
  hour: number;
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

export function stampAt(at: number, offset: number): Stamp {
  const wallClock = new Date(at + offset * MINUTE).toISOString().replace(/(\.000)?Z$/, '');
  const size = Math.abs(offset);
  const sign = offset < 0 ? '-' : '+';
  return `${wallClock}${sign}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

function offsetOf(stamp: Stamp): number {
  if (stamp.endsWith('Z')) return 0;
  const size = Number(stamp.slice(-5, -3)) * 60 + Number(stamp.slice(-2));
  return stamp[stamp.length - 6] === '-' ? 0 - size : size;
}

export const instantOf = (stamp: Stamp): number => Date.parse(stamp);

export function readStamp(stamp: Stamp): Moment {
  const at = instantOf(stamp);
  const offset = offsetOf(stamp);
  const wallClock = at + offset * MINUTE;
  const day = Math.floor(wallClock / DAY);
  return { at, offset, day, hour: Math.floor((wallClock - day * DAY) / HOUR) };
}

/** The day of a `YYYY-MM-DD` date. */
export const dayOfDate = (date: string): Day => Date.parse(date) / DAY;

export const dateOfDay = (day: Day): string => new Date(day * DAY).toISOString().slice(0, 10);
