import { expect, test } from 'vitest';

import { computeInsights } from '../insights';
import { clock, cycle, reaction, timeline } from '../testing/example-logs';

const summaryOf = (reactions) => computeInsights(timeline(reactions), clock, 12).recovery;
const recoveries = (from, minutes) =>
  minutes.map((recoveryMinutes, index) => reaction(from + index, 5, { recoveryMinutes }));

test('0 minutes is data, and an empty recovery is not', () => {
  expect(summaryOf(recoveries(0, [0, 0, 10, 20, null])).usual).toMatchObject({
    median: 5,
    count: 4,
  });
  expect(summaryOf(recoveries(0, [null]))).toEqual({ usual: null, byCategory: [], byBand: [] });
});

test('the median is over the latest 30 times, however old', () => {
  const minutes = [...cycle(15, [10]), ...cycle(40, [20])];
  expect(summaryOf(recoveries(500, minutes)).usual).toMatchObject({ median: 15, count: 30 });
});

test('the usual range is the middle half, from four times on', () => {
  const rangeOf = (minutes) => summaryOf(recoveries(0, minutes)).usual.usualRange;
  expect(rangeOf([240, 1, 5, 8, 10, 12, 20, 90])).toEqual({ low: 8, high: 20 });
  expect(rangeOf([1, 5, 8])).toBeNull();
});

test('splits the range by category, slowest first, and by score band', () => {
  const { byCategory, byBand } = summaryOf([
    reaction(1, 3, { recoveryMinutes: 2 }),
    reaction(2, 7, { recoveryMinutes: 10 }),
    reaction(3, 9, { recoveryMinutes: 80, triggerCategory: 'noise' }),
  ]);
  expect(byCategory).toMatchObject([
    { category: 'noise', median: 80 },
    { category: 'dog', median: 6 },
  ]);
  expect(byBand).toMatchObject([
    { band: 'calm', median: 2 },
    { band: 'high', median: 45 },
  ]);
});
