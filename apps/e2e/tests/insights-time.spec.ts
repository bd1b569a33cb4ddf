import { expect, test } from '../support/fixtures';
import {
  cycle,
  daily,
  daysAgo,
  expectLabelsApart,
  listed,
  openInsights,
  scroller,
} from '../support/insights';
import { aReaction, exportOf } from '../support/records';
import { startWeeksOnSunday } from '../support/sunday-weeks';

const eightWeeks = () => exportOf({ reactions: daily(0, cycle(60, [5]), { recoveryMinutes: 5 }) });

test("a trigger's page opens afresh, on Insights' range", async ({ owner }) => {
  await openInsights(owner, eightWeeks());
  await owner.tap('4 weeks', /^Dog, 28 reactions/, '52 weeks');
  await expect(owner.text(/^60 reactions/).first()).toBeVisible();
  await owner.tap('Back');
  await expect(owner.button('4 weeks')).toHaveAttribute('aria-pressed', 'true');
  await owner.tap(/^Dog, 28 reactions/);
  await expect(owner.button('4 weeks')).toHaveAttribute('aria-pressed', 'true');
  await expect(owner.text('28 reactions · lower is calmer')).toBeVisible();
});

test("Home's status opens Insights with the verdict in sight", async ({ owner, page }) => {
  await openInsights(owner, eightWeeks());
  await expect(owner.text('How long to settle?')).toBeVisible();
  await scroller(page).evaluate((view) => (view.scrollTop = view.scrollHeight));
  await expect(owner.text('Scores are holding steady')).not.toBeInViewport();
  await owner.open('Home');
  await owner.tap(/holding steady/);
  await expect(owner.text('Scores are holding steady')).toBeInViewport();
});

for (const [name, figure, before, after, count] of [
  ['the last 4 weeks', /^Last 4 weeks, av/, '2 Nov – 29 Nov', '3 Nov – 30 Nov', 27],
  ['the 4 weeks before', /^4 weeks before, av/, '5 Oct – 1 Nov', '6 Oct – 2 Nov', 28],
  ['a range', /^Average 5/, '7 Sep – 29 Nov', '14 Sep – 30 Nov', 60],
  ['a week that has ended', /^Week of 23 Nov: 5.0/, '23 Nov – 29 Nov', '23 Nov – 29 Nov', 7],
] as const) {
  test(`a list of ${name} is right after midnight`, async ({ owner, page }) => {
    await openInsights(owner, eightWeeks());
    await owner.tap(figure);
    await expect(owner.text(`${before} 2026`)).toBeVisible();
    await owner.setTime('2026-11-30T00:02:00+01:00');
    await owner.returnToApp();
    await expect(listed(owner).first()).toContainText(/Yesterday|Mon 2 Nov/);
    await expect(owner.text(`${after} 2026`)).toBeVisible();
    await expect(page.getByRole('group', { name: `Reactions: ${count}` })).toBeVisible();
  });
}

test.describe('on a phone set to US English', () => {
  test.use({ locale: 'en-US', viewport: { width: 320, height: 568 } });

  test('every chart and list has Sunday weeks and the 12-hour clock', async ({ owner, page }) => {
    const fields = (score) => ({ score, recoveryMinutes: score, triggerDetail: 'Large' });
    const reactions = [
      aReaction(daysAgo(7, 0.5), fields(8)),
      aReaction(daysAgo(1, 12.25), fields(4)),
      aReaction(daysAgo(0, 12.5), fields(2)),
    ];
    const chart = (name) => page.getByRole('img', { name });
    const expectRecoveryWeeks = () =>
      expect(chart(/^Average recovery/)).toHaveAccessibleName(
        /week\. Week of Nov 22: 6 min\. Week of Nov 29: 2 min\.$/,
      );
    async function expectCharts(heading: string) {
      await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
      await expect(chart(/^Average score/)).toHaveAccessibleName(
        /10\. Week of Nov 22: 6\.0\. Week of Nov 29: 2\.0\.$/,
      );
      await expect(chart(/^Average score/).getByText('Nov 8')).toBeVisible();
      await expectRecoveryWeeks();
      await expect(chart(/by hour/)).toHaveAccessibleName(
        /day\. 12 am–1 am: 1 reaction\. 12 pm–1 pm: 2 reactions\.$/,
      );
      await expect(chart(/by hour/).getByText(/m$/)).toHaveText(['12 am', '6 am', '12 pm', '6 pm']);
      await expectLabelsApart(page);
    }

    await startWeeksOnSunday(page);
    await openInsights(owner, exportOf({ reactions }));
    await expectCharts('Insights');
    await owner.tap(/^Usually 4 min/);
    await expectRecoveryWeeks();
    await owner.tap('Back', /^Dog, 3 reactions/);
    await expectCharts('Dog');
    await owner.tap(/^Large, 3 reactions/);
    await expectCharts('Large');

    await owner.tap(/^Most often 12 pm–1 pm/, /^12 pm–1 pm: average 3.0/);
    await expect(listed(owner)).toHaveText([/Today, 12:30 pm/, /Yesterday, 12:15 pm/]);
    await owner.tap('Back');
    await owner.button('Earlier week').first().click();
    await owner.tap(/^Week of Nov 22: 6.0/);
    await expect(owner.text('Dog · Nov 22 – Nov 28, 2026')).toBeVisible();
    await expect(listed(owner)).toHaveText([/Yesterday, 12:15 pm/, /Sun, Nov 22, 12:30 am/]);
  });
});
