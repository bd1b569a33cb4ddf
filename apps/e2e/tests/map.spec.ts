import type { BrowserContext, Locator, Page } from '@playwright/test';
import { MINUTE, type Reaction, stampAt } from '@rdt/core';

import { doubleTextSize, expectAccessible, expectNothingClipped } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { filterBy, historyRows } from '../support/history';
import { aReaction, aWalk, exportOf } from '../support/records';

const [RED, AMBER, GREEN] = ['rgb(205, 11, 0)', 'rgb(146, 89, 0)', 'rgb(26, 117, 49)'];
const METRES_A_DEGREE = 111_195;
const START = Date.parse('2025-05-01T08:00:00+02:00');

/** So many metres north and east of home. At 60° north, a degree east is half as long. */
const spot = (north: number, east = 0) => ({
  lat: 60 + north / METRES_A_DEGREE,
  lng: 10 + (2 * east) / METRES_A_DEGREE,
});

const minute = (count: number) => stampAt(START + count * MINUTE, 120);
const at = (count: number, fields: Partial<Reaction>) => aReaction(minute(count), fields);

const threePins = exportOf({
  reactions: [
    at(0, { ...spot(0), score: 3, triggerCategory: 'person' }),
    at(1, { ...spot(300, 100), score: 4, triggerCategory: 'noise', recoveryMinutes: 12 }),
    at(2, { ...spot(600, -100), score: 10 }),
    at(3, { triggerCategory: 'noise' }),
    at(4, { lat: 60 }),
  ],
});

const map = (page: Page) => page.getByRole('group', { name: 'Map', exact: true });
const pins = (page: Page) => map(page).getByRole('button', { name: /^Score \d+/ });
const pin = (page: Page, score: number) =>
  map(page).getByRole('button', { name: new RegExp(`^Score ${score} `) });
const placeMap = (page: Page) => page.getByRole('img', { name: 'Map of where it happened' });
const disc = (marker: Locator) => marker.getByText(/\d/).locator('..');

async function placeOf(marker: Locator) {
  const { x, y } = (await marker.boundingBox())!;
  return { x: Math.round(x), y: Math.round(y) };
}

async function standAt(context: BrowserContext, north: number, east = 0) {
  const { lat: latitude, lng: longitude } = spot(north, east);
  await context.setGeolocation({ latitude, longitude, accuracy: 5 });
}

async function routeOn(page: Page) {
  const points = await map(page).locator('polyline').getAttribute('points');
  return points!.split(' ').map((point) => point.split(',').map(Number) as [number, number]);
}

test('acceptance 3: reaction during a walk', async ({ owner, page, context }) => {
  await context.grantPermissions(['geolocation']);
  await owner.onboard();
  await owner.tap('Start walk');
  await expect(owner.button('Reaction!')).toBeVisible();
  await standAt(context, 0);
  await expect(map(page)).toBeVisible();
  await owner.log({}, 'Reaction!');
  await expect(pin(page, 7)).toBeVisible();
  await owner.tap('Back');
  await owner.open('Map');
  await expect(disc(pin(page, 7))).toHaveCSS('background-color', RED);
  await expect(owner.text(/without location/)).toBeHidden();
  await pin(page, 7).click();
  await map(page).getByRole('button', { name: /Today/ }).click();
  await expect(placeMap(page)).toBeVisible();
});

test('acceptance 4: location denied', async ({ owner, page, context }) => {
  // Granting nothing denies everything.
  await context.grantPermissions([]);
  await owner.onboard();
  await owner.tap('Start walk');
  await owner.log({ trigger: 'Dog' }, 'Reaction!');
  await expect(map(page)).toBeHidden();
  await owner.tap('End walk', 'Save');
  await owner.open('History');
  await expect(historyRows(page)).toHaveText([/Dog/, /Walk/]);
  await owner.open('Map');
  await expect(owner.text('1 reactions without location')).toBeVisible();
  await expectAccessible(page);
  await owner.tap('Open system settings');
  await expect(owner.text(/^Allow location for this site/)).toBeVisible();
});

test('an empty Map says when location will be asked for, or that it is off', async ({
  owner,
  page,
}) => {
  await owner.onboard();
  await owner.open('Map');
  await expect(owner.text('Nothing on the map yet')).toBeVisible();
  await expect(owner.text(/asks to use your location when you start a walk/)).toBeVisible();

  const location = page.getByRole('switch', { name: /^Location/ });
  await owner.open('Settings');
  await location.click();
  await owner.open('Map');
  await expect(owner.text(/^Location is off in Settings/)).toBeVisible();
  await owner.tap('Go to Settings');
  await expect(location).not.toBeChecked();
});

test('a replayed route keeps a point every 15 m or 10 s, and the map follows it', async ({
  owner,
  page,
  context,
}) => {
  const expectPoints = (count: number) =>
    expect.poll(async () => (await routeOn(page)).length).toBe(count);
  await context.grantPermissions(['geolocation']);
  await owner.onboard();
  await owner.tap('Start walk');
  await expect(owner.button('Reaction!')).toBeVisible();
  await standAt(context, 0);
  await expectPoints(1);
  await standAt(context, 20);
  await expectPoints(2);
  await standAt(context, 25);
  await context.setGeolocation({ latitude: 0, longitude: 0, accuracy: 5 });
  await standAt(context, 20, 40);
  await expectPoints(3);
  await page.waitForTimeout(10_000);
  await standAt(context, 30, 40);
  await expectPoints(4);

  const { width, height, y: top } = (await map(page).boundingBox())!;
  // The ground reaches up under what lies over the map.
  const ground = (await map(page).getByRole('img', { name: 'Route' }).boundingBox())!;
  const [x, y] = (await routeOn(page))[3]!;
  expect(Math.hypot(x - width / 2, ground.y + y - top - height / 2)).toBeLessThan(1);

  await owner.tap('End walk');
  await expect(owner.text('Walk summary')).toBeVisible();
  const route = await routeOn(page);
  const [[homeX, homeY], [, secondY]] = route as [[number, number], [number, number]];
  const metres = (points: number) => Math.round((20 * points) / (homeY - secondY));
  expect(route.map(([east, south]) => [metres(homeY - south), metres(east - homeX)])).toEqual([
    [0, 0],
    [20, 0],
    [20, 40],
    [30, 40],
  ]);
});

test('a walk shows its route and pins', async ({ owner, page }) => {
  const route = [0, 1, 2].map((step) => ({ ...spot(100 * step), t: minute(step) }));
  await owner.arrive();
  await owner.restore(
    exportOf({
      walks: [aWalk(minute(0), minute(5), { id: 'walk', route })],
      reactions: [at(1, { ...spot(100), walkId: 'walk' }), at(60, { ...spot(150), score: 2 })],
    }),
  );
  await owner.open('History');
  await owner.tap(/^Walk/);
  await expect(pins(page)).toHaveText(['7']);
  expect(await routeOn(page)).toHaveLength(3);
  const card = page.getByRole('group', { name: 'Logged here' });
  await pin(page, 7).click();
  await expect(card.getByRole('button', { name: /^Dog/ })).toBeVisible();
  await expectAccessible(page);
});

test.describe('with three pins', () => {
  test.beforeEach(async ({ owner }) => {
    await owner.arrive();
    await owner.restore(threePins);
    await owner.open('Map');
  });

  test('each has its colour, and a card that opens the reaction', async ({ owner, page }) => {
    await expect(disc(pin(page, 3))).toHaveCSS('background-color', GREEN);
    await expect(disc(pin(page, 4))).toHaveCSS('background-color', AMBER);
    await expect(disc(pin(page, 10))).toHaveCSS('background-color', RED);
    await expect(owner.text('2 reactions without location')).toBeVisible();

    await owner.tap('Zoom out');
    const place = await placeOf(pin(page, 4));
    await pin(page, 4).click();
    const card = owner.button(/^Noise Thu 1 May 2025, 08:01 · Settled in 12 min Score 4$/);
    await expect(card).toBeVisible();
    await expectAccessible(page);
    await card.click();
    await owner.tap('Back');
    await expect.poll(() => placeOf(pin(page, 4))).toEqual(place);

    await card.click();
    await owner.tap('Delete');
    await expect(pins(page)).toHaveCount(2);
    await expect(card).toBeHidden();
  });

  test('the grid is true to its scale, and can be zoomed, dragged and recentred', async ({
    owner,
    page,
  }) => {
    const scale = map(page).getByText(/^\d+ m$/);
    const metres = parseInt(await scale.innerText());
    const bar = (await scale.locator('+ div').boundingBox())!;
    const [south, middle] = [await placeOf(pin(page, 3)), await placeOf(pin(page, 4))];
    expect(((south.y - middle.y) * metres) / bar.width).toBeCloseTo(300, -1);

    await owner.tap('Zoom out');
    const [from, to] = [await placeOf(pin(page, 3)), await placeOf(pin(page, 4))];
    expect(from.y - to.y).toBeCloseTo((south.y - middle.y) / 2, -0.5);

    await page.mouse.move(60, 600);
    await page.mouse.down();
    await page.mouse.move(60, 480, { steps: 12 });
    await page.mouse.up();
    await expect.poll(async () => from.y - (await placeOf(pin(page, 3))).y).toBeGreaterThan(80);

    await owner.tap('Recentre');
    await expect.poll(() => placeOf(pin(page, 3))).toEqual(south);
  });

  test('the filter is the one that History has', async ({ owner, page }) => {
    await filterBy(owner, { chips: ['Noise'] });
    await expect(pins(page)).toHaveText(['4']);
    await expect(owner.text('1 reactions without location')).toBeVisible();
    await owner.open('History');
    await expect(historyRows(page)).toHaveText([/Noise/, /Noise/]);
    await filterBy(owner, { chips: ['Vehicle'] });
    await owner.open('Map');
    await expect(owner.text('No pins match these filters')).toBeVisible();
    await owner.tap('Clear filters');
    await expect(pins(page)).toHaveCount(3);
  });
});

test('a cluster parts when tapped, and one on a single spot lists its reactions', async ({
  owner,
  page,
}) => {
  const atHome = Array.from({ length: 30 }, (_, count) => at(count, spot(0)));
  const others = [at(40, { ...spot(60), score: 2 }), at(41, { ...spot(20_000), score: 5 })];
  await owner.arrive();
  await owner.restore(exportOf({ reactions: [...atHome, ...others] }));
  await owner.open('Map');
  await owner.tap('31 logs here: 30 high, 1 calm');
  await expect(pins(page)).toHaveText(['2']);
  await owner.tap('30 logs here: 30 high');
  const rows = map(page).getByRole('button', { name: /^Dog / });
  await expect(rows).toHaveCount(20);
  await expect(rows.first()).toContainText('08:29');
  await expectAccessible(page);
  await owner.tap('Show more');
  await expect(rows).toHaveCount(30);
  await rows.last().click();
  await expect(placeMap(page)).toContainText('7');
  await expect(owner.text('60.0000')).toBeHidden();
  await expectAccessible(page);
});

test('a cluster of a 10 and three calm taps shows both colours', async ({ owner, page }) => {
  const calm = [1, 2, 3].map((count) =>
    at(count, { ...spot(0), score: 1, scoreSource: 'calmTap' }),
  );
  await owner.arrive();
  await owner.restore(exportOf({ reactions: [at(0, { ...spot(0), score: 10 }), ...calm] }));
  await owner.open('Map');
  const cluster = owner.button('4 logs here: 1 high, 3 calm');
  await expect(cluster).toHaveText('×4');
  const arcs = cluster.locator('[stroke-dasharray]');
  await expect(arcs.first()).toHaveCSS('stroke', RED);
  await expect(arcs.last()).toHaveCSS('stroke', GREEN);
});

test('10,000 pins become a few markers that count them all', async ({ owner, page }) => {
  test.slow();
  const reactions = Array.from({ length: 10_000 }, (_, count) =>
    at(count, spot(20 * (count % 100), 20 * Math.floor(count / 100))),
  );
  await owner.arrive();
  await owner.restore(exportOf({ reactions }));
  await owner.open('Map');
  const clusters = map(page).getByRole('button', { name: /logs here/ });
  await expect(clusters.first()).toBeVisible();
  const counts = await clusters.evaluateAll((all) => all.map((one) => parseInt(one.ariaLabel!)));
  expect(counts.length).toBeLessThan(60);
  expect(counts.reduce((sum, count) => sum + count, await pins(page).count())).toBe(10_000);
});

test('nothing is clipped on a small phone with text at 200%', async ({ owner, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await doubleTextSize(page);
  await owner.arrive();
  await owner.restore(threePins);
  await owner.open('Map');
  await pin(page, 4).click();
  await expect(owner.button(/^Noise .*Settled in 12 min/)).toBeVisible();
  await expectNothingClipped(page);
  await expectAccessible(page);
});
