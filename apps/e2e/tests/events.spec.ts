import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { NOW } from '../support/insights';

test('an event is added, corrected, deleted and brought back', async ({ owner, page }) => {
  await owner.setTime(NOW);
  await owner.onboard();
  await owner.open('History');
  await owner.tap('Add an event', 'Equipment', 'Save');
  await expect(owner.text('Say what changed, in a few words.')).toBeVisible();
  await expectAccessible(page);

  const date = page.getByLabel('Date', { exact: true });
  await owner.field('What changed').fill('  New   harness ');
  await date.fill('2026-11-30');
  await owner.tap('Save');
  await expect(owner.text('This cannot be in the future.')).toBeVisible();
  await date.fill('2026-11-28');
  await owner.tap('Save');
  await expect(owner.text('Yesterday')).toBeVisible();

  await owner.tap(/New harness/);
  await expect(owner.button('Equipment')).toHaveAttribute('aria-pressed', 'true');
  await owner.field('What changed').fill('Front-clip harness');
  await owner.tap('Save', /Front-clip harness/, 'Delete');
  await expect(owner.text('Event deleted')).toBeVisible();
  await expect(owner.button(/Front-clip harness/)).toBeHidden();

  await owner.tap('Undo');
  await expect(owner.button(/Front-clip harness/)).toBeVisible();
  await page.reload();
  await owner.open('History');
  await expect(owner.button(/Front-clip harness/)).toBeVisible();
});
