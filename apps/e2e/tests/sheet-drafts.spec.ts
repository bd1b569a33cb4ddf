import { setDiskFull } from '../support/disk';
import { expect, test } from '../support/fixtures';

/** The app is killed a moment after the last input. */
async function kill(page) {
  await page.waitForTimeout(500);
  await page.reload();
}

test('text that equals a suggestion survives a kill, with its score and minutes', async ({
  owner,
  page,
}) => {
  await owner.onboard();
  await owner.tap('Log reaction');
  await owner.fillSheet({ trigger: 'Noise', score: 9, recovery: 45 });
  await owner.field('Trigger detail').fill('fireworks');
  await kill(page);

  await owner.tap('Continue');
  await expect(owner.field('Recovery minutes')).toHaveValue('45');
  await owner.tap('Save');
  await expect(owner.text('Saved: Noise · fireworks, score 9')).toBeVisible();
  await expect(owner.text('Not saved yet')).toBeHidden();
});

test('details stay when the trigger is corrected, and one tap takes one off', async ({ owner }) => {
  await owner.onboard();
  await owner.tap('Log reaction', 'Person');
  await owner.field('Trigger detail').fill('Postman with a trolley');
  await owner.tap('Runner', 'Save');
  await owner.open('History');
  await owner.tap(/Postman with a trolley/, 'Edit', 'Vehicle');
  await expect(owner.field('Trigger detail')).toHaveValue('Postman with a trolley, Runner');

  await owner.tap('Runner', 'Save');
  await expect(owner.text('Changes saved')).toBeVisible();
  await owner.tap('Back');
  await expect(owner.button(/Vehicle · Postman with a trolley(?!,)/)).toBeVisible();
});

test('a continued sheet is offered back however often it is closed', async ({ owner, page }) => {
  await owner.onboard();
  await owner.tap('Log reaction', /^Score 4:/, 'Close', 'Continue', 'Close', 'Continue', 'Close');
  await kill(page);
  await owner.tap('Continue', 'Save');
  await expect(owner.text('Saved: Dog, score 4')).toBeVisible();
});

test('away from Home, the notice offers a closed sheet back', async ({ owner }) => {
  await owner.onboard();
  await owner.tap('Start walk', 'Reaction!', 'Head on', 'Close', 'Continue', 'Close', 'Continue');
  await owner.tap('Save', 'Undo', 'Continue');
  await expect(owner.field('Trigger detail')).toHaveValue('Head on');
});

test('an untouched sheet leaves no draft', async ({ owner, page }) => {
  await owner.onboard();
  await owner.tap('Log reaction', 'Close');
  await owner.log();
  await owner.tap('Undo');
  await expect(owner.text('Undone')).toBeVisible();
  await kill(page);
  await expect(owner.text('No logs yet')).toBeVisible();
  await expect(owner.button('Continue')).toBeHidden();
});

test('undoing a save offers what was entered back, also after a kill', async ({ owner, page }) => {
  await owner.onboard();
  await owner.log({ score: 5, note: 'Bin day' });
  await owner.tap('Undo');
  await expect(owner.text('Undone')).toBeVisible();
  await expect(owner.text('No logs yet')).toBeVisible();
  await kill(page);

  await owner.tap('Continue');
  await expect(owner.field('Note')).toHaveValue('Bin day');
  await owner.tap('Save');
  await expect(owner.text('Saved: Dog, score 5')).toBeVisible();
});

test('after a disk failure, the latest input wins over the older draft', async ({
  owner,
  page,
}) => {
  await owner.onboard();
  await owner.tap('Log reaction');
  await owner.field('Note').fill('Older');
  await page.waitForTimeout(500);
  await setDiskFull(page, true);
  await owner.field('Note').fill('Newer');
  await owner.tap('Close');
  const resume = page.getByRole('alert').getByRole('button', { name: 'Continue' });
  await expect(resume).toBeVisible();
  await setDiskFull(page, false);
  await resume.click();
  await kill(page);

  await owner.tap('Continue');
  await expect(owner.field('Note')).toHaveValue('Newer');
});

test('an edit of a reaction survives a kill', async ({ owner, page }) => {
  await owner.onboard();
  await owner.log({ score: 5 });
  await owner.open('History');
  await owner.tap(/Dog.*Score 5/, 'Edit');
  await owner.fillSheet({ score: 8, recovery: 12, note: 'Half a thought' });
  await kill(page);

  await owner.tap('Continue');
  await expect(owner.field('Note')).toHaveValue('Half a thought');
  await expect(owner.field('Recovery minutes')).toHaveValue('12');
  await owner.tap('Save');
  await expect(owner.text('Not saved yet')).toBeHidden();
  await owner.open('History');
  await expect(owner.button(/Dog.*Score 8/)).toBeVisible();
});
