import { aWalk, jsonFile, restore } from '@/testing/archives';
import { File, filesHolding } from '@/testing/doubles/expo-file-system';
import { keychain } from '@/testing/doubles/expo-secure-store';
import { fakeAuthApi, RIGHT_CODE } from '@/testing/fake-auth-api';
import { aDog, aReaction, keepSheetDraft, NOW } from '@/testing/records';

import { deleteDog, listDogs, saveDog } from '../db/dogs';
import { deleteReaction, updateReaction } from '../db/reactions';
import { deleteWalk } from '../db/walks';
import { prepareExport } from '../export/share-export';
import { sweepPhotos } from '../photos/sweep-photos';
import { closeLocker } from './locker';
import {
  eraseAccount,
  lockAccount,
  resumeSession,
  settleOwedDeletion,
  unlockWithCode,
} from './session';

const EMAIL = 'owner@example.com';
const OTHER = 'other@example.com';

/** A log in which every kind of text has the word "secret" in it, just exported. */
async function signInWithSecrets(api = fakeAuthApi().api) {
  const locker = await unlockWithCode(api, EMAIL, RIGHT_CODE);
  const photoUri = await locker.photos.add(Buffer.from('secret photo'));
  await saveDog(locker.db, aDog({ name: 'secret name', photoUri }));
  const note = 'secret note '.repeat(160);
  await restore(
    locker,
    jsonFile({
      walks: [aWalk({ note: 'secret walk' })],
      reactions: [aReaction({ id: 'r', walkId: 'walk', note })],
    }),
  );
  await keepSheetDraft(locker.db, aReaction({ note: 'secret draft' }));
  await prepareExport(locker, NOW);
  return locker;
}

const zips = () => filesHolding().filter((name) => name.endsWith('.zip'));

afterEach(() => Promise.all([EMAIL, OTHER].map(closeLocker)));

test.each([
  ['a reaction', 'secret note', ({ db }) => deleteReaction(db, 'r')],
  ['a note', 'secret note', ({ db }) => updateReaction(db, 'r', { note: null }, NOW)],
  ['a walk', 'secret walk', ({ db }) => deleteWalk(db, 'walk', 'keep', NOW)],
  ['a walk with its reactions', 'secret note', ({ db }) => deleteWalk(db, 'walk', 'delete', NOW)],
  ['a dog', 'secret', (locker) => deleteDog(locker.db, 'dog').then(() => sweepPhotos(locker))],
  ['the account', 'secret', () => eraseAccount(EMAIL)],
])(
  'after deleting %s, its text is in no file, and the last export is gone',
  async (_, text, remove) => {
    const locker = await signInWithSecrets();
    expect(filesHolding(text)).not.toEqual([]);
    expect(zips()).toHaveLength(1);

    await remove(locker);
    expect(filesHolding(text)).toEqual([]);
    expect(zips()).toEqual([]);
  },
);

test('a second address sees nothing of the first, and erases nothing of it', async () => {
  const { api, server } = fakeAuthApi();
  await signInWithSecrets(api);
  await lockAccount(EMAIL);

  const other = await unlockWithCode(api, OTHER, RIGHT_CODE);
  expect(await listDogs(other.db)).toEqual([]);
  await sweepPhotos(other);
  await eraseAccount(OTHER);
  await settleOwedDeletion(api);

  expect(server.calls.filter((call) => call.startsWith('delete'))).toEqual(['delete token-2']);
  expect(await listDogs((await unlockWithCode(api, EMAIL, RIGHT_CODE)).db)).toHaveLength(1);
  expect(filesHolding('secret photo')).toHaveLength(1);
});

test('offline, the phone is wiped at once, and the server is told later', async () => {
  const { api, server } = fakeAuthApi();
  await signInWithSecrets(api);
  server.timesOut = true;
  await eraseAccount(EMAIL);

  expect(await resumeSession()).toBeNull();
  expect(filesHolding()).toEqual([]);
  expect([...keychain.items.values()]).toEqual(['"token-1"']);
  await expect(settleOwedDeletion(api)).rejects.toMatchObject({ code: 'offline' });

  server.timesOut = false;
  expect(await settleOwedDeletion(api)).toBe('deleted');
  expect(server.calls.at(-1)).toBe('delete token-1');
  expect(keychain.items.size).toBe(0);
});

test('a deletion that was cut short is finished at the next launch', async () => {
  const { api, server } = fakeAuthApi();
  await signInWithSecrets(api);
  jest.spyOn(File.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('Cut short');
  });
  await expect(eraseAccount(EMAIL)).rejects.toThrow('Cut short');

  expect(await resumeSession()).toBeNull();
  expect(filesHolding()).toEqual([]);
  await settleOwedDeletion(api);
  expect(server.calls).toContain('delete token-1');
});
