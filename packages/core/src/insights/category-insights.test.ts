import { expect, test } from 'vitest';

import { clock, daily, daysAgo, reaction, timeline } from '../testing/example-logs';
import { computeCategoryInsights, computeDetailInsights } from './category-insights';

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

test('a log counts under each of its details, and once on the page of each', () => {
  const logs = [
    reaction(3, 9, { triggerDetail: 'Off lead, Large, large' }),
    reaction(2, 7, { triggerDetail: 'Off lead,' }),
    reaction(1, 3, { triggerDetail: 'Large' }),
  ];
  expect(pageOf(logs).details).toMatchObject([
    { detail: 'Off lead', count: 2, average: 8 },
    { detail: 'Large', count: 2, average: 6 },
  ]);
  const page = computeDetailInsights(timeline(logs), clock, 4, 'dog', 'large');
  expect(page).toMatchObject({ detail: 'Large', total: { count: 2 }, rest: { count: 1, sum: 7 } });
  expect(page.trend.map(({ average }) => average)).toEqual([null, null, null, 6]);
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

test("a longer range is offered only if it holds enough of the category's logs", () => {
  const logs = [...daily(0, [5, 5]), ...daily(100, [5, 5, 5], { triggerCategory: 'noise' })];
  const tooFew = { kind: 'tooFewInRange', longerRange: null };
  expect(pageOf(logs).state).toEqual({ ...tooFew, everLogged: true });
  expect(pageOf(logs, 'vehicle').state).toEqual({ ...tooFew, everLogged: false });
  expect(pageOf([...logs, reaction(200, 5)]).state).toMatchObject({ longerRange: 52 });
});
