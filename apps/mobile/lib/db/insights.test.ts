import {
  CATEGORIES,
  clockAt,
  computeCategoryInsights,
  computeInsights,
  eventCards,
  INSIGHT_RANGES,
  timelineOf,
} from '@rdt/core';
import { sampleDog } from '@rdt/simulator';

import { aDog, aReaction, NOW, openTestDb } from '../../testing/records';
import { saveEvent } from './events';
import {
  loadCategoryInsights,
  loadDetailInsights,
  loadDrilldown,
  loadEventCards,
  loadInsights,
  loadProgress,
} from './insights';
import { addReaction } from './reactions';

const clock = clockAt(NOW);
const reactions = sampleDog('mixed', NOW).reactions.map((each) => ({
  ...each,
  dogId: 'dog',
  walkId: null,
}));

async function dbOf(records) {
  const { db } = await openTestDb({ dogs: [aDog(), aDog({ id: 'other' })] });
  for (const reaction of records) await addReaction(db, reaction);
  return db;
}

/** Every object in a page's data that names the logs behind it. */
const figuresIn = (value) =>
  value && typeof value === 'object'
    ? [...(value.selection ? [value] : []), ...Object.values(value).flatMap(figuresIn)]
    : [];

test('reading only the range gives what the whole history gives', async () => {
  const db = await dbOf([...reactions, aReaction({ dogId: 'other' })]);
  const whole = timelineOf({ reactions, walks: [], events: [] }, clock);
  const progress = await loadProgress(db, 'dog', clock);
  for (const weeks of INSIGHT_RANGES) {
    expect({ ...progress, ...(await loadInsights(db, 'dog', clock, weeks)) }).toMatchObject(
      computeInsights(whole, clock, weeks),
    );
    for (const category of CATEGORIES) {
      expect(await loadCategoryInsights(db, 'dog', clock, weeks, category)).toMatchObject(
        computeCategoryInsights(whole, clock, weeks, category),
      );
    }
  }
});

test('every figure opens exactly as many reactions as it counts, with the same scores', async () => {
  const db = await dbOf(reactions);
  const figures = figuresIn([
    await loadProgress(db, 'dog', clock),
    await loadInsights(db, 'dog', clock, 12),
    await loadDetailInsights(db, 'dog', clock, 12, 'dog', 'large'),
    await loadCategoryInsights(db, 'dog', clock, 12, 'dog'),
  ]);
  expect(figures.length).toBeGreaterThan(100);
  for (const { count, sum, selection } of figures) {
    const drilldown = await loadDrilldown(db, 'dog', clock, selection);
    expect(drilldown.ids).toHaveLength(count);
    expect(drilldown.figures.sum).toBe(sum ?? drilldown.figures.sum);
  }
});

test("behaviours are counted among the range's own logs, and open them newest first", async () => {
  const on = (date, behaviours, fields = {}) =>
    aReaction({ id: date, occurredAt: `2026-${date}T23:00:00+02:00`, behaviours, ...fields });
  const db = await dbOf([
    on('05-24', ['hide']),
    on('05-25', ['bark', 'pull']),
    on('06-10', ['bark']),
    on('06-11', []),
    on('06-12', ['bark'], { triggerCategory: 'noise' }),
    on('06-13', ['bark'], { dogId: 'other' }),
  ]);
  const { behaviours, total } = await loadCategoryInsights(db, 'dog', clock, 4, 'dog');
  expect(behaviours).toEqual([
    { behaviour: 'bark', count: 2, share: 1 },
    { behaviour: 'pull', count: 1, share: 0.5 },
  ]);
  const { ids } = await loadDrilldown(db, 'dog', clock, total.selection, 'bark');
  expect(ids).toEqual(['06-10', '05-25']);
});

test("an event's card reads its own days, whatever the range", async () => {
  const db = await dbOf(reactions);
  const events = sampleDog('dog-reactive', NOW).events.map((each) => ({ ...each, dogId: 'dog' }));
  for (const event of events) await saveEvent(db, event, event.updatedAt);
  const figuresOnly = (cards) => cards.map(({ event, ...card }) => ({ ...card, id: event.id }));
  const expected = figuresOnly(
    eventCards(timelineOf({ reactions, walks: [], events }, clock), clock),
  );

  expect(figuresOnly(await loadEventCards(db, 'dog', clock))).toEqual(expected);
  const older = await loadEventCards(db, 'dog', clock, (all) => all.slice(1));
  expect(figuresOnly(older)).toEqual(expected.slice(1));
});

test('a list of recovery times is headed by minutes, and no other list is', async () => {
  const db = await dbOf([4, 6, 20].map((recoveryMinutes) => aReaction({ recoveryMinutes })));
  const { recovery, total, weeks } = await loadInsights(db, 'dog', clock, null);
  const headOf = async ({ selection }) =>
    (await loadDrilldown(db, 'dog', clock, selection)).recovery;
  expect(weeks).toBe(4);
  expect(await headOf(recovery.usual)).toMatchObject({ count: 3, median: 6, average: 10 });
  expect(await headOf(total)).toBeNull();
});
