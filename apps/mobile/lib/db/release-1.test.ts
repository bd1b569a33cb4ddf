import { aReaction } from '@/testing/records';
import { installRelease1, RELEASE_1 } from '@/testing/release-1';

import { closeLocker, openLocker } from '../auth/locker';
import { listDogs } from './dogs';
import { listDrafts } from './drafts';
import { selectErrors } from './error-log';
import { addReaction, readReaction } from './reactions';
import { routePoints } from './tables';
import { readUser } from './users';
import { readWalk } from './walks';

const { email } = RELEASE_1.user;

beforeEach(installRelease1);
afterEach(() => closeLocker(email));

test('a log from release 1 opens whole, field for field', async () => {
  const { db, photos } = await openLocker(email);
  const each = (records, read) => Promise.all(records.map(({ id }) => read(db, id)));

  expect({
    user: await readUser(db),
    dogs: await listDogs(db),
    walks: await each(RELEASE_1.walks, readWalk),
    routePoints: await db.read((tx) => tx.select().from(routePoints)),
    reactions: await each(RELEASE_1.reactions, readReaction),
    drafts: (await listDrafts(db)).map(({ form }) => form),
    errors: await db.read(selectErrors),
  }).toMatchObject(RELEASE_1);
  expect(await photos.read(RELEASE_1.dogs[0].photoUri)).toHaveLength(1101);
  expect(await db.read((tx) => tx.plain('SELECT id FROM reactions WHERE timerOff'))).toEqual([
    ['detail-later'],
  ]);
  expect(await db.read((tx) => tx.plain('PRAGMA integrity_check'))).toEqual([['ok']]);
});

test('what release 1 lacked starts at its default', async () => {
  const { db } = await openLocker(email);
  expect(await readUser(db)).toMatchObject({ distanceUnit: 'metres' });
  expect(await readReaction(db, 'husky')).toMatchObject({ isPractice: false });
  expect(await listDrafts(db)).toMatchObject([
    { kind: 'reaction', isNew: true, dogId: 'biscuit', form: { isPractice: false } },
  ]);
});

test('its running walk takes a new reaction, which is there at the next launch', async () => {
  const reaction = aReaction({ dogId: 'biscuit' });
  await addReaction((await openLocker(email)).db, reaction);
  await closeLocker(email);

  const { db } = await openLocker(email);
  expect(await readReaction(db, reaction.id)).toEqual({ ...reaction, walkId: 'walk-running' });
});
