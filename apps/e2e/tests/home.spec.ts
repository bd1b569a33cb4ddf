import { DAY, stampAt } from '@rdt/core';
import { SAMPLE_NAMES, sampleDog } from '@rdt/simulator';

import { doubleTextSize, expectAccessible, expectNothingClipped } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { historyRows } from '../support/history';
import { aDog, aReaction, aWalk, exportOf } from '../support/records';
import { startWeeksOnSunday } from '../support/sunday-weeks';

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
    'So far, Biscuit averages 5.0',
    'The first four-week comparison comes on 12 July.',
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
    'Today: 80 min to settle',
  ],
  'a clear improvement': [
    { reactions: [...daily(30, around(7, 21)), ...daily(1, around(4, 21))] },
    'Biscuit’s scores are improving',
    'Clear change',
  ],
  'one trigger eased': [
    {
      reactions: [
        ...daily(28, around(8, 27)),
        ...daily(1, around(3, 27)),
        ...Array.from({ length: 11 }, () =>
          daily(1, around(2, 54), { triggerCategory: 'person' }),
        ).flat(),
      ],
    },
    'Biscuit is doing better with dogs',
    'Average score with dogs',
  ],
  'slow progress': [
    { reactions: [...daily(200, around(8, 27)), ...daily(1, around(4, 54))] },
    'Biscuit has come a long way',
    'Clear change · Since the start',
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
    'Reactions are rarer: 3 in 20 walks',
  ],
  'quiet walks': [
    { walks: [...earlierWalks, ...recentWalks], reactions: onWalks(earlierWalks, 7) },
    'Few reactions lately for Biscuit',
    'which is good news',
  ],
  'a thin earlier window': [
    { reactions: [...daily(90, [7]), ...daily(1, [5, 5, 5])] },
    'So far, Biscuit averages 5.0',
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

const figure = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });

test('every figure opens exactly the logs that it counts', async ({ owner, page }) => {
  await owner.arrive();
  await owner.restore(
    exportOf({
      walks: [...dailyWalks(2, 2), ...dailyWalks(8, 1)],
      reactions: [
        ...[2, 4, 5, 8].flatMap((score) => daily(0, [score], { recoveryMinutes: 5 })),
        ...daily(1, [1, 1], { scoreSource: 'calmTap', triggerDetail: 'Large' }),
        ...daily(9, [8], { triggerCategory: 'noise' }),
        ...daily(29, [6, 6, 6, 6]),
      ],
    }),
  );
  await expect(owner.button('Fri 12 Jun: a walk with no reaction')).toBeVisible();
  const opens = [
    [/^3 reactions of 4 or more today/, 3],
    ['4 weeks before: average score 6.0', 4],
    ['Last 4 weeks: average score 4.1', 7],
    [/^Dog · Large/, 2],
    ['Reactions: 4', 4],
    ['2 calm moments', 2],
    ['Average score: 3.5', 6],
    ['Today: 1 calm, 2 moderate, 1 high', 4],
    ['3 calm', 3],
    ['The week before: 1 reaction, average 8.0', 1],
    [/^Dog, most often “Large” Most common trigger: 7 logs in 30 days/, 7],
    [/^Usual recovery: 5 min From the last 4/, 4],
  ];
  for (const [name, count] of opens) {
    await owner.tap(name);
    await expect(historyRows(page), String(name)).toHaveCount(count);
    await owner.tap('Back');
  }
  await owner.tap('Walks: 2');
  await expect(page.getByRole('dialog').getByRole('button', { name: /30 min/ })).toHaveCount(2);
});

test('one calm tap is a calm moment, and no reaction', async ({ owner, page }) => {
  await owner.onboard();
  await owner.tap('Log reaction', /^Stayed calm/);
  await expect(owner.button('1 calm moment')).toBeVisible();
  await expect(figure(page, 'Reactions: 0')).toBeVisible();
  await expect(owner.text(/1 reaction/i)).toBeHidden();
});

test('the three figures stay after quiet weeks, also for a dog that is never walked', async ({
  owner,
  page,
}) => {
  await owner.arrive();
  await owner.restore(exportOf({ reactions: daily(20, [5]) }));
  for (const name of ['Walks: 0', 'Reactions: 0', 'Average score: –']) {
    await expect(figure(page, name)).toBeVisible();
  }
});

test('a first week’s hard mornings are in "For next time", and open', async ({ owner, page }) => {
  const reactions = [1, 2, 3, 4, 5, 6, 7].flatMap((day) => [
    aReaction(daysAgo(day, -8 * 60), { score: 7 + (day % 2) }),
    aReaction(daysAgo(day, day % 2 ? 0 : 120), { score: 3 + (day % 2) }),
  ]);
  await owner.arrive();
  await owner.restore(exportOf({ reactions }));
  await owner.tap(/^Mornings have been harder Averaged 7.6, against 3.6 at other times/);
  await expect(historyRows(page)).toHaveCount(7);
});

test('unfinished scores are one line, which opens them', async ({ owner, page }) => {
  await owner.arrive();
  const reactions = [
    ...daily(1, [7], { scoreSource: 'preset' }),
    ...daily(2, [3], { detailPending: true }),
  ];
  await owner.restore(exportOf({ reactions }));
  await owner.tap('2 scores to confirm');
  await expectAccessible(page);
  await owner.tap('Confirm Dog, score 7', 'Back', '1 score to confirm', 'Confirm Dog, score 3');
  await expect(owner.text('Every score is confirmed.')).toBeVisible();
  await owner.tap('Back');
  await expect(owner.text(/to confirm/)).toBeHidden();
});

test('a record dated in the future does not take over', async ({ owner, page }) => {
  const ahead = aReaction(daysAgo(-365), { score: 10, behaviours: ['bite'] });
  await owner.arrive();
  await owner.restore(exportOf({ reactions: [...daily(1, [2, 4]), ahead] }));
  await expect(owner.text('So far, Biscuit averages 3.0')).toBeVisible();
  await expect(figure(page, 'Reactions: 2')).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();
});

test.describe('Saturday’s 8, Sunday’s 6 and Monday’s 2', () => {
  const win = aWalk(daysAgo(1, -10), daysAgo(1, 20), { isWin: true, note: 'Passed the collie' });
  test.beforeEach(async ({ owner }) => {
    await owner.arrive();
    await owner.restore(exportOf({ reactions: daily(0, [2, 6, 8]), walks: [win] }));
  });

  test('fall into Monday weeks', async ({ owner }) => {
    await expect(owner.button('Last week: average score 7.0')).toBeVisible();
    await expect(owner.button('This week: average score 2.0')).toBeVisible();
    await expect(owner.button(/^Latest win · Yesterday, 15:50.*“Passed the collie”/)).toBeVisible();
  });

  test.describe('on a phone set to US English', () => {
    test.use({ locale: 'en-US' });

    test('fall into Sunday weeks, with the 12-hour clock', async ({ owner, page }) => {
      await startWeeksOnSunday(page);
      await page.reload();
      await expect(owner.button('Last week: average score 8.0')).toBeVisible();
      await expect(owner.button(/^Sat,? Jun 13: 1 high/)).toBeVisible();
      await expect(owner.button(/^Latest win · Yesterday, 3:50\spm/i)).toBeVisible();
      await owner.tap('This week: average score 4.0');
      await expect(historyRows(page)).toHaveCount(2);
      await owner.tap('Back', 'Walks: 1');
      await expect(owner.button(/^Yesterday, 3:50\spm/i)).toBeVisible();
    });
  });
});

test('the week moves on at midnight, with the app open', async ({ owner, page }) => {
  await page.clock.install({ time: '2026-06-15T23:58:00+02:00' });
  await owner.arrive();
  await owner.restore(exportOf({ reactions: daily(6, [5]) }));
  await owner.log({ score: 2 });
  await expect(figure(page, 'Reactions: 2')).toBeVisible();

  await page.clock.fastForward('04:00');
  await expect(owner.button('Yesterday: 1 calm')).toBeVisible();
  await expect(figure(page, 'Reactions: 1')).toBeVisible();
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
  await expect(figure(page, 'Average score: 9.0')).toBeVisible();
  const texts = await seen.jsonValue();
  expect(texts.length).toBeGreaterThan(0);
  expect(texts.filter((text) => text.includes('No logs yet') || /Pip.*2\.0/.test(text))).toEqual(
    [],
  );
});

for (const name of SAMPLE_NAMES) {
  test(`the ${name} sample’s first screenful says how it is going and what to try`, async ({
    owner,
    page,
  }) => {
    await owner.arrive();
    await owner.restore(sampleDog(name, NOW));
    const nextTime = page.getByRole('heading', { name: 'For next time' }).locator('..');
    for (const part of [
      owner.button(/: open the trend$/),
      nextTime,
      owner.button('Log reaction'),
    ]) {
      await expect(part).toBeInViewport({ ratio: 1 });
    }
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
  await owner.tap(/More$/);
  await expect(owner.button('Edit')).toBeVisible();
  await expectNothingClipped(page);
});
