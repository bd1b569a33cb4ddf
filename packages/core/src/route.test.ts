import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { extendRoute, locatesPress, metresBetween, onPhoneClock } from './route';

const METRE = 1 / 111_195;
const fix = (seconds, metres = 0, accuracy = 5) => ({
  at: seconds * 1000,
  lat: 51.5 + metres * METRE,
  lng: -0.12,
  accuracy,
});
const samplesToAdd = (fixes, stored = []) => extendRoute(stored, fixes, 0).added;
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
  expect(seconds(samplesToAdd(fixes))).toEqual([0, 10, 13, 23]);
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
  expect(seconds(samplesToAdd([...junk, fix(20, 0, 100)]))).toEqual([20]);
});

test('a stream gives the same route however it is batched, and a repeat adds nothing', () => {
  const stream = fc
    .uniqueArray(fc.tuple(fc.nat(120), fc.nat(50)), {
      selector: ([second]) => second,
      maxLength: 40,
    })
    .map((all) => all.map(([second, metres]) => fix(second, metres)).sort((a, b) => a.at - b.at));
  fc.assert(
    fc.property(stream, fc.nat(40), (fixes, cut) => {
      const store = (points) => points.map((point) => ({ ...point }));
      const first = store(samplesToAdd(fixes.slice(0, cut)));
      const route = [...first, ...store(samplesToAdd(fixes.slice(cut).reverse(), first))];
      expect(route).toEqual(samplesToAdd(fixes));
      expect(samplesToAdd(fixes, route)).toEqual([]);
    }),
    { seed: 3 },
  );
});

describe('wild fixes', () => {
  /** The route when the fixes come one by one, in metres north. It is the same from one batch. */
  function routeOf(fixes) {
    let [route, doubted] = [[], []];
    for (const next of fixes) {
      const change = extendRoute(route, [...doubted, next], 0);
      route = [...route.filter((point) => !change.removed.includes(point)), ...change.added];
      doubted = change.doubted;
    }
    expect(samplesToAdd(fixes)).toEqual(route);
    return route.map(({ lat }) => Math.round((lat - 51.5) / METRE));
  }
  const every = (step, metres) => metres.map((north, index) => fix(index * step, north));

  test('one that claims good accuracy is neither a point nor the latest fix', () => {
    const fixes = [48.1001, 48.1003, 48.12, 48.1005].map((lat, index) => ({
      ...fix(index * 2, 0, 20),
      lat,
    }));
    expect(samplesToAdd(fixes).map(({ lat }) => lat)).toEqual([48.1001, 48.1003, 48.1005]);
    expect(extendRoute([], fixes.slice(0, 3), 0).latest.lat).toBe(48.1003);
  });

  test.each([
    ['two in a row', 10, [0, 10, 2000, 2010, 40], [0, 10, 40]],
    ['several that disagree', 10, [0, 10, 2000, -2000, 4000, 50], [0, 10, 50]],
    ['a short stay', 2, [0, 20, 40, 2000, 2000, 2000, 60, 80, 100], [0, 20, 40, 60, 80, 100]],
    ['a bad first fix', 10, [2000, 0, 10, 20, 30], [0, 10, 20, 30]],
    ['a real move', 10, [0, 10, 20, 2000, 2010, 2020], [0, 10, 20, 2000, 2010, 2020]],
    ['a run', 10, [0, 70, 140], [0, 70, 140]],
    ['a gap in the signal', 600, [0, 900], [0, 900]],
  ])('%s', (_, step, metres, expected) => {
    expect(routeOf(every(step, metres))).toEqual(expected);
  });

  test('a drive does not freeze the route', () => {
    const metres = Array.from({ length: 60 }, (_, index) => index * 60);
    expect(routeOf(every(2, metres)).at(-1)).toBeGreaterThan(3300);
  });

  test('one that is delivered again does not return, and is no quorum with itself', () => {
    const fixes = every(10, [2000, 0, 10, 20]);
    const route = samplesToAdd(fixes).map((point) => ({ ...point }));
    expect(samplesToAdd([...fixes, fix(40, 900), fix(40, 900), fix(40, 900)], route)).toEqual([]);
  });
});

test('fixes from a clock that is ahead of the phone’s are moved to the present', () => {
  expect(seconds(onPhoneClock([fix(3590), fix(3600)], 0))).toEqual([-10, 0]);
  expect(seconds(onPhoneClock([fix(-10), fix(5)], 0))).toEqual([-10, 5]);
});

test('a press takes a fix from 30 s before to 30 s after', () => {
  expect([-31, -30, 30, 31].map((second) => locatesPress(fix(second), 0))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});
