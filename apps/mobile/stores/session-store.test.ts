import { closeLocker } from '@/lib/auth/locker';
import { unlockWithCode } from '@/lib/auth/session';
import { saveDog } from '@/lib/db/dogs';
import { prepareExport } from '@/lib/export/share-export';
import { filesHolding } from '@/testing/doubles/expo-file-system';
import { fakeAuthApi, RIGHT_CODE } from '@/testing/fake-auth-api';
import { aDog, NOW, OWNER } from '@/testing/records';

import { launch, useSessionStore } from './session-store';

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
