import { expect, test } from '../support/fixtures';
import { filterBy } from '../support/history';

/** The app is killed a moment after the last keystroke. */
async function restart({ page }) {
  await page.waitForTimeout(1000);
  await page.reload();
}

test('the first dog’s form comes back after a restart, and is gone once saved', async ({
  owner,
}) => {
  await owner.arrive();
  await owner.field('Name').fill('Bisc');
  await owner.tap('Noise');
  await restart(owner);
  await expect(owner.field('Name')).toHaveValue('Bisc');
  await expect(owner.button('Noise')).toHaveAttribute('aria-pressed', 'true');

  await owner.saveDog('Biscuit');
  await owner.page.reload();
  await expect(owner.button('Log reaction')).toBeVisible();
  await expect(owner.text('Not saved yet')).toBeHidden();
});

test('Home offers back a profile edit and an event after a restart', async ({ owner }) => {
  await owner.onboard();
  await owner.open('Dogs');
  await owner.tap(/^Biscuit/);
  await owner.field('Threshold notes').fill('Fine across the road');
  await restart(owner);
  await expect(owner.text('Fine across the road')).toBeVisible();
  await owner.tap('Continue');
  await expect(owner.field('Threshold notes')).toHaveValue('Fine across the road');
  await owner.tap('Save');
  await expect(owner.button('Log reaction')).toBeVisible();
  await expect(owner.text('Not saved yet')).toBeHidden();

  await owner.open('History');
  await owner.tap('Add an event', 'Health');
  await owner.field('What changed').fill('Sore paw');
  await restart(owner);
  await owner.tap('Discard', 'Undo', 'Continue');
  await expect(owner.field('What changed')).toHaveValue('Sore paw');
  await expect(owner.button('Health')).toHaveAttribute('aria-pressed', 'true');

  await owner.tap('Back', 'Discard');
  await restart(owner);
  await expect(owner.button('Log reaction')).toBeVisible();
  await expect(owner.text('Not saved yet')).toBeHidden();
});

test('a refused save scrolls to its first fault, each time', async ({ owner, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await owner.arrive();
  await owner.field('Breed').fill('b'.repeat(81));
  for (let round = 0; round < 2; round++) {
    await owner.field('Threshold notes').scrollIntoViewIfNeeded();
    await owner.tap('Save');
    await expect(owner.text('Enter your dog’s name.')).toBeInViewport();
  }
  await owner.field('Name').fill('Biscuit');
  await owner.tap('Save');
  await expect(owner.text('Use at most 80 characters.')).toBeInViewport();

  await owner.field('Breed').fill('');
  await owner.saveDog('Biscuit');
  await owner.log();
  await owner.open('History');
  await filterBy(owner, { from: '2026-02-02' });
  await owner.tap('Filter');
  await page.getByLabel('To', { exact: true }).fill('2026-02-01');
  await owner.button('Noise').scrollIntoViewIfNeeded();
  await owner.tap('Show results');
  await expect(owner.text('The start date cannot be after the end date.')).toBeInViewport();
});
