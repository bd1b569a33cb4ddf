import { closeLocker } from '@/lib/auth/locker';
import { unlockWithCode } from '@/lib/auth/session';
import { saveDog } from '@/lib/db/dogs';
import { listDrafts } from '@/lib/db/drafts';
import { addReaction } from '@/lib/db/reactions';
import { prepareExport } from '@/lib/export/share-export';
import { jsonFile, restore } from '@/testing/archives';
import { overwrite, pagesOf, zeroPage } from '@/testing/damage';
import { filesHolding } from '@/testing/doubles/expo-file-system';
import { fakeAuthApi, RIGHT_CODE } from '@/testing/fake-auth-api';
import { aDog, aReaction, keepSheetDraft, NOW, OWNER } from '@/testing/records';

import { launch, lockAccount, repairAccount, useSessionStore } from './session-store';

afterEach(() => closeLocker(OWNER.email));

test('a launch removes the last export, and photos that no dog has', async () => {
  const locker = await unlockWithCode(fakeAuthApi().api, OWNER.email, RIGHT_CODE);
  const photoUri = await locker.photos.add(Buffer.from('saved'));
  await saveDog(locker.db, aDog({ photoUri }));
  await locker.photos.add(Buffer.from('never saved'));
  await prepareExport(locker, NOW);

  await launch();
  expect(useSessionStore.getState().status).toBe('signedIn');
  expect(filesHolding().filter((name) => !name.includes('.db'))).toEqual([
    expect.stringContaining(photoUri),
  ]);
});

describe('a damaged database', () => {
  const DAMAGED = { status: 'damaged', email: OWNER.email };
  const state = () => useSessionStore.getState();

  beforeEach(async () => {
    const { db } = await unlockWithCode(fakeAuthApi().api, OWNER.email, RIGHT_CODE);
    await saveDog(db, aDog());
    await closeLocker(OWNER.email);
  });

  test('that does not open can be left by signing out', async () => {
    overwrite(0, new Uint8Array(100));
    await launch();
    expect(state()).toEqual(DAMAGED);
    await lockAccount(OWNER.email);
    await launch();
    expect(state()).toEqual({ status: 'signedOut' });
  });

  test('that stops a restore takes the same backup once it is repaired', async () => {
    zeroPage(pagesOf('reactions')[0].number);
    const backup = jsonFile({ reactions: [aReaction()] });
    await launch();
    await expect(restore(state().locker, backup)).rejects.toThrow('malformed');
    expect(state()).toEqual(DAMAGED);

    await repairAccount(OWNER.email);
    expect(await restore(state().locker, backup)).toMatchObject({ counts: { reactions: 1 } });
  });

  test('that stops a save still has the draft once it is repaired', async () => {
    zeroPage(pagesOf('reactions_by_time')[0].number);
    const form = aReaction({ note: 'typed with care' });
    await launch();
    await keepSheetDraft(state().locker.db, form);
    await expect(addReaction(state().locker.db, form)).rejects.toThrow('malformed');
    expect(state()).toEqual(DAMAGED);

    await repairAccount(OWNER.email);
    expect(await listDrafts(state().locker.db)).toMatchObject([{ form }]);
  });
});
