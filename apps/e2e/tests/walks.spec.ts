import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';

const at = (time) => `2026-06-15T${time}:00+02:00`;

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
  await expect(page.getByRole('group', { name: 'Walks: 2' })).toBeVisible();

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

test('setting the end time back to what it was keeps the walk’s last reaction', async ({
  owner,
  page,
}) => {
  await owner.tap('Start walk');
  await owner.setTime('2026-06-15T09:30:20+02:00');
  await owner.log({ score: 2 }, 'Reaction!');
  await owner.tap('End walk');
  for (const time of ['09:29', '09:30']) await page.getByLabel('End time').fill(time);
  await owner.tap('Save');

  await owner.open('History');
  await owner.tap(/^Walk/);
  await expect(page.getByRole('group', { name: 'Reactions: 1' })).toBeVisible();
});
