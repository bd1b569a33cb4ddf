import { sampleDog } from '@rdt/simulator';

import { expect, test } from '../support/fixtures';
import {
  cycle,
  daily,
  dailyWalks,
  daysAgo,
  NOW,
  openInsights,
  scroller,
} from '../support/insights';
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
  await expect(owner.button(/^Noise.*Score [89]/)).toHaveCount(2);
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
  const chart = page.getByRole('img', { name: /^Reactions by hour/ });
  const noon = (await chart.getByText('12:00').boundingBox())!;
  const left = (await chart.boundingBox())!.x;
  await chart.click({ position: { x: noon.x + noon.width / 2 - left, y: 30 } });
  await owner.tap(/^12:00–13:00/);
  await expect(owner.button(/^Dog.*Score \d/)).toHaveText([/12:00.*9/]);
});

test('rarer reactions show beside a steady score', async ({ owner }) => {
  const walks = [...dailyWalks(30, 20), ...dailyWalks(1, 20)];
  const reactions = [...daily(30, cycle(20, [7])), ...daily(1, [7, 7, 7])].map((each, index) => ({
    ...each,
    walkId: walks[index]!.id,
  }));
  await openInsights(owner, exportOf({ reactions, walks }));
  await expect(owner.text('Scores are holding steady')).toBeVisible();
  await expect(owner.button(/^Reactions of 4 or more per walk/)).toContainText('1.0 → 0.15');
  await expect(owner.text('Still needs work')).toBeVisible();
});

test('more calm taps are not passed off as a clear change', async ({ owner }) => {
  const scores = cycle(20, [5, 6, 7, 6]);
  const taps = daily(1, cycle(10, [1]), { scoreSource: 'calmTap' });
  const reactions = [...daily(30, scores), ...daily(1, scores), ...taps];
  await openInsights(owner, exportOf({ reactions }));
  await expect(owner.text('Scores are improving')).toBeVisible();
  await expect(owner.text(/more calm moments being logged/)).toHaveCount(2);
  await expect(owner.text('Early sign')).toHaveCount(2);
  await expect(owner.text('Clear change')).toHaveCount(0);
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
  await expect(owner.text('With dogs, scores were higher for “Off lead”')).toBeVisible();
  await owner.tap('Off lead, average score 8.5, 12 reactions');
  await expect(owner.button(/^Dog · .*Score \d/)).toHaveText(Array(12).fill(/Off lead.*[89]/));
  await owner.tap('Back', 'Other dogs, average score 3.5, 12 reactions');
  await expect(owner.button(/^Dog · .*Score \d/)).toHaveText(Array(12).fill(/Large.*[34]/));
});

test('without a pattern or a recovery time, it says what would bring one', async ({ owner }) => {
  const reactions = [...daily(1, [4, 5, 6]), ...daily(5, [7], { scoreSource: 'preset' })];
  await openInsights(owner, exportOf({ reactions }));
  await expect(owner.text('No clear pattern yet')).toBeVisible();
  await expect(owner.text('Confirm the 1 score that was left at 7.')).toBeVisible();
  await expect(owner.text(/tap “Settled” once Biscuit is back to normal/)).toBeVisible();
});

test('recovery shows the median, what it rests on, and the guidance', async ({ owner }) => {
  const reactions = [90, 20, 10, 0, 0, null].flatMap((recoveryMinutes, index) =>
    daily(index + 1, [index ? 5 : 9], { recoveryMinutes }),
  );
  await openInsights(owner, exportOf({ reactions }));
  await expect(owner.text(/consult a qualified trainer or vet/)).toBeVisible();
  await expect(owner.text('90 min; before this, Biscuit usually took 5 min.')).toBeVisible();
  await expect(owner.button('High (7–10), 1 time, 90 min')).toBeVisible();
  await owner.tap(/^Usually 10 min Median of the last 5 .* 0 min to 20 min/);
  await expect(owner.button(/^Dog.*Score \d/)).toHaveCount(5);
});

test('a dog that is never walked is told nothing about walks', async ({ owner, page }) => {
  await openInsights(owner, sampleDog('noise-reactive', NOW));
  await expect(owner.text('Scores are worsening')).toBeVisible();
  await expect(owner.text('Most challenging: Noise')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(/per walk|\b0 (walks|reactions)/);
});

test('a new range keeps the place, and leaves the verdict as it was', async ({ owner, page }) => {
  await openInsights(owner, sampleDog('dog-reactive', NOW));
  const recent = owner.button(/^Last 4 weeks, average/);
  const before = await recent.innerText();
  await expect(owner.text('How long to settle?')).toBeVisible();
  await scroller(page).evaluate((view) => (view.scrollTop = 900));
  const average = await owner.text(/^Average \d/).innerText();
  await owner.tap('52 weeks');
  await expect(owner.text(/^Average \d/)).not.toHaveText(average);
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
      const shown = document.body.innerText;
      if (/Getting to know Pip[^]*Average 2\.0|Log a few/.test(shown)) throw new Error(shown);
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
