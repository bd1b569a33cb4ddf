import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { savedLogs } from '../support/saved-logs';

const QUESTION = 'How long did Biscuit take to settle?';
const HERE = { latitude: 52.5621, longitude: -1.8512 };

const setClockTime = (page, time) => page.getByLabel('Time', { exact: true }).fill(time);

async function logAt(owner, time) {
  await owner.tap('Log reaction', /^When/);
  await setClockTime(owner.page, time);
  await owner.tap('Save');
}

async function editOnlyLog(owner) {
  await owner.open('History');
  await owner.tap(/Dog.*Score/, 'Edit');
}

test.beforeEach(async ({ owner }) => {
  await owner.setTime('2026-06-15T21:00:05+02:00');
  await owner.onboard();
});

test('a late entry is asked how long it took, and not timed', async ({ owner, page }) => {
  await logAt(owner, '18:45');
  await expect(owner.text(QUESTION)).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();
  await expect(owner.text('Biscuit is recovering')).toBeHidden();
  await expectAccessible(page);

  await owner.tap('20 min');
  await expect(owner.text('Settled in 20 min')).toBeVisible();
  await owner.tap('Undo');
  await expect(owner.text('Undone')).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();
});

test('"Still recovering" starts the timer from the reaction’s time', async ({ owner, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await owner.log({ when: '30 min ago' });
  await expect(owner.button('Still recovering')).toBeInViewport({ ratio: 0.99 });
  await owner.tap('Still recovering');
  await expect(owner.text('Timer started')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('timer')).toContainText(/3[01]:\d\d/);
  expect((await savedLogs(owner))[0].occurredAt).toMatch(/T20:3\d:00(\.000)?\+02:00$/);
});

test('"Still recovering" is not offered where no timer could run', async ({ owner }) => {
  await logAt(owner, '08:00');
  await expect(owner.text(QUESTION)).toBeVisible();
  await expect(owner.button('Still recovering')).toBeHidden();
});

test('dismissing the timer can be undone', async ({ owner, page }) => {
  await owner.log();
  await owner.tap('Dismiss timer');
  await expect(page.getByRole('timer')).toBeHidden();
  await owner.tap('Undo');
  await expect(page.getByRole('timer')).toBeVisible();
});

test('dating a reaction back in Edit drops its position and its timer, and Undo returns both', async ({
  owner,
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(HERE);
  // The browser stamps its fixes by the real clock.
  await owner.setTime(new Date().toISOString());
  await owner.log();
  await editOnlyLog(owner);
  await expect(owner.button('Remove location')).toBeVisible();
  await expect(owner.text('52.56')).toBeHidden();
  await page.getByLabel('Date', { exact: true }).fill('2026-06-14');
  await owner.tap('Save');
  await expect(owner.text(QUESTION)).toBeVisible();

  await owner.tap('Undo');
  await expect(owner.text('Undone')).toBeVisible();
  await owner.tap('Back');
  await owner.open('Home');
  await expect(page.getByRole('timer')).toBeVisible();
  await editOnlyLog(owner);
  await expect(owner.button('Remove location')).toBeVisible();
  await page.getByLabel('Date', { exact: true }).fill('2026-06-14');
  await owner.tap('Save');
  await expect(owner.text(QUESTION)).toBeVisible();
  await owner.tap('Back');
  expect(await savedLogs(owner)).toMatchObject([{ lat: null, lng: null }]);
});

for (const wrong of ['2027-06-15T21:00:00+02:00', '2026-06-15T23:30:00+02:00']) {
  test(`a log from ${wrong} takes neither the timer nor Settled, and can be corrected`, async ({
    owner,
    page,
  }) => {
    await owner.log({ trigger: 'Noise', score: 6 });
    await owner.setTime(wrong);
    await owner.log({ trigger: 'Person', score: 9 });
    await owner.setTime('2026-06-15T21:12:10+02:00');
    await owner.returnToApp();
    await expect(page.getByRole('timer')).toContainText(/1[12]:\d\d/);
    await owner.tap('Settled');

    await owner.open('History');
    await owner.tap(/Person.*Score 9/);
    await expectAccessible(page);
    await owner.tap('Correct the time', 'Now', 'Save');
    await expect(owner.text('Today, 21:12')).toBeVisible();
    await expect(owner.button('Correct the time')).toBeHidden();
    await owner.tap('Back');
    expect(await savedLogs(owner)).toMatchObject([
      { triggerCategory: 'noise', recoveryMinutes: 12 },
      { triggerCategory: 'person', recoveryMinutes: null },
    ]);
  });
}
