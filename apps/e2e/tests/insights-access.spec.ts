import { sampleDog } from '@rdt/simulator';

import { doubleTextSize, expectAccessible, expectNothingClipped } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { daily, expectLabelsApart, NOW, openInsights } from '../support/insights';
import { exportOf } from '../support/records';

test.use({ viewport: { width: 320, height: 568 } });

const LONG_DETAIL = 'The neighbour’s very large wolfhound behind the green gate at the far end';

function fullDog() {
  const file = sampleDog('mixed', NOW);
  const fields = { dogId: file.dogs[0]!.id, triggerDetail: LONG_DETAIL, recoveryMinutes: 240 };
  return { ...file, reactions: [...file.reactions, ...daily(1, Array(8).fill(10), fields)] };
}

for (const textSize of ['100%', '200%']) {
  test(`Insights, a category and a list can be read at ${textSize}`, async ({ owner, page }) => {
    test.slow();
    if (textSize === '200%') await doubleTextSize(page);
    await openInsights(owner, fullDog());
    await expect(owner.text('How long to settle?')).toBeVisible();
    for (const weeks of [4, 12, 52]) {
      await owner.tap(`${weeks} weeks`);
      const axis = page.getByRole('img', { name: /^Average score/ }).locator('text');
      await expect(axis.nth(4)).toHaveText({ 4: '2 Nov', 12: '7 Sep', 52: '1 Dec' }[weeks]!);
      await expectLabelsApart(page);
    }
    const check = async (heading: string) => {
      await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
      await expectNothingClipped(page);
      await expectAccessible(page);
    };
    await check('Insights');
    await owner.tap('Dog: details and what helps', /^Scores are /);
    await expect(owner.text('How long to settle?')).toBeVisible();
    await check('Dog');
    await expectLabelsApart(page);
    await owner.tap(new RegExp(`^${LONG_DETAIL}, 8 reactions`));
    await check(LONG_DETAIL);
  });
}

test('the pages with too little to show can be read', async ({ owner, page }) => {
  await openInsights(owner, exportOf({ reactions: daily(1, [5]) }));
  await expect(owner.text(/^Log a few more/)).toBeVisible();
  await expectAccessible(page);
  await owner.tap('Dog: details and what helps');
  await expectAccessible(page);
});
