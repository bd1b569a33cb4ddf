import { expect, test } from 'vitest';

import { clock, cycle, daily, daysAgo, reaction, timeline } from '../testing/example-logs';
import { computeCategoryInsights } from './category-insights';

const pageOf = (reactions, category = 'dog') =>
  computeCategoryInsights(timeline(reactions), clock, 12, category);

test('ranks details under their commonest spelling, and a single reaction last', () => {
  const logs = [
    [' off  LEAD', 8],
    ['Off lead', 7],
    ['Off lead', 6],
    ['Large', 3],
    ['Large', 4],
    ['Puppy', 10],
    [null, 5],
  ].map(([triggerDetail, score], index) => reaction(10 - index, score, { triggerDetail }));
  expect(pageOf(logs).details).toMatchObject([
    { detail: 'Off lead', count: 3, average: 7, tooFewToRank: false },
    { detail: 'Large', count: 2, average: 3.5, tooFewToRank: false },
    { detail: 'Puppy', count: 1, tooFewToRank: true },
  ]);
});

const CALM = [2, 2, 3, 3, 8];
const NOT_CALM = [2, 2, 3, 4, 8];

test.each([
  ['the nearest band that is 80% calm', { lt5: NOT_CALM, '5to15': CALM, gt30: CALM }, '5to15'],
  ['no band with under five logs', { lt5: [1, 1, 1, 1], '15to30': CALM }, '15to30'],
  ['no band inside one that falls short', { lt5: CALM, '5to15': NOT_CALM, gt30: CALM }, 'gt30'],
  ['nothing if the farthest falls short', { lt5: CALM, gt30: NOT_CALM }, undefined],
  ['a band inside a thinly logged hard one', { '5to15': CALM, gt30: [9, 9, 9, 9] }, '5to15'],
  ['nothing from unknown distances', { unknown: CALM }, undefined],
])('"usually calm from" names %s', (_, bands, distance) => {
  const logs = Object.entries(bands).flatMap(([distanceBand, scores]) =>
    daily(0, scores, { distanceBand }),
  );
  expect(pageOf(logs).usuallyCalmFrom?.distance).toBe(distance);
});

test('calm taps count towards "usually calm from"', () => {
  const taps = daily(0, cycle(5, [1]), { scoreSource: 'calmTap', distanceBand: 'gt30' });
  expect(pageOf(taps).usuallyCalmFrom).toMatchObject({ distance: 'gt30', calmShare: 1 });
});

test('says what came within the hour before, calm taps aside', () => {
  const startle = (day, hour, score) =>
    reaction(daysAgo(day, hour), score, { triggerCategory: 'unpredictable' });
  const logs = [
    [reaction(daysAgo(1, 9), 5, { triggerCategory: 'noise' }), startle(1, 10, 8)],
    [reaction(daysAgo(2, 9), 1, { scoreSource: 'calmTap' }), startle(2, 9.5, 3)],
    [reaction(daysAgo(3, 9), 5), startle(3, 10.25, 5)],
    // The day before the range.
    [reaction(daysAgo(84, 23.75), 7, { scoreSource: 'preset' }), startle(83, 0.25, 6)],
  ];
  expect(pageOf(logs.flat(), 'unpredictable').whatCameBefore).toMatchObject({
    followed: { count: 2, average: 7 },
    alone: { count: 2, average: 4 },
    after: [
      { category: 'dog', average: 6 },
      { category: 'noise', average: 8 },
    ],
  });
});

test('a longer range is offered only if the history began before this one', () => {
  const lately = [...daily(0, [5, 5]), reaction(3, 5, { triggerCategory: 'noise' })];
  expect(pageOf(lately).state).toEqual({ kind: 'tooFewInRange', longerRange: null });
  expect(pageOf([...lately, reaction(200, 5)]).state).toMatchObject({ longerRange: 52 });
});
