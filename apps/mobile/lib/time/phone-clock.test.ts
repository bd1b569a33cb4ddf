import { dateOfDay } from '@rdt/core';

import { calendar } from '@/testing/doubles/expo-localization';

import { phoneClock, phoneStamp, withWallClock } from './phone-clock';

afterEach(() => {
  jest.useRealTimers();
  Object.assign(calendar, { timeZone: 'Europe/Berlin', firstWeekday: 2 });
});

test.each([
  ['America/Los_Angeles', '2026-03-11T03:25:00Z', '2026-03-10T20:25:00-07:00'],
  ['Europe/Berlin', '2026-03-29T22:30:00Z', '2026-03-30T00:30:00+02:00'],
  ['Asia/Kathmandu', '2026-01-01T00:00:59.500Z', '2026-01-01T05:45:59.500+05:45'],
  ['Europe/London', '2026-01-01T00:00:00Z', '2026-01-01T00:00:00+00:00'],
])('stamps in the zone that the phone is in now: %s', (timeZone, instant, stamp) => {
  calendar.timeZone = timeZone;
  expect(phoneStamp(Date.parse(instant))).toBe(stamp);
});

test.each([
  ['Asia/Tokyo', 'h23'],
  ['Asia/Seoul', 'h24'],
  ['Asia/Pyongyang', 'h12'],
])('the offset in %s is right although the system imposes the %s clock', (timeZone, hourCycle) => {
  const { DateTimeFormat } = Intl;
  const imposing = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, hourCycle }));
  calendar.timeZone = timeZone;
  const offsets = Array.from({ length: 24 }, (_, hour) =>
    phoneStamp(Date.UTC(2026, 0, 1, hour)).slice(-6),
  );
  imposing.mockRestore();
  expect([...new Set(offsets)]).toEqual(['+09:00']);
});

test('today and the first weekday are the phone’s, with Monday where that is unknown', () => {
  jest.useFakeTimers({ now: new Date('2026-06-15T22:30:00Z') });
  expect(dateOfDay(phoneClock().today)).toBe('2026-06-16');
  calendar.firstWeekday = 1;
  expect(phoneClock().firstWeekday).toBe(0);
  calendar.firstWeekday = null;
  expect(phoneClock().firstWeekday).toBe(1);
});

test.each([
  ['across a clock change', '2026-03-30T09:00:00+02:00', '2026-03-28T09:00', '+01:00'],
  [
    'to just before the clocks went forward',
    '2026-03-30T09:00:00+02:00',
    '2026-03-29T01:30',
    '+01:00',
  ],
  ['to just after they did', '2026-03-28T09:00:00+01:00', '2026-03-29T03:30', '+02:00'],
  ['of a record from another zone', '2026-06-10T21:30:00-04:00', '2026-06-10T21:00', '-04:00'],
])('a time edited %s gets the right offset', (_, stamp, wallClock, offset) => {
  expect(withWallClock(stamp, wallClock)).toBe(`${wallClock}:00${offset}`);
});
