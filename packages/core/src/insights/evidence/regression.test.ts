import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CATEGORIES } from '../../categories';
import { daySums, dot, insideSums } from './day-sums';
import { regression } from './regression';
import { categoryOf } from './score-test';

const TODAY = 20_000;

/** The textbook route: factor the whole covariance, whiten the columns, then orthogonalise them. */
function longhand(logs, { day, spell }) {
  const covariance = (a, b) =>
    Number(a === b) + (a.day === b.day ? day : 0) + spell * Math.exp(-Math.abs(a.day - b.day) / 10);
  const factor = [];
  logs.forEach((log, at) => {
    const row = [];
    factor.forEach((above, other) =>
      row.push((covariance(log, logs[other]) - dot(row, above)) / above[other]),
    );
    factor[at] = [...row, Math.sqrt(covariance(log, log) - dot(row, row))];
  });
  const whiten = (valueOf) =>
    logs.reduce(
      (done, log, at) => [...done, (valueOf(log) - dot(done, factor[at])) / factor[at][at]],
      [],
    );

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
  const sizes = [
    ...factor.map((row, at) => row[at] ** 2),
    ...[...basis, x].map((axis) => dot(axis, axis)),
    variance ** degreesOfFreedom,
  ];
  const fit = -sizes.reduce((sum, size) => sum + Math.log(size), 0) / 2;
  return { gap, degreesOfFreedom, fit, t: gap * Math.sqrt(dot(x, x) / variance) };
}

function estimate(logs, moods) {
  const sums = daySums(logs, TODAY, { groupOf: categoryOf, progress: true });
  const inside = logs.filter((log) => log.inside);
  return regression(sums, moods)(insideSums(sums, inside));
}

test('filtering daily sums gives what the longhand regression gives', () => {
  const log = fc.record({
    day: fc.constantFrom(...[0, 1, 2, 5, 9, 30, 31, 200, 363].map((age) => TODAY - age)),
    category: fc.constantFrom(...CATEGORIES),
    score: fc.integer({ min: 1, max: 10 }),
    inside: fc.boolean(),
  });
  const anyLogs = fc.noBias(fc.array(log, { minLength: 20, maxLength: 60 }));
  const anyMoods = fc.record({ day: fc.constantFrom(0, 0.2, 2), spell: fc.constantFrom(0.1, 1) });
  fc.assert(
    fc.property(anyLogs, anyMoods, (logs, moods) => {
      const { gap, t, degreesOfFreedom, fit } = longhand(logs, moods);
      const found = estimate(logs, moods);
      expect(found).toMatchObject({
        gap: expect.closeTo(gap, 4),
        t: expect.closeTo(t, 4),
        degreesOfFreedom,
      });
      // The fit leaves out a term that no mood affects, so only its differences count.
      const other = { day: 0.5, spell: 0.5 };
      expect(found.fit - estimate(logs, other).fit).toBeCloseTo(fit - longhand(logs, other).fit, 4);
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
  expect(estimate(logs, { day: 0.4, spell: 0.2 })).toBeNull();
});
