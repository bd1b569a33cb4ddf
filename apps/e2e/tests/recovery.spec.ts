import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';

const at = (time, day = 15) => `2026-06-${day}T${time}:00+02:00`;
const SLOWER = 'Slower to settle than usual';
const REST = 'consult a qualified trainer or vet';

test.beforeEach(async ({ owner }) => {
  await owner.setTime(at('09:00'));
  await owner.onboard();
});

test('acceptance 8: recovery above median', async ({ owner, page }) => {
  await owner.log({ score: 5, recovery: 10 });
  await owner.log({ score: 5, recovery: 25 });

  const advice = 'Increase the distance from triggers, and keep the next walk shorter.';
  await expect(page.getByRole('status')).toContainText(
    `Slower than usual (10 min before). ${advice}`,
  );
  await expectAccessible(page);
  await owner.tap('Close', new RegExp(`^${SLOWER} Today: 25 min to settle.*${advice}`));
  await expect(owner.button('Edit')).toBeVisible();
  for (const part of ['Before this, Biscuit usually took 10 min.', advice, 'Reward a calm look']) {
    await expect(owner.text(part)).toBeVisible();
  }
});

test('a usual time gets advice, a quicker one is acknowledged, and rest starts at 61 minutes', async ({
  owner,
  page,
}) => {
  const guidance = page.getByRole('status');
  await owner.log({ score: 8, recovery: 60 });
  await expect(guidance).toContainText('Reward a calm look');
  await expect(guidance).not.toContainText(REST);
  await owner.log({ trigger: 'Person', chips: ['Visitor'], score: 8, recovery: 60 });
  await expect(guidance).toContainText('before visitors come in');
  await owner.log({ recovery: 5 });
  await expect(guidance).toContainText('Quicker to settle than usual');
  await owner.log({ recovery: 61 });
  await expect(guidance).toContainText(new RegExp(`${REST}.*Slower than usual`));
});

test('the longest guidance leaves most of the screen, and Home states the time once', async ({
  owner,
  page,
}) => {
  await owner.log({ trigger: 'Noise', chips: ['Fireworks'], score: 8, recovery: 10 });
  await owner.log({ trigger: 'Noise', chips: ['Fireworks'], score: 8, recovery: 70 });
  const notice = page.getByRole('status');
  await expect(notice).toContainText('an inner room, and keep the next outing shorter');
  expect((await notice.boundingBox()).height).toBeLessThan(page.viewportSize().height / 4);
  await expect(owner.text('70 min')).toHaveCount(1);
});

test('a bite has its guidance on saving, on the reaction, and on Home for three days', async ({
  owner,
  page,
}) => {
  const onHome = owner.text('Go gently with Biscuit for now');
  await owner.log({ score: 9, chips: ['Bite'] });
  await expect(page.getByRole('status')).toContainText('if skin is broken, wash it');
  await expect(onHome).toBeInViewport();
  await expect(page.getByRole('timer')).toBeVisible();
  await expectAccessible(page);

  await owner.tap(/More$/);
  await expect(owner.button('Edit')).toBeVisible();
  await expect(owner.text('Local rules may require a report.')).toBeVisible();

  await owner.setTime(at('23:00', 17));
  await page.reload();
  await expect(onHome).toBeVisible();
  await owner.setTime(at('00:05', 18));
  await owner.returnToApp();
  await expect(onHome).toBeHidden();
});

test('a snap has its guidance on saving and on the reaction', async ({ owner, page }) => {
  await owner.log({ score: 3, chips: ['Snap'] });
  await expect(page.getByRole('status')).toContainText('punish nothing, and ask a vet');
  await owner.tap(/More$/);
  await expect(owner.text('do not test it again')).toBeVisible();
  await expect(owner.text('If skin is broken')).toBeHidden();
});

test('rest advice outlasts a quick recovery, for three days', async ({ owner }) => {
  await owner.log({ score: 8, recovery: 90 });
  await owner.setTime(at('15:00'));
  await owner.log({ score: 4, recovery: 5 });
  await owner.tap('Close');
  await expect(owner.text('A restful day would suit Biscuit')).toBeVisible();
  await expect(owner.text(REST)).toBeVisible();

  await owner.setTime(at('09:00', 18));
  await owner.returnToApp();
  await expect(owner.text('Usual recovery: 47.5 min')).toBeVisible();
  await expect(owner.text(REST)).toBeHidden();
});

test('the timer runs from the reaction, survives a restart, and one tap stores it', async ({
  owner,
  page,
}) => {
  await owner.log({ score: 4, when: '15 min ago' });
  await expect(owner.text('Biscuit is recovering')).toBeVisible();
  await expect(page.getByRole('timer')).toContainText(/15:\d\d/);
  await expectAccessible(page);

  await owner.setTime(at('09:10'));
  await page.reload();
  await owner.tap('Settled');
  await expect(owner.text(/^Settled in 25 min/)).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();

  await owner.tap(/More$/, 'Change recovery time', '20 min');
  await expectAccessible(page);
  await owner.tap('Save');
  await expect(owner.text(/^Settled in 20 min/)).toBeVisible();
});

test('the timer passes to a newer reaction, shows on a walk, and can be dismissed', async ({
  owner,
  page,
}) => {
  await owner.log({ score: 6 });
  await owner.setTime(at('09:20'));
  await owner.tap('Start walk');
  await expect(page.getByRole('timer')).toContainText(/(19|20):\d\d/);
  await owner.log({ score: 8 }, 'Reaction!');
  await expect(page.getByRole('timer')).toContainText(/\D0:\d\d/);

  await owner.tap('Dismiss timer');
  await expect(page.getByRole('timer')).toBeHidden();
  await page.reload();
  await expect(owner.text('to learn how long it takes')).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();
});

test('past an hour, "Settled" asks first', async ({ owner, page }) => {
  await owner.log({ score: 6 });
  await owner.setTime(at('10:15'));
  await owner.tap('Settled');
  await expect(owner.text('Did it take 75 min?')).toBeVisible();
  await owner.tap('Cancel');
  await expect(page.getByRole('timer')).toBeVisible();

  await owner.tap('Settled', 'Save');
  await expect(page.getByRole('status')).toContainText(REST);
});

test.describe('the morning after fireworks', () => {
  const QUESTION = 'How long did Biscuit take to settle?';

  test.beforeEach(async ({ owner }) => {
    await owner.setTime(at('22:00'));
    await owner.log({ trigger: 'Noise', score: 9, chips: ['Fireworks'] });
    await owner.setTime(at('08:00', 16));
  });

  test('Home asks, and offers "4 hours or more"', async ({ owner, page }) => {
    await page.reload();
    await expect(owner.text(QUESTION)).toBeVisible();
    await expect(page.getByRole('timer')).toBeHidden();
    await expectAccessible(page);

    await owner.tap('4 hours or more');
    await expect(owner.text(/^Settled in 4 hours or more/)).toBeVisible();
    await expect(owner.text(QUESTION)).toBeHidden();
  });

  test('"Not sure" invents nothing, and is not asked again', async ({ owner, page }) => {
    await owner.returnToApp();
    await owner.tap('Not sure');
    await expect(owner.text(QUESTION)).toBeHidden();
    await page.reload();
    await expect(owner.text('to learn how long it takes')).toBeVisible();
    await expect(owner.text(QUESTION)).toBeHidden();
  });
});
