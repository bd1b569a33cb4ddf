import { aWalk, jsonFile, openTestLocker, restore } from '@/testing/archives';
import { aDog, anEvent, aReaction, keepSheetDraft, NOW } from '@/testing/records';

import { listDogs } from './dogs';
import { keepDraft, listDrafts } from './drafts';
import { saveEvent } from './events';
import { findNamesakes, joinDogs } from './join-dogs';
import { addReaction, readReaction } from './reactions';
import { readDogCounts } from './record-counts';
import { activeWalks, startWalk } from './walks';

const LATER = '2026-06-15T13:00:00+02:00';
const restored = aDog({
  id: 'old',
  createdAt: '2025-01-01T12:00:00Z',
  breed: 'Collie',
  knownTriggers: ['dog'],
  thresholdNotes: 'Fine at 20 m',
});
const onboarded = aDog({
  id: 'fresh',
  name: 'biscuit',
  sex: 'female',
  knownTriggers: ['noise', 'dog'],
  thresholdNotes: 'Hates bins',
});
const file = jsonFile({
  dogs: [restored],
  walks: [aWalk({ dogId: 'old' })],
  reactions: [aReaction({ dogId: 'old' })],
});

async function phoneWithBoth(second = onboarded) {
  const locker = await openTestLocker('account', [second, aDog({ id: 'fern', name: 'Fern' })]);
  await restore(locker, file);
  const [pair, ...others] = findNamesakes(await listDogs(locker.db));
  expect(others).toEqual([]);
  return { ...locker, join: () => joinDogs(locker.db, pair, LATER) };
}

const keepEventDraft = (db, dogId) =>
  keepDraft(db, { kind: 'event', id: `new ${dogId}`, dogId, isNew: true }, anEvent({ dogId }));
const start = (db, dogId) => startWalk(db, { id: `${dogId} walk`, dogId, now: LATER });

test('joining keeps all that either dog had, under the id of the exports', async () => {
  const { join, ...locker } = await phoneWithBoth();
  const { db } = locker;
  await addReaction(db, aReaction({ id: 'r', dogId: 'fresh' }));
  await saveEvent(db, anEvent({ dogId: 'fresh' }), NOW);
  await start(db, 'fresh');
  await keepSheetDraft(db, aReaction({ id: 'draft', dogId: 'fresh' }));
  await keepEventDraft(db, 'fresh');

  expect(await join()).toBeNull();
  await restore(locker, file);
  expect(await listDogs(db)).toMatchObject([
    { name: 'Fern' },
    {
      id: 'old',
      name: 'Biscuit',
      breed: 'Collie',
      sex: 'female',
      knownTriggers: ['dog', 'noise'],
      thresholdNotes: 'Fine at 20 m\nHates bins',
    },
  ]);
  expect(await readDogCounts(db, 'old')).toEqual({ dogs: 0, walks: 2, reactions: 2, events: 1 });
  expect(await readReaction(db, 'r')).toMatchObject({ walkId: 'walk', updatedAt: LATER });
  expect(await activeWalks(db)).toMatchObject([{ dogId: 'old' }]);
  const moved = { dogId: 'old', form: { dogId: 'old' } };
  expect(await listDrafts(db)).toMatchObject([
    { id: 'new old', ...moved },
    { id: 'draft', ...moved },
  ]);
});

test.each([
  ['notes too long for one profile', 'x'.repeat(1000), () => undefined, 'profileTooLong'],
  ['a walk running', null, start, 'bothBusy'],
  ['a draft of the same form', null, keepEventDraft, 'bothBusy'],
])('nothing is joined, or lost, while both have %s', async (_, thresholdNotes, begin, obstacle) => {
  const { db, raw, join } = await phoneWithBoth({ ...onboarded, thresholdNotes });
  for (const dogId of ['old', 'fresh']) await begin(db, dogId);
  const before = raw.serialize();
  expect(await join()).toBe(obstacle);
  expect(raw.serialize().equals(before)).toBe(true);
});
