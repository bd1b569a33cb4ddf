import { aWalk, exportBytes, jsonFile, restore, sourceOf } from '@/testing/archives';
import { filesHolding } from '@/testing/doubles/expo-file-system';
import { aDog, aReaction, NOW, openTestLog } from '@/testing/records';

import { listDogs, saveDog } from '../db/dogs';
import { addReaction, readReaction } from '../db/reactions';
import { timedReaction } from '../db/recoveries';
import { readRoute } from '../db/routes';
import { readUser, updateSettings } from '../db/users';
import { activeWalks, readWalk, startWalk } from '../db/walks';
import { openPhotoStore } from '../photos/photo-store';
import { restoreLog } from './restore-log';

const LATER = '2026-06-15T12:30:00+02:00';

async function openLog(key = 'account', dogs = []) {
  return { ...(await openTestLog({ dogs })), photos: openPhotoStore(key) };
}

async function zipWithPhoto(fields = {}) {
  const log = await openLog('elsewhere');
  await saveDog(
    log.db,
    aDog({ photoUri: await log.photos.add(Buffer.from('portrait')), ...fields }),
  );
  const zip = sourceOf(await exportBytes(log));
  await log.photos.keepOnly([]);
  return zip;
}

test('restoring three reactions twice leaves three, and no timer running', async () => {
  const log = await openLog();
  const file = jsonFile({ reactions: [aReaction(), aReaction(), aReaction()] });
  expect(await restore(log, file)).toEqual({
    counts: { dogs: 1, walks: 0, reactions: 3 },
    dogId: 'dog',
  });
  expect((await restore(log, file)).counts).toEqual({ dogs: 0, walks: 0, reactions: 0 });
  expect(log.raw.prepare('SELECT id FROM reactions').all()).toHaveLength(3);
  expect(await timedReaction(log.db, 'dog')).toBeNull();
});

test.each([
  ['a later instant wins, though its clock reads earlier', '2026-06-15T07:00:00-04:00', 'file'],
  ['an earlier instant loses, though its clock reads later', '2026-06-15T18:00:00+09:00', 'here'],
  ['a tie keeps what is here', '2026-06-15T10:00:00Z', 'here'],
])('%s', async (_, updatedAt, winner) => {
  const log = await openLog();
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
  await restore(log, version('here', { updatedAt: NOW }));
  await restore(log, version('file', { updatedAt }));

  expect(await listDogs(log.db)).toMatchObject([{ name: winner }]);
  expect(await readWalk(log.db, 'walk')).toMatchObject({ note: winner });
  expect(await readRoute(log.db, 'walk')).toEqual([{ lat: winner === 'file' ? 1 : 2, lng: 0 }]);
  expect(await readReaction(log.db, 'r')).toMatchObject({ note: winner, walkId: 'walk' });
});

test('a reaction keeps a walk from a later file, and loses a missing one or another dog’s', async () => {
  const log = await openLog();
  const reactions = ['walk', 'missing', 'ferns'].map((id) => aReaction({ id, walkId: id }));
  await restore(
    log,
    jsonFile({ dogs: [], reactions }),
    jsonFile({
      dogs: [aDog(), aDog({ id: 'fern' })],
      walks: [aWalk(), aWalk({ id: 'ferns', dogId: 'fern' })],
    }),
  );
  const stored = await Promise.all(reactions.map(({ id }) => readReaction(log.db, id)));
  expect(stored.map(({ walkId }) => walkId)).toEqual(['walk', null, null]);
});

test('a walk that is running here goes on, beside one that was running in the file', async () => {
  const log = await openLog('account', [aDog()]);
  await startWalk(log.db, { id: 'running', dogId: 'dog', now: NOW });
  const point = { lat: 1, lng: 2, t: LATER };
  await restore(
    log,
    jsonFile({ walks: [aWalk({ state: 'active', endedAt: null, route: [point, point] })] }),
  );
  expect(await activeWalks(log.db)).toMatchObject([{ id: 'running' }]);
  expect(await readWalk(log.db, 'walk')).toMatchObject({ state: 'completed', endedAt: LATER });
});

test('the dog that gained something becomes the active one, and settings stay', async () => {
  const dogs = [aDog(), aDog({ id: 'fern' })];
  const log = await openLog('account', dogs);
  await updateSettings(log.db, { locationEnabled: false, activeDogId: 'dog' });
  const before = await readUser(log.db);
  await restore(log, jsonFile({ dogs, reactions: [aReaction({ dogId: 'fern' })] }));
  expect(await readUser(log.db)).toEqual({ ...before, activeDogId: 'fern' });
});

test('a photo comes with the zip after its JSON file did, and outlasts a newer JSON file', async () => {
  const log = await openLog();
  const photoUri = 'photos/dog-1.jpg';
  await restore(log, jsonFile({ dogs: [aDog({ photoUri })] }));
  expect(await listDogs(log.db)).toEqual([aDog()]);

  await restore(log, await zipWithPhoto());
  await restore(log, jsonFile({ dogs: [aDog({ photoUri, name: 'Renamed', updatedAt: LATER })] }));
  const [dog] = await listDogs(log.db);
  expect(dog.name).toBe('Renamed');
  expect(Buffer.from(await log.photos.read(dog.photoUri)).toString()).toBe('portrait');
});

test('a refused file leaves a photo that is chosen but not saved yet', async () => {
  const log = await openLog();
  await log.photos.add(Buffer.from('just chosen'));
  await expect(restore(log, sourceOf(Buffer.from('{}')))).rejects.toThrow('not an export');
  expect(filesHolding('just chosen')).toHaveLength(1);
});

test('a clock that is some hours ahead is forgiven', async () => {
  const file = jsonFile({ reactions: [aReaction({ occurredAt: '2026-06-15T20:00:00+02:00' })] });
  expect((await restore(await openLog(), file)).counts.reactions).toBe(1);
});

describe('nothing changes, and no photo is left,', () => {
  async function expectUnchanged(attempt, error) {
    const log = await openLog('account', [aDog()]);
    await addReaction(log.db, aReaction({ id: 'r' }));
    const before = log.raw.serialize();
    const good = [
      await zipWithPhoto({ updatedAt: LATER }),
      jsonFile({
        walks: [aWalk()],
        reactions: [aReaction({ id: 'r', score: 1, updatedAt: LATER })],
      }),
    ];
    await expect(attempt(log, good)).rejects.toMatchObject(error);
    expect(log.raw.serialize().equals(before)).toBe(true);
    expect(filesHolding('portrait')).toEqual([]);
  }

  test.each([
    ['foreign', sourceOf(Buffer.from('{"foo":1}'), 'other.json')],
    ['invalid', jsonFile({ reactions: [{ ...aReaction(), score: 0 }] })],
    ['missingDog', jsonFile({ reactions: [aReaction({ dogId: 'nobody' })] })],
    ['future', jsonFile({ reactions: [aReaction({ occurredAt: '2026-06-17T12:00:00+02:00' })] })],
  ])('when the last file is refused as %s', (problem, bad) =>
    expectUnchanged((log, good) => restore(log, ...good, bad), { problem, file: bad.name }),
  );

  test('when the owner cancels at the last moment', () => {
    function cancel(progress) {
      if (progress === 1) throw new Error('Cancelled');
    }
    const attempt = (log, good) => restoreLog(log, good, Date.parse(NOW), cancel);
    return expectUnchanged(attempt, { message: 'Cancelled' });
  });
});
