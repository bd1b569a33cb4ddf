import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';

test('an unexpected error shows a way back, with the log intact', async ({ owner, page }) => {
  await owner.onboard();
  await owner.log({ score: 2 });
  // Makes the next screen that formats a date throw while it draws.
  const repair = await page.evaluateHandle(() => {
    const { toISOString } = Date.prototype;
    const use = (value) => Reflect.set(Date.prototype, 'toISOString', value);
    use(null);
    return () => use(toISOString);
  });
  await owner.tap('Today: 1 calm');

  await expect(owner.text('Something went wrong')).toBeVisible();
  await repair.evaluate((run) => run());
  await expectAccessible(page);
  await owner.tap('Back to Home');
  await expect(owner.button('Today: 1 calm')).toBeVisible();
});
