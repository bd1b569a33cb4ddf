import { expect, test } from '../support/fixtures';
import { cycle, daily, daysAgo, listed, openInsights } from '../support/insights';
import { aDog, aReaction, exportOf } from '../support/records';

async function openCategory(owner, name: string, records) {
  await openInsights(owner, exportOf(records));
  await owner.tap(new RegExp(`^${name}(, \\d|$)`));
}

const questions = (page) => page.getByRole('heading', { level: 2 });

test('the page for dogs leads with distance, and never calls one safe', async ({ owner, page }) => {
  const reactions = [
    ...daily(1, cycle(5, [8]), { distanceBand: 'lt5', behaviours: ['lunge', 'bark'] }),
    ...daily(7, [2, 2, 2, 2, 7], { distanceBand: '15to30', behaviours: ['bark'] }),
  ];
  await openInsights(owner, exportOf({ reactions }));
  await expect(
    owner.button(/^Usually calm from 15–30\sm away Dog · Calm 4 out of 5/),
  ).toBeVisible();
  await owner.tap(/^Dog, 10 reactions/);
  await expect(questions(page).first()).toHaveText('How close can we get?');
  await expect(owner.text('Usually calm from 15–30 m')).toBeInViewport();
  await expect(owner.button('15–30 m, 5 reactions · 80% calm, average score 3.0')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(/safe/i);

  await owner.tap('Lunge, 5 reactions, 50%');
  await expect(owner.button(/^Dog.*Score \d/)).toHaveText(Array(5).fill(/8/));
});

test('the page for noises leads with the sound and the hour', async ({ owner, page }) => {
  const heard = (triggerDetail, score, days, hour) =>
    aReaction(daysAgo(days, hour), { triggerCategory: 'noise', triggerDetail, score });
  const reactions = [
    heard('Fireworks', 9, 3, 22),
    heard(' FIRE works', 8, 2, 22),
    heard('Doorbell', 4, 1, 11),
  ];
  await openCategory(owner, 'Noise', { reactions });
  await expect(questions(page).nth(0)).toHaveText('Which sounds are hardest?');
  await expect(questions(page).nth(1)).toHaveText('When does it happen?');
  await expect(owner.text('Most challenging: Fireworks')).toBeVisible();
  await expect(owner.text('Most often 22:00–23:00')).toBeVisible();
  await expect(owner.text(/refuge/).first()).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(/distance/i);
});

test('the page for the unpredictable leads with what came before', async ({ owner, page }) => {
  const reactions = [
    ...daily(1, [8, 9, 3], { triggerCategory: 'unpredictable' }),
    ...[1, 2].map((days) => aReaction(daysAgo(days, 8.5), { triggerCategory: 'noise' })),
  ];
  await openCategory(owner, 'Unpredictable', { reactions });
  await expect(questions(page).first()).toHaveText('What came before?');
  await expect(owner.text('2 of 3 followed another reaction')).toBeVisible();
  await owner.tap('After noises, 2 reactions, average score 8.5');
  await expect(owner.button(/^Unpredictable.*Score [89]/)).toHaveCount(2);
});

test('the page for other triggers leads with details, a few at a time', async ({ owner, page }) => {
  const reactions = cycle(20, [5]).flatMap((score, index) =>
    daily(index + 1, [score], { triggerCategory: 'other', triggerDetail: `Thing ${index % 10}` }),
  );
  await openCategory(owner, 'Other', { reactions });
  await expect(questions(page).first()).toHaveText('Which ones are hardest?');
  await expect(owner.button(/^Thing \d, 2 reactions/)).toHaveCount(6);
  await owner.tap('Show 4 more');
  await expect(owner.button(/^Thing \d, 2 reactions/)).toHaveCount(10);
});

test('a known trigger has its guidance before any log', async ({ owner }) => {
  await openCategory(owner, 'Vehicle', { dogs: [aDog({ knownTriggers: ['vehicle:trams'] })] });
  await expect(owner.text(/Watch wheels/)).toBeInViewport();
  await expect(owner.text('Log a few more reactions to see trends.')).toBeVisible();
});

test('a trigger that was never logged is offered no longer range', async ({ owner }) => {
  const dogs = [aDog({ knownTriggers: ['vehicle'] })];
  await openCategory(owner, 'Vehicle', {
    dogs,
    reactions: [...daily(200, [5, 5, 5]), ...daily(1, [5, 5, 5])],
  });
  await expect(owner.text('Nothing logged here yet.')).toBeVisible();
  await expect(owner.button(/weeks|whole log|^All$/)).toHaveCount(0);
});

test('without a calm distance, both pages give the best so far and what is missing', async ({
  owner,
}) => {
  const reactions = [
    ...daily(1, [2, 2, 2, 2, 2, 2, 2, 6, 6], { distanceBand: 'gt30' }),
    ...daily(11, [8, 8], { distanceBand: 'lt5' }),
  ];
  const missing = 'Calm 7 out of 9 times. One more calm log there would make it usual.';
  await openInsights(owner, exportOf({ reactions }));
  await expect(owner.button(/^Best so far beyond 30\sm/)).toContainText(missing);
  await owner.tap(/^Dog, 11 reactions/);
  await expect(owner.text('Best so far beyond 30 m')).toBeInViewport();
  await expect(owner.text(missing)).toBeVisible();
});

test("a detail's page has its advice, its trend and every log that names it", async ({
  owner,
  page,
}) => {
  const reactions = [
    ...daily(1, [8, 8], { triggerDetail: 'Off lead, Large' }),
    ...daily(8, [5], { triggerDetail: 'off lead' }),
    ...daily(10, [2, 2], { triggerDetail: 'Large' }),
  ];
  await openCategory(owner, 'Dog', { reactions });
  await expect(owner.button('Large, 4 reactions, average score 5.0')).toBeVisible();
  await owner.tap('Off lead, 3 reactions, average score 7.0');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Off lead');
  await expect(owner.text(/on-lead places/)).toBeInViewport();
  await expect(page.getByRole('img', { name: /^Average score/ })).toHaveAccessibleName(
    /Week of 16 Nov: 5\.0\. Week of 23 Nov: 8\.0\.$/,
  );
  await expect(owner.button('Other dogs, average score 2.0, 2 reactions')).toBeVisible();
  await owner.tap(/^Average 7\.0/);
  await expect(listed(owner)).toHaveCount(3);
});

test("a category's verdict opens its page on the same range, and then its figures", async ({
  owner,
}) => {
  const person = { triggerCategory: 'person' } as const;
  const reactions = [...daily(30, [3, 4, 5], person), ...daily(1, [6, 7, 8], person)];
  await openInsights(owner, exportOf({ reactions }));
  await owner.tap('4 weeks', /^Person Worsening · Early sign 4.0 → 7.0/);
  await expect(owner.text(/^Average 7.0$/)).toBeVisible();
  await owner.tap(/^Scores are worsening/);
  await expect(owner.button('4 weeks before, average score 4.0, 3 reactions')).toBeVisible();
});
