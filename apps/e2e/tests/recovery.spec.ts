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
  await expect(page.getByRole('status')).toContainText('First recovery time');
  await owner.log({ score: 5, recovery: 25 });

  const tip = [
    '25 min; before this, Biscuit usually took 10 min.',
    'Increase the distance',
    'next walk shorter',
    'curve away',
  ];
  for (const part of tip) await expect(page.getByRole('status')).toContainText(part);
  await expectAccessible(page);
  await owner.tap('Close');
  await expect(owner.text(SLOWER)).toBeVisible();

  await owner.open('History');
  await owner.tap(/Settled in 25 min/);
  await expect(owner.text(tip[0])).toBeVisible();
});

test('an equal time is usual, a quicker one is acknowledged, and rest starts at 61 minutes', async ({
  owner,
  page,
}) => {
  const guidance = page.getByRole('status');
  await owner.log({ recovery: 60 });
  await expect(guidance).toContainText('First recovery time');
  await expect(guidance).not.toContainText(REST);
  await owner.log({ recovery: 60 });
  await expect(guidance).toContainText('Settled in the usual time');
  await owner.log({ recovery: 5 });
  await expect(guidance).toContainText('Quicker to settle than usual');
  await owner.log({ recovery: 61 });
  await expect(guidance).toContainText(new RegExp(`${REST}.*${SLOWER}`));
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
  await expect(owner.text('usually settles in 47.5 min (median of the last 2)')).toBeVisible();
  await expect(owner.text(REST)).toBeHidden();
});

test('the timer runs from the reaction, survives a restart, and one tap stores it', async ({
  owner,
  page,
}) => {
  await owner.log({ score: 4, chips: ['15 min ago'] });
  await expect(owner.text('Biscuit is recovering')).toBeVisible();
  await expect(page.getByRole('timer')).toContainText(/15:\d\d/);
  await expectAccessible(page);

  await owner.setTime(at('09:10'));
  await page.reload();
  await owner.tap('Settled');
  await expect(owner.text(/^Settled in 25 min/)).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();

  await owner.tap('Change recovery time', '20 min');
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
