import { MINUTE, stampAt } from '@rdt/core';

import { aReaction, NOW, openTestDb } from '@/testing/records';

import { addReaction, deleteReaction, updateReaction } from './reactions';
import { earlierRecoveries, setTimerOff, timedReaction } from './recoveries';

const minutesOn = (minutes) => stampAt(Date.parse(NOW) + minutes * MINUTE, 120);

async function dbWith(...fields) {
  const { db } = await openTestDb();
  const reactions = fields.map(aReaction);
  for (const reaction of reactions) await addReaction(db, reaction);
  return {
    db,
    reactions,
    timedId: async () => (await timedReaction(db, 'dog', Date.parse(minutesOn(10))))?.id,
  };
}

describe('the timer', () => {
  test('starts at a score of 4, and a calm log after it leaves it running', async () => {
    expect(await (await dbWith({ score: 3 })).timedId()).toBeUndefined();
    const { reactions, timedId } = await dbWith(
      { score: 4 },
      { score: 1, occurredAt: minutesOn(1) },
    );
    expect(await timedId()).toBe(reactions[0].id);
  });

  test('does not run when a recovery time was entered, 0 included', async () => {
    expect(await (await dbWith({ recoveryMinutes: 0 })).timedId()).toBeUndefined();
  });

  test('passes to a newer reaction but not to a backdated one, and comes back on undo', async () => {
    const { db, reactions, timedId } = await dbWith(
      {},
      { occurredAt: minutesOn(5) },
      { occurredAt: minutesOn(-30) },
    );
    expect(await timedId()).toBe(reactions[1].id);

    await deleteReaction(db, reactions[1].id);
    expect(await timedId()).toBe(reactions[0].id);
  });

  test('passes over a reaction whose time has not come', async () => {
    const { reactions, timedId } = await dbWith({}, { occurredAt: minutesOn(11) });
    expect(await timedId()).toBe(reactions[0].id);
  });

  test.each([
    ['dating it back', {}, { occurredAt: minutesOn(-60) }],
    ['raising a calm score', { score: 2 }, { score: 8 }],
    ['emptying its recovery time', { recoveryMinutes: 5 }, { recoveryMinutes: null }],
  ])('is not started late by %s', async (_, fields, changes) => {
    const { db, reactions, timedId } = await dbWith(fields);
    await updateReaction(db, reactions[0].id, changes, minutesOn(16));
    expect(await timedId()).toBeUndefined();
  });

  test('keeps running through an edit of the note', async () => {
    const { db, reactions, timedId } = await dbWith({});
    await updateReaction(db, reactions[0].id, { note: 'Still pacing' }, minutesOn(40));
    expect(await timedId()).toBe(reactions[0].id);
  });

  test('does not fall back to an older reaction once settled or dismissed', async () => {
    const { db, reactions, timedId } = await dbWith({}, { occurredAt: minutesOn(5) });
    await updateReaction(db, reactions[1].id, { recoveryMinutes: 3 }, NOW);
    expect(await timedId()).toBeUndefined();

    await updateReaction(db, reactions[1].id, { recoveryMinutes: null }, NOW);
    await setTimerOff(db, reactions[1].id, true);
    expect(await timedId()).toBeUndefined();
  });
});

test('a recovery is compared with the 30 that occurred before it, whenever they were entered', async () => {
  const newestFirst = Array.from({ length: 40 }, (_, index) => 39 - index);
  const { db, reactions } = await dbWith(
    ...newestFirst.map((minutes) => ({ occurredAt: minutesOn(minutes), recoveryMinutes: minutes })),
    { occurredAt: minutesOn(20) },
  );
  const thirtyFifth = reactions.find(({ recoveryMinutes }) => recoveryMinutes === 35);

  expect(await earlierRecoveries(db, thirtyFifth)).toEqual(
    Array.from({ length: 30 }, (_, index) => 5 + index),
  );
});
