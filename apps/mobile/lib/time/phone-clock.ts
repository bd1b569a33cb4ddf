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
  const text = wallClockFormat().format(at);
  const figures = (text.match(/\d+/g) ?? []).map(Number);
  const [month = 1, day = 1, year = 1970, shown = 0, minute = 0] = figures;
  // iOS may put the owner's choice of 12 or 24 hours in place of the locale's.
  const hour = /[ap]m/i.test(text) ? (shown % 12) + (/pm/i.test(text) ? 12 : 0) : shown % 24;
  return Date.UTC(year, month - 1, day, hour, minute) / MINUTE - Math.floor(at / MINUTE);
}

export const phoneStamp = (at: number = Date.now()): Stamp => stampAt(at, phoneOffsetAt(at));

/** The phone's date, as `YYYY-MM-DD`. */
export const phoneDate = (at?: number): string => phoneStamp(at).slice(0, 10);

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
    // A year passes through 0002 and 0020 while it is being typed.
    asUtc >= 0 && offset === phoneOffsetAt(at)
      ? phoneOffsetAt(asUtc - phoneOffsetAt(asUtc - offset * MINUTE) * MINUTE)
      : offset;
  return stampAt(asUtc - newOffset * MINUTE, newOffset);
}
