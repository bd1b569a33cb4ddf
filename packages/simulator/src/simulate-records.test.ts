import { exportFileSchema, instantOf } from '@rdt/core';
import { expect, test } from 'vitest';

import { simulateRecords } from './simulate-records';

const now = '2026-11-29T00:00:00+01:00';

test.each([
  { reactions: 0, walks: 0, days: 1 },
  { reactions: 3, walks: 1, days: 10 },
  { reactions: 500, walks: 95, days: 10 },
  { reactions: 2000, walks: 730, days: 365 },
])('gives exactly $reactions reactions and $walks walks over $days days', (size) => {
  const file = simulateRecords({ ...size, now, routePoints: 3 });
  expect(exportFileSchema.parse(file)).toEqual(file);
  expect(new Set(file.reactions.map(({ id }) => id)).size).toBe(size.reactions);
  expect(new Set(file.walks.map(({ id }) => id)).size).toBe(size.walks);
  const ages = file.reactions.map(
    ({ occurredAt }) => (instantOf(now) - instantOf(occurredAt)) / 864e5,
  );
  expect(ages.filter((age) => age <= 0 || age > size.days)).toEqual([]);
});

test('the seed decides the records', () => {
  const withSeed = (seed) => simulateRecords({ reactions: 20, walks: 5, days: 5, now, seed });
  expect(withSeed(1)).toEqual(withSeed(1));
  expect(withSeed(1)).not.toEqual(withSeed(2));
});

test('can give each reaction a detail of its own', () => {
  const file = simulateRecords({ reactions: 50, walks: 0, days: 5, now, distinctDetails: 50 });
  expect(new Set(file.reactions.map(({ triggerDetail }) => triggerDetail)).size).toBe(50);
});
