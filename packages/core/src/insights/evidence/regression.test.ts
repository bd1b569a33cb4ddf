import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CATEGORIES } from '../../categories';
import { daySums, insideSums } from './day-sums';
import { regression } from './regression';

const TODAY = 20_000;
const dot = (a, b) => a.reduce((sum, value, index) => sum + value * b[index], 0);

/** The textbook route: decorrelate each day's rows, then orthogonalise whole columns. */
function longhand(logs, dayShare) {
  const whiten = (valueOf) =>
    logs.map((log) => {
      const day = logs.filter((other) => other.day === log.day).map(valueOf);
      const shrink = 1 - 1 / Math.sqrt(1 + (day.length * dayShare) / (1 - dayShare));
      return valueOf(log) - (shrink * day.reduce((a, b) => a + b)) / day.length;
    });
  const basis = [];
  const residual = (column) =>
    basis.reduce((left, axis) => {
      const along = dot(left, axis) / dot(axis, axis);
      return left.map((value, index) => value - along * axis[index]);
    }, column);
  const terms = CATEGORIES.map((name) => (log) => Number(log.category === name));
  for (const term of [...terms, (log) => log.day - TODAY]) {
    const axis = residual(whiten(term));
    if (dot(axis, axis) > 1e-9) basis.push(axis);
  }
  const x = residual(whiten((log) => Number(log.inside)));
  const y = residual(whiten((log) => log.score));
  const gap = dot(x, y) / dot(x, x);
  const degreesOfFreedom = logs.length - basis.length - 1;
  const variance = (dot(y, y) - gap * dot(x, y)) / degreesOfFreedom;
  return { gap, degreesOfFreedom, t: gap * Math.sqrt(dot(x, x) / variance) };
}

function estimate(logs, dayShare) {
  const sums = daySums(logs, TODAY, true);
  return regression(
    sums,
    logs.length,
    dayShare,
  )(
    insideSums(
      sums,
      logs.filter((log) => log.inside),
    ),
  );
}

test('working from sums gives what the longhand regression gives', () => {
  const log = fc.record({
    day: fc.constantFrom(...[0, 1, 2, 5, 9, 30, 31, 200, 363].map((age) => TODAY - age)),
    category: fc.constantFrom(...CATEGORIES),
    score: fc.integer({ min: 1, max: 10 }),
    inside: fc.boolean(),
  });
  const anyLogs = fc.noBias(fc.array(log, { minLength: 20, maxLength: 60 }));
  fc.assert(
    fc.property(anyLogs, fc.constantFrom(0, 0.2, 0.8), (logs, dayShare) => {
      const { gap, t, degreesOfFreedom } = longhand(logs, dayShare);
      expect(estimate(logs, dayShare)).toMatchObject({
        gap: expect.closeTo(gap, 8),
        t: expect.closeTo(t, 8),
        degreesOfFreedom,
      });
    }),
    { seed: 1 },
  );
});

test('gives no estimate for a situation that coincides with a category', () => {
  const logs = Array.from({ length: 20 }, (_, index) => ({
    day: TODAY - (index >> 1),
    category: index % 2 ? 'dog' : 'noise',
    score: 1 + (index % 7),
    inside: index % 2 === 0,
  }));
  expect(estimate(logs, 0.4)).toBeNull();
});
