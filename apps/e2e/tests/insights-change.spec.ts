import { expect, test } from '../support/fixtures';
import { cycle, daily, dailyWalks, dateAgo, listed, openInsights } from '../support/insights';
import { anEvent, exportOf } from '../support/records';

/** The reactions, each on the walk of its day, if there is one. */
const onWalks = (reactions, walks) => ({
  walks,
  reactions: reactions.map((reaction) => ({
    ...reaction,
    walkId: walks.find(({ startedAt }) => startedAt.startsWith(reaction.occurredAt.slice(0, 10)))
      ?.id,
  })),
});

test('rarer reactions show beside a steady score', async ({ owner }) => {
  const reactions = [...daily(30, cycle(20, [7])), ...daily(1, [7, 7, 7])];
  const walks = [...dailyWalks(30, 20), ...dailyWalks(1, 20)];
  await openInsights(owner, exportOf(onWalks(reactions, walks)));
  await expect(owner.text('Still needs work')).toBeVisible();
  await owner.tap(/^Scores are holding steady .*3 in 20 walks, or 0.15 a walk, down from 1.0/);
  await owner.tap(/^Last 4 weeks, Reactions per walk.*: 0.15, 3 in 20 walks/);
  await expect(listed(owner)).toHaveCount(3);
});

test("each window's calm share opens its own logs", async ({ owner }) => {
  const reactions = [...daily(30, [2, 6, 6, 6]), ...daily(1, [2, 3, 6, 6])];
  await openInsights(owner, exportOf({ reactions }));
  await owner.tap(/^Scores are improving/, '4 weeks before, Calm logs: 25%, 1 out of 4');
  await expect(listed(owner)).toHaveText([/30 Oct/]);
  await owner.tap('Back', 'Last 4 weeks, Calm logs: 50%, 2 out of 4');
  await expect(listed(owner)).toHaveText([/Yesterday/, /27 Nov/]);
});

test('more calm taps are not passed off as a clear change', async ({ owner }) => {
  const scores = cycle(20, [5, 6, 7, 6]);
  const taps = daily(1, cycle(10, [1]), { scoreSource: 'calmTap' });
  const reactions = [...daily(30, scores), ...daily(1, scores), ...taps];
  await openInsights(owner, exportOf({ reactions }));
  await expect(
    owner.button(/^Scores are improving Early sign .*ordinary up or down.*more calm moments/),
  ).toBeVisible();
  await expect(owner.button(/^Dog Early sign · only from calm moments/)).toBeVisible();
  await expect(owner.text('Clear change')).toHaveCount(0);
});

test('a wholly calm trigger needs no work, and has lost no calm moments', async ({
  owner,
  page,
}) => {
  const reactions = [
    ...daily(30, cycle(5, [1]), { scoreSource: 'calmTap' }),
    ...daily(1, cycle(5, [2])),
  ];
  await openInsights(owner, exportOf({ reactions }));
  await expect(owner.text(/Every recent log is still calm/)).toBeVisible();
  await expect(owner.text('Staying calm')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(/fewer calm|needs work|ask a vet/i);
});

test('two 10s on three walks are not good news', async ({ owner, page }) => {
  const reactions = [...daily(30, [4, 4, 4]), ...daily(1, [10, 10])];
  const walks = [...dailyWalks(28, 28), ...dailyWalks(1, 3)];
  await openInsights(owner, exportOf(onWalks(reactions, walks)));
  await expect(owner.text('Too few recent logs to compare')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(/good news/i);
});

test('holding steady has no arrow, and explains a gap that rounds to half a point', async ({
  owner,
  page,
}) => {
  const reactions = [...daily(30, [5, 5, 6]), ...daily(1, [6, 6, 6, 6, 5])];
  await openInsights(owner, exportOf({ reactions }));
  await expect(
    owner.button(/^Scores are holding steady .*A little higher, but by less than half a point/),
  ).toBeVisible();
  await expect(owner.button('Dog Holding steady 5.8')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('→');
});

test('a dog that has come far is told so, and "All" shows the whole way', async ({
  owner,
  page,
}) => {
  const reactions = [...daily(700, cycle(28, [8, 9, 8, 7])), ...daily(0, cycle(56, [4, 5, 4, 3]))];
  await openInsights(owner, exportOf({ reactions }));
  await expect(owner.text('Scores are holding steady')).toBeVisible();
  await expect(owner.text('Come a long way')).toBeVisible();
  await expect(owner.button(/^Dog Holding steady Down from 8.0 at the start/)).toBeVisible();
  await expect(owner.text('Still needs work')).toHaveCount(0);

  await owner.tap('All');
  await expect(page.getByRole('img', { name: /^Average score/ })).toHaveAccessibleName(
    /Dec 2024: [78]\.\d.*29 Nov 2026: [34]\.\d\.$/,
  );
  await owner.tap('Calmer than at the start Clear change 8.0 → 4.0');
  await owner.tap('First 4 weeks, average score 8.0, 28 reactions');
  await expect(owner.text('2 Dec – 29 Dec 2024')).toBeVisible();
});

test('a trigger that has come far but slipped lately has both said', async ({ owner }) => {
  const reactions = [
    ...daily(200, cycle(28, [8, 9])),
    ...daily(30, cycle(10, [4])),
    ...daily(1, cycle(10, [5])),
  ];
  await openInsights(owner, exportOf({ reactions }));
  await expect(owner.text('Still needs work')).toBeVisible();
  await expect(owner.button(/^Dog Worsening .*Down from 8.5 at the start/)).toBeVisible();
});

test('easy practice is named as the reason, and has figures of its own', async ({ owner }) => {
  const practice = daily(1, cycle(10, [2, 2, 2, 3, 4]), {
    isPractice: true,
    distanceBand: '15to30',
  });
  const reactions = [
    ...daily(30, cycle(10, [7])),
    ...daily(1, cycle(10, [7, 7, 7, 8, 8])),
    ...practice,
  ];
  await openInsights(owner, exportOf({ reactions }));
  await expect(
    owner.button(/^Scores are improving Early sign .*from practice.*went from 7.0 to 7.4/),
  ).toBeVisible();
  await owner.tap(/^10 set-ups, average 2.6 8 of them calm Most often from 15–30\sm away/);
  await expect(owner.button('Real encounters, average score 7.2, 20 reactions')).toBeVisible();
  await owner.tap('Practice, average score 2.6, 10 reactions');
  await expect(listed(owner)).toHaveCount(10);
});

test('an event is on the trend, and its card sets before beside since', async ({ owner, page }) => {
  const reactions = [
    ...daily(41, cycle(60, [7, 8, 9, 8]), { recoveryMinutes: 20 }),
    ...daily(1, cycle(40, [4, 5, 6, 5]), { recoveryMinutes: 5 }),
  ];
  const events = [anEvent(dateAgo(40), { kind: 'medication', label: 'Daily tablet' })];
  await openInsights(owner, exportOf({ ...onWalks(reactions, dailyWalks(1, 100)), events }));
  await expect(page.getByTestId('event-flag')).toHaveCount(1);
  await expect(page.getByRole('img', { name: /^Average score/ })).toHaveAccessibleName(
    /20 Oct 2026: Daily tablet\.$/,
  );

  await owner.tap('Daily tablet Calmer since 20 Oct Clear change 8.0 → 5.0');
  await expect(owner.text(/vet can say how long to wait/)).toBeVisible();
  await expect(owner.button(/^Before, /)).toHaveText([/8\.060/, /1\.060 in 60 walks/, /20 min/]);
  await expect(owner.button(/^Since, /)).toHaveText([/5\.040/, /1\.040 in 40 walks/, /5 min/]);
  await expect(page.getByRole('main')).not.toContainText(/because/i);

  await owner.tap(/^Daily tablet .*Edit$/);
  await owner.field('What changed').fill('Half a tablet');
  await owner.tap('Save', /^Half a tablet .*Edit$/, 'Delete');
  await expect(owner.button(/^Add an event/)).toBeVisible();
});

test('a card says when scores were already moving, or another event is near', async ({ owner }) => {
  const falling = Array.from({ length: 100 }, (_, day) => 3 + Math.floor(day / 15));
  const events = [anEvent(dateAgo(30)), anEvent(dateAgo(45), { label: 'Moved house' })];
  await openInsights(owner, exportOf({ reactions: daily(1, falling), events }));
  await owner.tap(/^New harness Calmer since .*already under way/);
  await expect(
    owner.text(/already moving that way\. Close in time to “Moved house”/),
  ).toBeVisible();
  await expect(owner.text(/vet/)).toHaveCount(0);
});

test('a new event says when its comparison starts', async ({ owner }) => {
  const events = [100, 200].map((days) => anEvent(dateAgo(days), { label: `${days} days ago` }));
  await openInsights(owner, exportOf({ reactions: daily(1, cycle(10, [6])), events }));
  await owner.tap('Add an event');
  await owner.field('What changed').fill('Long line');
  await owner.tap('Save');
  await expect(owner.button('Long line Too soon to tell')).toBeVisible();
  await owner.tap('All events');
  await expect(owner.text('The comparison starts on 20 December.')).toBeVisible();
  await expect(owner.text('Too few scores from before')).toHaveCount(2);
});
