import {
  CATEGORIES,
  clockAt,
  computeInsights,
  DAY,
  DISTANCES,
  HOUR,
  insightsSpans,
  SCORE_SOURCES,
  stampAt,
  summariseHome,
  timelineOf,
} from '@rdt/core';
import fc from 'fast-check';

import { aDog, anEvent, aReaction, NOW, openTestDb } from '@/testing/records';

import { saveEvent } from './events';
import { loadHome } from './home';
import { addReaction, readReaction } from './reactions';
import { readTimeline } from './timeline';
import { endWalk, readWalk, startWalk } from './walks';

const clock = clockAt(NOW);

const stamps = fc
  .tuple(
    fc.oneof(...[60, 250].map((days) => fc.noBias(fc.integer({ min: -72, max: days * 24 })))),
    fc.constantFrom(-720, -300, 0, 345, 840),
  )
  .map(([hoursAgo, offset]) => stampAt(clock.at - hoursAgo * HOUR, offset));

const reactionFields = fc.record({
  occurredAt: stamps,
  triggerCategory: fc.constantFrom('dog', 'dog', 'dog', ...CATEGORIES),
  triggerDetail: fc.constantFrom(null, 'Off lead', 'off LEAD', 'Bike, Off lead'),
  distanceBand: fc.constantFrom(...DISTANCES),
  score: fc.integer({ min: 1, max: 10 }),
  scoreSource: fc.constantFrom(...SCORE_SOURCES),
  isPractice: fc.constantFrom(false, false, false, true),
  recoveryMinutes: fc.option(fc.integer({ min: 0, max: 240 })),
});

test('the slice read from SQLite gives what the whole history does, in any zone and order', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(reactionFields, { maxLength: 90, size: 'max' }),
      fc.array(stamps, { maxLength: 8 }),
      async (allFields, starts) => {
        const { db } = await openTestDb({ dogs: [aDog(), aDog({ id: 'other' })] });
        await addReaction(db, aReaction({ dogId: 'other', recoveryMinutes: 200 }));
        const walks = [];
        for (const [index, now] of starts.entries()) {
          const walk = await startWalk(db, { id: `walk-${index}`, dogId: 'dog', now });
          await endWalk(db, walk, stampAt(Date.parse(now) + DAY, 0));
          walks.push(await readWalk(db, walk.id));
        }
        const reactions = [];
        for (const reaction of allFields.map(aReaction)) {
          await addReaction(db, reaction);
          reactions.push(await readReaction(db, reaction.id));
        }
        const whole = timelineOf({ reactions, walks, events: [] }, clock);
        const home = (timeline) => summariseHome(timeline, clock, { recovering: false });

        expect(
          home(
            await readTimeline(db, 'dog', clock, (outline) => insightsSpans(outline, clock, 12)),
          ),
        ).toEqual(home(whole));
        expect(
          computeInsights(
            await readTimeline(db, 'dog', clock, (outline) => insightsSpans(outline, clock, 4)),
            clock,
            4,
          ),
        ).toEqual(computeInsights(whole, clock, 4));
      },
    ),
    { seed: 2, numRuns: 25 },
  );
});

test('neither a save nor Home scans a table', async () => {
  const { db, raw, connection } = await openTestDb();
  const prepare = jest.spyOn(connection, 'prepareAsync');
  await addReaction(db, aReaction());
  await loadHome(db, 'dog', clock);

  const steps = prepare.mock.calls.flatMap(([source]) => {
    const params = (source.match(/\?/g) ?? []).map(() => 1);
    return raw
      .prepare(`EXPLAIN QUERY PLAN ${source}`)
      .all(params)
      .map(({ detail }) => `${detail}, in ${source}`);
  });
  expect(steps.filter((step) => /^SEARCH/.test(step)).length).toBeGreaterThan(10);
  expect(steps.filter((step) => /^SCAN (reactions|walks|w)\b/.test(step))).toEqual([]);
  // A save sorts the walk or two around its instant. No read sorts at all.
  expect(steps.filter((step) => /^USE TEMP B-TREE FOR ORDER BY, in (?!insert)/.test(step))).toEqual(
    [],
  );
});

test.each(['"Rex" \\ 🐕', '["lead"]', '{"a":1}', '007', 'null'])(
  'the words %s come back from SQLite as they were saved',
  async (words) => {
    const { db } = await openTestDb();
    await addReaction(db, aReaction({ triggerDetail: words }));
    await saveEvent(db, anEvent({ label: words, note: `${words}\n${words}` }), NOW);
    expect(
      await readTimeline(db, 'dog', clock, (outline) => insightsSpans(outline, clock, 4)),
    ).toMatchObject({
      logs: [{ detail: words }],
      events: [{ label: words, note: `${words}\n${words}` }],
    });
  },
);
