import { sampleDog } from '@rdt/simulator';

import { doubleTextSize, expectAccessible, expectNothingClipped } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { daily, dateAgo, expectLabelsApart, NOW, openInsights } from '../support/insights';
import { anEvent, exportOf } from '../support/records';

test.use({ viewport: { width: 320, height: 568 } });

const LONG_DETAIL = 'The neighbour’s very large wolfhound behind the green gate at the far end';

function fullDog() {
  const file = sampleDog('mixed', NOW);
  const fields = { dogId: file.dogs[0]!.id, triggerDetail: LONG_DETAIL, recoveryMinutes: 240 };
  const practice = daily(1, [2, 3], {
    dogId: fields.dogId,
    isPractice: true,
    distanceBand: 'gt30',
  });
  return {
    ...file,
    reactions: [...file.reactions, ...daily(1, Array(8).fill(10), fields), ...practice],
    events: [anEvent(dateAgo(40), { dogId: fields.dogId, label: LONG_DETAIL })],
  };
}

for (const textSize of ['100%', '200%']) {
  test(`every page of Insights can be read at ${textSize}`, async ({ owner, page }) => {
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
    for (const [row, heading] of [
      [/^Scores are /, 'Is it getting better?'],
      [new RegExp(`^${LONG_DETAIL}`), 'Did it make a difference?'],
      [/^Higher scores for “The neighbour/, 'What makes it harder?'],
      [/^2 set-ups/, 'Practice'],
      [/^Usually \d/, 'How long to settle?'],
    ] as const) {
      await owner.tap(row);
      await check(heading);
      await owner.tap('Back');
    }
    await owner.tap('All', /^Dog, \d+ logs/);
    await expect(owner.text('How long to settle?')).toBeVisible();
    await check('Dog');
    await expectLabelsApart(page);
    await owner.tap(new RegExp(`^${LONG_DETAIL}, 8 (logs|reactions)`));
    await check(LONG_DETAIL);
    await owner.tap(/^Usually 4 hours/);
    await check('Recovery times');
  });
}

test('the pages with too little to show can be read', async ({ owner, page }) => {
  await openInsights(owner, exportOf({ reactions: daily(1, [5]) }));
  await expect(owner.text(/^Log a few more/)).toBeVisible();
  await expectAccessible(page);
  await owner.tap('Dog');
  await expectAccessible(page);
});
