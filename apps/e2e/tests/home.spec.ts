import { DAY, stampAt } from '@rdt/core';
import { SAMPLE_NAMES, sampleDog } from '@rdt/simulator';

import { doubleTextSize, expectAccessible, expectNothingClipped } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { aDog, aReaction, aWalk, exportOf } from '../support/records';

const NOW = '2026-06-15T18:00:00+02:00';
const daysAgo = (days, minutesOn = 0) =>
  stampAt(Date.parse(NOW) - days * DAY - (120 - minutesOn) * 60_000, 120);

/** One reaction a day, going back from `latest` days ago. */
const daily = (latest, scores, fields = {}) =>
  scores.map((score, index) => aReaction(daysAgo(latest + index), { score, ...fields }));
const dailyWalks = (latest, count) =>
  Array.from({ length: count }, (_, index) =>
    aWalk(daysAgo(latest + index, -10), daysAgo(latest + index, 20)),
  );
const around = (score, count) =>
  Array.from({ length: count }, (_, index) => score + (index % 3) - 1);
const onWalks = (walks, score) =>
  walks.map((walk) => aReaction(walk.startedAt, { walkId: walk.id, score }));

const [earlierWalks, recentWalks] = [dailyWalks(30, 20), dailyWalks(1, 20)];

const STATUSES = {
  'a first week': [
    { reactions: daily(1, [6, 4, 5]) },
    'Getting to know Biscuit',
    'So far: 3 reactions, average score 5.0. The first four-week comparison comes on 12 July.',
  ],
  'a hard day': [
    { reactions: [4, 8, 6].map((score, index) => aReaction(daysAgo(0, index), { score })) },
    'Today has been a lot for Biscuit',
    '3 reactions of 4 or more',
  ],
  'rest before a hard day': [
    {
      reactions: [4, 8, 6].map((score) =>
        aReaction(daysAgo(0), { score, recoveryMinutes: score * 10 }),
      ),
    },
    'A restful day would suit Biscuit',
    'Today: a reaction took 80 min to settle.',
  ],
  'a clear improvement': [
    { reactions: [...daily(30, around(7, 21)), ...daily(1, around(4, 21))] },
    'Biscuit’s scores are improving',
    'Clear change',
  ],
  'a harder month': [
    { reactions: [...daily(30, [3, 6, 4]), ...daily(1, [4, 7, 5])] },
    'It has been a harder month for Biscuit',
    'Early sign',
  ],
  'a higher but calm month': [
    { reactions: [...daily(30, [1, 1, 1]), ...daily(1, [2, 2, 2])] },
    'a little higher',
    'Every recent log is still calm.',
  ],
  'more calm taps': [
    {
      reactions: [
        ...daily(30, around(6, 21)),
        ...daily(1, around(6, 21)),
        ...daily(1, Array(10).fill(1), { scoreSource: 'calmTap' }),
      ],
    },
    'Early sign',
    'more calm moments being logged',
  ],
  'rarer reactions': [
    {
      walks: [...earlierWalks, ...recentWalks],
      reactions: onWalks([...earlierWalks, ...recentWalks.slice(0, 3)], 7),
    },
    'Biscuit is holding steady',
    'per walk went from 1.0 to 0.15',
  ],
  'quiet walks': [
    { walks: recentWalks, reactions: daily(30, [7, 7, 7]) },
    'Few reactions lately for Biscuit',
    'which is good news',
  ],
  'a thin earlier window': [
    { reactions: [...daily(90, [7]), ...daily(1, [5, 5, 5])] },
    'Building a picture of Biscuit',
    'too few reactions to compare',
  ],
  'a long gap': [
    { reactions: daily(100, [7, 7, 7]) },
    'Too few recent logs to compare',
    'Nothing has been logged since 7 Mar 2026',
  ],
};

test.beforeEach(({ owner }) => owner.setTime(NOW));

for (const [name, [records, ...texts]] of Object.entries(STATUSES)) {
  test(`the status after ${name}`, async ({ owner }) => {
    await owner.arrive();
    await owner.restore(exportOf(records));
    for (const text of texts) await expect(owner.text(text)).toBeVisible();
  });
}

test('the week stands beside the one before, and its parts open what is behind them', async ({
  owner,
  page,
}) => {
  await owner.arrive();
  await owner.restore(
    exportOf({
      walks: [...dailyWalks(2, 2), ...dailyWalks(8, 1)],
      reactions: [...daily(1, [2, 7]), ...daily(9, [8], { triggerCategory: 'noise' })],
    }),
  );
  for (const name of ['Walks: 2, was 1', 'Reactions: 2, was 1', 'Avg score: 4.5, was 8.0']) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await expect(owner.text('1 of 2 calm · was 0')).toBeVisible();
  await expect(owner.button('Today: nothing logged')).toBeVisible();
  await expect(owner.button('Fri 12 Jun: a walk with no reaction')).toBeVisible();

  await owner.tap('Yesterday: highest score 2');
  await expect(owner.button(/^Dog.*Score \d/)).toHaveText([/2/]);
  await owner.tap('Back');
  await owner.tap(/^Most common trigger Dog · 2 times in 30 days/);
  await expect(page.getByRole('heading', { level: 1, name: /^Dog/ })).toBeVisible();
});

test('the week moves on at midnight, with the app open', async ({ owner, page }) => {
  await page.clock.install({ time: '2026-06-15T23:58:00+02:00' });
  await owner.arrive();
  await owner.restore(exportOf({ reactions: daily(6, [5]) }));
  await owner.log({ score: 2 });
  await expect(page.getByRole('group', { name: /^Reactions: 2/ })).toBeVisible();

  await page.clock.fastForward('04:00');
  await expect(owner.button('Yesterday: highest score 2')).toBeVisible();
  await expect(page.getByRole('group', { name: /^Reactions: 1/ })).toBeVisible();
});

test('switching dogs never flashes the empty state, or one dog’s figures under the other’s name', async ({
  owner,
  page,
}) => {
  await owner.arrive();
  const reactions = [...daily(1, [2]), ...daily(1, [9], { dogId: 'pip' })];
  await owner.restore(exportOf({ dogs: [aDog(), aDog({ id: 'pip', name: 'Pip' })], reactions }));
  const seen = await page.evaluateHandle(() => {
    const texts = [];
    const main = document.querySelector('main');
    new MutationObserver(() => texts.push(main.textContent)).observe(main, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return texts;
  });

  await owner.switchTo('Pip');
  await expect(page.getByRole('group', { name: 'Avg score: 9.0' })).toBeVisible();
  const texts = await seen.jsonValue();
  expect(texts.length).toBeGreaterThan(0);
  expect(texts.filter((text) => text.includes('No logs yet') || /Pip.*2\.0/.test(text))).toEqual(
    [],
  );
});

for (const name of SAMPLE_NAMES) {
  test(`the ${name} sample fits one screen and is accessible`, async ({ owner, page }) => {
    await owner.arrive();
    await owner.restore(sampleDog(name, NOW));
    const figures = page.getByRole('group', { name: /^(Reactions|Avg score):/ });
    for (const part of [
      ...(await figures.all()),
      owner.button('Start walk'),
      owner.button('Log reaction'),
    ]) {
      await expect(part).toBeInViewport({ ratio: 1 });
    }
    await expect(figures).toHaveCount(2);
    await expectAccessible(page);
  });
}

test('Home, a walk and a reaction clip nothing at 200% text on a small phone', async ({
  owner,
  page,
}) => {
  await doubleTextSize(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await owner.arrive();
  await expectNothingClipped(page);
  await owner.restore(sampleDog('unpredictable-reactive', NOW));
  await owner.log();
  await expectNothingClipped(page);
  await owner.tap('Start walk');
  await owner.log({ recovery: 90 }, 'Reaction!');
  await expectNothingClipped(page);
  await owner.tap('Close', /Settled in 90 min/);
  await expect(owner.button('Edit')).toBeVisible();
  await expectNothingClipped(page);
});
