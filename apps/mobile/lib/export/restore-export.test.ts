import { aWalk, exportBytes, jsonFile, restore, sourceOf } from '@/testing/archives';
import { filesHolding } from '@/testing/doubles/expo-file-system';
import { aDog, aReaction, NOW, openTestDb } from '@/testing/records';

import { listDogs, saveDog } from '../db/dogs';
import { addReaction, readReaction } from '../db/reactions';
import { timedReaction } from '../db/recoveries';
import { readRoute } from '../db/routes';
import { readUser, updateSettings } from '../db/users';
import { activeWalks, readWalk, startWalk } from '../db/walks';
import { openPhotoStore } from '../photos/photo-store';
import { restoreExport } from './restore-export';

const LATER = '2026-06-15T12:30:00+02:00';

async function lockerAt(key = 'account', dogs = []) {
  return { ...(await openTestDb({ dogs })), photos: openPhotoStore(key) };
}

async function zipWithPhoto(fields = {}) {
  const locker = await lockerAt('elsewhere');
  await saveDog(
    locker.db,
    aDog({ photoUri: await locker.photos.add(Buffer.from('portrait')), ...fields }),
  );
  const zip = sourceOf(await exportBytes(locker));
  await locker.photos.keepOnly([]);
  return zip;
}

test('restoring three reactions twice leaves three, and no timer running', async () => {
  const locker = await lockerAt();
  const file = jsonFile({ reactions: [aReaction(), aReaction(), aReaction()] });
  expect(await restore(locker, file)).toEqual({
    counts: { dogs: 1, walks: 0, reactions: 3, events: 0 },
    dogId: 'dog',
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
  const locker = await lockerAt();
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
  const locker = await lockerAt();
  const reactions = ['walk', 'missing', 'ferns'].map((id) => aReaction({ id, walkId: id }));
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
  const locker = await lockerAt('account', [aDog()]);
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
  const locker = await lockerAt('account', dogs);
  await updateSettings(locker.db, { locationEnabled: false, activeDogId: 'dog' });
  const before = await readUser(locker.db);
  await restore(locker, jsonFile({ dogs, reactions: [aReaction({ dogId: 'fern' })] }));
  expect(await readUser(locker.db)).toEqual({ ...before, activeDogId: 'fern' });
});

test('a photo comes with the zip after its JSON file did, and outlasts a newer JSON file', async () => {
  const locker = await lockerAt();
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
  const locker = await lockerAt();
  await locker.photos.add(Buffer.from('just chosen'));
  await expect(restore(locker, sourceOf(Buffer.from('{}')))).rejects.toThrow('not an export');
  expect(filesHolding('just chosen')).toHaveLength(1);
});

describe('nothing changes, and no photo is left,', () => {
  async function expectUnchanged(attempt, error) {
    const locker = await lockerAt('account', [aDog()]);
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
    ['foreign', sourceOf(Buffer.from('{"foo":1}'), 'other.json')],
    ['invalid', jsonFile({ reactions: [{ ...aReaction(), score: 0 }] })],
    ['missingDog', jsonFile({ reactions: [aReaction({ dogId: 'nobody' })] })],
  ])('when the last file is refused as %s', (problem, bad) =>
    expectUnchanged((locker, good) => restore(locker, ...good, bad), { problem, file: bad.name }),
  );

  test('when the owner cancels at the last moment', () => {
    function cancel(progress) {
      if (progress === 1) throw new Error('Cancelled');
    }
    const attempt = (locker, good) => restoreExport(locker, good, Date.parse(NOW), cancel);
    return expectUnchanged(attempt, { message: 'Cancelled' });
  });
});
