import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';

test('an unexpected error shows a way back, with the log intact', async ({ owner, page }) => {
  await owner.onboard();
  await owner.log({ score: 2 });
  const today = await owner.button('Today: 1 calm').elementHandle();
  // Makes whatever next formats a date throw while it draws: History, if Home does not first.
  const repair = await page.evaluateHandle(() => {
    const { toISOString } = Date.prototype;
    const use = (value) => Reflect.set(Date.prototype, 'toISOString', value);
    use(null);
    return () => use(toISOString);
  });
  await today.evaluate((day) => day.click());

  await expect(owner.text('Something went wrong')).toBeVisible();
  await repair.evaluate((run) => run());
  await expectAccessible(page);
  await owner.tap('Back to Home');
  await expect(owner.button('Today: 1 calm')).toBeVisible();
});
