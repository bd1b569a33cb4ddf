import {
  aWalk,
  exportBytes,
  jsonFile,
  openTestLocker,
  restore,
  sourceOf,
} from '@/testing/archives';
import { filesHolding } from '@/testing/doubles/expo-file-system';
import { aDog, aReaction, NOW } from '@/testing/records';

import { listDogs, saveDog } from '../db/dogs';
import { addReaction, readReaction, updateReaction } from '../db/reactions';
import { timedReaction } from '../db/recoveries';
import { readRoute, recordFixes } from '../db/routes';
import { readUser, updateSettings } from '../db/users';
import { activeWalks, deleteWalk, readWalk, startWalk } from '../db/walks';
import { restoreExport } from './restore-export';

const LATER = '2026-06-15T12:30:00+02:00';

async function zipWithPhoto(fields = {}) {
  const locker = await openTestLocker('elsewhere');
  await saveDog(
    locker.db,
    aDog({ photoUri: await locker.photos.add(Buffer.from('portrait')), ...fields }),
  );
  const zip = sourceOf(await exportBytes(locker));
  await locker.photos.keepOnly([]);
  return zip;
}

test('restoring three reactions twice leaves three, and no timer running', async () => {
  const locker = await openTestLocker();
  const file = jsonFile({ reactions: [aReaction(), aReaction(), aReaction()] });
  expect(await restore(locker, file)).toEqual({
    counts: { dogs: 1, walks: 0, reactions: 3, events: 0 },
    dogId: 'dog',
    shortfall: null,
    ignored: [],
  });
  expect((await restore(locker, file)).counts).toEqual({
    dogs: 0,
    walks: 0,
    reactions: 0,
    events: 0,
  });
  expect(locker.raw.prepare('SELECT id FROM reactions').all()).toHaveLength(3);
  expect(await timedReaction(locker.db, 'dog')).toBeNull();
});

test.each([
  ['a later instant wins, though its clock reads earlier', '2026-06-15T07:00:00-04:00', 'file'],
  ['an earlier instant loses, though its clock reads later', '2026-06-15T18:00:00+09:00', 'here'],
  ['a tie keeps what is here', '2026-06-15T10:00:00Z', 'here'],
])('%s', async (_, updatedAt, winner) => {
  const locker = await openTestLocker();
  const version = (note, fields) =>
    jsonFile({
      dogs: [aDog({ name: note, ...fields })],
      walks: [
        aWalk({
          note,
          route: [{ lat: note === 'file' ? 1 : 2, lng: 0, t: fields.updatedAt }],
          ...fields,
        }),
      ],
      reactions: [aReaction({ id: 'r', walkId: 'walk', note, ...fields })],
    });
  await restore(locker, version('here', { updatedAt: NOW }));
  await restore(locker, version('file', { updatedAt }));

  expect(await listDogs(locker.db)).toMatchObject([{ name: winner }]);
  expect(await readWalk(locker.db, 'walk')).toMatchObject({ note: winner });
  expect(await readRoute(locker.db, 'walk')).toEqual([{ lat: winner === 'file' ? 1 : 2, lng: 0 }]);
  expect(await readReaction(locker.db, 'r')).toMatchObject({ note: winner, walkId: 'walk' });
});

test('a reaction keeps a walk from a later file, and loses a missing one or another dog’s', async () => {
  const locker = await openTestLocker();
  const reactions = ['walk', 'missing', 'ferns'].map((id) =>
    aReaction({ id, walkId: id, occurredAt: LATER }),
  );
  await restore(
    locker,
    jsonFile({ dogs: [], reactions }),
    jsonFile({
      dogs: [aDog(), aDog({ id: 'fern' })],
      walks: [aWalk(), aWalk({ id: 'ferns', dogId: 'fern' })],
    }),
  );
  const stored = await Promise.all(reactions.map(({ id }) => readReaction(locker.db, id)));
  expect(stored.map(({ walkId }) => walkId)).toEqual(['walk', null, null]);
});

test('a walk that is running here goes on, beside one that was running in the file', async () => {
  const locker = await openTestLocker('account', [aDog()]);
  await startWalk(locker.db, { id: 'running', dogId: 'dog', now: NOW });
  const point = { lat: 1, lng: 2, t: LATER };
  await restore(
    locker,
    jsonFile({ walks: [aWalk({ state: 'active', endedAt: null, route: [point, point] })] }),
  );
  expect(await activeWalks(locker.db)).toMatchObject([{ id: 'running' }]);
  expect(await readWalk(locker.db, 'walk')).toMatchObject({ state: 'completed', endedAt: LATER });
});

test('the dog that gained something becomes the active one, and settings stay', async () => {
  const dogs = [aDog(), aDog({ id: 'fern' })];
  const locker = await openTestLocker('account', dogs);
  await updateSettings(locker.db, { locationEnabled: false, activeDogId: 'dog' });
  const before = await readUser(locker.db);
  await restore(locker, jsonFile({ dogs, reactions: [aReaction({ dogId: 'fern' })] }));
  expect(await readUser(locker.db)).toEqual({
    ...before,
    activeDogId: 'fern',
    logsUntilReminder: 99,
  });
});

test('a photo comes with the zip after its JSON file did, and outlasts a newer JSON file', async () => {
  const locker = await openTestLocker();
  const photoUri = 'photos/dog-1.jpg';
  await restore(locker, jsonFile({ dogs: [aDog({ photoUri })] }));
  expect(await listDogs(locker.db)).toEqual([aDog()]);

  await restore(locker, await zipWithPhoto());
  await restore(
    locker,
    jsonFile({ dogs: [aDog({ photoUri, name: 'Renamed', updatedAt: LATER })] }),
  );
  const [dog] = await listDogs(locker.db);
  expect(dog.name).toBe('Renamed');
  expect(Buffer.from(await locker.photos.read(dog.photoUri)).toString()).toBe('portrait');
});

test('a refused file leaves a photo that is chosen but not saved yet', async () => {
  const locker = await openTestLocker();
  await locker.photos.add(Buffer.from('just chosen'));
  await expect(restore(locker, sourceOf(Buffer.from('{}')))).rejects.toThrow('not an export');
  expect(filesHolding('just chosen')).toHaveLength(1);
});

const exported = async (locker) => sourceOf(await exportBytes(locker));
const withBiscuit = () => openTestLocker('old', [aDog()]);
const NEXT_YEAR = '2027-06-15T12:00:00+02:00';

test('a log from under a clock that was a year ahead is restored with the rest', async () => {
  const [old, clean] = [await withBiscuit(), await openTestLocker()];
  const ahead = aReaction({ occurredAt: NEXT_YEAR, updatedAt: NEXT_YEAR });
  for (const reaction of [aReaction(), ahead]) await addReaction(old.db, reaction);
  expect((await restore(clean, await exported(old))).counts.reactions).toBe(2);
  expect(await readReaction(clean.db, ahead.id)).toMatchObject(ahead);
});

test('an edit after the clock was corrected outlasts an export of one made before', async () => {
  const [locker, other] = [await withBiscuit(), await openTestLocker()];
  await addReaction(locker.db, aReaction({ id: 'r' }));
  await updateReaction(locker.db, 'r', { note: 'older' }, NEXT_YEAR);
  const older = await exported(locker);
  await updateReaction(locker.db, 'r', { note: 'newer' }, LATER);

  await restore(locker, older);
  await restore(other, older, await exported(locker));
  for (const { db } of [locker, other]) {
    expect(await readReaction(db, 'r')).toMatchObject({ note: 'newer' });
  }
});

test('a walk that was deleted without its reactions comes back with them', async () => {
  const locker = await openTestLocker();
  const beyondItsEnd = aReaction({ id: 'beyond', walkId: 'walk', occurredAt: LATER });
  const file = jsonFile({
    walks: [aWalk()],
    reactions: [aReaction({ id: 'in', walkId: 'walk' }), beyondItsEnd],
  });
  await restore(locker, file);
  await deleteWalk(locker.db, 'walk', 'keep', LATER);
  await addReaction(locker.db, aReaction({ id: 'since' }));
  await restore(locker, file);
  for (const id of ['in', 'beyond', 'since']) {
    expect(await readReaction(locker.db, id)).toMatchObject({ walkId: 'walk' });
  }
});

test('a second export during one walk adds what came since, and the first takes nothing away', async () => {
  const [old, clean] = [await withBiscuit(), await openTestLocker()];
  const minute = (number) => `2026-06-15T12:0${number}:00+02:00`;
  async function exportAfterFix(number) {
    const fix = { lat: 48 + number / 1000, lng: 11, at: Date.parse(minute(number)), accuracy: 5 };
    await recordFixes(old.db, [fix], minute(number));
    return exported(old);
  }
  await startWalk(old.db, { id: 'walk', dogId: 'dog', now: NOW });
  const [first, second] = [await exportAfterFix(1), await exportAfterFix(2)];
  await addReaction(old.db, aReaction({ occurredAt: minute(5) }));
  const third = await exported(old);

  const seen = [];
  for (const file of [first, second, third, first]) {
    await restore(clean, file);
    seen.push([
      (await readRoute(clean.db, 'walk')).length,
      (await readWalk(clean.db, 'walk')).endedAt,
    ]);
  }
  expect(seen).toEqual([
    [1, minute(1)],
    [2, minute(2)],
    [2, minute(5)],
    [2, minute(5)],
  ]);
  await restore(old, third);
  expect(await activeWalks(old.db)).toMatchObject([{ id: 'walk' }]);
});

test('a route that lost a point gets it back, each point in its own time zone', async () => {
  const locker = await openTestLocker();
  const times = [NOW, '2026-06-15T10:10:00Z', '2026-06-15T11:20:00+01:00', LATER];
  const route = times.map((t) => ({ lat: 1, lng: 2, t }));
  const file = jsonFile({ walks: [aWalk({ endedAt: LATER, route })] });
  await restore(locker, file);
  locker.raw.exec('DELETE FROM routePoints WHERE utcOffset = 60');
  await restore(locker, file);
  expect(locker.raw.prepare('SELECT utcOffset FROM routePoints').pluck().all()).toEqual([
    120, 0, 60, 120,
  ]);
});

describe('nothing changes, and no photo is left,', () => {
  async function expectUnchanged(attempt, error) {
    const locker = await openTestLocker('account', [aDog()]);
    await addReaction(locker.db, aReaction({ id: 'r' }));
    const before = locker.raw.serialize();
    const good = [
      await zipWithPhoto({ updatedAt: LATER }),
      jsonFile({
        walks: [aWalk()],
        reactions: [aReaction({ id: 'r', score: 1, updatedAt: LATER })],
      }),
    ];
    await expect(attempt(locker, good)).rejects.toMatchObject(error);
    expect(locker.raw.serialize().equals(before)).toBe(true);
    expect(filesHolding('portrait')).toEqual([]);
  }

  test.each([
    ['newer', jsonFile({ version: 3 })],
    ['invalid', jsonFile({ reactions: [{ ...aReaction(), score: 0 }] })],
    ['missingDog', jsonFile({ reactions: [aReaction({ dogId: 'nobody' })] })],
  ])('when the last file is refused as %s', (problem, bad) =>
    expectUnchanged((locker, good) => restore(locker, ...good, bad), { problem, file: bad.name }),
  );

  test('when a part is missing, until the owner agrees to do without it', () => {
    const part = jsonFile({ part: 1, totals: { reactions: 2 }, reactions: [aReaction()] });
    return expectUnchanged((locker, good) => restore(locker, ...good, part), {
      shortfall: { records: { reactions: 1 } },
    });
  });

  test('when the owner cancels at the last moment', () => {
    function cancel(progress) {
      if (progress === 1) throw new Error('Cancelled');
    }
    const attempt = (locker, good) => restoreExport(locker, good, { onProgress: cancel });
    return expectUnchanged(attempt, { message: 'Cancelled' });
  });
});
