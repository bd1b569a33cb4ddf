import { type Clock, clockAt, MINUTE, readStamp, type Stamp, stampAt } from '@rdt/core';
import { getCalendars } from 'expo-localization';

const wallClockFormats = new Map<string | undefined, Intl.DateTimeFormat>();

/** Hermes keeps the time zone that it started in, so `Date` is wrong after a flight. */
function wallClockFormat(): Intl.DateTimeFormat {
  const timeZone = getCalendars()[0].timeZone ?? undefined;
  const format =
    wallClockFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  wallClockFormats.set(timeZone, format);
  return format;
}

/** Minutes east of UTC in the phone's zone at that instant. */
function phoneOffsetAt(at: number): number {
  const figures = wallClockFormat().format(at).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = figures.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE - Math.floor(at / MINUTE);
}

export const phoneStamp = (at: number = Date.now()): Stamp => stampAt(at, phoneOffsetAt(at));

export function phoneClock(): Clock {
  // expo-localization counts from Sunday = 1.
  const weekday = getCalendars()[0].firstWeekday;
  return clockAt(phoneStamp(), weekday ? weekday - 1 : undefined);
}

/**
 * `stamp` with its wall clock set to `YYYY-MM-DDTHH:mm`. One that was logged in the phone's zone
 * follows that zone across a clock change; one from elsewhere keeps its own offset.
 */
export function withWallClock(stamp: Stamp, wallClock: string): Stamp {
  const { at, offset } = readStamp(stamp);
  const asUtc = Date.parse(`${wallClock}:00Z`);
  const newOffset =
    offset === phoneOffsetAt(at)
      ? phoneOffsetAt(asUtc - phoneOffsetAt(asUtc - offset * MINUTE) * MINUTE)
      : offset;
  return stampAt(asUtc - newOffset * MINUTE, newOffset);
}
