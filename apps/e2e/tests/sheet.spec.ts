import { doubleTextSize, expectAccessible, expectNothingClipped } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { savedLogs } from '../support/saved-logs';

const WHOLLY = { ratio: 0.99 };
const SMALL_PHONE = { width: 320, height: 568 };

const expectOn = (control, on = true) => expect(control).toHaveAttribute('aria-pressed', `${on}`);

async function centreOf(control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2] as const;
}

test('trigger, score, distance and two details take 7 taps and no scrolling', async ({
  owner,
  page,
}) => {
  await owner.onboard('Biscuit', ['Person']);
  await owner.tap('Log reaction');
  await expectAccessible(page);
  const controls = ['Dog', /^Score 8:/, '5–15 m', 'Off lead', 'Large', 'Save'];
  for (const name of controls) {
    await expect(owner.button(name)).toBeInViewport(WHOLLY);
    await expect(owner.button(/^When/)).toBeInViewport(WHOLLY);
    if (name === 'Save') await expectAccessible(page);
    await owner.tap(name);
  }

  expect(owner.taps).toBe(7);
  expect(await savedLogs(owner)).toMatchObject([
    { triggerCategory: 'dog', score: 8, distanceBand: '5to15', triggerDetail: 'Off lead, Large' },
  ]);
});

test('the score is one control that takes a tap, a slide or a key', async ({ owner, page }) => {
  await owner.onboard();
  await owner.tap('Log reaction');
  await expect(owner.text('7?')).toBeVisible();
  await expectOn(owner.button(/^Score 7:/), false);

  await owner.tap(/^Score 7:/);
  await expect(owner.text('7?')).toBeHidden();
  await expectOn(owner.button(/^Score 7:/));

  const [from, to] = [
    await centreOf(owner.button(/^Score 7:/)),
    await centreOf(owner.button(/^Score 3:/)),
  ];
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 8 });
  await page.mouse.up();
  await expectOn(owner.button(/^Score 3:/));

  await page.getByRole('slider').press('ArrowRight');
  await owner.tap('Save');
  await expect(owner.text('Saved: Dog, score 4')).toBeVisible();
});

test('dragging the handle down closes the sheet', async ({ owner, page }) => {
  await owner.onboard();
  await owner.tap('Log reaction');
  const [, header] = await centreOf(owner.button('Close'));
  await page.mouse.move(195, header - 30);
  await page.mouse.down();
  await page.mouse.move(195, 800, { steps: 10 });
  await page.mouse.up();
  await expect(owner.sheet()).toBeHidden();
});

test('the name switches the dog, and the notice says whose log it was', async ({ owner, page }) => {
  await owner.onboard('Pip');
  await owner.addDog('Biscuit');
  const tapName = () =>
    owner
      .sheet()
      .getByRole('button', { name: /switch dog$/ })
      .click();
  await owner.tap('Log reaction');
  await tapName();
  await expectAccessible(page);
  await owner.tap('Save');
  await expect(owner.text('Pip · Saved: Dog, score 7')).toBeVisible();

  await owner.addDog('Moss');
  await owner.tap('Log reaction');
  await tapName();
  await owner.tap('Biscuit', 'Save');
  await expect(owner.text('Biscuit · Saved: Dog, score 7')).toBeVisible();
  await expect(owner.text('No logs yet')).toBeVisible();
});

test('Practice stays on for the rest of the walk, through calm taps and a restart', async ({
  owner,
  page,
}) => {
  await owner.onboard();
  await owner.tap('Start walk');
  await owner.log({ score: 5 }, 'Reaction!');
  await owner.log({ score: 2, chips: ['Practice'] }, 'Reaction!');
  await owner.tap('Stayed calm: Dog');
  await expect(owner.text('Stayed calm: Dog · Practice')).toBeVisible();

  await page.reload();
  await owner.tap(/on a walk/, 'Reaction!');
  await expectOn(owner.button('Practice'));
  await owner.tap('Save', 'End walk', 'Save', 'Log reaction');
  await expectOn(owner.button('Practice'), false);
  await owner.tap('Save');

  const practice = (await savedLogs(owner)).map(({ isPractice }) => isPractice);
  expect(practice).toEqual([false, true, true, true, false]);
});

test('Practice can be switched off again on the same walk', async ({ owner }) => {
  await owner.onboard();
  await owner.tap('Start walk');
  await owner.log({ chips: ['Practice'] }, 'Reaction!');
  await owner.tap('Reaction!');
  await expectOn(owner.button('Practice'));
  await owner.tap('Practice', 'Save', 'Reaction!');
  await expectOn(owner.button('Practice'), false);
});

test('Snap and Bite are offered for every trigger, and guidance follows at once', async ({
  owner,
  page,
}) => {
  await owner.onboard();
  await owner.tap('Log reaction');
  for (const trigger of ['Person', 'Noise', 'Vehicle', 'Unpredictable', 'Other', 'Dog']) {
    await owner.tap(trigger);
    await expect(owner.button(/^(Snap|Bite)$/)).toHaveCount(2);
  }
  await owner.tap('Bite', 'Save');
  await expect(page.getByRole('status')).toContainText(/if skin is broken/i);

  await owner.tap(/if skin is broken.*More/i);
  await expect(owner.text('After a bite')).toBeInViewport();
  await expectAccessible(page);
});

test('a behaviour of the owner’s own is offered again, and a typed "bite" is Bite', async ({
  owner,
  page,
}) => {
  await owner.onboard();
  await owner.tap('Log reaction', 'Your own behaviour', 'Add');
  await expect(page.getByRole('alert')).toBeVisible();
  await expectAccessible(page);
  await owner.field('Behaviour').fill(' Spin ');
  await owner.tap('Add', 'Your own behaviour');
  await owner.field('Behaviour').fill('BITE');
  await owner.tap('Add', 'Save');
  await owner.log({ trigger: 'Noise', chips: ['Spin'] });

  const behaviours = (await savedLogs(owner)).map((log) => log.behaviours);
  expect(behaviours).toEqual([['Spin', 'bite'], ['Spin']]);
});

test('"Stayed calm" stores no contradiction', async ({ owner }) => {
  await owner.onboard();
  await owner.tap('Log reaction', 'Lunge');
  await expect(owner.button('Stayed calm')).toBeHidden();
  await owner.tap('Lunge', /^Score 3:/, 'Stayed calm');
  await owner.tap('Log reaction', 'Person', 'Stayed calm');
  await owner.open('History');
  await owner.tap(/Person/);
  await expect(owner.text(/^Calm moment$/)).toBeVisible();
  await expect(owner.button('Add recovery time')).toBeHidden();
  await owner.tap('Edit', '60 min', 'Save');
  await expect(owner.text('Changes saved')).toBeVisible();
  await expect(owner.text(/^Calm moment$/)).toBeHidden();
  await owner.tap('Back');

  expect(await savedLogs(owner)).toMatchObject([
    { score: 3, scoreSource: 'chosen' },
    { score: 1, scoreSource: 'chosen', recoveryMinutes: 60 },
  ]);
});

test('a refused save scrolls to its first error', async ({ owner, page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await owner.setTime('2026-06-15T12:00:00+02:00');
  await owner.onboard();
  await owner.tap('Log reaction');
  await owner.field('Recovery minutes').fill('300');
  await owner.tap(/^When/);
  await page.getByLabel('Time', { exact: true }).fill('15:00');
  await owner.tap(/^When/);
  await owner.field('Note').fill('At the foot');

  await owner.tap('Save');
  await expect(owner.text('This cannot be in the future.')).toBeInViewport(WHOLLY);
  await owner.tap('Now', 'Save');
  await expect(owner.text('Enter whole minutes from 0 to 240.')).toBeInViewport(WHOLLY);
});

for (const large of [false, true]) {
  test(`long names and details stay inside a small phone${large ? ' with doubled text' : ''}`, async ({
    owner,
    page,
  }) => {
    if (large) await doubleTextSize(page);
    await page.setViewportSize(SMALL_PHONE);
    await owner.onboard('Pip');
    await owner.addDog('Sir Bartholomew Wigglesworth the Third');
    await owner.tap('Log reaction');
    await owner.field('Trigger detail').fill('x'.repeat(80));
    await owner.tap('Save', 'Log reaction');

    const chip = owner.button('x'.repeat(80));
    const [outer, inner] = [await chip.boundingBox(), await chip.getByText('x').boundingBox()];
    expect(inner.width).toBeLessThan(outer.width);
    await expectNothingClipped(page);
    await expectAccessible(page);
    if (!large) await expect(owner.button(/^Score 10:/)).toBeInViewport(WHOLLY);
  });
}
