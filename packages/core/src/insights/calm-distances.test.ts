import { expect, test } from 'vitest';

import { clock, daily, timeline } from '../testing/example-logs';
import { computeCategoryInsights } from './category-insights';
import { computeInsights } from './insights';

test('the main page names the same calm distance as a category page, and none for a noise', () => {
  const dog = timeline([
    ...daily(0, [2, 2, 3, 3, 8], { distanceBand: '15to30' }),
    ...daily(0, [8, 8, 8, 8, 2], { distanceBand: '15to30', triggerCategory: 'person' }),
    ...daily(0, [1, 1, 1, 1, 1], { distanceBand: 'gt30', triggerCategory: 'noise' }),
  ]);
  const { usuallyCalmFrom } = computeCategoryInsights(dog, clock, 12, 'dog');
  expect(computeInsights(dog, clock, 12).calmDistances).toEqual([
    { ...usuallyCalmFrom, category: 'dog', distance: '15to30', count: 5, calm: 4 },
  ]);
});
