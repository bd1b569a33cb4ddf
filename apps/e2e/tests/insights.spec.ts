import { sampleDog } from '@rdt/simulator';

import { expect, test } from '../support/fixtures';
import { cycle, daily, daysAgo, listed, NOW, openInsights, scroller } from '../support/insights';
import { aDog, aReaction, exportOf } from '../support/records';

const TOO_FEW = 'Log a few more reactions to see trends.';
const noise = { triggerCategory: 'noise' } as const;

/** Notes each time that the text is on show, however briefly. Returns a way to ask. */
async function watchFor(page, text: string) {
  await page.evaluate((wanted) => {
    new MutationObserver(() => {
      if (document.body.innerText.includes(wanted)) document.body.dataset.seen = wanted;
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  }, text);
  return () => page.evaluate(() => document.body.dataset.seen !== undefined);
}

test('acceptance 5: too little data for insights', async ({ owner, page }) => {
  await owner.onboard();
  await owner.log({ score: 3 });
  await owner.log({ score: 2 });
  await owner.open('Insights');
  await expect(owner.text(TOO_FEW)).toBeVisible();

  await owner.open('Home');
  await owner.log({ score: 1 });
  const seen = await watchFor(page, TOO_FEW);
  await owner.open('Insights');
  await expect(owner.text('Average 2.0')).toBeVisible();
  expect(await seen()).toBe(false);
});

test('acceptance 6: improvement detected', async ({ owner }) => {
  const reactions = [...daily(35, [7, 6, 8, 7]), ...daily(3, [4, 3, 5, 4])];
  await openInsights(owner, exportOf({ reactions }));
  await expect(owner.text('Scores are improving')).toBeVisible();
  await expect(owner.button('Last 4 weeks, average score 4.0, 4 reactions')).toBeVisible();
  await owner.tap('4 weeks before, average score 7.0, 4 reactions');
  await expect(owner.button(/^Dog.*Oct.*Score \d/)).toHaveCount(4);
});

test('acceptance 7: most challenging category', async ({ owner }) => {
  const reactions = [...daily(1, [3, 4]), ...daily(3, [8, 9], noise)];
  await openInsights(owner, exportOf({ reactions }));
  await expect(owner.text('Most challenging: Noise')).toBeVisible();
  await expect(owner.button(/^(Dog|Noise), 2 reactions/)).toHaveText([
    /^Noise.*8\.5/,
    /^Dog.*3\.5/,
  ]);
  await owner.tap(/^Noise, 2 reactions/);
  await expect(owner.text('Only 2 reactions in the last 4 weeks.')).toBeVisible();
  await owner.tap('See 2 reactions');
  await expect(listed(owner)).toHaveText([/Noise.*:008/, /Noise.*:009/]);
});

test('a single reaction is listed last, as too few to rank', async ({ owner }) => {
  await openInsights(
    owner,
    exportOf({ reactions: [...daily(1, [10], noise), ...daily(2, [5, 6])] }),
  );
  await expect(owner.text('Most challenging: Dog')).toBeVisible();
  await expect(owner.button(/^(Dog|Noise), \d reaction/)).toHaveText([
    /^Dog/,
    /^Noise.*too few to rank/,
  ]);
});

test('a week that spans New Year is one week in every chart', async ({ owner, page }) => {
  const on = (date, score) =>
    aReaction(`${date}T10:00:00+01:00`, { score, recoveryMinutes: score });
  const reactions = [on('2026-12-31', 8), on('2027-01-03', 4), on('2027-01-04', 2)];
  await openInsights(owner, exportOf({ reactions }), '2027-01-05T12:00:00+01:00');
  await expect(page.getByRole('img', { name: /^Average score/ })).toHaveAccessibleName(
    /10\. Week of 28 Dec: 6\.0\. Week of 4 Jan: 2\.0\.$/,
  );
  await expect(page.getByRole('img', { name: /^Average recovery/ })).toHaveAccessibleName(
    /week\. Week of 28 Dec: 6 min\. Week of 4 Jan: 2 min\.$/,
  );
});

test('an empty week is a gap, and a tap on a week leads to its logs', async ({ owner, page }) => {
  await openInsights(owner, exportOf({ reactions: [...daily(15, [6, 8]), ...daily(1, [5])] }));
  const chart = page.getByRole('img', { name: /^Average score/ });
  // The selected week has a second, larger dot.
  await expect(chart.getByTestId('week-dot')).toHaveCount(3);
  await expect(chart.locator('path[d*="L"]')).toHaveCount(0);

  await chart.getByTestId('week-dot').first().click();
  await expect(owner.text('Week of 9 Nov: 7.0')).toBeVisible();
  await owner.tap('Later week');
  await expect(owner.text('Week of 23 Nov: 5.0')).toBeVisible();
  await owner.tap('Earlier week', /^Week of 9 Nov/);
  await expect(owner.button(/^Dog.*Score [68]/)).toHaveCount(2);
});

test('a tap on an hour leads to its logs', async ({ owner, page }) => {
  const atNoon = aReaction(daysAgo(1, 12), { score: 9 });
  await openInsights(owner, exportOf({ reactions: [...daily(1, [4, 4]), atNoon] }));
  await expect(owner.text('Most often 09:00–10:00')).toBeVisible();
  await expect(page.getByTestId('hour-bar')).toHaveCount(2);
  const chart = page.getByRole('img', { name: /^Reactions by hour/ });
  const noon = (await chart.getByText('12:00').boundingBox())!;
  const left = (await chart.boundingBox())!.x;
  await chart.click({ position: { x: noon.x + noon.width / 2 - left, y: 30 } });
  await owner.tap(/^12:00–13:00/);
  await expect(owner.button(/^Dog.*Score \d/)).toHaveText([/12:00.*9/]);
});

test('with enough reactions only before the range, a longer one is offered', async ({ owner }) => {
  await openInsights(owner, exportOf({ reactions: daily(120, [4, 5, 6]) }));
  await expect(owner.text('No reactions in the last 12 weeks.')).toBeVisible();
  await expect(owner.text(TOO_FEW)).toHaveCount(0);
  await owner.tap('Show 52 weeks');
  await expect(owner.text('Average 5.0')).toBeVisible();
  await expect(owner.button('52 weeks')).toHaveAttribute('aria-pressed', 'true');
});

test('a pattern gives both averages, and each opens its own logs', async ({ owner }) => {
  const reactions = cycle(24, [3, 8, 4, 9]).map((score, index) =>
    aReaction(daysAgo(index + 1), { score, triggerDetail: score > 5 ? 'Off lead' : 'Large' }),
  );
  const tap = daily(2, [1], { scoreSource: 'calmTap', triggerDetail: 'Off lead' });
  await openInsights(owner, exportOf({ reactions: [...reactions, ...tap] }));
  await owner.tap('Higher scores for “Off lead” Average 8.5, other dogs 3.5');
  await expect(owner.text(/^This is what the log shows, not why/)).toBeVisible();
  await owner.tap('Off lead, average score 8.5, 12 reactions');
  await expect(owner.button(/^Dog · .*Score \d/)).toHaveText(Array(12).fill(/Off lead.*[89]/));
  await owner.tap('Back', 'Other dogs, average score 3.5, 12 reactions');
  await expect(owner.button(/^Dog · .*Score \d/)).toHaveText(Array(12).fill(/Large.*[34]/));
});

test('without a pattern or a recovery time, it says what would bring one', async ({ owner }) => {
  const reactions = [...daily(1, [4, 5, 6]), ...daily(5, [7], { scoreSource: 'preset' })];
  await openInsights(owner, exportOf({ reactions }));
  await expect(owner.text('No clear pattern yet')).toBeVisible();
  await expect(owner.text('Patterns tend to show from about 60 scores.')).toBeVisible();
  await expect(owner.text(/to confirm|left at 7/)).toHaveText(['1 score to confirm']);
  await expect(owner.text(/tap “Settled” once Biscuit is back to normal/)).toBeVisible();
});

test('recovery shows the median, and its list is headed by minutes', async ({ owner, page }) => {
  const reactions = [90, 20, 10, 0, 0, null].flatMap((recoveryMinutes, index) =>
    daily(index + 1, [index ? 5 : 9], { recoveryMinutes }),
  );
  await openInsights(owner, exportOf({ reactions }));
  await owner.tap(/^Usually 10 min From the last 5 recoveries/);
  await expect(owner.button('High (7–10), 1 time, 90 min')).toBeVisible();
  await owner.tap(/^Usually 10 min .* Half took 0 min to 20 min/);
  await expect(listed(owner)).toHaveCount(5);
  await expect(page.getByRole('group', { name: /: / })).toHaveText([
    '10 minUsually',
    '24 minAverage',
  ]);
});

test('a young log opens on 4 weeks, and its one trigger is not ranked', async ({ owner, page }) => {
  await openInsights(owner, exportOf({ reactions: daily(1, [4, 5, 6]) }));
  await expect(owner.button('4 weeks')).toHaveAttribute('aria-pressed', 'true');
  await expect(owner.button('Dog, 3 reactions, average score 5.0')).toBeVisible();
  await expect(owner.text(/Most challenging/)).toHaveCount(0);
  await expect(page.getByTestId('bar')).toHaveCount(0);
  await owner.tap('Share a summary');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(/summary/i);
});

test('calm taps are counted as calm moments, never as reactions', async ({ owner, page }) => {
  const reactions = [...daily(1, [4, 5, 6]), ...daily(4, [1, 1], { scoreSource: 'calmTap' })];
  await openInsights(owner, exportOf({ reactions }));
  await expect(owner.button(/^Dog, 5 logs/)).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('5 reactions');
  await owner.tap(/^Average 3.4 5 logs/);
  await expect(page.getByRole('group', { name: /: / })).toHaveText([
    '3Reactions',
    '2Calm moments',
    '3.4Avg score',
  ]);
});

for (const name of ['mixed', 'dog-reactive'] as const) {
  test(`the ${name} sample's page is at most 2,530 points and 266 words`, async ({
    owner,
    page,
  }) => {
    await openInsights(owner, sampleDog(name, NOW));
    await expect(owner.text('How long to settle?')).toBeVisible();
    await expect(owner.button(/^Add an event/)).toBeVisible();
    const { height, text } = await scroller(page).evaluate((view: HTMLElement) => ({
      height: view.scrollHeight,
      text: view.innerText,
    }));
    expect(height).toBeLessThanOrEqual(2530);
    expect(text.split(/\s+/).filter((word) => /\w/.test(word)).length).toBeLessThanOrEqual(266);
  });
}

test('a dog that is never walked is told nothing about walks', async ({ owner, page }) => {
  await openInsights(owner, sampleDog('noise-reactive', NOW));
  await expect(owner.text('Scores are worsening')).toBeVisible();
  await expect(owner.text('How long to settle?')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(/a walk|\b0 (walks|reactions)/);
});

test('a new range keeps the place, and leaves the verdict as it was', async ({ owner, page }) => {
  await openInsights(owner, sampleDog('dog-reactive', NOW));
  const recent = owner.button(/^Last 4 weeks, average/);
  const before = await recent.innerText();
  await expect(owner.text('How long to settle?')).toBeVisible();
  await scroller(page).evaluate((view) => (view.scrollTop = 900));
  const average = await owner.text(/^Average \d\.\d$/).innerText();
  await owner.tap('52 weeks');
  await expect(owner.text(/^Average \d\.\d$/)).not.toHaveText(average);
  expect(await scroller(page).evaluate((view) => view.scrollTop)).toBe(900);
  expect(await recent.innerText()).toBe(before);
});

test("one dog's figures never show under another's name", async ({ owner, page }) => {
  const dogs = [aDog(), aDog({ id: 'pip', name: 'Pip' })];
  const reactions = [...daily(1, [2, 2, 2]), ...daily(1, [9, 9, 9], { dogId: 'pip' })];
  await openInsights(owner, exportOf({ dogs, reactions }));
  await owner.switchTo('Biscuit');
  await expect(owner.text('Average 2.0')).toBeVisible();
  await page.evaluate(() =>
    new MutationObserver(() => {
      const shown = document.querySelector('[aria-label^="Pip, switch"]')
        ? document.body.innerText
        : '';
      if (/Pip[^]*(Average|score of) 2\.0|Log a few/.test(shown)) throw new Error(shown);
    }).observe(document.body, { subtree: true, childList: true, characterData: true }),
  );
  await owner.switchTo('Pip');
  await expect(owner.text('Average 9.0')).toBeVisible();
});

test('a long list keeps its place after Back, and follows a deletion', async ({ owner, page }) => {
  const reactions = cycle(300, [5]).map((score, index) =>
    aReaction(daysAgo(1, 9 - index), { score, triggerDetail: `No. ${index + 1}` }),
  );
  await openInsights(owner, exportOf({ reactions }));
  await owner.tap(/^Average 5\.0/);
  const row = (number) => owner.button(new RegExp(`^Dog · No\\. ${number} `));
  await expect(row(1)).toBeVisible();
  await expect(row(300)).toHaveCount(0);
  await expect(async () => {
    await scroller(page).evaluate((view) => (view.scrollTop += 1500));
    await expect(row(250)).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await row(250).click();
  // Long enough for the hidden list to measure itself again.
  await page.waitForTimeout(1000);
  await owner.tap('Back');
  await expect(row(250)).toBeInViewport();
  await expect(row(50)).toHaveCount(0);

  await row(250).click();
  await owner.tap('Delete');
  await expect(row(251)).toBeInViewport();
  await expect(row(250)).toHaveCount(0);
});
