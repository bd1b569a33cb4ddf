import { doubleTextSize, expectAccessible, expectNothingClipped } from '../support/accessibility';
import { setDiskFull } from '../support/disk';
import { expect, test } from '../support/fixtures';

const SMALL_PHONE = { width: 320, height: 568 };
const TRIGGERS = ['Dog', 'Person', 'Noise', 'Vehicle', 'Unpredictable', 'Other'];
const SCORES = Array.from({ length: 10 }, (_, index) => new RegExp(`^Score ${index + 1}:`));
const EMPTY_HOME = 'No logs yet';

const expectReactions = (page, count) =>
  expect(page.getByLabel(`Reactions: ${count}`)).toBeVisible();

async function tapTwiceQuickly(page, button) {
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.waitForTimeout(100);
  await page.mouse.click(x + width / 2, y + height / 2);
}

test('a reaction takes two taps, or four with another trigger and score', async ({ owner }) => {
  await owner.onboard();
  await owner.log();
  expect(owner.taps).toBe(2);
  await expect(owner.text('Saved: Dog, score 7')).toBeVisible();

  await owner.log({ trigger: 'Vehicle', score: 4 });
  expect(owner.taps).toBe(2 + 4);
  await expect(owner.text('Saved: Vehicle, score 4')).toBeVisible();
});

test('"Stayed calm" takes two taps from Home and one on a walk, and one more adds the distance', async ({
  owner,
  page,
}) => {
  await owner.onboard('Biscuit', ['Dog', 'Person', 'Vehicle', 'Other']);
  await owner.tap('Log reaction', 'Stayed calm');
  await expect(owner.button('1 calm moment')).toBeVisible();
  await expect(owner.button('Settled')).toBeHidden();

  await owner.tap('Start walk');
  await expect(owner.button(/^Stayed calm/)).toHaveCount(3);
  await owner.tap('Stayed calm: Person', '5–15 m');
  await expect(owner.button('5–15 m')).toHaveAttribute('aria-pressed', 'true');
  await expectAccessible(page);

  await owner.tap(/^Person.*Score 1/);
  await expect(owner.text('Noticed the trigger but stayed calm')).toBeVisible();
  await expect(page.getByRole('main').getByText('5–15 m').first()).toBeVisible();
});

test('on a small phone trigger, score and Save show at once, and Save stays in view', async ({
  owner,
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await owner.onboard();
  await owner.tap('Log reaction');
  for (const name of [...TRIGGERS, ...SCORES, 'Save']) {
    await expect(owner.button(name)).toBeInViewport({ ratio: 0.99 });
  }
  await expectAccessible(page);

  await page.getByRole('slider').fill('3');
  await expect(owner.text('Tense, but still took a treat')).toBeVisible();
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
  await expect(owner.field('Note')).toBeInViewport();
  await expect(owner.button('Save')).toBeInViewport({ ratio: 0.99 });
});

test('with doubled text and the keyboard open, every control can be reached', async ({
  owner,
  page,
}) => {
  await doubleTextSize(page);
  await page.setViewportSize(SMALL_PHONE);
  await owner.onboard();
  await owner.tap('Log reaction');
  await owner.field('Note').fill('Typed with one thumb');
  await page.setViewportSize({ width: 320, height: 568 - 260 });
  await expect(owner.field('Note')).toBeInViewport({ ratio: 0.9 });

  for (const control of await owner.sheet().getByRole('button').all()) {
    await control.click({ trial: true });
  }
  await expectNothingClipped(page);
  await expect(owner.button('Save')).toBeInViewport({ ratio: 0.99 });
  await owner.tap('Unpredictable', /^Score 10:/, 'Save');
  await expect(owner.text('Saved: Unpredictable, score 10')).toBeVisible();
});

test('a double tap makes one reaction, and one walk', async ({ owner, page }) => {
  await owner.onboard();
  await tapTwiceQuickly(page, owner.button('Log reaction'));
  await tapTwiceQuickly(page, owner.button('Save'));
  await expectReactions(page, 1);
  await expect(owner.sheet()).toBeHidden();

  await tapTwiceQuickly(page, owner.button('Start walk'));
  await expect(owner.button('End walk')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await owner.tap('Back');
  await expect(page.getByLabel('Walks: 1')).toBeVisible();
});

test('the detail screen shows and edits every field, and moves a reaction to another dog', async ({
  owner,
  page,
}) => {
  await owner.setTime('2026-06-15T12:00:00+02:00');
  await owner.onboard('Pip');
  await owner.addDog('Biscuit');
  await owner.log({
    score: 6,
    chips: ['Off lead', '<5 m', 'Bark', 'Pull', '10 min'],
    when: '30 min ago',
    note: 'By the hedge',
  });
  await owner.open('History');
  await owner.tap(/^Dog · Off lead/);
  for (const shown of [
    'Score 6',
    '<5 m',
    'Bark, Pull',
    'Today, 11:30',
    'By the hedge',
    'Took 10 min to settle',
  ]) {
    await expect(owner.text(shown)).toBeVisible();
  }
  await expectAccessible(page);

  await owner.tap('Edit');
  await owner.fillSheet({
    trigger: 'Noise',
    score: 9,
    chips: ['Off lead', 'Thunder', 'Bark', 'Hide', 'Pip'],
    note: 'Storm',
  });
  await page.getByLabel('Time', { exact: true }).fill('08:15');
  await expectAccessible(page);
  await owner.tap('Save');
  for (const shown of ['Score 9', 'Thunder', 'Pull, Hide', 'Today, 08:15', 'Storm', 'Pip']) {
    await expect(owner.text(shown).first()).toBeVisible();
  }

  await owner.tap('Back');
  await owner.open('Home');
  await expect(owner.text(EMPTY_HOME)).toBeVisible();
  await owner.switchTo('Pip');
  await expectReactions(page, 1);
});

test('a save, an edit and a delete can each be undone', async ({ owner, page }) => {
  await owner.onboard();
  await owner.log();
  await owner.tap('Undo');
  await expect(owner.text(EMPTY_HOME)).toBeVisible();

  await owner.log({ score: 5, note: 'Bin day' });
  await owner.open('History');
  await owner.tap(/^Dog.*Score 5/, 'Edit', /^Score 2:/, 'Save');
  await expect(page.getByText('Score 2', { exact: true })).toBeVisible();
  await owner.tap('Undo');
  await expect(page.getByText('Score 5', { exact: true })).toBeVisible();

  await owner.tap('Delete');
  await expect(owner.button(/^Dog.*Score 5/)).toBeHidden();
  await owner.tap('Undo', /^Dog.*Score 5/);
  await expect(owner.text('Bin day')).toBeVisible();
});

test('leaving an edit asks before it loses changes', async ({ owner }) => {
  await owner.onboard();
  await owner.log();
  await owner.tap('1 score to confirm', /^Score 7 Dog/);
  await owner.field('Note').fill('Half a thought');
  await owner.tap('Back', 'Keep editing');
  await expect(owner.field('Note')).toHaveValue('Half a thought');

  await owner.tap('Back', 'Discard', /^Score 7 Dog/);
  await expect(owner.field('Note')).toHaveValue('');
});

test('an untouched score or "add detail later" waits to be confirmed or edited', async ({
  owner,
}) => {
  await owner.onboard();
  await owner.log({ score: 7 });
  await owner.log({ trigger: 'Person' });
  await owner.tap('Log reaction', 'Noise', /^Score 5:/, 'Save & add detail later');
  await owner.tap('2 scores to confirm', 'Confirm Person, score 7');
  await expect(owner.button(/^Confirm/)).toHaveCount(1);

  await owner.tap(/^Score 5 Noise/, 'Thunder', 'Save');
  await expect(owner.text('Changes saved')).toBeVisible();
  await expect(owner.button(/^Confirm/)).toBeHidden();
});

test('any past time can be logged, and a future one or bad minutes are refused inline', async ({
  owner,
  page,
}) => {
  await owner.setTime('2026-06-15T12:00:00+02:00');
  await owner.onboard();
  await owner.tap('Log reaction', /^When/);
  await page.getByLabel('Date', { exact: true }).fill('2026-06-16');
  await owner.field('Recovery minutes').fill('300');
  await owner.tap('Save');
  await expect(owner.text('This cannot be in the future.')).toBeVisible();
  await expect(owner.text('Enter whole minutes from 0 to 240.')).toBeVisible();

  await page.getByLabel('Date', { exact: true }).fill('0026-06-13');
  await owner.field('Recovery minutes').fill('5');
  await owner.tap('Save');
  await expect(owner.text('Check the year.')).toBeVisible();

  await page.getByLabel('Date', { exact: true }).fill('2026-06-13');
  await owner.field('Recovery minutes').fill(' 12 ');
  await owner.tap('Save');
  await expect(owner.button('Sat 13 Jun: 1 high')).toBeVisible();
});

test('typed text is offered back with its own time and dog, also after a restart', async ({
  owner,
  page,
}) => {
  await owner.setTime('2026-06-15T12:00:00+02:00');
  await owner.onboard('Pip');
  await owner.addDog('Biscuit');
  await owner.tap('Log reaction');
  await owner.fillSheet({ score: 4, note: 'Closed by mistake' });
  await owner.tap('Close', 'Log reaction');
  await expect(owner.field('Note')).toHaveValue('');
  await owner.field('Trigger detail').fill('Killed mid-word');
  await page.waitForTimeout(500);

  await owner.setTime('2026-06-15T15:00:00+02:00');
  await page.reload();
  await owner.switchTo('Pip');
  await expect(owner.text(/^Biscuit · .*Today, 12:00/)).toHaveCount(2);
  await expect(owner.text('Killed mid-word')).toBeVisible();
  await owner.button('Discard').first().click();
  await expect(owner.text('Killed mid-word')).toBeHidden();
  await owner.tap('Continue');
  await expect(owner.field('Note')).toHaveValue('Closed by mistake');
  await owner.tap('Save');

  await expect(owner.text('Not saved yet')).toBeHidden();
  await expect(owner.text('Biscuit · Saved: Dog, score 4')).toBeVisible();
  await owner.open('History');
  await expect(owner.button(/^Dog 12:00.*Score 4/)).toBeVisible();
});

test('a slip neither overwrites nor throws away a filled-in sheet', async ({ owner, page }) => {
  await owner.onboard();
  await owner.tap('Log reaction');
  await owner.fillSheet({ trigger: 'Person', score: 9, chips: ['Runner'] });
  await expect(owner.button('Stayed calm')).toBeHidden();

  await page.mouse.click(200, 60);
  await owner.tap('Continue', 'Save');
  await expect(owner.text('Saved: Person · Runner, score 9')).toBeVisible();
});

test('a failing disk shows an error and loses no typed text', async ({ owner, page }) => {
  await owner.onboard();
  await owner.tap('Log reaction');
  await setDiskFull(page, true);
  await owner.field('Note').fill('Worth keeping');
  await owner.tap('Save');
  await expect(page.getByRole('alert')).toContainText(/Not saved\..*storage/);
  await expect(owner.field('Note')).toHaveValue('Worth keeping');

  await owner.tap('Close');
  await expect(page.getByRole('alert')).toContainText('could not be kept');
  await setDiskFull(page, false);
  await owner.tap('Continue');
  await expect(owner.field('Note')).toHaveValue('Worth keeping');
  await owner.tap('Save');
  await expect(owner.sheet()).toBeHidden();

  await page.reload();
  await expectReactions(page, 1);
});
