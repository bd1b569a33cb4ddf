import fc from 'fast-check';
import { expect, test } from 'vitest';

import { clockAt, countedDay, lastDaysStart, rangeStart, weekStart } from './calendar';
import { dateOfDay, DAY } from './stamp';

test('yesterday is one calendar day back, also the night after the clocks changed', () => {
  expect(dateOfDay(clockAt('2026-03-30T00:30:00+02:00').today - 1)).toBe('2026-03-29');
});

test('the last 7 days include today, and move at midnight', () => {
  expect(dateOfDay(lastDaysStart(clockAt('2026-11-28T23:58:00+01:00'), 7))).toBe('2026-11-22');
  expect(dateOfDay(lastDaysStart(clockAt('2026-11-29T00:02:00+01:00'), 7))).toBe('2026-11-23');
});

test('a day after today counts as today', () => {
  expect([99, 100, 101].map((day) => countedDay(day, { today: 100 }))).toEqual([99, 100, 100]);
});

test('a range starts on the first weekday, which is Monday unless the phone says otherwise', () => {
  const sunday = '2026-11-29T20:00:00+01:00';
  expect(dateOfDay(rangeStart(clockAt(sunday), 4))).toBe('2026-11-02');
  expect(dateOfDay(rangeStart(clockAt(sunday, 0), 4))).toBe('2026-11-08');
});

test('every day lies in the week that starts on the latest first weekday', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1000, max: 40_000 }), fc.nat(6), (day, firstWeekday) => {
      const start = weekStart(day, firstWeekday);
      expect(new Date(start * DAY).getUTCDay()).toBe(firstWeekday);
      expect(day - start).toBeGreaterThanOrEqual(0);
      expect(day - start).toBeLessThan(7);
    }),
    { seed: 1 },
  );
});
