import { expect, test } from 'vitest';

import { clock, cycle, daily, timeline } from '../testing/example-logs';
import { computeCategoryInsights } from './category-insights';
import { computeInsights } from './insights';

const CALM = [2, 2, 3, 3, 8];
const NOT_CALM = [2, 2, 3, 4, 8];

function outlookOf(bands, fields = {}) {
  const logs = Object.entries(bands).flatMap(([distanceBand, scores]) =>
    daily(0, scores, { distanceBand, ...fields }),
  );
  return computeCategoryInsights(timeline(logs), clock, 12, 'dog').distanceOutlook;
}

test.each([
  ['the nearest band that is 80% calm', { lt5: NOT_CALM, '5to15': CALM, gt30: CALM }, '5to15'],
  ['no band with under five logs', { lt5: [1, 1, 1, 1], '15to30': CALM }, '15to30'],
  ['no band inside one that falls short', { lt5: CALM, '5to15': NOT_CALM, gt30: CALM }, 'gt30'],
  ['a band inside a thinly logged hard one', { '5to15': CALM, gt30: [9, 9, 9, 9] }, '5to15'],
])('"usually calm from" names %s', (_, bands, distance) => {
  expect(outlookOf(bands)).toMatchObject({ kind: 'calm', band: { distance } });
});

test.each([
  [{ gt30: [...cycle(7, [2]), 6, 6], lt5: [1] }, 'gt30', { kind: 'notCalmEnough', needed: 1 }],
  [{ gt30: [2, 2, 2], lt5: cycle(10, [2, 8]) }, 'gt30', { kind: 'fewLogs', needed: 2 }],
  [{ gt30: [2, 2, 8] }, 'gt30', { kind: 'fewLogs', needed: 2 }],
  [{ lt5: CALM, gt30: NOT_CALM }, 'lt5', { kind: 'fartherFallsShort', farther: { calm: 3 } }],
  [{ lt5: [9, 9], '5to15': [5] }, '5to15', { kind: 'noneCalm' }],
])('with no calm distance in %j, the best band so far is %s, and %j', (bands, distance, rest) => {
  expect(outlookOf(bands)).toMatchObject({ band: { distance }, ...rest });
});

test('calm taps count, while unknown distances and practice do not', () => {
  expect(outlookOf({ gt30: cycle(5, [1]) }, { scoreSource: 'calmTap' }).kind).toBe('calm');
  expect(outlookOf({ unknown: CALM }).kind).toBe('noDistances');
  expect(outlookOf({ lt5: CALM }, { isPractice: true }).kind).toBe('noDistances');
});

test('the main page names the same calm distance as a category page, and none for a noise', () => {
  const dog = timeline([
    ...daily(0, CALM, { distanceBand: '15to30' }),
    ...daily(0, [8, 8, 8, 8, 2], { distanceBand: '15to30', triggerCategory: 'person' }),
    ...daily(0, [1, 1, 1, 1, 1], { distanceBand: 'gt30', triggerCategory: 'noise' }),
  ]);
  const { band } = computeCategoryInsights(dog, clock, 12, 'dog').distanceOutlook;
  expect(computeInsights(dog, clock, 12).calmDistances).toEqual([
    { ...band, category: 'dog', distance: '15to30', count: 5, calm: 4 },
  ]);
});
