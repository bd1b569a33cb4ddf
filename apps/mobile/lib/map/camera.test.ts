import { metresBetween } from '@rdt/core';
import fc from 'fast-check';

import { cameraFitting, dragged, MAX_ZOOM, projection, scaleBar, STREET_ZOOM } from './camera';

const VIEW = { width: 360, height: 480 };
const HOME = { lat: 51.5, lng: -0.12 };
const degrees = (most) => fc.integer({ min: -most * 1e5, max: most * 1e5 }).map((it) => it / 1e5);
const positions = fc.record({ lat: degrees(85), lng: degrees(180) });

test('nothing fits the whole world, and one place its streets', () => {
  expect(cameraFitting([], VIEW).zoom).toBe(0);
  expect(cameraFitting([HOME, HOME], VIEW)).toEqual({
    lat: expect.closeTo(HOME.lat, 6),
    lng: expect.closeTo(HOME.lng, 6),
    zoom: STREET_ZOOM,
  });
});

test('every fitted position is in view', () => {
  fc.assert(
    fc.property(fc.array(positions, { minLength: 1 }), (all) => {
      for (const { x, y } of all.map(projection(cameraFitting(all, VIEW), VIEW))) {
        expect(Math.abs(x - VIEW.width / 2)).toBeLessThan(VIEW.width / 2 + 0.01);
        expect(Math.abs(y - VIEW.height / 2)).toBeLessThan(VIEW.height / 2 + 0.01);
      }
    }),
    { seed: 7 },
  );
});

test('places on either side of the date line are neighbours', () => {
  const island = [179.99, -179.99].map((lng) => ({ lat: -16.8, lng }));
  const camera = cameraFitting(island, VIEW);
  expect(camera.zoom).toBeGreaterThan(14);
  expect(island.map(projection(camera, VIEW)).map(({ x }) => x)).toEqual([
    expect.closeTo(0),
    expect.closeTo(VIEW.width),
  ]);
});

test('a pole, which the projection cannot reach, is drawn at its edge', () => {
  const pole = { lat: 90, lng: 0 };
  expect(projection(cameraFitting([pole], VIEW), VIEW)(pole).y).toBeCloseTo(VIEW.height / 2);
});

test('the ground stays under the finger', () => {
  const camera = dragged({ ...HOME, zoom: 15.3 }, { x: 40, y: -25 });
  expect(projection(camera, VIEW)(HOME)).toEqual({
    x: expect.closeTo(220),
    y: expect.closeTo(215),
  });
});

test('the scale bar is a round distance in the chosen units, as long as that is on the map', () => {
  const metresIn = {
    metres: { metres: 1, kilometres: 1000 },
    feet: { feet: 0.3048, miles: 1609.344 },
  };
  const zooms = fc.integer({ min: 8, max: MAX_ZOOM });
  fc.assert(
    fc.property(positions, zooms, fc.constantFrom('metres', 'feet'), (position, zoom, chosen) => {
      const camera = { ...position, zoom };
      const { distance, unit, length } = scaleBar(camera, 96, chosen);
      expect(String(distance)).toMatch(/^[125]0{0,3}$/);
      expect(length).toBeLessThanOrEqual(96);
      const metres = metresBetween(camera, dragged(camera, { x: length, y: 0 }));
      expect(metres / metresIn[chosen][unit] / distance).toBeCloseTo(1);
    }),
    { seed: 7 },
  );
});
