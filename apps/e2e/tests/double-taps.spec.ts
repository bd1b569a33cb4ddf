import { downloadExport } from '../support/exports';
import { expect, test } from '../support/fixtures';
import { historyRows } from '../support/history';
import { daily, NOW } from '../support/insights';
import { exportOf } from '../support/records';

/** In the page: follows each tap with a second, a little off the first, on whatever is there by then. */
function bounceEveryTap() {
  const GAPS = [120, 160, 200];
  let taps = 0;
  window.secondTapsThatLanded = [];
  const bounce = (first) => {
    if (!first.isTrusted) return;
    const at = { clientX: first.clientX + 6, clientY: first.clientY - 4, bubbles: true };
    const name = first.target.closest('[aria-label]')?.ariaLabel ?? first.target.textContent;
    window.bounced = new Promise((resolve) => setTimeout(resolve, GAPS[taps++ % 3])).then(() => {
      const target = document.elementFromPoint(at.clientX, at.clientY);
      if (target.closest('button, input, textarea, [role=switch]')) {
        window.secondTapsThatLanded.push(name);
      }
      for (const type of ['mousedown', 'mouseup', 'click']) {
        target.dispatchEvent(new MouseEvent(type, at));
      }
    });
  };
  document.addEventListener('click', bounce, { capture: true });
}

test('a double tap on anything that opens or closes does what one tap does', async ({
  owner,
  page,
}) => {
  test.slow();
  await owner.setTime(NOW);
  await owner.arrive();
  const earlier = daily(1, Array(12).fill(5), { recoveryMinutes: 10, triggerDetail: 'Large' });
  await owner.restore(exportOf({ reactions: earlier }));
  await page.evaluate(bounceEveryTap);

  async function twice(...controls) {
    for (const control of controls) {
      await ('click' in Object(control) ? control : owner.button(control)).click();
      await page.evaluate(() => window.bounced);
    }
  }
  const open = (screen) =>
    twice('Open menu', page.getByRole('navigation').getByRole('button', { name: screen }));

  await test.step('the sheet, and the reaction’s screens', async () => {
    await twice('Log reaction', owner.sheet().getByRole('button', { name: 'Close' }));
    await twice('Log reaction', 'Noise', 'Fireworks', 'Save');
    await twice(/1 score to confirm/, 'Back');
    await open('History');
    await twice(historyRows(page).first(), 'Edit', 'Back', 'Add recovery time', 'Cancel', 'Back');

    // The left of the lowest row is where the detail screen has Delete.
    await page.mouse.click(60, page.viewportSize().height - 36);
    await page.evaluate(() => window.bounced);
    await twice('Delete', 'Undo', 'Filter', 'Show results', 'Filter', 'Cancel');
  });

  await test.step('events and walks', async () => {
    await twice('Add an event');
    await owner.field('What changed').fill('New harness');
    await twice('Back', 'Keep editing', 'Save', /New harness/, 'Back');
    await twice('Add a past walk', 'Back');
    await open('Home');
    await owner.setTime('2026-11-29T20:05:00+01:00');
    await twice('Start walk', 'Reaction!', /^Score 2:/, 'Save', 'Back', 'Start walk', 'Cancel');
    await twice(/^Biscuit is on a walk/, 'End walk', 'Save');
    await open('History');
    await twice(/^Walk/, 'Edit', 'Back', 'Delete', 'Cancel', 'Back');
  });

  await test.step('Insights, the dogs and Settings', async () => {
    await open('Insights');
    await twice(/^Dog.*(logs|reactions)/, 'Back', 'Share a summary', 'Back');
    await twice(/, switch dog$/, 'Cancel', /, switch dog$/, 'Add a dog', 'Back');
    await open('Dogs');
    await twice(/^Biscuit/, 'Add your own trigger');
    await owner.field('Your own trigger').fill('Skateboards');
    await twice('Add', 'Delete', 'Cancel', 'Save');
    await open('Map');
    await open('Trainers');
    await open('Settings');
    await twice(page.getByRole('switch', { name: /^Diagnostics/ }), 'Sign out', 'Cancel');
    await twice(/^Delete a dog.s data/, 'Cancel', 'Delete all data and account', 'Cancel');
    await twice('How your data is kept', 'Back');
  });

  // A score takes a second tap, which changes nothing, so that its neighbours need not wait.
  expect(await page.evaluate(() => window.secondTapsThatLanded)).toEqual([
    expect.stringMatching(/^Score 2:/),
  ]);
  await expect(page.getByRole('switch', { name: /^Diagnostics/ })).toBeChecked();
  const { files } = await downloadExport(owner);
  const parts = Object.keys(files).filter((name) => name.endsWith('.json'));
  const all = (kind) => parts.flatMap((name) => JSON.parse(files[name])[kind]);
  expect(all('dogs')).toMatchObject([{ knownTriggers: ['other:Skateboards'] }]);
  expect(all('walks')).toMatchObject([{ state: 'completed' }]);
  expect(all('events')).toMatchObject([{ label: 'New harness' }]);
  expect(all('reactions')).toMatchObject([
    ...earlier.reverse(),
    { triggerDetail: 'Fireworks', score: 7, scoreSource: 'preset', recoveryMinutes: null },
    { score: 2, walkId: all('walks')[0].id },
  ]);
});

test('two quick taps on different controls both count', async ({ owner, page }) => {
  await owner.onboard();
  await owner.tap('Log reaction');
  const centres = [];
  for (const control of [owner.button('Noise'), owner.button(/^Score 4:/), owner.button('Save')]) {
    await control.click({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    centres.push([x + width / 2, y + height / 2]);
  }
  for (const [x, y] of centres) await page.mouse.click(x, y);
  await expect(owner.text('Saved: Noise, score 4')).toBeVisible();
});
