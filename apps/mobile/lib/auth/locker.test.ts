import { filesHolding } from '@/testing/doubles/expo-file-system';
import { aDog, aReaction, keepSheetDraft, NOW, OWNER } from '@/testing/records';

import { saveDog } from '../db/dogs';
import { ensureUser } from '../db/users';
import { prepareExport } from '../export/share-export';
import { closeLocker, openLocker } from './locker';

const zips = () => filesHolding().filter((name) => name.endsWith('.zip'));

afterEach(() => closeLocker(OWNER.email));

test('typing in a form leaves the last export alone, and saving an edit removes it', async () => {
  const locker = await openLocker(OWNER.email);
  await ensureUser(locker.db, OWNER);
  await saveDog(locker.db, aDog());
  await prepareExport(locker, NOW);

  await keepSheetDraft(locker.db, aReaction());
  expect(zips()).toHaveLength(1);
  await saveDog(locker.db, aDog({ name: 'Mochi' }));
  expect(zips()).toEqual([]);
});
