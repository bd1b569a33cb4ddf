import type { BrowserContext, Page } from '@playwright/test';

import { doubleTextSize, expectAccessible, expectNothingClipped } from '../support/accessibility';
import { downloadExport } from '../support/exports';
import { expect, test } from '../support/fixtures';
import type { Owner } from '../support/owner';
import { aDog, aReaction, aWalk, exportOf } from '../support/records';

const at = (time: string, day = 15) => `2026-06-${day}T${time.padEnd(8, ':00')}+02:00`;

const figure = (page: Page, name: string | RegExp) =>
  page.getByRole('group', { name, exact: true });
const map = (page: Page) => figure(page, 'Map');

const standAt = (context: BrowserContext, metresNorth: number) =>
  context.setGeolocation({ latitude: 52 + metresNorth / 111_195, longitude: 13, accuracy: 5 });

async function setOff(owner: Owner, context: BrowserContext) {
  await context.grantPermissions(['geolocation']);
  await owner.tap('Start walk');
  await expect(owner.text('Finding where you are…')).toBeVisible();
}

async function exportedLog(owner: Owner) {
  await owner.open('Settings');
  return JSON.parse((await downloadExport(owner)).files['log-001.json']);
}

async function editWalk(owner: Owner, row: RegExp) {
  await owner.open('History');
  await owner.tap(row, 'Edit');
}

test.beforeEach(async ({ owner }) => {
  await owner.setTime(at('09:00'));
  await owner.onboard();
});

test('acceptance 9: offline logging', async ({ owner, page, context }) => {
  await context.setOffline(true);
  await owner.tap('Start walk');
  await owner.log({ trigger: 'Person', score: 5 }, 'Reaction!');
  await owner.tap('End walk', 'Save');
  await expect(owner.text('Walk saved')).toBeVisible();

  // A phone holds the app's own files. Only the service stays out of reach.
  await context.setOffline(false);
  await page.route(/\/(auth|account)/, (route) => route.abort());
  await page.reload();
  await owner.open('History');
  await expect(owner.button(/^Walk/)).toBeVisible();
  await expect(owner.button(/^Person.*Score 5/)).toBeVisible();
});

test('a walk survives a restart, and its summary takes every field', async ({ owner, page }) => {
  await owner.tap('Start walk');
  await owner.log({ score: 2 }, 'Reaction!');
  await expectAccessible(page);
  await owner.setTime(at('09:31'));
  await page.reload();
  await owner.tap(/^Biscuit is on a walk/);
  await expect(page.getByRole('group', { name: /^Time: 3[01]:/ })).toBeVisible();

  await owner.tap('End walk', 'Score 3');
  await page.getByRole('switch', { name: /Good walk/ }).click();
  await owner.field('Weather and feel').fill('Frosty');
  await owner.field('Note').fill('Took the quiet way');
  await page.getByLabel('End time').fill('08:30');
  await owner.tap('Save');
  await expect(owner.text('The walk cannot end before it starts.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Start time').fill('08:50');
  await page.getByLabel('End time').fill('09:20');
  await owner.tap('Save', /^Latest win/);

  await expect(page.getByRole('group', { name: 'Duration: 30 min' })).toBeVisible();
  for (const shown of ['Frosty', 'Took the quiet way', 'Win'])
    await expect(owner.text(shown)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Score 3' })).toBeVisible();
  await expectAccessible(page);
  await owner.tap('Back');
  await expect(owner.button('Start walk')).toBeVisible();
});

test('starting a second walk asks first, and another dog’s walk has its banner', async ({
  owner,
  page,
}) => {
  await owner.tap('Start walk', 'Back', 'Start walk');
  await expect(owner.text('Biscuit is already on a walk')).toBeVisible();
  await owner.tap('End it and start a new one', 'Back');
  await expect(owner.button('Walks: 2')).toBeVisible();

  await owner.addDog('Pip');
  await owner.tap('Start walk', 'Back');
  await expect(owner.button(/is on a walk/)).toHaveCount(2);
  await owner.tap(/^Biscuit is on a walk/);
  await owner.log({}, 'Reaction!');
  await owner.tap('Back');
  await expect(page.getByRole('group', { name: 'Reactions: 0' })).toBeVisible();
  await owner.tap('Biscuit is recovering');
  await expect(owner.button('Settled')).toBeVisible();
});

test('a walk left running is completed when the app next opens', async ({ owner, page }) => {
  await owner.tap('Start walk');
  await expect(owner.button('End walk')).toBeVisible();
  await owner.setTime(at('20:00'));
  await owner.returnToApp();

  await expect(page.getByRole('group', { name: 'Duration: 6 h' })).toBeVisible();
  await expect(owner.text('has been ended for you')).toBeVisible();
  await owner.tap('Back');
  await expect(owner.button(/is on a walk/)).toBeHidden();
});

test('a walk that the app ended keeps what was logged after the signal was lost', async ({
  owner,
  page,
  context,
}) => {
  await setOff(owner, context);
  await owner.setTime(at('09:02'));
  await standAt(context, 0);
  await expect(map(page)).toBeVisible();
  await context.setGeolocation({ latitude: 52, longitude: 13, accuracy: 3000 });
  for (const time of ['09:12', '09:22']) {
    await owner.setTime(at(time));
    await owner.log({ score: 3 }, 'Reaction!');
  }
  await owner.setTime(at('16:30'));
  await owner.returnToApp();

  await expect(figure(page, 'Duration: 2 min')).toBeVisible();
  await expect(figure(page, 'Reactions: 2')).toBeVisible();
});

test('a clock that is set back costs a walk nothing', async ({ owner, page }) => {
  await owner.tap('Start walk');
  await expect(owner.button('End walk')).toBeVisible();
  await owner.setTime(at('09:20:30'));
  await owner.log({ score: 3 }, 'Reaction!');
  // The app looks at the clock once a second.
  await page.waitForTimeout(2000);
  await owner.setTime(at('08:20:30'));
  await owner.returnToApp();
  await page.waitForTimeout(500);
  await owner.setTime(at('08:30:30'));
  await owner.log({ score: 2 }, 'Reaction!');
  await owner.tap('End walk');

  await expect(figure(page, /^Duration: (29|30|31) min/)).toBeVisible();
  await expect(figure(page, 'Reactions: 2')).toBeVisible();
  await owner.tap('Save');
  await expect(owner.text('Walk saved')).toBeVisible();
});

test.describe('the running walk', () => {
  test('opens on what to keep in mind, then gives the screen to the map and one panel', async ({
    owner,
    page,
    context,
  }) => {
    await setOff(owner, context);
    await expectAccessible(page);
    await standAt(context, 0);
    await expect(map(page)).toBeVisible();
    await expect(page.getByRole('heading', { name: 'For next time' })).toBeVisible();
    const before = await owner.button('Reaction!').boundingBox();

    await owner.log({}, 'Reaction!');
    await expect(page.getByRole('heading', { name: 'For next time' })).toBeHidden();
    for (const name of ['Undo', 'Settled', /^Stayed calm/, 'End walk']) {
      await expect(owner.button(name)).toBeInViewport({ ratio: 1 });
    }
    expect(await owner.button('Reaction!').boundingBox()).toEqual(before);
    expect((await map(page).boundingBox())!.height).toBeGreaterThan(844 / 2);
    await expectAccessible(page);

    await owner.tap('Biscuit: notes and logs', /^Dog.*Score 7/);
    await expect(owner.button('Edit')).toBeVisible();
  });

  test('still opens on the notes, and the timer, after a reaction at the door', async ({
    owner,
    page,
    context,
  }) => {
    await owner.log({ score: 8 });
    await setOff(owner, context);
    await standAt(context, 0);
    await expect(map(page)).toBeVisible();
    await expect(page.getByRole('heading', { name: 'For next time' })).toBeVisible();
    await expect(owner.button('Settled')).toBeVisible();
  });

  test('says which switch or permission keeps the map away', async ({ owner, page, context }) => {
    async function flip(name: RegExp) {
      await owner.open('Settings');
      await page.getByRole('switch', { name }).click();
      await owner.open('Home');
    }
    await flip(/^Location/);
    await owner.tap('Start walk');
    await expect(owner.text(/^Location is off in Settings/)).toBeVisible();

    await owner.tap('Back');
    await flip(/^Location/);
    await owner.tap(/^Biscuit is on a walk/);
    await expect(owner.text(/^Location has not been allowed yet/)).toBeVisible();

    await context.grantPermissions(['geolocation']);
    await owner.tap('Back');
    await flip(/^Record/);
    await owner.tap(/^Biscuit is on a walk/);
    await expect(owner.text(/^Route recording is off in Settings/)).toBeVisible();
  });

  test('and its forms fit a small phone at double text size', async ({ owner, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await doubleTextSize(page);
    await page.reload();
    async function expectReadable() {
      await expectNothingClipped(page);
      await expectAccessible(page);
    }
    await owner.tap('Start walk', /^Stayed calm/);
    await owner.log({}, 'Reaction!');
    await expect(owner.button('Reaction!')).toBeInViewport({ ratio: 1 });
    await expectReadable();
    await owner.tap('End walk');
    await expect(owner.text('Walk summary')).toBeVisible();
    await expectReadable();
    await owner.tap('Save', 'Add a past walk');
    await expectReadable();
  });
});

test('two dogs start, log and end together, and each keeps its own walk', async ({
  owner,
  page,
}) => {
  await owner.addDog('Pip');
  await owner.tap('Start walk', 'Pip and Biscuit', /^Stayed calm/);
  await expect(figure(page, 'Calm moments: 1')).toBeVisible();
  await owner.tap('Biscuit');
  await owner.log({ score: 5 }, 'Reaction!');
  await expectAccessible(page);
  await expect(figure(page, 'Reactions: 1')).toBeVisible();
  await owner.setTime(at('09:40'));
  await owner.tap('Pip', 'End walk');

  await expect(owner.text('1 calm moment, no reactions')).toBeVisible();
  await expect(owner.text('Nothing above 5')).toBeVisible();
  await page
    .getByRole('switch', { name: /Good walk/ })
    .first()
    .click();
  await owner.button('Score 3').last().click();
  await page.getByLabel('End time').fill('09:30');
  await owner.field('Note').fill('Round the lake');
  await expectAccessible(page);
  await page.reload();
  await owner.tap('Continue');
  await expect(owner.field('Note')).toHaveValue('Round the lake');
  await owner.tap('Save');
  await expect(owner.text('Walk saved')).toBeVisible();
  await expect(owner.button(/is on a walk/)).toBeHidden();

  const { dogs, walks, reactions } = await exportedLog(owner);
  function recordsOf(name: string) {
    const { id } = dogs.find((dog) => dog.name === name);
    const walk = walks.find(({ dogId }) => dogId === id);
    const scores = reactions.filter(({ walkId }) => walkId === walk.id).map(({ score }) => score);
    return { ...walk, scores };
  }
  const shared = { endedAt: at('09:30'), note: 'Round the lake' };
  expect(recordsOf('Pip')).toMatchObject({
    ...shared,
    isWin: true,
    overallScore: null,
    scores: [1],
  });
  expect(recordsOf('Biscuit')).toMatchObject({
    ...shared,
    isWin: false,
    overallScore: 3,
    scores: [5],
  });
});

test.describe('the summary', () => {
  test('opens with what the walk came to, and confirms its scores', async ({ owner, page }) => {
    await owner.tap('Start walk', /^Stayed calm/);
    await owner.log({}, 'Reaction!');
    await owner.tap('End walk');
    await expect(owner.text('1 calm moment, and a highest score of 7')).toBeInViewport();

    await owner.field('Note').fill('Bin lorry');
    await owner.tap('Confirm Dog, score 7');
    await expect(owner.text('Scores to confirm')).toBeHidden();
    await expect(owner.field('Note')).toHaveValue('Bin lorry');
    await owner.tap('Save');
    await expect(page.getByRole('button', { name: /to confirm/ })).toBeHidden();
  });

  test('offers its note back after the app was killed', async ({ owner, page }) => {
    await owner.tap('Start walk', 'End walk');
    await owner.field('Note').fill('Met the husky');
    await page.waitForTimeout(500);
    await page.reload();

    await expect(owner.text('Met the husky')).toBeVisible();
    await owner.tap('Continue');
    await expect(owner.field('Note')).toHaveValue('Met the husky');
    await owner.tap('Save');
    await expect(owner.text('Walk saved')).toBeVisible();
    await expect(owner.text('Not saved yet')).toBeHidden();
  });
});

test.describe('editing a walk', () => {
  const point = (time: string, lat: number) => ({ t: at(time, 14), lat, lng: 13 });

  test.beforeEach(async ({ owner }) => {
    const route = [point('12:01', 52), point('12:10', 52.005), point('12:19', 52.2)];
    await owner.restore(
      exportOf({
        dogs: [aDog({ name: 'Juno' })],
        walks: [
          aWalk(at('12:00:50', 14), at('12:20:40', 14), { id: 'noon', route }),
          aWalk(at('13:50', 14), at('14:20', 14)),
        ],
        reactions: [aReaction(at('12:10:30', 14), { walkId: 'noon', triggerCategory: 'noise' })],
      }),
    );
  });

  test('goes by whole minutes, and refuses an overlap and a walk of days', async ({
    owner,
    page,
  }) => {
    await editWalk(owner, /^Walk.*12:00/);
    await page.getByLabel('End time').fill('14:15');
    await expect(figure(page, 'Duration: 2 h 15 min')).toBeVisible();
    await owner.tap('Save');
    await expect(owner.text(/overlaps .*Yesterday, 13:50 to 14:20/)).toBeInViewport();

    await page.getByLabel('End time').fill('12:00');
    await page.getByLabel('Start date').fill('2026-06-01');
    await owner.tap('Save');
    await expect(owner.text(/24 hours at most/)).toBeVisible();
    await page.getByLabel('Start date').fill('2026-06-14');
    await owner.tap('Save');
    await expect(figure(page, 'Duration: 0 min')).toBeVisible();
  });

  test('trims its route, with Undo, and keeps a reaction of its last minute', async ({
    owner,
    page,
  }) => {
    const expectPoints = (count: number) =>
      expect
        .poll(async () => (await map(page).locator('polyline').getAttribute('points'))?.split(' '))
        .toHaveLength(count);
    async function endAtTenPast() {
      await page.getByLabel('End time').fill('12:10');
      await owner.tap('Save');
      await expect(owner.text(/its route trimmed/)).toBeVisible();
      await expectPoints(2);
      await expect(figure(page, 'Reactions: 1')).toBeVisible();
    }
    await editWalk(owner, /^Walk.*12:00/);
    await endAtTenPast();
    await owner.tap('Undo');
    await expectPoints(3);
    await expect(figure(page, 'Duration: 20 min')).toBeVisible();

    await owner.tap('Edit');
    await endAtTenPast();
    await owner.tap('Back');
    const { walks } = await exportedLog(owner);
    expect(walks.find(({ id }) => id === 'noon').route).toHaveLength(2);
  });

  test('deleting it from one of its reactions leaves no dead screens behind', async ({
    owner,
    page,
  }) => {
    await owner.open('History');
    await owner.tap(/^Walk.*12:00/, /^Noise/, /^Walk/, 'Delete', 'Delete reactions too');

    await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
    await expect(owner.button(/^Walk/)).toHaveCount(1);
  });
});

test.describe('a past walk', () => {
  test('with two reactions takes 14 taps at most', async ({ owner, page }) => {
    await owner.tap('Add a past walk', 'Yesterday');
    await page.getByLabel('Start time').fill('18:00');
    // A phone's picker: open it, set it, close it.
    owner.taps += 3;
    await owner.tap('40');
    await owner.log({ score: 6 }, 'Add a reaction');
    await expect(owner.button(/^Dog.*18:20/)).toBeVisible();
    await owner.log({ trigger: 'Person', score: 3 }, 'Add a reaction');
    await expectAccessible(page);
    await owner.tap('Save');
    await expect(owner.text('Walk saved')).toBeVisible();
    expect(owner.taps).toBeLessThanOrEqual(14);

    const { walks, reactions } = await exportedLog(owner);
    expect(walks).toMatchObject([{ startedAt: at('18:00', 14), endedAt: at('18:40', 14) }]);
    expect(reactions).toMatchObject([
      { occurredAt: at('18:20', 14), walkId: walks[0].id, lat: null },
      { occurredAt: at('18:30', 14), walkId: walks[0].id, lat: null },
    ]);
  });

  test('takes in the reactions of its time, and is refused a second time', async ({
    owner,
    page,
  }) => {
    await owner.setTime(at('09:10'));
    await owner.log({ trigger: 'Vehicle', score: 4 });
    await owner.setTime(at('09:30:10'));
    await owner.open('History');
    await owner.tap('Add a past walk');
    await expect(owner.button(/^Vehicle/)).toBeVisible();
    await owner.field('Length in minutes').fill('45');
    await owner.tap('Save');
    await expect(owner.text('This cannot be in the future.')).toBeVisible();

    await owner.tap('20');
    await page.waitForTimeout(500);
    await page.reload();
    await owner.tap('Continue');
    await expect(owner.field('Length in minutes')).toHaveValue('20');
    await owner.tap('Save', 'Add a past walk');
    await expect(owner.field('Length in minutes')).toHaveValue('30');
    await owner.tap('Save');
    await expect(owner.text(/overlaps .*Today, 09:00 to 09:20/)).toBeVisible();

    await owner.tap('Back');
    await owner.open('History');
    await owner.tap(/^Walk/);
    await expect(owner.text('Nothing above 4')).toBeVisible();
  });
});
