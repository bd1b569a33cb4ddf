import type { Page } from '@playwright/test';
import { HOUR, stampAt } from '@rdt/core';

import { doubleTextSize, expectAccessible, expectNothingClipped } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { filterBy, historyDays, historyRows } from '../support/history';
import { aDog, anEvent, aReaction, aWalk, exportOf } from '../support/records';

const NOW = '2026-06-15T12:00:00+02:00';
const june = (day: number, time: string) => `2026-06-${day}T${time}:00+02:00`;

const fewDays = exportOf({
  dogs: [aDog(), aDog({ id: 'other', name: 'Fern' })],
  walks: [
    aWalk(june(14, '08:00'), june(14, '08:45'), { id: 'walk', isWin: true, overallScore: 2 }),
  ],
  reactions: [
    aReaction(june(15, '09:00'), { triggerCategory: 'noise', score: 9 }),
    aReaction(june(14, '08:30'), { triggerCategory: 'person', score: 5, walkId: 'walk' }),
    aReaction(june(14, '08:10'), { triggerCategory: 'dog', score: 3, walkId: 'walk' }),
    aReaction(june(10, '22:00'), { triggerCategory: 'noise', score: 4 }),
    aReaction(june(12, '10:00'), { triggerCategory: 'vehicle', dogId: 'other' }),
  ],
});

test('acceptance 2: quick reaction without a walk', async ({ owner, page }) => {
  await owner.onboard();
  await owner.log({ trigger: 'Dog', score: 7 });
  await owner.open('History');
  await expect(historyDays(page)).toHaveText(['Today']);
  await expect(historyRows(page)).toHaveCount(1);
  await expect(historyRows(page)).toHaveAccessibleName(/^Dog .*Score 7$/);
});

test('an empty History offers to log, and lists what is logged from there', async ({
  owner,
  page,
}) => {
  await owner.onboard();
  await owner.open('History');
  await expect(owner.text('No logs yet').first()).toBeVisible();
  await expectAccessible(page);
  await owner.log({ trigger: 'Noise', score: 4 });
  await expect(historyRows(page)).toHaveText([/Noise/]);
});

test('two quick taps on Save list one reaction', async ({ owner, page }) => {
  await owner.onboard();
  await owner.open('History');
  await owner.tap('Log reaction');
  await owner.button('Save').dblclick({ delay: 50 });
  await expect(owner.sheet()).toBeHidden();
  await expect(historyRows(page)).toHaveCount(1);
});

test.describe('with a few days logged', () => {
  test.beforeEach(async ({ owner }) => {
    await owner.setTime(NOW);
    await owner.arrive();
    await owner.restore(fewDays);
  });

  test('walks and reactions are listed by day, newest first', async ({ owner, page }) => {
    await owner.open('History');
    await expect(historyDays(page)).toHaveText(['Today', 'Yesterday', 'Wed 10 Jun']);
    await expect(historyRows(page)).toHaveText([/Noise/, /Person/, /Dog/, /Walk/, /Noise/]);
    await expect(owner.button('Walk 08:00 · 45 min Win Score 2')).toBeVisible();
    await expectAccessible(page);
    await owner.switchTo('Fern');
    await expect(historyRows(page)).toHaveText([/Vehicle/]);
  });

  test('acceptance 10: delete a walk, keep its reactions', async ({ owner, page }) => {
    await owner.open('History');
    await owner.tap(/^Walk 08:00/, 'Delete', 'Keep reactions');
    await expect(historyRows(page)).toHaveText([/Noise/, /Person/, /Dog/, /Noise/]);
    for (const row of [/^Person 08:30/, /^Dog 08:10/]) {
      await owner.tap(row);
      await expect(owner.text('Not on a walk')).toBeVisible();
      await owner.tap('Back');
    }
  });

  test('a walk deleted with its reactions takes them out of the list', async ({ owner, page }) => {
    await owner.open('History');
    await owner.tap(/^Walk 08:00/, 'Delete', 'Delete reactions too');
    await expect(historyDays(page)).toHaveText(['Today', 'Wed 10 Jun']);
  });

  test('each filter narrows the list, says so, and is cleared with one tap', async ({
    owner,
    page,
  }) => {
    await owner.open('History');
    const cases = [
      { filter: { chips: ['Noise'] }, says: 'Noise', rows: [/09:00/, /22:00/] },
      {
        filter: { chips: ['Score 5', 'Score 2'] },
        says: 'Scores 2–5',
        rows: [/Person/, /Dog/, /22:00/],
      },
      { filter: { chips: ['Noise', 'Score 4'] }, says: 'Noise · Score 4', rows: [/22:00/] },
      {
        filter: { from: '2026-06-11', to: '2026-06-14' },
        says: '11 Jun 2026 – 14 Jun 2026',
        rows: [/Person/, /Dog/, /Walk/],
      },
    ];
    for (const { filter, says, rows } of cases) {
      await filterBy(owner, filter);
      await expect(owner.text(`Filtered: ${says}`)).toBeVisible();
      await expect(historyRows(page)).toHaveText(rows);
      await owner.tap('Clear filters');
      await expect(historyRows(page)).toHaveCount(5);
    }

    await filterBy(owner, { chips: ['Other'] });
    await expect(owner.text('Nothing matches these filters')).toBeVisible();
    await expectAccessible(page);
    await owner.tap('Show everything');
    await expect(historyRows(page)).toHaveCount(5);
  });

  test('a reversed date range is refused beside the dates', async ({ owner, page }) => {
    await owner.open('History');
    await owner.tap('Filter');
    await page.getByLabel('From', { exact: true }).fill('2026-06-14');
    await page.getByLabel('To', { exact: true }).fill('2026-06-13');
    await expect(page.getByRole('alert')).toHaveText(
      'The start date cannot be after the end date.',
    );
    await owner.tap('Show results');
    await expect(page.getByRole('alert')).toBeInViewport();
    await expectAccessible(page);
    await page.getByLabel('To', { exact: true }).fill('2026-06-14');
    await owner.tap('Show results');
    await expect(historyDays(page)).toHaveText(['Yesterday']);
  });

  test('a filter does not outlast signing out', async ({ owner, page }) => {
    await owner.open('History');
    await filterBy(owner, { chips: ['Noise'] });
    await owner.open('Settings');
    await owner.tap('Sign out', 'Sign out and lock');
    await owner.signIn();
    await owner.open('History');
    await expect(historyRows(page)).toHaveCount(5);
  });

  test('a day opened from Home lasts for that visit only', async ({ owner, page }) => {
    await owner.tap(/^Yesterday: /);
    await expect(owner.text('Filtered: Yesterday')).toBeVisible();
    await owner.tap(/^Person/, 'Back');
    await expect(historyDays(page)).toHaveText(['Yesterday']);
    await owner.tap('Back');
    await owner.open('History');
    await expect(historyDays(page)).toHaveCount(3);

    await owner.open('Home');
    await owner.tap(/^Yesterday: /, 'Clear filters');
    await expect(historyDays(page)).toHaveCount(3);
    await owner.open('Home');
    await owner.tap(/^Yesterday: /);
    await expect(historyDays(page)).toHaveText(['Yesterday']);
  });
});

test('a row shows a note, a bite, practice and a calm moment', async ({ owner, page }) => {
  await owner.setTime(NOW);
  await owner.arrive();
  const marks = [
    { note: 'Met the Postman' },
    { behaviours: ['snap', 'bite'] },
    { isPractice: true },
    { score: 1, scoreSource: 'calmTap' },
  ];
  const reactions = marks.map((mark, index) => aReaction(june(15, `0${9 - index}:00`), mark));
  await owner.restore(exportOf({ reactions }));
  await owner.open('History');
  for (const name of [
    'Dog 09:00 Has a note Score 7',
    'Dog 08:00 · Bite Score 7',
    'Dog 07:00 · Practice Score 7',
    'Dog 06:00 · Calm moment Score 1',
  ]) {
    await expect(owner.button(name)).toBeVisible();
  }
  await expectAccessible(page);
});

test('a search finds notes and details, whatever their case or accents', async ({
  owner,
  page,
}) => {
  await owner.setTime(NOW);
  await owner.arrive();
  const reactions = [
    aReaction(june(15, '09:00'), { note: 'Met the Postman' }),
    aReaction(june(15, '08:00'), { triggerDetail: 'Outside the CAFÉ' }),
  ];
  await owner.restore(exportOf({ reactions }));
  await owner.open('History');
  for (const [text, row] of [
    ['postman', /09:00/],
    ['cafe', /08:00/],
  ]) {
    await filterBy(owner, { text });
    await expect(owner.text(`Filtered: “${text}”`)).toBeVisible();
    await expect(historyRows(page)).toHaveText([row]);
  }
});

test('an event heads its day and opens its form, and History adds events and past walks', async ({
  owner,
  page,
}) => {
  await owner.setTime(NOW);
  await owner.arrive();
  await owner.restore({ ...fewDays, events: [anEvent('2026-06-14')] });
  await owner.open('History');
  const rows = page.getByRole('button').filter({ hasText: /\d\d:\d\d|Event/, visible: true });
  await expect(rows).toHaveText([/Noise/, /New harness/, /Person/, /Dog/, /Walk/, /Noise/]);
  await owner.tap('New harness Event · Equipment');
  await expect(owner.field('What changed')).toHaveValue('New harness');
  await owner.tap('Back', 'Add an event');
  await owner.field('What changed').fill('Moved house');
  await owner.tap('Save');
  await expect(rows.first()).toContainText('Moved house');
  await owner.tap('Add a past walk');
  await expect(owner.button('Save')).toBeVisible();
});

test('a log from a wrong clock is marked, has no pin, and can be corrected', async ({
  owner,
  page,
}) => {
  await owner.setTime(NOW);
  await owner.arrive();
  const ahead = '2027-06-15T09:00:00+02:00';
  const reactions = [aReaction(ahead), aReaction(ahead, { lat: 60, lng: 10, score: 2 })];
  await owner.restore(exportOf({ reactions }));
  await owner.open('Map');
  await expect(owner.text('Nothing on the map yet')).toBeVisible();
  await expect(owner.text('without location')).toBeHidden();

  await owner.open('History');
  await expect(historyDays(page)).toHaveText(['Dated in the future']);
  await expect(owner.button('Dog 15 Jun 2027 Score 7')).toBeVisible();
  await expectAccessible(page);
  await owner.button('Correct the date').first().click();
  await page.locator('input[type=date]').fill('2026-06-14');
  await owner.tap('Save');
  await expect(historyDays(page)).toHaveText(['Dated in the future', 'Yesterday']);
});

test.describe('on a phone set to US English', () => {
  test.use({ locale: 'en-US' });

  test('lists have the month first and the 12-hour clock, and feet can be chosen', async ({
    owner,
    page,
  }) => {
    await owner.setTime(NOW);
    await owner.arrive();
    await owner.restore(
      exportOf({
        walks: [aWalk(june(10, '12:05'), june(10, '12:45'))],
        reactions: [
          aReaction(june(10, '20:25'), { lat: 60, lng: 10, distanceBand: '5to15' }),
          aReaction('2025-03-10T00:10:00+01:00'),
        ],
      }),
    );
    await owner.open('History');
    await expect(historyDays(page)).toHaveText(['Wed, Jun 10', 'Mon, Mar 10, 2025']);
    await expect(historyRows(page)).toHaveText([/8:25 pm/, /12:05 pm/, /12:10 am/]);
    await filterBy(owner, { from: '2026-06-01' });
    await expect(owner.text('Filtered: From Jun 1, 2026')).toBeVisible();

    await owner.open('Settings');
    const feet = page.getByRole('switch', { name: 'Distances in feet' });
    await feet.click();
    await expect(feet).toBeChecked();
    await page.reload();
    await owner.open('Map');
    await expect(owner.text(/^\d+ ft$/)).toBeVisible();
    await owner.tap('Score 7 · Dog', 'Dog Wed, Jun 10, 8:25 pm Score 7');
    await expect(owner.text('15–50 ft')).toBeVisible();
  });
});

test('nothing is clipped on a small phone with text at 200%', async ({ owner, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await doubleTextSize(page);
  await owner.setTime(NOW);
  await owner.arrive();
  await owner.restore(fewDays);
  await owner.open('History');
  await expect(historyRows(page)).toHaveCount(5);
  await expectNothingClipped(page);
  await owner.tap('Filter');
  await expectNothingClipped(page);
  await owner.tap('Unpredictable', 'Score 10', 'Show results');
  await expect(owner.button('Clear filters')).toBeInViewport();
  await expectNothingClipped(page);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an evening log stays on its own day, though UTC has moved on', async ({ owner, page }) => {
    await owner.setTime('2026-03-10T20:25:00-07:00');
    await owner.onboard();
    await owner.log();
    await owner.setTime('2026-03-13T09:00:00-07:00');
    await owner.returnToApp();
    await owner.open('History');
    await expect(historyDays(page)).toHaveText(['Tue 10 Mar']);
    await expect(historyRows(page)).toHaveText([/20:25/]);
  });

  test('a log from tomorrow, after a flight west, counts as today', async ({ owner, page }) => {
    await owner.setTime('2026-03-10T20:25:00-07:00');
    await owner.arrive();
    await owner.restore(exportOf({ reactions: [aReaction('2026-03-11T06:00:00+11:00')] }));
    await owner.tap(/^Today: /);
    await expect(historyDays(page)).toHaveText(['Today']);
    await expect(historyRows(page)).toHaveText([/06:00/]);
  });
});

test.describe('in London', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('a log from New York keeps its day and time', async ({ owner, page }) => {
    await owner.setTime(NOW);
    await owner.arrive();
    await owner.restore(exportOf({ reactions: [aReaction('2026-06-10T21:30:00-04:00')] }));
    await owner.open('History');
    await expect(historyDays(page)).toHaveText(['Wed 10 Jun']);
    await expect(historyRows(page)).toHaveText([/21:30/]);
  });
});

test('the night after the clocks changed, yesterday is the short day', async ({ owner, page }) => {
  await owner.setTime('2026-03-30T00:30:00+02:00');
  await owner.arrive();
  const stamps = ['2026-03-29T00:10:00+01:00', '2026-03-28T23:50:00+01:00'];
  await owner.restore(exportOf({ reactions: stamps.map((stamp) => aReaction(stamp)) }));
  await owner.open('History');
  await expect(historyDays(page)).toHaveText(['Yesterday', 'Sat 28 Mar']);
  await expect(historyRows(page)).toHaveText([/00:10/, /23:50/]);
});

test('an open History moves on when the app comes back after midnight', async ({ owner, page }) => {
  await owner.setTime(june(14, '23:58'));
  await owner.onboard();
  await owner.log();
  await owner.open('History');
  await expect(historyDays(page)).toHaveText(['Today']);
  await owner.setTime(june(15, '00:02'));
  await owner.returnToApp();
  await expect(historyDays(page)).toHaveText(['Yesterday']);
});

test('a list that stays open moves on at midnight by itself', async ({ owner, page }) => {
  await page.clock.install({ time: june(14, '23:50') });
  await owner.onboard();
  await owner.log();
  await owner.tap(/^Today: /);
  await expect(owner.text('Filtered: Today')).toBeVisible();
  await page.clock.fastForward('12:00');
  await expect(owner.text('Filtered: Yesterday')).toBeVisible();
  await expect(historyDays(page)).toHaveText(['Yesterday']);
});

const numbered = (page: Page, number: number) =>
  page.getByRole('button', { name: new RegExp(`^Dog · No\\. ${number} `) });

/** Scrolls until the row is drawn, and returns the numbers of all that were on the way. */
async function scrollTo(page: Page, number: number): Promise<number[]> {
  const seen = new Set<number>();
  await page.mouse.move(200, 400);
  await expect
    .poll(
      async () => {
        const texts = await page
          .getByText(/No\. \d+$/)
          .filter({ visible: true })
          .allTextContents();
        for (const text of texts) seen.add(Number(/No\. (\d+)/.exec(text)?.[1]));
        if (!seen.has(number)) await page.mouse.wheel(0, 600);
        return seen.has(number);
      },
      { intervals: [50], timeout: 60_000 },
    )
    .toBe(true);
  await numbered(page, number).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  return [...seen];
}

test('10,000 reactions come in pages, and the list keeps its place', async ({ owner, page }) => {
  test.slow();
  const reactions = Array.from({ length: 10_000 }, (_, number) =>
    aReaction(stampAt(Date.parse(NOW) - 4 * HOUR * (number + 1), 120), {
      triggerDetail: `No. ${number}`,
      triggerCategory: number === 9_999 ? 'other' : 'dog',
    }),
  );
  await owner.setTime(NOW);
  await owner.arrive();
  await owner.restore(exportOf({ reactions }));
  await owner.open('History');

  const seen = await scrollTo(page, 300);
  expect(seen).toEqual(seen.map((_, index) => index));
  await expect.poll(() => historyRows(page).count()).toBeLessThan(120);

  const row = numbered(page, 300);
  await row.click({ trial: true });
  const place = await row.boundingBox();
  await row.click();
  // Long enough for a hidden list to lose its rows, if it were going to.
  await page.waitForTimeout(500);
  await owner.tap('Back');
  await expect.poll(() => row.boundingBox()).toEqual(place);

  // A tap while the list is still settling, so that its last scroll report comes once it is hidden.
  await numbered(page, 301).evaluate((next) => {
    next.scrollIntoView({ block: 'center' });
    requestAnimationFrame(() => next.click());
  });
  await page.waitForTimeout(500);
  await owner.tap('Delete');
  await expect(row).toBeInViewport();
  await expect(numbered(page, 301)).toBeHidden();
  await expect(numbered(page, 302)).toBeInViewport();
  await owner.tap('Undo');
  await expect(numbered(page, 301)).toBeInViewport();

  await filterBy(owner, { chips: ['Other'] });
  await expect(historyRows(page)).toHaveText([/No\. 9999/]);
});
