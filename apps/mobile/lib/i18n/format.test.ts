import { dayOfDate, DISTANCES } from '@rdt/core';

import { t } from '.';
import { showDistancesIn } from './distance-unit';
import {
  formatAverage,
  formatBehaviour,
  formatDay,
  formatDayAndTime,
  formatDistanceBand,
  formatDistanceLimit,
  formatElapsed,
  formatRate,
  formatRecovery,
} from './format';

const today = dayOfDate('2026-03-30');

test.each([
  ['2027-03-30', 'Tue 30 Mar 2027'],
  ['2026-03-31', 'Today'],
  ['2026-03-30', 'Today'],
  ['2026-03-29', 'Yesterday'],
  ['2026-03-10', 'Tue 10 Mar'],
  ['2025-12-31', 'Wed 31 Dec 2025'],
])('on 30 March, %s reads %s', (date, text) => {
  expect(formatDay(dayOfDate(date), today)).toBe(text);
});

test('a time reads as the clock showed it where it was logged', () => {
  expect(formatDayAndTime('2026-03-10T20:25:00-07:00', today)).toBe('Tue 10 Mar, 20:25');
});

test.each([
  ['en-US', ['Mar 10', 'March 10', 'Mar 10, 2026', 'Tue, Mar 10']],
  ['en-CA', ['Mar 10', 'March 10', 'Mar 10, 2026', 'Tue, Mar 10']],
  ['en-AU', ['10 Mar', '10 March', '10 Mar 2026', 'Tue 10 Mar']],
  ['de-DE', ['10 Mar', '10 March', '10 Mar 2026', 'Tue 10 Mar']],
])('dates follow the order of a phone set to %s', (languageTag, texts) => {
  jest.isolateModules(() => {
    jest
      .spyOn(jest.requireMock('expo-localization'), 'getLocales')
      .mockReturnValue([{ languageTag }]);
    const there = jest.requireActual('./format');
    const day = dayOfDate('2026-03-10');
    const dates = ['d MMM', 'd MMMM', undefined].map((pattern) => there.formatDate(day, pattern));
    expect([...dates, there.formatDay(day, today)]).toEqual(texts);
  });
});

test('the same bands read in feet', () => {
  showDistancesIn('feet');
  expect(DISTANCES.map(formatDistanceBand)).toEqual([
    '<15 ft',
    '15–50 ft',
    '50–100 ft',
    '>100 ft',
    'Unknown',
  ]);
  expect(formatDistanceLimit('5to15')).toBe('50 ft');
  showDistancesIn('metres');
  expect(formatDistanceLimit('5to15')).toBe('15 m');
  expect(formatDistanceBand('5to15')).toBe('5–15 m');
});

test('figures are rounded for display only, halves up', () => {
  expect([87 / 20, 7, null].map(formatAverage)).toEqual(['4.4', '7.0', '–']);
  expect([1, 0.15].map(formatRate)).toEqual(['1.0', '0.15']);
  expect([0, 7.5, 240].map(formatRecovery)).toEqual(['0 min', '7.5 min', '4 hours or more']);
  expect([-5, 247_000, 3_847_000].map(formatElapsed)).toEqual(['0:00', '4:07', '1:04:07']);
});

test('the owner’s words are never read as keys or templates', () => {
  expect(['bark', 'common.save'].map(formatBehaviour)).toEqual(['Bark', 'common.save']);
  expect(t('walks.banner', { name: '$t(common.save) {{name}} $& <b>' })).toBe(
    '$t(common.save) {{name}} $& <b> is on a walk',
  );
  expect(t('reactions.saved', { trigger: '{{score}}', score: 4 })).toBe(
    'Saved: {{score}}, score 4',
  );
});
