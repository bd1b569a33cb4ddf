import fc from 'fast-check';
import { expect, test } from 'vitest';

import { locatesPress, metresBetween, samplesToAdd } from './route';

const METRE = 1 / 111_195;
const fix = (seconds, metres = 0, accuracy = 5) => ({
  at: seconds * 1000,
  lat: 51.5 + metres * METRE,
  lng: -0.12,
  accuracy,
});
const seconds = (points) => points.map(({ at }) => at / 1000);

test('a degree of latitude is about 111 km', () => {
  expect(metresBetween({ lat: 0, lng: 0 }, { lat: 1, lng: 0 })).toBeCloseTo(111_195, 0);
});

test('samples every 10 s or 15 m, whichever comes first', () => {
  const fixes = [
    fix(0),
    fix(9, 14),
    fix(10, 14),
    fix(12, 28),
    fix(13, 30),
    fix(22, 30),
    fix(23, 30),
  ];
  expect(seconds(samplesToAdd(fixes, [], 0))).toEqual([0, 10, 13, 23]);
});

test('leaves out fixes that are old, vague, impossible or past the longest walk', () => {
  const junk = [
    fix(-600),
    fix(1, 0, 101),
    fix(2, 0, -1),
    fix(3, 0, null),
    { ...fix(4), lat: 0, lng: 0 },
    { ...fix(5), lat: NaN },
    fix(6 * 3600 + 1),
  ];
  expect(seconds(samplesToAdd([...junk, fix(20, 0, 100)], [], 0))).toEqual([20]);
});

test('a stream gives the same route however it is batched, and a repeat adds nothing', () => {
  const stream = fc
    .uniqueArray(fc.tuple(fc.nat(120), fc.nat(60)), {
      selector: ([second]) => second,
      maxLength: 40,
    })
    .map((all) => all.map(([second, metres]) => fix(second, metres)).sort((a, b) => a.at - b.at));
  fc.assert(
    fc.property(stream, fc.nat(40), (fixes, cut) => {
      const store = (points) => points.map((point) => ({ ...point }));
      const first = store(samplesToAdd(fixes.slice(0, cut), [], 0));
      const route = [...first, ...store(samplesToAdd(fixes.slice(cut).reverse(), first, 0))];
      expect(route).toEqual(samplesToAdd(fixes, [], 0));
      expect(samplesToAdd(fixes, route, 0)).toEqual([]);
    }),
    { seed: 3 },
  );
});

test('a press takes a fix from 30 s before to 30 s after', () => {
  expect([-31, -30, 30, 31].map((second) => locatesPress(fix(second), 0))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});
