import fc from 'fast-check';
import { expect, test } from 'vitest';

import { dateOfDay, dayOfDate, readStamp, stampAt } from './stamp';

test.each([
  ['2026-03-10T20:25:00-07:00', '2026-03-10', 20, -420],
  ['2026-06-10T21:30:00-04:00', '2026-06-10', 21, -240],
  ['2026-01-01T00:10:00+05:45', '2026-01-01', 0, 345],
  ['2026-12-31T23:59:59.999Z', '2026-12-31', 23, 0],
  ['1969-12-31T23:00:00-00:30', '1969-12-31', 23, -30],
])('%s keeps the date and hour of its wall clock', (stamp, date, hour, offset) => {
  expect(readStamp(stamp)).toEqual({ at: Date.parse(stamp), day: dayOfDate(date), hour, offset });
});

test('writes whole seconds without a fraction, and UTC as an offset', () => {
  expect(stampAt(Date.parse('2026-11-28T07:12:00Z'), 60)).toBe('2026-11-28T08:12:00+01:00');
  expect(stampAt(1500, 0)).toBe('1970-01-01T00:00:01.500+00:00');
});

test('any instant and offset read back unchanged, with the date and hour that are written', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 4e12 }),
      fc.integer({ min: -720, max: 840 }),
      (at, offset) => {
        const stamp = stampAt(at, offset);
        const moment = readStamp(stamp);
        expect(moment).toMatchObject({ at, offset, hour: Number(stamp.slice(11, 13)) });
        expect(dateOfDay(moment.day)).toBe(stamp.slice(0, 10));
      },
    ),
    { seed: 1 },
  );
});
