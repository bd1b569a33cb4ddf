import { readFileSync } from 'node:fs';

import { contentsOf, exportBytes, openTestLocker, restore, sourceOf } from '@/testing/archives';
import { aReaction, NOW } from '@/testing/records';
import { installRelease1, RELEASE_1 } from '@/testing/release-1';

import { closeLocker, openLocker } from '../auth/locker';
import { addReaction, readReaction } from '../db/reactions';

// Release 1 exported this from the frozen phone, during its running walk. It never changes.
const ZIP = readFileSync(`${__dirname}/../../testing/exports/version-1.zip`);

const { email } = RELEASE_1.user;

beforeEach(installRelease1);
afterEach(() => closeLocker(email));

/** What a restore gives back: the same, but with the walk ended and no timer running. */
async function asRestored(locker, endedAt) {
  await locker.db.write(async (tx) => {
    await tx.plain('UPDATE reactions SET timerOff = 1');
    await tx.plain(
      `UPDATE walks SET state = 'completed', endedAt = ?, until = ? WHERE state = 'active'`,
      [endedAt, Date.parse(endedAt)],
    );
  });
  return contentsOf(locker);
}

test('an export from release 1 restores field for field, with its photo and routes', async () => {
  const clean = await openTestLocker();
  expect(await restore(clean, sourceOf(ZIP))).toEqual({
    counts: { dogs: 2, walks: 4, reactions: 7, events: 0 },
    dogId: 'biscuit',
    shortfall: null,
    ignored: [],
  });
  for (const reaction of RELEASE_1.reactions) {
    expect(await readReaction(clean.db, reaction.id)).toEqual({ ...reaction, isPractice: false });
  }
  const lastLoggedAt = RELEASE_1.reactions.at(-1).occurredAt;
  expect(await contentsOf(clean)).toEqual(await asRestored(await openLocker(email), lastLoggedAt));
});

test('on the phone that made it, it changes nothing', async () => {
  const phone = await openLocker(email);
  const before = await contentsOf(phone);
  await restore(phone, sourceOf(ZIP));
  expect(await contentsOf(phone)).toEqual(before);
});

test('a log from release 1 opens, takes a new reaction, and exports and restores whole', async () => {
  const [phone, clean] = [await openLocker(email), await openTestLocker()];
  await addReaction(phone.db, aReaction({ dogId: 'biscuit', isPractice: true }));
  const { counts } = await restore(clean, sourceOf(await exportBytes(phone)));
  expect(counts).toEqual({ dogs: 2, walks: 4, reactions: 8, events: 0 });
  expect(await contentsOf(clean)).toEqual(await asRestored(phone, NOW));
});
