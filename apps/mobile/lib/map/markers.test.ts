import fc from 'fast-check';

import { aReaction } from '@/testing/records';

import { projection, toWorld, worldWidth } from './camera';
import { markersIn, mixOf, pinsOf, ringOf } from './markers';

const HOME = { lat: 51.5, lng: -0.12 };
const around = (zoom, reach) => ({
  ...toWorld(HOME, worldWidth(zoom)),
  zoom,
  reach: { x: reach, y: reach },
});
const pinsAt = (steps) =>
  pinsOf(steps.map(([y, x]) => aReaction({ lat: HOME.lat + y / 1e5, lng: HOME.lng + x / 1e5 })));

test('a reaction needs both coordinates for a pin, and zero is one', () => {
  const reactions = [aReaction(), aReaction({ lat: 1 }), aReaction({ lat: 0, lng: 9 })];
  expect(pinsOf(reactions)).toEqual([expect.objectContaining({ id: reactions[2].id })]);
});

test('every pin is in one marker, and markers keep a thumb apart', () => {
  const step = fc.integer({ min: -300, max: 300 });
  const steps = fc.array(fc.tuple(step, step), { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(steps, fc.integer({ min: 40, max: 72 }), (all, quarters) => {
      const pins = pinsAt(all);
      const zoom = quarters / 4;
      const markers = markersIn(pins, around(zoom, 10_000));
      const gathered = markers.flatMap((marker) => marker.pins.map(({ id }) => id));
      expect(gathered.sort()).toEqual(pins.map(({ id }) => id));

      const points = markers.map(projection({ ...HOME, zoom }, { width: 0, height: 0 }));
      const gaps = points.flatMap((a, index) =>
        points.slice(0, index).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
      );
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(44);
    }),
    { seed: 7 },
  );
});

test('pins far from the view get no marker', () => {
  const pins = pinsAt([
    [0, 0],
    [5000, 0],
    [0, 5000],
  ]);
  expect(markersIn(pins, around(17, 500)).map((marker) => marker.pins)).toEqual([[pins[0]]]);
});

test('a cluster keeps its mix, in which one hard reaction always shows', () => {
  const among = (calm) => mixOf([{ score: 10 }, ...Array(calm).fill({ score: 1 })]);
  expect(among(3)).toEqual([
    { band: 'high', count: 1 },
    { band: 'calm', count: 3 },
  ]);
  const [high, calm] = ringOf(among(5000));
  expect(high.share).toBeGreaterThan(0.05);
  expect([high.start, calm.start, calm.start + calm.share]).toEqual([
    0,
    expect.closeTo(high.share),
    expect.closeTo(1),
  ]);
});
